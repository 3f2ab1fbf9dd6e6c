// Package timeentry owns time entries: how they are stored, how they read at an instant, and how people change them.
package timeentry

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/problem"
)

// latestStart is later than the start of every entry.
var latestStart = calendar.NewDate(calendar.MaxYear+1, time.January, 1).UTC()

// Get returns an entry as actor sees it at now. It returns a 404 for an entry of another organization,
// and a 403 when staff ask for another member's.
func Get(ctx context.Context, tx db.DBTX, actor identity.Actor, entryID uuid.UUID, now time.Time) (api.TimeEntry, error) {
	row, err := db.New(tx).GetEntryDetails(ctx, db.GetEntryDetailsParams{ID: entryID, OrgID: actor.OrgID, Now: now})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.TimeEntry{}, problem.NewNotFound("time entry", entryID)
	}
	if err != nil {
		return api.TimeEntry{}, fmt.Errorf("read time entry %s: %w", entryID, err)
	}
	if _, err := actor.ResolveMemberID(&row.TimeEntry.MemberID); err != nil {
		return api.TimeEntry{}, err
	}
	return ToAPI(Details(row), actor.MemberID, now), nil
}

// ListByWorkDates returns the entries of memberID whose work date lies in dates, voided ones included, ordered by start.
func ListByWorkDates(
	ctx context.Context, tx db.DBTX, actor identity.Actor, memberID uuid.UUID, dates calendar.Range, now time.Time,
) ([]api.TimeEntry, error) {
	// The index is on the start, which lies within a day of the work date's UTC day in every time zone.
	entries, err := listByStart(ctx, tx, actor, memberID, dates.Start.AddDays(-1).UTC(), dates.End.AddDays(2).UTC(), now)
	return slices.DeleteFunc(entries, func(entry api.TimeEntry) bool { return !dates.Contains(entry.WorkDate) }), err
}

// ListSince returns the actor's own entries that start at minStart or later, voided ones included, ordered by start.
// The zero minStart selects the whole history.
func ListSince(ctx context.Context, tx db.DBTX, actor identity.Actor, minStart, now time.Time) ([]api.TimeEntry, error) {
	return listByStart(ctx, tx, actor, actor.MemberID, minStart, latestStart, now)
}

func listByStart(
	ctx context.Context, tx db.DBTX, actor identity.Actor, memberID uuid.UUID, minStart, maxStart, now time.Time,
) ([]api.TimeEntry, error) {
	rows, err := db.New(tx).ListEntryDetails(ctx, db.ListEntryDetailsParams{
		OrgID: actor.OrgID, MemberID: memberID, MinStartAt: minStart, MaxStartAt: maxStart, Now: now,
	})
	if err != nil {
		return nil, fmt.Errorf("list time entries of member %s: %w", memberID, err)
	}
	entries := make([]api.TimeEntry, len(rows))
	for index, row := range rows {
		entries[index] = ToAPI(Details(row), actor.MemberID, now)
	}
	return entries, nil
}

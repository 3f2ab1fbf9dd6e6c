package timeentry

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/live"
	"arrivo/internal/member"
	"arrivo/internal/problem"
)

// acknowledgeEntry keeps the entry's version, so that a pending correction stays valid. Without a conflict it changes nothing.
func acknowledgeEntry(ctx context.Context, env *app.Environment, actor identity.Actor, entryID uuid.UUID) (entry api.TimeEntry, err error) {
	now := env.Now()
	err = pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error {
		if err := clearOwnConflict(ctx, tx, actor, entryID, now); err != nil {
			return err
		}
		entry, err = Get(ctx, tx, actor, entryID, now)
		return err
	})
	return entry, err
}

func clearOwnConflict(ctx context.Context, tx pgx.Tx, actor identity.Actor, entryID uuid.UUID, now time.Time) error {
	if _, err := member.Lock(ctx, tx, actor.OrgID, actor.MemberID); err != nil {
		return err
	}
	stored, err := GetOwnStored(ctx, tx, actor, entryID)
	if err != nil {
		return err
	}
	if stored.State == StateOpen || HasPendingExit(stored, now) {
		return problem.NewConflict("entry_open", "entry %s has no end to acknowledge", entryID)
	}
	if stored.ConflictReason == nil {
		return nil
	}
	if err := db.New(tx).ClearEntryConflict(ctx, entryID); err != nil {
		return fmt.Errorf("clear conflict of entry %s: %w", entryID, err)
	}
	live.RecordMemberChange(ctx, actor.OrgID, actor.MemberID, api.ResourceEntries, api.ResourceShiftState, api.ResourcePayroll)
	return appendRevision(ctx, tx, revision{kind: api.RevisionKindAcknowledged, actorID: actor.MemberID, before: &stored, after: stored}, now)
}

// GetOwnStored returns the row of one of the actor's entries. Another member's entry gives a 404.
func GetOwnStored(ctx context.Context, tx db.DBTX, actor identity.Actor, entryID uuid.UUID) (db.TimeEntry, error) {
	stored, err := GetStored(ctx, tx, actor.OrgID, entryID)
	if err == nil && stored.MemberID != actor.MemberID {
		return db.TimeEntry{}, problem.NewNotFound("time entry", entryID)
	}
	return stored, err
}

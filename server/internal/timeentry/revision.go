package timeentry

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/db"
	"arrivo/internal/worktime"
)

type revision struct {
	kind         api.RevisionKind
	actorID      uuid.UUID
	correctionID *uuid.UUID
	reason       *string
	// before is nil for an added entry.
	before *db.TimeEntry
	after  db.TimeEntry
}

func appendRevision(ctx context.Context, tx db.DBTX, appended revision, now time.Time) error {
	beforeSnapshot, err := EncodeSnapshot(ctx, tx, appended.before)
	if err != nil {
		return err
	}
	afterSnapshot, err := EncodeSnapshot(ctx, tx, &appended.after)
	if err != nil {
		return err
	}
	return db.New(tx).InsertEntryRevision(ctx, db.InsertEntryRevisionParams{
		ID:             uuid.New(),
		MemberID:       appended.after.MemberID,
		TimeEntryID:    appended.after.ID,
		Kind:           string(appended.kind),
		ActorID:        appended.actorID,
		CorrectionID:   appended.correctionID,
		Reason:         appended.reason,
		BeforeSnapshot: beforeSnapshot,
		AfterSnapshot:  afterSnapshot,
		CreatedAt:      now,
	})
}

// ListRevisions returns the revisions of one of the member's entries, or of all of them for a nil entryID, oldest first.
func ListRevisions(ctx context.Context, tx db.DBTX, memberID uuid.UUID, entryID *uuid.UUID) ([]api.EntryRevision, error) {
	rows, err := db.New(tx).ListEntryRevisions(ctx, db.ListEntryRevisionsParams{MemberID: memberID, TimeEntryID: entryID})
	if err != nil {
		return nil, fmt.Errorf("list revisions of member %s: %w", memberID, err)
	}
	revisions := make([]api.EntryRevision, len(rows))
	for index, row := range rows {
		stored := row.EntryRevision
		before, err := DecodeSnapshot(stored.BeforeSnapshot)
		if err != nil {
			return nil, err
		}
		after, err := DecodeSnapshot(stored.AfterSnapshot)
		if err != nil {
			return nil, err
		}
		revisions[index] = api.EntryRevision{
			ID:           stored.ID,
			TimeEntryID:  stored.TimeEntryID,
			Kind:         api.RevisionKind(stored.Kind),
			ActorID:      stored.ActorID,
			ActorName:    row.ActorName,
			CorrectionID: stored.CorrectionID,
			Reason:       stored.Reason,
			Before:       before,
			After:        *after,
			CreatedAt:    stored.CreatedAt,
		}
	}
	return revisions, nil
}

// EncodeSnapshot returns the stored form of the entry's times and site name, or nil for a nil entry.
func EncodeSnapshot(ctx context.Context, tx db.DBTX, entry *db.TimeEntry) ([]byte, error) {
	if entry == nil {
		return nil, nil
	}
	snapshot := api.EntrySnapshot{
		SiteID:             entry.SiteID,
		Start:              entry.StartAt,
		End:                entry.EndAt,
		WorkDate:           entry.WorkDate,
		State:              api.EntryState(entry.State),
		Breaks:             ToBreakSnapshots(entry.Breaks),
		UnpaidBreakMinutes: entry.UnpaidBreakMinutes,
		WorkedMinutes:      entry.WorkedMinutes,
	}
	site, err := findEntrySite(ctx, tx, entry.OrgID, entry.SiteID)
	if err != nil {
		return nil, err
	}
	if site != nil {
		snapshot.SiteName = &site.Name
	}
	return json.Marshal(snapshot)
}

// DecodeSnapshot is the inverse of EncodeSnapshot.
func DecodeSnapshot(encoded []byte) (*api.EntrySnapshot, error) {
	if encoded == nil {
		return nil, nil
	}
	var snapshot api.EntrySnapshot
	if err := json.Unmarshal(encoded, &snapshot); err != nil {
		return nil, fmt.Errorf("decode entry snapshot: %w", err)
	}
	return &snapshot, nil
}

// ToBreakSnapshots returns the response form of breaks that are recorded or proposed.
func ToBreakSnapshots(breaks []worktime.Break) []api.BreakSnapshot {
	snapshots := make([]api.BreakSnapshot, len(breaks))
	for index, entryBreak := range breaks {
		snapshots[index] = api.BreakSnapshot{Start: entryBreak.Start, End: entryBreak.End, Paid: entryBreak.Paid}
	}
	return snapshots
}

package timeentry

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/calendar"
	"arrivo/internal/database"
	"arrivo/internal/db"
	"arrivo/internal/live"
	"arrivo/internal/organization"
	"arrivo/internal/problem"
	"arrivo/internal/timesheet"
)

const minReasonLength = 5

// Change is a manager's change to one of a member's entries, made directly or by approving a correction.
type Change struct {
	MemberID uuid.UUID
	EntryID  uuid.UUID
	// Current is nil to add an entry.
	Current *db.TimeEntry
	// Proposal is nil to void Current.
	Proposal     *Proposal
	ActorID      uuid.UUID
	Reason       string
	CorrectionID *uuid.UUID
}

// ParseReason trims the reason for a change and refuses one that is then too short.
func ParseReason(text string) (string, error) {
	reason := strings.TrimSpace(text)
	if length := utf8.RuneCountInString(reason); length < minReasonLength {
		return "", problem.NewInvalid("reason", "reason_too_short", "reason must have at least %d characters, got %d", minReasonLength, length)
	}
	return reason, nil
}

// GetStored returns the row of an entry of orgID, or a 404.
func GetStored(ctx context.Context, tx db.DBTX, orgID, entryID uuid.UUID) (db.TimeEntry, error) {
	row, err := db.New(tx).GetStoredEntry(ctx, db.GetStoredEntryParams{ID: entryID, OrgID: orgID})
	if errors.Is(err, pgx.ErrNoRows) {
		return db.TimeEntry{}, problem.NewNotFound("time entry", entryID)
	}
	return row, err
}

// CheckChangeable returns a 409 unless entry still has expectedVersion and is not voided.
func CheckChangeable(entry db.TimeEntry, expectedVersion int) error {
	if entry.Version != expectedVersion {
		return problem.NewConflict("entry_changed", "entry %s has version %d, expected %d", entry.ID, entry.Version, expectedVersion)
	}
	if entry.State == StateVoided {
		return problem.NewConflict("entry_voided", "entry %s is voided", entry.ID)
	}
	return nil
}

// CheckProposal refuses a site of another organization, and an overlap with any entry of memberID other than entryID.
func CheckProposal(ctx context.Context, tx db.DBTX, orgID, memberID, entryID uuid.UUID, proposal Proposal, now time.Time) error {
	if _, err := findEntrySite(ctx, tx, orgID, proposal.SiteID); err != nil {
		return err
	}
	other, err := db.New(tx).FindOverlappingEntry(ctx, db.FindOverlappingEntryParams{
		MemberID: memberID, ExcludedID: entryID, StartAt: proposal.Start, EndAt: proposal.End, Now: now,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find overlapping entry: %w", err)
	}
	return problem.NewConflict("entry_overlap", "the times overlap entry %s, which starts at %s", other.ID, other.StartAt.Format(time.RFC3339)).
		WithExtension("overlappingEntryId", other.ID).WithExtension("overlappingStart", other.StartAt)
}

// ApplyChange stores change, appends its revision and clears the confirmations that it affects.
// The caller has locked the member and called member.CheckSelfApproval.
func ApplyChange(
	ctx context.Context, tx pgx.Tx, env *app.Environment, org organization.Organization, change Change, now time.Time,
) (db.TimeEntry, error) {
	if change.Proposal != nil {
		if err := CheckProposal(ctx, tx, org.ID, change.MemberID, change.EntryID, *change.Proposal, now); err != nil {
			return db.TimeEntry{}, err
		}
	}
	changed, kind, err := writeChange(ctx, db.New(tx), org, change)
	if database.IsConstraintViolation(err, "time_entries_pkey") {
		return db.TimeEntry{}, newEntryIDInUse(change.EntryID)
	}
	if err != nil {
		return db.TimeEntry{}, fmt.Errorf("write entry %s: %w", change.EntryID, err)
	}
	err = appendRevision(ctx, tx, revision{
		kind: kind, actorID: change.ActorID, correctionID: change.CorrectionID, reason: &change.Reason, before: change.Current, after: changed,
	}, now)
	if err != nil {
		return db.TimeEntry{}, err
	}
	workDates := []calendar.Date{changed.WorkDate}
	if change.Current != nil {
		workDates = append(workDates, change.Current.WorkDate)
	}
	live.RecordMemberChange(ctx, org.ID, change.MemberID, api.ResourceEntries, api.ResourceShiftState, api.ResourceRequests)
	live.RecordManagerChange(ctx, org.ID, api.ResourceOnsite)
	return changed, timesheet.ClearConfirmations(ctx, tx, env, org.ID, change.MemberID, workDates, now)
}

func writeChange(ctx context.Context, queries *db.Queries, org organization.Organization, change Change) (db.TimeEntry, api.RevisionKind, error) {
	proposal, flags := change.Proposal, listFlagsAfterChange(change)
	switch {
	case proposal == nil:
		row, err := queries.MarkEntryVoided(ctx, db.MarkEntryVoidedParams{ID: change.EntryID, Flags: flags})
		return row, api.RevisionKindVoided, err
	case change.Current == nil:
		row, err := queries.InsertCorrectedEntry(ctx, db.InsertCorrectedEntryParams{
			ID: change.EntryID, OrgID: org.ID, MemberID: change.MemberID, SiteID: proposal.SiteID,
			StartAt: proposal.Start, EndAt: &proposal.End, WorkDate: org.GetDate(proposal.Start),
			Breaks: proposal.Breaks, UnpaidBreakMinutes: proposal.UnpaidBreakMinutes, Flags: flags,
		})
		return row, api.RevisionKindAdded, err
	default:
		row, err := queries.ReplaceEntryTimes(ctx, db.ReplaceEntryTimesParams{
			ID: change.EntryID, SiteID: proposal.SiteID,
			StartAt: proposal.Start, EndAt: &proposal.End, WorkDate: org.GetDate(proposal.Start),
			Breaks: proposal.Breaks, UnpaidBreakMinutes: proposal.UnpaidBreakMinutes, Flags: flags,
		})
		return row, api.RevisionKindEdited, err
	}
}

// listFlagsAfterChange drops the flags that describe the replaced automatic times, and flags a manager's change to their own entry.
func listFlagsAfterChange(change Change) []string {
	flags := []string{}
	if change.Current != nil {
		flags = slices.DeleteFunc(append(flags, change.Current.Flags...), func(flag string) bool {
			return api.EntryFlag(flag) == api.EntryFlagShortEntry || api.EntryFlag(flag) == api.EntryFlagLateExit
		})
	}
	if change.ActorID == change.MemberID && !slices.Contains(flags, string(api.EntryFlagSelfApproved)) {
		flags = append(flags, string(api.EntryFlagSelfApproved))
	}
	return flags
}

// findEntrySite returns nil for a nil siteID, and a 404 for a site of another organization.
func findEntrySite(ctx context.Context, tx db.DBTX, orgID uuid.UUID, siteID *uuid.UUID) (*db.Site, error) {
	if siteID == nil {
		return nil, nil
	}
	site, err := db.New(tx).GetOrganizationSite(ctx, db.GetOrganizationSiteParams{ID: *siteID, OrgID: orgID})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, problem.NewNotFound("site", *siteID).WithField("siteId")
	}
	return &site, err
}

func newEntryIDInUse(entryID uuid.UUID) error {
	return problem.NewConflict("id_in_use", "id %s belongs to another entry", entryID).WithField("id")
}

package correction

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/organization"
	"arrivo/internal/problem"
	"arrivo/internal/schedule"
	"arrivo/internal/timeentry"
	"arrivo/internal/worktime"
)

// minStaleEntryAge is the age from which the phone may show an open entry as a missing clock-out, before the server does.
const minStaleEntryAge = 16 * time.Hour

var inputFields = timeentry.FieldNames{
	Start: "proposedStart", End: "proposedEnd", Breaks: "proposedBreaks", UnpaidBreakMinutes: "proposedBreaksMin",
}

// findCorrectableEntry returns the actor's closed entry or missing clock-out, or nil for a nil entryID.
func findCorrectableEntry(ctx context.Context, tx pgx.Tx, actor identity.Actor, entryID *uuid.UUID, now time.Time) (*db.TimeEntry, error) {
	if entryID == nil {
		return nil, nil
	}
	stored, err := timeentry.GetOwnStored(ctx, tx, actor, *entryID)
	if err != nil {
		return nil, err
	}
	entry, err := timeentry.Get(ctx, tx, actor, *entryID, now)
	if err != nil {
		return nil, err
	}
	if entry.State == api.EntryStateOpen && !entry.IsMissingClockOut && now.Sub(entry.Start) < minStaleEntryAge {
		return nil, problem.NewConflict("entry_open", "entry %s is open; clock out before correcting it", entry.ID)
	}
	return &stored, timeentry.CheckChangeable(stored, entry.Version)
}

// buildProposal returns the validated times. A request to void an entry repeats the entry's own times.
func buildProposal(
	ctx context.Context, tx pgx.Tx, org organization.Organization, memberID uuid.UUID,
	current *db.TimeEntry, input api.CorrectionInput, now time.Time,
) (timeentry.Proposal, error) {
	if input.IsVoid != nil && *input.IsVoid {
		return buildVoidProposal(current)
	}
	// An empty list has no break times either, so the total stands alone. Unlike an absent list, it keeps no recorded break.
	breaks := input.ProposedBreaks
	isBreakListEmpty := breaks != nil && len(*breaks) == 0
	if isBreakListEmpty {
		breaks = nil
	}
	proposal, err := timeentry.NewProposal(timeentry.ProposalInput{
		SiteID:             input.SiteID,
		Start:              input.ProposedStart,
		End:                input.ProposedEnd,
		Breaks:             breaks,
		UnpaidBreakMinutes: &input.ProposedBreaksMin,
		Fields:             inputFields,
	}, current, org.MaxPaidBreakMinutes, now)
	if err != nil {
		return timeentry.Proposal{}, err
	}
	if isBreakListEmpty {
		proposal.Breaks = []worktime.Break{}
	}
	entryID := uuid.Nil
	if current != nil {
		entryID = current.ID
	}
	return proposal, timeentry.CheckProposal(ctx, tx, org.ID, memberID, entryID, proposal, now)
}

func buildVoidProposal(current *db.TimeEntry) (timeentry.Proposal, error) {
	if current == nil {
		return timeentry.Proposal{}, problem.NewInvalid("timeEntryId", "entry_required", "timeEntryId is required when isVoid is true")
	}
	proposal := timeentry.Proposal{SiteID: current.SiteID, Start: current.StartAt, End: current.StartAt, Breaks: []worktime.Break{}}
	if current.EndAt != nil {
		proposal.End = *current.EndAt
	}
	return proposal, nil
}

// findScheduledTimes returns the bounds of the member's first scheduled shift that overlaps proposal, or nils.
func findScheduledTimes(
	ctx context.Context, tx pgx.Tx, org organization.Organization, memberID uuid.UUID, proposal timeentry.Proposal,
) (start, end *time.Time, err error) {
	dates := calendar.Range{Start: org.GetDate(proposal.Start).AddDays(-1), End: org.GetDate(proposal.End)}
	shifts, err := schedule.ListMemberShifts(ctx, tx, org, memberID, dates)
	if err != nil {
		return nil, nil, err
	}
	for _, shift := range shifts {
		if shift.TimeOffType == "" && shift.Start.Before(proposal.End) && proposal.Start.Before(shift.End) {
			return &shift.Start, &shift.End, nil
		}
	}
	return nil, nil, nil
}

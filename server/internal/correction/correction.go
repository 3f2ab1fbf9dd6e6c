// Package correction owns members' requests to change, add or void a time entry.
package correction

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/member"
	"arrivo/internal/problem"
	"arrivo/internal/timeentry"
	"arrivo/internal/worktime"
)

// ListByIDs returns those of ids that are corrections of orgID, in the order of ids.
func ListByIDs(ctx context.Context, tx db.DBTX, orgID uuid.UUID, ids []uuid.UUID) ([]api.CorrectionRequest, error) {
	rows, err := db.New(tx).ListCorrectionsByIDs(ctx, db.ListCorrectionsByIDsParams{OrgID: orgID, Ids: ids})
	if err != nil {
		return nil, fmt.Errorf("list corrections: %w", err)
	}
	requests := make([]api.CorrectionRequest, len(rows))
	for index, row := range rows {
		if requests[index], err = toAPI(row); err != nil {
			return nil, err
		}
	}
	return requests, nil
}

func getRequest(ctx context.Context, tx db.DBTX, orgID, requestID uuid.UUID) (api.CorrectionRequest, error) {
	requests, err := ListByIDs(ctx, tx, orgID, []uuid.UUID{requestID})
	if err != nil {
		return api.CorrectionRequest{}, err
	}
	if len(requests) == 0 {
		return api.CorrectionRequest{}, problem.NewNotFound("request", requestID)
	}
	return requests[0], nil
}

func listPending(ctx context.Context, tx db.DBTX, orgID, memberID uuid.UUID, dates calendar.Range) ([]api.CorrectionRequest, error) {
	if dates.End.Before(dates.Start) {
		return nil, problem.NewInvalid("to", "invalid_range", "to must not be before from, got %s and %s", dates.End, dates.Start)
	}
	if _, err := member.Get(ctx, tx, orgID, memberID); err != nil {
		return nil, err
	}
	ids, err := db.New(tx).ListPendingCorrectionIDs(ctx, db.ListPendingCorrectionIDsParams{
		OrgID: orgID, MemberID: memberID, StartDate: dates.Start, EndDate: dates.End,
	})
	if err != nil {
		return nil, fmt.Errorf("list pending corrections of member %s: %w", memberID, err)
	}
	return ListByIDs(ctx, tx, orgID, ids)
}

func decodeProposal(stored db.CorrectionRequest) (timeentry.Proposal, error) {
	proposal := timeentry.Proposal{
		SiteID: stored.SiteID, Start: stored.ProposedStart, End: stored.ProposedEnd, UnpaidBreakMinutes: stored.ProposedBreaksMin,
	}
	if err := json.Unmarshal(stored.ProposedBreaks, &proposal.Breaks); err != nil {
		return timeentry.Proposal{}, fmt.Errorf("decode breaks of correction %s: %w", stored.ID, err)
	}
	return proposal, nil
}

func toAPI(row db.ListCorrectionsByIDsRow) (api.CorrectionRequest, error) {
	stored := row.CorrectionRequest
	recorded, err := timeentry.DecodeSnapshot(stored.Recorded)
	if err != nil {
		return api.CorrectionRequest{}, err
	}
	proposal, err := decodeProposal(stored)
	if err != nil {
		return api.CorrectionRequest{}, err
	}
	request := api.CorrectionRequest{
		Kind:              api.CorrectionRequestKindCorrection,
		ID:                stored.ID,
		MemberID:          stored.MemberID,
		MemberName:        row.MemberName,
		TimeEntryID:       stored.TimeEntryID,
		SiteID:            stored.SiteID,
		SiteName:          row.SiteName,
		IsVoid:            stored.IsVoid,
		ProposedStart:     stored.ProposedStart,
		ProposedEnd:       stored.ProposedEnd,
		ProposedWorkDate:  stored.ProposedWorkDate,
		ProposedBreaksMin: stored.ProposedBreaksMin,
		ProposedBreaks:    new(timeentry.ToBreakSnapshots(proposal.Breaks)),
		Recorded:          recorded,
		ScheduledStart:    stored.ScheduledStart,
		ScheduledEnd:      stored.ScheduledEnd,
		Reason:            stored.Reason,
		State:             api.RequestState(stored.State),
		DeciderID:         stored.DeciderID,
		DeciderName:       row.DeciderName,
		DecisionNote:      stored.DecisionNote,
		DecidedAt:         stored.DecidedAt,
		CreatedAt:         stored.CreatedAt,
	}
	if !stored.IsVoid {
		request.ProposedWorkedMinutes = worktime.CountMinutes(proposal.Start, proposal.End) - proposal.UnpaidBreakMinutes
	}
	if request.State == api.RequestStatePending && stored.TimeEntryVersion != nil {
		request.IsOutdated = new(*row.CurrentEntryVersion != *stored.TimeEntryVersion)
	}
	return request, nil
}

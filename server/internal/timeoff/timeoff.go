// Package timeoff owns time-off requests. Approved dates remove the shifts, and so the monitoring windows, that start on them.
package timeoff

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/db"
	"arrivo/internal/live"
	"arrivo/internal/problem"
)

// ListByIDs returns the requests of orgID among ids, oldest first.
func ListByIDs(ctx context.Context, tx db.DBTX, orgID uuid.UUID, ids []uuid.UUID) ([]api.TimeOffRequest, error) {
	rows, err := db.New(tx).ListTimeOffByIDs(ctx, db.ListTimeOffByIDsParams{OrgID: orgID, Ids: ids})
	if err != nil {
		return nil, fmt.Errorf("read time off: %w", err)
	}
	requests := make([]api.TimeOffRequest, len(rows))
	for index, row := range rows {
		requests[index] = toAPI(row)
	}
	return requests, nil
}

// BuildSubject returns the subject of a notice about timeOff.
func BuildSubject(timeOff api.TimeOffRequest, actorName string) api.NotificationSubject {
	return api.NotificationSubject{
		RequestID:   &timeOff.ID,
		RequestKind: new(api.RequestKindTimeOff),
		PeriodStart: &timeOff.StartDate,
		PeriodEnd:   &timeOff.EndDate,
		ActorName:   &actorName,
	}
}

func getByID(ctx context.Context, tx db.DBTX, orgID, id uuid.UUID) (api.TimeOffRequest, error) {
	requests, err := ListByIDs(ctx, tx, orgID, []uuid.UUID{id})
	if err != nil {
		return api.TimeOffRequest{}, err
	}
	if len(requests) == 0 {
		return api.TimeOffRequest{}, problem.NewNotFound("time off", id)
	}
	return requests[0], nil
}

// recordApprovedDatesChange names everything that is derived from approved time off.
func recordApprovedDatesChange(ctx context.Context, orgID, memberID uuid.UUID) {
	live.RecordMemberChange(ctx, orgID, memberID,
		api.ResourceRequests, api.ResourceSchedule, api.ResourceHours, api.ResourceOnsite, api.ResourcePayroll)
	live.RecordPrivateChange(ctx, orgID, memberID, api.ResourceShiftState)
}

func toAPI(row db.ListTimeOffByIDsRow) api.TimeOffRequest {
	stored := row.TimeOffRequest
	timeOff := api.TimeOffRequest{
		Kind:         api.TimeOffRequestKindTimeOff,
		ID:           stored.ID,
		MemberID:     stored.MemberID,
		MemberName:   row.MemberName,
		StartDate:    stored.StartDate,
		EndDate:      stored.EndDate,
		Type:         api.TimeOffType(stored.Type),
		Note:         stored.Note,
		State:        api.RequestState(stored.State),
		DeciderID:    stored.DeciderID,
		DeciderName:  row.DeciderName,
		DecisionNote: stored.DecisionNote,
		DecidedAt:    stored.DecidedAt,
		CreatedAt:    stored.CreatedAt,
	}
	// A CHECK constraint sets the change columns together.
	if stored.ChangedAt != nil {
		timeOff.Change = &api.TimeOffChange{
			ManagerName:       *row.ChangerName,
			ChangedAt:         *stored.ChangedAt,
			OriginalStartDate: *stored.OriginalStartDate,
			OriginalEndDate:   *stored.OriginalEndDate,
			IsCancelled:       stored.IsCancelled,
			Note:              stored.ChangeNote,
		}
	}
	return timeOff
}

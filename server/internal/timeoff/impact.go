package timeoff

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/organization"
	"arrivo/internal/schedule"
)

const maxOverlappingRequests = 5

// AttachImpact sets Impact on each of requests: the shifts that an approval would remove, and who else is off.
func AttachImpact(ctx context.Context, tx db.DBTX, orgID uuid.UUID, requests []api.TimeOffRequest) error {
	org, err := organization.Get(ctx, tx, orgID)
	if err != nil {
		return err
	}
	ids, memberIDs := make([]uuid.UUID, len(requests)), make([]uuid.UUID, len(requests))
	for index, timeOff := range requests {
		ids[index], memberIDs[index] = timeOff.ID, timeOff.MemberID
	}
	gaps, err := schedule.LoadMembershipGaps(ctx, tx, memberIDs)
	if err != nil {
		return err
	}
	scheduleRows, err := db.New(tx).ListScheduleDaysOfTimeOff(ctx, ids)
	if err != nil {
		return fmt.Errorf("read schedules of time off: %w", err)
	}
	daysByRequestID := map[uuid.UUID][]db.ScheduleDay{}
	for _, row := range scheduleRows {
		daysByRequestID[row.RequestID] = append(daysByRequestID[row.RequestID], row.ScheduleDay)
	}
	impactsByRequestID := map[uuid.UUID]*api.TimeOffImpact{}
	for index, timeOff := range requests {
		dates := calendar.Range{Start: timeOff.StartDate, End: timeOff.EndDate}
		shifts := schedule.ExpandShifts(daysByRequestID[timeOff.ID], nil, dates, org.Location)
		impact := summarizeShifts(gaps.DropShifts(shifts, org.Location))
		requests[index].Impact, impactsByRequestID[timeOff.ID] = impact, impact
	}

	overlapRows, err := db.New(tx).ListOverlappingTimeOff(ctx, db.ListOverlappingTimeOffParams{Ids: ids, RowLimit: maxOverlappingRequests})
	if err != nil {
		return fmt.Errorf("read overlapping time off: %w", err)
	}
	for _, row := range overlapRows {
		impact := impactsByRequestID[row.SubjectID]
		impact.OverlappingCount = row.TotalCount
		impact.Overlapping = append(impact.Overlapping, api.OverlappingTimeOff{
			RequestID: row.ID, MemberName: row.MemberName, StartDate: row.StartDate, EndDate: row.EndDate, State: api.RequestState(row.State),
		})
	}
	return nil
}

// summarizeShifts expects shifts ordered by start.
func summarizeShifts(shifts []schedule.Shift) *api.TimeOffImpact {
	impact := &api.TimeOffImpact{ShiftCount: len(shifts), ShiftDates: []calendar.Date{}, Overlapping: []api.OverlappingTimeOff{}}
	for shift, minutes := range schedule.IterateShiftMinutes(shifts) {
		impact.ScheduledMinutes += minutes
		impact.ShiftDates = append(impact.ShiftDates, shift.WorkDate)
	}
	impact.ShiftDates = slices.Compact(impact.ShiftDates)
	return impact
}

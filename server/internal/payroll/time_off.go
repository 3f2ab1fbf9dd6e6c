package payroll

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/db"
	"arrivo/internal/schedule"
	"arrivo/internal/worktime"
)

// sumTimeOff returns the scheduled minutes that approved time off removed. It expands only the schedules of members
// who have time off in the period.
func (l ledger) sumTimeOff(ctx context.Context) (map[uuid.UUID]api.PayrollTimeOff, error) {
	queries, totals := db.New(l.tx), map[uuid.UUID]api.PayrollTimeOff{}
	requests, err := queries.ListOrganizationApprovedTimeOff(ctx, db.ListOrganizationApprovedTimeOffParams{
		OrgID: l.org.ID, StartDate: l.period.Start, EndDate: l.period.End,
	})
	if err != nil {
		return nil, fmt.Errorf("list approved time off: %w", err)
	}
	if len(requests) == 0 {
		return totals, nil
	}
	memberIDs := make([]uuid.UUID, len(requests))
	for index, request := range requests {
		memberIDs[index] = request.MemberID
	}
	days, err := queries.ListScheduleDaysOfMembers(ctx, db.ListScheduleDaysOfMembersParams{
		MemberIds: memberIDs, StartDate: l.period.Start, EndDate: l.period.End,
	})
	if err != nil {
		return nil, fmt.Errorf("list schedules of members with time off: %w", err)
	}
	for _, shift := range schedule.ExpandShifts(days, requests, l.period.Range, l.org.Location) {
		if shift.TimeOffType != "" {
			minutes := worktime.CountMinutes(shift.Start, shift.End)
			totals[shift.MemberID] = addTimeOff(totals[shift.MemberID], api.TimeOffType(shift.TimeOffType), minutes)
		}
	}
	return totals, nil
}

func addTimeOff(total api.PayrollTimeOff, timeOffType api.TimeOffType, minutes int) api.PayrollTimeOff {
	switch timeOffType {
	case api.TimeOffTypeVacation:
		total.VacationMinutes += minutes
	case api.TimeOffTypeSick:
		total.SickMinutes += minutes
	case api.TimeOffTypeUnpaid:
		total.UnpaidMinutes += minutes
	case api.TimeOffTypeOther:
		total.OtherMinutes += minutes
	}
	return total
}

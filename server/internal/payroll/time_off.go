package payroll

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/db"
	"arrivo/internal/schedule"
	"arrivo/internal/timesheet"
)

// timeOffSplit is a number of minutes by type of time off. In a difference between two splits, a type may be negative.
type timeOffSplit api.PayrollTimeOff

func newTimeOffSplit(timeOffType api.TimeOffType, minutes int) timeOffSplit {
	switch timeOffType {
	case api.TimeOffTypeVacation:
		return timeOffSplit{VacationMinutes: minutes}
	case api.TimeOffTypeSick:
		return timeOffSplit{SickMinutes: minutes}
	case api.TimeOffTypeUnpaid:
		return timeOffSplit{UnpaidMinutes: minutes}
	default:
		return timeOffSplit{OtherMinutes: minutes}
	}
}

func (s timeOffSplit) add(other timeOffSplit) timeOffSplit {
	return timeOffSplit{
		VacationMinutes: s.VacationMinutes + other.VacationMinutes,
		SickMinutes:     s.SickMinutes + other.SickMinutes,
		UnpaidMinutes:   s.UnpaidMinutes + other.UnpaidMinutes,
		OtherMinutes:    s.OtherMinutes + other.OtherMinutes,
	}
}

func (s timeOffSplit) sub(other timeOffSplit) timeOffSplit {
	return timeOffSplit{
		VacationMinutes: s.VacationMinutes - other.VacationMinutes,
		SickMinutes:     s.SickMinutes - other.SickMinutes,
		UnpaidMinutes:   s.UnpaidMinutes - other.UnpaidMinutes,
		OtherMinutes:    s.OtherMinutes - other.OtherMinutes,
	}
}

func (s timeOffSplit) isZero() bool { return s == timeOffSplit{} }

// computeTimeOff returns, by member, the scheduled minutes in period that approved time off removed.
// It expands only the schedules of members who have time off in the period.
func computeTimeOff(ctx context.Context, tx db.DBTX, period timesheet.Period) (map[uuid.UUID]timeOffSplit, error) {
	queries := db.New(tx)
	requests, err := queries.ListOrganizationApprovedTimeOff(ctx, db.ListOrganizationApprovedTimeOffParams{
		OrgID: period.OrgID, StartDate: period.Start, EndDate: period.End,
	})
	if err != nil {
		return nil, fmt.Errorf("list approved time off: %w", err)
	}
	if len(requests) == 0 {
		return map[uuid.UUID]timeOffSplit{}, nil
	}
	memberIDs := make([]uuid.UUID, len(requests))
	for index, request := range requests {
		memberIDs[index] = request.MemberID
	}
	days, err := queries.ListScheduleDaysOfMembers(ctx, db.ListScheduleDaysOfMembersParams{
		MemberIds: memberIDs, StartDate: period.Start, EndDate: period.End,
	})
	if err != nil {
		return nil, fmt.Errorf("list schedules of members with time off: %w", err)
	}
	gaps, err := schedule.LoadMembershipGaps(ctx, tx, memberIDs)
	if err != nil {
		return nil, err
	}
	shifts := schedule.ExpandShifts(days, requests, period.Range, period.Policy.Location)
	return sumRemovedShifts(gaps.DropShifts(shifts, period.Policy.Location)), nil
}

// sumRemovedShifts expects shifts ordered by start.
func sumRemovedShifts(shifts []schedule.Shift) map[uuid.UUID]timeOffSplit {
	totals := map[uuid.UUID]timeOffSplit{}
	for shift, minutes := range schedule.IterateShiftMinutes(shifts) {
		if shift.TimeOffType != "" {
			totals[shift.MemberID] = totals[shift.MemberID].add(newTimeOffSplit(api.TimeOffType(shift.TimeOffType), minutes))
		}
	}
	return totals
}

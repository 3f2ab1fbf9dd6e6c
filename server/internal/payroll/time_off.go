package payroll

import (
	"context"
	"fmt"
	"slices"
	"time"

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
	shifts, err := dropShiftsAfterRemoval(ctx, queries, schedule.ExpandShifts(days, requests, period.Range, period.Policy.Location), memberIDs)
	return sumRemovedShifts(shifts), err
}

// dropShiftsAfterRemoval keeps a removed member's schedule from yielding time off after they have left.
func dropShiftsAfterRemoval(ctx context.Context, queries *db.Queries, shifts []schedule.Shift, memberIDs []uuid.UUID) ([]schedule.Shift, error) {
	removals, err := queries.ListMemberRemovalTimes(ctx, memberIDs)
	if err != nil {
		return nil, fmt.Errorf("list removal times: %w", err)
	}
	removalTimes := make(map[uuid.UUID]time.Time, len(removals))
	for _, removal := range removals {
		removalTimes[removal.ID] = removal.RemovedAt
	}
	return slices.DeleteFunc(shifts, func(shift schedule.Shift) bool {
		removedAt, isRemoved := removalTimes[shift.MemberID]
		return isRemoved && shift.Start.After(removedAt)
	}), nil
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

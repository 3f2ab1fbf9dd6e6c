package payroll

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/overtime"
	"arrivo/internal/timesheet"
)

// adjustment is the difference between a member's present hours and time off in a closed period and what has been paid for it.
type adjustment struct {
	sourcePeriodID uuid.UUID
	sourceDates    calendar.Range
	worked         overtime.Split
	timeOff        timeOffSplit
}

// adjustmentsByMember lists each member's adjustments, oldest source period first.
type adjustmentsByMember map[uuid.UUID][]adjustment

// computeAdjustments returns the adjustments that closing the open period would take.
// A period that is still running shows none while an earlier one is waiting to be closed.
func (l ledger) computeAdjustments(ctx context.Context) (adjustmentsByMember, error) {
	queries, adjustments := db.New(l.tx), adjustmentsByMember{}
	latestClosedEnd, err := queries.FindLatestClosedPeriodEnd(ctx, db.FindLatestClosedPeriodEndParams{OrgID: l.org.ID, BeforeDate: l.period.Start})
	if errors.Is(err, pgx.ErrNoRows) {
		return adjustments, nil
	}
	if err != nil {
		return nil, fmt.Errorf("find latest closed period: %w", err)
	}
	if !l.hasEnded() && latestClosedEnd.AddDays(1) != l.period.Start {
		return adjustments, nil
	}
	changedPeriods, err := queries.ListChangedClosedPeriods(ctx, db.ListChangedClosedPeriodsParams{OrgID: l.org.ID, LatestPeriodEnd: latestClosedEnd})
	if err != nil {
		return nil, fmt.Errorf("list changed closed periods: %w", err)
	}
	for _, changed := range changedPeriods {
		differences, err := l.computeDifferences(ctx, changed.PayrollPeriod, changed.MemberIds)
		if err != nil {
			return nil, err
		}
		for memberID, difference := range differences {
			if !difference.worked.IsZero() || !difference.timeOff.isZero() {
				adjustments[memberID] = append(adjustments[memberID], difference)
			}
		}
	}
	return adjustments, nil
}

// computeDifferences recomputes the members' minutes in source with its stored settings, and subtracts all that was paid for it.
func (l ledger) computeDifferences(ctx context.Context, source db.PayrollPeriod, memberIDs []uuid.UUID) (map[uuid.UUID]adjustment, error) {
	period, err := timesheet.NewClosedPeriod(source)
	if err != nil {
		return nil, err
	}
	entries, err := period.ClassifyMembers(ctx, l.tx, memberIDs, l.now)
	if err != nil {
		return nil, err
	}
	timeOff, err := computeTimeOff(ctx, l.tx, period)
	if err != nil {
		return nil, err
	}
	payments, err := db.New(l.tx).ListPaidMinutes(ctx, db.ListPaidMinutesParams{PeriodID: source.ID, MemberIds: memberIDs})
	if err != nil {
		return nil, fmt.Errorf("list paid minutes of period %s: %w", source.PeriodStart, err)
	}
	differences := make(map[uuid.UUID]adjustment, len(memberIDs))
	for _, memberID := range memberIDs {
		differences[memberID] = adjustment{
			sourcePeriodID: source.ID, sourceDates: period.Range, worked: entries.SumMember(memberID), timeOff: timeOff[memberID],
		}
	}
	for _, payment := range payments {
		difference := differences[payment.MemberID]
		difference.worked = difference.worked.Sub(overtime.Split{
			RegularMinutes: payment.RegularMinutes, OvertimeMinutes: payment.OvertimeMinutes, DoubleTimeMinutes: payment.DoubleTimeMinutes,
		})
		difference.timeOff = difference.timeOff.sub(timeOffSplit{
			VacationMinutes: payment.VacationMinutes, SickMinutes: payment.SickMinutes,
			UnpaidMinutes: payment.UnpaidTimeOffMinutes, OtherMinutes: payment.OtherTimeOffMinutes,
		})
		differences[payment.MemberID] = difference
	}
	return differences, nil
}

func (l ledger) readClosedAdjustments(ctx context.Context) (adjustmentsByMember, error) {
	rows, err := db.New(l.tx).ListClosedAdjustments(ctx, l.period.Closed.ID)
	if err != nil {
		return nil, fmt.Errorf("list adjustments of closed period %s: %w", l.period.Start, err)
	}
	adjustments := adjustmentsByMember{}
	for _, row := range rows {
		stored := row.PayrollAdjustment
		adjustments[stored.MemberID] = append(adjustments[stored.MemberID], adjustment{
			sourcePeriodID: stored.SourcePeriodID,
			sourceDates:    calendar.Range{Start: row.PeriodStart, End: row.PeriodEnd},
			worked: overtime.Split{
				RegularMinutes: stored.RegularMinutes, OvertimeMinutes: stored.OvertimeMinutes, DoubleTimeMinutes: stored.DoubleTimeMinutes,
			},
			timeOff: timeOffSplit{
				VacationMinutes: stored.VacationMinutes, SickMinutes: stored.SickMinutes,
				UnpaidMinutes: stored.UnpaidTimeOffMinutes, OtherMinutes: stored.OtherTimeOffMinutes,
			},
		})
	}
	return adjustments, nil
}

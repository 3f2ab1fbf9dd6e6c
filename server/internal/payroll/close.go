package payroll

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/db"
	"arrivo/internal/live"
)

// closePeriod stores the period's snapshot and returns its report.
//
// It locks no member, so punches continue meanwhile: a change that the transaction's snapshot does not see stays in
// work_date_changes and becomes an adjustment. When another close of the organization commits first, the snapshot
// lacks that close's adjustments, so the transaction fails on the sequence number and starts again.
func (l ledger) closePeriod(ctx context.Context, closedBy uuid.UUID) (api.PayrollReport, error) {
	closed, err := l.storeSnapshot(ctx, closedBy)
	if err != nil {
		return api.PayrollReport{}, err
	}
	live.RecordOrganizationChange(ctx, l.org.ID, api.ResourcePayroll, api.ResourceHours)
	l.period.Closed = &closed
	return l.getReport(ctx)
}

func (l ledger) storeSnapshot(ctx context.Context, closedBy uuid.UUID) (db.PayrollPeriod, error) {
	if l.period.Closed != nil {
		return db.PayrollPeriod{}, l.newClosedError()
	}
	if !l.hasEnded() {
		return db.PayrollPeriod{}, l.newNotEndedError()
	}
	queries, policy := db.New(l.tx), l.period.Policy
	closed, err := queries.InsertPayrollPeriod(ctx, db.InsertPayrollPeriodParams{
		ID:                             uuid.New(),
		OrgID:                          l.org.ID,
		PeriodStart:                    l.period.Start,
		PeriodEnd:                      l.period.End,
		Timezone:                       policy.Location.String(),
		WeekStartDay:                   int(policy.WeekStartDay),
		OvertimeRule:                   string(policy.Rule),
		WeeklyOvertimeThresholdMinutes: policy.WeeklyThresholdMinutes,
		ExemptMemberIds:                l.period.ExemptMemberIDs,
		ClosedBy:                       closedBy,
		ClosedAt:                       l.now,
	})
	if err != nil {
		return db.PayrollPeriod{}, fmt.Errorf("store period %s: %w", l.period.Start, err)
	}
	if err := l.storeLines(ctx, closed.ID); err != nil {
		return db.PayrollPeriod{}, err
	}
	err = queries.InsertPayrollEntries(ctx, db.InsertPayrollEntriesParams{
		PeriodID: closed.ID, OrgID: l.org.ID, StartDate: l.period.Start, EndDate: l.period.End, Now: l.now,
	})
	if err != nil {
		return db.PayrollPeriod{}, fmt.Errorf("store entries of period %s: %w", l.period.Start, err)
	}
	err = queries.DeleteSettledWorkDateChanges(ctx, db.DeleteSettledWorkDateChangesParams{OrgID: l.org.ID, PeriodEnd: l.period.End, Now: l.now})
	if err != nil {
		return db.PayrollPeriod{}, fmt.Errorf("delete settled changes: %w", err)
	}
	return closed, nil
}

func (l ledger) storeLines(ctx context.Context, periodID uuid.UUID) error {
	lines, err := l.listLines(ctx)
	if err != nil {
		return err
	}
	var members []db.InsertPayrollMembersParams
	var adjustments []db.InsertPayrollAdjustmentsParams
	for _, line := range lines {
		members = append(members, db.InsertPayrollMembersParams{
			PeriodID:             periodID,
			MemberID:             line.memberID,
			DisplayName:          line.displayName,
			PayrollID:            line.payrollID,
			RegularMinutes:       line.worked.RegularMinutes,
			OvertimeMinutes:      line.worked.OvertimeMinutes,
			DoubleTimeMinutes:    line.worked.DoubleTimeMinutes,
			VacationMinutes:      line.timeOff.VacationMinutes,
			SickMinutes:          line.timeOff.SickMinutes,
			UnpaidTimeOffMinutes: line.timeOff.UnpaidMinutes,
			OtherTimeOffMinutes:  line.timeOff.OtherMinutes,
			ConfirmedAt:          line.confirmedAt,
		})
		for _, adjustment := range line.adjustments {
			adjustments = append(adjustments, db.InsertPayrollAdjustmentsParams{
				PeriodID:             periodID,
				SourcePeriodID:       adjustment.sourcePeriodID,
				MemberID:             line.memberID,
				RegularMinutes:       adjustment.worked.RegularMinutes,
				OvertimeMinutes:      adjustment.worked.OvertimeMinutes,
				DoubleTimeMinutes:    adjustment.worked.DoubleTimeMinutes,
				VacationMinutes:      adjustment.timeOff.VacationMinutes,
				SickMinutes:          adjustment.timeOff.SickMinutes,
				UnpaidTimeOffMinutes: adjustment.timeOff.UnpaidMinutes,
				OtherTimeOffMinutes:  adjustment.timeOff.OtherMinutes,
			})
		}
	}
	queries := db.New(l.tx)
	if _, err := queries.InsertPayrollMembers(ctx, members); err != nil {
		return fmt.Errorf("store members of period %s: %w", l.period.Start, err)
	}
	if _, err := queries.InsertPayrollAdjustments(ctx, adjustments); err != nil {
		return fmt.Errorf("store adjustments of period %s: %w", l.period.Start, err)
	}
	return nil
}

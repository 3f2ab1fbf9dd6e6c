package payroll

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/overtime"
)

// line is one member's part of a payroll. The report and every export but the entries are built from lines.
type line struct {
	memberID    uuid.UUID
	displayName string
	payrollID   string
	worked      overtime.Split
	adjustments []adjustment
	timeOff     timeOffSplit
	confirmedAt *time.Time

	// The remaining fields are the member's present values, also in a closed period.
	status api.MemberStatus
	email  *string
	worker worker
	issues []api.PayrollIssue
}

// worker is how a payroll vendor identifies a member.
type worker struct {
	payrollID string
	firstName string
	lastName  string
}

func (l line) sumAdjustments() overtime.Split {
	var total overtime.Split
	for _, adjustment := range l.adjustments {
		total = total.Add(adjustment.worked)
	}
	return total
}

// sumTimeOff returns the period's time off plus the late changes to that of closed periods.
func (l line) sumTimeOff() timeOffSplit {
	total := l.timeOff
	for _, adjustment := range l.adjustments {
		total = total.add(adjustment.timeOff)
	}
	return total
}

// splitPayable adds the adjustments into their pay types. A negative result is zero in payable and kept in remainder.
func (l line) splitPayable() (payable, remainder overtime.Split) {
	net := l.worked.Add(l.sumAdjustments())
	payable = overtime.Split{
		RegularMinutes:    max(0, net.RegularMinutes),
		OvertimeMinutes:   max(0, net.OvertimeMinutes),
		DoubleTimeMinutes: max(0, net.DoubleTimeMinutes),
	}
	return payable, net.Sub(payable)
}

// listLines returns the period's lines, ordered by name.
func (l ledger) listLines(ctx context.Context) ([]line, error) {
	issues, err := l.listIssues(ctx)
	if err != nil {
		return nil, err
	}
	if l.period.Closed != nil {
		return l.readClosedLines(ctx, issues)
	}
	return l.computeLines(ctx, issues)
}

// computeLines returns a line for each active member who joined before the period's end, and for anyone else who has
// entries, time off, adjustments or issues in it.
func (l ledger) computeLines(ctx context.Context, issues issuesByMember) ([]line, error) {
	entries, err := l.period.ClassifyOrganization(ctx, l.tx, l.now)
	if err != nil {
		return nil, err
	}
	adjustments, err := l.computeAdjustments(ctx)
	if err != nil {
		return nil, err
	}
	timeOff, err := computeTimeOff(ctx, l.tx, l.period)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(l.tx).ListPayrollCandidates(ctx, db.ListPayrollCandidatesParams{OrgID: l.org.ID, PeriodStart: l.period.Start})
	if err != nil {
		return nil, fmt.Errorf("list members: %w", err)
	}
	periodEndsAt := calendar.GetDayStart(l.period.End.AddDays(1), l.org.Location)
	lines := make([]line, 0, len(rows))
	for _, row := range rows {
		isExpected := api.MemberStatus(row.Status) == api.MemberStatusActive && row.CreatedAt.Before(periodEndsAt)
		if !isExpected && entries[row.ID] == nil && timeOff[row.ID].isZero() && adjustments[row.ID] == nil && issues[row.ID] == nil {
			continue
		}
		lines = append(lines, line{
			memberID:    row.ID,
			displayName: row.DisplayName,
			payrollID:   row.PayrollID,
			worked:      entries.SumMember(row.ID),
			adjustments: adjustments[row.ID],
			timeOff:     timeOff[row.ID],
			confirmedAt: row.ConfirmedAt,
			status:      api.MemberStatus(row.Status),
			email:       row.Email,
			worker:      worker{payrollID: row.PayrollID, firstName: row.FirstName, lastName: row.LastName},
			issues:      issues[row.ID],
		})
	}
	return lines, nil
}

func (l ledger) readClosedLines(ctx context.Context, issues issuesByMember) ([]line, error) {
	adjustments, err := l.readClosedAdjustments(ctx)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(l.tx).ListClosedPayrollMembers(ctx, l.period.Closed.ID)
	if err != nil {
		return nil, fmt.Errorf("list members of closed period %s: %w", l.period.Start, err)
	}
	lines := make([]line, len(rows))
	for index, row := range rows {
		stored := row.PayrollMember
		lines[index] = line{
			memberID:    stored.MemberID,
			displayName: stored.DisplayName,
			payrollID:   stored.PayrollID,
			worked: overtime.Split{
				RegularMinutes: stored.RegularMinutes, OvertimeMinutes: stored.OvertimeMinutes, DoubleTimeMinutes: stored.DoubleTimeMinutes,
			},
			adjustments: adjustments[stored.MemberID],
			timeOff: timeOffSplit{
				VacationMinutes: stored.VacationMinutes,
				SickMinutes:     stored.SickMinutes,
				UnpaidMinutes:   stored.UnpaidTimeOffMinutes,
				OtherMinutes:    stored.OtherTimeOffMinutes,
			},
			confirmedAt: stored.ConfirmedAt,
			status:      api.MemberStatus(row.Status),
			email:       row.Email,
			worker:      worker{payrollID: row.CurrentPayrollID, firstName: row.FirstName, lastName: row.LastName},
			issues:      issues[stored.MemberID],
		}
	}
	return lines, nil
}

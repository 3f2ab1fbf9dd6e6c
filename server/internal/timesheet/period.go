// Package timesheet computes members' hours by pay type and owns their confirmation for payroll.
package timesheet

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/organization"
	"arrivo/internal/overtime"
	"arrivo/internal/problem"
)

// SnapshotOptions makes all reads of a transaction see the same entries.
var SnapshotOptions = pgx.TxOptions{IsoLevel: pgx.RepeatableRead}

// Period is a pay period with the settings that classify its hours: those stored at its close, or else the current ones.
type Period struct {
	calendar.Range
	OrgID           uuid.UUID
	Policy          overtime.Policy
	ExemptMemberIDs []uuid.UUID
	// Closed is nil while the period is open.
	Closed *db.PayrollPeriod
}

// ResolvePeriodStart returns the dates of the period that starts on periodStart, or a 400 when none does.
func ResolvePeriodStart(org organization.Organization, periodStart calendar.Date) (calendar.Range, error) {
	dates := org.FindPeriod(periodStart)
	if dates.Start != periodStart {
		return calendar.Range{}, problem.NewInvalid("periodStart", "not_period_start",
			"periodStart must be the first day of a pay period, such as %s, got %s", dates.Start, periodStart)
	}
	return dates, nil
}

// LoadPeriod returns the pay period with those dates.
func LoadPeriod(ctx context.Context, tx db.DBTX, org organization.Organization, dates calendar.Range) (Period, error) {
	queries := db.New(tx)
	closed, err := queries.FindClosedPeriod(ctx, db.FindClosedPeriodParams{OrgID: org.ID, PeriodStart: dates.Start, PeriodEnd: dates.End})
	if err == nil {
		return NewClosedPeriod(closed)
	}
	if !errors.Is(err, pgx.ErrNoRows) {
		return Period{}, fmt.Errorf("read closed period %s: %w", dates.Start, err)
	}
	exemptMemberIDs, err := queries.ListOvertimeExemptMemberIDs(ctx, org.ID)
	if err != nil {
		return Period{}, fmt.Errorf("list exempt members: %w", err)
	}
	policy := overtime.Policy{
		Rule:                   overtime.Rule(org.OvertimeRule),
		WeeklyThresholdMinutes: org.WeeklyOvertimeThresholdMinutes,
		WeekStartDay:           time.Weekday(org.WeekStartDay),
		Location:               org.Location,
	}
	return Period{Range: dates, OrgID: org.ID, Policy: policy, ExemptMemberIDs: exemptMemberIDs}, nil
}

// NewClosedPeriod returns the period that a close stored.
func NewClosedPeriod(row db.PayrollPeriod) (Period, error) {
	location, err := calendar.LoadLocation(row.Timezone)
	if err != nil {
		return Period{}, fmt.Errorf("load time zone of closed period %s: %w", row.PeriodStart, err)
	}
	policy := overtime.Policy{
		Rule:                   overtime.Rule(row.OvertimeRule),
		WeeklyThresholdMinutes: row.WeeklyOvertimeThresholdMinutes,
		WeekStartDay:           time.Weekday(row.WeekStartDay),
		Location:               location,
	}
	dates := calendar.Range{Start: row.PeriodStart, End: row.PeriodEnd}
	return Period{Range: dates, OrgID: row.OrgID, Policy: policy, ExemptMemberIDs: row.ExemptMemberIds, Closed: &row}, nil
}

// getLookbackRange returns the work dates whose entries affect the period's overtime: back to the start of its first week,
// and two more days for a shift that runs overnight into that week. An entry of 24 hours can span all of a 23-hour day.
func (p Period) getLookbackRange() calendar.Range {
	return calendar.Range{Start: calendar.FindWeek(p.Start, p.Policy.WeekStartDay).Start.AddDays(-2), End: p.End}
}

// getStartBounds returns instants that enclose the start of every entry of those work dates, in any time zone.
func getStartBounds(dates calendar.Range) (minStartAt, maxStartAt time.Time) {
	return dates.Start.AddDays(-1).UTC(), dates.End.AddDays(2).UTC()
}

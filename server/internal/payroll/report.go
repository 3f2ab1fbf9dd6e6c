package payroll

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/member"
	"arrivo/internal/organization"
	"arrivo/internal/timesheet"
)

// findDuePeriod returns the period that a manager most likely has to work on.
func findDuePeriod(ctx context.Context, env *app.Environment, orgID uuid.UUID) (calendar.Range, error) {
	org, err := organization.Get(ctx, env.Pool, orgID)
	if err != nil {
		return calendar.Range{}, err
	}
	current := org.FindPeriod(org.GetDate(env.Now()))
	previous, err := timesheet.LoadPeriod(ctx, env.Pool, org, org.FindPeriod(current.Start.AddDays(-1)))
	if err != nil || previous.Closed != nil {
		return current, err
	}
	hasEntries, err := db.New(env.Pool).HasEntriesBetween(ctx, db.HasEntriesBetweenParams{
		OrgID: orgID, StartDate: previous.Start, EndDate: previous.End,
	})
	if hasEntries {
		return previous.Range, nil
	}
	return current, err
}

func (l ledger) getReport(ctx context.Context) (api.PayrollReport, error) {
	lines, err := l.listLines(ctx)
	if err != nil {
		return api.PayrollReport{}, err
	}
	report := api.PayrollReport{
		PeriodStart:  l.period.Start,
		PeriodEnd:    l.period.End,
		Status:       l.getStatus(),
		OvertimeRule: api.OvertimeRule(l.period.Policy.Rule),
		Members:      make([]api.PayrollMember, len(lines)),
	}
	for index, line := range lines {
		report.Members[index] = line.toAPI()
		report.TotalMinutes += line.worked.SumMinutes()
		report.RegularMinutes += line.worked.RegularMinutes
		report.OvertimeMinutes += line.worked.OvertimeMinutes
		report.DoubleTimeMinutes += line.worked.DoubleTimeMinutes
	}
	if report.Sites, err = l.sumSites(ctx); err != nil {
		return api.PayrollReport{}, err
	}
	if err := l.addAdjacentPeriods(ctx, &report); err != nil {
		return api.PayrollReport{}, err
	}
	if err := l.addProgress(ctx, &report); err != nil {
		return api.PayrollReport{}, err
	}
	return report, nil
}

func (l ledger) sumSites(ctx context.Context) ([]api.PayrollSite, error) {
	queries, sites := db.New(l.tx), []api.PayrollSite{}
	if l.period.Closed != nil {
		rows, err := queries.SumClosedMinutesBySite(ctx, l.period.Closed.ID)
		for _, row := range rows {
			sites = append(sites, api.PayrollSite{SiteID: row.SiteID, Name: row.Name, TotalMinutes: row.TotalMinutes})
		}
		return sites, err
	}
	rows, err := queries.SumMinutesBySite(ctx, db.SumMinutesBySiteParams{
		OrgID: l.org.ID, StartDate: l.period.Start, EndDate: l.period.End, Now: l.now,
	})
	for _, row := range rows {
		sites = append(sites, api.PayrollSite{SiteID: row.SiteID, Name: row.Name, TotalMinutes: row.TotalMinutes})
	}
	return sites, err
}

func (l ledger) addAdjacentPeriods(ctx context.Context, report *api.PayrollReport) error {
	if l.hasEnded() {
		report.NextPeriodStart = new(l.period.End.AddDays(1))
	}
	previous := l.org.FindPeriod(l.period.Start.AddDays(-1))
	hasEarlierEntries, err := db.New(l.tx).HasEntriesBetween(ctx, db.HasEntriesBetweenParams{
		OrgID: l.org.ID, StartDate: calendar.NewDate(calendar.MinYear, 1, 1), EndDate: previous.End,
	})
	if hasEarlierEntries || l.org.GetDate(l.org.CreatedAt).Before(l.period.Start) {
		report.PreviousPeriodStart = &previous.Start
	}
	return err
}

// addProgress sets who closed the period, or else when its last reminder was sent.
func (l ledger) addProgress(ctx context.Context, report *api.PayrollReport) error {
	if closed := l.period.Closed; closed != nil {
		manager, err := member.Get(ctx, l.tx, l.org.ID, closed.ClosedBy)
		report.ClosedAt, report.ClosedByName = &closed.ClosedAt, &manager.DisplayName
		return err
	}
	remindedAt, err := db.New(l.tx).FindConfirmationReminderTime(ctx, db.FindConfirmationReminderTimeParams{
		OrgID: l.org.ID, PeriodStart: l.period.Start,
	})
	if err == nil {
		report.RemindedAt = &remindedAt
	} else if !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("read reminder of period %s: %w", l.period.Start, err)
	}
	return nil
}

func (l line) toAPI() api.PayrollMember {
	result := api.PayrollMember{
		MemberID:          l.memberID,
		DisplayName:       l.displayName,
		Status:            l.status,
		TotalMinutes:      l.worked.SumMinutes(),
		RegularMinutes:    l.worked.RegularMinutes,
		OvertimeMinutes:   l.worked.OvertimeMinutes,
		DoubleTimeMinutes: l.worked.DoubleTimeMinutes,
		Adjustments:       make([]api.PayrollAdjustment, len(l.adjustments)),
		ConfirmedAt:       l.confirmedAt,
		Issues:            append([]api.PayrollIssue{}, l.issues...),
	}
	for index, adjustment := range l.adjustments {
		result.Adjustments[index] = api.PayrollAdjustment{
			PeriodStart:       adjustment.sourceDates.Start,
			PeriodEnd:         adjustment.sourceDates.End,
			RegularMinutes:    adjustment.RegularMinutes,
			OvertimeMinutes:   adjustment.OvertimeMinutes,
			DoubleTimeMinutes: adjustment.DoubleTimeMinutes,
		}
	}
	if _, remainder := l.splitPayable(); !remainder.IsZero() {
		result.Remainder = &api.PayrollRemainder{
			RegularMinutes: remainder.RegularMinutes, OvertimeMinutes: remainder.OvertimeMinutes, DoubleTimeMinutes: remainder.DoubleTimeMinutes,
		}
	}
	if l.timeOff != (api.PayrollTimeOff{}) {
		result.TimeOff = new(l.timeOff)
	}
	return result
}

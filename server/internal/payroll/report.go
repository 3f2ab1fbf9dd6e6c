package payroll

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/member"
)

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
		Adjustments:       []api.PayrollAdjustment{},
		ConfirmedAt:       l.confirmedAt,
		Issues:            append([]api.PayrollIssue{}, l.issues...),
	}
	for _, adjustment := range l.adjustments {
		if adjustment.worked.IsZero() {
			continue
		}
		result.Adjustments = append(result.Adjustments, api.PayrollAdjustment{
			PeriodStart:       adjustment.sourceDates.Start,
			PeriodEnd:         adjustment.sourceDates.End,
			RegularMinutes:    adjustment.worked.RegularMinutes,
			OvertimeMinutes:   adjustment.worked.OvertimeMinutes,
			DoubleTimeMinutes: adjustment.worked.DoubleTimeMinutes,
		})
	}
	if _, remainder := l.splitPayable(); !remainder.IsZero() {
		result.Remainder = &api.PayrollRemainder{
			RegularMinutes: remainder.RegularMinutes, OvertimeMinutes: remainder.OvertimeMinutes, DoubleTimeMinutes: remainder.DoubleTimeMinutes,
		}
	}
	if timeOff := l.sumTimeOff(); !timeOff.isZero() {
		result.TimeOff = new(api.PayrollTimeOff(timeOff))
	}
	return result
}

package demo

import (
	"context"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/payroll"
	"arrivo/internal/timesheet"
)

// planPayroll has every past period confirmed and closed, except the last. That one waits for the members with a fault.
func (c *company) planPayroll() {
	unconfirmedNames := []string{pendingEarlyEndDay.firstName, missingShiftDay.firstName, missingClockOutDay.firstName}
	for periodsAgo := 1; periodsAgo <= pastPeriodCount; periodsAgo++ {
		period := c.org.FindPeriod(c.monday.AddDays(-periodsAgo * daysPerPeriod))
		lastDay := period.End.Sub(c.monday)
		for index, person := range demoProfiles {
			if periodsAgo > 1 || !slices.Contains(unconfirmedNames, person.firstName) {
				at := c.getTime(lastDay, 9*time.Hour+time.Duration(index)*37*time.Minute)
				c.addStep(at, c.employees[person.firstName].actor, func(ctx context.Context) error { return c.confirmPeriod(ctx, period) })
			}
		}
		if periodsAgo > 1 {
			c.addStep(c.getTime(lastDay+2, decisionTime), c.getAdmin().actor, func(ctx context.Context) error { return c.closePeriod(ctx, period) })
		} else {
			c.addStep(c.getTime(lastDay+1, 8*time.Hour), c.getAdmin().actor, func(ctx context.Context) error { return c.sendReminder(ctx, period) })
		}
	}
}

func (c *company) confirmPeriod(ctx context.Context, period calendar.Range) error {
	handler := timesheet.Handler{Env: c.env}
	hours, err := handler.GetHours(ctx, api.GetHoursRequestObject{Params: api.GetHoursParams{Range: api.HoursRangePeriod, Date: period.Start}})
	if err != nil {
		return err
	}
	input := api.PeriodConfirmationInput{PeriodStart: period.Start, TotalMinutes: hours.(api.GetHours200JSONResponse).TotalMinutes}
	_, err = handler.ConfirmPeriod(ctx, api.ConfirmPeriodRequestObject{Body: &input})
	return err
}

func (c *company) closePeriod(ctx context.Context, period calendar.Range) error {
	_, err := payroll.Handler{Env: c.env}.ClosePayrollPeriod(ctx, api.ClosePayrollPeriodRequestObject{PeriodStart: period.Start})
	return err
}

func (c *company) sendReminder(ctx context.Context, period calendar.Range) error {
	return pgx.BeginFunc(ctx, c.env.Pool, func(tx pgx.Tx) error {
		_, _, err := timesheet.SendReminder(ctx, tx, c.env, timesheet.Reminder{OrgID: c.org.ID, Period: period}, c.env.Now())
		return err
	})
}

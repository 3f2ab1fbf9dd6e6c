package timesheet

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"arrivo/internal/app"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/jobs"
	"arrivo/internal/organization"
)

const (
	rolloverInterval = 15 * time.Minute
	// rolloverMinuteOfDay keeps the reminder out of the night in which a period ends.
	rolloverMinuteOfDay = 8 * 60
	// maxRolloverDelayDays is how long after an outage the reminder is still sent.
	maxRolloverDelayDays = 3
)

type rolloverArgs struct{}

func (rolloverArgs) Kind() string { return "period_rollover" }

// RegisterJobs adds the job that asks members to confirm a period that has just ended.
func RegisterJobs(registry *jobs.Registry, env *app.Environment) {
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[rolloverArgs]) error {
		return SendRolloverReminders(ctx, env)
	}))
	registry.AddPeriodicJob(rolloverInterval, rolloverArgs{})
}

// SendRolloverReminders sends each organization's reminder once, on the morning after a period's last day.
// A failure in one organization does not stop the others.
func SendRolloverReminders(ctx context.Context, env *app.Environment) error {
	now := env.Now()
	rows, err := db.New(env.Pool).ListOrganizationsForRollover(ctx)
	if err != nil {
		return fmt.Errorf("list organizations: %w", err)
	}
	var failures []error
	for _, row := range rows {
		if err := sendRolloverReminder(ctx, env, row, now); err != nil {
			failures = append(failures, fmt.Errorf("organization %s: %w", row.ID, err))
		}
	}
	return errors.Join(failures...)
}

func sendRolloverReminder(ctx context.Context, env *app.Environment, row db.Organization, now time.Time) error {
	org, err := organization.FromRow(row)
	if err != nil {
		return err
	}
	today := org.GetDate(now)
	rolloverDate := org.FindPeriod(today).Start
	if now.Before(calendar.ResolveLocalTime(rolloverDate, rolloverMinuteOfDay, org.Location)) || today.Sub(rolloverDate) > maxRolloverDelayDays {
		return nil
	}
	return pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error {
		period, err := LoadPeriod(ctx, tx, org, org.FindPeriod(rolloverDate.AddDays(-1)))
		if err != nil || period.Closed != nil {
			return err
		}
		reminder := Reminder{OrgID: org.ID, Period: period.Range, UnlessSentSince: calendar.GetDayStart(rolloverDate, org.Location)}
		_, _, err = SendReminder(ctx, tx, env, reminder, now)
		return err
	})
}

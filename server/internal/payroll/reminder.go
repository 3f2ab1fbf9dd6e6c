package payroll

import (
	"context"
	"time"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/problem"
	"arrivo/internal/timesheet"
)

const minReminderInterval = time.Hour

// sendReminder returns the number of members that it asked to confirm.
func (l ledger) sendReminder(ctx context.Context, env *app.Environment) (int, error) {
	switch l.getStatus() {
	case api.PayrollStatusInProgress:
		return 0, l.newNotEndedError()
	case api.PayrollStatusClosed:
		return 0, l.newClosedError()
	}
	reminder := timesheet.Reminder{OrgID: l.org.ID, Period: l.period.Range, UnlessSentSince: l.now.Add(-minReminderInterval)}
	memberCount, isSent, err := timesheet.SendReminder(ctx, l.tx, env, reminder, l.now)
	if err == nil && !isSent {
		return 0, problem.NewConflict("reminded_recently", "the period from %s had a reminder within the last %s", l.period.Start, minReminderInterval)
	}
	return memberCount, err
}

package timesheet

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/live"
	"arrivo/internal/notification"
)

// Reminder asks the active members who worked in Period and have not confirmed it to do so.
type Reminder struct {
	OrgID  uuid.UUID
	Period calendar.Range
	// UnlessSentSince skips the reminder when the period has had one at or after this instant.
	UnlessSentSince time.Time
}

// SendReminder returns the number of members that it notified. isSent is false when UnlessSentSince skipped it.
func SendReminder(
	ctx context.Context, tx pgx.Tx, env *app.Environment, reminder Reminder, now time.Time,
) (memberCount int, isSent bool, err error) {
	queries, period := db.New(tx), reminder.Period
	claimedCount, err := queries.ClaimConfirmationReminder(ctx, db.ClaimConfirmationReminderParams{
		OrgID: reminder.OrgID, PeriodStart: period.Start, UnlessSentSince: reminder.UnlessSentSince, Now: now,
	})
	if err != nil {
		return 0, false, fmt.Errorf("claim reminder of period %s: %w", period.Start, err)
	}
	if claimedCount == 0 {
		return 0, false, nil
	}
	memberIDs, err := queries.ListUnconfirmedMemberIDs(ctx, db.ListUnconfirmedMemberIDsParams{
		OrgID: reminder.OrgID, StartDate: period.Start, EndDate: period.End,
	})
	if err != nil {
		return 0, false, fmt.Errorf("list unconfirmed members of period %s: %w", period.Start, err)
	}
	live.RecordManagerChange(ctx, reminder.OrgID, api.ResourcePayroll)
	subject := api.NotificationSubject{PeriodStart: &period.Start, PeriodEnd: &period.End}
	err = notification.NotifyMembers(ctx, tx, env, reminder.OrgID, memberIDs, api.NotificationKindConfirmReminder, subject, now)
	return len(memberIDs), true, err
}

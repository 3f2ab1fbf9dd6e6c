package notification

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/db"
	"arrivo/internal/jobs"
	"arrivo/internal/mail"
	"arrivo/internal/push"
)

// River waits attempt^4 seconds before a retry, so push is retried for about 6 minutes and mail for about 11 hours.
const (
	maxPushAttempts = 5
	maxMailAttempts = 12
)

// bulkPriority lets other jobs overtake the pushes of a reminder to a whole organization.
const bulkPriority = 3

// Job arguments hold only ids, so that River's table keeps no personal data.
type (
	pushArgs struct {
		NotificationID uuid.UUID `json:"notificationId"`
	}
	mailArgs struct {
		NotificationID uuid.UUID `json:"notificationId"`
	}
	tokenArgs struct {
		DeviceTokenID uuid.UUID `json:"deviceTokenId"`
	}
)

func (pushArgs) Kind() string  { return "send_notification_push" }
func (mailArgs) Kind() string  { return "send_notification_mail" }
func (tokenArgs) Kind() string { return "register_push_token" }

func (pushArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{MaxAttempts: maxPushAttempts, Priority: bulkPriority}
}

func (mailArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: maxMailAttempts} }

// RegisterJobs adds the package's workers.
func RegisterJobs(registry *jobs.Registry, env *app.Environment) {
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, job *river.Job[pushArgs]) error {
		return ignoreMissingRow(sendPush(ctx, env, job.Args.NotificationID))
	}))
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, job *river.Job[mailArgs]) error {
		return ignoreMissingRow(sendMail(ctx, env, job.Args.NotificationID))
	}))
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, job *river.Job[tokenArgs]) error {
		return ignoreMissingRow(forwardToken(ctx, env, job.Args.DeviceTokenID))
	}))
}

// ignoreMissingRow completes a job whose recipient was removed, or whose token was replaced, after it was queued.
func ignoreMissingRow(err error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	return err
}

func sendPush(ctx context.Context, env *app.Environment, notificationID uuid.UUID) error {
	row, item, err := loadDelivery(ctx, env, notificationID)
	if err != nil {
		return err
	}
	text := renderText(api.Language(row.Language), item.Kind, item.Subject)
	return env.Push.Send(ctx, row.Notification.MemberID, push.Payload{
		Kind: string(item.Kind), Title: text.Title, Body: text.Body, NotificationID: item.ID,
	})
}

func sendMail(ctx context.Context, env *app.Environment, notificationID uuid.UUID) error {
	row, item, err := loadDelivery(ctx, env, notificationID)
	if err != nil || row.Email == nil {
		return err
	}
	message, err := mail.Compose(*row.Email, renderMail(api.Language(row.Language), item, row.OrganizationName))
	if err != nil {
		return err
	}
	return env.Mail.Send(ctx, message)
}

func loadDelivery(ctx context.Context, env *app.Environment, id uuid.UUID) (db.GetNotificationDeliveryRow, api.Notification, error) {
	row, err := db.New(env.Pool).GetNotificationDelivery(ctx, id)
	if err != nil {
		return row, api.Notification{}, fmt.Errorf("read notification %s: %w", id, err)
	}
	item, err := ToAPI(row.Notification)
	return row, item, err
}

func forwardToken(ctx context.Context, env *app.Environment, deviceTokenID uuid.UUID) error {
	row, err := db.New(env.Pool).GetDeviceToken(ctx, deviceTokenID)
	if err != nil {
		return fmt.Errorf("read device token %s: %w", deviceTokenID, err)
	}
	return env.Push.RegisterToken(ctx, row.Platform, row.Token)
}

// Package notification owns the inbox and the push tokens. Push and mail run as jobs, so a failed send never blocks
// or undoes the action that caused a notice.
package notification

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/db"
	"arrivo/internal/live"
)

// Notice is one message for one member.
type Notice struct {
	OrgID    uuid.UUID
	MemberID uuid.UUID
	Kind     api.NotificationKind
	Subject  api.NotificationSubject
}

// Create stores a notice and queues its delivery in tx. A member who is not active receives nothing.
func Create(ctx context.Context, tx pgx.Tx, env *app.Environment, notice Notice, now time.Time) error {
	live.RecordPrivateChange(ctx, notice.OrgID, notice.MemberID, api.ResourceNotifications)
	return insertNotices(ctx, tx, env, notice.OrgID, []uuid.UUID{notice.MemberID}, notice.Kind, notice.Subject, now)
}

// NotifyMembers sends the same notice to the active members among memberIDs, in a constant number of statements.
func NotifyMembers(
	ctx context.Context, tx pgx.Tx, env *app.Environment,
	orgID uuid.UUID, memberIDs []uuid.UUID, kind api.NotificationKind, subject api.NotificationSubject, now time.Time,
) error {
	if len(memberIDs) == 0 {
		return nil
	}
	live.RecordOrganizationChange(ctx, orgID, api.ResourceNotifications)
	return insertNotices(ctx, tx, env, orgID, memberIDs, kind, subject, now)
}

// NotifyManagers sends the same notice to every active manager except exceptMemberID.
func NotifyManagers(
	ctx context.Context, tx pgx.Tx, env *app.Environment,
	orgID, exceptMemberID uuid.UUID, kind api.NotificationKind, subject api.NotificationSubject, now time.Time,
) error {
	managerIDs, err := db.New(tx).ListManagersToNotify(ctx, db.ListManagersToNotifyParams{OrgID: orgID, ExceptMemberID: exceptMemberID})
	if err != nil {
		return fmt.Errorf("list managers: %w", err)
	}
	live.RecordManagerChange(ctx, orgID, api.ResourceNotifications)
	return insertNotices(ctx, tx, env, orgID, managerIDs, kind, subject, now)
}

// DeleteAll empties a member's inbox. Deliveries that are still queued then send nothing.
func DeleteAll(ctx context.Context, tx pgx.Tx, memberID uuid.UUID) error {
	return db.New(tx).DeleteInbox(ctx, memberID)
}

// ToAPI returns an inbox item's response form.
func ToAPI(row db.Notification) (api.Notification, error) {
	item := api.Notification{ID: row.ID, Kind: api.NotificationKind(row.Kind), CreatedAt: row.CreatedAt, ReadAt: row.ReadAt}
	if err := json.Unmarshal(row.Subject, &item.Subject); err != nil {
		return api.Notification{}, fmt.Errorf("decode subject of notification %s: %w", row.ID, err)
	}
	return item, nil
}

func insertNotices(
	ctx context.Context, tx pgx.Tx, env *app.Environment,
	orgID uuid.UUID, memberIDs []uuid.UUID, kind api.NotificationKind, subject api.NotificationSubject, now time.Time,
) error {
	encodedSubject, err := json.Marshal(subject)
	if err != nil {
		return fmt.Errorf("encode subject of %s notice: %w", kind, err)
	}
	notificationIDs, err := db.New(tx).InsertNotifications(ctx, db.InsertNotificationsParams{
		OrgID: orgID, MemberIds: memberIDs, Kind: string(kind), Subject: encodedSubject, CreatedAt: now,
	})
	if err != nil {
		return fmt.Errorf("insert %s notices: %w", kind, err)
	}
	if len(notificationIDs) == 0 {
		return nil
	}
	var deliveries []river.InsertManyParams
	for _, id := range notificationIDs {
		deliveries = append(deliveries, river.InsertManyParams{Args: pushArgs{NotificationID: id}})
		if isEmailed(kind) {
			deliveries = append(deliveries, river.InsertManyParams{Args: mailArgs{NotificationID: id}})
		}
	}
	if _, err := env.Jobs.InsertManyTx(ctx, tx, deliveries); err != nil {
		return fmt.Errorf("queue delivery of %s notices: %w", kind, err)
	}
	return nil
}

// isEmailed is true for the notices that a member must not miss when no push vendor is configured.
func isEmailed(kind api.NotificationKind) bool {
	return kind == api.NotificationKindReconfirm || kind == api.NotificationKindRequestDecided || kind == api.NotificationKindTimeOffChanged
}

package notification

import (
	"context"
	"fmt"
	"math"
	"strconv"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/live"
	"arrivo/internal/problem"
)

const (
	pageSize       = 30
	maxUnreadCount = 100
)

func listInbox(ctx context.Context, env *app.Environment, actor identity.Actor, cursor *string) (api.NotificationList, error) {
	beforeSequenceNumber, err := parseCursor(cursor)
	if err != nil {
		return api.NotificationList{}, err
	}
	queries := db.New(env.Pool)
	rows, err := queries.ListInboxPage(ctx, db.ListInboxPageParams{
		MemberID: actor.MemberID, BeforeSequenceNumber: beforeSequenceNumber, RowLimit: pageSize + 1,
	})
	if err != nil {
		return api.NotificationList{}, fmt.Errorf("list notifications: %w", err)
	}
	var page api.NotificationList
	if len(rows) > pageSize {
		rows = rows[:pageSize]
		page.NextCursor = new(strconv.FormatInt(rows[pageSize-1].SequenceNumber, 10))
	}
	page.Items = make([]api.Notification, len(rows))
	for index, row := range rows {
		if page.Items[index], err = ToAPI(row); err != nil {
			return api.NotificationList{}, err
		}
	}
	page.UnreadCount, err = queries.CountUnreadNotifications(ctx, db.CountUnreadNotificationsParams{
		MemberID: actor.MemberID, RowLimit: maxUnreadCount,
	})
	return page, err
}

func parseCursor(cursor *string) (int64, error) {
	if cursor == nil {
		return math.MaxInt64, nil
	}
	sequenceNumber, err := strconv.ParseInt(*cursor, 10, 64)
	if err != nil {
		return 0, problem.NewInvalid("cursor", "invalid_cursor", "cursor must be the nextCursor of a previous page")
	}
	return sequenceNumber, nil
}

// markRead marks the actor's items among ids, or all of their items when ids is nil.
func markRead(ctx context.Context, env *app.Environment, actor identity.Actor, ids *[]uuid.UUID) error {
	params := db.MarkNotificationsReadParams{MemberID: actor.MemberID, Now: env.Now()}
	if ids != nil {
		params.Ids = *ids
	}
	live.RecordPrivateChange(ctx, actor.OrgID, actor.MemberID, api.ResourceNotifications)
	return db.New(env.Pool).MarkNotificationsRead(ctx, params)
}

// registerToken makes input the only token of the actor's session, and takes it from any earlier user of that phone.
func registerToken(ctx context.Context, env *app.Environment, actor identity.Actor, input api.DeviceTokenInput) error {
	return pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error {
		queries := db.New(tx)
		err := queries.DeleteReplacedDeviceTokens(ctx, db.DeleteReplacedDeviceTokensParams{SessionID: actor.SessionID, Token: input.Token})
		if err != nil {
			return fmt.Errorf("delete replaced device tokens: %w", err)
		}
		id, err := queries.UpsertDeviceToken(ctx, db.UpsertDeviceTokenParams{
			MemberID: actor.MemberID, SessionID: actor.SessionID, Platform: string(input.Platform), Token: input.Token, UpdatedAt: env.Now(),
		})
		if err != nil {
			return fmt.Errorf("store device token: %w", err)
		}
		_, err = env.Jobs.InsertTx(ctx, tx, tokenArgs{DeviceTokenID: id}, nil)
		return err
	})
}

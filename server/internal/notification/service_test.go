package notification_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/notification"
	"arrivo/internal/servertest"
)

func notifyMembers(t *testing.T, server *servertest.Server, kind api.NotificationKind, memberIDs ...uuid.UUID) {
	t.Helper()
	require.NoError(t, pgx.BeginFunc(t.Context(), server.Pool, func(tx pgx.Tx) error {
		return notification.NotifyMembers(t.Context(), tx, server.Env, server.Org.ID, memberIDs, kind, api.NotificationSubject{}, server.Clock.Now())
	}))
}

func putToken(t *testing.T, member *servertest.Member, token string) {
	t.Helper()
	response := member.Put("/me/device-token", api.DeviceTokenInput{Platform: api.DeviceTokenInputPlatformIos, Token: token})
	servertest.RequireStatus(t, response, http.StatusNoContent)
}

func TestNewRequestNotifiesOtherManagersOnly(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	requester, manager, staff := server.CreateManager(), server.CreateManager(), server.CreateStaff()
	otherManager := server.CreateOrganization("Other").CreateManager()

	requester.RequestSite("Harbor")

	require.Equal(t, api.NotificationKindRequestSubmitted, manager.GetInbox().Items[0].Kind)
	require.Empty(t, requester.GetInbox().Items)
	require.Empty(t, staff.GetInbox().Items)
	require.Empty(t, otherManager.GetInbox().Items)
}

func TestRemovedMemberReceivesNothing(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	staff := server.CreateStaff()
	server.Exec(`UPDATE members SET status = 'removed' WHERE id = $1`, staff.ID)

	notifyMembers(t, server, api.NotificationKindConfirmReminder, staff.ID)

	require.Zero(t, server.QueryInt(`SELECT count(*) FROM notifications`))
}

func TestInboxPagesNewestFirst(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	staff := server.CreateStaff()
	notifyMembers(t, server, api.NotificationKindReconfirm, staff.ID)
	for range 30 {
		notifyMembers(t, server, api.NotificationKindScheduleChanged, staff.ID)
	}

	firstPage := staff.GetInbox()
	lastPage := servertest.RequireJSON[api.NotificationList](t, staff.Get("/notifications?cursor="+*firstPage.NextCursor))

	require.Equal(t, 31, firstPage.UnreadCount)
	require.Len(t, lastPage.Items, 1)
	require.Equal(t, api.NotificationKindReconfirm, lastPage.Items[0].Kind)
	require.Nil(t, lastPage.NextCursor)
}

func TestMarkReadAffectsOnlyNamedItemsOfCaller(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	staff, coworker := server.CreateStaff(), server.CreateStaff()
	notifyMembers(t, server, api.NotificationKindConfirmReminder, staff.ID, coworker.ID)
	notifyMembers(t, server, api.NotificationKindScheduleChanged, staff.ID)

	staff.Post("/notifications/read", api.NotificationReadInput{Ids: &[]uuid.UUID{staff.GetInbox().Items[0].ID, coworker.GetInbox().Items[0].ID}})

	require.Equal(t, 1, staff.GetInbox().UnreadCount)
	require.Equal(t, 1, coworker.GetInbox().UnreadCount)
}

func TestMarkReadCoversWholeInboxOnlyWithoutIDs(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	staff := server.CreateStaff()
	notifyMembers(t, server, api.NotificationKindConfirmReminder, staff.ID)

	staff.Post("/notifications/read", api.NotificationReadInput{Ids: &[]uuid.UUID{}})
	require.Equal(t, 1, staff.GetInbox().UnreadCount)
	staff.Post("/notifications/read", api.NotificationReadInput{})
	require.Zero(t, staff.GetInbox().UnreadCount)
}

func TestNewTokenReplacesSessionToken(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	staff := server.CreateStaff()

	putToken(t, staff, "old-token")
	putToken(t, staff, "new-token")
	server.StartJobs()

	server.WaitUntil(func() bool { return server.Push.Tokens.CountAttempts() > 0 })
	require.Equal(t, []string{"new-token"}, server.Push.Tokens.ListSent())
	require.Equal(t, 1, server.QueryInt(`SELECT count(*) FROM device_tokens`))
}

func TestTokenMovesToNextMemberOfPhone(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	previousMember := server.CreateStaff()
	putToken(t, previousMember, "shared-token")

	putToken(t, server.CreateStaff(), "shared-token")

	require.Zero(t, server.QueryInt(`SELECT count(*) FROM device_tokens WHERE member_id = $1`, previousMember.ID))
}

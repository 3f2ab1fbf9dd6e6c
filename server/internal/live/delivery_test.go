package live_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/live"
	"arrivo/internal/servertest"
)

func startLiveServer(t *testing.T) *servertest.Server {
	server := servertest.New(t)
	server.StartLiveUpdates()
	return server
}

func publishMemberChange(server *servertest.Server, memberID uuid.UUID, resources ...api.Resource) {
	server.PublishChanges(func(ctx context.Context) { live.RecordMemberChange(ctx, server.Org.ID, memberID, resources...) })
}

func publishOrganizationChange(server *servertest.Server, resources ...api.Resource) {
	server.PublishChanges(func(ctx context.Context) { live.RecordOrganizationChange(ctx, server.Org.ID, resources...) })
}

// requireNoEarlierUpdate publishes a marker, and requires that the socket's next update holds nothing else.
func requireNoEarlierUpdate(t *testing.T, server *servertest.Server, socket *servertest.Socket) {
	t.Helper()
	publishOrganizationChange(server, api.ResourceSites)
	require.Equal(t, []api.Resource{api.ResourceSites}, socket.ReadResources())
}

func TestFirstUpdateMakesTheClientRefetch(t *testing.T) {
	t.Parallel()
	server := startLiveServer(t)

	resources := server.OpenSocket(server.CreateManager().Token).ReadResources()

	require.Subset(t, resources, []api.Resource{api.ResourceMe, api.ResourceRequests, api.ResourceOnsite})
}

func TestMemberIsToldOfTheirChangeWithoutManagerResources(t *testing.T) {
	t.Parallel()
	server := startLiveServer(t)
	staff := server.CreateStaff()
	socket := server.Subscribe(staff)

	publishMemberChange(server, staff.ID, api.ResourceShiftState, api.ResourceOnsite)

	require.Equal(t, []api.Resource{api.ResourceShiftState}, socket.ReadResources())
}

func TestManagerIsToldOfAMemberChangeWithoutPersonalResources(t *testing.T) {
	t.Parallel()
	server := startLiveServer(t)
	socket := server.Subscribe(server.CreateManager())

	publishMemberChange(server, server.CreateStaff().ID, api.ResourceShiftState, api.ResourceOnsite)

	require.Equal(t, []api.Resource{api.ResourceOnsite}, socket.ReadResources())
}

func TestStaffAreNotToldOfAColleagueChange(t *testing.T) {
	t.Parallel()
	server := startLiveServer(t)
	socket := server.Subscribe(server.CreateStaff())

	publishMemberChange(server, server.CreateStaff().ID, api.ResourceEntries)

	requireNoEarlierUpdate(t, server, socket)
}

func TestManagerIsNotToldOfAPrivateChange(t *testing.T) {
	t.Parallel()
	server := startLiveServer(t)
	socket, staff := server.Subscribe(server.CreateManager()), server.CreateStaff()

	server.PublishChanges(func(ctx context.Context) {
		live.RecordPrivateChange(ctx, server.Org.ID, staff.ID, api.ResourceRequests)
	})

	requireNoEarlierUpdate(t, server, socket)
}

func TestChangeStaysInItsOrganization(t *testing.T) {
	t.Parallel()
	server := startLiveServer(t)
	socket := server.Subscribe(server.CreateManager())

	publishOrganizationChange(server.CreateOrganization("Other Company"), api.ResourceEntries)

	requireNoEarlierUpdate(t, server, socket)
}

func TestChangeCrossesReplicas(t *testing.T) {
	t.Parallel()
	server := startLiveServer(t)
	replica := server.StartReplica()
	replica.StartLiveUpdates()
	socket := replica.Subscribe(server.CreateStaff())

	publishOrganizationChange(server, api.ResourceSchedule)

	require.Equal(t, []api.Resource{api.ResourceSchedule}, socket.ReadResources())
}

func TestChangeToFiveThousandMembersIsDelivered(t *testing.T) {
	t.Parallel()
	server := startLiveServer(t)
	staff := server.CreateStaff()
	socket := server.Subscribe(staff)

	server.PublishChanges(func(ctx context.Context) {
		for range 4999 {
			live.RecordPrivateChange(ctx, server.Org.ID, uuid.New(), api.ResourceNotifications)
		}
		live.RecordPrivateChange(ctx, server.Org.ID, staff.ID, api.ResourceNotifications)
	})

	require.Equal(t, []api.Resource{api.ResourceNotifications}, socket.ReadResources())
}

func TestClientsRefetchAfterTheListenerReconnects(t *testing.T) {
	t.Parallel()
	server := startLiveServer(t)
	socket := server.Subscribe(server.CreateStaff())

	server.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND query LIKE 'listen %arrivo_live%'`)

	require.Contains(t, socket.ReadResources(), api.ResourceEntries)
}

func TestShutdownPublishesTheLastChanges(t *testing.T) {
	t.Parallel()
	server := startLiveServer(t)
	socket := server.Subscribe(server.CreateStaff())
	replica := server.StartReplica()
	stopReplica := replica.StartLiveUpdates()

	publishOrganizationChange(replica, api.ResourceSchedule)
	stopReplica()

	require.Equal(t, []api.Resource{api.ResourceSchedule}, socket.ReadResources())
}

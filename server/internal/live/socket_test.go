package live_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/live"
	"arrivo/internal/servertest"
)

func TestInvalidTokenClosesTheSocket(t *testing.T) {
	t.Parallel()
	require.Equal(t, live.StatusUnauthenticated, startLiveServer(t).OpenSocket("invalid").ReadCloseCode())
}

func TestMalformedFirstMessageClosesTheSocket(t *testing.T) {
	t.Parallel()
	socket := startLiveServer(t).DialEvents()

	require.NoError(t, socket.Connection.Write(t.Context(), websocket.MessageText, []byte("hello")))

	require.Equal(t, websocket.StatusPolicyViolation, socket.ReadCloseCode())
}

func TestOversizedFirstMessageClosesTheSocket(t *testing.T) {
	t.Parallel()
	socket := startLiveServer(t).OpenSocket(strings.Repeat("a", 3000))

	require.Equal(t, websocket.StatusMessageTooBig, socket.ReadCloseCode())
}

func TestRevokedSessionGetsNoFurtherUpdate(t *testing.T) {
	t.Parallel()
	server := startLiveServer(t)
	socket := server.Subscribe(server.CreateStaff())

	server.Exec(`DELETE FROM sessions`)
	publishOrganizationChange(server, api.ResourceSites)

	require.Equal(t, live.StatusUnauthenticated, socket.ReadCloseCode())
}

func TestDemotedManagerGetsNoFurtherUpdate(t *testing.T) {
	t.Parallel()
	server := startLiveServer(t)
	socket := server.Subscribe(server.CreateManager())

	server.Exec(`UPDATE members SET role = 'staff'`)
	publishOrganizationChange(server, api.ResourceOnsite)

	require.Equal(t, live.StatusRoleChanged, socket.ReadCloseCode())
}

func TestFailedSessionReadIsNotAnEndedSession(t *testing.T) {
	t.Parallel()
	server := startLiveServer(t)
	socket := server.Subscribe(server.CreateStaff())

	server.Exec(`ALTER TABLE sessions RENAME TO unreadable_sessions`)
	publishOrganizationChange(server, api.ResourceSites)

	require.Equal(t, websocket.StatusTryAgainLater, socket.ReadCloseCode())
}

func TestConnectionsOfOneMemberAreLimited(t *testing.T) {
	t.Parallel()
	server := startLiveServer(t)
	staff := server.CreateStaff()
	for range live.MaxConnectionsPerMember {
		server.Subscribe(staff)
	}

	require.Equal(t, websocket.StatusTryAgainLater, server.OpenSocket(staff.Token).ReadCloseCode())
}

func TestShutdownClosesTheSockets(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	stopLiveUpdates := server.StartLiveUpdates()
	socket := server.Subscribe(server.CreateStaff())

	stopLiveUpdates()

	require.Equal(t, websocket.StatusGoingAway, socket.ReadCloseCode())
}

func TestForeignOriginIsRefused(t *testing.T) {
	t.Parallel()
	options := &websocket.DialOptions{HTTPHeader: http.Header{"Origin": {"https://other.example"}}}

	_, response, err := websocket.Dial(t.Context(), startLiveServer(t).URL+"/events", options) //nolint:bodyclose // Dial closes the body.

	require.Error(t, err)
	require.Equal(t, http.StatusForbidden, response.StatusCode)
}

func TestPlainRequestIsProblem(t *testing.T) {
	t.Parallel()
	servertest.RequireProblem(t, servertest.New(t).CreateStaff().Get("/events"), http.StatusUpgradeRequired, "upgrade_required")
}

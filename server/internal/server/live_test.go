package server_test

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"testing"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/live"
	"arrivo/internal/server"
	"arrivo/internal/servertest"
)

func TestRequestPublishesItsChanges(t *testing.T) {
	t.Parallel()
	company := servertest.New(t)
	company.StartLiveUpdates()
	socket := company.Subscribe(company.CreateManager())

	company.CreateStaff().RequestTimeOff("2027-02-08", "2027-02-12")

	require.Contains(t, socket.ReadResources(), api.ResourceRequests)
}

func TestJobPublishesItsChanges(t *testing.T) {
	t.Parallel()
	company := servertest.New(t)
	company.StartLiveUpdates()
	staff := company.CreateStaff()
	staff.CreateEntry("2027-02-01 08:00", "2027-02-01 16:00")
	company.SetTime("2027-02-15 09:00")
	socket := company.Subscribe(staff)

	company.StartJobs() // The rollover job asks the member to confirm the period.

	require.Contains(t, socket.ReadResources(), api.ResourceNotifications)
}

func TestSignOutClosesTheSocket(t *testing.T) {
	t.Parallel()
	company := servertest.New(t)
	company.StartLiveUpdates()
	staff := company.CreateStaff()
	socket := company.Subscribe(staff)

	servertest.RequireStatus(t, staff.Post("/auth/sign-out", nil), http.StatusNoContent)

	require.Equal(t, live.StatusUnauthenticated, socket.ReadCloseCode())
}

// serveReplica runs Serve on company's database. It returns a view of company with the replica's URL, and a function
// that shuts the replica down and returns Serve's result.
func serveReplica(t *testing.T, company servertest.Server, allowedOrigins []string) (*servertest.Server, func() error) {
	replica, err := server.New(server.Dependencies{
		Pool: company.Pool, Now: company.Clock.Now, Mail: company.Mailbox, Push: company.Push,
		Logger: slog.New(slog.DiscardHandler), JWTSecret: []byte(servertest.JWTSecret), AllowedOrigins: allowedOrigins,
	})
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(t.Context())
	result := make(chan error, 1)
	go func() { result <- replica.Serve(ctx, listener, replica) }()
	company.URL = "http://" + listener.Addr().String()
	return &company, func() error {
		cancel()
		return <-result
	}
}

func TestServeClosesSocketsAtShutdown(t *testing.T) {
	t.Parallel()
	replica, shutDown := serveReplica(t, *servertest.New(t), nil)
	socket := replica.Subscribe(replica.CreateStaff())

	result := make(chan error)
	go func() { result <- shutDown() }()

	require.Equal(t, websocket.StatusGoingAway, socket.ReadCloseCode())
	require.NoError(t, <-result)
}

func TestAllowedOriginMayConnect(t *testing.T) {
	t.Parallel()
	replica, shutDown := serveReplica(t, *servertest.New(t), []string{"localhost:*"})
	defer func() { require.NoError(t, shutDown()) }()
	options := &websocket.DialOptions{HTTPHeader: http.Header{"Origin": {"http://localhost:8081"}}}

	connection, _, err := websocket.Dial(t.Context(), replica.URL+"/events", options) //nolint:bodyclose // Dial closes the body.

	require.NoError(t, err)
	require.NoError(t, connection.CloseNow())
}

package servertest

import (
	"context"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
)

const socketReadTimeout = 20 * time.Second

// Socket is a client of GET /events.
type Socket struct {
	Connection *websocket.Conn
	server     *Server
}

// StartLiveUpdates runs live updates until the test ends or calls the returned function.
func (s *Server) StartLiveUpdates() (stop func()) {
	stopContext, stop := context.WithCancel(s.t.Context())
	s.runUntilCleanup(func(context.Context) error {
		s.replica.RunLiveUpdates(stopContext)
		return nil
	})
	return stop
}

// PublishChanges publishes the changes that record makes, as the server does for a request.
func (s *Server) PublishChanges(record func(context.Context)) {
	s.replica.PublishChanges(s.t.Context(), record)
}

// DialEvents opens a socket and sends nothing.
func (s *Server) DialEvents() *Socket {
	s.t.Helper()
	connection, _, err := websocket.Dial(s.t.Context(), s.URL+"/events", nil) //nolint:bodyclose // Dial closes the body.
	require.NoError(s.t, err)
	s.t.Cleanup(func() { _ = connection.CloseNow() })
	return &Socket{Connection: connection, server: s}
}

// OpenSocket opens a socket and sends token.
func (s *Server) OpenSocket(token string) *Socket {
	s.t.Helper()
	socket := s.DialEvents()
	require.NoError(s.t, wsjson.Write(s.t.Context(), socket.Connection, api.LiveAuthentication{Token: token}))
	return socket
}

// Subscribe opens a socket for member and consumes its first update. StartLiveUpdates must have been called.
func (s *Server) Subscribe(member *Member) *Socket {
	s.t.Helper()
	socket := s.OpenSocket(member.Token)
	socket.ReadResources()
	return socket
}

// ReadResources returns the resources of the next update.
func (s *Socket) ReadResources() []api.Resource {
	s.server.t.Helper()
	update, err := s.readUpdate()
	require.NoError(s.server.t, err)
	return update.Resources
}

// ReadCloseCode requires that the server closes the socket before it sends another update, and returns the code.
func (s *Socket) ReadCloseCode() websocket.StatusCode {
	s.server.t.Helper()
	update, err := s.readUpdate()
	require.Error(s.server.t, err, "expected a close frame, got an update of %v", update.Resources)
	return websocket.CloseStatus(err)
}

func (s *Socket) readUpdate() (update api.LiveUpdate, err error) {
	ctx, cancel := context.WithTimeout(s.server.t.Context(), socketReadTimeout)
	defer cancel()
	err = wsjson.Read(ctx, s.Connection, &update)
	return update, err
}

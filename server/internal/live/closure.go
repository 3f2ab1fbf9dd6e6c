package live

import (
	"errors"

	"github.com/coder/websocket"
)

// Close codes of the range that RFC 6455 leaves to applications.
const (
	// StatusUnauthenticated means that the token is invalid, or that its session has ended.
	StatusUnauthenticated websocket.StatusCode = 4401
	// StatusRoleChanged means that the member's role or admin flag changed. A new connection gets the new scope.
	StatusRoleChanged websocket.StatusCode = 4403
)

// closure is a reason to end a socket that its client is told.
type closure struct {
	code   websocket.StatusCode
	reason string
}

func (c *closure) Error() string { return c.reason }

var (
	errInvalidMessage     error = &closure{websocket.StatusPolicyViolation, `the first message must be {"token": "..."}`}
	errTooManyConnections error = &closure{websocket.StatusTryAgainLater, "the member has too many open connections"}
	errUnavailable        error = &closure{websocket.StatusTryAgainLater, "the database is unavailable"}
	errShuttingDown       error = &closure{websocket.StatusGoingAway, "the server is shutting down"}
	errUnauthenticated    error = &closure{StatusUnauthenticated, "the token is invalid, or its session has ended"}
	errRoleChanged        error = &closure{StatusRoleChanged, "the member's role has changed"}
)

// closeConnection sends a close frame for a closure. Any other cause is a failure of the connection itself.
// Closing fails only when the client has already disconnected.
func closeConnection(connection *websocket.Conn, cause error) {
	if known, ok := errors.AsType[*closure](cause); ok {
		_ = connection.Close(known.code, known.reason)
		return
	}
	_ = connection.CloseNow()
}

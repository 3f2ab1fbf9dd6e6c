package live

import (
	"context"
	"log/slog"
	"net/http"
	"sync"

	"github.com/coder/websocket"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/identity"
)

// HubConfig holds the dependencies of a Hub.
type HubConfig struct {
	Database *pgx.ConnConfig
	// Authenticate returns a problem.Error with status 401 for a token without a valid session.
	Authenticate func(ctx context.Context, token string) (identity.Actor, error)
	// AllowedOrigins has the format of websocket.AcceptOptions.OriginPatterns.
	AllowedOrigins []string
	Logger         *slog.Logger
}

// Hub serves GET /events, the WebSockets of one replica.
type Hub struct {
	config   HubConfig
	registry *registry
	listener *listener

	// stopping is closed when Run ends. mutex orders that with additions to sockets.
	mutex    sync.Mutex
	stopping chan struct{}
	sockets  sync.WaitGroup
}

// NewHub returns a hub whose sockets receive nothing until Run is called.
func NewHub(config HubConfig) *Hub {
	subscriptions := newRegistry()
	return &Hub{
		config:   config,
		registry: subscriptions,
		listener: &listener{registry: subscriptions, started: make(chan struct{})},
		stopping: make(chan struct{}),
	}
}

// Run delivers changes until ctx is cancelled, and then closes the sockets, which http.Server.Shutdown does not track.
func (h *Hub) Run(ctx context.Context) {
	h.listener.listen(ctx, h.config.Database, h.config.Logger)
	h.mutex.Lock()
	close(h.stopping)
	h.mutex.Unlock()
	h.sockets.Wait()
}

// ServeHTTP upgrades the request, and returns when the socket has closed.
func (h *Hub) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	connection, err := websocket.Accept(w, r, &websocket.AcceptOptions{OriginPatterns: h.config.AllowedOrigins})
	if err != nil {
		return // Accept has written the response.
	}
	cause := errShuttingDown
	if h.trackSocket() {
		defer h.sockets.Done()
		cause = (&socket{hub: h, connection: connection}).serve(context.WithoutCancel(r.Context()))
	}
	closeConnection(connection, cause)
}

// trackSocket returns false when the hub has stopped.
func (h *Hub) trackSocket() bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	select {
	case <-h.stopping:
		return false
	default:
		h.sockets.Add(1)
		return true
	}
}

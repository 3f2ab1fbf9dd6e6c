// Package server wires the features into one HTTP handler and runs their background work.
package server

import (
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"arrivo/internal/app"
	"arrivo/internal/live"
	"arrivo/internal/mail"
	"arrivo/internal/metrics"
	"arrivo/internal/push"
	"arrivo/internal/session"
)

// Dependencies is the outside world. Production passes real implementations; dev entries and tests pass stand-ins.
type Dependencies struct {
	Pool      *pgxpool.Pool
	Now       func() time.Time
	Mail      mail.Sender
	Push      push.Gateway
	Logger    *slog.Logger
	JWTSecret []byte
	PublicURL string
	// TrustedProxies are the peers whose X-Forwarded-For header is trusted.
	TrustedProxies []netip.Prefix
	// AllowedOrigins are the path.Match patterns, such as "localhost:*", of the foreign origins that may open GET /events.
	// Production has none: a phone sends no Origin header, or the server's own.
	AllowedOrigins []string
}

// Server is one stateless replica.
type Server struct {
	env            *app.Environment
	authenticator  *session.Authenticator
	trustedProxies []netip.Prefix
	publisher      *live.Publisher
	hub            *live.Hub
	metrics        *metrics.Recorder
	handler        http.Handler
}

// New returns a replica. It does not connect to the database.
func New(dependencies Dependencies) (*Server, error) {
	jobInserter, err := river.NewClient(riverpgxv5.New(dependencies.Pool), &river.Config{Logger: dependencies.Logger})
	if err != nil {
		return nil, fmt.Errorf("create River insert client: %w", err)
	}
	server := &Server{
		env: &app.Environment{
			Pool:      dependencies.Pool,
			Now:       dependencies.Now,
			Jobs:      jobInserter,
			Mail:      dependencies.Mail,
			Push:      dependencies.Push,
			Logger:    dependencies.Logger,
			JWTSecret: dependencies.JWTSecret,
			PublicURL: strings.TrimRight(dependencies.PublicURL, "/"),
		},
		trustedProxies: dependencies.TrustedProxies,
		publisher:      live.NewPublisher(dependencies.Pool, dependencies.Logger),
		metrics:        metrics.NewRecorder(dependencies.Pool),
	}
	server.authenticator = session.NewAuthenticator(server.env)
	server.hub = server.newLiveHub(dependencies.AllowedOrigins)
	router, err := server.newRouter()
	if err != nil {
		return nil, err
	}
	server.handler = server.recordRequests(server.recoverPanics(router))
	return server, nil
}

// GetEnvironment returns what the features run on, for commands that call a use case directly.
func (s *Server) GetEnvironment() *app.Environment { return s.env }

// NewMetricsHandler returns the handler of GET /metrics. It has no authentication, so it belongs on a private address.
func (s *Server) NewMetricsHandler() http.Handler { return s.metrics.NewHandler() }

// ServeHTTP implements http.Handler.
func (s *Server) ServeHTTP(w http.ResponseWriter, r *http.Request) { s.handler.ServeHTTP(w, r) }

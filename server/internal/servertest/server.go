// Package servertest runs the real server on its own PostgreSQL database for one test.
package servertest

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arrivo/dev/standin"
	"arrivo/internal/app"
	"arrivo/internal/calendar"
	"arrivo/internal/database"
	"arrivo/internal/organization"
	"arrivo/internal/payperiod"
	"arrivo/internal/server"
)

const maxPoolConnections = 6

// JWTSecret signs the sessions of test servers.
const JWTSecret = "test-secret-that-is-32-bytes-long"

// Server is a running server with one organization in America/New_York, paid biweekly from Monday 2027-02-01.
// Its clock stands still at 18:00 on that Monday until the test moves it.
type Server struct {
	URL         string
	DatabaseURL string
	Pool        *pgxpool.Pool
	Env         *app.Environment
	Clock       *standin.Clock
	Mailbox     *standin.Mailbox
	Push        *standin.FakePushGateway
	Org         organization.Organization

	t       testing.TB
	replica *server.Server
}

// New starts a server without job workers.
func New(t testing.TB) *Server {
	t.Helper()
	s := &Server{
		DatabaseURL: CreateDatabase(t),
		Clock:       standin.NewFrozenClock(time.Date(2027, time.February, 1, 23, 0, 0, 0, time.UTC)),
		Mailbox:     &standin.Mailbox{},
		Push:        &standin.FakePushGateway{},
		t:           t,
	}
	return s.StartReplica().CreateOrganization("Test Company")
}

// StartReplica starts another server on the same database, clock and stand-ins.
func (s *Server) StartReplica() *Server {
	s.t.Helper()
	pool, err := database.OpenPool(s.t.Context(), s.DatabaseURL, maxPoolConnections)
	require.NoError(s.t, err)
	s.t.Cleanup(pool.Close)
	replica, err := server.New(server.Dependencies{
		Pool:      pool,
		Now:       s.Clock.Now,
		Mail:      s.Mailbox,
		Push:      s.Push,
		Logger:    slog.New(slog.NewTextHandler(s.t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		JWTSecret: []byte(JWTSecret),
		PublicURL: "https://arrivo.example",
	})
	require.NoError(s.t, err)
	httpServer := httptest.NewServer(replica)
	s.t.Cleanup(httpServer.Close)

	started := *s
	started.URL, started.Pool, started.Env, started.replica = httpServer.URL, pool, replica.GetEnvironment(), replica
	return &started
}

// CreateOrganization returns a view of the same server whose factories create records in a new organization.
func (s *Server) CreateOrganization(name string) *Server {
	s.t.Helper()
	org, err := organization.Create(s.t.Context(), s.Pool, organization.Input{
		Name:            name,
		Timezone:        "America/New_York",
		PayPeriodKind:   payperiod.Biweekly,
		PayPeriodAnchor: calendar.MustParseDate("2027-02-01"),
	}, s.Clock.Now())
	require.NoError(s.t, err)
	view := *s
	view.Org = org
	return &view
}

// StartJobs works River jobs, periodic ones included, until the test ends.
func (s *Server) StartJobs() { s.runUntilCleanup(s.replica.RunJobs) }

func (s *Server) runUntilCleanup(run func(context.Context) error) {
	done := make(chan error)
	go func() { done <- run(s.t.Context()) }()
	s.t.Cleanup(func() { assert.NoError(s.t, <-done) })
}

// ParseTime returns the instant of "2006-01-02 15:04" or "2006-01-02 15:04:05" in the organization's time zone.
func (s *Server) ParseTime(localTime string) time.Time {
	s.t.Helper()
	instant, err := time.ParseInLocation(time.DateTime[:min(len(localTime), len(time.DateTime))], localTime, s.Org.Location)
	require.NoError(s.t, err)
	return instant.UTC()
}

// SetTime moves the clock to a local time, in the format of ParseTime.
func (s *Server) SetTime(localTime string) { s.Clock.Set(s.ParseTime(localTime)) }

// Exec runs a statement, to arrange state that the test is not about.
func (s *Server) Exec(statement string, args ...any) {
	s.t.Helper()
	_, err := s.Pool.Exec(s.t.Context(), statement, args...)
	require.NoError(s.t, err)
}

// QueryInt returns the single integer that query selects.
func (s *Server) QueryInt(query string, args ...any) int {
	s.t.Helper()
	var value int
	require.NoError(s.t, s.Pool.QueryRow(s.t.Context(), query, args...).Scan(&value))
	return value
}

// WaitUntil polls condition, and fails the test if it is still false after 30 seconds.
func (s *Server) WaitUntil(condition func() bool) {
	s.t.Helper()
	for deadline := time.Now().Add(30 * time.Second); !condition(); time.Sleep(20 * time.Millisecond) {
		require.True(s.t, time.Now().Before(deadline), "condition was not met within 30 s")
	}
}

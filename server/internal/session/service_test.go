package session_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
	"arrivo/internal/session"
)

func createSession(t *testing.T, s *servertest.Server, member *servertest.Member, device session.Device) *servertest.Client {
	t.Helper()
	token, err := session.Create(t.Context(), s.Pool, []byte(servertest.JWTSecret), member.ID, device, s.Clock.Now())
	require.NoError(t, err)
	return s.NewClient(token)
}

func listSessions(t *testing.T, client *servertest.Client) []api.Session {
	t.Helper()
	return servertest.RequireJSON[api.SessionList](t, client.Get("/me/sessions")).Items
}

func TestUnusedSessionExpiresAfterNinetyDays(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()

	s.Clock.Advance(90 * 24 * time.Hour)

	servertest.RequireProblem(t, staff.Get("/me"), http.StatusUnauthorized, "unauthenticated")
}

func TestSessionIsRenewedInUse(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()
	s.Clock.Advance(89 * 24 * time.Hour)
	staff.Get("/me")

	s.Clock.Advance(89 * 24 * time.Hour)

	servertest.RequireStatus(t, staff.Get("/me"), http.StatusOK)
}

func TestTokenSignedWithAnotherSecretIsRejected(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	token, err := session.Create(t.Context(), s.Pool, []byte("another-secret"), s.CreateStaff().ID, session.Device{}, s.Clock.Now())
	require.NoError(t, err)

	servertest.RequireStatus(t, s.NewClient(token).Get("/me"), http.StatusUnauthorized)
}

func TestFailedSessionReadIsNotUnauthorized(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()

	s.Exec(`ALTER TABLE sessions RENAME TO unreadable_sessions`)

	servertest.RequireStatus(t, staff.Get("/me"), http.StatusInternalServerError)
}

func TestSignOutRevokesOnlyCurrentSession(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()
	tablet := createSession(t, s, staff, session.Device{ID: "tablet"})

	servertest.RequireStatus(t, staff.Post("/auth/sign-out", nil), http.StatusNoContent)

	servertest.RequireStatus(t, staff.Get("/me"), http.StatusUnauthorized)
	servertest.RequireStatus(t, tablet.Get("/me"), http.StatusOK)
}

func TestListSessionsStartsWithCurrentSession(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()
	s.Clock.Advance(time.Hour)
	createSession(t, s, staff, session.Device{ID: "tablet", Name: "iPad"})

	sessions := listSessions(t, staff.Client)

	require.Len(t, sessions, 2)
	require.True(t, sessions[0].IsCurrent)
	require.Equal(t, "iPad", sessions[1].DeviceName)
}

func TestRevokeSessionSignsOutThatDevice(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()
	tablet := createSession(t, s, staff, session.Device{ID: "tablet"})

	servertest.RequireStatus(t, staff.Delete("/me/sessions/"+listSessions(t, tablet)[0].ID.String()), http.StatusNoContent)

	servertest.RequireStatus(t, tablet.Get("/me"), http.StatusUnauthorized)
}

func TestRevokeSessionRejectsAnotherMembersSession(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	sessionID := listSessions(t, s.CreateStaff().Client)[0].ID

	servertest.RequireProblem(t, s.CreateAdmin().Delete("/me/sessions/"+sessionID.String()), http.StatusNotFound, "not_found")
}

func TestNewSessionReplacesSessionOfSameDevice(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()
	previous := createSession(t, s, staff, session.Device{ID: "phone"})

	createSession(t, s, staff, session.Device{ID: "phone"})

	servertest.RequireStatus(t, previous.Get("/me"), http.StatusUnauthorized)
}

func TestTwentyFirstSessionRevokesLeastRecentlyRenewed(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()
	s.Clock.Advance(time.Hour)

	for range 20 {
		createSession(t, s, staff, session.Device{})
	}

	servertest.RequireStatus(t, staff.Get("/me"), http.StatusUnauthorized)
	require.Equal(t, 20, s.QueryInt(`SELECT count(*) FROM sessions`))
}

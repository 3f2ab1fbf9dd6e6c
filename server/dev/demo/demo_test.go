package demo_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arrivo/dev/demo"
	"arrivo/internal/api"
	"arrivo/internal/servertest"
	"arrivo/internal/session"
)

const emailDomain = "demo.example"

func seedOrganization(t *testing.T, kind, localTime string) *servertest.Server {
	t.Helper()
	server := servertest.New(t)
	server.SetTime(localTime)
	_, err := demo.Seeders[kind](t.Context(), server.Env, emailDomain)
	require.NoError(t, err)
	return server
}

func signIn(t *testing.T, server *servertest.Server, name string) *servertest.Client {
	t.Helper()
	var memberID uuid.UUID
	require.NoError(t, server.Pool.QueryRow(t.Context(), `SELECT id FROM members WHERE email = $1`, name+"@"+emailDomain).Scan(&memberID))
	token, err := session.Create(t.Context(), server.Pool, []byte(servertest.JWTSecret), memberID, session.Device{}, server.Clock.Now())
	require.NoError(t, err)
	return server.NewClient(token)
}

func assertDueAtWork(t *testing.T, server *servertest.Server, name string) {
	t.Helper()
	state, now := servertest.RequireJSON[api.ShiftState](t, signIn(t, server, name).Get("/me/shift-state")), server.Clock.Now()
	assert.Nil(t, state.OpenEntry)
	assert.True(t, slices.ContainsFunc(state.Windows, func(window api.MonitoringWindow) bool {
		return !now.Before(window.Start) && now.Before(window.End)
	}), "%s has no window at %s", name, now)
}

func countByStatus(onSite api.OnSite) map[api.PresenceStatus]int {
	counts := map[api.PresenceStatus]int{}
	for _, site := range onSite.Sites {
		for _, member := range site.Members {
			counts[member.Status]++
		}
	}
	return counts
}

func TestDemoIsInUseAtAnyHour(t *testing.T) {
	t.Parallel()
	for name, localTime := range map[string]string{
		"start of the week":      "2027-02-01 00:05",
		"weekday afternoon":      "2027-02-04 14:14",
		"end of the week":        "2027-02-07 23:55",
		"daylight saving begins": "2027-03-14 03:20",
		"daylight saving ends":   "2026-11-01 02:20",
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := seedOrganization(t, "demo", localTime)

			counts := countByStatus(servertest.RequireJSON[api.OnSite](t, signIn(t, server, "dana").Get("/onsite")))

			assertDueAtWork(t, server, "maya")
			assert.GreaterOrEqual(t, counts[api.PresenceStatusOnShift], 3)
			assert.GreaterOrEqual(t, counts[api.PresenceStatusOnBreak], 1)
			assert.Zero(t, server.QueryInt(`SELECT count(*) FROM punch_events WHERE status <> 'applied'`))
			assert.Zero(t, server.QueryInt(`SELECT count(*) FROM time_entries WHERE flags <> '{}'`))
		})
	}
}

func TestDemoHasPendingRequestsOfEachKind(t *testing.T) {
	t.Parallel()
	server := seedOrganization(t, "demo", "2027-02-01 12:00")

	assert.Equal(t, 2, server.QueryInt(`SELECT count(*) FROM correction_requests WHERE state = 'pending'`))
	assert.Equal(t, 1, server.QueryInt(`SELECT count(*) FROM time_off_requests WHERE state = 'pending'`))
	assert.Equal(t, 1, server.QueryInt(`SELECT count(*) FROM site_requests WHERE state = 'pending'`))
}

func TestDemoLeavesLastPeriodWithOvertimeAndEntriesToReview(t *testing.T) {
	t.Parallel()
	server := seedOrganization(t, "demo", "2027-02-01 12:00")

	report := servertest.RequireJSON[api.PayrollReport](t, signIn(t, server, "dana").Get("/payroll/2027-01-18"))

	assert.Nil(t, report.ClosedAt)
	assert.Positive(t, report.OvertimeMinutes)
	assert.Equal(t, 1, server.QueryInt(`SELECT count(*) FROM time_entries WHERE state = 'open' AND work_date < '2027-02-01'`))
	assert.Equal(t, 1, server.QueryInt(`SELECT count(*) FROM time_entries WHERE source = 'corrected'`))
}

func TestDemoExportsClosedPeriodInEveryFormat(t *testing.T) {
	t.Parallel()
	admin := signIn(t, seedOrganization(t, "demo", "2027-02-01 12:00"), "dana")

	for _, format := range []string{"summary", "entries", "gusto", "adp", "paychex"} {
		servertest.RequireStatus(t, admin.Get("/payroll/2027-01-04/export?format="+format), http.StatusOK)
	}
}

func TestKeepLoginsDueSchedulesShiftOnLaterRun(t *testing.T) {
	t.Parallel()
	server := seedOrganization(t, "demo", "2027-02-01 12:00")
	server.Clock.Advance(5*24*time.Hour + 10*time.Hour)

	require.NoError(t, demo.KeepLoginsDue(t.Context(), server.Env, emailDomain))

	assertDueAtWork(t, server, "maya")
	assertDueAtWork(t, server, "dana")
}

func TestLargeHasLargestSupportedSize(t *testing.T) {
	t.Parallel()

	server := seedOrganization(t, "large", "2027-02-01 12:00")

	assert.Equal(t, 5000, server.QueryInt(`SELECT count(*) FROM members`))
	assert.Equal(t, 25, server.QueryInt(`SELECT count(*) FROM sites`))
	assertDueAtWork(t, server, "maya")
}

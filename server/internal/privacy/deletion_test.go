package privacy_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

const deviceID = "test-phone"

// clockIn sends an `in` punch with coordinates at the current time, and returns its site.
func clockIn(t *testing.T, s *servertest.Server, member *servertest.Member) servertest.Site {
	t.Helper()
	site, now := s.CreateSite("Depot", member), s.Clock.Now()
	punch := api.Punch{
		DeviceEventID: uuid.New(), Kind: api.PunchKindIn, At: now, Trigger: api.PunchTriggerManual,
		SiteID: &site.ID, Lat: &site.Lat, Lng: &site.Lng, AccuracyM: new(15.0),
	}
	response := member.Post("/punches", api.PunchBatch{DeviceID: deviceID, SentAt: now, Punches: []api.Punch{punch}})
	servertest.RequireStatus(t, response, http.StatusOK)
	return site
}

func countRowsWithCoordinates(s *servertest.Server, member *servertest.Member) int {
	return s.QueryInt(`SELECT
		(SELECT count(*) FROM punch_events WHERE member_id = $1 AND num_nonnulls(lat, lng, accuracy_m) > 0) +
		(SELECT count(*) FROM time_entries WHERE member_id = $1 AND num_nonnulls(clock_in_lat, clock_in_lng, clock_in_accuracy_m) > 0)`,
		member.ID)
}

// countTablesContaining searches the text of every row of every table.
func countTablesContaining(s *servertest.Server, text string) int {
	return s.QueryInt(`SELECT count(*) FROM pg_tables
		WHERE schemaname = 'public' AND strpos(table_to_xml(format('%I.%I', schemaname, tablename), false, false, '')::text, $1) > 0`, text)
}

func deleteAccount(t *testing.T, member *servertest.Member) {
	t.Helper()
	servertest.RequireStatus(t, member.Delete("/me/account"), http.StatusNoContent)
}

func TestDeleteAccountErasesEmailFromEveryTable(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.CreateManager().Post("/invitations", api.InvitationInput{Email: "maya@example.com", Role: api.RoleStaff, DisplayName: new("Maya")})
	staff := s.SignIn("maya@example.com")
	s.RequestCode(staff.Email)
	require.Equal(t, 3, countTablesContaining(s, staff.Email))

	deleteAccount(t, staff)

	require.Zero(t, countTablesContaining(s, staff.Email))
}

func TestDeleteAccountErasesSessionsDeviceIDAndCoordinates(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()
	clockIn(t, s, staff)

	deleteAccount(t, staff)

	servertest.RequireStatus(t, staff.Get("/me"), http.StatusUnauthorized)
	require.Zero(t, s.QueryInt(`SELECT count(*) FROM sessions`))
	require.Zero(t, countTablesContaining(s, deviceID))
	require.Zero(t, countRowsWithCoordinates(s, staff))
}

func TestDeleteAccountKeepsNameAndHours(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()
	staff.CreateEntry("2027-02-01 08:00", "2027-02-01 16:00")

	deleteAccount(t, staff)

	deleted := servertest.RequireJSON[api.Member](t, s.CreateManager().Get("/members/"+staff.ID.String()))
	require.Equal(t, "Test Staff", deleted.DisplayName)
	require.Equal(t, 480, s.QueryInt(`SELECT sum(worked_minutes) FROM time_entries`))
}

func TestDeleteAccountKeepsAccountAtAnotherOrganization(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff, other := s.CreateStaff(), s.CreateOrganization("Another Company")
	other.CreateManager().InviteStaff(staff.Email)
	otherAccount := other.SignIn(staff.Email)

	deleteAccount(t, staff)

	profile := servertest.RequireJSON[api.DataExport](t, otherAccount.Get("/me/export")).Profile
	require.Equal(t, staff.Email, *profile.Email)
	require.NotNil(t, profile.AuthUserID)
}

func TestDeleteAccountRejectsLastActiveAdmin(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateAdmin()

	servertest.RequireProblem(t, admin.Delete("/me/account"), http.StatusConflict, "last_admin")
}

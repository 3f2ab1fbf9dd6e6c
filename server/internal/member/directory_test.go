package member_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/servertest"
)

func createNamedStaff(server *servertest.Server, displayName string) *servertest.Member {
	staff := server.CreateStaff()
	server.Exec(`UPDATE members SET display_name = $2 WHERE id = $1`, staff.ID, displayName)
	return staff
}

func listPage(t *testing.T, manager *servertest.Member, query string) api.MemberList {
	t.Helper()
	return servertest.RequireJSON[api.MemberList](t, manager.Get("/members?"+query))
}

func listNames(t *testing.T, manager *servertest.Member, query string) []string {
	t.Helper()
	var names []string
	for _, item := range listPage(t, manager, query).Items {
		names = append(names, item.DisplayName)
	}
	return names
}

func getOverview(t *testing.T, manager *servertest.Member, memberID uuid.UUID) api.MemberOverview {
	t.Helper()
	return servertest.RequireJSON[api.MemberOverview](t, manager.Get("/members/"+memberID.String()+"/overview"))
}

func TestListMembersSortsWithoutCaseOrAccents(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	for _, name := range []string{"Zoe", "bea", "Álvaro"} {
		createNamedStaff(server, name)
	}
	server.CreateOrganization("Other").CreateStaff()

	require.Equal(t, []string{"Álvaro", "bea", "Test Manager", "Zoe"}, listNames(t, server.CreateManager(), ""))
}

func TestListMembersSearchesNameAndEmailLiterally(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	manager, staff := server.CreateManager(), createNamedStaff(server, "José Núñez")

	require.Equal(t, []string{"José Núñez"}, listNames(t, manager, "search=+NUNEZ"))
	require.Equal(t, []string{"José Núñez"}, listNames(t, manager, "search="+url.QueryEscape(staff.Email)))
	require.Empty(t, listNames(t, manager, "search=%25"))
}

func TestListMembersPagesThroughEqualNames(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	manager := server.CreateManager()
	server.Exec(`INSERT INTO members (id, org_id, display_name, role, status, created_at)
		SELECT gen_random_uuid(), $1, 'Same Name', 'staff', 'active', $2 FROM generate_series(1, 99)`, server.Org.ID, server.Clock.Now())

	firstPage := listPage(t, manager, "")
	secondPage := listPage(t, manager, "cursor="+*firstPage.NextCursor)

	distinctIDs := map[uuid.UUID]bool{}
	for _, item := range append(firstPage.Items, secondPage.Items...) {
		distinctIDs[item.ID] = true
	}
	require.Len(t, distinctIDs, 100)
	require.Nil(t, secondPage.NextCursor)
}

func TestListMembersRejectsAMalformedCursor(t *testing.T) {
	t.Parallel()

	servertest.RequireFieldError(t, servertest.New(t).CreateManager().Get("/members?cursor=abc"), "cursor")
}

func TestListMembersFiltersAndCountsByStatus(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	manager := server.CreateManager()
	manager.Post("/invitations", api.InvitationInput{Email: "new@example.com", Role: api.RoleStaff, DisplayName: new("Invited")})
	manager.Delete("/members/" + createNamedStaff(server, "Removed").ID.String())

	require.Equal(t, []string{"Invited", "Test Manager"}, listNames(t, manager, ""))
	require.Equal(t, []string{"Invited"}, listNames(t, manager, "filter=invited"))
	require.Equal(t, []string{"Removed"}, listNames(t, manager, "filter=removed"))
	require.Equal(t, &api.MemberCounts{Current: 2, Invited: 1, NeedsSetup: 2, Removed: 1}, listPage(t, manager, "").Counts)
}

func TestListMembersFiltersBySite(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	manager, depot := server.CreateManager(), server.CreateSite("Depot", createNamedStaff(server, "Assigned"))

	require.Equal(t, []string{"Assigned"}, listNames(t, manager, "siteId="+depot.ID.String()))
	require.Equal(t, []string{"Test Manager"}, listNames(t, manager, "excludeSiteId="+depot.ID.String()))
}

func TestNeedsSetupListsMembersWithoutAnActiveSiteOrASchedule(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	manager, archivedOnly := server.CreateManager(), createNamedStaff(server, "Archived Site")
	server.CreateSite("Depot", manager, createNamedStaff(server, "No Schedule"))
	server.Exec(`UPDATE sites SET status = 'archived' WHERE id = $1`, server.CreateSite("Yard", archivedOnly).ID)
	manager.CreateScheduleDay(time.Monday, "08:00", "16:00", nil)
	archivedOnly.CreateScheduleDay(time.Monday, "08:00", "16:00", nil)

	require.Equal(t, []string{"Archived Site", "No Schedule"}, listNames(t, manager, "filter=needsSetup"))
	require.Equal(t, 2, listPage(t, manager, "").Counts.NeedsSetup)
}

func TestOnlyAnUpcomingDatedShiftCountsAsASchedule(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	manager, staff := server.CreateManager(), createNamedStaff(server, "Past Shift")
	server.CreateSite("Depot", manager, staff)
	newShift := func(date string) api.ScheduleDay {
		return api.ScheduleDay{Date: new(calendar.MustParseDate(date)), Start: new("08:00"), End: new("16:00")}
	}
	dayOff := api.ScheduleDay{Date: new(calendar.MustParseDate("2027-02-05"))}
	manager.Put("/members/"+manager.ID.String()+"/schedule", api.Schedule{Days: []api.ScheduleDay{newShift("2027-02-01")}})
	manager.Put("/members/"+staff.ID.String()+"/schedule", api.Schedule{Days: []api.ScheduleDay{newShift("2027-01-31"), dayOff}})

	require.Equal(t, []string{"Past Shift"}, listNames(t, manager, "filter=needsSetup"))
	require.Equal(t, 1, listPage(t, manager, "").Counts.NeedsSetup)
}

func TestRemovedWeeklyShiftsDoNotCountAsASchedule(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	manager := server.CreateManager()
	server.CreateSite("Depot", manager)
	manager.CreateScheduleDay(time.Monday, "08:00", "16:00", nil)

	servertest.RequireStatus(t, manager.Put("/members/"+manager.ID.String()+"/schedule", api.Schedule{Days: []api.ScheduleDay{}}), http.StatusOK)

	page := listPage(t, manager, "")
	require.False(t, page.Items[0].HasSchedule)
	require.Equal(t, 1, page.Counts.NeedsSetup)
}

func TestOverviewReportsThePendingInvitation(t *testing.T) {
	t.Parallel()
	manager := servertest.New(t).CreateManager()
	invitation := servertest.RequireJSON[api.Invitation](t, manager.Post("/invitations", api.InvitationInput{Email: "new@example.com", Role: api.RoleStaff}))

	overview := getOverview(t, manager, invitation.MemberID)

	require.Equal(t, &invitation.ExpiresAt, overview.InvitationExpiresAt)
}

func TestOverviewReportsTheLatestOpenEntry(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	staff := server.CreateStaff()
	staff.CreateOpenEntry("2027-01-28 08:00")
	staff.CreateOpenEntry("2027-02-01 08:00")

	require.Equal(t, new(server.ParseTime("2027-02-01 08:00")), getOverview(t, server.CreateManager(), staff.ID).OpenEntryStart)
}

func TestConfirmationAppearsInTheListAndTheOverview(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	manager, now := server.CreateManager(), server.Clock.Now()
	manager.CreateEntry("2027-01-29 08:00", "2027-01-29 16:00")
	server.Exec(`INSERT INTO period_confirmations (id, org_id, member_id, period_start, period_end, total_minutes, confirmed_at)
		VALUES (gen_random_uuid(), $1, $2, '2027-01-18', '2027-01-31', 480, $3)`, server.Org.ID, manager.ID, now)

	require.True(t, listPage(t, manager, "").Items[0].HasConfirmedLastPeriod)
	require.Equal(t, []api.MemberPeriod{
		{StartDate: calendar.MustParseDate("2027-02-01"), EndDate: calendar.MustParseDate("2027-02-14")},
		{StartDate: calendar.MustParseDate("2027-01-18"), EndDate: calendar.MustParseDate("2027-01-31"), TotalMinutes: 480, ConfirmedAt: &now},
	}, getOverview(t, manager, manager.ID).Periods)
}

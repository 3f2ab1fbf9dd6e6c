package onsite_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
	"arrivo/internal/worktime"
)

// testTeam is an organization at 18:00 on Monday 2027-02-01.
type testTeam struct {
	*servertest.Server
	t       *testing.T
	manager *servertest.Member
	staff   *servertest.Member
	depot   servertest.Site
}

func newTeam(t *testing.T) testTeam {
	server := servertest.New(t)
	staff := server.CreateStaff()
	return testTeam{Server: server, t: t, manager: server.CreateManager(), staff: staff, depot: server.CreateSite("Depot", staff)}
}

func (team testTeam) getReport() api.OnSite {
	return servertest.RequireJSON[api.OnSite](team.t, team.manager.Get("/onsite"))
}

func (team testTeam) clockInAtDepot(member *servertest.Member, start string) uuid.UUID {
	entryID := member.CreateOpenEntry(start)
	team.Exec(`UPDATE time_entries SET site_id = $2 WHERE id = $1`, entryID, team.depot.ID)
	return entryID
}

func (team testTeam) exitAt(entryID uuid.UUID, end string) {
	team.Exec(`UPDATE time_entries SET state = 'closed', end_at = $2, provisional_until = $2::timestamptz + interval '5 minutes'
		WHERE id = $1`, entryID, team.ParseTime(end))
}

func TestStaffAreRefused(t *testing.T) {
	t.Parallel()
	servertest.RequireProblem(t, newTeam(t).staff.Get("/onsite"), http.StatusForbidden, "manager_required")
}

func TestMembersAreListedUnderTheirSiteByName(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.clockInAtDepot(team.staff, "2027-02-01 09:30")
	team.clockInAtDepot(team.manager, "2027-02-01 12:00")

	require.Equal(t, []api.PresentMember{
		{MemberID: team.manager.ID, DisplayName: "Test Manager", Status: "onShift", StatusStartedAt: team.ParseTime("2027-02-01 12:00")},
		{MemberID: team.staff.ID, DisplayName: "Test Staff", Status: "onShift", StatusStartedAt: team.ParseTime("2027-02-01 09:30")},
	}, team.getReport().Sites[0].Members)
}

func TestOpenBreakIsReportedWithItsStart(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	breakStart := team.ParseTime("2027-02-01 17:45")
	team.clockInAtDepot(team.staff, "2027-02-01 09:30")
	team.Exec(`UPDATE time_entries SET breaks = $1`, []worktime.Break{{ID: uuid.New(), Start: breakStart}})

	actual := team.getReport().Sites[0].Members[0]

	require.Equal(t, api.PresenceStatusOnBreak, actual.Status)
	require.Equal(t, breakStart, actual.StatusStartedAt)
}

func TestEndedBreakReadsAsOnShift(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.clockInAtDepot(team.staff, "2027-02-01 09:30")

	team.Exec(`UPDATE time_entries SET breaks = $1`, []worktime.Break{team.NewUnpaidBreak("2027-02-01 12:00", "2027-02-01 12:30")})

	require.Equal(t, api.PresenceStatusOnShift, team.getReport().Sites[0].Members[0].Status)
}

func TestPendingExitDuringABreakReadsAsOnBreak(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.exitAt(team.clockInAtDepot(team.staff, "2027-02-01 09:30"), "2027-02-01 17:56")
	breaks := []worktime.Break{team.NewUnpaidBreak("2027-02-01 12:00", "2027-02-01 12:30"), team.NewUnpaidBreak("2027-02-01 17:45", "2027-02-01 17:56")}
	team.Exec(`UPDATE time_entries SET breaks = $1, is_closed_during_break = true`, breaks)

	actual := team.getReport().Sites[0].Members[0]

	require.Equal(t, api.PresenceStatusOnBreak, actual.Status)
	require.Equal(t, breaks[1].Start, actual.StatusStartedAt)
}

func TestEntryWithoutSiteIsListedSeparately(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.staff.CreateOpenEntry("2027-02-01 09:30")

	require.Equal(t, team.staff.ID, team.getReport().MembersWithoutSite[0].MemberID)
}

func TestEntryFromYesterdayIsListed(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.clockInAtDepot(team.staff, "2027-01-31 22:00")

	require.Len(t, team.getReport().Sites[0].Members, 1)
}

func TestPendingExitReadsAsOnShift(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.exitAt(team.clockInAtDepot(team.staff, "2027-02-01 09:30"), "2027-02-01 17:56")

	require.Len(t, team.getReport().Sites[0].Members, 1)
}

func TestExitIsFinalAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.exitAt(team.clockInAtDepot(team.staff, "2027-02-01 09:30"), "2027-02-01 17:55")

	require.Empty(t, team.getReport().Sites[0].Members)
}

func TestOpenEntryOfTwentyFourHoursIsNotListed(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.clockInAtDepot(team.staff, "2027-01-31 18:00")

	require.Empty(t, team.getReport().Sites[0].Members)
}

func TestOpenEntryWithALaterEntryIsNotListed(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.clockInAtDepot(team.staff, "2027-01-31 20:00")
	team.staff.CreateEntry("2027-02-01 13:00", "2027-02-01 15:00")

	require.Empty(t, team.getReport().Sites[0].Members)
}

func TestEntryOfNoLengthDoesNotHideAnOpenEntryOfTheSameMinute(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.clockInAtDepot(team.staff, "2027-02-01 09:30")
	team.staff.CreateEntry("2027-02-01 09:30", "2027-02-01 09:30")

	require.Len(t, team.getReport().Sites[0].Members, 1)
}

func TestVoidedEntryIsNotListed(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.clockInAtDepot(team.staff, "2027-02-01 17:55")
	team.Exec(`UPDATE time_entries SET state = 'voided'`)

	require.Empty(t, team.getReport().Sites[0].Members)
}

func TestRemovedMemberIsNotListed(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.clockInAtDepot(team.staff, "2027-02-01 09:30")
	team.Exec(`UPDATE members SET status = 'removed' WHERE id = $1`, team.staff.ID)

	require.NotContains(t, string(team.manager.Get("/onsite").Body), team.staff.ID.String())
}

func TestArchivedSiteIsListedOnlyWhileOccupied(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.CreateSite("Yard")
	team.clockInAtDepot(team.staff, "2027-02-01 09:30")
	team.Exec(`UPDATE sites SET status = 'archived'`)

	sites := team.getReport().Sites

	require.Len(t, sites, 1)
	require.Equal(t, team.depot.ID, sites[0].Site.ID)
}

func TestReportHoldsNoClockInPosition(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.clockInAtDepot(team.staff, "2027-02-01 09:30")
	team.Exec(`UPDATE time_entries SET clock_in_lat = 41.234567, clock_in_lng = -73.7654321`)

	require.NotContains(t, string(team.manager.Get("/onsite").Body), "41.234567")
}

func TestOtherOrganizationIsNotListed(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.clockInAtDepot(team.staff, "2027-02-01 09:30")

	report := servertest.RequireJSON[api.OnSite](t, team.CreateOrganization("Other Company").CreateManager().Get("/onsite"))

	require.Empty(t, report.Sites)
	require.Empty(t, report.MembersWithoutSite)
	require.Len(t, report.AbsentMembers, 1)
}

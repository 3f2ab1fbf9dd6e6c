package site_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/geo"
	"arrivo/internal/servertest"
	"arrivo/internal/site"
)

func newInput(name string, radiusM int) api.SiteInput {
	return api.SiteInput{Name: name, Lat: 40.712776, Lng: -74.005974, RadiusM: radiusM}
}

func listSites(t *testing.T, member *servertest.Member) []api.Site {
	t.Helper()
	return servertest.RequireJSON[api.SiteList](t, member.Get("/sites")).Items
}

func setStatus(t *testing.T, manager *servertest.Member, siteID uuid.UUID, status api.SiteStatus) {
	t.Helper()
	servertest.RequireStatus(t, manager.Patch("/sites/"+siteID.String(), api.SiteUpdate{Status: &status}), http.StatusOK)
}

func patchMembers(manager *servertest.Member, siteID uuid.UUID, addedIDs, removedIDs []uuid.UUID) servertest.Response {
	return manager.Patch("/sites/"+siteID.String()+"/members", api.SiteMembersUpdate{AddedMemberIds: addedIDs, RemovedMemberIds: removedIDs})
}

func TestCreateSiteStoresTrimmedTextAndExactCoordinates(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	input := newInput(" Depot ", 200)
	input.AddressText = new(" 1 River Road ")

	actual := servertest.RequireJSON[api.Site](t, server.CreateManager().Post("/sites", input))

	require.Equal(t, api.Site{
		ID: actual.ID, OrgID: server.Org.ID, Name: "Depot", AddressText: "1 River Road",
		Lat: 40.712776, Lng: -74.005974, RadiusM: 200, Status: api.SiteStatusActive,
	}, actual)
}

func TestCreateSiteRejectsInvalidFields(t *testing.T) {
	t.Parallel()
	manager := servertest.New(t).CreateManager()

	servertest.RequireFieldError(t, manager.Post("/sites", newInput("  ", 150)), "name")
	servertest.RequireFieldError(t, manager.Post("/sites", newInput("Depot", 49)), "radiusM")
	servertest.RequireFieldError(t, manager.Post("/sites", newInput("Depot", 501)), "radiusM")
}

func TestCreateSiteRetryCreatesNoSecondSite(t *testing.T) {
	t.Parallel()
	manager := servertest.New(t).CreateManager()
	input := newInput("Depot", 150)
	input.ID = new(uuid.New())
	manager.Post("/sites", input)

	servertest.RequireStatus(t, manager.Post("/sites", input), http.StatusCreated)

	require.Len(t, listSites(t, manager), 1)
}

func TestUpdateSiteKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	manager := servertest.New(t).CreateManager()
	expected := servertest.RequireJSON[api.Site](t, manager.Post("/sites", newInput("Depot", 150)))
	expected.RadiusM = 300

	response := manager.Patch("/sites/"+expected.ID.String(), api.SiteUpdate{RadiusM: new(300)})

	require.Equal(t, expected, servertest.RequireJSON[api.Site](t, response))
}

func TestStaffListOnlyTheirActiveSites(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	staff := server.CreateStaff()
	depot := server.CreateSite("Depot", staff)
	server.CreateSite("Unassigned")
	setStatus(t, server.CreateManager(), server.CreateSite("Archived", staff).ID, api.SiteStatusArchived)

	sites := listSites(t, staff)

	require.Len(t, sites, 1)
	require.Equal(t, depot.ID, sites[0].ID)
}

func TestRestoringASiteRestoresItsAssignments(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	manager, staff := server.CreateManager(), server.CreateStaff()
	depot := server.CreateSite("Depot", staff)
	setStatus(t, manager, depot.ID, api.SiteStatusArchived)

	setStatus(t, manager, depot.ID, api.SiteStatusActive)

	require.Len(t, listSites(t, staff), 1)
}

func TestMemberCountOmitsRemovedMembers(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	removedStaff := server.CreateStaff()
	server.CreateSite("Depot", server.CreateStaff(), removedStaff)
	server.Exec(`UPDATE members SET status = 'removed' WHERE id = $1`, removedStaff.ID)

	require.Equal(t, new(1), listSites(t, server.CreateManager())[0].MemberCount)
}

func TestUpdateSiteMembersAssignsAndUnassigns(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	addedStaff, removedStaff := server.CreateStaff(), server.CreateStaff()
	depot := server.CreateSite("Depot", removedStaff)

	response := patchMembers(server.CreateManager(), depot.ID, []uuid.UUID{addedStaff.ID}, []uuid.UUID{removedStaff.ID})

	servertest.RequireStatus(t, response, http.StatusNoContent)
	require.Len(t, listSites(t, addedStaff), 1)
	require.Empty(t, listSites(t, removedStaff))
}

func TestSiteRoutesHideAnotherOrganization(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	other := server.CreateOrganization("Other")
	manager, foreignSite := server.CreateManager(), other.CreateSite("Foreign")
	inputWithForeignID := newInput("Depot", 150)
	inputWithForeignID.ID = &foreignSite.ID

	for _, response := range []servertest.Response{
		manager.Post("/sites", inputWithForeignID),
		manager.Patch("/sites/"+foreignSite.ID.String(), api.SiteUpdate{Name: new("Renamed")}),
		patchMembers(manager, foreignSite.ID, []uuid.UUID{}, []uuid.UUID{manager.ID}),
		patchMembers(manager, server.CreateSite("Depot").ID, []uuid.UUID{other.CreateStaff().ID}, []uuid.UUID{}),
	} {
		servertest.RequireProblem(t, response, http.StatusNotFound, "not_found")
	}
}

func TestFilterOverlappingComparesDistanceWithBothRadii(t *testing.T) {
	t.Parallel()
	sites := []api.Site{{Lat: 40, Lng: -74, RadiusM: 150}}
	point222MNorth := geo.Point{Lat: 40.002, Lng: -74}

	require.Len(t, site.FilterOverlapping(sites, point222MNorth, 75), 1)
	require.Empty(t, site.FilterOverlapping(sites, point222MNorth, 70))
}

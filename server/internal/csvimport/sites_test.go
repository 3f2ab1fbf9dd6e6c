package csvimport_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

const siteHeader = "name,latitude,longitude,radius,address\n"

func listSites(t *testing.T, manager *servertest.Member) []api.Site {
	return servertest.RequireJSON[api.SiteList](t, manager.Get("/sites")).Items
}

func TestImportSitesReadsDecimalCommas(t *testing.T) {
	t.Parallel()
	manager := servertest.New(t).CreateManager()

	importFile(t, manager, "/imports/sites", "Name;Latitude;Longitude;Radius (m);Address\nDepot;40,7205;-74,0112;200,0;12 River Road")

	site := listSites(t, manager)[0]
	require.Equal(t, []any{"Depot", 40.7205, -74.0112, 200, "12 River Road"}, []any{site.Name, site.Lat, site.Lng, site.RadiusM, site.AddressText})
}

func TestImportSitesDefaultsTheRadius(t *testing.T) {
	t.Parallel()
	manager := servertest.New(t).CreateManager()

	importFile(t, manager, "/imports/sites", "name,lat,lng\nDepot,40.7,-74")

	require.Equal(t, 150, listSites(t, manager)[0].RadiusM)
}

func TestImportSitesUpdatesTheSiteOfTheSameName(t *testing.T) {
	t.Parallel()
	manager := servertest.New(t).CreateManager()
	importFile(t, manager, "/imports/sites", siteHeader+"Depot,40.7,-74,200,12 River Road")

	importFile(t, manager, "/imports/sites", siteHeader+"DEPOT,40.7,-74,300,")

	sites := listSites(t, manager)
	require.Len(t, sites, 1)
	require.Equal(t, []any{300, "12 River Road"}, []any{sites[0].RadiusM, sites[0].AddressText})
}

func TestImportSitesTwiceChangesNothing(t *testing.T) {
	t.Parallel()
	manager := servertest.New(t).CreateManager()
	importFile(t, manager, "/imports/sites", siteHeader+"Depot,40.7,-74,200,12 River Road")

	rows := importFile(t, manager, "/imports/sites", siteHeader+"Depot,40.7,-74,200,12 River Road")

	require.Equal(t, api.ImportActionUnchanged, rows[0].Action)
}

func TestSimultaneousImportsCreateEachSiteOnce(t *testing.T) {
	t.Parallel()
	manager := servertest.New(t).CreateManager()

	var uploads sync.WaitGroup
	for range 4 {
		uploads.Go(func() { importFile(t, manager, "/imports/sites", siteHeader+"Depot,40.7,-74") })
	}
	uploads.Wait()

	require.Len(t, listSites(t, manager), 1)
}

func TestImportSitesSkipsAnArchivedSite(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	server.Exec(`UPDATE sites SET status = 'archived' WHERE id = $1`, server.CreateSite("Depot").ID)

	rows := importFile(t, server.CreateManager(), "/imports/sites", siteHeader+"Depot,40.7,-74")

	require.Equal(t, api.ImportActionSkip, rows[0].Action)
}

func TestImportSitesWithOneBadRowStoresNothing(t *testing.T) {
	t.Parallel()
	manager := servertest.New(t).CreateManager()

	response := uploadFile(t, manager, "/imports/sites", siteHeader+"Depot,40.7,-74\nYard,95,-74")

	servertest.RequireProblem(t, response, http.StatusBadRequest, "invalid_rows")
	require.Empty(t, listSites(t, manager))
}

func TestSiteRowErrorsNameTheRowAndCause(t *testing.T) {
	t.Parallel()
	manager := servertest.New(t).CreateManager()
	expectedErrors := map[string]string{
		",40.7,-74":                 `row 3 column name must not be empty, got ""`,
		"depot,40.7,-74":            `row 3 column name repeats "depot" from row 2`,
		"Yard,north,-74":            `row 3 column latitude must be a decimal number, got "north"`,
		"Yard,40.7,-740":            `row 3 column longitude must be between -180 and 180, got "-740"`,
		"Yard,40.7,-74,600":         `row 3 column radius must be between 50 and 500, got "600"`,
		"Yard,40,70,74,01,150,Road": `row 3 has more cells than the header; quote text that holds the separator`,
	}
	for line, expectedError := range expectedErrors {
		rows := importFile(t, manager, "/imports/sites?dryRun=true", siteHeader+"Depot,40.7,-74\n"+line)

		require.Equal(t, &expectedError, rows[1].Error, line)
	}
}

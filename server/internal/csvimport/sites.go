package csvimport

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/csvtable"
	"arrivo/internal/site"
)

const (
	defaultRadiusM   = 150
	minRadiusM       = 50
	maxRadiusM       = 500
	maxNameLength    = 100
	maxAddressLength = 300
)

// siteImporter matches rows to sites by name.
type siteImporter struct {
	orgID         uuid.UUID
	activeSites   siteIndex
	archivedSites siteIndex
	names         uniqueColumn
	writes        []api.Site
}

func (*siteImporter) listColumns() []tableColumn {
	return []tableColumn{
		{Name: api.ImportColumnName, Headers: []string{"name", "sitename", "site", "locationname", "nombre", "sitio"}, IsRequired: true},
		{Name: api.ImportColumnLatitude, Headers: []string{"latitude", "lat", "latitud"}, IsRequired: true},
		{Name: api.ImportColumnLongitude, Headers: []string{"longitude", "lng", "lon", "long", "longitud"}, IsRequired: true},
		{Name: api.ImportColumnRadius, Headers: []string{"radius", "radiusm", "radiusmeters", "radiusmetres", "radio", "radiom"}},
		{Name: api.ImportColumnAddress, Headers: []string{"address", "addresstext", "streetaddress", "direccion"}},
	}
}

func (i *siteImporter) loadRecords(ctx context.Context, tx pgx.Tx, _ []tableRow, _ bool) error {
	sites, err := site.ListAll(ctx, tx, i.orgID)
	i.activeSites, i.archivedSites = indexSites(sites, api.SiteStatusActive), indexSites(sites, api.SiteStatusArchived)
	i.names = uniqueColumn{}
	return err
}

func (i *siteImporter) planRow(row tableRow, result *api.ImportRow) *cellError {
	name := collapseSpaces(row.Cells[api.ImportColumnName])
	result.Name = truncateText(name)
	stored, lookupFailure := i.activeSites.findSite(api.ImportColumnName, name)
	planned := api.Site{ID: uuid.New(), Name: name, RadiusM: defaultRadiusM}
	if stored != nil {
		planned = *stored
	}
	changes, cellFailure := applySiteCells(row, &planned)
	if failure := cmp.Or(
		requireText(api.ImportColumnName, name),
		checkLength(api.ImportColumnName, name, maxNameLength),
		i.names.addValue(api.ImportColumnName, getSiteKey(name), row.Number),
		lookupFailure,
		cellFailure,
	); failure != nil {
		return failure
	}
	if stored == nil && i.archivedSites[getSiteKey(name)] != nil {
		result.Action = api.ImportActionSkip
	} else if changes.writeAction(result, stored == nil) {
		i.writes = append(i.writes, planned)
	}
	return nil
}

func (i *siteImporter) applyPlan(ctx context.Context, tx pgx.Tx, now time.Time) error {
	if len(i.writes) == 0 {
		return nil
	}
	return site.Import(ctx, tx, i.orgID, i.writes, now)
}

// applySiteCells copies the row's geofence and address into planned. An empty optional cell keeps planned's value.
func applySiteCells(row tableRow, planned *api.Site) (changeSet, *cellError) {
	lat, latFailure := parseMeasure(row, api.ImportColumnLatitude, "°", -90, 90)
	lng, lngFailure := parseMeasure(row, api.ImportColumnLongitude, "°", -180, 180)
	radiusM, radiusFailure := float64(planned.RadiusM), (*cellError)(nil)
	if row.Cells[api.ImportColumnRadius] != "" {
		radiusM, radiusFailure = parseMeasure(row, api.ImportColumnRadius, "m", minRadiusM, maxRadiusM)
	}
	address := cmp.Or(collapseSpaces(row.Cells[api.ImportColumnAddress]), planned.AddressText)

	var changes changeSet
	setField(&changes, api.ImportColumnLatitude, &planned.Lat, lat)
	setField(&changes, api.ImportColumnLongitude, &planned.Lng, lng)
	setField(&changes, api.ImportColumnRadius, &planned.RadiusM, int(math.Round(radiusM)))
	setField(&changes, api.ImportColumnAddress, &planned.AddressText, address)
	return changes, cmp.Or(latFailure, lngFailure, radiusFailure, checkLength(api.ImportColumnAddress, address, maxAddressLength))
}

// parseMeasure reads a number that may end in unit.
func parseMeasure(row tableRow, column api.ImportColumn, unit string, minimum, maximum float64) (float64, *cellError) {
	cell := row.Cells[column]
	value, isNumber := csvtable.ParseNumber(strings.TrimSpace(strings.TrimSuffix(cell, unit)))
	if !isNumber {
		return 0, cmp.Or(requireText(column, cell), newCellError(api.ImportErrorCodeInvalidNumber, column, cell, "must be a decimal number"))
	}
	if value < minimum || value > maximum {
		return 0, newCellError(api.ImportErrorCodeOutOfRange, column, cell, fmt.Sprintf("must be between %g and %g", minimum, maximum))
	}
	return value, nil
}

// Package site owns an organization's workplaces and their geofences.
package site

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/db"
	"arrivo/internal/geo"
	"arrivo/internal/live"
	"arrivo/internal/problem"
	"arrivo/internal/textinput"
)

// Create stores an active site. requestID names the approved site request, if there is one.
// When input.ID names a site of orgID, the call is a retry: it stores input in that site and returns it.
func Create(ctx context.Context, tx db.DBTX, orgID uuid.UUID, input api.SiteInput, requestID *uuid.UUID, now time.Time) (api.Site, error) {
	name, err := textinput.TrimRequired("name", input.Name)
	if err != nil {
		return api.Site{}, err
	}
	params := db.InsertSiteParams{
		ID: uuid.New(), OrgID: orgID, Name: name, Lat: input.Lat, Lng: input.Lng, RadiusM: input.RadiusM,
		CreatedFromRequestID: requestID, CreatedAt: now,
	}
	if input.ID != nil {
		params.ID = *input.ID
	}
	if addressText := textinput.TrimOptional(input.AddressText); addressText != nil {
		params.AddressText = *addressText
	}
	row, err := db.New(tx).InsertSite(ctx, params)
	if errors.Is(err, pgx.ErrNoRows) {
		return Update(ctx, tx, orgID, params.ID, api.SiteUpdate{
			Name: &name, AddressText: &params.AddressText, Lat: &input.Lat, Lng: &input.Lng, RadiusM: &input.RadiusM,
		})
	}
	if err != nil {
		return api.Site{}, fmt.Errorf("insert site: %w", err)
	}
	live.RecordManagerChange(ctx, orgID, api.ResourceSites, api.ResourceOnsite)
	return ToAPI(row), nil
}

// Update changes the fields that update holds. It returns a 404 for a site outside orgID.
// Archiving keeps the site's assignments and entries, so that restoring it loses nothing.
func Update(ctx context.Context, tx db.DBTX, orgID, siteID uuid.UUID, update api.SiteUpdate) (api.Site, error) {
	name, err := textinput.TrimNonBlank("name", update.Name)
	if err != nil {
		return api.Site{}, err
	}
	row, err := db.New(tx).UpdateSite(ctx, db.UpdateSiteParams{
		ID: siteID, OrgID: orgID, Name: name, AddressText: textinput.TrimOptional(update.AddressText),
		Lat: update.Lat, Lng: update.Lng, RadiusM: update.RadiusM, Status: (*string)(update.Status),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Site{}, problem.NewNotFound("site", siteID)
	}
	if err != nil {
		return api.Site{}, fmt.Errorf("update site %s: %w", siteID, err)
	}
	live.RecordOrganizationChange(ctx, orgID, api.ResourceSites, api.ResourceShiftState, api.ResourceSchedule)
	live.RecordManagerChange(ctx, orgID, api.ResourceMembers, api.ResourceOnsite)
	return ToAPI(row), nil
}

// ListAssigned returns a member's active sites, ordered by name.
func ListAssigned(ctx context.Context, tx db.DBTX, memberID uuid.UUID) ([]api.Site, error) {
	rows, err := db.New(tx).ListActiveSitesOfMember(ctx, memberID)
	return convertRows(rows), err
}

// ListActive returns the organization's active sites, ordered by name.
func ListActive(ctx context.Context, tx db.DBTX, orgID uuid.UUID) ([]api.Site, error) {
	rows, err := db.New(tx).ListActiveSitesOfOrganization(ctx, orgID)
	return convertRows(rows), err
}

// FilterOverlapping returns those of sites whose geofence intersects the given circle.
func FilterOverlapping(sites []api.Site, center geo.Point, radiusM int) []api.Site {
	return slices.DeleteFunc(slices.Clone(sites), func(site api.Site) bool {
		return geo.MeasureDistanceM(center, geo.Point{Lat: site.Lat, Lng: site.Lng}) >= float64(radiusM+site.RadiusM)
	})
}

// ToAPI returns a site's response form.
func ToAPI(row db.Site) api.Site {
	return api.Site{
		ID:                   row.ID,
		OrgID:                row.OrgID,
		Name:                 row.Name,
		AddressText:          row.AddressText,
		Lat:                  row.Lat,
		Lng:                  row.Lng,
		RadiusM:              row.RadiusM,
		Status:               api.SiteStatus(row.Status),
		CreatedFromRequestID: row.CreatedFromRequestID,
	}
}

func convertRows(rows []db.Site) []api.Site {
	sites := make([]api.Site, len(rows))
	for index, row := range rows {
		sites[index] = ToAPI(row)
	}
	return sites
}

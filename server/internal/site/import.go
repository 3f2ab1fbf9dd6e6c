package site

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/db"
	"arrivo/internal/live"
)

// ListAll returns every site of orgID, archived ones included.
func ListAll(ctx context.Context, tx db.DBTX, orgID uuid.UUID) ([]api.Site, error) {
	rows, err := db.New(tx).ListSitesForImport(ctx, orgID)
	return convertRows(rows), err
}

// Import creates the validated sites that have a new id, and stores the address and geofence of the others.
func Import(ctx context.Context, tx pgx.Tx, orgID uuid.UUID, sites []api.Site, now time.Time) error {
	params := db.UpsertImportedSitesParams{OrgID: orgID, Now: now}
	for _, imported := range sites {
		params.Ids = append(params.Ids, imported.ID)
		params.Names = append(params.Names, imported.Name)
		params.AddressTexts = append(params.AddressTexts, imported.AddressText)
		params.Lats = append(params.Lats, imported.Lat)
		params.Lngs = append(params.Lngs, imported.Lng)
		params.RadiiM = append(params.RadiiM, imported.RadiusM)
	}
	live.RecordOrganizationChange(ctx, orgID, api.ResourceSites, api.ResourceShiftState)
	live.RecordManagerChange(ctx, orgID, api.ResourceOnsite)
	return db.New(tx).UpsertImportedSites(ctx, params)
}

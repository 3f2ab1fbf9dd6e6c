// Package siterequest owns members' requests for a new site.
package siterequest

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/db"
	"arrivo/internal/geo"
	"arrivo/internal/problem"
	"arrivo/internal/site"
)

// ListByIDs returns the requests of orgID among ids, oldest first.
func ListByIDs(ctx context.Context, tx db.DBTX, orgID uuid.UUID, ids []uuid.UUID) ([]api.SiteRequest, error) {
	rows, err := db.New(tx).ListSiteRequestsByIDs(ctx, db.ListSiteRequestsByIDsParams{OrgID: orgID, Ids: ids})
	if err != nil {
		return nil, fmt.Errorf("read site requests: %w", err)
	}
	requests := make([]api.SiteRequest, len(rows))
	for index, row := range rows {
		requests[index] = toAPI(row)
	}
	return requests, nil
}

// AttachOverlappingSites sets OverlappingSites on each of requests.
func AttachOverlappingSites(ctx context.Context, tx db.DBTX, orgID uuid.UUID, requests []api.SiteRequest) error {
	sites, err := site.ListActive(ctx, tx, orgID)
	if err != nil {
		return fmt.Errorf("list active sites: %w", err)
	}
	for index, requested := range requests {
		center := geo.Point{Lat: requested.Lat, Lng: requested.Lng}
		requests[index].OverlappingSites = new(site.FilterOverlapping(sites, center, requested.RadiusM))
	}
	return nil
}

// BuildSubject returns the subject of a notice about requested.
func BuildSubject(requested api.SiteRequest, actorName string) api.NotificationSubject {
	return api.NotificationSubject{
		RequestID: &requested.ID, RequestKind: new(api.RequestKindSite), SiteName: &requested.Name, ActorName: &actorName,
	}
}

func getByID(ctx context.Context, tx db.DBTX, orgID, id uuid.UUID) (api.SiteRequest, error) {
	requests, err := ListByIDs(ctx, tx, orgID, []uuid.UUID{id})
	if err != nil {
		return api.SiteRequest{}, err
	}
	if len(requests) == 0 {
		return api.SiteRequest{}, problem.NewNotFound("site request", id)
	}
	return requests[0], nil
}

func toAPI(row db.ListSiteRequestsByIDsRow) api.SiteRequest {
	stored := row.SiteRequest
	return api.SiteRequest{
		Kind:         api.SiteRequestKindSite,
		ID:           stored.ID,
		MemberID:     stored.MemberID,
		MemberName:   row.MemberName,
		Name:         stored.Name,
		AddressText:  stored.AddressText,
		Lat:          stored.Lat,
		Lng:          stored.Lng,
		RadiusM:      stored.RadiusM,
		State:        api.RequestState(stored.State),
		DeciderID:    stored.DeciderID,
		DeciderName:  row.DeciderName,
		DecisionNote: stored.DecisionNote,
		DecidedAt:    stored.DecidedAt,
		SiteID:       stored.SiteID,
		CreatedAt:    stored.CreatedAt,
	}
}

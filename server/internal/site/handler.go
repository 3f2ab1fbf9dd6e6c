package site

import (
	"context"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/identity"
)

// Handler implements the package's API operations.
type Handler struct{ Env *app.Environment }

// ListSites implements GET /sites.
func (h Handler) ListSites(ctx context.Context, _ api.ListSitesRequestObject) (api.ListSitesResponseObject, error) {
	sites, err := listVisibleSites(ctx, h.Env, identity.GetActor(ctx))
	return api.ListSites200JSONResponse{Items: sites}, err
}

// CreateSite implements POST /sites.
func (h Handler) CreateSite(ctx context.Context, request api.CreateSiteRequestObject) (api.CreateSiteResponseObject, error) {
	site, err := Create(ctx, h.Env.Pool, identity.GetActor(ctx).OrgID, *request.Body, nil, h.Env.Now())
	return api.CreateSite201JSONResponse(site), err
}

// UpdateSite implements PATCH /sites/{id}.
func (h Handler) UpdateSite(ctx context.Context, request api.UpdateSiteRequestObject) (api.UpdateSiteResponseObject, error) {
	site, err := Update(ctx, h.Env.Pool, identity.GetActor(ctx).OrgID, request.ID, *request.Body)
	return api.UpdateSite200JSONResponse(site), err
}

// UpdateSiteMembers implements PATCH /sites/{id}/members.
func (h Handler) UpdateSiteMembers(ctx context.Context, request api.UpdateSiteMembersRequestObject) (api.UpdateSiteMembersResponseObject, error) {
	return api.UpdateSiteMembers204Response{}, updateMembers(ctx, h.Env, identity.GetActor(ctx).OrgID, request.ID, *request.Body)
}

package siterequest

import (
	"context"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/identity"
)

// Handler implements the package's API operations.
type Handler struct{ Env *app.Environment }

// CreateSiteRequest implements POST /site-requests.
func (h Handler) CreateSiteRequest(
	ctx context.Context, request api.CreateSiteRequestRequestObject,
) (api.CreateSiteRequestResponseObject, error) {
	created, err := createSiteRequest(ctx, h.Env, identity.GetActor(ctx), *request.Body)
	return api.CreateSiteRequest201JSONResponse(created), err
}

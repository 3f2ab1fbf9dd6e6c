// Package onsite reports who is clocked in at this moment, and why the other members are not.
package onsite

import (
	"context"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/identity"
)

// Handler implements the package's API operations.
type Handler struct{ Env *app.Environment }

// GetOnSite implements GET /onsite.
func (h Handler) GetOnSite(ctx context.Context, _ api.GetOnSiteRequestObject) (api.GetOnSiteResponseObject, error) {
	state, err := readState(ctx, h.Env, identity.GetActor(ctx).OrgID)
	if err != nil {
		return nil, err
	}
	return api.GetOnSite200JSONResponse(state.buildReport()), nil
}

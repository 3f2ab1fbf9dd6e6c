package shiftstate

import (
	"context"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/identity"
)

// Handler implements the package's API operations.
type Handler struct{ Env *app.Environment }

// GetShiftState implements GET /me/shift-state.
func (h Handler) GetShiftState(ctx context.Context, _ api.GetShiftStateRequestObject) (api.GetShiftStateResponseObject, error) {
	state, err := getShiftState(ctx, h.Env, identity.GetActor(ctx))
	return api.GetShiftState200JSONResponse(state), err
}

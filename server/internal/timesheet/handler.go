package timesheet

import (
	"context"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/identity"
)

// Handler implements the package's API operations.
type Handler struct{ Env *app.Environment }

// GetHours implements GET /hours.
func (h Handler) GetHours(ctx context.Context, request api.GetHoursRequestObject) (api.GetHoursResponseObject, error) {
	hours, err := getHours(ctx, h.Env, identity.GetActor(ctx), request.Params)
	return api.GetHours200JSONResponse(hours), err
}

// ConfirmPeriod implements POST /periods/confirm.
func (h Handler) ConfirmPeriod(ctx context.Context, request api.ConfirmPeriodRequestObject) (api.ConfirmPeriodResponseObject, error) {
	confirmation, err := confirmPeriod(ctx, h.Env, identity.GetActor(ctx), *request.Body)
	return api.ConfirmPeriod200JSONResponse(confirmation), err
}

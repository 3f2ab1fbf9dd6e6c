package timeoff

import (
	"context"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/calendar"
	"arrivo/internal/identity"
)

// Handler implements the package's API operations.
type Handler struct{ Env *app.Environment }

// CreateTimeOff implements POST /time-off.
func (h Handler) CreateTimeOff(ctx context.Context, request api.CreateTimeOffRequestObject) (api.CreateTimeOffResponseObject, error) {
	timeOff, err := createTimeOff(ctx, h.Env, identity.GetActor(ctx), *request.Body)
	return api.CreateTimeOff201JSONResponse(timeOff), err
}

// ShortenTimeOff implements PATCH /time-off/{id}.
func (h Handler) ShortenTimeOff(ctx context.Context, request api.ShortenTimeOffRequestObject) (api.ShortenTimeOffResponseObject, error) {
	change := managerChange{remainingDates: &calendar.Range{Start: request.Body.StartDate, End: request.Body.EndDate}, note: request.Body.Note}
	timeOff, err := changeTimeOff(ctx, h.Env, identity.GetActor(ctx), request.ID, change)
	return api.ShortenTimeOff200JSONResponse(timeOff), err
}

// CancelTimeOff implements POST /time-off/{id}/cancellation.
func (h Handler) CancelTimeOff(ctx context.Context, request api.CancelTimeOffRequestObject) (api.CancelTimeOffResponseObject, error) {
	timeOff, err := changeTimeOff(ctx, h.Env, identity.GetActor(ctx), request.ID, managerChange{note: request.Body.Note})
	return api.CancelTimeOff200JSONResponse(timeOff), err
}

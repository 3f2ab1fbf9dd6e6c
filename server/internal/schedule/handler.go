package schedule

import (
	"context"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/identity"
)

// Handler implements the package's API operations.
type Handler struct{ Env *app.Environment }

// GetSchedule implements GET /members/{id}/schedule.
func (h Handler) GetSchedule(ctx context.Context, request api.GetScheduleRequestObject) (api.GetScheduleResponseObject, error) {
	schedule, err := getSchedule(ctx, h.Env, identity.GetActor(ctx).OrgID, request.ID)
	return api.GetSchedule200JSONResponse(schedule), err
}

// ReplaceSchedule implements PUT /members/{id}/schedule.
func (h Handler) ReplaceSchedule(ctx context.Context, request api.ReplaceScheduleRequestObject) (api.ReplaceScheduleResponseObject, error) {
	schedule, err := replaceSchedule(ctx, h.Env, identity.GetActor(ctx), request.ID, request.Body.Days)
	return api.ReplaceSchedule200JSONResponse(schedule), err
}

// CopySchedule implements POST /members/{id}/schedule/copy.
func (h Handler) CopySchedule(ctx context.Context, request api.CopyScheduleRequestObject) (api.CopyScheduleResponseObject, error) {
	return api.CopySchedule204Response{}, copySchedule(ctx, h.Env, identity.GetActor(ctx), request.ID, request.Body.MemberIds)
}

// ListShifts implements GET /shifts.
func (h Handler) ListShifts(ctx context.Context, request api.ListShiftsRequestObject) (api.ListShiftsResponseObject, error) {
	shifts, err := listShifts(ctx, h.Env, identity.GetActor(ctx), request.Params)
	return api.ListShifts200JSONResponse{Items: shifts}, err
}

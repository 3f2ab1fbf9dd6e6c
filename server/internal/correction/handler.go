package correction

import (
	"context"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/calendar"
	"arrivo/internal/identity"
)

// Handler implements the package's API operations.
type Handler struct{ Env *app.Environment }

// CreateCorrection implements POST /corrections.
func (h Handler) CreateCorrection(ctx context.Context, request api.CreateCorrectionRequestObject) (api.CreateCorrectionResponseObject, error) {
	created, err := submitCorrection(ctx, h.Env, identity.GetActor(ctx), *request.Body)
	return api.CreateCorrection201JSONResponse(created), err
}

// ListPendingCorrections implements GET /corrections.
func (h Handler) ListPendingCorrections(
	ctx context.Context, request api.ListPendingCorrectionsRequestObject,
) (api.ListPendingCorrectionsResponseObject, error) {
	actor := identity.GetActor(ctx)
	memberID, err := actor.ResolveMemberID(request.Params.MemberID)
	if err != nil {
		return nil, err
	}
	items, err := listPending(ctx, h.Env.Pool, actor.OrgID, memberID, calendar.Range{Start: request.Params.From, End: request.Params.To})
	return api.ListPendingCorrections200JSONResponse{Items: items}, err
}

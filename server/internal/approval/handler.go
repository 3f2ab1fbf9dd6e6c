package approval

import (
	"context"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/identity"
)

// Handler implements the package's API operations.
type Handler struct{ Env *app.Environment }

// ListRequests implements GET /requests.
func (h Handler) ListRequests(ctx context.Context, request api.ListRequestsRequestObject) (api.ListRequestsResponseObject, error) {
	page, err := listRequests(ctx, h.Env, identity.GetActor(ctx), request.Params)
	return api.ListRequests200JSONResponse(page), err
}

// CountPendingRequests implements GET /requests/pending-counts.
func (h Handler) CountPendingRequests(
	ctx context.Context, _ api.CountPendingRequestsRequestObject,
) (api.CountPendingRequestsResponseObject, error) {
	counts, err := countPending(ctx, h.Env, identity.GetActor(ctx))
	return api.CountPendingRequests200JSONResponse(counts), err
}

// DecideRequest implements POST /requests/{id}/decision.
func (h Handler) DecideRequest(ctx context.Context, request api.DecideRequestRequestObject) (api.DecideRequestResponseObject, error) {
	decided, err := decideRequest(ctx, h.Env, identity.GetActor(ctx), request.ID, *request.Body)
	return api.DecideRequest200JSONResponse(decided), err
}

// WithdrawRequest implements POST /requests/{id}/withdrawal.
func (h Handler) WithdrawRequest(ctx context.Context, request api.WithdrawRequestRequestObject) (api.WithdrawRequestResponseObject, error) {
	withdrawn, err := withdrawRequest(ctx, h.Env, identity.GetActor(ctx), request.ID)
	return api.WithdrawRequest200JSONResponse(withdrawn), err
}

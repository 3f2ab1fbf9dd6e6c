package punch

import (
	"context"

	"arrivo/internal/api"
	"arrivo/internal/identity"
)

// Handler implements the package's API operations.
type Handler struct{ Service *Service }

// SubmitPunches implements POST /punches.
func (h Handler) SubmitPunches(ctx context.Context, request api.SubmitPunchesRequestObject) (api.SubmitPunchesResponseObject, error) {
	result, err := h.Service.Submit(ctx, identity.GetActor(ctx), *request.Body)
	return api.SubmitPunches200JSONResponse(result), err
}

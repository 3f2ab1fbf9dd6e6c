package privacy

import (
	"context"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/identity"
)

// Handler implements the package's API operations.
type Handler struct{ Env *app.Environment }

// ExportMyData implements GET /me/export.
func (h Handler) ExportMyData(ctx context.Context, _ api.ExportMyDataRequestObject) (api.ExportMyDataResponseObject, error) {
	export, err := exportData(ctx, h.Env, identity.GetActor(ctx))
	return api.ExportMyData200JSONResponse(export), err
}

// DeleteMyAccount implements DELETE /me/account.
func (h Handler) DeleteMyAccount(ctx context.Context, _ api.DeleteMyAccountRequestObject) (api.DeleteMyAccountResponseObject, error) {
	return api.DeleteMyAccount204Response{}, deleteAccount(ctx, h.Env, identity.GetActor(ctx))
}

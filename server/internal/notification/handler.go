package notification

import (
	"context"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/identity"
)

// Handler implements the package's API operations.
type Handler struct{ Env *app.Environment }

// ListNotifications implements GET /notifications.
func (h Handler) ListNotifications(
	ctx context.Context, request api.ListNotificationsRequestObject,
) (api.ListNotificationsResponseObject, error) {
	page, err := listInbox(ctx, h.Env, identity.GetActor(ctx), request.Params.Cursor)
	return api.ListNotifications200JSONResponse(page), err
}

// MarkNotificationsRead implements POST /notifications/read.
func (h Handler) MarkNotificationsRead(
	ctx context.Context, request api.MarkNotificationsReadRequestObject,
) (api.MarkNotificationsReadResponseObject, error) {
	return api.MarkNotificationsRead204Response{}, markRead(ctx, h.Env, identity.GetActor(ctx), request.Body.Ids)
}

// RegisterDeviceToken implements PUT /me/device-token.
func (h Handler) RegisterDeviceToken(
	ctx context.Context, request api.RegisterDeviceTokenRequestObject,
) (api.RegisterDeviceTokenResponseObject, error) {
	return api.RegisterDeviceToken204Response{}, registerToken(ctx, h.Env, identity.GetActor(ctx), *request.Body)
}

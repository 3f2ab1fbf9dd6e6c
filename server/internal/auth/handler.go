package auth

import (
	"context"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/identity"
	"arrivo/internal/session"
)

// Handler implements the package's API operations.
type Handler struct{ Env *app.Environment }

// RequestSignInCode implements POST /auth/code/request.
func (h Handler) RequestSignInCode(
	ctx context.Context, request api.RequestSignInCodeRequestObject,
) (api.RequestSignInCodeResponseObject, error) {
	return api.RequestSignInCode204Response{}, requestCode(ctx, h.Env, *request.Body, identity.GetClientAddress(ctx))
}

// VerifySignInCode implements POST /auth/code/verify.
func (h Handler) VerifySignInCode(
	ctx context.Context, request api.VerifySignInCodeRequestObject,
) (api.VerifySignInCodeResponseObject, error) {
	result, err := signIn(ctx, h.Env, *request.Body)
	return api.VerifySignInCode200JSONResponse(result), err
}

// SignOut implements POST /auth/sign-out.
func (h Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	actor := identity.GetActor(ctx)
	return api.SignOut204Response{}, session.Revoke(ctx, h.Env.Pool, actor, actor.SessionID)
}

// ListSessions implements GET /me/sessions.
func (h Handler) ListSessions(ctx context.Context, _ api.ListSessionsRequestObject) (api.ListSessionsResponseObject, error) {
	sessions, err := session.List(ctx, h.Env.Pool, identity.GetActor(ctx), h.Env.Now())
	return api.ListSessions200JSONResponse{Items: sessions}, err
}

// RevokeSession implements DELETE /me/sessions/{id}.
func (h Handler) RevokeSession(ctx context.Context, request api.RevokeSessionRequestObject) (api.RevokeSessionResponseObject, error) {
	return api.RevokeSession204Response{}, session.Revoke(ctx, h.Env.Pool, identity.GetActor(ctx), request.ID)
}

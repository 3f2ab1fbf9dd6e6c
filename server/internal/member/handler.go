package member

import (
	"context"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/identity"
)

// Handler implements the package's API operations.
type Handler struct{ Env *app.Environment }

// GetMe implements GET /me.
func (h Handler) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	actor := identity.GetActor(ctx)
	me, err := GetMe(ctx, h.Env.Pool, actor.OrgID, actor.MemberID)
	return api.GetMe200JSONResponse(me), err
}

// UpdateMe implements PATCH /me.
func (h Handler) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	me, err := updateMe(ctx, h.Env, identity.GetActor(ctx), *request.Body)
	return api.UpdateMe200JSONResponse(me), err
}

// ListMembers implements GET /members.
func (h Handler) ListMembers(ctx context.Context, request api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	list, err := listMembers(ctx, h.Env, identity.GetActor(ctx).OrgID, request.Params)
	return api.ListMembers200JSONResponse(list), err
}

// GetMember implements GET /members/{id}.
func (h Handler) GetMember(ctx context.Context, request api.GetMemberRequestObject) (api.GetMemberResponseObject, error) {
	member, err := Get(ctx, h.Env.Pool, identity.GetActor(ctx).OrgID, request.ID)
	return api.GetMember200JSONResponse(member), err
}

// GetMemberOverview implements GET /members/{id}/overview.
func (h Handler) GetMemberOverview(ctx context.Context, request api.GetMemberOverviewRequestObject) (api.GetMemberOverviewResponseObject, error) {
	overview, err := getOverview(ctx, h.Env, identity.GetActor(ctx).OrgID, request.ID)
	return api.GetMemberOverview200JSONResponse(overview), err
}

// UpdateMember implements PATCH /members/{id}.
func (h Handler) UpdateMember(ctx context.Context, request api.UpdateMemberRequestObject) (api.UpdateMemberResponseObject, error) {
	member, err := updateMember(ctx, h.Env, identity.GetActor(ctx), request.ID, *request.Body)
	return api.UpdateMember200JSONResponse(member), err
}

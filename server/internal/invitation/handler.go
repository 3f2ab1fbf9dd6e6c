package invitation

import (
	"bytes"
	"context"

	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/identity"
)

// Handler implements the package's API operations.
type Handler struct{ Env *app.Environment }

// CreateInvitation implements POST /invitations.
func (h Handler) CreateInvitation(
	ctx context.Context, request api.CreateInvitationRequestObject,
) (api.CreateInvitationResponseObject, error) {
	input := newInput(identity.GetActor(ctx), *request.Body)
	var created api.Invitation
	err := pgx.BeginFunc(ctx, h.Env.Pool, func(tx pgx.Tx) (err error) {
		created, err = Invite(ctx, tx, h.Env, input, h.Env.Now())
		return err
	})
	return api.CreateInvitation201JSONResponse(created), err
}

// ResendInvitation implements POST /members/{id}/invitation.
func (h Handler) ResendInvitation(
	ctx context.Context, request api.ResendInvitationRequestObject,
) (api.ResendInvitationResponseObject, error) {
	var created api.Invitation
	err := pgx.BeginFunc(ctx, h.Env.Pool, func(tx pgx.Tx) (err error) {
		created, err = resendInvitation(ctx, tx, h.Env, identity.GetActor(ctx), request.ID)
		return err
	})
	return api.ResendInvitation201JSONResponse(created), err
}

// RevokeInvitation implements DELETE /members/{id}/invitation.
func (h Handler) RevokeInvitation(
	ctx context.Context, request api.RevokeInvitationRequestObject,
) (api.RevokeInvitationResponseObject, error) {
	err := pgx.BeginFunc(ctx, h.Env.Pool, func(tx pgx.Tx) error {
		return revokeInvitation(ctx, tx, identity.GetActor(ctx), request.ID, h.Env.Now())
	})
	return api.RevokeInvitation204Response{}, err
}

// GetInvitationPage implements GET /invite/{id}.
func (h Handler) GetInvitationPage(
	ctx context.Context, request api.GetInvitationPageRequestObject,
) (api.GetInvitationPageResponseObject, error) {
	content, err := loadPageContent(ctx, h.Env, request.ID)
	if err != nil {
		return nil, err
	}
	var html bytes.Buffer
	if err := pageTemplate.Execute(&html, content); err != nil {
		return nil, err
	}
	if content.AppURL == "" {
		return api.GetInvitationPage404TextHTMLResponse{Body: &html}, nil
	}
	return api.GetInvitationPage200TextHTMLResponse{Body: &html}, nil
}

func newInput(actor identity.Actor, body api.InvitationInput) Input {
	input := Input{OrgID: actor.OrgID, Inviter: &actor, Email: body.Email, Role: body.Role}
	if body.DisplayName != nil {
		input.DisplayName = *body.DisplayName
	}
	if body.Language != nil {
		input.Language = *body.Language
	}
	if body.SiteIds != nil {
		input.SiteIDs = *body.SiteIds
	}
	return input
}

package invitation

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/member"
	"arrivo/internal/organization"
)

// Admin identifies the person whom an operator makes an admin. DisplayName and Language may be empty.
type Admin struct {
	Email       string
	DisplayName string
	Language    api.Language
}

// CreateOrganization creates an organization and invites its first admin.
func CreateOrganization(ctx context.Context, env *app.Environment, input organization.Input, admin Admin) (api.Invitation, error) {
	now := env.Now()
	var created api.Invitation
	err := pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error {
		org, err := organization.Create(ctx, tx, input, now)
		if err != nil {
			return err
		}
		created, err = Invite(ctx, tx, env, admin.toInput(org.ID), now)
		return err
	})
	return created, err
}

// RestoreAdmin gives an organization an admin when its own can no longer sign in.
// It promotes an active member at once, and invites anyone else, in which case isInvited is true.
func RestoreAdmin(ctx context.Context, env *app.Environment, orgID uuid.UUID, admin Admin) (isInvited bool, err error) {
	now := env.Now()
	err = pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error {
		if _, err := organization.Get(ctx, tx, orgID); err != nil {
			return err
		}
		row, err := member.LockOrCreate(ctx, tx, orgID, admin.Email, now)
		if err != nil {
			return err
		}
		if row.Status == string(api.MemberStatusActive) {
			return member.GrantAdmin(ctx, tx, row.ID)
		}
		isInvited = true
		_, err = Invite(ctx, tx, env, admin.toInput(orgID), now)
		return err
	})
	return isInvited, err
}

func (a Admin) toInput(orgID uuid.UUID) Input {
	return Input{OrgID: orgID, Email: a.Email, Role: api.RoleManager, IsAdmin: true, DisplayName: a.DisplayName, Language: a.Language}
}

// Package invitation owns invitations: their email, their web page and their acceptance.
//
// An invitation is valid only while its member's status is "invited", so removing the member also ends it.
package invitation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/live"
	"arrivo/internal/member"
	"arrivo/internal/problem"
)

const lifetimeDays = 14

// Input describes one invitation. DisplayName and Language may be empty.
type Input struct {
	OrgID uuid.UUID
	// Inviter is nil for an operator command, which may grant any role.
	Inviter     *identity.Actor
	Email       string
	Role        api.Role
	IsAdmin     bool
	DisplayName string
	Language    api.Language
	// SiteIDs replaces the member's sites. nil keeps them.
	SiteIDs []uuid.UUID
}

// Invite creates or restores the member with input.Email, replaces their pending invitation and enqueues its email.
// It returns 400 invalid_email, 403 admin_required or 409 already_member. After an error, tx must be rolled back.
func Invite(ctx context.Context, tx pgx.Tx, env *app.Environment, input Input, now time.Time) (api.Invitation, error) {
	row, err := member.LockOrCreate(ctx, tx, input.OrgID, input.Email, now)
	if err != nil {
		return api.Invitation{}, err
	}
	if err := checkInviterRole(input, row); err != nil {
		return api.Invitation{}, err
	}
	row, err = member.MarkInvited(ctx, tx, row, member.InvitedProfile{
		Role: input.Role, IsAdmin: input.IsAdmin, DisplayName: input.DisplayName, Language: input.Language,
	}, now)
	if err != nil {
		return api.Invitation{}, err
	}
	if input.SiteIDs != nil {
		if err := member.ReplaceSites(ctx, tx, input.OrgID, row.ID, input.SiteIDs); err != nil {
			return api.Invitation{}, err
		}
	}
	return replaceInvitation(ctx, tx, env, row, input.Inviter, now)
}

// Accept marks the pending invitation of a locked, invited member as accepted. isAccepted is false when it has expired.
func Accept(ctx context.Context, tx pgx.Tx, memberID uuid.UUID, now time.Time) (isAccepted bool, err error) {
	rowCount, err := db.New(tx).AcceptPendingInvitation(ctx, db.AcceptPendingInvitationParams{MemberID: memberID, Now: now})
	return rowCount > 0, err
}

// checkInviterRole lets only an admin grant the manager role, or take it from an invited manager.
func checkInviterRole(input Input, row db.Member) error {
	if input.Inviter == nil || input.Inviter.IsAdmin {
		return nil
	}
	isInvitedManager := row.Status == string(api.MemberStatusInvited) && row.Role == string(api.RoleManager)
	if input.Role == api.RoleManager || isInvitedManager {
		return problem.NewForbidden("admin_required", "only an admin may create or change the invitation of a manager").WithField("role")
	}
	return nil
}

func resendInvitation(
	ctx context.Context, tx pgx.Tx, env *app.Environment, actor identity.Actor, memberID uuid.UUID,
) (api.Invitation, error) {
	row, err := lockInvitedMember(ctx, tx, actor.OrgID, memberID)
	if err != nil {
		return api.Invitation{}, err
	}
	return replaceInvitation(ctx, tx, env, row, &actor, env.Now())
}

func revokeInvitation(ctx context.Context, tx pgx.Tx, actor identity.Actor, memberID uuid.UUID, now time.Time) error {
	row, err := lockInvitedMember(ctx, tx, actor.OrgID, memberID)
	if err != nil {
		return err
	}
	if err := member.Remove(ctx, tx, actor, row, now); err != nil {
		return err
	}
	return db.New(tx).RevokePendingInvitation(ctx, memberID)
}

func lockInvitedMember(ctx context.Context, tx pgx.Tx, orgID, memberID uuid.UUID) (db.Member, error) {
	row, err := member.Lock(ctx, tx, orgID, memberID)
	if err == nil && row.Status != string(api.MemberStatusInvited) {
		return db.Member{}, problem.NewConflict("member_not_invited", "member %s must be invited, but is %s", memberID, row.Status)
	}
	return row, err
}

func replaceInvitation(
	ctx context.Context, tx pgx.Tx, env *app.Environment, invitee db.Member, inviter *identity.Actor, now time.Time,
) (api.Invitation, error) {
	queries := db.New(tx)
	if err := queries.RevokePendingInvitation(ctx, invitee.ID); err != nil {
		return api.Invitation{}, fmt.Errorf("revoke pending invitation: %w", err)
	}
	params := db.InsertInvitationParams{
		ID: uuid.New(), OrgID: invitee.OrgID, MemberID: invitee.ID, Role: invitee.Role, Now: now, ExpiresAt: now.AddDate(0, 0, lifetimeDays),
	}
	if inviter != nil {
		params.InvitedBy = &inviter.MemberID
	}
	row, err := queries.InsertInvitation(ctx, params)
	if err != nil {
		return api.Invitation{}, fmt.Errorf("insert invitation: %w", err)
	}
	if _, err := env.Jobs.InsertTx(ctx, tx, sendEmailArgs{InvitationID: row.ID}, nil); err != nil {
		return api.Invitation{}, fmt.Errorf("enqueue invitation email: %w", err)
	}
	live.RecordManagerChange(ctx, row.OrgID, api.ResourceMembers)
	return api.Invitation{
		ID:        row.ID,
		OrgID:     row.OrgID,
		MemberID:  row.MemberID,
		Email:     *invitee.Email,
		Role:      api.Role(row.Role),
		InvitedBy: row.InvitedBy,
		ExpiresAt: row.ExpiresAt,
		Status:    api.InvitationStatusPending,
	}, nil
}

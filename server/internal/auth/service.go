package auth

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/db"
	"arrivo/internal/invitation"
	"arrivo/internal/member"
	"arrivo/internal/organization"
	"arrivo/internal/problem"
	"arrivo/internal/session"
)

// membership is a member whom an email may sign in as.
type membership = db.ListSignInMembershipsRow

// EraseUser deletes the sign-in records of email, unless it still belongs to a member of another organization.
func EraseUser(ctx context.Context, tx pgx.Tx, email string) error {
	queries := db.New(tx)
	if err := queries.DeleteUnlinkedSignInCode(ctx, email); err != nil {
		return fmt.Errorf("delete sign-in code: %w", err)
	}
	return queries.DeleteUnlinkedAuthUser(ctx, email)
}

func signIn(ctx context.Context, env *app.Environment, request api.SignInCodeVerification) (api.SignInResult, error) {
	email, err := member.NormalizeEmail(request.Email)
	if err != nil {
		return api.SignInResult{}, err
	}
	now, queries := env.Now(), db.New(env.Pool)
	codeHash, err := checkCode(ctx, queries, email, request.Code, now)
	if err != nil {
		return api.SignInResult{}, err
	}
	// Only wrong codes use up attempts: the right one is sent again with the choice of an organization.
	if err := queries.UncountSignInAttempt(ctx, db.UncountSignInAttemptParams{Email: email, CodeHash: codeHash}); err != nil {
		return api.SignInResult{}, fmt.Errorf("uncount sign-in attempt: %w", err)
	}
	selected, err := selectMembership(ctx, queries, email, request.OrganizationID, now)
	if err != nil {
		return api.SignInResult{}, err
	}

	var result api.SignInResult
	err = pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error {
		row, err := member.Lock(ctx, tx, selected.OrgID, selected.ID)
		if err != nil {
			return err
		}
		if err := consumeCode(ctx, tx, email, codeHash); err != nil {
			return err
		}
		if err := requireAccess(ctx, tx, row, now); err != nil {
			return err
		}
		result, err = startSession(ctx, tx, env, row, request, now)
		return err
	})
	return result, err
}

// listMemberships returns at least one membership, or a 403.
func listMemberships(ctx context.Context, queries *db.Queries, email string, now time.Time) ([]membership, error) {
	memberships, err := queries.ListSignInMemberships(ctx, db.ListSignInMembershipsParams{Email: email, Now: now})
	if err != nil {
		return nil, fmt.Errorf("list memberships: %w", err)
	}
	if len(memberships) == 0 {
		return nil, newNoInvitationError()
	}
	return memberships, nil
}

func selectMembership(ctx context.Context, queries *db.Queries, email string, orgID *uuid.UUID, now time.Time) (membership, error) {
	memberships, err := listMemberships(ctx, queries, email, now)
	if err != nil {
		return membership{}, err
	}
	if orgID != nil {
		memberships = slices.DeleteFunc(memberships, func(candidate membership) bool { return candidate.OrgID != *orgID })
	}
	switch len(memberships) {
	case 0:
		return membership{}, newNoInvitationError()
	case 1:
		return memberships[0], nil
	default:
		return membership{}, newOrganizationRequiredError(memberships)
	}
}

// requireAccess repeats the membership check under the member's lock, and accepts the invitation of an invited member.
func requireAccess(ctx context.Context, tx pgx.Tx, row db.Member, now time.Time) error {
	switch api.MemberStatus(row.Status) {
	case api.MemberStatusActive:
		return nil
	case api.MemberStatusInvited:
		if isAccepted, err := invitation.Accept(ctx, tx, row.ID, now); err != nil || isAccepted {
			return err
		}
	}
	return newNoInvitationError()
}

func startSession(
	ctx context.Context, tx pgx.Tx, env *app.Environment, row db.Member, request api.SignInCodeVerification, now time.Time,
) (api.SignInResult, error) {
	authUserID, err := db.New(tx).UpsertAuthUser(ctx, db.UpsertAuthUserParams{ID: uuid.New(), Email: *row.Email})
	if err != nil {
		return api.SignInResult{}, fmt.Errorf("upsert auth user: %w", err)
	}
	if err := member.Activate(ctx, tx, row, authUserID, request.Language); err != nil {
		return api.SignInResult{}, fmt.Errorf("activate member %s: %w", row.ID, err)
	}
	token, err := session.Create(ctx, tx, env.JWTSecret, row.ID, getDevice(request), now)
	if err != nil {
		return api.SignInResult{}, err
	}
	profile, err := member.Get(ctx, tx, row.OrgID, row.ID)
	if err != nil {
		return api.SignInResult{}, err
	}
	profile.AuthUserID = &authUserID
	org, err := organization.Get(ctx, tx, row.OrgID)
	if err != nil {
		return api.SignInResult{}, err
	}
	return api.SignInResult{Token: token, Member: profile, Organization: org.ToAPI()}, nil
}

func getDevice(request api.SignInCodeVerification) session.Device {
	var device session.Device
	if request.DeviceID != nil {
		device.ID = *request.DeviceID
	}
	if request.DeviceName != nil {
		device.Name = strings.TrimSpace(*request.DeviceName)
	}
	return device
}

func newNoInvitationError() error {
	return problem.NewForbidden("no_active_invitation", "email has no valid invitation and no active member").WithField("email")
}

func newOrganizationRequiredError(memberships []membership) error {
	organizations := make([]api.SignInOrganization, len(memberships))
	for index, candidate := range memberships {
		organizations[index] = api.SignInOrganization{ID: candidate.OrgID, Name: candidate.OrganizationName}
	}
	return problem.NewConflict("organization_required", "email belongs to %d organizations; pass organizationId", len(memberships)).
		WithExtension("organizations", organizations)
}

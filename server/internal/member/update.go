package member

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/live"
	"arrivo/internal/organization"
	"arrivo/internal/problem"
	"arrivo/internal/textinput"
)

// Update locks a member and changes the fields that update holds. Only an admin actor may change the role or the admin flag.
func Update(ctx context.Context, tx pgx.Tx, actor identity.Actor, memberID uuid.UUID, update api.MemberUpdate) error {
	displayName, err := textinput.TrimNonBlank("displayName", update.DisplayName)
	if err != nil {
		return err
	}
	payrollID := textinput.TrimOptional(update.PayrollID)
	row, err := lockForUpdate(ctx, tx, actor.OrgID, memberID, payrollID)
	if err != nil {
		return err
	}
	role, isAdmin, err := resolveAccess(ctx, tx, actor, row, update)
	if err != nil {
		return err
	}
	err = db.New(tx).UpdateMember(ctx, db.UpdateMemberParams{
		ID:               memberID,
		DisplayName:      displayName,
		FirstName:        textinput.TrimOptional(update.FirstName),
		LastName:         textinput.TrimOptional(update.LastName),
		PayrollID:        payrollID,
		Role:             role,
		IsAdmin:          isAdmin,
		IsOvertimeExempt: update.IsOvertimeExempt,
	})
	if err != nil {
		return fmt.Errorf("update member %s: %w", memberID, err)
	}
	recordProfileChange(ctx, actor.OrgID, memberID)
	if update.SiteIds == nil {
		return nil
	}
	return ReplaceSites(ctx, tx, actor.OrgID, memberID, *update.SiteIds)
}

// lockForUpdate locks a member, and refuses a new payrollID that would pay two members as one. payrollID may be nil.
func lockForUpdate(ctx context.Context, tx pgx.Tx, orgID, memberID uuid.UUID, payrollID *string) (db.Member, error) {
	if payrollID == nil {
		return Lock(ctx, tx, orgID, memberID)
	}
	if err := LockRoster(ctx, tx, orgID); err != nil {
		return db.Member{}, err
	}
	row, err := Lock(ctx, tx, orgID, memberID)
	if err != nil {
		return row, err
	}
	inUse, err := FindPayrollIDsInUse(ctx, tx, orgID, []string{*payrollID})
	if err == nil && inUse.IsTaken(row.PayrollID, *payrollID) {
		err = problem.NewConflict("payroll_id_taken", "payrollId %q belongs to another member", *payrollID).WithField("payrollId")
	}
	return row, err
}

// resolveAccess returns the role and admin flag that result from update. A change to staff clears the flag.
func resolveAccess(ctx context.Context, tx pgx.Tx, actor identity.Actor, row db.Member, update api.MemberUpdate) (role string, isAdmin bool, err error) {
	role = row.Role
	if update.Role != nil {
		role = string(*update.Role)
	}
	isManager := role == string(api.RoleManager)
	isAdmin = row.IsAdmin && isManager
	if update.IsAdmin != nil {
		isAdmin = *update.IsAdmin
	}

	switch {
	case role == row.Role && isAdmin == row.IsAdmin:
	case !actor.IsAdmin:
		err = problem.NewForbidden("admin_required", "only an admin may change role or isAdmin")
	case isAdmin && !isManager:
		err = problem.NewInvalid("isAdmin", "admin_requires_manager", "isAdmin requires role manager, got %s", role)
	case row.Status == string(api.MemberStatusRemoved):
		err = problem.NewConflict("member_removed", "member %s is removed; a new invitation sets their role", row.ID)
	case row.IsAdmin && !isAdmin:
		err = RequireOtherActiveAdmin(ctx, tx, actor.OrgID, row.ID)
	}
	return role, isAdmin, err
}

func updateMember(ctx context.Context, env *app.Environment, actor identity.Actor, memberID uuid.UUID, update api.MemberUpdate) (api.Member, error) {
	err := pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error { return Update(ctx, tx, actor, memberID, update) })
	if err != nil {
		return api.Member{}, err
	}
	return Get(ctx, env.Pool, actor.OrgID, memberID)
}

// GetMe returns a member, with the authUserId that only they may see, and their organization.
func GetMe(ctx context.Context, tx db.DBTX, orgID, memberID uuid.UUID) (api.Me, error) {
	row, err := db.New(tx).GetMemberWithSites(ctx, db.GetMemberWithSitesParams{ID: memberID, OrgID: orgID})
	if err != nil {
		return api.Me{}, fmt.Errorf("read member %s: %w", memberID, err)
	}
	org, err := organization.Get(ctx, tx, orgID)
	if err != nil {
		return api.Me{}, err
	}
	me := api.Me{Member: ToAPI(row.Member, row.SiteIds), Organization: org.ToAPI()}
	me.Member.AuthUserID = row.Member.AuthUserID
	return me, nil
}

func updateMe(ctx context.Context, env *app.Environment, actor identity.Actor, update api.MeUpdate) (api.Me, error) {
	displayName, err := textinput.TrimNonBlank("displayName", update.DisplayName)
	if err != nil {
		return api.Me{}, err
	}
	params := db.UpdateOwnProfileParams{ID: actor.MemberID, DisplayName: displayName, Language: (*string)(update.Language)}
	if err := db.New(env.Pool).UpdateOwnProfile(ctx, params); err != nil {
		return api.Me{}, fmt.Errorf("update member %s: %w", actor.MemberID, err)
	}
	recordProfileChange(ctx, actor.OrgID, actor.MemberID)
	return GetMe(ctx, env.Pool, actor.OrgID, actor.MemberID)
}

func recordProfileChange(ctx context.Context, orgID, memberID uuid.UUID) {
	live.RecordPrivateChange(ctx, orgID, memberID, api.ResourceMe, api.ResourceHours)
	live.RecordManagerChange(ctx, orgID, api.ResourceMembers, api.ResourceOnsite, api.ResourcePayroll)
}

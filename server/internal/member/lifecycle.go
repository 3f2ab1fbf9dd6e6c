package member

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/live"
	"arrivo/internal/problem"
	"arrivo/internal/session"
)

const maxDefaultNameLength = 100

// shiftResources are computed from shifts, so they change when a membership gap starts or ends.
var shiftResources = []api.Resource{api.ResourceSchedule, api.ResourceHours, api.ResourceRequests, api.ResourcePayroll}

// InvitedProfile is what an invitation sets on its member. An empty DisplayName or Language keeps the stored value.
type InvitedProfile struct {
	Role        api.Role
	IsAdmin     bool
	DisplayName string
	Language    api.Language
}

// LockOrCreate is Lock by email. For an unknown email it creates an invited staff member, named after the email's local part.
func LockOrCreate(ctx context.Context, tx pgx.Tx, orgID uuid.UUID, email string, now time.Time) (db.Member, error) {
	email, err := NormalizeEmail(email)
	if err != nil {
		return db.Member{}, err
	}
	localPart, _, _ := strings.Cut(email, "@")
	return db.New(tx).LockOrInsertMemberByEmail(ctx, db.LockOrInsertMemberByEmailParams{
		ID: uuid.New(), OrgID: orgID, Email: email, DisplayName: localPart[:min(len(localPart), maxDefaultNameLength)], Now: now,
	})
}

// MarkInvited applies profile to a locked member who is invited or removed. A removed member keeps their id, sites and hours,
// and their membership gap ends at now.
func MarkInvited(ctx context.Context, tx pgx.Tx, row db.Member, profile InvitedProfile, now time.Time) (db.Member, error) {
	if row.Status == string(api.MemberStatusActive) {
		return db.Member{}, problem.NewConflict("already_member", "email belongs to the active member %s", row.ID).WithField("email")
	}
	queries := db.New(tx)
	if row.Status == string(api.MemberStatusRemoved) && row.RemovedAt != nil {
		gap := db.InsertMembershipGapParams{ID: uuid.New(), MemberID: row.ID, RemovedAt: *row.RemovedAt, ReturnedAt: now}
		if err := queries.InsertMembershipGap(ctx, gap); err != nil {
			return db.Member{}, fmt.Errorf("insert membership gap of member %s: %w", row.ID, err)
		}
		live.RecordManagerChange(ctx, row.OrgID, shiftResources...)
	}
	return queries.MarkMemberInvited(ctx, db.MarkMemberInvitedParams{
		ID:          row.ID,
		Role:        string(profile.Role),
		IsAdmin:     profile.Role == api.RoleManager && (profile.IsAdmin || row.IsAdmin),
		DisplayName: cmp.Or(strings.TrimSpace(profile.DisplayName), row.DisplayName),
		Language:    cmp.Or(string(profile.Language), row.Language),
	})
}

// Activate links a locked member to the user who signed in. A nil language keeps the stored one.
func Activate(ctx context.Context, tx pgx.Tx, row db.Member, authUserID uuid.UUID, language *api.Language) error {
	live.RecordManagerChange(ctx, row.OrgID, api.ResourceMembers)
	return db.New(tx).ActivateMember(ctx, db.ActivateMemberParams{ID: row.ID, AuthUserID: &authUserID, Language: (*string)(language)})
}

// GrantAdmin makes a locked member a manager with the admin flag.
func GrantAdmin(ctx context.Context, tx pgx.Tx, memberID uuid.UUID) error {
	return db.New(tx).GrantMemberAdmin(ctx, memberID)
}

// Remove ends a locked member's access on behalf of actor. Their records stay, and a new invitation restores them.
func Remove(ctx context.Context, tx pgx.Tx, actor identity.Actor, row db.Member, now time.Time) error {
	if row.Role == string(api.RoleManager) && !actor.IsAdmin {
		return problem.NewForbidden("admin_required", "only an admin may remove a manager")
	}
	return revokeAccess(ctx, tx, row, now)
}

// Erase removes a locked member and erases their email, so that no invitation can restore them.
func Erase(ctx context.Context, tx pgx.Tx, row db.Member, now time.Time) error {
	if err := revokeAccess(ctx, tx, row, now); err != nil {
		return err
	}
	return db.New(tx).EraseMemberEmail(ctx, row.ID)
}

func revokeAccess(ctx context.Context, tx pgx.Tx, row db.Member, now time.Time) error {
	if row.IsAdmin {
		if err := RequireOtherActiveAdmin(ctx, tx, row.OrgID, row.ID); err != nil {
			return err
		}
	}
	if err := db.New(tx).MarkMemberRemoved(ctx, db.MarkMemberRemovedParams{ID: row.ID, Now: now}); err != nil {
		return fmt.Errorf("remove member %s: %w", row.ID, err)
	}
	live.RecordMemberChange(ctx, row.OrgID, row.ID, api.ResourceMe, api.ResourceMembers, api.ResourceOnsite)
	live.RecordManagerChange(ctx, row.OrgID, shiftResources...)
	return session.RevokeAll(ctx, tx, row.ID)
}

// RequireOtherActiveAdmin returns 409 last_admin unless orgID has an active admin besides memberID.
// Call it after Lock, in the transaction that takes the admin away. It holds a lock on the organization's
// admins until that transaction ends, so two admins cannot remove each other at the same time.
func RequireOtherActiveAdmin(ctx context.Context, tx pgx.Tx, orgID, memberID uuid.UUID) error {
	queries := db.New(tx)
	if err := queries.LockOrganizationAdmins(ctx, orgID); err != nil {
		return fmt.Errorf("lock admins of organization %s: %w", orgID, err)
	}
	hasOtherAdmin, err := queries.HasOtherActiveAdmin(ctx, db.HasOtherActiveAdminParams{OrgID: orgID, ID: memberID})
	if err != nil {
		return fmt.Errorf("read admins of organization %s: %w", orgID, err)
	}
	if !hasOtherAdmin {
		return problem.NewConflict("last_admin", "member %s is the organization's last active admin", memberID)
	}
	return nil
}

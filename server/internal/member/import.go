package member

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/database"
	"arrivo/internal/db"
	"arrivo/internal/live"
	"arrivo/internal/problem"
)

// LockByEmail locks the members of orgID that have one of emails.
func LockByEmail(ctx context.Context, tx pgx.Tx, orgID uuid.UUID, emails []string) error {
	return db.New(tx).LockOrganizationMembersByEmail(ctx, db.LockOrganizationMembersByEmailParams{OrgID: orgID, Emails: emails})
}

// ListAll returns every member of orgID, removed ones included.
func ListAll(ctx context.Context, tx db.DBTX, orgID uuid.UUID) ([]api.Member, error) {
	rows, err := db.New(tx).ListMembersWithSites(ctx, orgID)
	members := make([]api.Member, len(rows))
	for index, row := range rows {
		members[index] = ToAPI(row.Member, row.SiteIds)
	}
	return members, err
}

// Import stores the names, payroll id and role of validated members, and adds their sites, in two statements.
// A member with a new id is created as invited, with language. The caller has locked the existing ones.
func Import(ctx context.Context, tx pgx.Tx, orgID uuid.UUID, members []api.Member, language api.Language, now time.Time) error {
	profiles := db.UpsertImportedMembersParams{OrgID: orgID, Language: string(language), Now: now}
	var assignments db.InsertImportedMemberSitesParams
	for _, imported := range members {
		profiles.Ids = append(profiles.Ids, imported.ID)
		profiles.Emails = append(profiles.Emails, *imported.Email)
		profiles.DisplayNames = append(profiles.DisplayNames, imported.DisplayName)
		profiles.FirstNames = append(profiles.FirstNames, imported.FirstName)
		profiles.LastNames = append(profiles.LastNames, imported.LastName)
		profiles.PayrollIds = append(profiles.PayrollIds, imported.PayrollID)
		profiles.Roles = append(profiles.Roles, string(imported.Role))
		for _, siteID := range imported.SiteIds {
			assignments.MemberIds = append(assignments.MemberIds, imported.ID)
			assignments.SiteIds = append(assignments.SiteIds, siteID)
		}
	}
	queries := db.New(tx)
	err := queries.UpsertImportedMembers(ctx, profiles)
	if database.IsConstraintViolation(err, "members_org_id_email_key") {
		return problem.NewConflict("import_conflict", "an email in the file was invited during the import; import the file again")
	}
	if err != nil {
		return fmt.Errorf("store imported members: %w", err)
	}
	live.RecordOrganizationChange(ctx, orgID, api.ResourceMe, api.ResourceSites, api.ResourceShiftState)
	live.RecordManagerChange(ctx, orgID, api.ResourceMembers, api.ResourceOnsite, api.ResourcePayroll)
	return queries.InsertImportedMemberSites(ctx, assignments)
}

// LockRoster serializes the organization's imports and changes of a payroll id until tx ends. It precedes any member lock.
func LockRoster(ctx context.Context, tx pgx.Tx, orgID uuid.UUID) error {
	if err := db.New(tx).LockOrganizationRoster(ctx, orgID); err != nil {
		return fmt.Errorf("lock roster of organization %s: %w", orgID, err)
	}
	return nil
}

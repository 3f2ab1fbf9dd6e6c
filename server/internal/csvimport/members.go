package csvimport

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/identity"
	"arrivo/internal/invitation"
	"arrivo/internal/member"
	"arrivo/internal/site"
)

// memberImporter matches rows to members by email.
type memberImporter struct {
	env   *app.Environment
	actor identity.Actor

	// language is the actor's, and new members' invitations are written in it.
	language           api.Language
	sites              siteIndex
	membersByEmail     map[string]api.Member
	payrollIDsInUse    member.PayrollIDsInUse
	emails, payrollIDs uniqueColumn

	writes       []api.Member
	newMemberIDs []uuid.UUID
}

func (*memberImporter) listColumns() []tableColumn {
	firstNameHeaders := []string{"firstname", "givenname", "nombres"}
	return []tableColumn{
		{Name: api.ImportColumnEmail, Headers: []string{"email", "emailaddress", "workemail", "mail", "correo", "correoelectronico"}, IsRequired: true},
		{
			Name: api.ImportColumnName, Headers: []string{"name", "fullname", "displayname", "employeename", "nombrecompleto", "nombre"},
			IsRequired: true, SubstituteHeaders: firstNameHeaders,
		},
		{Name: api.ImportColumnFirstName, Headers: firstNameHeaders},
		{Name: api.ImportColumnLastName, Headers: []string{"lastname", "surname", "familyname", "apellidos", "apellido"}},
		{Name: api.ImportColumnRole, Headers: []string{"role", "rol"}},
		{Name: api.ImportColumnPayrollID, Headers: []string{"payrollid", "payrollnumber", "employeeid", "employeenumber", "iddenomina"}},
		{Name: api.ImportColumnSites, Headers: []string{"sites", "site", "sitios", "sitio"}},
	}
}

func (i *memberImporter) loadRecords(ctx context.Context, tx pgx.Tx, rows []tableRow, isDryRun bool) error {
	emails, payrollIDs := make([]string, len(rows)), make([]string, len(rows))
	for index, row := range rows {
		emails[index], payrollIDs[index] = readEmail(row), readPayrollID(row)
	}
	if !isDryRun {
		if err := member.LockByEmail(ctx, tx, i.actor.OrgID, emails); err != nil {
			return err
		}
	}
	members, err := member.ListAll(ctx, tx, i.actor.OrgID)
	if err != nil {
		return err
	}
	if i.payrollIDsInUse, err = member.FindPayrollIDsInUse(ctx, tx, i.actor.OrgID, payrollIDs); err != nil {
		return err
	}
	i.membersByEmail = map[string]api.Member{}
	i.emails, i.payrollIDs = uniqueColumn{}, uniqueColumn{}
	for _, stored := range members {
		if stored.Email != nil {
			i.membersByEmail[*stored.Email] = stored
		}
		if stored.ID == i.actor.MemberID {
			i.language = stored.Language
		}
	}
	sites, err := site.ListActive(ctx, tx, i.actor.OrgID)
	i.sites = indexSites(sites, api.SiteStatusActive)
	return err
}

func (i *memberImporter) planRow(row tableRow, result *api.ImportRow) *cellError {
	cells, failure := parseMemberCells(row, i.sites)
	result.Name, result.Email = truncateText(cells.displayName), new(truncateText(cells.email))
	if failure = cmp.Or(failure, i.emails.addValue(api.ImportColumnEmail, cells.email, row.Number)); failure != nil {
		return failure
	}
	planned, isStored := i.membersByEmail[cells.email]
	if planned.Status == api.MemberStatusRemoved {
		// An old roster must not let a removed member back in.
		result.Action = api.ImportActionSkip
		return nil
	}
	if !isStored {
		planned = api.Member{ID: uuid.New(), Email: &cells.email, Role: api.RoleStaff}
	}
	if failure := cmp.Or(i.checkRole(planned, cells.role), i.checkPayrollID(planned, cells.payrollID, row.Number)); failure != nil {
		return failure
	}
	if cells.applyTo(&planned).writeAction(result, !isStored) {
		i.writes = append(i.writes, planned)
	}
	if !isStored {
		i.newMemberIDs = append(i.newMemberIDs, planned.ID)
	}
	return nil
}

func (i *memberImporter) checkRole(stored api.Member, role api.Role) *cellError {
	switch {
	case role == "" || role == stored.Role:
		return nil
	case !i.actor.IsAdmin:
		return newCellError(api.ImportErrorCodeAdminRequired, api.ImportColumnRole, string(role), "can be changed only by an admin")
	case stored.IsAdmin:
		return newCellError(api.ImportErrorCodeAdminRoleLocked, api.ImportColumnRole, string(role), "must stay manager for an admin")
	default:
		return nil
	}
}

// checkPayrollID refuses an id that another member holds, or that an earlier row has.
func (i *memberImporter) checkPayrollID(stored api.Member, cell string, rowNumber int) *cellError {
	if cell == "" {
		return nil
	}
	payrollID := resolvePayrollID(cell, stored.PayrollID)
	if i.payrollIDsInUse.IsTaken(stored.PayrollID, payrollID) {
		return newCellError(api.ImportErrorCodePayrollIDTaken, api.ImportColumnPayrollID, payrollID, "must not be another member's")
	}
	return i.payrollIDs.addValue(api.ImportColumnPayrollID, payrollID, rowNumber)
}

func (i *memberImporter) applyPlan(ctx context.Context, tx pgx.Tx, now time.Time) error {
	if len(i.writes) == 0 {
		return nil
	}
	if err := member.Import(ctx, tx, i.actor.OrgID, i.writes, i.language, now); err != nil {
		return err
	}
	return invitation.InviteNewMembers(ctx, tx, i.env, i.actor, i.newMemberIDs, now)
}

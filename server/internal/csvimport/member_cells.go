package csvimport

import (
	"cmp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/csvtable"
	"arrivo/internal/member"
)

const maxPayrollIDLength = 50

var rolesByText = map[string]api.Role{
	"": "", "staff": api.RoleStaff, "employee": api.RoleStaff, "personal": api.RoleStaff, "empleado": api.RoleStaff,
	"manager": api.RoleManager, "encargado": api.RoleManager, "encargada": api.RoleManager, "gerente": api.RoleManager,
}

// memberCells is one row of a member file. An optional field is empty when its cell is.
type memberCells struct {
	email, displayName, firstName, lastName, payrollID string
	role                                               api.Role
	siteIDs                                            []uuid.UUID
}

func readEmail(row tableRow) string { return strings.ToLower(row.Cells[api.ImportColumnEmail]) }

func readPayrollID(row tableRow) string { return collapseSpaces(row.Cells[api.ImportColumnPayrollID]) }

// parseMemberCells returns the row's first fault, with as many fields as it could read.
func parseMemberCells(row tableRow, sites siteIndex) (memberCells, *cellError) {
	cells := memberCells{
		email:       readEmail(row),
		displayName: collapseSpaces(row.Cells[api.ImportColumnName]),
		firstName:   collapseSpaces(row.Cells[api.ImportColumnFirstName]),
		lastName:    collapseSpaces(row.Cells[api.ImportColumnLastName]),
		payrollID:   readPayrollID(row),
	}
	cells.completeNames()

	var emailFailure, roleFailure, sitesFailure *cellError
	if _, err := member.NormalizeEmail(cells.email); err != nil {
		emailFailure = newCellError(api.ImportErrorCodeInvalidEmail, api.ImportColumnEmail, cells.email, "must be an email address")
	}
	roleText := row.Cells[api.ImportColumnRole]
	role, isKnownRole := rolesByText[csvtable.FoldText(roleText)]
	if cells.role = role; !isKnownRole {
		roleFailure = newCellError(api.ImportErrorCodeInvalidRole, api.ImportColumnRole, roleText, "must be staff or manager")
	}
	cells.siteIDs, sitesFailure = sites.resolveSiteList(row.Cells[api.ImportColumnSites], siteListSeparators)

	return cells, cmp.Or(
		requireText(api.ImportColumnEmail, cells.email),
		emailFailure,
		requireText(api.ImportColumnName, cells.displayName),
		checkLength(api.ImportColumnName, cells.displayName, maxNameLength),
		checkLength(api.ImportColumnFirstName, cells.firstName, maxNameLength),
		checkLength(api.ImportColumnLastName, cells.lastName, maxNameLength),
		checkLength(api.ImportColumnPayrollID, cells.payrollID, maxPayrollIDLength),
		roleFailure,
		sitesFailure,
	)
}

// completeNames handles files that split the name. Beside a last name, "name" or "nombre" may hold only the first name.
func (c *memberCells) completeNames() {
	if c.firstName == "" && c.lastName != "" && !strings.Contains(strings.ToLower(c.displayName), strings.ToLower(c.lastName)) {
		c.firstName, c.displayName = c.displayName, ""
	}
	c.displayName = cmp.Or(c.displayName, strings.TrimSpace(c.firstName+" "+c.lastName))
}

// applyTo copies the non-empty cells into planned. Sites are added and never removed.
func (c *memberCells) applyTo(planned *api.Member) changeSet {
	var changes changeSet
	setField(&changes, api.ImportColumnName, &planned.DisplayName, c.displayName)
	setField(&changes, api.ImportColumnFirstName, &planned.FirstName, cmp.Or(c.firstName, planned.FirstName))
	setField(&changes, api.ImportColumnLastName, &planned.LastName, cmp.Or(c.lastName, planned.LastName))
	setField(&changes, api.ImportColumnRole, &planned.Role, cmp.Or(c.role, planned.Role))
	setField(&changes, api.ImportColumnPayrollID, &planned.PayrollID, resolvePayrollID(c.payrollID, planned.PayrollID))
	storedSiteCount := len(planned.SiteIds)
	for _, siteID := range c.siteIDs {
		if !slices.Contains(planned.SiteIds, siteID) {
			planned.SiteIds = append(planned.SiteIds, siteID)
		}
	}
	if len(planned.SiteIds) > storedSiteCount {
		changes = append(changes, api.ImportColumnSites)
	}
	return changes
}

// resolvePayrollID keeps storedID for an empty cell, and for one from which a spreadsheet has dropped its leading zeros.
func resolvePayrollID(cell, storedID string) string {
	if cell == "" || cell == strings.TrimLeft(storedID, "0") {
		return storedID
	}
	return cell
}

package demo

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/calendar"
	"arrivo/internal/identity"
	"arrivo/internal/member"
	"arrivo/internal/organization"
	"arrivo/internal/payperiod"
	"arrivo/internal/site"
)

const (
	timezone      = "America/New_York"
	daysPerPeriod = 14
	// pastPeriodCount is the number of complete pay periods in the history.
	pastPeriodCount = 3
)

// company is the demo organization while it is seeded.
type company struct {
	*timeline
	org         organization.Organization
	emailDomain string
	// monday starts both the current week and the current pay period.
	monday      calendar.Date
	sitesByName map[string]api.Site
	// employees is keyed by first name.
	employees map[string]*employee
}

type employee struct {
	profile
	actor identity.Actor
	site  api.Site
}

// seedDemo creates an organization with six weeks of history. The history runs through the server's own use cases,
// so its flags, revisions, notices and snapshots are those that real use leaves.
func seedDemo(ctx context.Context, env *app.Environment, emailDomain string) (uuid.UUID, error) {
	c, err := seedCompany(ctx, env, emailDomain)
	if err != nil {
		return uuid.Nil, err
	}
	return c.org.ID, nil
}

func seedCompany(ctx context.Context, env *app.Environment, emailDomain string) (*company, error) {
	c := &company{timeline: newTimeline(env), emailDomain: emailDomain, sitesByName: map[string]api.Site{}, employees: map[string]*employee{}}
	if err := pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error { return c.createOrganization(ctx, tx) }); err != nil {
		return nil, err
	}
	if err := c.planShifts(ctx); err != nil {
		return nil, err
	}
	c.planRequests()
	c.planPayroll()
	if err := c.runSteps(ctx); err != nil {
		return nil, err
	}
	_, err := env.Pool.Exec(ctx, `UPDATE notifications SET read_at = created_at + interval '1 hour'
		WHERE created_at < $2 AND member_id IN (SELECT id FROM members WHERE org_id = $1)`, c.org.ID, c.getTime(-5, 0))
	return c, err
}

func (c *company) createOrganization(ctx context.Context, tx pgx.Tx) error {
	location, err := calendar.LoadLocation(timezone)
	if err != nil {
		return err
	}
	c.monday = calendar.FindWeek(calendar.GetDate(c.now, location), time.Monday).Start
	createdAt := calendar.GetDayStart(c.getHistoryStart(), location)
	input := organization.Input{Name: "Harbor Logistics", Timezone: timezone, PayPeriodKind: payperiod.Biweekly, PayPeriodAnchor: c.monday}
	if c.org, err = organization.Create(ctx, tx, input, createdAt); err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `UPDATE organizations SET overtime_rule = 'weekly', payroll_company_code = 'HBL',
		regular_earning_code = 'REG', overtime_earning_code = 'OT', double_time_earning_code = 'DT' WHERE id = $1`, c.org.ID)
	if err != nil {
		return err
	}
	for _, siteInput := range demoSites {
		if c.sitesByName[siteInput.Name], err = site.Create(ctx, tx, c.org.ID, siteInput, nil, createdAt); err != nil {
			return err
		}
	}
	for index, person := range demoProfiles {
		if err := c.createEmployee(ctx, tx, person, fmt.Sprintf("%04d", 100+index)); err != nil {
			return fmt.Errorf("create member %s: %w", person.firstName, err)
		}
	}
	return nil
}

func (c *company) createEmployee(ctx context.Context, tx pgx.Tx, person profile, payrollID string) error {
	actor, role := identity.Actor{MemberID: uuid.New(), OrgID: c.org.ID, IsManager: person.isAdmin, IsAdmin: person.isAdmin}, api.RoleStaff
	if actor.IsManager {
		role = api.RoleManager
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO members (id, org_id, email, display_name, first_name, last_name, payroll_id, role, is_admin, status, created_at)
		VALUES ($1, $2, $3, $4::text || ' ' || $5::text, $4, $5, $6, $7, $8, 'active', $9)`,
		actor.MemberID, c.org.ID, formatEmail(person.firstName, c.emailDomain),
		person.firstName, person.lastName, payrollID, role, actor.IsAdmin, c.org.CreatedAt)
	if err != nil {
		return err
	}
	for _, siteName := range person.siteNames {
		if err := member.AssignSite(ctx, tx, c.org.ID, actor.MemberID, c.sitesByName[siteName].ID); err != nil {
			return err
		}
	}
	created := &employee{profile: person, actor: actor, site: c.sitesByName[person.siteNames[0]]}
	c.employees[person.firstName] = created
	return c.createSchedule(ctx, tx, created)
}

func formatEmail(firstName, emailDomain string) string {
	return strings.ToLower(firstName) + "@" + emailDomain
}

func (c *company) getHistoryStart() calendar.Date {
	return c.monday.AddDays(-pastPeriodCount * daysPerPeriod)
}

// getTime returns the instant of timeOfDay on the date dayOffset days from this week's Monday.
func (c *company) getTime(dayOffset int, timeOfDay time.Duration) time.Time {
	return calendar.ResolveLocalTime(c.monday.AddDays(dayOffset), int(timeOfDay.Minutes()), c.org.Location)
}

package demo

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/app"
	"arrivo/internal/calendar"
	"arrivo/internal/invitation"
	"arrivo/internal/organization"
	"arrivo/internal/payperiod"
)

// seedEmpty does what `arrivo create-organization` does: Dana is invited as the admin, and nothing else exists.
func seedEmpty(ctx context.Context, env *app.Environment, emailDomain string) (uuid.UUID, error) {
	adminInvitation, err := invitation.CreateOrganization(ctx, env, organization.Input{
		Name:            "Harbor Logistics",
		Timezone:        "America/New_York",
		PayPeriodKind:   payperiod.Biweekly,
		PayPeriodAnchor: calendar.MustParseDate("2027-02-01"),
	}, invitation.Admin{Email: "dana@" + emailDomain, DisplayName: "Dana Ortiz"})
	return adminInvitation.OrgID, err
}

// seedBasic adds two sites, and the staff Maya and Luis, who are assigned to both and scheduled at the depot from
// 08:00 to 16:30 on weekdays. There is no history.
func seedBasic(ctx context.Context, env *app.Environment, emailDomain string) (uuid.UUID, error) {
	orgID, err := seedEmpty(ctx, env, emailDomain)
	if err != nil {
		return uuid.Nil, err
	}
	_, err = env.Pool.Exec(ctx, `
		WITH new_sites AS (
			INSERT INTO sites (id, org_id, name, address_text, lat, lng, radius_m, created_at)
			VALUES (gen_random_uuid(), @orgID, 'Riverside Depot', '12 River Road', 40.7205, -74.0112, 150, @now),
				(gen_random_uuid(), @orgID, 'North Yard', '80 North Avenue', 40.7398, -74.0021, 200, @now)
			RETURNING id, name
		), new_members AS (
			INSERT INTO members (id, org_id, email, display_name, first_name, last_name, payroll_id, role, status, created_at)
			VALUES (gen_random_uuid(), @orgID, 'maya@' || @emailDomain, 'Maya Chen', 'Maya', 'Chen', '0101', 'staff', 'active', @now),
				(gen_random_uuid(), @orgID, 'luis@' || @emailDomain, 'Luis Romero', 'Luis', 'Romero', '0102', 'staff', 'active', @now)
			RETURNING id
		), assignments AS (
			INSERT INTO member_sites (member_id, site_id) SELECT new_members.id, new_sites.id FROM new_members, new_sites
		)
		INSERT INTO schedule_days (id, org_id, member_id, weekday, start_minute, end_minute, site_id)
		SELECT gen_random_uuid(), @orgID, new_members.id, weekday, 480, 990, new_sites.id
		FROM new_members, new_sites, generate_series(1, 5) AS weekday
		WHERE new_sites.name = 'Riverside Depot'`,
		pgx.NamedArgs{"orgID": orgID, "emailDomain": emailDomain, "now": env.Now()})
	return orgID, err
}

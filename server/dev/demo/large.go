package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/app"
)

const (
	largeMemberCount = 5000
	largeSiteCount   = 25
	// crewShiftAge is how long ago the current shift of the generated members started.
	crewShiftAge = 2 * time.Hour
)

// insertCrewSQL fills the organization up to @siteCount sites and @memberCount members, each with a site and a weekly
// schedule, and returns the ids of the new members.
const insertCrewSQL = `
	WITH new_sites AS (
		INSERT INTO sites (id, org_id, name, address_text, lat, lng, radius_m, created_at)
		SELECT gen_random_uuid(), @orgID, format('Hub %s', to_char(number, 'FM00')), format('%s Commerce Street', number * 10),
			40.60 + number / 5 * 0.02, -73.98 + number % 5 * 0.02, 150, @createdAt
		FROM generate_series(1, @siteCount - (SELECT count(*) FROM sites WHERE org_id = @orgID)) AS number
		RETURNING id
	), crew AS MATERIALIZED (
		SELECT gen_random_uuid() AS id, number, site_ids[1 + number % cardinality(site_ids)] AS site_id,
			first_names[1 + number % cardinality(first_names)] AS first_name,
			last_names[1 + number % cardinality(last_names)] AS last_name
		FROM generate_series(1, @memberCount - (SELECT count(*) FROM members WHERE org_id = @orgID)) AS number,
			(SELECT array_agg(id) AS site_ids, @firstNames::text[] AS first_names, @lastNames::text[] AS last_names FROM new_sites) AS choices
	), assignments AS (
		INSERT INTO member_sites (member_id, site_id) SELECT id, site_id FROM crew
	), schedules AS (
		INSERT INTO schedule_days (id, org_id, member_id, weekday, start_minute, end_minute, site_id)
		SELECT gen_random_uuid(), @orgID, id, weekday, 480, 990, site_id FROM crew, generate_series(1, 5) AS weekday
	)
	INSERT INTO members (id, org_id, email, display_name, first_name, last_name, payroll_id, role, status, created_at)
	SELECT id, @orgID, format('member%s@%s', number, @emailDomain::text), first_name || ' ' || last_name, first_name, last_name,
		(1000 + number)::text, 'staff', 'active', @createdAt
	FROM crew
	RETURNING id`

// insertHistorySQL gives @memberIDs a closed entry for each weekly shift from @firstDate to @lastDate.
const insertHistorySQL = `
	INSERT INTO time_entries (id, org_id, member_id, site_id, start_at, end_at, work_date, source, state, unpaid_break_minutes)
	SELECT gen_random_uuid(), org_id, member_id, site_id,
		(day + make_interval(mins => start_minute - 8 + (random() * 12)::integer)) AT TIME ZONE @timezone,
		(day + make_interval(mins => end_minute - 3 + (random() * 12)::integer)) AT TIME ZONE @timezone,
		day, 'auto', 'closed', 30
	FROM schedule_days
	JOIN generate_series(@firstDate::date::timestamp, @lastDate::date::timestamp, '1 day') AS day ON extract(dow FROM day) = weekday
	WHERE member_id = ANY(@memberIDs)`

const insertOpenEntriesSQL = `
	INSERT INTO time_entries (id, org_id, member_id, site_id, start_at, work_date, source, state)
	SELECT gen_random_uuid(), @orgID, member_id, site_id,
		@start::timestamptz + make_interval(mins => (random() * 12)::integer), @workDate, 'auto', 'open'
	FROM member_sites
	WHERE member_id = ANY(@memberIDs)`

// The two counts are coprime, so the generated members get many different names.
var (
	firstNames = []string{
		"Aisha", "Andrés", "Ben", "Camila", "Chloe", "Daniel", "Elena", "Farid", "Gloria", "Hana", "Ivan", "Jamal", "José", "Karen", "Leo", "Mei",
		"Nadia", "Omar", "Paula", "Quinn", "Rosa", "Stefan", "Tariq", "Uma", "Victor", "Wendy", "Xavier", "Yuki", "Zoë", "Marcus", "Inés",
	}
	lastNames = []string{
		"Adams", "Álvarez", "Brooks", "Castillo", "Dubois", "Evans", "Fischer", "García", "Hughes", "Ibrahim", "Jensen", "Kim", "Lopez",
		"Müller", "Nguyen", "O'Brien", "Patel", "Quiñones", "Rossi", "Silva", "Tanaka", "Underwood", "Vargas", "Walker", "Xu", "Young",
		"Zielinski", "Abara", "Bianchi", "Cohen", "Diallo", "Eriksen", "Fernández-Castellanos", "Gupta", "Hassan", "Ito", "Johnson",
	}
)

// seedLarge is the demo organization at the largest supported size. The generated members have entries since the start of
// the previous pay period. Of every ten, about six are on shift and one more is due.
func seedLarge(ctx context.Context, env *app.Environment, emailDomain string) (uuid.UUID, error) {
	c, err := seedCompany(ctx, env, emailDomain)
	if err != nil {
		return uuid.Nil, err
	}
	if err := pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error { return c.insertCrew(ctx, tx) }); err != nil {
		return uuid.Nil, fmt.Errorf("insert generated members: %w", err)
	}
	// Autovacuum would take up to a minute to replace the statistics of the small tables.
	_, err = env.Pool.Exec(ctx, `ANALYZE members, sites, member_sites, schedule_days, time_entries, work_date_changes`)
	return c.org.ID, err
}

func (c *company) insertCrew(ctx context.Context, tx pgx.Tx) error {
	rows, err := tx.Query(ctx, insertCrewSQL, pgx.NamedArgs{
		"orgID": c.org.ID, "createdAt": c.org.CreatedAt, "emailDomain": c.emailDomain,
		"siteCount": largeSiteCount, "memberCount": largeMemberCount, "firstNames": firstNames, "lastNames": lastNames,
	})
	if err != nil {
		return err
	}
	memberIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return err
	}
	start := c.now.Add(-crewShiftAge).Truncate(shiftStartInterval)
	workDate := c.org.GetDate(start)
	_, err = tx.Exec(ctx, insertHistorySQL, pgx.NamedArgs{
		"memberIDs": memberIDs, "timezone": timezone, "firstDate": c.monday.AddDays(-daysPerPeriod), "lastDate": workDate.AddDays(-1),
	})
	if err != nil {
		return err
	}
	if err := scheduleDatedShift(ctx, tx, c.org, memberIDs[:len(memberIDs)*7/10], start, 8*time.Hour); err != nil {
		return err
	}
	_, err = tx.Exec(ctx, insertOpenEntriesSQL, pgx.NamedArgs{
		"orgID": c.org.ID, "memberIDs": memberIDs[:len(memberIDs)*6/10], "start": start, "workDate": workDate,
	})
	return err
}

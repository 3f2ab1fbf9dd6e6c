package migrations_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
)

// insertReturnedMember stores a member who was invited on January 4, removed on February 2, and invited on February 17 and 19.
const insertReturnedMember = insertMember + `
	UPDATE members SET removed_at = '2027-02-02 17:00Z';
	INSERT INTO invitations (id, org_id, member_id, role, status, created_at, expires_at)
	SELECT gen_random_uuid(), org_id, id, 'staff', 'accepted', invited_at, invited_at + interval '14 days'
	FROM members, unnest('{2027-01-04 09:00Z, 2027-02-17 09:00Z, 2027-02-19 09:00Z}'::timestamptz[]) AS invited_at;`

func queryStrings(t *testing.T, pool *pgxpool.Pool, query string) []string {
	t.Helper()
	rows, err := pool.Query(t.Context(), query)
	require.NoError(t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return values
}

func TestReturnOfVersion9BecomesAMembershipGap(t *testing.T) {
	t.Parallel()

	pool := upgradeFrom(t, 9, insertReturnedMember)

	actual := queryStrings(t, pool, `SELECT concat(removed_at AT TIME ZONE 'UTC', '/', returned_at AT TIME ZONE 'UTC') FROM membership_gaps`)
	require.Equal(t, []string{"2027-02-02 17:00:00/2027-02-17 09:00:00"}, actual)
}

func TestClosedPeriodsOfVersion9InAMembershipGapAreMarkedAsChanged(t *testing.T) {
	t.Parallel()

	pool := upgradeFrom(t, 9, insertReturnedMember+`
		INSERT INTO payroll_periods (id, org_id, sequence_number, period_start, period_end, timezone, week_start_day,
			overtime_rule, weekly_overtime_threshold_minutes, exempt_member_ids, closed_by, closed_at)
		SELECT gen_random_uuid(), org_id, week, date '2027-01-25' + 7 * week, date '2027-01-31' + 7 * week, 'UTC', 1,
			'none', 2400, '{}', id, now()
		FROM members, generate_series(0, 4) AS week`)

	actual := queryStrings(t, pool, `SELECT work_date::text FROM work_date_changes ORDER BY work_date`)
	require.Equal(t, []string{"2027-02-01", "2027-02-08", "2027-02-15"}, actual)
}

package migrations_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/calendar"
	"arrivo/internal/organization"
	"arrivo/internal/schedule"
)

func TestScheduleOfVersion9KeepsItsShifts(t *testing.T) {
	t.Parallel()
	pool := upgradeFrom(t, 9, insertMember+`
		INSERT INTO schedule_days (id, org_id, member_id, weekday, date, start_minute, end_minute)
		SELECT gen_random_uuid(), org_id, id, day.*
		FROM members, (VALUES (1, NULL::date, 480, 960), (NULL, '2026-01-12', 600, 720), (NULL, '2026-01-19', NULL, NULL)) AS day;
		INSERT INTO time_off_requests (id, org_id, member_id, start_date, end_date, type, state, created_at)
		SELECT gen_random_uuid(), org_id, id, '2026-01-12', '2026-01-19', 'sick', 'approved', now() FROM members`)
	var orgID, memberID uuid.UUID
	require.NoError(t, pool.QueryRow(t.Context(), `SELECT org_id, id FROM members`).Scan(&orgID, &memberID))
	org, err := organization.Get(t.Context(), pool, orgID)
	require.NoError(t, err)
	dates := calendar.Range{Start: calendar.MustParseDate("2026-01-05"), End: calendar.MustParseDate("2026-01-26")}

	shifts, err := schedule.ListMemberShifts(t.Context(), pool, org, memberID, dates)

	require.NoError(t, err)
	var actual []string
	for _, shift := range shifts {
		actual = append(actual, shift.Start.Format("01-02 15:04")+"/"+shift.End.Format("15:04")+"/"+shift.TimeOffType)
	}
	require.Equal(t, []string{"01-05 08:00/16:00/", "01-12 10:00/12:00/sick", "01-26 08:00/16:00/"}, actual)
}

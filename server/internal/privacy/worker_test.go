package privacy_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"arrivo/internal/servertest"
)

func runRetentionJob(s *servertest.Server) {
	s.StartJobs()
	s.WaitUntil(func() bool {
		return s.QueryInt(`SELECT count(*) FROM river_job WHERE kind = 'erase_expired_coordinates' AND state = 'completed'`) > 0
	})
}

func TestRetentionJobErasesOnlyCoordinatesOlderThanNinetyDays(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	earlierStaff, laterStaff := s.CreateStaff(), s.CreateStaff()
	clockIn(t, s, earlierStaff)
	s.Clock.Advance(2 * time.Minute)
	clockIn(t, s, laterStaff)
	s.Clock.Advance(90*24*time.Hour - time.Minute)

	runRetentionJob(s)

	require.Zero(t, countRowsWithCoordinates(s, earlierStaff))
	require.Equal(t, 2, countRowsWithCoordinates(s, laterStaff))
}

func TestRetentionJobErasesMoreThanOneBatch(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()
	s.Exec(`INSERT INTO punch_events (member_id, device_event_id, device_id, kind, at, trigger, lat, lng, status, received_at)
		SELECT $1, gen_random_uuid(), '', 'in', $2, 'manual', 40.7, -74, 'applied', $2 FROM generate_series(1, 2500)`,
		staff.ID, s.ParseTime("2026-01-05 08:00"))

	runRetentionJob(s)

	require.Zero(t, countRowsWithCoordinates(s, staff))
}

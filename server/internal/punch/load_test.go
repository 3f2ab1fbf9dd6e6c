package punch_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arrivo/internal/servertest"
)

func TestPunchFindsTargetEntryThatIsDaysOlder(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	device.server.SetTime("2027-02-05 17:00")
	oldIn := device.newIn(manual, "2027-02-01 08:00")
	device.sendPunches(oldIn)
	device.sendShift(manual, "2027-02-05 08:00", "2027-02-05 12:00")

	response := device.sendPunches(device.newOut(manual, "2027-02-05 16:00", oldIn))

	assert.Equal(t, []string{"conflict entry_too_long"}, formatResults(response))
}

func TestClockInFindsOverlapWithLongestEntry(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	device.server.SetTime("2027-02-05 17:00")
	device.sendShift(manual, "2027-02-01 08:00", "2027-02-02 08:00")
	device.sendShift(manual, "2027-02-05 08:00", "2027-02-05 12:00")

	response := device.sendPunches(device.newIn(manual, "2027-02-02 07:59"))

	assert.Equal(t, []string{"conflict entry_overlap"}, formatResults(response))
}

func TestEntryIDHoldsTimeOfClockIn(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.newIn(manual, "08:00")

	response := device.sendPunches(in)

	require.Len(t, response.Entries, 1)
	seconds, _ := response.Entries[0].ID.Time().UnixTime()
	assert.Equal(t, in.At.Unix(), seconds)
}

func TestPlansForSmallTablesUseIndexes(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	device.sendShift(geofence, "08:00", "09:00")
	device.server.Exec(`ANALYZE`)
	expectedScanCount := countSequentialScans(device.server, 2)

	device.sendShift(geofence, "10:00", "11:00")

	assert.Equal(t, expectedScanCount, countSequentialScans(device.server, 4))
}

// countSequentialScans waits until the statistics cover punchCount punches. A backend reports its own when it exits.
func countSequentialScans(server *servertest.Server, punchCount int) int {
	server.Pool.Reset()
	server.WaitUntil(func() bool {
		return server.QueryInt(`SELECT n_tup_ins FROM pg_stat_user_tables WHERE relname = 'punch_events'`) == punchCount
	})
	return server.QueryInt(`SELECT sum(seq_scan)::integer FROM pg_stat_user_tables WHERE relname IN ('punch_events', 'time_entries')`)
}

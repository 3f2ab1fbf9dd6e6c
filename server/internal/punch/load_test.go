package punch_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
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

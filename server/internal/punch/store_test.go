package punch_test

import (
	"math"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

func TestStoredCoordinatesAreExact(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.newIn(manual, "08:00")
	in.Lat, in.Lng = new(math.SmallestNonzeroFloat64), new(math.Nextafter(-74, 0))

	device.sendPunches(in)

	entry := device.getOnlyEntry()
	assert.Equal(t, []*float64{in.Lat, in.Lng}, []*float64{entry.ClockInLat, entry.ClockInLng})
}

func TestStoredDeviceIDIsExact(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	deviceID := "'\"\\u0000 <é> \u2028 😀"

	device.Post("/punches", api.PunchBatch{DeviceID: deviceID, SentAt: device.server.Clock.Now(), Punches: []api.Punch{device.newIn(manual, "08:00")}})

	assert.Equal(t, 1, device.server.QueryInt(`SELECT count(*) FROM punch_events WHERE device_id = $1`, deviceID))
}

func TestPunchNeverOverwritesAddedEntryWithTheSameID(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.newIn(manual, "08:00")
	device.sendPunches(in, device.newOut(manual, "16:00", in))
	// What remains is an entry that a manager could have added, with the id that `in` derives.
	device.server.Exec(`DELETE FROM punch_events`)
	device.server.Exec(`UPDATE time_entries SET device_event_id = NULL, start_at = start_at - interval '9 hours', end_at = start_at`)
	expected := device.getOnlyEntry()

	response := device.postPunches(device.server.Clock.Now(), in)

	servertest.RequireStatus(t, response, http.StatusInternalServerError)
	assert.Equal(t, expected, device.getOnlyEntry())
}

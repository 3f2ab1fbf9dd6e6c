package punch_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

const (
	maxBatchSize = 500
	entriesPath  = "/entries?from=2026-10-01&to=2027-03-31"

	manual   = api.PunchTriggerManual
	geofence = api.PunchTriggerGeofence
)

// testDevice is the phone of a staff member who is scheduled at the depot on Mondays from 08:00 to 16:00.
type testDevice struct {
	*servertest.Member
	t      *testing.T
	server *servertest.Server
	depot  servertest.Site
}

func newTestDevice(t *testing.T) *testDevice {
	t.Helper()
	return createDevice(t, servertest.New(t))
}

func createDevice(t *testing.T, server *servertest.Server) *testDevice {
	t.Helper()
	staff := server.CreateStaff()
	depot := server.CreateSite("Depot", staff)
	staff.CreateScheduleDay(time.Monday, "08:00", "16:00", &depot.ID)
	return &testDevice{Member: staff, t: t, server: server, depot: depot}
}

// createColleague returns the phone of another staff member of the same organization, who has no schedule.
func (d *testDevice) createColleague() *testDevice {
	return &testDevice{Member: d.server.CreateStaff(), t: d.t, server: d.server, depot: d.depot}
}

// parseTime reads a local time. One without a date lies on Monday 2027-02-01.
func (d *testDevice) parseTime(localTime string) time.Time {
	if !strings.Contains(localTime, " ") {
		localTime = "2027-02-01 " + localTime
	}
	return d.server.ParseTime(localTime)
}

// newIn returns an `in` from the center of the depot.
func (d *testDevice) newIn(trigger api.PunchTrigger, localTime string) api.Punch {
	return api.Punch{
		DeviceEventID: uuid.New(), Kind: api.PunchKindIn, Trigger: trigger, At: d.parseTime(localTime),
		SiteID: &d.depot.ID, Lat: &d.depot.Lat, Lng: &d.depot.Lng, AccuracyM: new(15.0),
	}
}

func (d *testDevice) newOut(trigger api.PunchTrigger, localTime string, target api.Punch) api.Punch {
	punch := d.newPunch(api.PunchKindOut, localTime, target)
	punch.Trigger = trigger
	return punch
}

// newPunch returns a manual punch that names target.
func (d *testDevice) newPunch(kind api.PunchKind, localTime string, target api.Punch) api.Punch {
	return api.Punch{DeviceEventID: uuid.New(), Kind: kind, Trigger: manual, At: d.parseTime(localTime), TargetEventID: &target.DeviceEventID}
}

func (d *testDevice) postPunches(sentAt time.Time, punches ...api.Punch) servertest.Response {
	return d.Post("/punches", api.PunchBatch{DeviceID: "test-device", SentAt: sentAt, Punches: append([]api.Punch{}, punches...)})
}

func (d *testDevice) sendPunches(punches ...api.Punch) api.PunchBatchResult {
	d.t.Helper()
	return servertest.RequireJSON[api.PunchBatchResult](d.t, d.postPunches(d.server.Clock.Now(), punches...))
}

// sendShift sends an `in` and its `out`, and returns the `in`.
func (d *testDevice) sendShift(trigger api.PunchTrigger, start, end string) api.Punch {
	d.t.Helper()
	in := d.newIn(trigger, start)
	d.sendPunches(in, d.newOut(trigger, end, in))
	return in
}

func (d *testDevice) listEntries() []api.TimeEntry {
	d.t.Helper()
	return servertest.RequireJSON[api.TimeEntryList](d.t, d.Get(entriesPath)).Items
}

func (d *testDevice) getOnlyEntry() api.TimeEntry {
	d.t.Helper()
	entries := d.listEntries()
	require.Len(d.t, entries, 1)
	return entries[0]
}

func (d *testDevice) countStoredCoordinates() int {
	return d.server.QueryInt(`SELECT (SELECT count(lat) FROM punch_events) + (SELECT count(clock_in_lat) FROM time_entries)`)
}

// formatResults returns each result as "status" or "status code".
func formatResults(response api.PunchBatchResult) []string {
	formatted := make([]string, len(response.Results))
	for index, result := range response.Results {
		formatted[index] = string(result.Status)
		if result.Code != nil {
			formatted[index] += " " + *result.Code
		}
	}
	return formatted
}

package punch_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

const metersPerDegreeOfLatitude = 111_195

func TestOrdinaryAutomaticShiftHasNoFlags(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)

	device.sendShift(geofence, "07:58", "16:03")

	entry := device.getOnlyEntry()
	assert.Empty(t, entry.Flags)
	assert.Equal(t, api.EntrySourceAuto, entry.Source)
	assert.Equal(t, new("Depot"), entry.SiteName)
	assert.Equal(t, &device.depot.Lat, entry.ClockInLat)
}

func TestClockInFlags(t *testing.T) {
	t.Parallel()
	moveNorth := func(distanceM float64) func(*api.Punch) {
		return func(in *api.Punch) { in.Lat = new(*in.Lat + distanceM/metersPerDegreeOfLatitude) }
	}
	for name, test := range map[string]struct {
		change        func(*api.Punch)
		expectedFlags []api.EntryFlag
	}{
		"3 km from the site":          {moveNorth(3000), []api.EntryFlag{api.EntryFlagOffSite}},
		"within radius plus accuracy": {moveNorth(164), nil},
		"past radius plus accuracy":   {moveNorth(166), []api.EntryFlag{api.EntryFlagOffSite}},
		"no site":                     {func(in *api.Punch) { in.SiteID = nil }, nil},
		"no position":                 {func(in *api.Punch) { in.Lat, in.Lng = nil, nil }, []api.EntryFlag{api.EntryFlagNoLocation}},
		"latitude without longitude":  {func(in *api.Punch) { in.Lng = nil }, []api.EntryFlag{api.EntryFlagNoLocation}},
		"mocked position":             {func(in *api.Punch) { in.IsMocked = new(true) }, []api.EntryFlag{api.EntryFlagMockLocation}},
		"2 minutes ahead":             {func(in *api.Punch) { in.At = in.At.Add(2 * time.Minute) }, nil},
		"over 2 minutes ahead":        {func(in *api.Punch) { in.At = in.At.Add(121 * time.Second) }, []api.EntryFlag{api.EntryFlagClockSkew}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			device := newTestDevice(t)
			in := device.newIn(manual, "18:00")
			test.change(&in)

			device.sendPunches(in)

			assert.ElementsMatch(t, test.expectedFlags, device.getOnlyEntry().Flags)
		})
	}
}

func TestPhoneClockSetBackKeepsItsTimeAndIsFlagged(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	device.server.SetTime("2027-02-01 08:40")
	in := device.newIn(manual, "08:00")

	entry := servertest.RequireJSON[api.PunchBatchResult](t, device.postPunches(in.At, in)).Entries[0]

	assert.Equal(t, in.At, entry.Start)
	assert.Equal(t, []api.EntryFlag{api.EntryFlagClockSkew}, entry.Flags)
}

func TestOnlyClockInStoresCoordinates(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.newIn(manual, "08:00")
	out := device.newOut(manual, "16:00", in)
	out.Lat, out.Lng = in.Lat, in.Lng

	device.sendPunches(in, out)

	assert.Zero(t, device.server.QueryInt(`SELECT count(lat) FROM punch_events WHERE kind <> 'in'`))
}

func TestClockOutFlags(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct {
		trigger       api.PunchTrigger
		start, end    string
		expectedFlags []api.EntryFlag
	}{
		"automatic, 4 minutes":         {geofence, "08:00", "08:04", []api.EntryFlag{api.EntryFlagShortEntry}},
		"automatic, 5 minutes":         {geofence, "08:00", "08:05", nil},
		"manual, 4 minutes":            {manual, "08:00", "08:04", nil},
		"automatic, 60 minutes late":   {geofence, "08:00", "17:00", nil},
		"automatic, 61 minutes late":   {geofence, "08:00", "17:01", []api.EntryFlag{api.EntryFlagLateExit}},
		"manual, 61 minutes late":      {manual, "08:00", "17:01", nil},
		"automatic, on a day off":      {geofence, "2027-01-31 08:00", "2027-01-31 20:00", nil},
		"automatic, on the next day":   {geofence, "2027-01-25 08:00", "2027-01-26 06:00", []api.EntryFlag{api.EntryFlagLateExit}},
		"automatic, after the window":  {geofence, "2027-01-25 19:00", "2027-01-25 21:00", nil},
		"automatic, before the window": {geofence, "04:00", "06:00", nil},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			device := newTestDevice(t)

			device.sendShift(test.trigger, test.start, test.end)

			assert.ElementsMatch(t, test.expectedFlags, device.getOnlyEntry().Flags)
		})
	}
}

func TestLateExitCountsAndAsksForReview(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)

	device.sendShift(geofence, "08:00", "17:30")

	entry := device.getOnlyEntry()
	assert.Equal(t, 570, entry.WorkedMinutes)
	assert.Equal(t, &api.EntryConflict{Reason: "late_exit"}, entry.Conflict)
}

func TestStayThroughSplitShiftIsNotLate(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	device.CreateScheduleDay(time.Monday, "19:00", "22:00", nil)

	device.sendShift(geofence, "2027-01-25 08:00", "2027-01-25 22:10")

	assert.Empty(t, device.getOnlyEntry().Flags)
}

func TestExitDuringNextDaysShiftIsLate(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	device.CreateScheduleDay(time.Tuesday, "06:00", "14:00", nil)

	device.sendShift(geofence, "2027-01-25 08:00", "2027-01-26 06:30")

	assert.Equal(t, []api.EntryFlag{api.EntryFlagLateExit}, device.getOnlyEntry().Flags)
}

func TestAutomaticClockInDuringTimeOffIsFlaggedWithoutCoordinates(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	device.CreateApprovedTimeOff("2027-02-01", "2027-02-01")

	device.sendPunches(device.newIn(geofence, "08:00"))

	assert.Equal(t, []api.EntryFlag{api.EntryFlagDuringTimeOff}, device.getOnlyEntry().Flags)
	assert.Zero(t, device.countStoredCoordinates())
}

func TestTimeOffFollowsStartDateOfOvernightShift(t *testing.T) {
	t.Parallel()
	for timeOffDate, expectedFlags := range map[string][]api.EntryFlag{
		"2027-01-31": {api.EntryFlagDuringTimeOff},
		"2027-02-01": nil,
	} {
		t.Run(timeOffDate, func(t *testing.T) {
			t.Parallel()
			device := newTestDevice(t)
			device.CreateScheduleDay(time.Sunday, "20:00", "02:00", nil)
			device.CreateApprovedTimeOff(timeOffDate, timeOffDate)

			device.sendPunches(device.newIn(geofence, "00:15"))

			assert.ElementsMatch(t, expectedFlags, device.getOnlyEntry().Flags)
		})
	}
}

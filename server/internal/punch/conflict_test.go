package punch_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

// correctEnd has a manager set the end of the member's only entry.
func correctEnd(device *testDevice, end string) {
	entry := device.getOnlyEntry()
	update := api.EntryUpdate{Version: entry.Version, Start: entry.Start, End: device.parseTime(end), Breaks: []api.BreakInput{}, Reason: "Stayed to lock up."}
	servertest.RequireJSON[api.TimeEntry](device.t, device.server.CreateManager().Put("/entries/"+entry.ID.String(), update))
}

func TestQueuedOutKeepsCorrectedEndAndReportsItsOwn(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.newIn(geofence, "08:00")
	device.sendPunches(in)
	correctEnd(device, "16:30")

	response := device.sendPunches(device.newOut(geofence, "16:00", in))

	assert.Equal(t, []string{"conflict entry_corrected"}, formatResults(response))
	entry := device.getOnlyEntry()
	assert.Equal(t, 510, entry.WorkedMinutes)
	assert.Equal(t, api.SyncStateConflict, entry.SyncState)
	assert.Equal(t, &api.EntryConflict{Reason: "entry_corrected", ReportedEnd: new(device.parseTime("16:00"))}, entry.Conflict)
}

func TestBreaksAndUndosLeaveCorrectedEntry(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.newIn(geofence, "08:00")
	out := device.newOut(geofence, "16:00", in)
	device.sendPunches(in, out)
	correctEnd(device, "16:30")

	response := device.sendPunches(
		device.newPunch(api.PunchKindUndo, "08:05", in),
		device.newPunch(api.PunchKindBreakStart, "12:00", in),
		device.newPunch(api.PunchKindUndo, "16:05", out),
	)

	assert.Equal(t, []string{"conflict entry_corrected", "conflict entry_corrected", "conflict entry_corrected"}, formatResults(response))
	assert.Equal(t, 510, device.getOnlyEntry().WorkedMinutes)
}

func TestOverlappingShiftReportsBothItsTimes(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	device.CreateEntry("2027-02-01 08:00", "2027-02-01 16:00")
	in := device.newIn(manual, "15:00")

	response := device.sendPunches(in, device.newOut(manual, "17:00", in))

	assert.Equal(t, []string{"conflict entry_overlap", "conflict no_entry"}, formatResults(response))
	expected := &api.EntryConflict{Reason: "entry_overlap", ReportedStart: new(device.parseTime("15:00")), ReportedEnd: new(device.parseTime("17:00"))}
	assert.Equal(t, expected, device.getOnlyEntry().Conflict)
}

func TestConflictKeepsVersion(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.sendShift(manual, "08:00", "16:00")
	expectedVersion := device.getOnlyEntry().Version

	response := device.sendPunches(device.newOut(manual, "17:00", in))

	assert.Equal(t, []string{"conflict end_mismatch"}, formatResults(response))
	assert.Equal(t, expectedVersion, device.getOnlyEntry().Version)
}

func TestReplyNamesPendingCorrection(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.sendShift(manual, "08:00", "16:00")
	correction := servertest.RequireJSON[api.CorrectionRequest](t, device.Post("/corrections", api.CorrectionInput{
		ID: uuid.New(), TimeEntryID: new(device.getOnlyEntry().ID), ProposedStart: in.At, ProposedEnd: device.parseTime("17:00"), Reason: "Stayed late.",
	}))

	response := device.sendPunches(device.newOut(manual, "17:00", in))

	assert.Equal(t, &correction.ID, response.Entries[0].PendingCorrectionID)
}

func TestRealClockOutClearsConflictOfTooLongEntry(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.newIn(manual, "2027-01-30 08:00")

	response := device.sendPunches(in, device.newOut(manual, "09:00", in), device.newOut(manual, "2027-01-30 16:00", in))

	assert.Equal(t, []string{"applied", "conflict entry_too_long", "applied"}, formatResults(response))
	assert.Equal(t, api.SyncStateSynced, device.getOnlyEntry().SyncState)
}

func TestOutAfterUndoneClockInIsReported(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.newIn(geofence, "08:00")

	response := device.sendPunches(in, device.newPunch(api.PunchKindUndo, "08:01", in), device.newOut(manual, "16:00", in))

	assert.Equal(t, []string{"applied", "applied", "conflict entry_voided"}, formatResults(response))
}

func TestBreakEndInsideBreakThatClockOutEndedIsReported(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.newIn(manual, "08:00")
	device.sendPunches(in, device.newPunch(api.PunchKindBreakStart, "12:00", in), device.newOut(manual, "16:00", in))

	response := device.sendPunches(device.newPunch(api.PunchKindBreakEnd, "12:30", in))

	assert.Equal(t, []string{"conflict entry_closed"}, formatResults(response))
}

func TestEntryHoldsAtMostFiftyBreaks(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.newIn(manual, "08:00")
	punches := []api.Punch{in}
	for range 50 {
		punches = append(punches, device.newPunch(api.PunchKindBreakStart, "12:00", in), device.newPunch(api.PunchKindBreakEnd, "12:00", in))
	}
	require.Len(t, device.sendPunches(punches...).Entries[0].Breaks, 50)

	response := device.sendPunches(device.newPunch(api.PunchKindBreakStart, "13:00", in))

	assert.Equal(t, []string{"rejected too_many_breaks"}, formatResults(response))
}

package punch_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

func TestUndoErasesCoordinates(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.newIn(geofence, "08:00")
	device.sendPunches(in, device.newIn(geofence, "08:00:01"))
	require.Equal(t, 2, device.countStoredCoordinates())

	device.sendPunches(device.newPunch(api.PunchKindUndo, "08:05", in))

	assert.Zero(t, device.countStoredCoordinates())
}

func TestUndoInSameBatchStoresNoCoordinates(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.newIn(geofence, "08:00")

	device.sendPunches(in, device.newPunch(api.PunchKindUndo, "08:05", in))

	assert.Zero(t, device.countStoredCoordinates())
}

func TestInvalidUndosNameTheirCause(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.newIn(geofence, "08:00")
	manualOut := device.newOut(manual, "08:02", in)
	untargetedUndo := device.newPunch(api.PunchKindUndo, "08:05", in)
	untargetedUndo.TargetEventID = nil
	device.sendPunches(in, manualOut)

	response := device.sendPunches(
		device.newPunch(api.PunchKindUndo, "07:59:59", in),
		device.newPunch(api.PunchKindUndo, "08:10:01", in),
		device.newPunch(api.PunchKindUndo, "08:05", manualOut),
		untargetedUndo,
		device.newPunch(api.PunchKindUndo, "08:05", device.newIn(geofence, "08:00")),
	)

	expected := []string{"rejected undo_expired", "rejected undo_expired", "rejected not_undoable", "rejected not_undoable", "conflict no_entry"}
	assert.Equal(t, expected, formatResults(response))
}

func TestSecondUndoOfExitLeavesLaterClockOut(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.newIn(geofence, "08:00")
	exit := device.newOut(geofence, "12:00", in)
	device.sendPunches(in, exit, device.newPunch(api.PunchKindUndo, "12:01", exit), device.newOut(manual, "12:02", in))

	device.sendPunches(device.newPunch(api.PunchKindUndo, "12:03", exit))

	assert.Equal(t, 242, device.getOnlyEntry().WorkedMinutes)
}

func TestUndoOfLateExitClearsItsFlagAndConflict(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.newIn(geofence, "08:00")
	exit := device.newOut(geofence, "17:30", in)
	device.sendPunches(in, exit)

	device.sendPunches(device.newPunch(api.PunchKindUndo, "17:40", exit))

	entry := device.getOnlyEntry()
	assert.Empty(t, entry.Flags)
	assert.Equal(t, api.SyncStateSynced, entry.SyncState)
}

func TestMemberSeesPendingExit(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.newIn(geofence, "08:00")
	exit := device.newOut(geofence, "17:58:30", in)

	entry := device.sendPunches(in, exit).Entries[0]

	assert.Equal(t, api.EntryStateOpen, entry.State)
	assert.Equal(t, &api.PendingExit{DeviceEventID: exit.DeviceEventID, At: exit.At}, entry.PendingExit)
}

func TestManagerSeesNoTraceOfPendingExit(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	manager, path := device.server.CreateManager(), entriesPath+"&memberId="+device.ID.String()
	in := device.newIn(geofence, "08:00")
	device.sendPunches(in, device.newPunch(api.PunchKindBreakStart, "17:30", in))
	expected := servertest.RequireJSON[api.TimeEntryList](t, manager.Get(path)).Items[0]

	device.sendPunches(device.newOut(geofence, "17:58", in))

	actual := servertest.RequireJSON[api.TimeEntryList](t, manager.Get(path)).Items[0]
	expected.Version = actual.Version
	assert.Equal(t, expected, actual)
}

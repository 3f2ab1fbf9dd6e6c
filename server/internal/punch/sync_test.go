package punch_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/identity"
	"arrivo/internal/punch"
	"arrivo/internal/servertest"
)

func TestResendAfterLostReplyAppliesOnlyNewPunches(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.newIn(manual, "08:00")
	breakStart := device.newPunch(api.PunchKindBreakStart, "12:00", in)
	device.sendPunches(in, breakStart)

	response := device.sendPunches(in, breakStart, device.newOut(manual, "12:30", in))

	assert.Equal(t, []string{"duplicate", "duplicate", "applied"}, formatResults(response))
	assert.Equal(t, 240, device.getOnlyEntry().WorkedMinutes)
}

func TestResendRepeatsStoredConflictAndRejection(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	punches := []api.Punch{device.newOut(manual, "16:00", device.newIn(manual, "08:00")), device.newIn(manual, "2027-02-03 08:00")}
	device.sendPunches(punches...)
	device.server.SetTime("2027-02-03 09:00")

	response := device.sendPunches(punches...)

	assert.Equal(t, []string{"conflict no_entry", "rejected time_out_of_range"}, formatResults(response))
}

func TestDuplicateReturnsItsEntry(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.newIn(manual, "08:00")
	first := device.sendPunches(in)

	second := device.sendPunches(in)

	require.Len(t, second.Entries, 1)
	assert.Equal(t, first.Entries, second.Entries)
}

func TestConcurrentCopiesOfBatchApplyOnce(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.newIn(manual, "08:00")
	out := device.newOut(manual, "16:00", in)

	statuses := make([]string, 5)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = formatResults(device.sendPunches(in, out))[0] })
	}
	group.Wait()

	assert.ElementsMatch(t, []string{"applied", "duplicate", "duplicate", "duplicate", "duplicate"}, statuses)
	assert.Equal(t, 480, device.getOnlyEntry().WorkedMinutes)
}

func TestConcurrentClockInsOpenOneEntry(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)

	var group sync.WaitGroup
	for range 5 {
		group.Go(func() { device.sendPunches(device.newIn(geofence, "08:00")) })
	}
	group.Wait()

	assert.Len(t, device.listEntries(), 1)
}

func TestMembersMayUseTheSameEventID(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	colleague := &testDevice{t: t, server: device.server, Member: device.server.CreateStaff()}
	in := device.newIn(manual, "08:00")
	device.sendPunches(in)

	response := colleague.sendPunches(in)

	assert.Equal(t, []string{"applied"}, formatResults(response))
	assert.NotEqual(t, device.getOnlyEntry().ID, colleague.getOnlyEntry().ID)
}

func TestPunchCannotTargetAnotherMembersEntry(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	colleague := &testDevice{t: t, server: device.server, Member: device.server.CreateStaff()}
	in := device.newIn(manual, "08:00")
	device.sendPunches(in)

	response := colleague.sendPunches(colleague.newOut(manual, "16:00", in))

	assert.Equal(t, []string{"conflict no_entry"}, formatResults(response))
	assert.Equal(t, api.EntryStateOpen, device.getOnlyEntry().State)
}

func TestRejectedPunchIsStoredAndBlocksNoOther(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	foreignIn := device.newIn(manual, "07:00")
	foreignIn.SiteID = new(device.server.CreateOrganization("Other Company").CreateSite("Other Depot").ID)

	response := device.sendPunches(foreignIn, device.newIn(manual, "08:00"))

	assert.Equal(t, []string{"rejected unknown_site", "applied"}, formatResults(response))
	assert.Equal(t, 2, device.server.QueryInt(`SELECT count(*) FROM punch_events`))
}

func TestPunchTimeLimits(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)

	response := device.sendPunches(
		device.newIn(manual, "0001-01-01 08:00"),
		device.newIn(manual, "2001-01-01 08:00"),
		device.newIn(manual, "2027-02-02 18:00:00"),
		device.newIn(manual, "2027-02-02 18:00:01"),
	)

	assert.Equal(t, []string{"rejected time_out_of_range", "applied", "applied", "rejected time_out_of_range"}, formatResults(response))
}

func TestPunchTimeThatJSONCannotReturnIsInvalid(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.newIn(manual, "08:00")
	in.At = time.Date(9999, time.December, 31, 23, 0, 0, 0, time.FixedZone("", -5*60*60))

	servertest.RequireFieldError(t, device.postPunches(device.server.Clock.Now(), in), "punches.0.at")
}

func TestPunchAtArchivedUnassignedSiteApplies(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	device.server.Exec(`UPDATE sites SET status = 'archived'`)
	device.server.Exec(`DELETE FROM member_sites`)

	response := device.sendPunches(device.newIn(geofence, "08:00"))

	assert.Equal(t, []string{"applied"}, formatResults(response))
}

func TestLargestBatchApplies(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	var punches []api.Punch
	for index := range maxBatchSize / 2 {
		in := device.newIn(manual, "2027-01-04 08:00")
		in.At = in.At.Add(time.Duration(index) * time.Hour)
		out := device.newOut(manual, "16:00", in)
		out.At = in.At.Add(30 * time.Minute)
		punches = append(punches, in, out)
	}

	response := device.sendPunches(punches...)

	assert.Equal(t, slices.Repeat([]string{"applied"}, maxBatchSize), formatResults(response))
	assert.Equal(t, device.listEntries(), response.Entries)
}

func TestOversizedBatchIsInvalid(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	punches := slices.Repeat([]api.Punch{device.newIn(manual, "08:00")}, maxBatchSize+1)

	servertest.RequireFieldError(t, device.postPunches(device.server.Clock.Now(), punches...), "punches")
}

func TestEmptyBatchReturnsEmptyLists(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)

	response := device.postPunches(device.server.Clock.Now())

	servertest.RequireStatus(t, response, http.StatusOK)
	assert.JSONEq(t, `{"results": [], "entries": []}`, string(response.Body))
}

func TestBatchRecordsLastSync(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)

	device.sendPunches(device.newIn(manual, "08:00"))

	assert.Equal(t, 1, device.server.QueryInt(`SELECT count(*) FROM members WHERE last_sync_at = $1`, device.server.Clock.Now()))
}

func TestRemovalAfterSessionCheckRefusesBatch(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	actor := identity.Actor{OrgID: device.server.Org.ID, MemberID: device.ID}
	device.server.Exec(`UPDATE members SET status = 'removed'`)

	_, err := punch.NewService(device.server.Env).Submit(t.Context(), actor, api.PunchBatch{Punches: []api.Punch{device.newIn(manual, "08:00")}})

	require.ErrorContains(t, err, "unauthenticated")
	assert.Zero(t, device.countStoredCoordinates())
}

func TestOrdinaryShiftInsertsNoJob(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)

	device.sendShift(geofence, "08:00", "16:00")

	assert.Zero(t, device.server.QueryInt(`SELECT count(*) FROM river_job`))
}

func TestLateShiftClearsConfirmationAndNotifies(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	confirmPreviousPeriod(device)

	device.sendShift(manual, "2027-01-30 08:00", "2027-01-30 10:00")

	assert.Zero(t, device.server.QueryInt(`SELECT count(*) FROM period_confirmations`))
	assert.Equal(t, 1, device.server.QueryInt(`SELECT count(*) FROM notifications WHERE kind = 'reconfirm'`))
}

func TestClearedConfirmationReachesTheMembersSocket(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	confirmPreviousPeriod(device)
	device.server.StartLiveUpdates()
	socket := device.server.Subscribe(device.Member)

	device.sendShift(manual, "2027-01-30 08:00", "2027-01-30 10:00")

	assert.Contains(t, socket.ReadResources(), api.ResourceNotifications)
}

func TestShiftInAnotherPeriodKeepsConfirmation(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	confirmPreviousPeriod(device)

	device.sendShift(manual, "2027-01-17 08:00", "2027-01-17 10:00")
	device.sendShift(manual, "08:00", "16:00")

	assert.Equal(t, 1, device.server.QueryInt(`SELECT count(*) FROM period_confirmations`))
}

func TestUndoOfCountedEntryClearsConfirmation(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	in := device.sendShift(geofence, "2027-01-30 08:00", "2027-01-30 08:06")
	confirmPreviousPeriod(device)

	device.sendPunches(device.newPunch(api.PunchKindUndo, "2027-01-30 08:08", in))

	assert.Zero(t, device.server.QueryInt(`SELECT count(*) FROM period_confirmations`))
}

func confirmPreviousPeriod(device *testDevice) {
	device.server.Exec(`INSERT INTO period_confirmations (id, org_id, member_id, period_start, period_end, total_minutes, confirmed_at)
		VALUES ($1, $2, $3, '2027-01-18', '2027-01-31', 2400, $4)`,
		uuid.New(), device.server.Org.ID, device.ID, device.server.Clock.Now())
}

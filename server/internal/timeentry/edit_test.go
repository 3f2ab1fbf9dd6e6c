package timeentry_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

// editFixture holds a staff member's entry from 08:00 to 16:00 with an unpaid break from 12:00 to 12:15.
type editFixture struct {
	*servertest.Server
	staff, manager *servertest.Member
	entryID        uuid.UUID
	entryPath      string
}

func newEditFixture(t *testing.T) editFixture {
	server := servertest.New(t)
	staff := server.CreateStaff()
	entryID := staff.CreateEntry("2027-02-01 08:00", "2027-02-01 16:00", server.NewUnpaidBreak("2027-02-01 12:00", "2027-02-01 12:15"))
	return editFixture{Server: server, staff: staff, manager: server.CreateManager(), entryID: entryID, entryPath: "/entries/" + entryID.String()}
}

func (f editFixture) newEntryInput(memberID uuid.UUID) api.EntryInput {
	return api.EntryInput{
		ID: uuid.New(), MemberID: memberID, Start: f.ParseTime("2027-01-29 08:00"), End: f.ParseTime("2027-01-29 12:00"), Reason: "Phone was off",
	}
}

func (f editFixture) newLaterEnd(breaks ...api.BreakInput) api.EntryUpdate {
	return f.NewEntryUpdate("2027-02-01 08:00", "2027-02-01 16:30", breaks...)
}

func (f editFixture) markLateExit() {
	f.Exec(`UPDATE time_entries SET conflict_reason = 'late_exit', flags = '{offSite,lateExit}' WHERE id = $1`, f.entryID)
}

func TestManagerAddsEntry(t *testing.T) {
	t.Parallel()
	f := newEditFixture(t)

	entry := servertest.RequireJSON[api.TimeEntry](t, f.manager.Post("/entries", f.newEntryInput(f.staff.ID)))

	assert.Equal(t, 240, entry.WorkedMinutes)
	assert.Equal(t, api.RevisionKindAdded, f.staff.GetEntryDetail(entry.ID).Revisions[0].Kind)
}

func TestAddRetryCreatesNothing(t *testing.T) {
	t.Parallel()
	f := newEditFixture(t)
	input := f.newEntryInput(f.staff.ID)
	servertest.RequireStatus(t, f.manager.Post("/entries", input), http.StatusCreated)

	servertest.RequireStatus(t, f.manager.Post("/entries", input), http.StatusCreated)

	assert.Len(t, f.staff.GetEntryDetail(input.ID).Revisions, 1)
}

func TestAddRefusesIDOfAnotherMembersEntry(t *testing.T) {
	t.Parallel()
	f := newEditFixture(t)
	for _, organization := range []*servertest.Server{f.Server, f.CreateOrganization("Other")} {
		input := f.newEntryInput(organization.CreateStaff().ID)
		input.ID = f.entryID

		servertest.RequireProblem(t, organization.CreateManager().Post("/entries", input), http.StatusConflict, "id_in_use")
	}
}

func TestEditAppendsRevisionThatMemberCanRead(t *testing.T) {
	t.Parallel()
	f := newEditFixture(t)

	servertest.RequireStatus(t, f.manager.Put(f.entryPath, f.newLaterEnd()), http.StatusOK)

	revisions := f.staff.GetEntryDetail(f.entryID).Revisions
	require.Len(t, revisions, 1)
	assert.Equal(t, "Test Manager", revisions[0].ActorName)
	assert.Equal(t, new("Stayed for inventory"), revisions[0].Reason)
	assert.Equal(t, 465, revisions[0].Before.WorkedMinutes)
	assert.Equal(t, 510, revisions[0].After.WorkedMinutes)
}

func TestEditNotifiesMember(t *testing.T) {
	t.Parallel()
	f := newEditFixture(t)

	f.manager.Put(f.entryPath, f.newLaterEnd())

	assert.Equal(t, 1, f.QueryInt(`SELECT count(*) FROM notifications WHERE member_id = $1 AND kind = 'entryChanged'`, f.staff.ID))
}

func TestEditClearsConflictAndFlagsOfReplacedTimes(t *testing.T) {
	t.Parallel()
	f := newEditFixture(t)
	f.markLateExit()

	entry := servertest.RequireJSON[api.TimeEntry](t, f.manager.Put(f.entryPath, f.newLaterEnd()))

	assert.Equal(t, api.SyncStateSynced, entry.SyncState)
	assert.Equal(t, []api.EntryFlag{api.EntryFlagOffSite}, entry.Flags)
}

func TestEditAppliesPaidBreakLimitOnlyToNewBreaks(t *testing.T) {
	t.Parallel()
	f := newEditFixture(t)
	f.Exec(`UPDATE organizations SET max_paid_break_minutes = 20`)
	update := f.newLaterEnd(f.NewBreakInput("2027-02-01 14:00", "2027-02-01 14:10"), f.NewBreakInput("2027-02-01 12:00", "2027-02-01 12:15"))

	entry := servertest.RequireJSON[api.TimeEntry](t, f.manager.Put(f.entryPath, update))

	assert.Equal(t, []bool{false, true}, []bool{entry.Breaks[0].Paid, entry.Breaks[1].Paid})
}

func TestEditKeepsUntimedBreakMinutes(t *testing.T) {
	t.Parallel()
	f := newEditFixture(t)
	f.Exec(`UPDATE time_entries SET breaks = '[]'`)
	update := f.newLaterEnd()
	update.UnpaidBreakMinutes = new(15)

	entry := servertest.RequireJSON[api.TimeEntry](t, f.manager.Put(f.entryPath, update))

	assert.Equal(t, 495, entry.WorkedMinutes)
}

func TestSimultaneousEditsOfOneVersionApplyOnce(t *testing.T) {
	t.Parallel()
	f := newEditFixture(t)

	responses := servertest.SendConcurrently(2, func(int) servertest.Response { return f.manager.Put(f.entryPath, f.newLaterEnd()) })

	assert.Equal(t, 1, servertest.CountStatus(responses, http.StatusOK))
	assert.Equal(t, 1, servertest.CountStatus(responses, http.StatusConflict))
}

func TestVoidedEntryCannotBeEdited(t *testing.T) {
	t.Parallel()
	f := newEditFixture(t)
	voided := servertest.RequireJSON[api.TimeEntry](t, f.manager.Post(f.entryPath+"/void", api.EntryVoidInput{Version: 1, Reason: "Drove past"}))
	update := f.newLaterEnd()
	update.Version = voided.Version

	servertest.RequireProblem(t, f.manager.Put(f.entryPath, update), http.StatusConflict, "entry_voided")
}

func TestStaffCannotEditEntries(t *testing.T) {
	t.Parallel()
	f := newEditFixture(t)

	servertest.RequireStatus(t, f.staff.Post("/entries", f.newEntryInput(f.staff.ID)), http.StatusForbidden)
	servertest.RequireStatus(t, f.staff.Put(f.entryPath, f.newLaterEnd()), http.StatusForbidden)
	servertest.RequireStatus(t, f.staff.Post(f.entryPath+"/void", api.EntryVoidInput{Version: 1, Reason: "Drove past"}), http.StatusForbidden)
}

func TestManagerOfAnotherOrganizationFindsNoEntry(t *testing.T) {
	t.Parallel()
	f := newEditFixture(t)
	otherManager := f.CreateOrganization("Other").CreateManager()

	servertest.RequireStatus(t, otherManager.Get(f.entryPath), http.StatusNotFound)
	servertest.RequireStatus(t, otherManager.Put(f.entryPath, f.newLaterEnd()), http.StatusNotFound)
	servertest.RequireStatus(t, otherManager.Post("/entries", f.newEntryInput(f.staff.ID)), http.StatusNotFound)
}

func TestSoleManagersOwnEntryIsFlagged(t *testing.T) {
	t.Parallel()
	f := newEditFixture(t)

	entry := servertest.RequireJSON[api.TimeEntry](t, f.manager.Post("/entries", f.newEntryInput(f.manager.ID)))

	assert.Equal(t, []api.EntryFlag{api.EntryFlagSelfApproved}, entry.Flags)
}

func TestManagerCannotAddOwnEntryWhileAnotherManagerExists(t *testing.T) {
	t.Parallel()
	f := newEditFixture(t)
	f.CreateManager()

	response := f.manager.Post("/entries", f.newEntryInput(f.manager.ID))

	servertest.RequireProblem(t, response, http.StatusForbidden, "self_approval")
}

func TestAcknowledgementClearsConflictAndKeepsTimes(t *testing.T) {
	t.Parallel()
	f := newEditFixture(t)
	f.markLateExit()

	entry := servertest.RequireJSON[api.TimeEntry](t, f.staff.Post(f.entryPath+"/acknowledgement", nil))

	assert.Equal(t, api.SyncStateSynced, entry.SyncState)
	assert.Equal(t, 465, entry.WorkedMinutes)
}

func TestAcknowledgementRetryAppendsOneRevision(t *testing.T) {
	t.Parallel()
	f := newEditFixture(t)
	f.markLateExit()

	f.staff.Post(f.entryPath+"/acknowledgement", nil)
	f.staff.Post(f.entryPath+"/acknowledgement", nil)

	assert.Len(t, f.staff.GetEntryDetail(f.entryID).Revisions, 1)
}

func TestAcknowledgementRefusesMissingClockOut(t *testing.T) {
	t.Parallel()
	f := newEditFixture(t)
	entryID := f.staff.CreateOpenEntry("2027-01-29 08:00")

	response := f.staff.Post("/entries/"+entryID.String()+"/acknowledgement", nil)

	servertest.RequireProblem(t, response, http.StatusConflict, "entry_open")
}

func TestManagerCannotAcknowledgeForMember(t *testing.T) {
	t.Parallel()
	f := newEditFixture(t)
	f.markLateExit()

	servertest.RequireStatus(t, f.manager.Post(f.entryPath+"/acknowledgement", nil), http.StatusNotFound)
}

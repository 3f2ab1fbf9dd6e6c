package timeentry_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

// historyFixture holds an entry that a geofence opened at 08:00.
type historyFixture struct {
	*servertest.Server
	t              *testing.T
	staff, manager *servertest.Member
	siteID         uuid.UUID
	clockInID      uuid.UUID
	entryID        uuid.UUID
}

func newHistoryFixture(t *testing.T) historyFixture {
	server := servertest.New(t)
	f := historyFixture{Server: server, t: t, staff: server.CreateStaff(), manager: server.CreateManager()}
	f.siteID = server.CreateSite("Depot", f.staff).ID
	result := f.sendGeofencePunch(api.PunchKindIn, "2027-02-01 08:00", nil)
	f.clockInID, f.entryID = result.DeviceEventID, *result.TimeEntryID
	return f
}

func (f historyFixture) sendGeofencePunch(kind api.PunchKind, at string, targetEventID *uuid.UUID) api.PunchResult {
	punch := api.Punch{
		DeviceEventID: uuid.New(), Kind: kind, At: f.ParseTime(at), Trigger: api.PunchTriggerGeofence, SiteID: &f.siteID, TargetEventID: targetEventID,
	}
	response := f.staff.Post("/punches", api.PunchBatch{DeviceID: "phone", SentAt: f.Clock.Now(), Punches: []api.Punch{punch}})
	return servertest.RequireJSON[api.PunchBatchResult](f.t, response).Results[0]
}

func (f historyFixture) listPunchKindsSeenByManager() (kinds []api.PunchKind) {
	for _, punch := range f.manager.GetEntryDetail(f.entryID).Punches {
		kinds = append(kinds, punch.Kind)
	}
	return kinds
}

func TestHistoryListsPunchesInOrder(t *testing.T) {
	t.Parallel()
	f := newHistoryFixture(t)

	f.sendGeofencePunch(api.PunchKindOut, "2027-02-01 16:00", &f.clockInID)

	assert.Equal(t, []api.PunchKind{api.PunchKindIn, api.PunchKindOut}, f.listPunchKindsSeenByManager())
}

func TestHistoryOmitsPendingExit(t *testing.T) {
	t.Parallel()
	f := newHistoryFixture(t)

	f.sendGeofencePunch(api.PunchKindOut, "2027-02-01 17:58", &f.clockInID)

	assert.Equal(t, []api.PunchKind{api.PunchKindIn}, f.listPunchKindsSeenByManager())
}

func TestHistoryOmitsCancelledExit(t *testing.T) {
	t.Parallel()
	f := newHistoryFixture(t)
	exit := f.sendGeofencePunch(api.PunchKindOut, "2027-02-01 12:00", &f.clockInID)

	f.sendGeofencePunch(api.PunchKindUndo, "2027-02-01 12:03", &exit.DeviceEventID)

	assert.Equal(t, []api.PunchKind{api.PunchKindIn}, f.listPunchKindsSeenByManager())
}

func TestLateClockOutKeepsManagersEndAndMarksConflict(t *testing.T) {
	t.Parallel()
	f := newHistoryFixture(t)
	update := f.NewEntryUpdate("2027-02-01 08:00", "2027-02-01 16:30")
	servertest.RequireStatus(t, f.manager.Put("/entries/"+f.entryID.String(), update), http.StatusOK)

	f.sendGeofencePunch(api.PunchKindOut, "2027-02-01 16:00", &f.clockInID)

	entry := f.staff.GetEntryDetail(f.entryID).Entry
	assert.Equal(t, &update.End, entry.End)
	assert.Equal(t, new(f.ParseTime("2027-02-01 16:00")), entry.Conflict.ReportedEnd)
}

func TestStaffCannotReadAnotherMembersEntry(t *testing.T) {
	t.Parallel()
	f := newHistoryFixture(t)

	servertest.RequireStatus(t, f.CreateStaff().Get("/entries/"+f.entryID.String()), http.StatusForbidden)
}

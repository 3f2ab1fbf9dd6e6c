package correction_test

import (
	"testing"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

type fixture struct {
	*servertest.Server
	t       *testing.T
	staff   *servertest.Member
	manager *servertest.Member
}

func newFixture(t *testing.T) fixture {
	server := servertest.New(t)
	return fixture{Server: server, t: t, staff: server.CreateStaff(), manager: server.CreateManager()}
}

// newMissingShift returns a request for a new entry without breaks.
func (f fixture) newMissingShift(start, end string) api.CorrectionInput {
	return api.CorrectionInput{ID: uuid.New(), ProposedStart: f.ParseTime(start), ProposedEnd: f.ParseTime(end), Reason: "Phone was off"}
}

func (f fixture) newCorrection(entryID uuid.UUID, start, end string) api.CorrectionInput {
	input := f.newMissingShift(start, end)
	input.TimeEntryID = &entryID
	return input
}

// createDayEntry stores an entry from 08:00 to 16:00 on the current date.
func (f fixture) createDayEntry() uuid.UUID {
	return f.staff.CreateEntry("2027-02-01 08:00", "2027-02-01 16:00")
}

func (f fixture) postCorrection(input api.CorrectionInput) servertest.Response {
	return f.staff.Post("/corrections", input)
}

func (f fixture) submitCorrection(input api.CorrectionInput) api.CorrectionRequest {
	f.t.Helper()
	return servertest.RequireJSON[api.CorrectionRequest](f.t, f.postCorrection(input))
}

func (f fixture) postDecision(requestID uuid.UUID, decision string) servertest.Response {
	return f.manager.Post("/requests/"+requestID.String()+"/decision", map[string]string{"decision": decision})
}

// submitAndApprove returns the entry that the approval wrote.
func (f fixture) submitAndApprove(input api.CorrectionInput) api.EntryDetail {
	f.t.Helper()
	approved := servertest.RequireJSON[api.CorrectionRequest](f.t, f.postDecision(f.submitCorrection(input).ID, "approve"))
	return f.staff.GetEntryDetail(*approved.TimeEntryID)
}

func (f fixture) listPending(from, to string) []api.CorrectionRequest {
	f.t.Helper()
	return servertest.RequireJSON[api.CorrectionList](f.t, f.staff.Get("/corrections?from="+from+"&to="+to)).Items
}

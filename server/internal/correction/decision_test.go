package correction_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

func TestApprovalReplacesTimesAndKeepsOriginalInRevision(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.newCorrection(f.createDayEntry(), "2027-02-01 08:00", "2027-02-01 16:45")

	detail := f.submitAndApprove(input)

	assert.Equal(t, api.EntrySourceCorrected, detail.Entry.Source)
	assert.Equal(t, 525, detail.Entry.WorkedMinutes)
	require.Len(t, detail.Revisions, 1)
	assert.Equal(t, new(f.ParseTime("2027-02-01 16:00")), detail.Revisions[0].Before.End)
	assert.Equal(t, f.manager.ID, detail.Revisions[0].ActorID)
	assert.Equal(t, &input.ID, detail.Revisions[0].CorrectionID)
}

func TestApprovalAddsMissingShiftAtItsSite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.newMissingShift("2027-02-01 06:00", "2027-02-01 14:00")
	input.SiteID, input.ProposedBreaksMin = new(f.CreateSite("Depot").ID), 30
	input.ProposedBreaks = &[]api.BreakInput{f.NewBreakInput("2027-02-01 10:00", "2027-02-01 10:30")}

	entry := f.submitAndApprove(input).Entry

	assert.Equal(t, 450, entry.WorkedMinutes)
	assert.Equal(t, new("Depot"), entry.SiteName)
}

func TestApprovalVoidsFalseEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.newCorrection(f.createDayEntry(), "2027-02-01 08:00", "2027-02-01 16:00")
	input.IsVoid = new(true)

	entry := f.submitAndApprove(input).Entry

	assert.Equal(t, api.EntryStateVoided, entry.State)
	assert.Zero(t, entry.WorkedMinutes)
}

func TestApprovalClosesMissingClockOut(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entryID := f.staff.CreateOpenEntry("2027-01-29 08:00")

	entry := f.submitAndApprove(f.newCorrection(entryID, "2027-01-29 08:00", "2027-01-29 16:00")).Entry

	assert.Equal(t, api.SyncStateSynced, entry.SyncState)
	assert.Equal(t, 480, entry.WorkedMinutes)
}

func TestApprovalKeepsUntouchedStartInRepeatedHour(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entryID := f.staff.CreateEntry("2026-11-01 01:30", "2026-11-01 05:00")
	input := f.newCorrection(entryID, "2026-11-01 01:30", "2026-11-01 06:00")
	input.ProposedStart = time.Date(2026, time.November, 1, 1, 30, 0, 0, time.FixedZone("", -4*60*60))

	assert.Equal(t, 330, f.submitAndApprove(input).Entry.WorkedMinutes)
}

func TestApprovalRecomputesWorkDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entryID := f.staff.CreateEntry("2027-02-01 00:10", "2027-02-01 06:00")

	entry := f.submitAndApprove(f.newCorrection(entryID, "2027-01-31 23:50", "2027-02-01 06:00")).Entry

	assert.Equal(t, "2027-01-31", entry.WorkDate.String())
}

func TestApprovalClearsConfirmationOfPeriodThatEntryLeaves(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entryID := f.staff.CreateEntry("2027-01-31 23:00", "2027-02-01 06:00")
	servertest.RequireStatus(t, f.staff.Post("/periods/confirm", map[string]any{"periodStart": "2027-01-18", "totalMinutes": 420}), http.StatusOK)

	f.submitAndApprove(f.newCorrection(entryID, "2027-02-01 00:00", "2027-02-01 06:00"))

	assert.Zero(t, f.QueryInt(`SELECT count(*) FROM period_confirmations`))
}

func TestBreakTotalWithoutTimesInventsNoBreakTime(t *testing.T) {
	t.Parallel()
	cases := map[string]struct{ proposedMinutes, expectedBreakCount int }{
		"a smaller total drops the recorded break": {20, 0},
		"the same total keeps it":                  {30, 1},
		"a larger total keeps it":                  {45, 1},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			entryID := f.staff.CreateEntry("2027-02-01 08:00", "2027-02-01 16:00", f.NewUnpaidBreak("2027-02-01 12:00", "2027-02-01 12:30"))
			input := f.newCorrection(entryID, "2027-02-01 08:00", "2027-02-01 16:00")
			input.ProposedBreaksMin = testCase.proposedMinutes

			entry := f.submitAndApprove(input).Entry

			assert.Equal(t, 480-testCase.proposedMinutes, entry.WorkedMinutes)
			assert.Len(t, entry.Breaks, testCase.expectedBreakCount)
		})
	}
}

func TestApprovalRefusesEntryThatChangedSinceSubmission(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entryID := f.createDayEntry()
	request := f.submitCorrection(f.newCorrection(entryID, "2027-02-01 08:00", "2027-02-01 17:00"))
	servertest.RequireStatus(t, f.manager.Put("/entries/"+entryID.String(), f.NewEntryUpdate("2027-02-01 08:00", "2027-02-01 16:30")), http.StatusOK)

	servertest.RequireProblem(t, f.postDecision(request.ID, "approve"), http.StatusConflict, "entry_changed")
	assert.Equal(t, new(true), f.listPending("2027-02-01", "2027-02-01")[0].IsOutdated)
}

func TestApprovalRefusesOverlapThatAroseAfterSubmission(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.submitCorrection(f.newMissingShift("2027-02-01 07:00", "2027-02-01 09:00"))
	f.createDayEntry()

	servertest.RequireProblem(t, f.postDecision(request.ID, "approve"), http.StatusConflict, "entry_overlap")
}

func TestRejectionLeavesEntryUnchanged(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entryID := f.createDayEntry()
	expected := f.staff.GetEntryDetail(entryID)
	request := f.submitCorrection(f.newCorrection(entryID, "2027-02-01 08:00", "2027-02-01 17:00"))

	servertest.RequireStatus(t, f.postDecision(request.ID, "reject"), http.StatusOK)

	assert.Equal(t, expected, f.staff.GetEntryDetail(entryID))
}

func TestWithdrawalAllowsNewCorrection(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entryID := f.createDayEntry()
	request := f.submitCorrection(f.newCorrection(entryID, "2027-02-01 08:00", "2027-02-01 17:00"))
	servertest.RequireStatus(t, f.staff.Post("/requests/"+request.ID.String()+"/withdrawal", nil), http.StatusOK)

	response := f.postCorrection(f.newCorrection(entryID, "2027-02-01 08:00", "2027-02-01 17:30"))

	servertest.RequireStatus(t, response, http.StatusCreated)
}

func TestSimultaneousApprovalsAddOneEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.submitCorrection(f.newMissingShift("2027-02-01 08:00", "2027-02-01 16:00"))

	responses := servertest.SendConcurrently(2, func(int) servertest.Response { return f.postDecision(request.ID, "approve") })

	assert.Equal(t, 1, servertest.CountStatus(responses, http.StatusOK))
	assert.Equal(t, 1, servertest.CountStatus(responses, http.StatusConflict))
	assert.Equal(t, 1, f.QueryInt(`SELECT count(*) FROM time_entries`))
}

func TestBreakTotalWithAnEmptyListReplacesRecordedBreaks(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entryID := f.staff.CreateEntry("2027-02-01 08:00", "2027-02-01 16:00", f.NewUnpaidBreak("2027-02-01 12:00", "2027-02-01 12:10"))
	input := f.newCorrection(entryID, "2027-02-01 08:00", "2027-02-01 16:00")
	input.ProposedBreaksMin, input.ProposedBreaks = 30, &[]api.BreakInput{}

	entry := f.submitAndApprove(input).Entry

	require.Equal(t, 450, entry.WorkedMinutes)
	require.Empty(t, entry.Breaks)
}

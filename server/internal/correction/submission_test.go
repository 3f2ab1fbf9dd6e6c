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

func TestSubmissionReturnsRecordedAndProposedMinutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	request := f.submitCorrection(f.newCorrection(f.createDayEntry(), "2027-02-01 08:00", "2027-02-01 16:45"))

	assert.Equal(t, api.RequestStatePending, request.State)
	assert.Equal(t, 480, request.Recorded.WorkedMinutes)
	assert.Equal(t, 525, request.ProposedWorkedMinutes)
}

func TestSubmissionNotifiesManagers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.submitCorrection(f.newMissingShift("2027-02-01 08:00", "2027-02-01 16:00"))

	assert.Equal(t, 1, f.QueryInt(`SELECT count(*) FROM notifications WHERE member_id = $1 AND kind = 'requestSubmitted'`, f.manager.ID))
}

func TestSubmissionRetryCreatesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.newCorrection(f.createDayEntry(), "2027-02-01 08:00", "2027-02-01 17:00")
	first := f.submitCorrection(input)

	second := f.submitCorrection(input)

	assert.Equal(t, first, second)
	assert.Equal(t, 1, f.QueryInt(`SELECT count(*) FROM notifications`))
}

func TestSubmissionRefusesIDOfAnotherMembersRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.newMissingShift("2027-02-01 08:00", "2027-02-01 16:00")
	f.submitCorrection(input)

	for _, other := range []*servertest.Member{f.CreateStaff(), f.CreateOrganization("Other").CreateStaff()} {
		servertest.RequireProblem(t, other.Post("/corrections", input), http.StatusConflict, "request_id_in_use")
	}
}

func TestSubmissionRefusesInvalidInput(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	setBreaks := func(unpaidMinutes int, breaks ...api.BreakInput) func(*api.CorrectionInput) {
		return func(input *api.CorrectionInput) {
			input.ProposedBreaksMin, input.ProposedBreaks = unpaidMinutes, &breaks
		}
	}
	lunch := f.NewBreakInput("2027-02-01 12:00", "2027-02-01 12:30")
	cases := []struct {
		expectedCode, expectedField string
		modifyInput                 func(*api.CorrectionInput)
	}{
		{"end_before_start", "proposedEnd", func(input *api.CorrectionInput) { input.ProposedEnd = input.ProposedStart.Add(59 * time.Second) }},
		{"entry_too_long", "proposedEnd", func(input *api.CorrectionInput) { input.ProposedStart = f.ParseTime("2027-01-31 15:59") }},
		{"end_in_future", "proposedEnd", func(input *api.CorrectionInput) { input.ProposedEnd = f.ParseTime("2027-02-01 18:01") }},
		{"start_too_early", "proposedStart", func(input *api.CorrectionInput) { input.ProposedStart = time.Unix(0, 0) }},
		{"reason_too_short", "reason", func(input *api.CorrectionInput) { input.Reason = "  ok   " }},
		{"entry_required", "timeEntryId", func(input *api.CorrectionInput) { input.IsVoid = new(true) }},
		{"breaks_too_long", "proposedBreaksMin", func(input *api.CorrectionInput) {
			input.ProposedStart, input.ProposedEnd = f.ParseTime("2027-02-01 09:00"), f.ParseTime("2027-02-01 09:20")
			input.ProposedBreaksMin = 30
		}},
		{"break_total_mismatch", "proposedBreaksMin", setBreaks(45, lunch)},
		{"break_outside_entry", "proposedBreaks.0", setBreaks(30, f.NewBreakInput("2027-02-01 15:45", "2027-02-01 16:15"))},
		{"break_end_before_start", "proposedBreaks.0", setBreaks(0, f.NewBreakInput("2027-02-01 12:30", "2027-02-01 12:00"))},
		{"break_overlap", "proposedBreaks.1", setBreaks(60, lunch, f.NewBreakInput("2027-02-01 12:15", "2027-02-01 12:45"))},
	}
	for _, testCase := range cases {
		t.Run(testCase.expectedCode, func(t *testing.T) {
			input := f.newMissingShift("2027-02-01 08:00", "2027-02-01 16:00")
			testCase.modifyInput(&input)

			response := f.postCorrection(input)

			servertest.RequireProblem(t, response, http.StatusBadRequest, testCase.expectedCode)
			servertest.RequireFieldError(t, response, testCase.expectedField)
		})
	}
}

func TestSubmissionAcceptsExactly24Hours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	request := f.submitCorrection(f.newMissingShift("2027-01-31 18:00", "2027-02-01 18:00"))

	assert.Equal(t, 1440, request.ProposedWorkedMinutes)
}

func TestSubmissionAcceptsTouchingEndsAndRefusesOverlap(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.submitAndApprove(f.newMissingShift("2027-02-01 08:00", "2027-02-01 12:00:40"))

	servertest.RequireStatus(t, f.postCorrection(f.newMissingShift("2027-02-01 12:00", "2027-02-01 16:00")), http.StatusCreated)
	servertest.RequireProblem(t, f.postCorrection(f.newMissingShift("2027-02-01 11:59", "2027-02-01 16:00")), http.StatusConflict, "entry_overlap")
}

func TestSubmissionIgnoresOverlapWithVoidedEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Exec(`UPDATE time_entries SET state = 'voided' WHERE id = $1`, f.createDayEntry())

	response := f.postCorrection(f.newMissingShift("2027-02-01 09:00", "2027-02-01 10:00"))

	servertest.RequireStatus(t, response, http.StatusCreated)
}

func TestSubmissionRefusesOverlapWithRunningEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.CreateOpenEntry("2027-02-01 08:00")

	response := f.postCorrection(f.newMissingShift("2027-02-01 14:00", "2027-02-01 15:00"))

	servertest.RequireProblem(t, response, http.StatusConflict, "entry_overlap")
}

func TestMissingClockOutOccupiesOnlyItsStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.CreateOpenEntry("2027-01-31 08:00")

	servertest.RequireStatus(t, f.postCorrection(f.newMissingShift("2027-01-31 20:00", "2027-01-31 22:00")), http.StatusCreated)
	servertest.RequireProblem(t, f.postCorrection(f.newMissingShift("2027-01-31 08:00", "2027-01-31 16:00")), http.StatusConflict, "entry_overlap")
}

func TestSubmissionRefusesRunningEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entryID := f.staff.CreateOpenEntry("2027-02-01 08:00")

	response := f.postCorrection(f.newCorrection(entryID, "2027-02-01 07:00", "2027-02-01 16:00"))

	servertest.RequireProblem(t, response, http.StatusConflict, "entry_open")
}

func TestSubmissionAcceptsOpenEntryAfter16Hours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entryID := f.staff.CreateOpenEntry("2027-02-01 02:00")

	response := f.postCorrection(f.newCorrection(entryID, "2027-02-01 02:00", "2027-02-01 10:00"))

	servertest.RequireStatus(t, response, http.StatusCreated)
}

func TestSubmissionRefusesSecondPendingCorrectionOfEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entryID := f.createDayEntry()
	f.submitCorrection(f.newCorrection(entryID, "2027-02-01 08:00", "2027-02-01 17:00"))

	response := f.postCorrection(f.newCorrection(entryID, "2027-02-01 08:00", "2027-02-01 17:30"))

	servertest.RequireProblem(t, response, http.StatusConflict, "correction_pending")
}

func TestSubmissionRefusesMoreThan100PendingCorrections(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Exec(`INSERT INTO correction_requests (id, org_id, member_id, proposed_start, proposed_end, proposed_work_date, proposed_breaks_min, reason, created_at)
		SELECT gen_random_uuid(), $1, $2, $3, $3, '2027-02-01', 0, 'Phone was off', $3 FROM generate_series(1, 100)`, f.Org.ID, f.staff.ID, f.Clock.Now())

	response := f.postCorrection(f.newMissingShift("2027-02-01 08:00", "2027-02-01 16:00"))

	servertest.RequireProblem(t, response, http.StatusConflict, "too_many_pending_corrections")
}

func TestSubmissionRefusesAnotherMembersEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.manager.Post("/corrections", f.newCorrection(f.createDayEntry(), "2027-02-01 08:00", "2027-02-01 17:00"))

	servertest.RequireProblem(t, response, http.StatusNotFound, "not_found")
}

func TestSubmissionRefusesSiteOfAnotherOrganization(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.newMissingShift("2027-02-01 08:00", "2027-02-01 16:00")
	input.SiteID = new(f.CreateOrganization("Other").CreateSite("Yard").ID)

	servertest.RequireProblem(t, f.postCorrection(input), http.StatusNotFound, "not_found")
}

func TestSubmissionRecordsScheduledShift(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.CreateScheduleDay(time.Monday, "06:00", "14:00", nil)

	request := f.submitCorrection(f.newMissingShift("2027-02-01 06:10", "2027-02-01 14:00"))

	assert.Equal(t, new(f.ParseTime("2027-02-01 06:00")), request.ScheduledStart)
}

func TestPendingListMatchesRecordedAndProposedDates(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.submitCorrection(f.newCorrection(f.createDayEntry(), "2027-01-30 08:00", "2027-01-30 16:00"))

	require.Len(t, f.listPending("2027-01-30", "2027-01-30"), 1)
	require.Len(t, f.listPending("2027-02-01", "2027-02-01"), 1)
	require.Empty(t, f.listPending("2027-01-31", "2027-01-31"))
}

func TestPendingListRefusesStaffNamingAnotherMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.staff.Get("/corrections?from=2027-02-01&to=2027-02-01&memberId=" + f.manager.ID.String())

	servertest.RequireProblem(t, response, http.StatusForbidden, "manager_required")
}

package payroll_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/servertest"
)

func TestReportComputesOvertimeForEachWeek(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.CreateDailyEntries(firstPeriod, 10, 10, 10, 0, 0, 0, 0, 10, 10, 10, 10, 10)

	actual := f.findStaff(f.getReport(firstPeriod))

	require.Equal(t, []int{80 * 60, 70 * 60, 10 * 60}, []int{actual.TotalMinutes, actual.RegularMinutes, actual.OvertimeMinutes})
}

func TestReportUsesBreakTimesOfAnOvernightEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetOvertimeRule(api.OvertimeRuleCalifornia)
	f.staff.CreateEntry("2027-02-01 14:00", "2027-02-02 03:00", f.NewUnpaidBreak("2027-02-01 18:00", "2027-02-01 19:00"))

	require.Equal(t, 60, f.getReport(firstPeriod).OvertimeMinutes)
}

func TestReportKeepsARemovedMemberOnlyInPeriodsWithTheirHours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.CreateDailyEntries(firstPeriod, 8)
	f.Exec(`UPDATE members SET status = 'removed' WHERE id = $1`, f.staff.ID)

	require.Equal(t, 480, f.findStaff(f.getReport(firstPeriod)).TotalMinutes)
	require.Len(t, f.getReport(secondPeriod).Members, 1)
}

func TestReportExcludesOtherOrganizations(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateOrganization("Other").CreateStaff().CreateDailyEntries(firstPeriod, 8)

	report := f.getReport(firstPeriod)

	require.Zero(t, report.TotalMinutes)
	require.Len(t, report.Members, 2)
}

func TestReportListsTimeOffApartFromWorkedHours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.CreateScheduleDay(time.Friday, "08:00", "16:00", nil)
	f.staff.CreateApprovedTimeOff("2027-02-05", "2027-02-07")
	f.staff.CreateDailyEntries(firstPeriod, 10, 10, 10, 10)

	actual := f.findStaff(f.getReport(firstPeriod))

	require.Equal(t, &api.PayrollTimeOff{VacationMinutes: 480}, actual.TimeOff)
	require.Equal(t, []int{2400, 0}, []int{actual.TotalMinutes, actual.OvertimeMinutes})
}

func TestReportSumsHoursBySite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	depot := f.CreateSite("Depot")
	entryIDs := f.staff.CreateDailyEntries(firstPeriod, 8, 2)
	f.Exec(`UPDATE time_entries SET site_id = $1 WHERE id = $2`, depot.ID, entryIDs[0])
	expected := []api.PayrollSite{{SiteID: &depot.ID, Name: "Depot", TotalMinutes: 480}, {TotalMinutes: 120}}

	require.Equal(t, expected, f.getReport(firstPeriod).Sites)
	require.Equal(t, expected, f.closePeriod(firstPeriod).Sites)
}

func TestReportListsIssuesBySeverity(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entryIDs := f.staff.CreateDailyEntries(firstPeriod, 8, 8, 8)
	f.Exec(`UPDATE time_entries SET flags = '{offSite}' WHERE id = ANY($1)`, entryIDs[:2])
	f.Exec(`UPDATE time_entries SET conflict_reason = 'late_exit' WHERE id = $1`, entryIDs[2])
	openEntryID := f.staff.CreateOpenEntry("2027-02-04 08:00")
	f.staff.CreatePendingCorrection(nil, "2027-02-05 08:00")
	monday := calendar.MustParseDate(firstPeriod)

	require.Equal(t, []api.PayrollIssue{
		{Kind: api.PayrollIssueKindPendingCorrection, Count: 1, WorkDate: monday.AddDays(4)},
		{Kind: api.PayrollIssueKindMissingClockOut, Count: 1, WorkDate: monday.AddDays(3), TimeEntryID: &openEntryID},
		{Kind: api.PayrollIssueKindConflict, Count: 1, WorkDate: monday.AddDays(2), TimeEntryID: &entryIDs[2]},
		{Kind: api.PayrollIssueKindFlagged, Count: 2, WorkDate: monday, TimeEntryID: &entryIDs[0]},
	}, f.findStaff(f.getReport(firstPeriod)).Issues)
}

func TestRunningShiftIsAnIssueOnlyAfterThePeriodEnds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.CreateOpenEntry("2027-02-14 22:00")

	f.SetTime("2027-02-14 23:59")
	require.Empty(t, f.findStaff(f.getReport(firstPeriod)).Issues)
	f.SetTime("2027-02-15 00:00")
	require.Equal(t, api.PayrollIssueKindOpenEntry, f.findStaff(f.getReport(firstPeriod)).Issues[0].Kind)
}

func TestReportLinksOnlyToPeriodsThatCanHaveHours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetTime("2027-02-20 09:00")

	first, second := f.getReport(firstPeriod), f.getReport(secondPeriod)

	require.Equal(t, []*calendar.Date{nil, &second.PeriodStart}, []*calendar.Date{first.PreviousPeriodStart, first.NextPeriodStart})
	require.Equal(t, []*calendar.Date{&first.PeriodStart, nil}, []*calendar.Date{second.PreviousPeriodStart, second.NextPeriodStart})
}

func TestReportRejectsADateInsideAPeriod(t *testing.T) {
	t.Parallel()

	servertest.RequireFieldError(t, newFixture(t).manager.Get("/payroll/2027-02-02"), "periodStart")
}

func TestStaffCannotUsePayroll(t *testing.T) {
	t.Parallel()
	staff, path := newFixture(t).staff, "/payroll/"+firstPeriod

	for _, response := range []servertest.Response{
		staff.Get("/payroll"), staff.Get(path), staff.Get(path + "/export?format=summary"), staff.Get(path + "/export-check?format=adp"),
		staff.Post(path+"/close", nil), staff.Post(path+"/reminders", nil),
	} {
		servertest.RequireStatus(t, response, http.StatusForbidden)
	}
}

func TestReminderNotifiesUnconfirmedMembers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.CreateDailyEntries(firstPeriod, 8)

	actual := servertest.RequireJSON[api.PayrollReminder](t, f.manager.Post("/payroll/"+firstPeriod+"/reminders", nil))

	require.Equal(t, 1, actual.MemberCount)
	require.Equal(t, 1, f.staff.CountNotices(api.NotificationKindConfirmReminder))
}

func TestReminderIsLimitedToOneAnHour(t *testing.T) {
	t.Parallel()
	f, path := newFixture(t), "/payroll/"+firstPeriod+"/reminders"
	servertest.RequireStatus(t, f.manager.Post(path, nil), http.StatusOK)

	f.SetTime("2027-03-15 09:59")
	servertest.RequireProblem(t, f.manager.Post(path, nil), http.StatusConflict, "reminded_recently")
	f.SetTime("2027-03-15 10:01")
	servertest.RequireStatus(t, f.manager.Post(path, nil), http.StatusOK)
}

func TestReminderIsRefusedBeforeMembersCanConfirm(t *testing.T) {
	t.Parallel()

	servertest.RequireProblem(t, newFixture(t).manager.Post("/payroll/2027-03-15/reminders", nil), http.StatusConflict, "period_not_ended")
}

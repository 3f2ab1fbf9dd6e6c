package payroll_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/servertest"
)

func newAdjustments(periodStart string, regularHours, overtimeHours int) []api.PayrollAdjustment {
	start := calendar.MustParseDate(periodStart)
	return []api.PayrollAdjustment{
		{PeriodStart: start, PeriodEnd: start.AddDays(13), RegularMinutes: regularHours * 60, OvertimeMinutes: overtimeHours * 60},
	}
}

func TestCloseIsRefusedOnTheLastDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetTime("2027-02-14 23:59")

	servertest.RequireProblem(t, f.postClose(firstPeriod), http.StatusConflict, "period_not_ended")
}

func TestCloseKeepsTheLinesOfTheOpenReport(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.CreateDailyEntries(firstPeriod, 10, 10, 10, 10, 10)
	servertest.RequireStatus(t, f.staff.PostConfirmation(firstPeriod, 3000), http.StatusOK)
	expected := f.getReport(firstPeriod).Members

	actual := f.closePeriod(firstPeriod)

	require.Equal(t, api.PayrollStatusClosed, actual.Status)
	require.Equal(t, expected, actual.Members)
}

func TestLateHoursBecomeOneAdjustment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.CreateDailyEntries(firstPeriod, 8, 8, 8, 8, 7)
	f.closePeriod(firstPeriod)

	f.staff.CreateDailyEntries("2027-02-06", 3)

	require.Equal(t, 39*60, f.getReport(firstPeriod).TotalMinutes)
	require.Equal(t, newAdjustments(firstPeriod, 1, 2), f.findStaff(f.closePeriod(secondPeriod)).Adjustments)
	require.Empty(t, f.findStaff(f.closePeriod(thirdPeriod)).Adjustments)
}

func TestSecondChangeAdjustsOnlyTheNewDifference(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.closePeriod(firstPeriod)
	f.staff.CreateDailyEntries("2027-02-01", 3)
	f.closePeriod(secondPeriod)

	f.staff.CreateDailyEntries("2027-02-02", 5)

	require.Equal(t, newAdjustments(firstPeriod, 5, 0), f.findStaff(f.getReport(thirdPeriod)).Adjustments)
}

func TestRevertedChangeLeavesNoAdjustment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.closePeriod(firstPeriod)

	f.voidEntry(f.staff.CreateDailyEntries(firstPeriod, 3)[0])

	require.Empty(t, f.findStaff(f.getReport(secondPeriod)).Adjustments)
}

func TestEntryMovedOutOfAClosedPeriodIsNotPaidTwice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.CreateDailyEntries("2027-02-14", 8)
	f.closePeriod(firstPeriod)

	f.Exec(`UPDATE time_entries SET work_date = work_date + 1, start_at = start_at + '1 day', end_at = end_at + '1 day'`)

	actual := f.findStaff(f.getReport(secondPeriod))
	require.Equal(t, 480, actual.TotalMinutes)
	require.Equal(t, newAdjustments(firstPeriod, -8, 0), actual.Adjustments)
}

func TestChangeAdjustsTheOvertimeOfTheFollowingClosedPeriod(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Exec(`UPDATE organizations SET week_start_day = 2`)
	f.staff.CreateDailyEntries("2027-02-10", 10, 10, 10, 0, 0, 10)
	f.closePeriod(firstPeriod)
	f.closePeriod(secondPeriod)

	// Six of these hours fall in the week from Tuesday, February 9, which ends in the second period.
	f.staff.CreateEntry("2027-02-08 22:00", "2027-02-09 06:00")

	expected := append(newAdjustments(firstPeriod, 8, 0), newAdjustments(secondPeriod, -6, 6)...)
	require.Equal(t, expected, f.findStaff(f.getReport(thirdPeriod)).Adjustments)
}

func TestClosedPeriodKeepsItsOvertimeSettings(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.CreateDailyEntries(firstPeriod, 10, 10, 10, 10)
	f.closePeriod(firstPeriod)
	f.SetOvertimeRule(api.OvertimeRuleNone)
	f.Exec(`UPDATE members SET is_overtime_exempt = true`)

	f.staff.CreateDailyEntries("2027-02-05", 2)

	require.Equal(t, newAdjustments(firstPeriod, 0, 2), f.findStaff(f.getReport(secondPeriod)).Adjustments)
	require.Equal(t, 120, f.staff.GetHours(api.HoursRangeWeek, firstPeriod).OvertimeMinutes)
}

func TestClockOutThatIsProvisionalAtTheCloseBecomesAnAdjustment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entryID := f.staff.CreateOpenEntry("2027-02-14 22:00")
	f.Exec(`UPDATE time_entries SET state = 'closed', end_at = $2, provisional_until = $3 WHERE id = $1`,
		entryID, f.ParseTime("2027-02-15 06:00"), f.ParseTime("2027-02-15 06:05"))
	f.SetTime("2027-02-15 06:02")
	require.Zero(t, f.closePeriod(firstPeriod).TotalMinutes)

	f.SetTime("2027-02-15 06:05")

	require.Equal(t, newAdjustments(firstPeriod, 8, 0), f.findStaff(f.getReport(secondPeriod)).Adjustments)
}

func TestChangeThatCommitsAfterTheCloseBecomesAnAdjustment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.CreateDailyEntries(firstPeriod, 8)
	tx, err := f.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer tx.Rollback(t.Context()) //nolint:errcheck // It only releases the connection after a failed assertion.
	_, err = tx.Exec(t.Context(), `UPDATE time_entries SET end_at = end_at + '2 hours'`)
	require.NoError(t, err)

	require.Equal(t, 480, f.closePeriod(firstPeriod).TotalMinutes)
	require.NoError(t, tx.Commit(t.Context()))

	require.Equal(t, newAdjustments(firstPeriod, 2, 0), f.findStaff(f.getReport(secondPeriod)).Adjustments)
}

func TestRunningPeriodShowsNoAdjustmentWhileAnEarlierOneIsOpen(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetTime("2027-03-02 09:00")
	f.closePeriod(firstPeriod)

	f.staff.CreateDailyEntries(firstPeriod, 3)

	require.Empty(t, f.findStaff(f.getReport(thirdPeriod)).Adjustments)
}

func TestOnlyOneOfConcurrentClosesSucceeds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	responses := servertest.SendConcurrently(4, func(int) servertest.Response { return f.postClose(firstPeriod) })

	require.Equal(t, 1, servertest.CountStatus(responses, http.StatusOK))
	require.Equal(t, 3, servertest.CountStatus(responses, http.StatusConflict))
}

func TestConcurrentClosesOfTwoPeriodsPayAnAdjustmentOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.closePeriod(firstPeriod)
	f.staff.CreateDailyEntries(firstPeriod, 3)

	var second, third api.PayrollReport
	var group sync.WaitGroup
	group.Go(func() { second = f.closePeriod(secondPeriod) })
	group.Go(func() { third = f.closePeriod(thirdPeriod) })
	group.Wait()

	require.Equal(t, newAdjustments(firstPeriod, 3, 0), append(f.findStaff(second).Adjustments, f.findStaff(third).Adjustments...))
}

func TestCloseEmptiesTheChangeLogUpToItsEnd(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.CreateDailyEntries("2027-02-13", 8, 8, 8)

	f.closePeriod(firstPeriod)

	require.Equal(t, 1, f.QueryInt(`SELECT count(*) FROM work_date_changes`))
}

func TestConcurrentClosesOfManyPeriodsAllSucceed(t *testing.T) {
	t.Parallel()
	const periodCount = 16
	f := newFixture(t)
	f.SetTime("2027-03-01 09:00")

	responses := servertest.SendConcurrently(periodCount, func(index int) servertest.Response {
		return f.postClose(calendar.MustParseDate(secondPeriod).AddDays(-14 * index).String())
	})

	require.Equal(t, periodCount, servertest.CountStatus(responses, http.StatusOK))
}

func TestEntryThatSpansAShortDayAdjustsThePeriodTwoDaysLater(t *testing.T) {
	t.Parallel()
	const fourthPeriod, fifthPeriod = "2027-03-15", "2027-03-29"
	f := newFixture(t)
	f.SetTime("2027-04-05 09:00")
	f.staff.CreateDailyEntries(fourthPeriod, 8, 8, 8, 8, 8)
	f.closePeriod(fourthPeriod)

	// Sunday, March 14 has 23 hours, so 30 minutes of this entry fall in the next week.
	f.staff.CreateEntry("2027-03-13 23:30", "2027-03-15 00:30")

	require.Equal(t, 30, f.findStaff(f.getReport(fifthPeriod)).Adjustments[0].OvertimeMinutes)
}

package payroll_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

func TestEveryRouteStatesTheSameTotal(t *testing.T) {
	t.Parallel()
	const sourceCount, expectedMinutes = 11, 763 + 455 + 420
	f := newFixture(t)
	f.updateSettings(object{"overtimeRule": "california", "maxPaidBreakMinutes": 20})
	f.sendPunches(
		f.newPunch("in", "manual", "2027-03-01 06:00:59"),
		f.newPunch("breakStart", "manual", "2027-03-01 09:00"), f.newPunch("breakEnd", "manual", "2027-03-01 09:20"),
		f.newPunch("breakStart", "manual", "2027-03-01 12:00"), f.newPunch("breakEnd", "manual", "2027-03-01 12:31"),
		f.newPunch("out", "manual", "2027-03-01 19:14:30"),
	)
	f.correctEntry(f.punchShift("2027-03-02 20:00", "2027-03-03 03:00").ID, "2027-03-02 20:00", "2027-03-03 04:00", 25)
	f.voidEntry(f.punchShift("2027-03-04 08:00", "2027-03-04 16:00").ID)
	f.sendPunches(f.newPunch("in", "manual", "2027-03-05 08:00"))
	f.punchShift("2027-03-13 22:00", "2027-03-14 06:00")

	openTotals := f.listTotalsBySource(thirdPeriod)
	f.closePeriod(thirdPeriod)

	require.Len(t, openTotals, sourceCount)
	for source, minutes := range openTotals {
		require.Equal(t, expectedMinutes, minutes, source)
	}
	require.Equal(t, openTotals, f.listTotalsBySource(thirdPeriod))
}

func TestCorrectionIntoAClosedPeriodIsPaidOnceWithThatWeeksOvertime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.CreateDailyEntries("2027-02-08", 8, 8, 8, 8, 8)
	entry := f.punchShift("2027-02-15 00:10", "2027-02-15 08:00")
	f.closePeriod(firstPeriod)

	f.correctEntry(entry.ID, "2027-02-14 23:00", "2027-02-15 08:00", 0)

	actual := f.findStaff(f.closePeriod(secondPeriod))
	require.Zero(t, actual.TotalMinutes)
	require.Equal(t, newAdjustments(firstPeriod, 8, 1), actual.Adjustments)
}

func TestCorrectionBetweenTwoClosedPeriodsPaysOnlyTheDifference(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.punchShift("2027-02-15 08:00", "2027-02-15 16:00")
	f.closePeriod(secondPeriod)
	f.closePeriod(firstPeriod)

	f.correctEntry(entry.ID, "2027-02-12 08:00", "2027-02-12 17:00", 0)

	require.Equal(t, 60, f.closeAndSumPaidMinutes(thirdPeriod))
}

func TestPendingCorrectionBlocksConfirmationOfBothItsPeriods(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.submitCorrection(f.punchShift("2027-02-15 08:00", "2027-02-15 16:00").ID, "2027-02-14 08:00", "2027-02-14 16:00", 0)

	servertest.RequireProblem(t, f.staff.PostConfirmation(firstPeriod, 0), http.StatusConflict, "pending_correction")
	servertest.RequireProblem(t, f.staff.PostConfirmation(secondPeriod, 480), http.StatusConflict, "pending_correction")
}

func TestTimeZoneChangeAfterTheCloseMakesNoAdjustment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.updateSettings(object{"overtimeRule": "california"})
	f.punchShift("2027-02-14 08:00", "2027-02-14 21:00")
	f.closePeriod(firstPeriod)

	f.updateSettings(object{"timezone": "Asia/Tokyo", "weekStartDay": 0})
	f.punchShift("2027-02-02 12:00", "2027-02-02 13:00")

	require.Equal(t, newAdjustments(firstPeriod, 1, 0), f.findStaff(f.getReport(secondPeriod)).Adjustments)
}

func TestCorrectionAfterATimeZoneChangePaysOnlyTheDifference(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.punchShift("2027-02-14 14:00", "2027-02-14 22:00")
	f.closePeriod(firstPeriod)
	f.updateSettings(object{"timezone": "Asia/Tokyo"})

	f.correctEntry(entry.ID, "2027-02-14 14:00", "2027-02-14 23:00", 0)

	require.Equal(t, 60, f.closeAndSumPaidMinutes(secondPeriod))
}

func TestPayPeriodChangePaysEachDayOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetTime("2027-02-10 09:00")
	f.staff.CreateDailyEntries("2027-02-09", 1)
	f.updateSettings(object{"payPeriodKind": "semimonthly"})
	f.SetTime("2027-03-02 09:00")
	f.closePeriod(firstPeriod)

	f.staff.CreateDailyEntries("2027-02-14", 2, 12, 8, 8, 8, 8)

	bridge, following := f.findStaff(f.closePeriod("2027-02-15")), f.findStaff(f.closePeriod("2027-02-16"))
	require.Equal(t, (2+12)*60, sumPaidMinutes(bridge))
	require.Equal(t, []int{28 * 60, 4 * 60}, []int{following.RegularMinutes, following.OvertimeMinutes})
}

func TestExitUndoneAfterTheCloseIsPaidUpToTheRealEnd(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetTime("2027-02-15 04:06")
	exit := f.newPunch("out", "geofence", "2027-02-15 04:00")
	f.sendPunches(f.newPunch("in", "geofence", "2027-02-14 22:00"), exit)
	require.Equal(t, 360, f.closeAndSumPaidMinutes(firstPeriod))
	f.SetTime("2027-03-01 09:00")

	undo := f.newPunch("undo", "manual", "2027-02-15 04:08")
	undo["targetEventId"] = exit["deviceEventId"]
	f.sendPunches(undo, f.newPunch("out", "manual", "2027-02-15 06:00"))

	require.Equal(t, 120, f.closeAndSumPaidMinutes(secondPeriod))
}

func TestMissingClockOutThatArrivesAfterTwoClosesIsPaid(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendPunches(f.newPunch("in", "manual", "2027-02-12 08:00"))
	require.Zero(t, f.closeAndSumPaidMinutes(firstPeriod, secondPeriod))

	f.sendPunches(f.newPunch("out", "manual", "2027-02-12 16:00"))

	require.Equal(t, 480, f.closeAndSumPaidMinutes(thirdPeriod))
}

func TestCorrectionApprovedAfterAccountDeletionReachesTheVendorFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.submitCorrection(f.punchShift("2027-02-12 08:00", "2027-02-12 16:00").ID, "2027-02-12 08:00", "2027-02-12 18:00", 0)
	f.closePeriod(firstPeriod)
	servertest.RequireStatus(t, f.staff.Delete("/me/account"), http.StatusNoContent)

	servertest.RequireStatus(t, f.manager.PostDecision(requestID, api.DecisionApprove), http.StatusOK)

	require.Equal(t, 120, f.sumExportColumns(secondPeriod, "gusto", "regular_hours"))
}

func TestShiftsThatArriveDuringClosesArePaidOnce(t *testing.T) {
	t.Parallel()
	const shiftCount = 12
	f := newFixture(t)
	periodStartsByIndex := map[int]string{4: firstPeriod, 9: secondPeriod}

	responses := servertest.SendConcurrently(shiftCount+len(periodStartsByIndex), func(index int) servertest.Response {
		if periodStart, isClose := periodStartsByIndex[index]; isClose {
			return f.postClose(periodStart)
		}
		date := fmt.Sprintf("2027-02-%02d", 1+2*index)
		return f.postPunches(f.newPunch("in", "manual", date+" 08:00"), f.newPunch("out", "manual", date+" 16:00"))
	})

	require.Equal(t, len(responses), servertest.CountStatus(responses, http.StatusOK))
	paidMinutes := sumPaidMinutes(f.findStaff(f.getReport(firstPeriod))) + sumPaidMinutes(f.findStaff(f.getReport(secondPeriod)))
	require.Equal(t, shiftCount*480, paidMinutes+f.closeAndSumPaidMinutes(thirdPeriod))
}

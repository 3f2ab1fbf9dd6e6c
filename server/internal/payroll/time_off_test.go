package payroll_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

// approveSickDays has the staff member request sick leave and the manager approve it, and returns the request's path.
func (f fixture) approveSickDays(startDate, endDate string) string {
	f.t.Helper()
	input := servertest.NewTimeOffInput(startDate, endDate)
	input.Type = api.TimeOffTypeSick
	servertest.RequireStatus(f.t, f.staff.Post("/time-off", input), http.StatusCreated)
	servertest.RequireStatus(f.t, f.manager.PostDecision(input.ID, api.DecisionApprove), http.StatusOK)
	return "/time-off/" + input.ID.String()
}

func TestTimeOffApprovedAfterTheCloseIsReportedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.putSchedule(f.staff, "16:00", 4, 5)
	f.closePeriod(firstPeriod)

	f.approveSickDays("2027-02-11", "2027-02-12")

	require.Nil(t, f.findStaff(f.getReport(firstPeriod)).TimeOff)
	require.Equal(t, &api.PayrollTimeOff{SickMinutes: 960}, f.findStaff(f.closePeriod(secondPeriod)).TimeOff)
	require.Equal(t, "16.00", f.exportRows(secondPeriod, "summary")[0]["sick_hours"])
	require.Nil(t, f.findStaff(f.closePeriod(thirdPeriod)).TimeOff)
}

func TestLateTimeOffIsNoAdjustmentOfWorkedHours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.putSchedule(f.staff, "16:00", 5)
	f.closePeriod(firstPeriod)

	f.approveSickDays("2027-02-05", "2027-02-05")

	require.Empty(t, f.findStaff(f.getReport(secondPeriod)).Adjustments)
}

func TestTimeOffReducedAfterTheCloseIsSubtracted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.putSchedule(f.staff, "16:00", 3, 4, 5)
	path := f.approveSickDays("2027-02-10", "2027-02-12")
	f.closePeriod(firstPeriod)

	servertest.RequireStatus(t, f.manager.Patch(path, map[string]any{"startDate": "2027-02-10", "endDate": "2027-02-11"}), http.StatusOK)
	afterShortening := f.findStaff(f.closePeriod(secondPeriod)).TimeOff
	servertest.RequireStatus(t, f.manager.Post(path+"/cancellation", map[string]any{}), http.StatusOK)
	afterCancellation := f.findStaff(f.closePeriod(thirdPeriod)).TimeOff

	require.Equal(t, &api.PayrollTimeOff{SickMinutes: -480}, afterShortening)
	require.Equal(t, &api.PayrollTimeOff{SickMinutes: -960}, afterCancellation)
}

func TestLateEntryAfterAScheduleChangeAdjustsNoTimeOff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.putSchedule(f.staff, "16:00", 5)
	f.approveSickDays("2027-02-12", "2027-02-12")
	f.closePeriod(firstPeriod)
	f.putSchedule(f.staff, "12:00", 5)

	f.staff.CreateDailyEntries(firstPeriod, 3)

	require.Nil(t, f.findStaff(f.getReport(secondPeriod)).TimeOff)
}

func TestReportKeepsARemovedMemberWhoHasOnlyTimeOff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.putSchedule(f.staff, "16:00", 1, 2, 3, 4, 5)
	f.staff.CreateApprovedTimeOff("2027-02-01", "2027-02-12")

	f.manager.RemoveMember(f.staff)

	require.Equal(t, 80*60, f.getFirstPeriodVacationMinutes())
}

func TestTimeOffCountsOverlappingShiftsOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.putScheduleDays(f.staff, []map[string]any{
		{"weekday": time.Monday, "start": "22:00", "end": "06:00"},
		{"date": "2027-02-09", "start": "04:00", "end": "12:00"},
	})

	f.staff.CreateApprovedTimeOff("2027-02-08", "2027-02-09")

	require.Equal(t, 14*60, f.getFirstPeriodVacationMinutes())
}

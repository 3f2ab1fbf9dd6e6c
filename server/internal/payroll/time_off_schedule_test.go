package payroll_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

// putSchedule replaces the member's schedule with a shift from 08:00 to end on each of weekdays.
func (f fixture) putSchedule(member *servertest.Member, end string, weekdays ...int) {
	f.t.Helper()
	days := []map[string]any{}
	for _, weekday := range weekdays {
		days = append(days, map[string]any{"weekday": weekday, "start": "08:00", "end": end})
	}
	f.putScheduleDays(member, days)
}

// putDatedShift replaces the staff member's schedule with a shift from 08:00 to end on date.
func (f fixture) putDatedShift(date, end string) {
	f.t.Helper()
	f.putScheduleDays(f.staff, []map[string]any{{"date": date, "start": "08:00", "end": end}})
}

func (f fixture) putScheduleDays(member *servertest.Member, days []map[string]any) {
	f.t.Helper()
	servertest.RequireStatus(f.t, f.manager.Put("/members/"+member.ID.String()+"/schedule", map[string]any{"days": days}), http.StatusOK)
}

func (f fixture) getFirstPeriodVacationMinutes() int {
	f.t.Helper()
	timeOff := f.findStaff(f.getReport(firstPeriod)).TimeOff
	require.NotNil(f.t, timeOff)
	return timeOff.VacationMinutes
}

func TestScheduleChangesKeepTheValueOfPastTimeOff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.putSchedule(f.staff, "16:00", 1, 2)
	f.staff.CreateApprovedTimeOff("2027-02-08", "2027-02-12")

	f.putSchedule(f.staff, "12:00", 2, 3, 4)
	f.putSchedule(f.staff, "10:00", 5)

	require.Equal(t, 16*60, f.getFirstPeriodVacationMinutes())
}

func TestScheduleCopyKeepsTheValueOfPastTimeOff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.putSchedule(f.staff, "16:00", 1, 2)
	f.putSchedule(f.manager, "12:00", 3)
	f.staff.CreateApprovedTimeOff("2027-02-08", "2027-02-12")

	response := f.manager.Post("/members/"+f.manager.ID.String()+"/schedule/copy", api.ScheduleCopy{MemberIds: []uuid.UUID{f.staff.ID}})

	servertest.RequireStatus(t, response, http.StatusNoContent)
	require.Equal(t, 16*60, f.getFirstPeriodVacationMinutes())
}

func TestScheduleChangeDuringTimeOffAppliesFromToday(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetTime("2027-02-11 09:00")
	f.putSchedule(f.staff, "16:00", 1, 2, 3, 4, 5)
	f.staff.CreateApprovedTimeOff("2027-02-08", "2027-02-12")

	f.putSchedule(f.staff, "12:00", 1, 2, 3, 4, 5)

	require.Equal(t, (3*8+2*4)*60, f.getFirstPeriodVacationMinutes())
}

func TestFirstScheduleValuesPastTimeOff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.CreateApprovedTimeOff("2027-02-08", "2027-02-12")

	f.putSchedule(f.staff, "16:00", 1, 2)

	require.Equal(t, 16*60, f.getFirstPeriodVacationMinutes())
}

func TestTimeOffRequestedAfterScheduleChangesIsValuedByTheScheduleOfEachDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetTime("2027-02-01 07:00")
	f.putSchedule(f.staff, "16:00", 1)
	f.SetTime("2027-02-03 07:00")
	f.putSchedule(f.staff, "12:00", 1, 2)
	f.SetTime("2027-02-15 07:00")
	f.putSchedule(f.staff, "09:00", 1, 2, 3)

	f.staff.CreateApprovedTimeOff("2027-02-01", "2027-02-12")

	require.Equal(t, (8+2*4)*60, f.getFirstPeriodVacationMinutes())
}

func TestTimeOffOnDatesWithoutAScheduleHasNoValue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetTime("2027-02-01 07:00")
	f.putSchedule(f.staff, "16:00", 1)
	f.SetTime("2027-02-03 07:00")
	f.putSchedule(f.staff, "16:00")
	f.SetTime("2027-02-15 07:00")
	f.putSchedule(f.staff, "16:00", 1)

	f.staff.CreateApprovedTimeOff("2027-02-08", "2027-02-12")

	require.Nil(t, f.findStaff(f.getReport(firstPeriod)).TimeOff)
}

func TestWeeklyScheduleAfterDatedShiftsKeepsTheValueOfPastTimeOff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.putDatedShift("2027-02-09", "16:00")
	f.staff.CreateApprovedTimeOff("2027-02-08", "2027-02-12")

	f.putSchedule(f.staff, "16:00", 1, 2, 3, 4, 5)

	require.Equal(t, 8*60, f.getFirstPeriodVacationMinutes())
}

func TestFirstScheduleAfterTheCloseAdjustsTimeOff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.CreateApprovedTimeOff("2027-02-08", "2027-02-12")
	f.closePeriod(firstPeriod)

	f.putSchedule(f.staff, "16:00", 1, 2)

	require.Equal(t, &api.PayrollTimeOff{VacationMinutes: 16 * 60}, f.findStaff(f.getReport(secondPeriod)).TimeOff)
}

func TestDatedShiftChangedAfterTheCloseAdjustsTimeOff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.putSchedule(f.staff, "16:00", 2)
	f.staff.CreateApprovedTimeOff("2027-02-08", "2027-02-12")
	f.closePeriod(firstPeriod)

	f.putDatedShift("2027-02-09", "18:00")

	require.Equal(t, &api.PayrollTimeOff{VacationMinutes: 2 * 60}, f.findStaff(f.getReport(secondPeriod)).TimeOff)
}

func TestDatedShiftRemovedAfterTheCloseAdjustsTimeOff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetTime("2027-02-15 09:00")
	f.putDatedShift("2027-02-14", "16:00")
	f.staff.CreateApprovedTimeOff("2027-02-14", "2027-02-14")
	f.closePeriod(firstPeriod)

	f.putScheduleDays(f.staff, []map[string]any{})

	require.Equal(t, &api.PayrollTimeOff{VacationMinutes: -8 * 60}, f.findStaff(f.getReport(secondPeriod)).TimeOff)
}

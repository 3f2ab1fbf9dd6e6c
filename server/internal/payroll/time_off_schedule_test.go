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
	var days []map[string]any
	for _, weekday := range weekdays {
		days = append(days, map[string]any{"weekday": weekday, "start": "08:00", "end": end})
	}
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

func TestScheduleChangeDuringTimeOffAppliesFromYesterday(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetTime("2027-02-11 09:00")
	f.putSchedule(f.staff, "16:00", 1, 2, 3, 4, 5)
	f.staff.CreateApprovedTimeOff("2027-02-08", "2027-02-12")

	f.putSchedule(f.staff, "12:00", 1, 2, 3, 4, 5)

	require.Equal(t, (2*8+3*4)*60, f.getFirstPeriodVacationMinutes())
}

func TestFirstScheduleValuesPastTimeOff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.CreateApprovedTimeOff("2027-02-08", "2027-02-12")

	f.putSchedule(f.staff, "16:00", 1, 2)

	require.Equal(t, 16*60, f.getFirstPeriodVacationMinutes())
}

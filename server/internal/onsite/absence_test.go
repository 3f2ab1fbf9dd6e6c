package onsite_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
)

func (team testTeam) getStaffAbsence() api.AbsentMember {
	absentMembers := team.getReport().AbsentMembers
	index := slices.IndexFunc(absentMembers, func(absent api.AbsentMember) bool { return absent.MemberID == team.staff.ID })
	require.GreaterOrEqual(team.t, index, 0, "the staff member is not among %v", absentMembers)
	return absentMembers[index]
}

func TestRunningShiftWithoutEntryIsLateWithTheLastSync(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.staff.CreateScheduleDay(time.Monday, "17:00", "23:00", &team.depot.ID)
	lastSyncAt := team.ParseTime("2027-02-01 07:12")
	team.Exec(`UPDATE members SET last_sync_at = $1`, lastSyncAt)

	require.Equal(t, api.AbsentMember{
		MemberID:    team.staff.ID,
		DisplayName: "Test Staff",
		Status:      api.AbsenceStatusLate,
		Shift:       &api.UnattendedShift{Start: team.ParseTime("2027-02-01 17:00"), End: team.ParseTime("2027-02-01 23:00"), SiteID: &team.depot.ID},
		LastSyncAt:  &lastSyncAt,
	}, team.getStaffAbsence())
}

func TestNightShiftFromYesterdayIsLate(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.staff.CreateScheduleDay(time.Monday, "22:00", "06:00", nil)
	team.SetTime("2027-02-02 00:30")

	require.Equal(t, api.AbsenceStatusLate, team.getStaffAbsence().Status)
}

func TestTimeOffOfYesterdayRemovesItsNightShift(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.staff.CreateScheduleDay(time.Monday, "22:00", "06:00", nil)
	team.staff.CreateApprovedTimeOff("2027-02-01", "2027-02-01")
	team.SetTime("2027-02-02 00:30")

	require.Equal(t, api.AbsenceStatusNotScheduled, team.getStaffAbsence().Status)
}

func TestMemberIsLateWhileAnotherIsClockedIn(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.staff.CreateScheduleDay(time.Monday, "17:00", "23:00", nil)
	team.CreateStaff().CreateOpenEntry("2027-02-01 17:00")

	require.Equal(t, api.AbsenceStatusLate, team.getStaffAbsence().Status)
}

func TestSecondHalfOfASplitShiftIsLate(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.staff.CreateScheduleDay(time.Monday, "08:00", "12:00", nil)
	team.staff.CreateScheduleDay(time.Monday, "17:00", "21:00", nil)
	team.staff.CreateEntry("2027-02-01 08:00", "2027-02-01 12:00")

	require.Equal(t, api.AbsenceStatusLate, team.getStaffAbsence().Status)
}

func TestShiftLaterTodayIsExpected(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.staff.CreateScheduleDay(time.Monday, "18:01", "23:00", nil)

	require.Equal(t, api.AbsenceStatusExpected, team.getStaffAbsence().Status)
}

func TestLeavingEarlyIsClockedOut(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.staff.CreateScheduleDay(time.Monday, "12:00", "20:00", nil)
	team.staff.CreateEntry("2027-02-01 12:00", "2027-02-01 17:00")

	actual := team.getStaffAbsence()

	require.Equal(t, api.AbsenceStatusClockedOut, actual.Status)
	require.Equal(t, team.ParseTime("2027-02-01 17:00"), *actual.ClockedOutAt)
}

func TestEndedShiftWithoutEntryIsMissed(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.staff.CreateScheduleDay(time.Monday, "08:00", "16:00", nil)

	require.Equal(t, api.AbsenceStatusMissed, team.getStaffAbsence().Status)
}

func TestTimeOffReplacesTheShift(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.staff.CreateScheduleDay(time.Monday, "17:00", "23:00", nil)
	team.staff.CreateApprovedTimeOff("2027-02-01", "2027-02-05")

	actual := team.getStaffAbsence()

	require.Equal(t, api.AbsenceStatusTimeOff, actual.Status)
	require.Equal(t, api.TimeOffTypeVacation, *actual.TimeOffType)
}

func TestYesterdayDoesNotAffectADayOff(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.staff.CreateScheduleDay(time.Sunday, "18:00", "20:00", nil)
	team.staff.CreateEntry("2027-01-31 08:00", "2027-01-31 12:00")

	require.Equal(t, api.AbsenceStatusNotScheduled, team.getStaffAbsence().Status)
}

func TestLastSyncIsHiddenOnADayOff(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.Exec(`UPDATE members SET last_sync_at = $1`, team.Clock.Now())

	require.Nil(t, team.getStaffAbsence().LastSyncAt)
}

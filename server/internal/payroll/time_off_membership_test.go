package payroll_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/invitation"
)

// newVacationFixture gives the staff member vacation for the whole first period: ten shifts from 08:00 to 16:00.
func newVacationFixture(t *testing.T) fixture {
	t.Helper()
	f := newFixture(t)
	f.putSchedule(f.staff, "16:00", 1, 2, 3, 4, 5)
	f.staff.CreateApprovedTimeOff("2027-02-01", "2027-02-12")
	return f
}

func (f fixture) removeStaffAt(localTime string) {
	f.t.Helper()
	f.SetTime(localTime)
	f.manager.RemoveMember(f.staff)
}

func (f fixture) inviteStaffAt(localTime string) {
	f.t.Helper()
	f.SetTime(localTime)
	f.manager.InviteStaff(f.staff.Email)
}

func TestTimeOffEndsWhenTheMemberIsRemoved(t *testing.T) {
	t.Parallel()
	f := newVacationFixture(t)

	f.removeStaffAt("2027-02-02 17:00")

	require.Equal(t, 16*60, f.getFirstPeriodVacationMinutes())
}

func TestReturnRestoresNoTimeOffSinceTheRemoval(t *testing.T) {
	t.Parallel()
	f := newVacationFixture(t)
	f.removeStaffAt("2027-02-02 17:00")

	f.inviteStaffAt("2027-02-15 09:00")

	require.Equal(t, 16*60, f.getFirstPeriodVacationMinutes())
}

func TestTimeOffResumesOnTheLocalDateOfTheReturn(t *testing.T) {
	t.Parallel()
	f := newVacationFixture(t)
	f.removeStaffAt("2027-02-02 17:00")

	f.inviteStaffAt("2027-02-10 23:30")

	require.Equal(t, (2+3)*8*60, f.getFirstPeriodVacationMinutes())
}

func TestReturnOnTheDateOfTheRemovalKeepsAllTimeOff(t *testing.T) {
	t.Parallel()
	f := newVacationFixture(t)
	f.removeStaffAt("2027-02-02 07:00")

	f.inviteStaffAt("2027-02-02 23:30")

	require.Equal(t, 80*60, f.getFirstPeriodVacationMinutes())
}

func TestTimeOffExcludesEveryMembershipGap(t *testing.T) {
	t.Parallel()
	f := newVacationFixture(t)

	f.removeStaffAt("2027-02-01 17:00")
	f.inviteStaffAt("2027-02-04 09:00")
	f.removeStaffAt("2027-02-04 17:00")
	f.inviteStaffAt("2027-02-09 09:00")
	f.removeStaffAt("2027-02-09 17:00")

	require.Equal(t, 3*8*60, f.getFirstPeriodVacationMinutes())
}

func TestSecondInvitationKeepsTheDateOfTheReturn(t *testing.T) {
	t.Parallel()
	f := newVacationFixture(t)
	f.removeStaffAt("2027-02-02 17:00")
	f.inviteStaffAt("2027-02-10 09:00")

	f.inviteStaffAt("2027-02-15 09:00")

	require.Equal(t, (2+3)*8*60, f.getFirstPeriodVacationMinutes())
}

func TestRestoreAdminRestoresNoTimeOffSinceTheRemoval(t *testing.T) {
	t.Parallel()
	f := newVacationFixture(t)
	f.removeStaffAt("2027-02-02 17:00")
	f.SetTime("2027-02-15 09:00")

	_, err := invitation.RestoreAdmin(t.Context(), f.Env, f.Org.ID, invitation.Admin{Email: f.staff.Email})

	require.NoError(t, err)
	require.Equal(t, 16*60, f.getFirstPeriodVacationMinutes())
}

func TestFirstScheduleAfterAReturnValuesNoTimeOffInTheMembershipGap(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.CreateApprovedTimeOff("2027-02-01", "2027-02-12")
	f.removeStaffAt("2027-02-02 17:00")
	f.inviteStaffAt("2027-02-15 09:00")

	f.putSchedule(f.staff, "16:00", 1, 2, 3, 4, 5)

	require.Equal(t, 16*60, f.getFirstPeriodVacationMinutes())
}

func TestMembershipGapKeepsTheTimeOffOfOtherMembers(t *testing.T) {
	t.Parallel()
	f := newVacationFixture(t)
	colleague := f.CreateStaff()
	colleague.CreateApprovedTimeOff("2027-02-01", "2027-02-12")
	f.SetTime("2027-02-02 17:00")

	f.manager.RemoveMember(colleague)

	require.Equal(t, 80*60, f.getFirstPeriodVacationMinutes())
}

func TestLateEntryAfterAReturnAdjustsNoTimeOff(t *testing.T) {
	t.Parallel()
	f := newVacationFixture(t)
	f.removeStaffAt("2027-02-02 17:00")
	f.SetTime("2027-02-15 09:00")
	f.closePeriod(firstPeriod)
	f.inviteStaffAt("2027-02-16 09:00")

	f.staff.CreateEntry("2027-02-01 18:00", "2027-02-01 19:00")

	line := f.findStaff(f.getReport(secondPeriod))
	require.Len(t, line.Adjustments, 1)
	require.Nil(t, line.TimeOff)
}

func TestRemovalAnnouncesAPayrollChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.StartLiveUpdates()
	socket := f.Subscribe(f.manager)

	f.manager.RemoveMember(f.staff)

	require.Contains(t, socket.ReadResources(), api.ResourcePayroll)
}

func TestReturnAnnouncesAPayrollChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.StartLiveUpdates()
	socket := f.Subscribe(f.manager)
	f.manager.RemoveMember(f.staff)
	socket.ReadResources()

	f.manager.InviteStaff(f.staff.Email)

	require.Contains(t, socket.ReadResources(), api.ResourcePayroll)
}

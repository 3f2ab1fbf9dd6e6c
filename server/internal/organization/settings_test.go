package organization_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/organization"
	"arrivo/internal/servertest"
)

var weeklyFromWednesday = api.OrganizationUpdate{
	PayPeriodKind: new(api.PayPeriodKindWeekly), PayPeriodAnchor: new(calendar.MustParseDate("2027-01-06")),
}

const weeklyFromWednesdayPreviewPath = "/organization/pay-period-preview?payPeriodKind=weekly&payPeriodAnchor=2027-01-06"

func saveSettings(t *testing.T, admin *servertest.Member, update api.OrganizationUpdate) api.Organization {
	t.Helper()
	return servertest.RequireJSON[api.Organization](t, admin.Patch("/organization", update))
}

func findStoredPeriod(t *testing.T, server *servertest.Server, date string) string {
	t.Helper()
	org, err := organization.Get(t.Context(), server.Pool, server.Org.ID)
	require.NoError(t, err)
	period := org.FindPeriod(calendar.MustParseDate(date))
	return period.Start.String() + "/" + period.End.String()
}

func TestUpdateOrganizationChangesOnlyTheGivenSettings(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	expected := server.Org.ToAPI()
	expected.Name, expected.Timezone, expected.UndoWindowMin, expected.MaxPaidBreakMinutes = "Renamed", "Europe/Madrid", 5, 20
	expected.OvertimeRule, expected.PayrollCompanyCode = api.OvertimeRuleCalifornia, "XYZ"

	actual := saveSettings(t, server.CreateAdmin(), api.OrganizationUpdate{
		Name: new(" Renamed "), Timezone: new("Europe/Madrid"), UndoWindowMin: new(5), MaxPaidBreakMinutes: new(20),
		OvertimeRule: new(api.OvertimeRuleCalifornia), PayrollCompanyCode: new("XYZ"),
	})

	require.Equal(t, expected, actual)
}

func TestUpdateOrganizationRejectsInvalidSettings(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateAdmin()

	for _, timezone := range []string{"", "Local", "Mars/Olympus"} {
		servertest.RequireFieldError(t, admin.Patch("/organization", api.OrganizationUpdate{Timezone: &timezone}), "timezone")
	}
	servertest.RequireFieldError(t, admin.Patch("/organization", api.OrganizationUpdate{Name: new(" ")}), "name")
	servertest.RequireFieldError(t, admin.Patch("/organization", api.OrganizationUpdate{UndoWindowMin: new(0)}), "undoWindowMin")
}

func TestUpdateOrganizationRequiresAnAdmin(t *testing.T) {
	t.Parallel()

	response := servertest.New(t).CreateManager().Patch("/organization", api.OrganizationUpdate{Name: new("Renamed")})

	servertest.RequireProblem(t, response, http.StatusForbidden, "admin_required")
}

func TestNewPayPeriodAppliesAtOnceBeforeTheFirstEntry(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)

	saveSettings(t, server.CreateAdmin(), weeklyFromWednesday)

	require.Equal(t, "2027-01-27/2027-02-02", findStoredPeriod(t, server, "2027-02-01"))
}

func TestNewPayPeriodAppliesAfterTheCurrentPeriodOnceAnEntryExists(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	admin := server.CreateAdmin()
	admin.CreateEntry("2027-02-01 08:00", "2027-02-01 16:00")

	saveSettings(t, admin, weeklyFromWednesday)

	require.Equal(t, "2027-02-01/2027-02-14", findStoredPeriod(t, server, "2027-02-01"))
	require.Equal(t, "2027-02-15/2027-02-16", findStoredPeriod(t, server, "2027-02-15"))
	require.Equal(t, "2027-02-17/2027-02-23", findStoredPeriod(t, server, "2027-02-17"))
}

func TestUnrelatedUpdateKeepsAPendingPayPeriodChange(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	admin := server.CreateAdmin()
	admin.CreateEntry("2027-02-01 08:00", "2027-02-01 16:00")
	saveSettings(t, admin, weeklyFromWednesday)

	saveSettings(t, admin, api.OrganizationUpdate{Name: new("Renamed")})

	require.Equal(t, "2027-02-15/2027-02-16", findStoredPeriod(t, server, "2027-02-15"))
}

func TestDefaultWeekStartFollowsTheAnchorBeforeTheFirstEntry(t *testing.T) {
	t.Parallel()

	actual := saveSettings(t, servertest.New(t).CreateAdmin(), weeklyFromWednesday)

	require.Equal(t, int(time.Wednesday), actual.WeekStartDay)
}

func TestChosenWeekStartDoesNotFollowTheAnchor(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateAdmin()
	saveSettings(t, admin, api.OrganizationUpdate{WeekStartDay: new(int(time.Sunday))})

	require.Equal(t, int(time.Sunday), saveSettings(t, admin, weeklyFromWednesday).WeekStartDay)
}

func TestPreviewShowsTheBridgePeriodWithoutStoringIt(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	admin := server.CreateAdmin()
	admin.CreateEntry("2027-02-01 08:00", "2027-02-01 16:00")

	preview := servertest.RequireJSON[api.PayPeriodPreview](t, admin.Get(weeklyFromWednesdayPreviewPath))

	var endDates []string
	for _, period := range preview.Periods {
		endDates = append(endDates, period.EndDate.String())
	}
	require.Equal(t, []string{"2027-02-14", "2027-02-16", "2027-02-23", "2027-03-02"}, endDates)
	require.Equal(t, new(calendar.MustParseDate("2027-02-15")), preview.EffectiveFrom)
	require.Equal(t, "2027-02-15/2027-02-28", findStoredPeriod(t, server, "2027-02-15"))
}

func TestChecklistIgnoresOtherOrganizations(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	completeChecklist(server.CreateOrganization("Other"))

	actual := servertest.RequireJSON[api.Checklist](t, server.CreateAdmin().Get("/organization/checklist"))

	require.Equal(t, api.Checklist{}, actual)
}

func TestChecklistReportsCompletedSteps(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	completeChecklist(server)

	actual := servertest.RequireJSON[api.Checklist](t, server.CreateAdmin().Get("/organization/checklist"))

	require.Equal(t, api.Checklist{HasSite: true, HasInvitedMember: true, HasScheduledMember: true, HasEntry: true}, actual)
}

func completeChecklist(server *servertest.Server) {
	staff := server.CreateStaff()
	server.CreateSite("Depot", staff)
	staff.CreateScheduleDay(time.Monday, "08:00", "16:00", nil)
	staff.CreateOpenEntry("2027-02-01 08:00")
}

package invitation_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/invitation"
	"arrivo/internal/organization"
	"arrivo/internal/payperiod"
	"arrivo/internal/servertest"
)

var bakeryInput = organization.Input{
	Name: "Bakery", Timezone: "Europe/Madrid", PayPeriodKind: payperiod.Monthly, PayPeriodAnchor: calendar.MustParseDate("2027-02-01"),
}

func TestCreateOrganizationLetsFirstAdminSignIn(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	_, err := invitation.CreateOrganization(t.Context(), s.Env, bakeryInput, invitation.Admin{Email: inviteeEmail})

	require.NoError(t, err)
	response := s.PostCodeVerification(api.SignInCodeVerification{Email: inviteeEmail, Code: s.RequestCode(inviteeEmail)})
	result := servertest.RequireJSON[api.SignInResult](t, response)
	require.Equal(t, "Bakery", result.Organization.Name)
	require.True(t, result.Member.IsAdmin)
}

func TestCreateOrganizationWithInvalidEmailStoresNothing(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	_, err := invitation.CreateOrganization(t.Context(), s.Env, bakeryInput, invitation.Admin{Email: "maya"})

	require.ErrorContains(t, err, "invalid_email")
	require.Zero(t, s.QueryInt(`SELECT count(*) FROM organizations WHERE name = 'Bakery'`))
}

func TestRestoreAdminPromotesActiveMember(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()

	isInvited, err := invitation.RestoreAdmin(t.Context(), s.Env, s.Org.ID, invitation.Admin{Email: staff.Email})

	require.NoError(t, err)
	require.False(t, isInvited)
	require.True(t, servertest.RequireJSON[api.Me](t, staff.Get("/me")).Member.IsAdmin)
}

func TestRestoreAdminInvitesUnknownEmail(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	isInvited, err := invitation.RestoreAdmin(t.Context(), s.Env, s.Org.ID, invitation.Admin{Email: inviteeEmail})

	require.NoError(t, err)
	require.True(t, isInvited)
	require.True(t, servertest.RequireJSON[api.Me](t, s.SignIn(inviteeEmail).Get("/me")).Member.IsAdmin)
}

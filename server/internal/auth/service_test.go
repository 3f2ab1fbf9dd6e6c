package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

const inviteeEmail = "maya@example.com"

func TestSignInAcceptsInvitationAndActivatesMember(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	invitation := s.CreateManager().InviteStaff(inviteeEmail)

	result := servertest.RequireJSON[api.SignInResult](t, verifyCode(s, inviteeEmail, s.RequestCode(inviteeEmail)))

	require.Equal(t, invitation.MemberID, result.Member.ID)
	require.Equal(t, api.MemberStatusActive, result.Member.Status)
	require.NotNil(t, result.Member.AuthUserID)
	require.Equal(t, 1, s.QueryInt(`SELECT count(*) FROM invitations WHERE status = 'accepted'`))
	servertest.RequireStatus(t, s.NewClient(result.Token).Get("/me"), http.StatusOK)
}

func TestSignInIgnoresEmailCaseAndSurroundingSpace(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	invitation := s.CreateManager().InviteStaff("Staff.One@Example.com")

	staff := s.SignIn("staff.one@example.com ")

	require.Equal(t, invitation.MemberID, staff.ID)
}

func TestSignInStoresLanguage(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	email := s.CreateStaff().Email

	response := s.PostCodeVerification(api.SignInCodeVerification{Email: email, Code: s.RequestCode(email), Language: new(api.LanguageEs)})

	require.Equal(t, api.LanguageEs, servertest.RequireJSON[api.SignInResult](t, response).Member.Language)
}

func TestSignInRejectsInvitationThatExpiredAfterCodeRequest(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.CreateManager().InviteStaff(inviteeEmail)
	s.Clock.Advance(14*24*time.Hour - time.Minute)
	code := s.RequestCode(inviteeEmail)

	s.Clock.Advance(time.Minute)

	servertest.RequireProblem(t, verifyCode(s, inviteeEmail, code), http.StatusForbidden, "no_active_invitation")
}

func TestSignInRejectsMemberRemovedAfterCodeRequest(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()
	code := s.RequestCode(staff.Email)

	s.CreateManager().Delete("/members/" + staff.ID.String())

	servertest.RequireProblem(t, verifyCode(s, staff.Email, code), http.StatusForbidden, "no_active_invitation")
}

func inviteToTwoOrganizations(t *testing.T) (first, second *servertest.Server) {
	t.Helper()
	first = servertest.New(t)
	second = first.CreateOrganization("Another Company")
	first.CreateManager().InviteStaff(inviteeEmail)
	second.CreateManager().InviteStaff(inviteeEmail)
	return first, second
}

func TestSignInListsOrganizationsWhenEmailHasSeveral(t *testing.T) {
	t.Parallel()
	first, second := inviteToTwoOrganizations(t)

	response := verifyCode(first, inviteeEmail, first.RequestCode(inviteeEmail))

	failure := servertest.RequireProblem(t, response, http.StatusConflict, "organization_required")
	require.Equal(t, []any{
		map[string]any{"id": second.Org.ID.String(), "name": "Another Company"},
		map[string]any{"id": first.Org.ID.String(), "name": "Test Company"},
	}, failure.AdditionalProperties["organizations"])
}

func TestWrongCodeRevealsNoOrganization(t *testing.T) {
	t.Parallel()
	s, _ := inviteToTwoOrganizations(t)

	response := verifyCode(s, inviteeEmail, getWrongCode(t, s.RequestCode(inviteeEmail)))

	servertest.RequireStatus(t, response, http.StatusBadRequest)
	require.NotContains(t, string(response.Body), "Company")
}

func TestOrganizationCanBeChosenAfterLastAttempt(t *testing.T) {
	t.Parallel()
	first, second := inviteToTwoOrganizations(t)
	code := first.RequestCode(inviteeEmail)
	for range 4 {
		verifyCode(first, inviteeEmail, getWrongCode(t, code))
	}
	servertest.RequireStatus(t, verifyCode(first, inviteeEmail, code), http.StatusConflict)

	response := first.PostCodeVerification(api.SignInCodeVerification{Email: inviteeEmail, Code: code, OrganizationID: &second.Org.ID})

	require.Equal(t, second.Org.ID, servertest.RequireJSON[api.SignInResult](t, response).Member.OrgID)
}

func TestSignInLeavesOtherOrganizationsInvitationPending(t *testing.T) {
	t.Parallel()
	first, second := inviteToTwoOrganizations(t)

	first.SignIn(inviteeEmail)

	require.Equal(t, 1, first.QueryInt(`SELECT count(*) FROM invitations WHERE status = 'pending' AND org_id = $1`, second.Org.ID))
}

func TestSignInRejectsOrganizationWithoutMembership(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	email, otherOrgID := s.CreateStaff().Email, s.CreateOrganization("Another Company").Org.ID

	response := s.PostCodeVerification(api.SignInCodeVerification{Email: email, Code: s.RequestCode(email), OrganizationID: &otherOrgID})

	servertest.RequireProblem(t, response, http.StatusForbidden, "no_active_invitation")
}

package invitation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/servertest"
)

func getPage(s *servertest.Server, invitationID uuid.UUID) servertest.Response {
	return s.NewClient("").Get("/invite/" + invitationID.String())
}

func TestPageLinksToAppWithEncodedEmail(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	response := getPage(s, s.CreateManager().InviteStaff("maya+work@example.com").ID)

	servertest.RequireStatus(t, response, http.StatusOK)
	require.Contains(t, string(response.Body), `href="arrivo://sign-in?email=maya%2Bwork%40example.com"`)
}

func TestPageEscapesOrganizationName(t *testing.T) {
	t.Parallel()
	s := servertest.New(t).CreateOrganization("<b>Fish & Chips</b>")

	response := getPage(s, s.CreateManager().InviteStaff(inviteeEmail).ID)

	require.Contains(t, string(response.Body), "<h1>Join &lt;b&gt;Fish &amp; Chips&lt;/b&gt; on Arrivo</h1>")
}

func TestPageStillOpensAppAfterAcceptance(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	invitation := s.CreateManager().InviteStaff(inviteeEmail)

	s.SignIn(inviteeEmail)

	servertest.RequireStatus(t, getPage(s, invitation.ID), http.StatusOK)
}

func TestPageOfRemovedMemberShowsNoEmail(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	manager := s.CreateManager()
	invitation := manager.InviteStaff(inviteeEmail)
	manager.Delete("/members/" + invitation.MemberID.String())

	response := getPage(s, invitation.ID)

	servertest.RequireStatus(t, response, http.StatusNotFound)
	require.NotContains(t, string(response.Body), "maya")
}

func TestPageOfUnknownInvitationExplainsWhatToDo(t *testing.T) {
	t.Parallel()

	response := getPage(servertest.New(t), uuid.New())

	servertest.RequireStatus(t, response, http.StatusNotFound)
	require.Contains(t, string(response.Body), "ask your manager")
}

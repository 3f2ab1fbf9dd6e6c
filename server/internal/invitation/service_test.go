package invitation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

const inviteeEmail = "maya@example.com"

func getInvitationPath(memberID uuid.UUID) string {
	return "/members/" + memberID.String() + "/invitation"
}

func TestCreateInvitationCreatesInvitedMember(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	manager, siteIDs := s.CreateManager(), []uuid.UUID{s.CreateSite("Depot").ID}

	invitation := servertest.RequireJSON[api.Invitation](t, manager.Post("/invitations", api.InvitationInput{
		Email: " Maya@Example.com", Role: api.RoleStaff, DisplayName: new(" Maya Okafor "), SiteIds: &siteIDs,
	}))

	invitee := servertest.RequireJSON[api.Member](t, manager.Get("/members/"+invitation.MemberID.String()))
	require.Equal(t, api.MemberStatusInvited, invitee.Status)
	require.Equal(t, inviteeEmail, *invitee.Email)
	require.Equal(t, "Maya Okafor", invitee.DisplayName)
	require.Equal(t, siteIDs, invitee.SiteIds)
}

func TestCreateInvitationWithForeignSiteStoresNothing(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	siteIDs := []uuid.UUID{s.CreateOrganization("Another Company").CreateSite("Yard").ID}

	response := s.CreateManager().Post("/invitations", api.InvitationInput{Email: inviteeEmail, Role: api.RoleStaff, SiteIds: &siteIDs})

	servertest.RequireStatus(t, response, http.StatusNotFound)
	require.Zero(t, s.QueryInt(`SELECT count(*) FROM members WHERE email = $1`, inviteeEmail))
}

func TestCreateInvitationRejectsActiveMember(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	response := s.CreateManager().Post("/invitations", api.InvitationInput{Email: s.CreateStaff().Email, Role: api.RoleStaff})

	servertest.RequireProblem(t, response, http.StatusConflict, "already_member")
}

func TestCreateInvitationRequiresAdminForManagerRole(t *testing.T) {
	t.Parallel()

	response := servertest.New(t).CreateManager().Post("/invitations", api.InvitationInput{Email: inviteeEmail, Role: api.RoleManager})

	servertest.RequireProblem(t, response, http.StatusForbidden, "admin_required")
}

func TestCreateInvitationRequiresAdminToDemoteInvitedManager(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.CreateAdmin().Post("/invitations", api.InvitationInput{Email: inviteeEmail, Role: api.RoleManager})

	response := s.CreateManager().Post("/invitations", api.InvitationInput{Email: inviteeEmail, Role: api.RoleStaff})

	servertest.RequireProblem(t, response, http.StatusForbidden, "admin_required")
}

func TestConcurrentInvitationsLeaveOnePending(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	manager := s.CreateManager()

	responses := servertest.SendConcurrently(4, func(int) servertest.Response {
		return manager.Post("/invitations", api.InvitationInput{Email: inviteeEmail, Role: api.RoleStaff})
	})

	require.Equal(t, 4, servertest.CountStatus(responses, http.StatusCreated))
	require.Equal(t, 1, s.QueryInt(`SELECT count(*) FROM invitations WHERE status = 'pending'`))
}

func TestInvitationExpiresAfterFourteenDays(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.CreateManager().InviteStaff(inviteeEmail)

	s.Clock.Advance(14 * 24 * time.Hour)

	servertest.RequireProblem(t, s.PostCodeRequest(inviteeEmail), http.StatusForbidden, "no_active_invitation")
}

func TestResendInvitationRenewsExpiredInvitation(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	manager := s.CreateManager()
	invitation := manager.InviteStaff(inviteeEmail)
	s.Clock.Advance(15 * 24 * time.Hour)

	servertest.RequireStatus(t, manager.Post(getInvitationPath(invitation.MemberID), nil), http.StatusCreated)

	require.Equal(t, invitation.MemberID, s.SignIn(inviteeEmail).ID)
}

func TestRevokeInvitationPreventsSignIn(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	manager := s.CreateManager()

	servertest.RequireStatus(t, manager.Delete(getInvitationPath(manager.InviteStaff(inviteeEmail).MemberID)), http.StatusNoContent)

	servertest.RequireProblem(t, s.PostCodeRequest(inviteeEmail), http.StatusForbidden, "no_active_invitation")
}

func TestRevokeInvitationRejectsMemberWhoAccepted(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	response := s.CreateManager().Delete(getInvitationPath(s.CreateStaff().ID))

	servertest.RequireProblem(t, response, http.StatusConflict, "member_not_invited")
}

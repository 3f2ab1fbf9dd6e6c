package member_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

func removeMember(actor, target *servertest.Member) servertest.Response {
	return actor.Delete("/members/" + target.ID.String())
}

func TestRemoveMemberEndsAccessAndKeepsHours(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()
	staff.CreateEntry("2027-02-01 08:00", "2027-02-01 16:00")

	servertest.RequireStatus(t, removeMember(s.CreateManager(), staff), http.StatusNoContent)

	servertest.RequireStatus(t, staff.Get("/me"), http.StatusUnauthorized)
	servertest.RequireStatus(t, s.PostCodeRequest(staff.Email), http.StatusForbidden)
	require.Equal(t, 480, s.QueryInt(`SELECT sum(worked_minutes) FROM time_entries`))
}

func TestRemoveMemberRequiresAdminForManager(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	servertest.RequireProblem(t, removeMember(s.CreateManager(), s.CreateManager()), http.StatusForbidden, "admin_required")
}

func TestRemoveMemberRejectsAnotherOrganization(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	otherStaff := s.CreateOrganization("Another Company").CreateStaff()

	servertest.RequireProblem(t, removeMember(s.CreateAdmin(), otherStaff), http.StatusNotFound, "not_found")
}

func TestRemoveMemberRejectsLastActiveAdmin(t *testing.T) {
	t.Parallel()
	admin := servertest.New(t).CreateAdmin()

	servertest.RequireProblem(t, removeMember(admin, admin), http.StatusConflict, "last_admin")
}

func TestConcurrentRemovalsLeaveOneAdmin(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	admins := []*servertest.Member{s.CreateAdmin(), s.CreateAdmin(), s.CreateAdmin(), s.CreateAdmin()}

	servertest.SendConcurrently(len(admins), func(index int) servertest.Response { return removeMember(admins[index], admins[index]) })

	require.Equal(t, 1, s.QueryInt(`SELECT count(*) FROM members WHERE is_admin AND status = 'active'`))
}

func TestRestoredMemberKeepsIDButNotSessions(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	manager, staff := s.CreateManager(), s.CreateStaff()
	removeMember(manager, staff)

	manager.InviteStaff(staff.Email)

	require.Equal(t, staff.ID, s.SignIn(staff.Email).ID)
	servertest.RequireStatus(t, staff.Get("/me"), http.StatusUnauthorized)
}

func TestRestoredAdminLosesAdminFlag(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	admin, formerAdmin := s.CreateAdmin(), s.CreateAdmin()
	removeMember(admin, formerAdmin)

	admin.Post("/invitations", api.InvitationInput{Email: formerAdmin.Email, Role: api.RoleManager})

	require.False(t, servertest.RequireJSON[api.Me](t, s.SignIn(formerAdmin.Email).Get("/me")).Member.IsAdmin)
}

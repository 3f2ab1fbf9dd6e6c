package servertest

import (
	"net/http"
	"regexp"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
)

var signInCodePattern = regexp.MustCompile(`(?m)^\d{6}$`)

// InviteStaff invites email as staff and returns the invitation.
func (m *Member) InviteStaff(email string) api.Invitation {
	m.server.t.Helper()
	return RequireJSON[api.Invitation](m.server.t, m.Post("/invitations", api.InvitationInput{Email: email, Role: api.RoleStaff}))
}

// RemoveMember removes target from the organization.
func (m *Member) RemoveMember(target *Member) {
	m.server.t.Helper()
	RequireStatus(m.server.t, m.Delete("/members/"+target.ID.String()), http.StatusNoContent)
}

// PostCodeRequest requests a sign-in code for email.
func (s *Server) PostCodeRequest(email string) Response {
	return s.NewClient("").Post("/auth/code/request", api.SignInCodeRequest{Email: email})
}

// RequestCode requests a sign-in code for email and returns it from the mailbox.
func (s *Server) RequestCode(email string) string {
	s.t.Helper()
	RequireStatus(s.t, s.PostCodeRequest(email), http.StatusNoContent)
	var code string
	for _, message := range s.Mailbox.ListSent() {
		if found := signInCodePattern.FindString(message.Text); found != "" {
			code = found
		}
	}
	require.NotEmpty(s.t, code, "no email holds a sign-in code")
	return code
}

// PostCodeVerification sends verification.
func (s *Server) PostCodeVerification(verification api.SignInCodeVerification) Response {
	return s.NewClient("").Post("/auth/code/verify", verification)
}

// SignIn signs in to the view's organization with an emailed code.
func (s *Server) SignIn(email string) *Member {
	s.t.Helper()
	response := s.PostCodeVerification(api.SignInCodeVerification{Email: email, Code: s.RequestCode(email), OrganizationID: &s.Org.ID})
	result := RequireJSON[api.SignInResult](s.t, response)
	return &Member{Client: s.NewClient(result.Token), ID: result.Member.ID, Email: *result.Member.Email}
}

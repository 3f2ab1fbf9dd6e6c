package invitation_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/mail"
	"arrivo/internal/servertest"
)

func sendQueuedEmails(s *servertest.Server) []mail.Message {
	s.StartJobs()
	s.WaitUntil(func() bool {
		return s.QueryInt(`SELECT count(*) FROM river_job WHERE kind = 'send_invitation_email' AND state <> 'completed'`) == 0
	})
	return s.Mailbox.ListSentTo(inviteeEmail)
}

func TestOnlyNewestInvitationIsEmailed(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	manager := s.CreateManager()
	manager.InviteStaff(inviteeEmail)
	newest := manager.InviteStaff(inviteeEmail)

	messages := sendQueuedEmails(s)

	require.Len(t, messages, 1)
	require.Contains(t, messages[0].Text, "Test Manager has invited you to keep your hours at Test Company")
	require.Contains(t, messages[0].Text, "https://arrivo.example/invite/"+newest.ID.String())
}

func TestInvitationEmailUsesInviteeLanguage(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.CreateManager().Post("/invitations", api.InvitationInput{Email: inviteeEmail, Role: api.RoleStaff, Language: new(api.LanguageEs)})

	require.Equal(t, "Únete a Test Company en Arrivo", sendQueuedEmails(s)[0].Subject)
}

func TestFailedInvitationEmailIsRetried(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.Mailbox.SetFailure(errors.New("connection refused"))
	response := s.CreateManager().Post("/invitations", api.InvitationInput{Email: inviteeEmail, Role: api.RoleStaff})
	servertest.RequireStatus(t, response, http.StatusCreated)
	s.StartJobs()
	s.WaitUntil(func() bool { return s.Mailbox.CountAttempts() > 0 })

	s.Mailbox.SetFailure(nil)

	s.WaitUntil(func() bool { return len(s.Mailbox.ListSentTo(inviteeEmail)) == 1 })
}

package main_test

import (
	"fmt"
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

var signInCodePattern = regexp.MustCompile(`(?m)^(\d{6})\r$`)

// requestCode requests a sign-in code from replica and returns it from the mail server.
func (d *deployment) requestCode(replica *process, email string) string {
	servertest.RequireStatus(d.t, replica.PostCodeRequest(email), http.StatusNoContent)
	messages := d.smtp.ListMessages(email)
	match := signInCodePattern.FindStringSubmatch(messages[len(messages)-1])
	require.NotNil(d.t, match, "the last email holds no sign-in code")
	return match[1]
}

func TestCodesAndSessionsWorkAcrossReplicas(t *testing.T) {
	t.Parallel()
	company := newDeployment(t)
	first, second := company.startProcess(), company.startProcess()
	email := company.CreateStaff().Email

	response := second.PostCodeVerification(api.SignInCodeVerification{Email: email, Code: company.requestCode(first, email)})

	token := servertest.RequireJSON[api.SignInResult](t, response).Token
	servertest.RequireStatus(t, second.NewClient(token).Get("/me"), http.StatusOK)
	servertest.RequireStatus(t, first.NewClient(token).Post("/auth/sign-out", nil), http.StatusNoContent)
	servertest.RequireProblem(t, second.NewClient(token).Get("/me"), http.StatusUnauthorized, "unauthenticated")
}

func TestTwoReplicasWorkEachJobOnce(t *testing.T) {
	t.Parallel()
	const invitationCount = 12
	company := newDeployment(t)
	replicas, manager := []*process{company.startProcess(), company.startProcess()}, company.CreateManager()

	for index := range invitationCount {
		replicas[index%2].connect(manager).InviteStaff(fmt.Sprintf("staff%d@example.com", index))
	}

	company.WaitUntil(func() bool {
		return company.QueryInt(`SELECT count(*) FROM river_job WHERE kind = 'send_invitation_email' AND state = 'completed'`) == invitationCount
	})
	for index := range invitationCount {
		require.Len(t, company.smtp.ListMessages(fmt.Sprintf("staff%d@example.com", index)), 1)
	}
}

func TestJobsContinueWhenOneReplicaIsKilled(t *testing.T) {
	t.Parallel()
	company := newDeployment(t)
	first, second := company.startProcess(), company.startProcess()

	first.kill()

	company.waitForInvitationEmail(second.connect(company.CreateManager()), "dana@example.com")
}

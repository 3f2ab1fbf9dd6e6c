package notification_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"arrivo/dev/standin"
	"arrivo/internal/api"
	"arrivo/internal/push"
	"arrivo/internal/servertest"
)

// runDeliveryJobs starts the workers and returns when every queued push and mail job has completed.
func runDeliveryJobs(server *servertest.Server) {
	server.StartJobs()
	server.WaitUntil(func() bool {
		return server.QueryInt(`SELECT count(*) FROM river_job WHERE kind LIKE 'send_notification_%' AND state <> 'completed'`) == 0
	})
}

func TestNewRequestIsPushedToManagerWithoutEmail(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	manager := server.CreateManager()
	server.CreateStaff().RequestTimeOff("2027-02-08", "2027-02-12")
	notificationID := manager.GetInbox().Items[0].ID

	runDeliveryJobs(server)

	require.Contains(t, server.Push.ListSent(), standin.SentPush{MemberID: manager.ID, Payload: push.Payload{
		Kind: "requestSubmitted", Title: "New time off to review", Body: "Test Staff asked for time off: Feb 8 to Feb 12.", NotificationID: notificationID,
	}})
	require.Empty(t, server.Mailbox.ListSent())
}

func TestDecisionIsEmailedInMemberLanguage(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	staff := server.CreateStaff()
	server.Exec(`UPDATE members SET language = 'es' WHERE id = $1`, staff.ID)
	id := staff.RequestTimeOff("2027-02-08", "2027-02-08")
	server.CreateManager().Post("/requests/"+id.String()+"/decision", api.DecisionInput{Decision: api.DecisionReject, Note: new("<b>Inventario</b>")})

	runDeliveryJobs(server)

	messages := server.Mailbox.ListSentTo(staff.Email)
	require.Len(t, messages, 1)
	require.Equal(t, "Ausencia rechazada", messages[0].Subject)
	require.Contains(t, messages[0].Text, "Test Manager rechazó tu ausencia: 8 feb.")
	require.Contains(t, messages[0].HTML, "&lt;b&gt;Inventario&lt;/b&gt;")
}

func TestReconfirmIsEmailed(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	staff := server.CreateStaff()
	notifyMembers(t, server, api.NotificationKindReconfirm, staff.ID)

	runDeliveryJobs(server)

	require.Equal(t, "Confirm your hours again", server.Mailbox.ListSentTo(staff.Email)[0].Subject)
}

func TestQueuedDeliveryIsDroppedAfterRemoval(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	staff := server.CreateStaff()
	notifyMembers(t, server, api.NotificationKindReconfirm, staff.ID)
	server.Exec(`UPDATE members SET status = 'removed' WHERE id = $1`, staff.ID)

	runDeliveryJobs(server)

	require.Zero(t, server.Mailbox.CountAttempts()+server.Push.CountAttempts())
}

func TestFailingDeliveryDoesNotBlockOrUndoDecision(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	staff := server.CreateStaff()
	id := staff.RequestSite("Harbor")
	server.Push.SetFailure(errors.New("push gateway unavailable"))
	server.Mailbox.SetFailure(errors.New("SMTP connection refused"))
	server.StartJobs()

	response := server.CreateManager().PostDecision(id, api.DecisionApprove)
	server.WaitUntil(func() bool { return server.Push.CountAttempts() > 0 && server.Mailbox.CountAttempts() > 0 })

	servertest.RequireStatus(t, response, http.StatusOK)
	require.Equal(t, 1, server.QueryInt(`SELECT count(*) FROM site_requests WHERE state = 'approved'`))
	require.Equal(t, 1, server.QueryInt(`SELECT count(*) FROM notifications WHERE kind = 'requestDecided'`))
}

func TestFailedEmailIsRetried(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	staff := server.CreateStaff()
	server.Mailbox.SetFailure(errors.New("SMTP connection refused"))
	notifyMembers(t, server, api.NotificationKindReconfirm, staff.ID)
	server.StartJobs()
	server.WaitUntil(func() bool { return server.Mailbox.CountAttempts() > 0 })

	server.Mailbox.SetFailure(nil)

	server.WaitUntil(func() bool { return len(server.Mailbox.ListSentTo(staff.Email)) == 1 })
}

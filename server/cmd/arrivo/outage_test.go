package main_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

// fromBlockedBackends selects the backends of the test's database that wait for a lock on a member.
const fromBlockedBackends = `FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%members%'`

func (p *process) waitUntilReady() {
	p.WaitUntil(func() bool { return p.NewClient("").Get("/readyz").Status == http.StatusNoContent })
}

// causeOutage cuts the database off until replica has noticed, and returns once its pool holds no broken connection.
func (d *deployment) causeOutage(replica *process) {
	d.proxy.startOutage()
	for range maxProcessConnections {
		servertest.RequireStatus(d.t, replica.NewClient("").Get("/readyz"), http.StatusServiceUnavailable)
	}
	d.proxy.endOutage()
	replica.waitUntilReady()
}

// startBlockedRename sends a request that waits for a row lock of the test, until the test calls unblock.
func (d *deployment) startBlockedRename(member *servertest.Member) (response <-chan servertest.Response, unblock func()) {
	tx, err := d.Pool.Begin(d.t.Context())
	require.NoError(d.t, err)
	unblock = func() { _ = tx.Rollback(d.t.Context()) } // With a cancelled context it closes the connection, which also unlocks.
	d.t.Cleanup(unblock)
	_, err = tx.Exec(d.t.Context(), `SELECT FROM members WHERE id = $1 FOR UPDATE`, member.ID)
	require.NoError(d.t, err)

	responses := make(chan servertest.Response, 1)
	go func() {
		defer close(responses)
		responses <- member.Patch("/me", api.MeUpdate{DisplayName: new("Renamed")})
	}()
	d.WaitUntil(func() bool { return d.QueryInt(`SELECT count(*) `+fromBlockedBackends) > 0 })
	return responses, unblock
}

func TestOutageAnswersUnavailableAndKeepsTheSession(t *testing.T) {
	t.Parallel()
	company := newDeployment(t)
	replica := company.startProcess()
	staff := replica.connect(company.CreateStaff())
	batch := api.PunchBatch{DeviceID: "test-device", SentAt: company.Clock.Now(), Punches: createPunches(uuid.New(), 1)}
	replica.Subscribe(staff) // Live updates have started once this returns.

	company.proxy.startOutage()

	for range maxProcessConnections { // The first requests meet broken connections, and the later ones refused connections.
		servertest.RequireProblem(t, staff.Get("/me"), http.StatusServiceUnavailable, "unavailable")
		servertest.RequireProblem(t, staff.Post("/punches", batch), http.StatusServiceUnavailable, "unavailable")
		servertest.RequireProblem(t, replica.PostCodeRequest(staff.Email), http.StatusServiceUnavailable, "unavailable")
	}
	require.Equal(t, websocket.StatusTryAgainLater, replica.OpenSocket(staff.Token).ReadCloseCode())
	company.proxy.endOutage()
	replica.WaitUntil(func() bool { return staff.Get("/me").Status == http.StatusOK })
}

func TestOutageFailsReadinessButNotLiveness(t *testing.T) {
	t.Parallel()
	company := newDeployment(t)
	probe := company.startProcess().NewClient("")

	company.proxy.startOutage()

	servertest.RequireStatus(t, probe.Get("/readyz"), http.StatusServiceUnavailable)
	servertest.RequireStatus(t, probe.Get("/healthz"), http.StatusNoContent)
}

func TestOutageDuringATransactionAnswersUnavailable(t *testing.T) {
	t.Parallel()
	company := newDeployment(t)
	response, _ := company.startBlockedRename(company.startProcess().connect(company.CreateStaff()))

	company.proxy.startOutage()

	servertest.RequireProblem(t, <-response, http.StatusServiceUnavailable, "unavailable")
}

func TestTerminatedBackendAnswersUnavailable(t *testing.T) {
	t.Parallel()
	company := newDeployment(t)
	response, _ := company.startBlockedRename(company.startProcess().connect(company.CreateStaff()))

	company.Exec(`SELECT pg_terminate_backend(pid) ` + fromBlockedBackends)

	servertest.RequireProblem(t, <-response, http.StatusServiceUnavailable, "unavailable")
}

func TestJobsResumeAfterAnOutage(t *testing.T) {
	t.Parallel()
	company := newDeployment(t)
	replica := company.startProcess()
	manager := company.CreateManager()
	company.waitForInvitationEmail(manager, "before@example.com")

	company.causeOutage(replica)

	company.waitForInvitationEmail(manager, "after@example.com")
}

func TestLiveUpdatesResumeAfterAnOutage(t *testing.T) {
	t.Parallel()
	company := newDeployment(t)
	replica := company.startProcess()
	manager := replica.connect(company.CreateManager())
	replica.Subscribe(manager)

	company.causeOutage(replica)

	socket := replica.Subscribe(manager)
	manager.InviteStaff("dana@example.com")
	// A listener that reconnects late names every resource, which includes this one.
	replica.WaitUntil(func() bool { return slices.Contains(socket.ReadResources(), api.ResourceMembers) })
}

func TestSIGTERMFinishesRunningRequests(t *testing.T) {
	t.Parallel()
	company := newDeployment(t)
	replica := company.startProcess()
	staff := replica.connect(company.CreateStaff())
	socket := replica.Subscribe(company.CreateStaff())
	response, unblock := company.startBlockedRename(staff)

	require.NoError(t, replica.sendSIGTERM())
	replica.waitForLog("shutting down")
	unblock()

	servertest.RequireStatus(t, <-response, http.StatusOK)
	require.Equal(t, websocket.StatusGoingAway, socket.ReadCloseCode())
	require.NoError(t, replica.wait())
}

// waitForInvitationEmail invites email through the manager's own client, and waits until a job has sent the email.
func (d *deployment) waitForInvitationEmail(manager *servertest.Member, email string) {
	manager.InviteStaff(email)
	d.WaitUntil(func() bool { return len(d.smtp.ListMessages(email)) > 0 })
}

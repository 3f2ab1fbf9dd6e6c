package main_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

func (p *process) scrapeMetrics() string {
	view := *p.Server
	view.URL = p.waitForURL("METRICS_ADDR")
	return string(view.NewClient("").Get("/metrics").Body)
}

func (p *process) waitForMetric(line string) {
	p.WaitUntil(func() bool { return strings.Contains(p.scrapeMetrics(), line+"\n") })
}

func TestMetricsLabelRequestsByRoutePattern(t *testing.T) {
	t.Parallel()
	company := newDeployment(t)
	replica := company.startProcess("METRICS_ADDR=" + anyLoopbackPort)
	manager := replica.connect(company.CreateManager())

	manager.Get("/members/" + manager.ID.String())
	manager.Get("/unknown/" + manager.ID.String())

	replica.waitForMetric(`arrivo_http_requests_total{route="GET /members/{id}",status="200"} 1`)
	replica.waitForMetric(`arrivo_http_requests_total{route="/",status="404"} 1`)
	require.NotContains(t, replica.scrapeMetrics(), manager.ID.String())
}

func TestMetricsCoverJobsSocketsAndThePool(t *testing.T) {
	t.Parallel()
	company := newDeployment(t)
	replica := company.startProcess("METRICS_ADDR=" + anyLoopbackPort)
	manager := company.CreateManager()

	replica.Subscribe(manager)
	manager.InviteStaff("dana@example.com")

	replica.waitForMetric(`arrivo_job_attempts_total{kind="send_invitation_email",outcome="success"} 1`)
	replica.waitForMetric(`arrivo_live_connections 1`)
	replica.waitForMetric(`arrivo_database_connections_max 4`)
}

func TestPublicAddressServesNoMetrics(t *testing.T) {
	t.Parallel()
	replica := newDeployment(t).startProcess("METRICS_ADDR=" + anyLoopbackPort)

	servertest.RequireStatus(t, replica.NewClient("").Get("/metrics"), http.StatusNotFound)
}

func TestLogHoldsNoTokenCodeEmailOrCoordinate(t *testing.T) {
	t.Parallel()
	const pushToken = "push-token-of-the-test"
	company := newDeployment(t)
	replica := company.startProcess("LOG_LEVEL=debug")
	email := company.CreateManager().Email
	punches := createPunches(company.CreateSite("Depot").ID, 1)
	punches[0].Lat, punches[0].Lng = new(40.7123457), new(-74.0076543)
	batch := api.PunchBatch{DeviceID: "test-device", SentAt: company.Clock.Now(), Punches: punches}

	code := company.requestCode(replica, email)
	token := servertest.RequireJSON[api.SignInResult](t, replica.PostCodeVerification(api.SignInCodeVerification{Email: email, Code: code})).Token
	manager := replica.NewClient(token)
	replica.OpenSocket(token).ReadResources()
	servertest.RequireStatus(t, manager.Get("/members?search="+email), http.StatusOK)
	servertest.RequireStatus(t, manager.Get("/unknown/"+token), http.StatusNotFound)
	servertest.RequireStatus(t, manager.Put("/me/device-token", map[string]any{"platform": "ios", "token": pushToken}), http.StatusNoContent)
	// PostgreSQL puts the whole failing row, with its coordinates, in the detail of a constraint violation.
	company.Exec(`ALTER TABLE punch_events ADD CONSTRAINT rejects_every_row CHECK (false)`)
	servertest.RequireProblem(t, manager.Post("/punches", batch), http.StatusInternalServerError, "internal")
	require.NoError(t, replica.sendSIGTERM())
	require.NoError(t, replica.wait())

	log := replica.log.String()
	require.Contains(t, log, "rejects_every_row")
	require.NotRegexp(t, `[^.\w-]`+code+`\W`, log) // A bare search could match the digits of a timestamp.
	for _, secret := range []string{token, pushToken, email, "40.71234", "74.00765", servertest.JWTSecret} {
		require.NotContains(t, log, secret)
	}
}

package contracttest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

// The dates and instants of the requests. The clock stands at 2027-02-01, so the period from periodStart has ended.
const (
	periodStart = "2027-01-18"
	workDate    = "2027-01-25"
	shiftStart  = "2027-01-25T14:00:00Z"
	shiftEnd    = "2027-01-25T22:00:00Z"
	reason      = "Stayed for inventory"
)

var breaks = []any{object{"start": "2027-01-25T17:00:00Z", "end": "2027-01-25T17:30:00Z"}}

// fixture is a new organization. A row creates the records that its request needs, and they belong to owner.
type fixture struct {
	*servertest.Server
	t     *testing.T
	owner *servertest.Member
	admin *servertest.Member
}

func newFixture(t *testing.T, server *servertest.Server) *fixture {
	company := server.CreateOrganization("Test Company")
	return &fixture{Server: company, t: t, owner: company.CreateStaff(), admin: company.CreateAdmin()}
}

// getPermittedClient returns a client that may call operation.
func (f *fixture) getPermittedClient(target operation) *servertest.Client {
	if target.access.owner == allowed {
		return f.owner.Client
	}
	return f.admin.Client
}

func (f *fixture) createSite() uuid.UUID {
	input := api.SiteInput{Name: "Depot", Lat: 40.7, Lng: -74, RadiusM: 150}
	id := servertest.RequireJSON[api.Site](f.t, f.admin.Post("/sites", input)).ID
	f.Exec(`INSERT INTO member_sites (member_id, site_id) VALUES ($1, $2)`, f.owner.ID, id)
	return id
}

func (f *fixture) createEntry() uuid.UUID {
	return f.owner.CreateEntry(workDate+" 08:00", workDate+" 16:00")
}

func (f *fixture) createInvitation() api.Invitation { return f.admin.InviteStaff(createEmail()) }

func (f *fixture) createPendingTimeOff() uuid.UUID {
	return f.owner.RequestTimeOff("2027-02-08", "2027-02-12")
}

func (f *fixture) createApprovedTimeOff() uuid.UUID {
	return f.owner.CreateApprovedTimeOff("2027-02-08", "2027-02-12")
}

func (f *fixture) createNotification() uuid.UUID {
	servertest.RequireStatus(f.t, f.admin.PostDecision(f.createPendingTimeOff(), api.DecisionApprove), http.StatusOK)
	return f.owner.GetInbox().Items[0].ID
}

// createClockIn returns the event id of a punch that opened an entry.
func (f *fixture) createClockIn() uuid.UUID {
	eventID := uuid.New()
	servertest.RequireStatus(f.t, f.owner.Post("/punches", buildPunchBatch(object{"deviceEventId": eventID, "kind": "in", "at": shiftStart})), http.StatusOK)
	return eventID
}

func (f *fixture) getOwnerSessionID() uuid.UUID {
	return servertest.RequireJSON[api.SessionList](f.t, f.owner.Get("/me/sessions")).Items[0].ID
}

func buildPunchBatch(punch object) object {
	punch["trigger"], punch["lat"], punch["lng"] = "manual", 40.7, -74
	return object{"deviceId": "test-device", "sentAt": "2027-02-01T23:00:00Z", "punches": []any{punch}}
}

func createEmail() string { return uuid.NewString() + "@example.com" }

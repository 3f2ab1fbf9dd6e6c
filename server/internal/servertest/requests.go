package servertest

import (
	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
)

// NewTimeOffInput returns a vacation request with a new id.
func NewTimeOffInput(startDate, endDate string) api.TimeOffInput {
	return api.TimeOffInput{
		ID: uuid.New(), StartDate: calendar.MustParseDate(startDate), EndDate: calendar.MustParseDate(endDate), Type: api.TimeOffTypeVacation,
	}
}

// NewSiteRequestInput returns a request with a new id, for a circle of 200 m that overlaps no site of CreateSite.
func NewSiteRequestInput(name string) api.SiteRequestInput {
	return api.SiteRequestInput{ID: uuid.New(), Name: name, AddressText: "14 Quay Street", Lat: 40.5, Lng: -74.25, RadiusM: 200}
}

// RequestTimeOff submits a vacation request and returns its id.
func (m *Member) RequestTimeOff(startDate, endDate string) uuid.UUID {
	return RequireJSON[api.TimeOffRequest](m.server.t, m.Post("/time-off", NewTimeOffInput(startDate, endDate))).ID
}

// RequestSite submits a site request and returns its id.
func (m *Member) RequestSite(name string) uuid.UUID {
	return RequireJSON[api.SiteRequest](m.server.t, m.Post("/site-requests", NewSiteRequestInput(name))).ID
}

// PostDecision approves or rejects a request without a note.
func (m *Member) PostDecision(requestID uuid.UUID, decision api.Decision) Response {
	return m.Post("/requests/"+requestID.String()+"/decision", api.DecisionInput{Decision: decision})
}

// PostWithdrawal withdraws a request.
func (m *Member) PostWithdrawal(requestID uuid.UUID) Response {
	return m.Post("/requests/"+requestID.String()+"/withdrawal", nil)
}

// GetInbox returns the first page of the member's inbox.
func (m *Member) GetInbox() api.NotificationList {
	return RequireJSON[api.NotificationList](m.server.t, m.Get("/notifications"))
}

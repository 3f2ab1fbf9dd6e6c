package servertest

import (
	"github.com/google/uuid"

	"arrivo/internal/api"
)

// GetEntryDetail returns an entry with its history, as the member sees it.
func (m *Member) GetEntryDetail(entryID uuid.UUID) api.EntryDetail {
	m.server.t.Helper()
	return RequireJSON[api.EntryDetail](m.server.t, m.Get("/entries/"+entryID.String()))
}

// NewBreakInput returns a break for a correction or an edit. Times have the format of ParseTime.
func (s *Server) NewBreakInput(start, end string) api.BreakInput {
	return api.BreakInput{Start: s.ParseTime(start), End: s.ParseTime(end)}
}

// NewEntryUpdate returns a manager's edit of version 1 of an entry. Times have the format of ParseTime.
func (s *Server) NewEntryUpdate(start, end string, breaks ...api.BreakInput) api.EntryUpdate {
	return api.EntryUpdate{
		Version: 1, Start: s.ParseTime(start), End: s.ParseTime(end), Breaks: append([]api.BreakInput{}, breaks...), Reason: "Stayed for inventory",
	}
}

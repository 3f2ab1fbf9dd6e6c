package servertest

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
)

// SetOvertimeRule stores the organization's overtime rule.
func (s *Server) SetOvertimeRule(rule api.OvertimeRule) {
	s.Exec(`UPDATE organizations SET overtime_rule = $2 WHERE id = $1`, s.Org.ID, rule)
}

// CreateDailyEntries stores one entry from 06:00 for each consecutive day from firstDate, and returns their ids.
// It skips days of 0 hours.
func (m *Member) CreateDailyEntries(firstDate string, dailyHours ...int) []uuid.UUID {
	var ids []uuid.UUID
	for index, hours := range dailyHours {
		if date := calendar.MustParseDate(firstDate).AddDays(index); hours > 0 {
			ids = append(ids, m.CreateEntry(date.String()+" 06:00", fmt.Sprintf("%s %02d:00", date, 6+hours)))
		}
	}
	return ids
}

// CreatePendingCorrection stores a correction that proposes one hour from start. entryID is nil for a missing shift.
func (m *Member) CreatePendingCorrection(entryID *uuid.UUID, start string) {
	startAt := m.server.ParseTime(start)
	m.server.Exec(`INSERT INTO correction_requests (
			id, org_id, member_id, time_entry_id, proposed_start, proposed_end, proposed_work_date, proposed_breaks_min, reason, created_at
		) VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, $6, 0, 'Test reason', $7)`,
		m.server.Org.ID, m.ID, entryID, startAt, startAt.Add(time.Hour), m.server.Org.GetDate(startAt), m.server.Clock.Now())
}

// GetHours returns the member's own hours in the week or period that holds date.
func (m *Member) GetHours(hoursRange api.HoursRange, date string) api.Hours {
	m.server.t.Helper()
	return RequireJSON[api.Hours](m.server.t, m.Get(fmt.Sprintf("/hours?range=%s&date=%s", hoursRange, date)))
}

// PostConfirmation asks to confirm the period that starts on periodStart.
func (m *Member) PostConfirmation(periodStart string, totalMinutes int) Response {
	return m.Post("/periods/confirm", map[string]any{"periodStart": periodStart, "totalMinutes": totalMinutes})
}

// CountNotices returns the number of the member's inbox items of that kind.
func (m *Member) CountNotices(kind api.NotificationKind) int {
	return m.server.QueryInt(`SELECT count(*) FROM notifications WHERE member_id = $1 AND kind = $2`, m.ID, kind)
}

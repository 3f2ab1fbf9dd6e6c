package servertest

import (
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/calendar"
	"arrivo/internal/session"
	"arrivo/internal/worktime"
)

// Member is an active member with a session.
type Member struct {
	*Client
	ID    uuid.UUID
	Email string
}

// Site is an active site with a radius of 150 m.
type Site struct {
	ID  uuid.UUID
	Lat float64
	Lng float64
}

// CreateStaff returns a new staff member.
func (s *Server) CreateStaff() *Member { return s.createMember("Test Staff", "staff", false) }

// CreateManager returns a new manager who is not an admin.
func (s *Server) CreateManager() *Member { return s.createMember("Test Manager", "manager", false) }

// CreateAdmin returns a new admin.
func (s *Server) CreateAdmin() *Member { return s.createMember("Test Admin", "manager", true) }

func (s *Server) createMember(displayName, role string, isAdmin bool) *Member {
	id, now := uuid.New(), s.Clock.Now()
	email := id.String() + "@example.com"
	s.Exec(`WITH auth_user AS (INSERT INTO auth_users (id, email) VALUES (gen_random_uuid(), $3) RETURNING id)
		INSERT INTO members (id, org_id, auth_user_id, email, display_name, role, is_admin, status, created_at)
		SELECT $1, $2, auth_user.id, $3, $4, $5, $6, 'active', $7 FROM auth_user`,
		id, s.Org.ID, email, displayName, role, isAdmin, now)
	token, err := session.Create(s.t.Context(), s.Pool, []byte(JWTSecret), id, session.Device{}, now)
	require.NoError(s.t, err)
	return &Member{Client: s.NewClient(token), ID: id, Email: email}
}

// CreateSite returns a site assigned to members. Each new site lies about 11 km north of the previous one.
func (s *Server) CreateSite(name string, members ...*Member) Site {
	site := Site{ID: uuid.New(), Lat: 40.7 + 0.1*float64(s.QueryInt(`SELECT count(*) FROM sites`)), Lng: -74}
	s.Exec(`INSERT INTO sites (id, org_id, name, lat, lng, radius_m, created_at) VALUES ($1, $2, $3, $4, $5, 150, $6)`,
		site.ID, s.Org.ID, name, site.Lat, site.Lng, s.Clock.Now())
	for _, member := range members {
		s.Exec(`INSERT INTO member_sites (member_id, site_id) VALUES ($1, $2)`, member.ID, site.ID)
	}
	return site
}

// CreateScheduleDay schedules the member on weekday from start to end, both "15:04". siteID may be nil.
func (m *Member) CreateScheduleDay(weekday time.Weekday, start, end string, siteID *uuid.UUID) {
	m.server.Exec(`INSERT INTO schedule_days (id, org_id, member_id, weekday, start_minute, end_minute, site_id)
		VALUES (gen_random_uuid(), $1, $2, $3, extract(epoch FROM $4::text::time) / 60, extract(epoch FROM $5::text::time) / 60, $6)`,
		m.server.Org.ID, m.ID, int(weekday), start, end, siteID)
}

// CreateApprovedTimeOff stores an approved vacation and returns its id.
func (m *Member) CreateApprovedTimeOff(startDate, endDate string) uuid.UUID {
	id := uuid.New()
	m.server.Exec(`INSERT INTO time_off_requests (id, org_id, member_id, start_date, end_date, type, state, created_at)
		VALUES ($1, $2, $3, $4, $5, 'vacation', 'approved', $6)`,
		id, m.server.Org.ID, m.ID, calendar.MustParseDate(startDate), calendar.MustParseDate(endDate), m.server.Clock.Now())
	return id
}

// CreateOpenEntry stores an open manual entry without a site and returns its id. start has the format of ParseTime.
func (m *Member) CreateOpenEntry(start string) uuid.UUID {
	return m.insertEntry(start, nil, "open", nil)
}

// CreateEntry stores a closed manual entry without a site and returns its id. Times have the format of ParseTime.
func (m *Member) CreateEntry(start, end string, breaks ...worktime.Break) uuid.UUID {
	return m.insertEntry(start, new(m.server.ParseTime(end)), "closed", breaks)
}

// NewUnpaidBreak returns a break for CreateEntry.
func (s *Server) NewUnpaidBreak(start, end string) worktime.Break {
	return worktime.Break{ID: uuid.New(), Start: s.ParseTime(start), End: new(s.ParseTime(end))}
}

func (m *Member) insertEntry(start string, endAt *time.Time, state string, breaks []worktime.Break) uuid.UUID {
	id, startAt := uuid.New(), m.server.ParseTime(start)
	m.server.Exec(`INSERT INTO time_entries (id, org_id, member_id, start_at, end_at, work_date, source, state, breaks, unpaid_break_minutes)
		VALUES ($1, $2, $3, $4, $5, $6, 'manual', $7, $8, $9)`,
		id, m.server.Org.ID, m.ID, startAt, endAt, m.server.Org.GetDate(startAt), state,
		append([]worktime.Break{}, breaks...), worktime.SumUnpaidMinutes(breaks))
	return id
}

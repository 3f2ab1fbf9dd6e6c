package onsite

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/app"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/organization"
	"arrivo/internal/schedule"
	"arrivo/internal/timeentry"
)

// organizationState is one snapshot of everything that the report is computed from. The maps are keyed by member id.
type organizationState struct {
	now      time.Time
	today    calendar.Date
	dayStart time.Time
	members  []db.ListOnSiteMembersRow
	sites    []db.Site

	presences     map[uuid.UUID]presence
	lastClockOuts map[uuid.UUID]time.Time
	// shifts are those of absent members that start today or run into it, ordered by start, without those that time off removes.
	shifts       map[uuid.UUID][]schedule.Shift
	timeOffTypes map[uuid.UUID]string
}

func readState(ctx context.Context, env *app.Environment, orgID uuid.UUID) (*organizationState, error) {
	state := &organizationState{now: env.Now()}
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err := pgx.BeginTxFunc(ctx, env.Pool, options, func(tx pgx.Tx) error {
		org, err := organization.Get(ctx, tx, orgID)
		if err != nil {
			return err
		}
		state.today = org.GetDate(state.now)
		state.dayStart = calendar.GetDayStart(state.today, org.Location)
		if err := state.readAttendance(ctx, db.New(tx), orgID); err != nil {
			return err
		}
		return state.readSchedules(ctx, db.New(tx), org)
	})
	return state, err
}

func (s *organizationState) readAttendance(ctx context.Context, queries *db.Queries, orgID uuid.UUID) (err error) {
	if s.members, err = queries.ListOnSiteMembers(ctx, orgID); err != nil {
		return fmt.Errorf("list active members: %w", err)
	}
	if s.sites, err = queries.ListOnSiteSites(ctx, orgID); err != nil {
		return fmt.Errorf("list sites: %w", err)
	}
	// An entry that started before this neither ended today nor still reads as open.
	minStartAt := s.dayStart.Add(-timeentry.MaxDuration - timeentry.ExitGracePeriod)
	entries, err := queries.ListLatestEntries(ctx, db.ListLatestEntriesParams{OrgID: orgID, MinStartAt: minStartAt})
	if err != nil {
		return fmt.Errorf("list latest time entries: %w", err)
	}
	s.presences, s.lastClockOuts = make(map[uuid.UUID]presence, len(entries)), make(map[uuid.UUID]time.Time, len(entries))
	for _, entry := range entries {
		found, isPresent, err := findPresence(entry, s.now)
		switch {
		case err != nil:
			return err
		case isPresent:
			s.presences[entry.MemberID] = found
		case entry.EndAt != nil:
			s.lastClockOuts[entry.MemberID] = *entry.EndAt
		}
	}
	return nil
}

func (s *organizationState) readSchedules(ctx context.Context, queries *db.Queries, org organization.Organization) error {
	days, err := queries.ListScheduleDaysOfAbsentMembers(ctx, db.ListScheduleDaysOfAbsentMembersParams{
		OrgID: org.ID, Today: s.today, PresentMemberIds: slices.Collect(maps.Keys(s.presences)),
	})
	if err != nil {
		return fmt.Errorf("list schedules: %w", err)
	}
	dates := calendar.Range{Start: s.today.AddDays(-1), End: s.today}
	timeOff, err := queries.ListOrganizationApprovedTimeOff(ctx, db.ListOrganizationApprovedTimeOffParams{
		OrgID: org.ID, StartDate: dates.Start, EndDate: dates.End,
	})
	if err != nil {
		return fmt.Errorf("list time off: %w", err)
	}
	s.shifts = make(map[uuid.UUID][]schedule.Shift, len(days))
	for _, shift := range schedule.ExpandShifts(days, timeOff, dates, org.Location) {
		if shift.TimeOffType == "" {
			s.shifts[shift.MemberID] = append(s.shifts[shift.MemberID], shift)
		}
	}
	s.timeOffTypes = make(map[uuid.UUID]string, len(timeOff))
	for _, request := range timeOff {
		if !request.EndDate.Before(s.today) {
			s.timeOffTypes[request.MemberID] = request.Type
		}
	}
	return nil
}

package onsite

import (
	"context"
	"fmt"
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

	latestEntries map[uuid.UUID]*db.TimeEntry
	// shifts start yesterday or today, are ordered by start, and exclude those that time off removes.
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
		return state.readSchedules(ctx, tx, org)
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
	s.latestEntries = make(map[uuid.UUID]*db.TimeEntry, len(entries))
	for index, entry := range entries {
		s.latestEntries[entry.MemberID] = &entries[index]
	}
	return nil
}

func (s *organizationState) readSchedules(ctx context.Context, tx pgx.Tx, org organization.Organization) error {
	shifts, err := schedule.ListOrganizationShifts(ctx, tx, org, calendar.Range{Start: s.today.AddDays(-1), End: s.today})
	if err != nil {
		return err
	}
	s.shifts = map[uuid.UUID][]schedule.Shift{}
	for _, shift := range shifts {
		if shift.TimeOffType == "" {
			s.shifts[shift.MemberID] = append(s.shifts[shift.MemberID], shift)
		}
	}
	timeOff, err := db.New(tx).ListOrganizationApprovedTimeOff(ctx, db.ListOrganizationApprovedTimeOffParams{
		OrgID: org.ID, StartDate: s.today, EndDate: s.today,
	})
	if err != nil {
		return fmt.Errorf("list today's time off: %w", err)
	}
	s.timeOffTypes = make(map[uuid.UUID]string, len(timeOff))
	for _, request := range timeOff {
		s.timeOffTypes[request.MemberID] = request.Type
	}
	return nil
}

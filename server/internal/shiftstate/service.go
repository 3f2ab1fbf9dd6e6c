// Package shiftstate assembles what a phone needs to clock its member without a network.
package shiftstate

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/member"
	"arrivo/internal/organization"
	"arrivo/internal/schedule"
	"arrivo/internal/site"
	"arrivo/internal/timeentry"
)

const (
	windowDaysAhead = 14
	// maxRecentEntryAge exceeds timeentry.MaxDuration, so the recent entries hold the open one and all that touch today.
	maxRecentEntryAge = 48 * time.Hour
)

func getShiftState(ctx context.Context, env *app.Environment, actor identity.Actor) (api.ShiftState, error) {
	now := env.Now()
	org, err := organization.Get(ctx, env.Pool, actor.OrgID)
	if err != nil {
		return api.ShiftState{}, err
	}
	windows, err := listWindows(ctx, env.Pool, org, actor.MemberID, now)
	if err != nil {
		return api.ShiftState{}, err
	}
	entries, err := timeentry.ListSince(ctx, env.Pool, actor, now.Add(-maxRecentEntryAge), now)
	if err != nil {
		return api.ShiftState{}, err
	}
	entries = slices.DeleteFunc(entries, func(entry api.TimeEntry) bool { return entry.State == api.EntryStateVoided })
	openEntry := findOpenEntry(entries)
	sites, err := listSites(ctx, env.Pool, actor.MemberID, openEntry)
	if err != nil {
		return api.ShiftState{}, err
	}
	if err := member.RecordSync(ctx, env.Pool, actor.MemberID, now); err != nil {
		return api.ShiftState{}, fmt.Errorf("record sync of member %s: %w", actor.MemberID, err)
	}
	return api.ShiftState{
		Sites:               sites,
		Windows:             windows,
		OpenEntry:           openEntry,
		RecentEntries:       entries,
		Timezone:            org.Timezone,
		UndoWindowMin:       org.UndoWindowMin,
		MaxPaidBreakMinutes: org.MaxPaidBreakMinutes,
		ServerTime:          now,
	}, nil
}

// findOpenEntry returns the entry that the member is working, or nil. A missing clock-out is not one.
func findOpenEntry(entries []api.TimeEntry) *api.TimeEntry {
	for _, entry := range slices.Backward(entries) {
		if entry.State == api.EntryStateOpen && !entry.IsMissingClockOut {
			return &entry
		}
	}
	return nil
}

// listWindows starts yesterday, because yesterday's overnight shift may still be running.
func listWindows(
	ctx context.Context, tx db.DBTX, org organization.Organization, memberID uuid.UUID, now time.Time,
) ([]api.MonitoringWindow, error) {
	today := org.GetDate(now)
	shifts, err := schedule.ListMemberShifts(ctx, tx, org, memberID, calendar.Range{Start: today.AddDays(-1), End: today.AddDays(windowDaysAhead)})
	if err != nil {
		return nil, err
	}
	windows := []api.MonitoringWindow{}
	for _, shift := range shifts {
		if shift.TimeOffType != "" {
			continue
		}
		start, end := shift.GetMonitoringWindow()
		windows = append(windows, api.MonitoringWindow{
			Start:      start,
			End:        end,
			ShiftStart: shift.Start,
			ShiftEnd:   shift.End,
			SiteID:     shift.SiteID,
			WorkDate:   shift.WorkDate,
			DayStart:   calendar.GetDayStart(shift.WorkDate, org.Location),
			DayEnd:     calendar.GetDayStart(shift.WorkDate.AddDays(1), org.Location),
		})
	}
	return windows, nil
}

// listSites includes the site of openEntry even when it was archived or unassigned, so that leaving it still clocks out.
func listSites(ctx context.Context, tx db.DBTX, memberID uuid.UUID, openEntry *api.TimeEntry) ([]api.Site, error) {
	params := db.ListShiftStateSitesParams{MemberID: memberID}
	if openEntry != nil {
		params.OpenEntrySiteID = openEntry.SiteID
	}
	rows, err := db.New(tx).ListShiftStateSites(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list sites of member %s: %w", memberID, err)
	}
	sites := make([]api.Site, len(rows))
	for index, row := range rows {
		sites[index] = site.ToAPI(row)
	}
	return sites, nil
}

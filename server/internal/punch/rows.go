package punch

import (
	"bytes"
	"slices"
	"time"

	"github.com/google/uuid"

	"arrivo/internal/calendar"
	"arrivo/internal/db"
)

// entryRow is a row of ListEntriesForPunches.
type entryRow struct {
	db.TimeEntry
	SiteName            *string
	PendingCorrectionID *uuid.UUID
}

// storedRows is all that is read for one batch.
type storedRows struct {
	scope scope
	// member is nil unless the transaction has locked the member.
	member  *db.LockPunchingMembersRow
	punches []db.PunchEvent
	// entries are ordered by id.
	entries         []entryRow
	sites           []db.ListSitesOfPunchesRow
	scheduleDays    []db.ScheduleDay
	approvedTimeOff []db.TimeOffRequest
}

// groupRows holds the rows of each batch of a group, by member id.
type groupRows map[uuid.UUID]*storedRows

func (group groupRows) addPunch(punch db.PunchEvent) {
	rows := group[punch.MemberID]
	rows.punches = append(rows.punches, punch)
}

func (group groupRows) addEntry(entry entryRow) {
	rows := group[entry.MemberID]
	if index, isFound := rows.searchEntries(entry.ID); !isFound {
		rows.entries = slices.Insert(rows.entries, index, entry)
	}
}

// addSite gives site to the batches of its own organization that name it.
func (group groupRows) addSite(site db.ListSitesOfPunchesRow) {
	for _, rows := range group {
		if rows.scope.orgID == site.OrgID && slices.Contains(rows.scope.siteIDs, site.ID) {
			rows.sites = append(rows.sites, site)
		}
	}
}

func (group groupRows) addScheduleDay(day db.ScheduleDay) {
	rows := group[day.MemberID]
	rows.scheduleDays = append(rows.scheduleDays, day)
}

func (group groupRows) addTimeOff(timeOff db.TimeOffRequest) {
	rows := group[timeOff.MemberID]
	rows.approvedTimeOff = append(rows.approvedTimeOff, timeOff)
}

// findEntry returns nil when the entry was not read.
func (rows *storedRows) findEntry(id uuid.UUID) *entryRow {
	if index, isFound := rows.searchEntries(id); isFound {
		return &rows.entries[index]
	}
	return nil
}

func (rows *storedRows) searchEntries(id uuid.UUID) (index int, isFound bool) {
	return slices.BinarySearchFunc(rows.entries, id, func(row entryRow, id uuid.UUID) int { return bytes.Compare(row.ID[:], id[:]) })
}

func newSnapshot(rows *storedRows) (*snapshot, error) {
	location, err := calendar.LoadLocation(rows.member.Timezone)
	if err != nil {
		return nil, err
	}
	state := &snapshot{
		location:            location,
		undoWindow:          time.Duration(rows.member.UndoWindowMin) * time.Minute,
		maxPaidBreakMinutes: rows.member.MaxPaidBreakMinutes,
		sitesByID:           map[uuid.UUID]db.ListSitesOfPunchesRow{},
		scheduleDays:        rows.scheduleDays,
		approvedTimeOff:     rows.approvedTimeOff,
		punchesByID:         map[uuid.UUID]*db.PunchEvent{},
	}
	for _, site := range rows.sites {
		state.sitesByID[site.ID] = site
	}
	for _, punch := range rows.punches {
		state.punchesByID[punch.DeviceEventID] = &punch
	}
	for _, row := range rows.entries {
		state.entries = append(state.entries, &row.TimeEntry)
	}
	return state, nil
}

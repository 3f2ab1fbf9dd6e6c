package punch

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/calendar"
	"arrivo/internal/db"
)

// entryRow is a row of ListEntriesForPunches.
type entryRow struct {
	db.TimeEntry
	SiteName            *string
	PendingCorrectionID *uuid.UUID
}

// storedRows is all that a batch reads.
type storedRows struct {
	member          db.LockPunchingMemberRow
	punches         []db.PunchEvent
	entries         []entryRow
	sites           []db.ListSitesOfPunchesRow
	scheduleDays    []db.ScheduleDay
	approvedTimeOff []db.TimeOffRequest
}

// loadRows locks the member and reads in the same round trip. Each statement takes its own snapshot, so the reads
// see whatever the previous holder of the lock committed.
func loadRows(ctx context.Context, tx pgx.Tx, request batch) (*storedRows, error) {
	rows, bounds := &storedRows{}, newScope(request)
	dates := bounds.getShiftDates()

	reads := &pgx.Batch{}
	reads.Queue(db.LockPunchingMember, request.memberID).Query(func(result pgx.Rows) (err error) {
		rows.member, err = pgx.CollectOneRow(result, pgx.RowToStructByPos[db.LockPunchingMemberRow])
		return err
	})
	queueRead(reads, &rows.punches, db.ListPunchesByEventID, bounds.eventIDs, request.memberID)
	queueRead(reads, &rows.entries, db.ListEntriesForPunches,
		request.memberID, bounds.minAt, bounds.maxAt, bounds.eventIDs, bounds.undoCount)
	if len(bounds.siteIDs) > 0 {
		queueRead(reads, &rows.sites, db.ListSitesOfPunches, request.orgID, bounds.siteIDs)
	}
	if bounds.hasGeofenceIn {
		queueRead(reads, &rows.approvedTimeOff, db.ListMemberApprovedTimeOff, request.memberID, dates.Start, dates.End)
	}
	if bounds.hasGeofenceOut {
		queueRead(reads, &rows.scheduleDays, db.ListMemberScheduleDays, request.memberID, request.orgID, dates.Start, dates.End)
	}
	err := tx.SendBatch(ctx, reads).Close()

	// An `in` needs the schedule only near time off, which is rare enough for a second round trip.
	if err == nil && len(rows.approvedTimeOff) > 0 && !bounds.hasGeofenceOut {
		rows.scheduleDays, err = db.New(tx).ListMemberScheduleDays(ctx, db.ListMemberScheduleDaysParams{
			MemberID: request.memberID, OrgID: request.orgID, StartDate: dates.Start, EndDate: dates.End,
		})
	}
	if err != nil {
		return nil, fmt.Errorf("read punch state of member %s: %w", request.memberID, err)
	}
	return rows, nil
}

// queueRead adds a query to reads. Its columns must be the fields of Row, in order.
func queueRead[Row any](reads *pgx.Batch, destination *[]Row, query string, args ...any) {
	reads.Queue(query, args...).Query(func(result pgx.Rows) (err error) {
		*destination, err = pgx.CollectRows(result, pgx.RowToStructByPos[Row])
		return err
	})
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

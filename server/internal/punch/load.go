package punch

import (
	"bytes"
	"context"
	"fmt"
	"slices"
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

// loadRows locks the member and reads, for an ordinary punch in one round trip. Each statement takes its own snapshot,
// so the reads see whatever the previous holder of the lock committed.
func loadRows(ctx context.Context, tx pgx.Tx, request batch) (*storedRows, error) {
	rows, bounds := &storedRows{}, newScope(request)
	err := sendBatch(ctx, tx, rows.buildFirstReads(request, bounds))
	if err == nil {
		err = sendBatch(ctx, tx, rows.buildFollowUpReads(request, bounds))
	}
	if err != nil {
		return nil, fmt.Errorf("read punch state of member %s: %w", request.memberID, err)
	}
	slices.SortFunc(rows.entries, func(a, b entryRow) int { return bytes.Compare(a.ID[:], b.ID[:]) })
	rows.entries = slices.CompactFunc(rows.entries, func(a, b entryRow) bool { return a.ID == b.ID })
	return rows, nil
}

func (rows *storedRows) buildFirstReads(request batch, bounds scope) *pgx.Batch {
	reads, dates := &pgx.Batch{}, bounds.getShiftDates()
	reads.Queue(db.LockPunchingMember, request.memberID).Query(func(result pgx.Rows) (err error) {
		rows.member, err = pgx.CollectOneRow(result, pgx.RowToStructByPos[db.LockPunchingMemberRow])
		return err
	})
	queueRead(reads, &rows.punches, db.ListPunchesByEventID, bounds.eventIDs, request.memberID)
	queueRead(reads, &rows.entries, db.ListEntriesForPunches, request.memberID, bounds.minAt, bounds.maxAt, bounds.undoCount)
	if len(bounds.siteIDs) > 0 {
		queueRead(reads, &rows.sites, db.ListSitesOfPunches, request.orgID, bounds.siteIDs)
	}
	if bounds.hasGeofenceIn {
		queueRead(reads, &rows.approvedTimeOff, db.ListMemberApprovedTimeOff, request.memberID, dates.Start, dates.End)
	}
	if bounds.hasGeofenceOut {
		queueRead(reads, &rows.scheduleDays, db.ListMemberScheduleDays, request.memberID, request.orgID, dates.Start, dates.End)
	}
	return reads
}

// buildFollowUpReads returns the rare reads that depend on the first: the schedule for an `in` near time off, and the
// entries of stored punches, which a late retry or a punch with an old target names.
func (rows *storedRows) buildFollowUpReads(request batch, bounds scope) *pgx.Batch {
	reads, dates := &pgx.Batch{}, bounds.getShiftDates()
	if len(rows.approvedTimeOff) > 0 && !bounds.hasGeofenceOut {
		queueRead(reads, &rows.scheduleDays, db.ListMemberScheduleDays, request.memberID, request.orgID, dates.Start, dates.End)
	}
	var missingEntryIDs []uuid.UUID
	for _, punch := range rows.punches {
		if punch.TimeEntryID != nil && rows.findEntry(*punch.TimeEntryID) == nil {
			missingEntryIDs = append(missingEntryIDs, *punch.TimeEntryID)
		}
	}
	if len(missingEntryIDs) > 0 {
		queueRead(reads, &rows.entries, db.ListEntriesByID, missingEntryIDs)
	}
	return reads
}

// findEntry returns nil when the entry was not read.
func (rows *storedRows) findEntry(id uuid.UUID) *entryRow {
	for index := range rows.entries {
		if rows.entries[index].ID == id {
			return &rows.entries[index]
		}
	}
	return nil
}

// sendBatch makes no round trip when statements is empty.
func sendBatch(ctx context.Context, tx pgx.Tx, statements *pgx.Batch) error {
	if statements.Len() == 0 {
		return nil
	}
	return tx.SendBatch(ctx, statements).Close()
}

// queueRead adds to reads a query that appends to destination. Its columns must be the fields of Row, in order.
func queueRead[Row any](reads *pgx.Batch, destination *[]Row, query string, args ...any) {
	reads.Queue(query, args...).Query(func(result pgx.Rows) (err error) {
		*destination, err = pgx.AppendRows(*destination, result, pgx.RowToStructByPos[Row])
		return err
	})
}

func newSnapshot(rows *storedRows) (*snapshot, error) {
	location, err := calendar.LoadLocation(rows.member.Timezone)
	if err != nil {
		return nil, err
	}
	state := &snapshot{
		lastSyncAt:          rows.member.LastSyncAt,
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

package punch

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/db"
)

// loadRows locks the members and reads, for ordinary punches in one round trip. Each statement takes its own snapshot,
// so the reads see whatever the previous holder of a lock committed.
func loadRows(ctx context.Context, tx pgx.Tx, group groupRows) error {
	err := sendBatch(ctx, tx, group.buildFirstReads())
	if err == nil {
		err = sendBatch(ctx, tx, group.buildFollowUpReads())
	}
	if err != nil {
		return fmt.Errorf("read punch state of %d members: %w", len(group), err)
	}
	return nil
}

func (group groupRows) buildFirstReads() *pgx.Batch {
	reads := &pgx.Batch{}
	queueRead(reads, func(row db.LockPunchingMembersRow) { group[row.ID].member = &row }, db.LockPunchingMembers, slices.Collect(maps.Keys(group)))
	group.queuePunchRead(reads)
	group.queueEntryRead(reads)
	group.queueSiteRead(reads)
	queueDateRangeRead(reads, group, func(rows *storedRows) bool { return rows.scope.hasGeofenceIn }, group.addTimeOff, db.ListApprovedTimeOffForPunches)
	queueDateRangeRead(reads, group, func(rows *storedRows) bool { return rows.scope.hasGeofenceOut }, group.addScheduleDay, db.ListScheduleDaysForPunches)
	return reads
}

// buildFollowUpReads returns the rare reads that depend on the first: the schedule for an `in` near time off, and the
// entries of stored punches, which a late retry or a punch with an old target names.
func (group groupRows) buildFollowUpReads() *pgx.Batch {
	reads := &pgx.Batch{}
	needsSchedule := func(rows *storedRows) bool { return len(rows.approvedTimeOff) > 0 && !rows.scope.hasGeofenceOut }
	queueDateRangeRead(reads, group, needsSchedule, group.addScheduleDay, db.ListScheduleDaysForPunches)
	var missingEntryIDs []uuid.UUID
	for _, rows := range group {
		for _, punch := range rows.punches {
			if punch.TimeEntryID != nil && rows.findEntry(*punch.TimeEntryID) == nil {
				missingEntryIDs = append(missingEntryIDs, *punch.TimeEntryID)
			}
		}
	}
	queueRead(reads, group.addEntry, db.ListEntriesByID, missingEntryIDs)
	return reads
}

func (group groupRows) queuePunchRead(reads *pgx.Batch) {
	var keys db.ListPunchesByEventIDParams
	for memberID, rows := range group {
		for _, eventID := range rows.scope.eventIDs {
			keys.MemberIds, keys.DeviceEventIds = append(keys.MemberIds, memberID), append(keys.DeviceEventIds, eventID)
		}
	}
	queueRead(reads, group.addPunch, db.ListPunchesByEventID, keys.MemberIds, keys.DeviceEventIds)
}

func (group groupRows) queueEntryRead(reads *pgx.Batch) {
	var keys db.ListEntriesForPunchesParams
	for memberID, rows := range group {
		keys.MemberIds, keys.UndoCounts = append(keys.MemberIds, memberID), append(keys.UndoCounts, rows.scope.undoCount)
		keys.MinInstants, keys.MaxInstants = append(keys.MinInstants, rows.scope.minAt), append(keys.MaxInstants, rows.scope.maxAt)
	}
	queueRead(reads, group.addEntry, db.ListEntriesForPunches, keys.MemberIds, keys.MinInstants, keys.MaxInstants, keys.UndoCounts)
}

func (group groupRows) queueSiteRead(reads *pgx.Batch) {
	var siteIDs []uuid.UUID
	for _, rows := range group {
		siteIDs = append(siteIDs, rows.scope.siteIDs...)
	}
	queueRead(reads, group.addSite, db.ListSitesOfPunches, siteIDs)
}

// queueDateRangeRead reads the shift dates of the batches for which isNeeded is true.
func queueDateRangeRead[Row any](reads *pgx.Batch, group groupRows, isNeeded func(*storedRows) bool, addRow func(Row), query string) {
	var keys db.ListScheduleDaysForPunchesParams
	for memberID, rows := range group {
		if isNeeded(rows) {
			dates := rows.scope.getShiftDates()
			keys.MemberIds = append(keys.MemberIds, memberID)
			keys.StartDates, keys.EndDates = append(keys.StartDates, dates.Start), append(keys.EndDates, dates.End)
		}
	}
	queueRead(reads, addRow, query, keys.MemberIds, keys.StartDates, keys.EndDates)
}

// queueRead adds query to reads unless ids, its first parameter, is empty. Its columns must be the fields of Row, in order.
func queueRead[Row any](reads *pgx.Batch, addRow func(Row), query string, ids []uuid.UUID, otherColumns ...any) {
	if len(ids) == 0 {
		return
	}
	reads.Queue(query, append([]any{ids}, otherColumns...)...).Query(func(result pgx.Rows) error {
		rows, err := pgx.CollectRows(result, pgx.RowToStructByPos[Row])
		for _, row := range rows {
			addRow(row)
		}
		return err
	})
}

// sendBatch makes no round trip when statements is empty.
func sendBatch(ctx context.Context, tx pgx.Tx, statements *pgx.Batch) error {
	if statements.Len() == 0 {
		return nil
	}
	return tx.SendBatch(ctx, statements).Close()
}

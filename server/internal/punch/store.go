package punch

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/member"
	"arrivo/internal/timeentry"
)

// storeDecisions writes the decisions and the times of the syncs in one round trip, and sets WorkedMinutes on the entries that
// it writes. confirmedMemberIDs are the members with a confirmed period that may hold one of their changed work dates.
func storeDecisions(ctx context.Context, tx pgx.Tx, group []decidedBatch) (confirmedMemberIDs []uuid.UUID, err error) {
	writes, workedMinutesByID := &pgx.Batch{}, map[uuid.UUID]int{}
	queueSyncWrite(writes, group)
	queuePunchWrites(writes, group)
	queueEntryWrites(writes, group, workedMinutesByID)
	queueConfirmationRead(writes, group, &confirmedMemberIDs)
	if err := sendBatch(ctx, tx, writes); err != nil {
		return nil, fmt.Errorf("store punches of %d members: %w", len(group), err)
	}
	for _, decided := range group {
		for _, write := range decided.entryWrites {
			decided.state.entries.findByID(&write.ID).WorkedMinutes = workedMinutesByID[write.ID]
		}
	}
	return confirmedMemberIDs, nil
}

// queueSyncWrite records the arrival time of the group's first batch for each member whose sync is due.
func queueSyncWrite(writes *pgx.Batch, group []decidedBatch) {
	var memberIDs []uuid.UUID
	for _, decided := range group {
		if member.IsSyncDue(decided.rows.member.LastSyncAt, decided.now) {
			memberIDs = append(memberIDs, decided.memberID)
		}
	}
	if len(memberIDs) > 0 {
		member.QueueSyncs(writes, memberIDs, group[0].now)
	}
}

func queuePunchWrites(writes *pgx.Batch, group []decidedBatch) {
	var punches []*db.PunchEvent
	for _, decided := range group {
		punches = append(punches, decided.newPunches...)
		for _, eventID := range decided.undoneEventIDs {
			writes.Queue(db.EraseUndonePunchCoordinates, decided.memberID, eventID)
		}
	}
	if len(punches) > 0 {
		writes.Queue(db.InsertPunches, punches)
	}
}

// queueEntryWrites keeps the order of each member's writes: statement n holds write n of every member.
func queueEntryWrites(writes *pgx.Batch, group []decidedBatch, workedMinutesByID map[uuid.UUID]int) {
	for writeIndex := 0; ; writeIndex++ {
		var entries []db.TimeEntry
		for _, decided := range group {
			if writeIndex < len(decided.entryWrites) {
				entries = append(entries, decided.entryWrites[writeIndex])
			}
		}
		if len(entries) == 0 {
			return
		}
		timeentry.QueuePunchWrites(writes, entries, workedMinutesByID)
	}
}

func queueConfirmationRead(statements *pgx.Batch, group []decidedBatch, confirmedMemberIDs *[]uuid.UUID) {
	var keys db.ListMembersWithConfirmationSinceParams
	for _, decided := range group {
		if len(decided.changedWorkDates) > 0 {
			keys.MemberIds = append(keys.MemberIds, decided.memberID)
			keys.WorkDates = append(keys.WorkDates, slices.MinFunc(decided.changedWorkDates, calendar.Date.Sub))
		}
	}
	if len(keys.MemberIds) > 0 {
		statements.Queue(db.ListMembersWithConfirmationSince, keys.MemberIds, keys.WorkDates).Query(func(rows pgx.Rows) (err error) {
			*confirmedMemberIDs, err = pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
			return err
		})
	}
}

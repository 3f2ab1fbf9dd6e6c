package punch

import (
	"context"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"

	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/member"
	"arrivo/internal/timeentry"
)

// storeDecision writes decided and the time of the sync in one round trip, and sets WorkedMinutes on the entries that it writes.
// mayAffectConfirmation is false when no confirmed period can hold one of the changed work dates.
func storeDecision(ctx context.Context, tx pgx.Tx, request batch, state *snapshot, decided decision) (mayAffectConfirmation bool, err error) {
	writes := &pgx.Batch{}
	member.QueueSync(writes, request.memberID, state.lastSyncAt, request.now)
	for _, punch := range decided.newPunches {
		writes.Queue(db.InsertPunch,
			punch.MemberID, punch.DeviceEventID, punch.DeviceID, punch.Kind, punch.At, punch.Trigger, punch.SiteID, punch.TargetEventID,
			punch.Lat, punch.Lng, punch.AccuracyM, punch.IsMocked, punch.Status, punch.Code, punch.TimeEntryID, punch.ReceivedAt)
	}
	for _, eventID := range decided.undoneEventIDs {
		writes.Queue(db.EraseUndonePunchCoordinates, request.memberID, eventID)
	}
	for _, write := range decided.entryWrites {
		if write.isInsert {
			timeentry.QueuePunchInsert(writes, write.TimeEntry)
		} else {
			timeentry.QueuePunchUpdate(writes, write.TimeEntry, &state.entries.findByID(&write.ID).WorkedMinutes)
		}
	}
	if len(decided.changedWorkDates) > 0 {
		firstDate := slices.MinFunc(decided.changedWorkDates, calendar.Date.Sub)
		writes.Queue(db.HasConfirmationSince, request.memberID, firstDate).QueryRow(func(row pgx.Row) error {
			return row.Scan(&mayAffectConfirmation)
		})
	}
	if err := sendBatch(ctx, tx, writes); err != nil {
		return false, fmt.Errorf("store punches of member %s: %w", request.memberID, err)
	}
	return mayAffectConfirmation, nil
}

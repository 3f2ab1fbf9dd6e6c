package timeentry

import (
	"github.com/jackc/pgx/v5"

	"arrivo/internal/db"
)

// QueuePunchInsert adds to batch the insert of an open entry without breaks, as an `in` punch creates it.
func QueuePunchInsert(batch *pgx.Batch, entry db.TimeEntry) {
	batch.Queue(db.InsertPunchedEntry,
		entry.ID, entry.OrgID, entry.MemberID, entry.SiteID, entry.DeviceEventID, entry.StartAt, entry.WorkDate, entry.Source, entry.Flags,
		entry.ClockInLat, entry.ClockInLng, entry.ClockInAccuracyM)
}

// QueuePunchUpdate adds to batch the update of all that a punch can change in entry. Voiding erases the coordinates.
// When the batch runs, workedMinutes receives the value that the database computed.
func QueuePunchUpdate(batch *pgx.Batch, entry db.TimeEntry, workedMinutes *int) {
	batch.Queue(db.UpdatePunchedEntry,
		entry.ID, entry.State, entry.EndAt, entry.ClosingEventID, entry.IsClosedDuringBreak, entry.ProvisionalUntil,
		entry.Breaks, entry.UnpaidBreakMinutes, entry.Flags,
		entry.ConflictReason, entry.ConflictStartAt, entry.ConflictEndAt, entry.Version,
	).QueryRow(func(row pgx.Row) error { return row.Scan(workedMinutes) })
}

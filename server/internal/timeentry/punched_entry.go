package timeentry

import (
	"github.com/jackc/pgx/v5"

	"arrivo/internal/db"
)

// QueuePunchedEntry adds to batch the write of an entry that a punch opened or changed.
// When the batch runs, workedMinutes receives the value that the database computed.
func QueuePunchedEntry(batch *pgx.Batch, entry db.TimeEntry, workedMinutes *int) {
	batch.Queue(db.SavePunchedEntry,
		entry.ID, entry.OrgID, entry.MemberID, entry.SiteID, entry.DeviceEventID, entry.StartAt, entry.WorkDate, entry.Source,
		entry.State, entry.EndAt, entry.ClosingEventID, entry.IsClosedDuringBreak, entry.ProvisionalUntil,
		entry.Breaks, entry.UnpaidBreakMinutes, entry.Flags,
		entry.ConflictReason, entry.ConflictStartAt, entry.ConflictEndAt,
		entry.ClockInLat, entry.ClockInLng, entry.ClockInAccuracyM, entry.Version,
	).QueryRow(func(row pgx.Row) error { return row.Scan(workedMinutes) })
}

package timeentry

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/db"
)

// QueuePunchWrites adds to batch one statement that inserts each of entries, or updates all that a punch can change in it.
// entries must belong to different members, because their order is undefined. Voiding erases the coordinates.
// When the batch runs, workedMinutesByID receives the values that the database computed.
func QueuePunchWrites(batch *pgx.Batch, entries []db.TimeEntry, workedMinutesByID map[uuid.UUID]int) {
	batch.Queue(db.UpsertPunchedEntries, entries).Query(func(rows pgx.Rows) error {
		var row db.UpsertPunchedEntriesRow
		result, err := pgx.ForEachRow(rows, []any{&row.ID, &row.WorkedMinutes}, func() error {
			workedMinutesByID[row.ID] = row.WorkedMinutes
			return nil
		})
		if err == nil && result.RowsAffected() != int64(len(entries)) {
			return fmt.Errorf("an entry id already exists: expected to write %d entries, wrote %d", len(entries), result.RowsAffected())
		}
		return err
	})
}

package member

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/db"
)

// QueueSync adds RecordSync's write to batch, unless it would change nothing because lastSyncAt is within a minute of now.
func QueueSync(batch *pgx.Batch, memberID uuid.UUID, lastSyncAt *time.Time, now time.Time) {
	if lastSyncAt == nil || now.Sub(*lastSyncAt) > time.Minute {
		batch.Queue(db.RecordMemberSync, now, memberID)
	}
}

package member

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/db"
)

// IsSyncDue reports whether RecordSync would write for a member whose last sync was at lastSyncAt.
func IsSyncDue(lastSyncAt *time.Time, now time.Time) bool {
	return lastSyncAt == nil || now.Sub(*lastSyncAt) > time.Minute
}

// QueueSyncs adds to batch one statement that records a sync at now for the locked members of memberIDs.
func QueueSyncs(batch *pgx.Batch, memberIDs []uuid.UUID, now time.Time) {
	batch.Queue(db.RecordMemberSyncs, now, memberIDs)
}

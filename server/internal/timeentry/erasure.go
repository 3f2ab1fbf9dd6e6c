package timeentry

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/db"
)

// EraseCoordinates erases the clock-in coordinates of a locked member's entries.
func EraseCoordinates(ctx context.Context, tx pgx.Tx, memberID uuid.UUID) error {
	return db.New(tx).EraseMemberEntryCoordinates(ctx, memberID)
}

// EraseCoordinatesBefore erases the coordinates of at most maxRowCount entries that start before cutoff, and returns their number.
// It skips rows that another transaction has locked.
func EraseCoordinatesBefore(ctx context.Context, tx db.DBTX, cutoff time.Time, maxRowCount int) (int64, error) {
	return db.New(tx).EraseEntryCoordinatesBefore(ctx, db.EraseEntryCoordinatesBeforeParams{Cutoff: cutoff, MaxRowCount: maxRowCount})
}

package punch

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/db"
)

// EraseDeviceData erases the device ids and coordinates of a locked member's punches.
func EraseDeviceData(ctx context.Context, tx pgx.Tx, memberID uuid.UUID) error {
	return db.New(tx).EraseMemberPunchDeviceData(ctx, memberID)
}

// EraseCoordinatesBefore erases the coordinates of at most maxRowCount punches made before cutoff, and returns their number.
// It skips rows that another transaction has locked.
func EraseCoordinatesBefore(ctx context.Context, tx db.DBTX, cutoff time.Time, maxRowCount int) (int64, error) {
	return db.New(tx).ErasePunchCoordinatesBefore(ctx, db.ErasePunchCoordinatesBeforeParams{Cutoff: cutoff, MaxRowCount: maxRowCount})
}

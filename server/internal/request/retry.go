package request

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/db"
)

// CheckRetry reports whether the locked member has already submitted a request of that kind and id.
// It returns a 409 when id belongs to any other request.
func CheckRetry(ctx context.Context, tx db.DBTX, memberID uuid.UUID, kind api.RequestKind, id uuid.UUID) (isRetry bool, err error) {
	isRetry, err = db.New(tx).HasOwnRequest(ctx, db.HasOwnRequestParams{ID: id, MemberID: memberID, Kind: string(kind)})
	if err != nil {
		return false, fmt.Errorf("look up %s request %s: %w", kind, id, err)
	}
	if isRetry {
		return true, nil
	}
	return false, CheckIDUnused(ctx, tx, id)
}

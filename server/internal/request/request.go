// Package request holds the rules that corrections, time off and site requests share.
package request

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/db"
	"arrivo/internal/problem"
)

// CheckIDUnused returns a 409 when any request has that id. Clients choose ids, and /requests/{id} must name one request.
func CheckIDUnused(ctx context.Context, tx db.DBTX, id uuid.UUID) error {
	isUsed, err := db.New(tx).IsRequestIDUsed(ctx, id)
	if err != nil {
		return fmt.Errorf("look up request id %s: %w", id, err)
	}
	if isUsed {
		return problem.NewConflict("request_id_in_use", "id %s belongs to another request", id).WithField("id")
	}
	return nil
}

// CheckPending returns a 409 unless state is pending.
func CheckPending(id uuid.UUID, state string) error {
	if api.RequestState(state) != api.RequestStatePending {
		return problem.NewConflict("request_not_pending", "request %s is %s, expected pending", id, state)
	}
	return nil
}

// GetDecidedState returns the state that a decision leads to.
func GetDecidedState(isApproved bool) api.RequestState {
	if isApproved {
		return api.RequestStateApproved
	}
	return api.RequestStateRejected
}

// NormalizeNote trims an optional note, and returns nil for a blank one.
func NormalizeNote(note *string) *string {
	if note == nil || strings.TrimSpace(*note) == "" {
		return nil
	}
	return new(strings.TrimSpace(*note))
}

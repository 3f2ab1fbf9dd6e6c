// Package health serves the liveness and readiness probes.
package health

import (
	"context"
	"fmt"

	"arrivo/internal/api"
	"arrivo/internal/app"
)

// Handler implements the package's API operations.
type Handler struct{ Env *app.Environment }

// GetLiveness implements GET /healthz.
func (h Handler) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness204Response{}, nil
}

// GetReadiness implements GET /readyz.
func (h Handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := h.Env.Pool.Ping(ctx); err != nil {
		return nil, fmt.Errorf("ping database: %w", err)
	}
	return api.GetReadiness204Response{}, nil
}

package privacy

import (
	"context"
	"fmt"
	"time"

	"github.com/riverqueue/river"

	"arrivo/internal/app"
	"arrivo/internal/jobs"
	"arrivo/internal/punch"
	"arrivo/internal/timeentry"
)

const (
	coordinateRetention = 90 * 24 * time.Hour
	// erasureBatchSize keeps each statement's row locks short, so that punches do not wait for the job.
	erasureBatchSize = 1000
)

// RegisterJobs adds the hourly erasure of coordinates that are older than coordinateRetention.
func RegisterJobs(registry *jobs.Registry, env *app.Environment) {
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[eraseCoordinatesArgs]) error {
		return eraseExpiredCoordinates(ctx, env)
	}))
	registry.AddPeriodicJob(time.Hour, eraseCoordinatesArgs{})
}

type eraseCoordinatesArgs struct{}

func (eraseCoordinatesArgs) Kind() string { return "erase_expired_coordinates" }

func eraseExpiredCoordinates(ctx context.Context, env *app.Environment) error {
	cutoff := env.Now().Add(-coordinateRetention)
	for {
		punchCount, err := punch.EraseCoordinatesBefore(ctx, env.Pool, cutoff, erasureBatchSize)
		if err != nil {
			return fmt.Errorf("erase coordinates of punches: %w", err)
		}
		entryCount, err := timeentry.EraseCoordinatesBefore(ctx, env.Pool, cutoff, erasureBatchSize)
		if err != nil {
			return fmt.Errorf("erase coordinates of entries: %w", err)
		}
		if max(punchCount, entryCount) < erasureBatchSize {
			return nil
		}
	}
}

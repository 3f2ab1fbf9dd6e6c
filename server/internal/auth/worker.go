package auth

import (
	"context"
	"errors"
	"time"

	"github.com/riverqueue/river"

	"arrivo/internal/app"
	"arrivo/internal/db"
	"arrivo/internal/jobs"
	"arrivo/internal/session"
)

// RegisterJobs adds the hourly deletion of expired codes, rate limit counters and sessions.
func RegisterJobs(registry *jobs.Registry, env *app.Environment) {
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[deleteExpiredArgs]) error {
		now, queries := env.Now(), db.New(env.Pool)
		return errors.Join(
			queries.DeleteExpiredSignInCodes(ctx, now),
			queries.DeleteExpiredRateLimitCounters(ctx, now),
			session.DeleteExpired(ctx, env.Pool, now),
		)
	}))
	registry.AddPeriodicJob(time.Hour, deleteExpiredArgs{})
}

type deleteExpiredArgs struct{}

func (deleteExpiredArgs) Kind() string { return "delete_expired_credentials" }

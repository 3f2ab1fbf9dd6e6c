package server

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivertype"

	"arrivo/internal/jobs"
)

const (
	maxJobWorkers = 4
	// jobRescueDelay is how long the job of a killed replica stays `running`. River's default of an hour would delay its email.
	jobRescueDelay     = 5 * time.Minute
	jobStartRetryDelay = time.Second
)

// RunJobs works River jobs until ctx is cancelled, and then waits for the running ones.
// A started River client survives a database outage but a starting one does not, so a failed start is retried.
func (s *Server) RunJobs(ctx context.Context) error {
	for {
		client, err := s.newJobClient()
		if err != nil {
			return fmt.Errorf("create River client: %w", err)
		}
		if err = client.Start(context.WithoutCancel(ctx)); err == nil {
			<-ctx.Done()
			return stopJobClient(ctx, client)
		}
		s.env.Logger.WarnContext(ctx, "start job workers", "error", err)
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(jobStartRetryDelay):
		}
	}
}

func (s *Server) newJobClient() (*river.Client[pgx.Tx], error) {
	registry := &jobs.Registry{Workers: river.NewWorkers()}
	registerFeatureJobs(registry, s.env)
	return river.NewClient(riverpgxv5.New(s.env.Pool), &river.Config{
		Logger: s.env.Logger,
		Middleware: []rivertype.Middleware{
			river.WorkerMiddlewareFunc(s.recordJobAttempt), river.WorkerMiddlewareFunc(s.publishJobChanges),
		},
		PeriodicJobs:         registry.PeriodicJobs,
		Queues:               map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: maxJobWorkers}},
		RescueStuckJobsAfter: jobRescueDelay,
		Workers:              registry.Workers,
	})
}

func stopJobClient(ctx context.Context, client *river.Client[pgx.Tx]) error {
	stopContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return client.Stop(stopContext)
}

// recordJobAttempt is River worker middleware.
func (s *Server) recordJobAttempt(ctx context.Context, job *rivertype.JobRow, work func(context.Context) error) error {
	err := work(ctx)
	s.metrics.RecordJobAttempt(job.Kind, err)
	return err
}

// Package jobs collects the features' River workers and periodic jobs.
package jobs

import (
	"time"

	"github.com/riverqueue/river"
)

// Registry is filled by each feature's RegisterJobs before the River client is created.
type Registry struct {
	Workers      *river.Workers
	PeriodicJobs []*river.PeriodicJob
}

// AddPeriodicJob makes the leader replica insert a job with args at its election and then every interval.
// The job's worker must be idempotent.
func (r *Registry) AddPeriodicJob(interval time.Duration, args river.JobArgs) {
	r.PeriodicJobs = append(r.PeriodicJobs, river.NewPeriodicJob(
		river.PeriodicInterval(interval),
		func() (river.JobArgs, *river.InsertOpts) { return args, nil },
		&river.PeriodicJobOpts{RunOnStart: true},
	))
}

package timesheet

import (
	"arrivo/internal/app"
	"arrivo/internal/jobs"
)

// RegisterJobs adds the package's workers and periodic jobs.
func RegisterJobs(_ *jobs.Registry, _ *app.Environment) {}

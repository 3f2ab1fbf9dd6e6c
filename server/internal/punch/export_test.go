package punch

import (
	"context"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/identity"
)

// Submission is the arguments of Submit.
type Submission struct {
	Actor identity.Actor
	Body  api.PunchBatch
}

// CommitGroup runs submissions as one group, which requests cannot arrange deterministically. A skipped batch has a nil response.
func CommitGroup(ctx context.Context, env *app.Environment, submissions ...Submission) (responses []*api.PunchBatchResult, err error) {
	requests := make([]batch, len(submissions))
	for index, submission := range submissions {
		if requests[index], err = newBatch(submission.Actor, submission.Body, env.Now()); err != nil {
			return nil, err
		}
	}
	outcomes, err := NewService(env).commitGroup(ctx, requests)
	responses = make([]*api.PunchBatchResult, len(outcomes))
	for index, applied := range outcomes {
		if applied != nil {
			responses[index] = &applied.response
		}
	}
	return responses, err
}

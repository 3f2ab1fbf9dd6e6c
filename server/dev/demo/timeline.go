package demo

import (
	"context"
	"fmt"
	"slices"
	"time"

	"arrivo/dev/standin"
	"arrivo/internal/app"
	"arrivo/internal/identity"
)

// timeline runs use cases at past instants, in time order.
type timeline struct {
	// env reads clock, which only this timeline moves.
	env   *app.Environment
	clock *standin.Clock
	now   time.Time
	steps []step
}

type step struct {
	at    time.Time
	actor identity.Actor
	run   func(ctx context.Context) error
}

func newTimeline(env *app.Environment) *timeline {
	now := env.Now()
	clock, pastEnv := standin.NewFrozenClock(now), *env
	pastEnv.Now = clock.Now
	return &timeline{env: &pastEnv, clock: clock, now: now}
}

// addStep plans run as a request by actor at that instant. A step that lies in the future is dropped.
func (t *timeline) addStep(at time.Time, actor identity.Actor, run func(ctx context.Context) error) {
	if !at.After(t.now) {
		t.steps = append(t.steps, step{at: at, actor: actor, run: run})
	}
}

func (t *timeline) runSteps(ctx context.Context) error {
	slices.SortStableFunc(t.steps, func(a, b step) int { return a.at.Compare(b.at) })
	for _, next := range t.steps {
		t.clock.Set(next.at)
		if err := next.run(identity.WithActor(ctx, next.actor)); err != nil {
			return fmt.Errorf("step of member %s at %s: %w", next.actor.MemberID, next.at.Format(time.RFC3339), err)
		}
	}
	return nil
}

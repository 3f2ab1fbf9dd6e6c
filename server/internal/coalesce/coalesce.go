// Package coalesce combines concurrent calls into groups, so that they share one query or transaction.
package coalesce

import (
	"context"
	"errors"
	"runtime"
	"time"
)

// maxWait bounds the delay that slow groups cause, as on a half-open database connection.
const maxWait = 100 * time.Millisecond

var errPanicked = errors.New("the group's run function panicked")

// Config configures a Queue.
type Config[Input, Output any] struct {
	// Run returns an output for each input, in order. Its context belongs to no caller and ends after Timeout.
	Run     func(ctx context.Context, inputs []Input) ([]Output, error)
	Timeout time.Duration
	// Concurrency is the number of running groups from which calls wait.
	Concurrency  int
	MaxGroupSize int
}

// Queue runs a call at once while fewer than Concurrency groups are running. Otherwise the call waits until one ends, or for
// maxWait, and runs in one group with the other waiting calls. A group runs on the goroutine of its first call.
type Queue[Input, Output any] struct {
	config    Config[Input, Output]
	semaphore chan struct{}
	// waitingCalls is unbuffered, so the waiting calls are its blocked senders.
	waitingCalls chan *call[Input, Output]
}

type call[Input, Output any] struct {
	input  Input
	output Output
	err    error
	done   chan struct{}
}

// NewQueue returns a queue that is safe for concurrent use.
func NewQueue[Input, Output any](config Config[Input, Output]) *Queue[Input, Output] {
	return &Queue[Input, Output]{
		config:       config,
		semaphore:    make(chan struct{}, config.Concurrency),
		waitingCalls: make(chan *call[Input, Output]),
	}
}

// Submit returns the output for input, or the error of its group. The group starts after the call, so it reads no older state.
// ctx cancels only the wait for a group.
func (q *Queue[Input, Output]) Submit(ctx context.Context, input Input) (Output, error) {
	current := &call[Input, Output]{input: input, err: errPanicked, done: make(chan struct{})}
	select {
	case q.semaphore <- struct{}{}:
		defer func() { <-q.semaphore }()
		q.runGroup(q.collectGroup(current))
	case <-time.After(maxWait):
		q.runGroup(q.collectGroup(current))
	case q.waitingCalls <- current:
		<-current.done
	case <-ctx.Done():
		current.err = ctx.Err()
	}
	return current.output, current.err
}

func (q *Queue[Input, Output]) collectGroup(first *call[Input, Output]) []*call[Input, Output] {
	// Yielding lets the requests that are ready to run reach the queue, which makes groups larger. An idle process loses no time.
	runtime.Gosched()
	group := []*call[Input, Output]{first}
	for len(group) < q.config.MaxGroupSize {
		select {
		case waiting := <-q.waitingCalls:
			group = append(group, waiting)
		default:
			return group
		}
	}
	return group
}

func (q *Queue[Input, Output]) runGroup(group []*call[Input, Output]) {
	inputs := make([]Input, len(group))
	for index, grouped := range group {
		inputs[index] = grouped.input
		defer close(grouped.done)
	}
	ctx, cancel := context.WithTimeout(context.Background(), q.config.Timeout)
	defer cancel()
	outputs, err := q.config.Run(ctx, inputs)
	for index, grouped := range group {
		if err == nil {
			grouped.output = outputs[index]
		}
		grouped.err = err
	}
}

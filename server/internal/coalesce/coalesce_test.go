package coalesce

import (
	"context"
	"errors"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

const testTimeout = time.Minute

type runFunction func(ctx context.Context, inputs []int) ([]int, error)

// testQueue has a concurrency of 1, groups of at most 3, and a first group that blocks until unblock is called.
type testQueue struct {
	*Queue[int, int]
	unblock func()
}

func newBlockedQueue(run runFunction) testQueue {
	const blockingInput = -1
	unblocked := make(chan struct{})
	queue := NewQueue(Config[int, int]{Timeout: testTimeout, Concurrency: 1, MaxGroupSize: 3,
		Run: func(ctx context.Context, inputs []int) ([]int, error) {
			if inputs[0] == blockingInput {
				<-unblocked
				return inputs, nil
			}
			return run(ctx, inputs)
		}})
	go func() { _, _ = queue.Submit(context.Background(), blockingInput) }()
	synctest.Wait()
	return testQueue{Queue: queue, unblock: sync.OnceFunc(func() { close(unblocked) })}
}

// submitWhileBlocked submits the inputs 0 to callCount-1 in order, unblocks the queue and returns the results by input.
func (q testQueue) submitWhileBlocked(callCount int) (outputs []int, errs []error) {
	outputs, errs = make([]int, callCount), make([]error, callCount)
	var calls sync.WaitGroup
	for input := range callCount {
		calls.Go(func() {
			defer func() {
				if value := recover(); value != nil {
					errs[input] = value.(error)
				}
			}()
			outputs[input], errs[input] = q.Submit(context.Background(), input)
		})
		synctest.Wait()
	}
	q.unblock()
	calls.Wait()
	return outputs, errs
}

func multiplyByTen(_ context.Context, inputs []int) (outputs []int, err error) {
	for _, input := range inputs {
		outputs = append(outputs, 10*input)
	}
	return outputs, nil
}

func TestCallToIdleQueueDoesNotWait(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		queue := newBlockedQueue(multiplyByTen)
		queue.unblock()
		startedAt := time.Now()

		_, err := queue.Submit(t.Context(), 1)

		require.NoError(t, err)
		require.Zero(t, time.Since(startedAt))
	})
}

func TestWaitingCallsRunInGroupsOfMaxGroupSize(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var groups [][]int
		queue := newBlockedQueue(func(_ context.Context, inputs []int) ([]int, error) {
			groups = append(groups, inputs)
			return inputs, nil
		})

		queue.submitWhileBlocked(5)

		require.Equal(t, [][]int{{0, 1, 2}, {3, 4}}, groups)
	})
}

func TestEachCallGetsItsOwnOutput(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		outputs, _ := newBlockedQueue(multiplyByTen).submitWhileBlocked(5)

		require.Equal(t, []int{0, 10, 20, 30, 40}, outputs)
	})
}

func TestErrorReachesEveryCallOfTheGroup(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		expected := errors.New("run failed")

		_, errs := newBlockedQueue(func(context.Context, []int) ([]int, error) { return nil, expected }).submitWhileBlocked(2)

		require.Equal(t, []error{expected, expected}, errs)
	})
}

func TestPanicFailsTheOtherCallsOfTheGroup(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		panicValue := errors.New("run panicked")

		_, errs := newBlockedQueue(func(context.Context, []int) ([]int, error) { panic(panicValue) }).submitWhileBlocked(2)

		require.Equal(t, []error{panicValue, errPanicked}, errs)
	})
}

func TestBlockedGroupDelaysCallsByMaxWait(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		queue := newBlockedQueue(multiplyByTen)
		defer queue.unblock()
		startedAt := time.Now()

		_, err := queue.Submit(t.Context(), 1)

		require.NoError(t, err)
		require.Equal(t, maxWait, time.Since(startedAt))
	})
}

func TestCancelledCallStopsWaiting(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		queue := newBlockedQueue(multiplyByTen)
		defer queue.unblock()
		ctx, cancel := context.WithTimeout(t.Context(), maxWait/2)
		defer cancel()

		_, err := queue.Submit(ctx, 1)

		require.ErrorIs(t, err, context.DeadlineExceeded)
	})
}

func TestGroupOutlivesItsFirstCallUntilTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		queue := newBlockedQueue(func(ctx context.Context, _ []int) ([]int, error) {
			<-ctx.Done()
			return nil, ctx.Err()
		})
		queue.unblock()
		ctx, cancel := context.WithTimeout(t.Context(), time.Second)
		defer cancel()
		startedAt := time.Now()

		_, _ = queue.Submit(ctx, 1)

		require.Equal(t, testTimeout, time.Since(startedAt))
	})
}

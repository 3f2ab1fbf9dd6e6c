package standin

import (
	"slices"
	"sync"
)

// recorder stores items in memory and can be set to fail.
type recorder[T any] struct {
	mutex        sync.Mutex
	items        []T
	failure      error
	attemptCount int
}

// SetFailure makes every later send return err. nil restores success.
func (r *recorder[T]) SetFailure(err error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.failure = err
}

// ListSent returns the successful sends, oldest first.
func (r *recorder[T]) ListSent() []T {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.items)
}

// CountAttempts returns the number of sends, failed ones included.
func (r *recorder[T]) CountAttempts() int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.attemptCount
}

func (r *recorder[T]) record(item T) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.attemptCount++
	if r.failure == nil {
		r.items = append(r.items, item)
	}
	return r.failure
}

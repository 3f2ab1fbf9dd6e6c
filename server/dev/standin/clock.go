// Package standin holds the implementations that the dev entry and the tests pass in place of production ones.
package standin

import (
	"sync"
	"time"
)

// Clock is a clock that can be moved.
type Clock struct {
	mutex   sync.Mutex
	getBase func() time.Time
	offset  time.Duration
}

// NewRunningClock returns a clock that follows real time.
func NewRunningClock() *Clock { return &Clock{getBase: time.Now} }

// NewFrozenClock returns a clock that stays at instant until it is moved.
func NewFrozenClock(instant time.Time) *Clock {
	return &Clock{getBase: func() time.Time { return instant }}
}

// Now returns the clock's time in UTC.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.getBase().Add(c.offset).UTC()
}

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.offset += duration
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.offset = instant.Sub(c.getBase())
}

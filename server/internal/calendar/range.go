package calendar

import (
	"iter"
	"time"
)

// Range is a span of dates. Both ends are inclusive.
type Range struct {
	Start Date
	End   Date
}

// FindWeek returns the seven days that start on weekStartDay and hold date.
func FindWeek(date Date, weekStartDay time.Weekday) Range {
	start := date.AddDays(-int(date.Weekday()-weekStartDay+7) % 7)
	return Range{Start: start, End: start.AddDays(6)}
}

// Contains reports whether date lies in the range.
func (r Range) Contains(date Date) bool { return !date.Before(r.Start) && !date.After(r.End) }

// CountDays returns the number of dates in the range.
func (r Range) CountDays() int { return r.End.Sub(r.Start) + 1 }

// Dates iterates over the range in order.
func (r Range) Dates() iter.Seq[Date] {
	return func(yield func(Date) bool) {
		for date := r.Start; !date.After(r.End); date = date.AddDays(1) {
			if !yield(date) {
				return
			}
		}
	}
}

// Package overtime divides worked minutes into regular time, overtime and double time.
package overtime

import (
	"iter"
	"slices"
	"time"

	"arrivo/internal/calendar"
	"arrivo/internal/worktime"
)

// Rule names a set of overtime thresholds.
type Rule string

// The supported rules.
const (
	None       Rule = "none"
	Weekly     Rule = "weekly"
	California Rule = "california"
)

// Policy is every setting that affects the classification.
type Policy struct {
	Rule Rule
	// WeeklyThresholdMinutes applies to the Weekly rule only.
	WeeklyThresholdMinutes int
	WeekStartDay           time.Weekday
	Location               *time.Location
}

// Entry is a closed time entry.
type Entry struct {
	Start         time.Time
	WorkedMinutes int
	// Breaks are in chronological order. They may be omitted from an entry that lies within one day.
	Breaks []worktime.Break
}

// Classifier applies one policy to any number of members. It is not safe for concurrent use.
type Classifier struct {
	policy  Policy
	dayEnds map[calendar.Date]time.Time
}

// NewClassifier returns a classifier for policy.
func NewClassifier(policy Policy) *Classifier {
	return &Classifier{policy: policy, dayEnds: map[calendar.Date]time.Time{}}
}

// ClassifyEntries returns the split of each of one member's entries, which may be in any order and must not overlap.
// A minute counts toward the thresholds of the day and week in which it fell, and belongs to the split of its entry.
func (c *Classifier) ClassifyEntries(entries []Entry) []Split {
	indexesByStart := make([]int, len(entries))
	for index := range entries {
		indexesByStart[index] = index
	}
	slices.SortFunc(indexesByStart, func(a, b int) int { return entries[a].Start.Compare(entries[b].Start) })

	splits := make([]Split, len(entries))
	counter := thresholdCounter{policy: c.policy}
	for _, index := range indexesByStart {
		for start, minutes := range iterateWorkedIntervals(entries[index]) {
			splits[index] = splits[index].Add(c.classifyInterval(&counter, start, minutes))
		}
	}
	return splits
}

// classifyInterval divides an uninterrupted interval at each midnight.
func (c *Classifier) classifyInterval(counter *thresholdCounter, start time.Time, minutes int) Split {
	var split Split
	for date := calendar.GetDate(start, c.policy.Location); minutes > 0; date = date.AddDays(1) {
		dayMinutes := min(minutes, worktime.CountMinutes(start, c.getDayEnd(date)))
		if dayMinutes > 0 {
			split = split.Add(counter.addMinutes(date, dayMinutes))
			start = start.Add(time.Duration(dayMinutes) * time.Minute)
			minutes -= dayMinutes
		}
	}
	return split
}

func (c *Classifier) getDayEnd(date calendar.Date) time.Time {
	dayEnd, isCached := c.dayEnds[date]
	if !isCached {
		dayEnd = calendar.GetDayStart(date.AddDays(1), c.policy.Location)
		c.dayEnds[date] = dayEnd
	}
	return dayEnd
}

// iterateWorkedIntervals yields the start and length of the intervals between an entry's unpaid breaks.
// The lengths sum to WorkedMinutes, so unpaid time that has no break times comes off the end.
func iterateWorkedIntervals(entry Entry) iter.Seq2[time.Time, int] {
	return func(yield func(time.Time, int) bool) {
		start, remainingMinutes := entry.Start, entry.WorkedMinutes
		for _, entryBreak := range entry.Breaks {
			if entryBreak.Paid || entryBreak.End == nil {
				continue
			}
			minutes := clamp(worktime.CountMinutes(start, entryBreak.Start), remainingMinutes)
			if !yield(start, minutes) {
				return
			}
			start, remainingMinutes = *entryBreak.End, remainingMinutes-minutes
		}
		yield(start, remainingMinutes)
	}
}

// Package worktime holds the minute arithmetic that all writers of time entries share.
package worktime

import (
	"time"

	"github.com/google/uuid"
)

// Break is a timed break inside an entry. Its JSON form is stored in time_entries.breaks.
type Break struct {
	ID    uuid.UUID  `json:"id"`
	Start time.Time  `json:"start"`
	End   *time.Time `json:"end,omitempty"`
	Paid  bool       `json:"paid"`
}

// TruncateToMinute drops the seconds of an entry or break boundary. There is no other rounding.
func TruncateToMinute(instant time.Time) time.Time { return instant.UTC().Truncate(time.Minute) }

// CountMinutes returns the whole minutes from start to end.
func CountMinutes(start, end time.Time) int { return int(end.Sub(start) / time.Minute) }

// IsBreakPaid reports whether a break from start to end is paid under maxPaidBreakMinutes.
func IsBreakPaid(start, end time.Time, maxPaidBreakMinutes int) bool {
	return maxPaidBreakMinutes > 0 && CountMinutes(start, end) <= maxPaidBreakMinutes
}

// SumUnpaidMinutes returns the length of the unpaid breaks that have ended.
func SumUnpaidMinutes(breaks []Break) int {
	totalMinutes := 0
	for _, entryBreak := range breaks {
		if entryBreak.End != nil && !entryBreak.Paid {
			totalMinutes += CountMinutes(entryBreak.Start, *entryBreak.End)
		}
	}
	return totalMinutes
}

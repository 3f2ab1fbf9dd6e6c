package timeentry

import (
	"slices"
	"time"

	"arrivo/internal/api"
	"arrivo/internal/db"
	"arrivo/internal/worktime"
)

const (
	// MaxDuration is the longest that an entry can be. An open entry of this age is a missing clock-out.
	MaxDuration = 24 * time.Hour
	// ExitGracePeriod is how long an entry still reads as open after a geofence `out`.
	ExitGracePeriod = 5 * time.Minute
)

// The values of time_entries.state.
const (
	StateOpen   = string(api.EntryStateOpen)
	StateClosed = string(api.EntryStateClosed)
	StateVoided = string(api.EntryStateVoided)
)

// The conflict reasons that are not the code of a punch result.
const (
	ReasonMissingClockOut = "missing_clock_out"
	ReasonLateExit        = "late_exit"
)

// HasPendingExit reports whether entry is stored as closed but still reads as open at now.
func HasPendingExit(entry db.TimeEntry, now time.Time) bool {
	return entry.State == StateClosed && entry.ProvisionalUntil != nil && now.Before(*entry.ProvisionalUntil)
}

// Reopen returns entry as it was before the punch that closed it. It does not modify the slices of entry.
func Reopen(entry db.TimeEntry) db.TimeEntry {
	if entry.IsClosedDuringBreak && len(entry.Breaks) > 0 {
		entry.Breaks = slices.Clone(entry.Breaks)
		lastBreak := &entry.Breaks[len(entry.Breaks)-1]
		lastBreak.End, lastBreak.Paid = nil, false
		entry.UnpaidBreakMinutes = worktime.SumUnpaidMinutes(entry.Breaks)
	}
	entry.Flags = slices.DeleteFunc(slices.Clone(entry.Flags), func(flag string) bool {
		return flag == string(api.EntryFlagShortEntry) || flag == string(api.EntryFlagLateExit)
	})
	if entry.ConflictReason != nil && *entry.ConflictReason == ReasonLateExit {
		entry.ConflictReason, entry.ConflictStartAt, entry.ConflictEndAt = nil, nil, nil
	}
	entry.State, entry.EndAt, entry.WorkedMinutes = StateOpen, nil, 0
	entry.ProvisionalUntil, entry.ClosingEventID, entry.IsClosedDuringBreak = nil, nil, false
	return entry
}

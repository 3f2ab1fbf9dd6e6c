package punch

import (
	"time"

	"arrivo/internal/db"
	"arrivo/internal/timeentry"
	"arrivo/internal/worktime"
)

// maxBreakCount is the most breaks that an entry holds. A correction takes the same number.
const maxBreakCount = 50

func (d *decider) applyBreakPunch(punch *db.PunchEvent, entry *db.TimeEntry) outcome {
	minute, isStart := getMinute(punch), punch.Kind == kindBreakStart
	switch {
	case isCorrected(entry):
		return d.markConflict(entry, punch, codeEntryCorrected)
	case minute.Before(getLastStart(entry)):
		return d.markConflict(entry, punch, codeBeforeStart)
	case entry.State == timeentry.StateClosed && isStart:
		return d.markConflict(entry, punch, codeEntryClosed)
	case entry.IsClosedDuringBreak && minute.Before(*entry.EndAt):
		// The clock-out ended this break later than the member did, so minutes are missing.
		return d.markConflict(entry, punch, codeEntryClosed)
	case isOnBreak(entry) == isStart:
		return acceptPunch(entry)
	case !isStart:
		d.endBreak(entry, minute)
	case isBeforeLastBoundary(entry, minute):
		return d.markConflict(entry, punch, codeBeforeStart)
	case len(entry.Breaks) >= maxBreakCount:
		return rejectPunch(codeTooManyBreaks)
	default:
		entry.Breaks = append(entry.Breaks, worktime.Break{ID: punch.DeviceEventID, Start: minute})
	}
	return d.commitChange(entry, punch)
}

func (d *decider) endBreak(entry *db.TimeEntry, end time.Time) {
	openBreak := &entry.Breaks[len(entry.Breaks)-1]
	openBreak.End = &end
	openBreak.Paid = worktime.IsBreakPaid(openBreak.Start, end, d.maxPaidBreakMinutes)
	entry.UnpaidBreakMinutes = worktime.SumUnpaidMinutes(entry.Breaks)
}

func isOnBreak(entry *db.TimeEntry) bool {
	return len(entry.Breaks) > 0 && entry.Breaks[len(entry.Breaks)-1].End == nil
}

// getLastStart returns the start of the entry's last break, or of the entry if it has none.
func getLastStart(entry *db.TimeEntry) time.Time {
	if len(entry.Breaks) == 0 {
		return entry.StartAt
	}
	return entry.Breaks[len(entry.Breaks)-1].Start
}

// isBeforeLastBoundary reports whether minute precedes the start of entry, or the start or end of any of its breaks.
func isBeforeLastBoundary(entry *db.TimeEntry, minute time.Time) bool {
	if len(entry.Breaks) == 0 || isOnBreak(entry) {
		return minute.Before(getLastStart(entry))
	}
	return minute.Before(*entry.Breaks[len(entry.Breaks)-1].End)
}

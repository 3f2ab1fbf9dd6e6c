package punch

import (
	"time"

	"arrivo/internal/api"
	"arrivo/internal/db"
	"arrivo/internal/timeentry"
)

// maxEndDifference is how far a further `out` may lie from the recorded end and still mean the same clock-out.
const maxEndDifference = 5 * time.Minute

func (d *decider) applyOut(punch *db.PunchEvent, entry *db.TimeEntry) outcome {
	minute := getMinute(punch)
	switch {
	case entry.State == timeentry.StateClosed:
		return d.applyRepeatedOut(punch, entry)
	case isBeforeLastBoundary(entry, minute):
		return d.markConflict(entry, punch, codeBeforeStart)
	case minute.Sub(entry.StartAt) > timeentry.MaxDuration:
		return d.markConflict(entry, punch, codeEntryTooLong)
	case d.entries.findClosedOverlap(entry.StartAt, minute) != nil:
		return d.markConflict(entry, punch, codeEntryOverlap)
	}

	d.closeEntry(entry, punch)
	if punch.Trigger == triggerGeofence {
		if !d.entries.hasNewer(entry) {
			entry.ProvisionalUntil = new(punch.At.Add(timeentry.ExitGracePeriod))
		}
		if d.isLateExit(entry) {
			addFlag(entry, api.EntryFlagLateExit)
			if entry.ConflictReason == nil {
				entry.ConflictReason = new(timeentry.ReasonLateExit)
			}
		}
	}
	return d.commitChange(entry, punch)
}

func (d *decider) applyRepeatedOut(punch *db.PunchEvent, entry *db.TimeEntry) outcome {
	minute := getMinute(punch)
	switch {
	case minute.Before(entry.StartAt):
		return d.markConflict(entry, punch, codeBeforeStart)
	case minute.Sub(*entry.EndAt).Abs() <= maxEndDifference:
		return acceptPunch(entry)
	case isCorrected(entry):
		return d.markConflict(entry, punch, codeEntryCorrected)
	default:
		return d.markConflict(entry, punch, codeEndMismatch)
	}
}

// closeEntry ends entry and its open break at the minute of punch. timeentry.Reopen reverses it.
func (d *decider) closeEntry(entry *db.TimeEntry, punch *db.PunchEvent) {
	end := getMinute(punch)
	entry.IsClosedDuringBreak = isOnBreak(entry)
	if entry.IsClosedDuringBreak {
		d.endBreak(entry, end)
	}
	entry.State, entry.EndAt, entry.ClosingEventID = timeentry.StateClosed, &end, &punch.DeviceEventID
	if entry.ConflictReason != nil && *entry.ConflictReason == codeEntryTooLong {
		// The conflict said only that the real clock-out was missing.
		entry.ConflictReason, entry.ConflictEndAt = nil, nil
	}
	if entry.Source == string(api.EntrySourceAuto) && end.Sub(entry.StartAt) < shortEntryLimit {
		addFlag(entry, api.EntryFlagShortEntry)
	}
	d.changedWorkDates = append(d.changedWorkDates, entry.WorkDate)
}

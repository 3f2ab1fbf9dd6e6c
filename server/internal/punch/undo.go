package punch

import (
	"time"

	"arrivo/internal/db"
	"arrivo/internal/timeentry"
)

// maxUndoAge is the longest time from a punch to a valid undo, with the largest undo_window_min that an organization can set.
const maxUndoAge = 60*time.Minute + timeentry.ExitGracePeriod

func (d *decider) applyUndo(punch *db.PunchEvent) outcome {
	if punch.TargetEventID == nil {
		return rejectPunch(codeNotUndoable)
	}
	target := d.punchesByID[*punch.TargetEventID]
	switch {
	case target == nil:
		return outcome{status: statusConflict, code: codeNoEntry}
	case target.Trigger != triggerGeofence || (target.Kind != kindIn && target.Kind != kindOut):
		return rejectPunch(codeNotUndoable)
	case !d.isInUndoWindow(punch, target):
		return rejectPunch(codeUndoExpired)
	}

	if target.Lat != nil {
		eraseCoordinates(target)
		d.undoneEventIDs = append(d.undoneEventIDs, target.DeviceEventID)
	}
	entry := d.entries.findByID(target.TimeEntryID)
	switch {
	case target.Status != statusApplied:
		return outcome{status: statusConflict, code: codeNoEntry, entry: entry}
	case entry.State == timeentry.StateVoided:
		return acceptPunch(entry)
	case target.Kind == kindIn:
		return d.undoIn(punch, entry)
	default:
		return d.undoOut(punch, entry)
	}
}

// isInUndoWindow compares the two device times, so that an undo made offline is valid whenever it arrives.
func (d *decider) isInUndoWindow(undo, target *db.PunchEvent) bool {
	window := d.undoWindow
	if target.Kind == kindOut {
		// The member learns of an exit only when its grace period ends.
		window += timeentry.ExitGracePeriod
	}
	age := undo.At.Sub(target.At)
	return age >= 0 && age <= window
}

func (d *decider) undoIn(punch *db.PunchEvent, entry *db.TimeEntry) outcome {
	switch {
	case !isSameID(entry.DeviceEventID, punch.TargetEventID):
		return acceptPunch(entry) // The target only joined the entry.
	case isCorrected(entry):
		return d.markConflict(entry, punch, codeEntryCorrected)
	}
	if entry.State == timeentry.StateClosed {
		d.changedWorkDates = append(d.changedWorkDates, entry.WorkDate)
	}
	entry.State, entry.ProvisionalUntil = timeentry.StateVoided, nil
	entry.ClockInLat, entry.ClockInLng, entry.ClockInAccuracyM = nil, nil, nil
	return d.commitChange(entry, punch)
}

func (d *decider) undoOut(punch *db.PunchEvent, entry *db.TimeEntry) outcome {
	switch {
	case isCorrected(entry):
		return d.markConflict(entry, punch, codeEntryCorrected)
	case !isSameID(entry.ClosingEventID, punch.TargetEventID):
		return acceptPunch(entry) // The target did not close the entry, or was undone before.
	case d.entries.hasNewer(entry):
		return d.markConflict(entry, punch, codeNewerEntry)
	}
	*entry = timeentry.Reopen(*entry)
	d.changedWorkDates = append(d.changedWorkDates, entry.WorkDate)
	return d.commitChange(entry, punch)
}

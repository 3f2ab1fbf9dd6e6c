package punch

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/timeentry"
	"arrivo/internal/worktime"
)

// snapshot is the stored state that the rules consult. decideBatch updates its entries and punches as it goes.
type snapshot struct {
	location            *time.Location
	undoWindow          time.Duration
	maxPaidBreakMinutes int
	sitesByID           map[uuid.UUID]db.ListSitesOfPunchesRow
	scheduleDays        []db.ScheduleDay
	approvedTimeOff     []db.TimeOffRequest
	punchesByID         map[uuid.UUID]*db.PunchEvent
	entries             entrySet
}

// decision is what a batch answers and what it must write.
type decision struct {
	results    []api.PunchResult
	newPunches []*db.PunchEvent
	// entryWrites has a copy of the entry after each change. Written in order, no two closed entries overlap at any step.
	entryWrites []db.TimeEntry
	// undoneEventIDs names the `in` punches whose stored coordinates must be erased.
	undoneEventIDs []uuid.UUID
	// changedWorkDates are the dates whose counted entries changed.
	changedWorkDates []calendar.Date
}

// outcome is the effect of one punch. entry is the one that it applied to or conflicted with, if any.
type outcome struct {
	status string
	code   string
	entry  *db.TimeEntry
}

// decider applies the punches of one batch.
type decider struct {
	batch
	*snapshot
	decision
}

// decideBatch applies the punches of request to state, in order. It does no I/O and reads no clock.
func decideBatch(request batch, state *snapshot) decision {
	d := decider{batch: request, snapshot: state}
	d.results = make([]api.PunchResult, len(request.punches))
	for index, punch := range request.punches {
		stored, isDuplicate := d.punchesByID[punch.DeviceEventID]
		if !isDuplicate {
			stored = d.recordPunch(punch)
		}
		status := api.PunchStatus(stored.Status)
		if isDuplicate && status == api.PunchStatusApplied {
			status = api.PunchStatusDuplicate
		}
		d.results[index] = api.PunchResult{DeviceEventID: stored.DeviceEventID, Status: status, Code: stored.Code, TimeEntryID: stored.TimeEntryID}
	}
	return d.decision
}

func (d *decider) recordPunch(punch db.PunchEvent) *db.PunchEvent {
	result := d.applyPunch(&punch)
	punch.Status = result.status
	if result.code != "" {
		punch.Code = &result.code
	}
	if result.entry != nil {
		punch.TimeEntryID = &result.entry.ID
	}
	d.punchesByID[punch.DeviceEventID] = &punch
	d.newPunches = append(d.newPunches, &punch)
	return &punch
}

func (d *decider) applyPunch(punch *db.PunchEvent) outcome {
	switch {
	case punch.SiteID != nil && !d.isKnownSite(*punch.SiteID):
		return rejectPunch(codeUnknownSite)
	case !d.isTimeInRange(punch.At):
		return rejectPunch(codeTimeOutOfRange)
	case punch.Kind == kindIn:
		return d.applyIn(punch)
	case punch.Kind == kindUndo:
		return d.applyUndo(punch)
	default:
		return d.applyToTargetEntry(punch)
	}
}

func (d *decider) isKnownSite(siteID uuid.UUID) bool {
	_, isKnown := d.sitesByID[siteID]
	return isKnown
}

// applyToTargetEntry applies an `out`, `breakStart` or `breakEnd`.
func (d *decider) applyToTargetEntry(punch *db.PunchEvent) outcome {
	entry, targetConflictCode := d.findTargetEntry(punch)
	switch {
	case entry == nil:
		return outcome{status: statusConflict, code: codeNoEntry}
	case entry.State == timeentry.StateVoided:
		return outcome{status: statusConflict, code: codeEntryVoided, entry: entry}
	case targetConflictCode != nil:
		d.markConflict(entry, punch, *targetConflictCode)
		return outcome{status: statusConflict, code: codeNoEntry, entry: entry}
	case punch.Kind == kindOut:
		return d.applyOut(punch, entry)
	default:
		return d.applyBreakPunch(punch, entry)
	}
}

// findTargetEntry returns the entry of the punch's target, and the target's code if the target conflicted with that entry.
// A punch without a target concerns the entry that is open at its time, or else the member's latest if that is near.
func (d *decider) findTargetEntry(punch *db.PunchEvent) (entry *db.TimeEntry, targetConflictCode *string) {
	if punch.TargetEventID != nil {
		target := d.punchesByID[*punch.TargetEventID]
		if target == nil {
			return nil, nil
		}
		return d.entries.findByID(target.TimeEntryID), target.Code
	}
	if open := d.entries.findOpen(getMinute(punch), timeentry.MaxDuration); open != nil {
		return open, nil
	}
	latest := d.entries.findLatest()
	if latest != nil && (latest.State == timeentry.StateOpen || punch.At.Sub(latest.StartAt).Abs() <= timeentry.MaxDuration) {
		return latest, nil
	}
	return nil, nil
}

// commitChange records that punch changed the times, breaks or state of entry.
func (d *decider) commitChange(entry *db.TimeEntry, punch *db.PunchEvent) outcome {
	entry.Version++
	d.addDeviceFlags(entry, punch)
	d.recordWrite(entry)
	return acceptPunch(entry)
}

// markConflict leaves the times of entry as they are, and keeps the time of an `in` or `out` for the member's correction.
func (d *decider) markConflict(entry *db.TimeEntry, punch *db.PunchEvent, code string) outcome {
	entry.ConflictReason = &code
	switch punch.Kind {
	case kindIn:
		entry.ConflictStartAt, entry.ConflictEndAt = new(getMinute(punch)), nil
	case kindOut:
		entry.ConflictEndAt = new(getMinute(punch))
	}
	d.recordWrite(entry)
	return outcome{status: statusConflict, code: code, entry: entry}
}

func (d *decider) recordInsert(entry *db.TimeEntry) {
	d.entries = append(d.entries, entry)
	d.recordWrite(entry)
}

func (d *decider) recordWrite(entry *db.TimeEntry) {
	d.entryWrites = append(d.entryWrites, cloneEntry(*entry))
}

func cloneEntry(entry db.TimeEntry) db.TimeEntry {
	entry.Breaks, entry.Flags = slices.Clone(entry.Breaks), slices.Clone(entry.Flags)
	return entry
}

func acceptPunch(entry *db.TimeEntry) outcome { return outcome{status: statusApplied, entry: entry} }

func rejectPunch(code string) outcome { return outcome{status: statusRejected, code: code} }

// getMinute returns the boundary that punch gives an entry or a break.
func getMinute(punch *db.PunchEvent) time.Time { return worktime.TruncateToMinute(punch.At) }

func isCorrected(entry *db.TimeEntry) bool { return entry.Source == string(api.EntrySourceCorrected) }

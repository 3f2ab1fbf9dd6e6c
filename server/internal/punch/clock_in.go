package punch

import (
	"crypto/sha256"
	"encoding/binary"
	"time"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/timeentry"
	"arrivo/internal/worktime"
)

// maxJoinAge is the age up to which an open entry is the same shift as a further `in`.
const maxJoinAge = 16 * time.Hour

func (d *decider) applyIn(punch *db.PunchEvent) outcome {
	isDuringTimeOff := punch.Trigger == triggerGeofence && d.isDuringTimeOff(punch.At)
	if isDuringTimeOff {
		eraseCoordinates(punch)
	}
	minute := getMinute(punch)
	if closed := d.entries.findClosedOverlap(minute, minute.Add(time.Minute)); closed != nil {
		return d.markConflict(closed, punch, codeEntryOverlap)
	}

	if running := d.findRunningEntry(minute); running != nil {
		if isSameID(running.SiteID, punch.SiteID) {
			eraseCoordinates(punch) // The entry keeps the position of its first `in`, so this one has no use.
			return acceptPunch(running)
		}
		if isBeforeLastBoundary(running, minute) {
			return d.markConflict(running, punch, codeBeforeStart)
		}
		d.closeEntry(running, punch)
		d.commitChange(running, punch)
	}
	d.finalizePendingExits(minute)

	entry := d.buildEntry(punch)
	if isDuringTimeOff {
		addFlag(entry, api.EntryFlagDuringTimeOff)
	} else {
		d.addLocationFlags(entry, punch)
	}
	d.addDeviceFlags(entry, punch)
	d.recordInsert(entry)
	return acceptPunch(entry)
}

// findRunningEntry returns the open entry that an `in` at minute joins or closes, or nil.
// An open entry that another has followed by then is a missing clock-out, and must not absorb a new shift.
func (d *decider) findRunningEntry(minute time.Time) *db.TimeEntry {
	open := d.entries.findOpen(minute, maxJoinAge)
	if open == nil || d.entries.findClosedOverlap(open.StartAt, minute) != nil {
		return nil
	}
	if latestStart := d.entries.findLatest().StartAt; latestStart.After(open.StartAt) && !latestStart.After(minute) {
		return nil
	}
	return open
}

// finalizePendingExits ends the grace period of the entries that an entry starting at minute follows.
func (d *decider) finalizePendingExits(minute time.Time) {
	for _, entry := range d.entries {
		if timeentry.HasPendingExit(*entry, d.now) && !entry.StartAt.After(minute) {
			entry.ProvisionalUntil = nil
			d.recordWrite(entry)
		}
	}
}

func (d *decider) buildEntry(punch *db.PunchEvent) *db.TimeEntry {
	source := api.EntrySourceManual
	if punch.Trigger == triggerGeofence {
		source = api.EntrySourceAuto
	}
	return &db.TimeEntry{
		ID:               deriveEntryID(punch),
		OrgID:            d.orgID,
		MemberID:         d.memberID,
		SiteID:           punch.SiteID,
		DeviceEventID:    &punch.DeviceEventID,
		StartAt:          getMinute(punch),
		WorkDate:         calendar.GetDate(punch.At, d.location),
		Source:           string(source),
		State:            timeentry.StateOpen,
		Breaks:           []worktime.Break{},
		Flags:            []string{},
		ClockInLat:       punch.Lat,
		ClockInLng:       punch.Lng,
		ClockInAccuracyM: punch.AccuracyM,
		Version:          1,
	}
}

// deriveEntryID returns a version 7 UUID with a hash of the punch's key in place of random bits, which keeps the decision
// deterministic. Ids that are ordered by time make inserts touch few index pages, however long the history is.
func deriveEntryID(punch *db.PunchEvent) uuid.UUID {
	const version = 7
	id := uuid.NewHash(sha256.New(), punch.MemberID, punch.DeviceEventID[:], version)
	timestamp := binary.BigEndian.AppendUint64(nil, uint64(punch.At.UnixMilli()))
	copy(id[:6], timestamp[2:])
	return id
}

// isSameID reports whether a and b are equal or both nil.
func isSameID(a, b *uuid.UUID) bool {
	if a == nil || b == nil {
		return a == b
	}
	return *a == *b
}

package punch

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"arrivo/internal/db"
	"arrivo/internal/timeentry"
)

// entrySet holds the entries of one member that a batch can consult. It is a small part of the member's history, so every
// lookup here needs a matching read in loadRows.
type entrySet []*db.TimeEntry

// findByID returns nil for a nil id.
func (entries entrySet) findByID(id *uuid.UUID) *db.TimeEntry {
	return entries.findLast(func(entry *db.TimeEntry) bool { return id != nil && entry.ID == *id })
}

// findLatest returns the member's latest entry that is not voided, or nil.
func (entries entrySet) findLatest() *db.TimeEntry {
	return entries.findLast(func(entry *db.TimeEntry) bool { return entry.State != timeentry.StateVoided })
}

// findOpen returns the latest open entry that started 0 to maxAge before minute, or nil.
func (entries entrySet) findOpen(minute time.Time, maxAge time.Duration) *db.TimeEntry {
	return entries.findLast(func(entry *db.TimeEntry) bool {
		age := minute.Sub(entry.StartAt)
		return entry.State == timeentry.StateOpen && age >= 0 && age <= maxAge
	})
}

// findClosedOverlap returns a closed entry that shares a minute with the span from start to end, or nil.
func (entries entrySet) findClosedOverlap(start, end time.Time) *db.TimeEntry {
	return entries.findLast(func(entry *db.TimeEntry) bool {
		return entry.State == timeentry.StateClosed && entry.StartAt.Before(*entry.EndAt) && start.Before(end) &&
			entry.StartAt.Before(end) && start.Before(*entry.EndAt)
	})
}

// hasNewer reports whether the member has an entry after entry, which must not be voided.
func (entries entrySet) hasNewer(entry *db.TimeEntry) bool {
	return compareEntries(entries.findLatest(), entry) > 0
}

// isMissingClockOut is the SQL function is_missing_clock_out, for a response that needs no further read.
func (entries entrySet) isMissingClockOut(entry *db.TimeEntry, now time.Time) bool {
	return entry.State == timeentry.StateOpen &&
		(now.Sub(entry.StartAt) >= timeentry.MaxDuration || entries.findLatest().StartAt.After(entry.StartAt))
}

func (entries entrySet) findLast(isMatch func(*db.TimeEntry) bool) *db.TimeEntry {
	var last *db.TimeEntry
	for _, entry := range entries {
		if isMatch(entry) && (last == nil || compareEntries(entry, last) >= 0) {
			last = entry
		}
	}
	return last
}

// compareEntries orders entries by start. Two can start in one minute when the first is empty, so the end breaks the tie.
func compareEntries(a, b *db.TimeEntry) int {
	return cmp.Or(a.StartAt.Compare(b.StartAt), getLatestEnd(a).Compare(getLatestEnd(b)))
}

// getLatestEnd returns the end of entry, or the latest end that it can still get.
func getLatestEnd(entry *db.TimeEntry) time.Time {
	if entry.EndAt == nil {
		return entry.StartAt.Add(timeentry.MaxDuration)
	}
	return *entry.EndAt
}

package timeentry

import (
	"time"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/db"
)

// Details is a stored entry with the values that its response takes from other rows.
type Details struct {
	TimeEntry           db.TimeEntry
	SiteName            *string
	PendingCorrectionID *uuid.UUID
	IsMissingClockOut   bool
}

// ToAPI returns an entry as the member viewerID sees it at now.
// During a pending exit the entry reads as open, and only its own member learns of the exit.
func ToAPI(details Details, viewerID uuid.UUID, now time.Time) api.TimeEntry {
	entry := details.TimeEntry
	var pendingExit *api.PendingExit
	if HasPendingExit(entry, now) {
		if viewerID == entry.MemberID && entry.ClosingEventID != nil {
			pendingExit = &api.PendingExit{DeviceEventID: *entry.ClosingEventID, At: entry.ProvisionalUntil.Add(-ExitGracePeriod)}
		}
		entry = Reopen(entry)
	}
	conflict, syncState := describeConflict(entry, details.IsMissingClockOut), api.SyncStateSynced
	if conflict != nil {
		syncState = api.SyncStateConflict
	}
	return api.TimeEntry{
		ID:                  entry.ID,
		MemberID:            entry.MemberID,
		SiteID:              entry.SiteID,
		SiteName:            details.SiteName,
		Start:               entry.StartAt,
		End:                 entry.EndAt,
		WorkDate:            entry.WorkDate,
		Source:              api.EntrySource(entry.Source),
		State:               api.EntryState(entry.State),
		SyncState:           syncState,
		IsMissingClockOut:   details.IsMissingClockOut,
		Conflict:            conflict,
		PendingExit:         pendingExit,
		Breaks:              convertBreaks(entry),
		UnpaidBreakMinutes:  entry.UnpaidBreakMinutes,
		WorkedMinutes:       entry.WorkedMinutes,
		Flags:               convertFlags(entry),
		ClockInLat:          entry.ClockInLat,
		ClockInLng:          entry.ClockInLng,
		ClockInAccuracyM:    entry.ClockInAccuracyM,
		DeviceEventID:       entry.DeviceEventID,
		PendingCorrectionID: details.PendingCorrectionID,
		Version:             entry.Version,
	}
}

func describeConflict(entry db.TimeEntry, isMissingClockOut bool) *api.EntryConflict {
	switch {
	case entry.State == StateVoided:
		return nil
	case entry.ConflictReason != nil:
		return &api.EntryConflict{Reason: *entry.ConflictReason, ReportedStart: entry.ConflictStartAt, ReportedEnd: entry.ConflictEndAt}
	case isMissingClockOut:
		return &api.EntryConflict{Reason: ReasonMissingClockOut}
	default:
		return nil
	}
}

func convertBreaks(entry db.TimeEntry) []api.Break {
	breaks := make([]api.Break, len(entry.Breaks))
	for index, stored := range entry.Breaks {
		breaks[index] = api.Break{ID: stored.ID, TimeEntryID: entry.ID, Start: stored.Start, End: stored.End, Paid: stored.Paid}
	}
	return breaks
}

func convertFlags(entry db.TimeEntry) []api.EntryFlag {
	flags := make([]api.EntryFlag, len(entry.Flags))
	for index, flag := range entry.Flags {
		flags[index] = api.EntryFlag(flag)
	}
	return flags
}

package punch

import (
	"slices"
	"time"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/geo"
	"arrivo/internal/schedule"
)

const (
	maxClockSkew = 2 * time.Minute
	// shortEntryLimit is the length under which an automatic entry may be someone passing by.
	shortEntryLimit = 5 * time.Minute
	// lateExitLimit is the time after the scheduled end past which an exit may be a phone restarting elsewhere.
	lateExitLimit = time.Hour
	// shiftLookbackDays is how many days before a punch's date a shift that concerns it can start.
	shiftLookbackDays = 2
)

func addFlag(entry *db.TimeEntry, flag api.EntryFlag) {
	if !slices.Contains(entry.Flags, string(flag)) {
		entry.Flags = append(entry.Flags, string(flag))
	}
}

// addDeviceFlags adds the flags that any punch can raise.
func (d *decider) addDeviceFlags(entry *db.TimeEntry, punch *db.PunchEvent) {
	if punch.IsMocked {
		addFlag(entry, api.EntryFlagMockLocation)
	}
	if d.sentAt.Sub(d.now).Abs() > maxClockSkew || punch.At.Sub(d.now) > maxClockSkew {
		addFlag(entry, api.EntryFlagClockSkew)
	}
}

func (d *decider) addLocationFlags(entry *db.TimeEntry, punch *db.PunchEvent) {
	if punch.Lat == nil {
		addFlag(entry, api.EntryFlagNoLocation)
		return
	}
	if punch.SiteID == nil {
		return
	}
	site := d.sitesByID[*punch.SiteID]
	maxDistanceM := float64(site.RadiusM)
	if punch.AccuracyM != nil {
		maxDistanceM += *punch.AccuracyM
	}
	if geo.MeasureDistanceM(geo.Point{Lat: *punch.Lat, Lng: *punch.Lng}, geo.Point{Lat: site.Lat, Lng: site.Lng}) > maxDistanceM {
		addFlag(entry, api.EntryFlagOffSite)
	}
}

// isDuringTimeOff reports whether at lies on a date of approved time off, or in the window of a shift that it removed.
// The window of a shift that still stands is never time off, even where it crosses midnight into such a date.
func (d *decider) isDuringTimeOff(at time.Time) bool {
	if len(d.approvedTimeOff) == 0 {
		return false
	}
	isInRemovedShift := false
	for _, shift := range d.listShiftsAround(at) {
		if start, end := shift.GetMonitoringWindow(); !at.Before(start) && at.Before(end) {
			if shift.TimeOffType == "" {
				return false
			}
			isInRemovedShift = true
		}
	}
	date := calendar.GetDate(at, d.location)
	return isInRemovedShift || slices.ContainsFunc(d.approvedTimeOff, func(timeOff db.TimeOffRequest) bool {
		return calendar.Range{Start: timeOff.StartDate, End: timeOff.EndDate}.Contains(date)
	})
}

// isLateExit reports whether a closed entry ends more than lateExitLimit after its scheduled end. That is the end of the
// first shift that the entry reaches, extended by the further parts of a split shift that began before the exit.
// The next day's shift does not extend it, and an unscheduled entry is never late.
func (d *decider) isLateExit(entry *db.TimeEntry) bool {
	var last *schedule.Shift
	for _, shift := range d.listShiftsAround(*entry.EndAt) {
		windowStart, windowEnd := shift.GetMonitoringWindow()
		if !shift.Start.Before(*entry.EndAt) || !windowEnd.After(entry.StartAt) {
			continue
		}
		if last == nil {
			last = &shift
			continue
		}
		_, lastWindowEnd := last.GetMonitoringWindow()
		isSameStay := shift.WorkDate == last.WorkDate || !windowStart.After(lastWindowEnd)
		if isSameStay && shift.End.After(last.End) {
			last = &shift
		}
	}
	return last != nil && entry.EndAt.Sub(last.End) > lateExitLimit
}

// listShiftsAround returns, by start, the shifts whose windows can hold at or the 24 hours before it.
func (d *decider) listShiftsAround(at time.Time) []schedule.Shift {
	date := calendar.GetDate(at, d.location)
	dates := calendar.Range{Start: date.AddDays(-shiftLookbackDays), End: date.AddDays(1)}
	return schedule.ExpandShifts(d.scheduleDays, d.approvedTimeOff, dates, d.location)
}

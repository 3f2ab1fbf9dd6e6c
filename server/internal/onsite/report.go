package onsite

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/db"
	"arrivo/internal/schedule"
	"arrivo/internal/site"
	"arrivo/internal/timeentry"
)

func (s *organizationState) buildReport() api.OnSite {
	report := api.OnSite{
		Sites:              []api.SitePresence{},
		MembersWithoutSite: []api.PresentMember{},
		AbsentMembers:      []api.AbsentMember{},
		UpdatedAt:          s.now,
	}
	membersBySiteID := map[uuid.UUID][]api.PresentMember{}
	for _, member := range s.members {
		entry, isPresent := s.findRunningEntry(member.ID)
		switch {
		case !isPresent:
			report.AbsentMembers = append(report.AbsentMembers, s.describeAbsence(member))
		case entry.SiteID == nil:
			report.MembersWithoutSite = append(report.MembersWithoutSite, describePresence(member, entry))
		default:
			membersBySiteID[*entry.SiteID] = append(membersBySiteID[*entry.SiteID], describePresence(member, entry))
		}
	}
	for _, row := range s.sites {
		members := append([]api.PresentMember{}, membersBySiteID[row.ID]...)
		if row.Status == string(api.SiteStatusActive) || len(members) > 0 {
			report.Sites = append(report.Sites, api.SitePresence{Site: site.ToAPI(row), Members: members})
		}
	}
	return report
}

// findRunningEntry returns the entry that reads as open, unless it is a missing clock-out.
func (s *organizationState) findRunningEntry(memberID uuid.UUID) (db.TimeEntry, bool) {
	latest, hasEntry := s.latestEntries[memberID]
	if !hasEntry {
		return db.TimeEntry{}, false
	}
	if timeentry.HasPendingExit(*latest, s.now) {
		return timeentry.Reopen(*latest), true
	}
	// No entry follows the latest, so only its age can make it a missing clock-out.
	return *latest, latest.State == timeentry.StateOpen && s.now.Sub(latest.StartAt) < timeentry.MaxDuration
}

func describePresence(member db.ListOnSiteMembersRow, entry db.TimeEntry) api.PresentMember {
	present := api.PresentMember{
		MemberID: member.ID, DisplayName: member.DisplayName, Status: api.PresenceStatusOnShift, StatusStartedAt: entry.StartAt,
	}
	for _, entryBreak := range entry.Breaks {
		if entryBreak.End == nil {
			present.Status, present.StatusStartedAt = api.PresenceStatusOnBreak, entryBreak.Start
		}
	}
	return present
}

// describeAbsence applies the order that the contract gives for AbsenceStatus.
func (s *organizationState) describeAbsence(member db.ListOnSiteMembersRow) api.AbsentMember {
	absent := api.AbsentMember{MemberID: member.ID, DisplayName: member.DisplayName, Status: api.AbsenceStatusNotScheduled}
	var lastClockOutAt time.Time
	if latest := s.latestEntries[member.ID]; latest != nil && latest.EndAt != nil {
		lastClockOutAt = *latest.EndAt
	}
	// A shift counts as attended when the member was clocked in at some time after its start.
	unattendedShifts := slices.DeleteFunc(slices.Clone(s.shifts[member.ID]), func(shift schedule.Shift) bool {
		return lastClockOutAt.After(shift.Start)
	})
	unfinishedIndex := slices.IndexFunc(unattendedShifts, func(shift schedule.Shift) bool { return shift.End.After(s.now) })
	todayIndex := slices.IndexFunc(unattendedShifts, func(shift schedule.Shift) bool { return shift.WorkDate == s.today })
	timeOffType, hasTimeOff := s.timeOffTypes[member.ID]

	switch {
	case unfinishedIndex >= 0 && !unattendedShifts[unfinishedIndex].Start.After(s.now):
		absent.Status, absent.Shift = api.AbsenceStatusLate, convertShift(unattendedShifts[unfinishedIndex])
	case unfinishedIndex >= 0:
		absent.Status, absent.Shift = api.AbsenceStatusExpected, convertShift(unattendedShifts[unfinishedIndex])
	case !lastClockOutAt.Before(s.dayStart):
		absent.Status, absent.ClockedOutAt = api.AbsenceStatusClockedOut, &lastClockOutAt
	case todayIndex >= 0:
		absent.Status, absent.Shift = api.AbsenceStatusMissed, convertShift(unattendedShifts[todayIndex])
	case hasTimeOff:
		absent.Status, absent.TimeOffType = api.AbsenceStatusTimeOff, new(api.TimeOffType(timeOffType))
	}
	// The last sync explains a missing clock-in. On a day off it would only tell when the member uses their phone.
	if absent.Shift != nil {
		absent.LastSyncAt = member.LastSyncAt
	}
	return absent
}

func convertShift(shift schedule.Shift) *api.UnattendedShift {
	return &api.UnattendedShift{Start: shift.Start, End: shift.End, SiteID: shift.SiteID}
}

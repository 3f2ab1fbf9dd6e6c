package onsite

import (
	"slices"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/db"
	"arrivo/internal/schedule"
	"arrivo/internal/site"
)

func (s *organizationState) buildReport() api.OnSite {
	report := api.OnSite{
		Sites:              []api.SitePresence{},
		MembersWithoutSite: []api.PresentMember{},
		AbsentMembers:      make([]api.AbsentMember, 0, len(s.members)-len(s.presences)),
		UpdatedAt:          s.now,
	}
	membersBySiteID := map[uuid.UUID][]api.PresentMember{}
	for _, member := range s.members {
		present, isPresent := s.presences[member.ID]
		switch {
		case !isPresent:
			report.AbsentMembers = append(report.AbsentMembers, s.describeAbsence(member))
		case present.siteID == nil:
			report.MembersWithoutSite = append(report.MembersWithoutSite, describePresence(member, present))
		default:
			membersBySiteID[*present.siteID] = append(membersBySiteID[*present.siteID], describePresence(member, present))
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

func describePresence(member db.ListOnSiteMembersRow, present presence) api.PresentMember {
	return api.PresentMember{MemberID: member.ID, DisplayName: member.DisplayName, Status: present.status, StatusStartedAt: present.statusStartedAt}
}

// describeAbsence applies the order that the contract gives for AbsenceStatus.
func (s *organizationState) describeAbsence(member db.ListOnSiteMembersRow) api.AbsentMember {
	absent := api.AbsentMember{MemberID: member.ID, DisplayName: member.DisplayName, Status: api.AbsenceStatusNotScheduled}
	lastClockOutAt := s.lastClockOuts[member.ID]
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

// Package schedule owns members' schedules and expands them into shifts.
package schedule

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"iter"
	"slices"
	"time"

	"github.com/google/uuid"

	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/organization"
	"arrivo/internal/worktime"
)

// Shift is one occurrence of a schedule row. Start and End are in UTC.
type Shift struct {
	MemberID uuid.UUID
	// WorkDate is the date on which the shift starts.
	WorkDate calendar.Date
	Start    time.Time
	End      time.Time
	SiteID   *uuid.UUID
	// TimeOffType is non-empty when approved time off removes the shift.
	TimeOffType string
}

type memberDate struct {
	memberID uuid.UUID
	date     calendar.Date
}

// ListMemberShifts returns a member's shifts that start on dates, ordered by start. It includes those that time off removes,
// and excludes those in a membership gap.
func ListMemberShifts(ctx context.Context, tx db.DBTX, org organization.Organization, memberID uuid.UUID, dates calendar.Range) ([]Shift, error) {
	queries := db.New(tx)
	days, err := queries.ListMemberScheduleDays(ctx, db.ListMemberScheduleDaysParams{
		OrgID: org.ID, MemberID: memberID, StartDate: dates.Start, EndDate: dates.End,
	})
	if err != nil {
		return nil, fmt.Errorf("read schedule of member %s: %w", memberID, err)
	}
	timeOff, err := queries.ListMemberApprovedTimeOff(ctx, db.ListMemberApprovedTimeOffParams{
		MemberID: memberID, StartDate: dates.Start, EndDate: dates.End,
	})
	if err != nil {
		return nil, fmt.Errorf("read time off of member %s: %w", memberID, err)
	}
	gaps, err := LoadMembershipGaps(ctx, tx, []uuid.UUID{memberID})
	if err != nil {
		return nil, err
	}
	return gaps.DropShifts(ExpandShifts(days, timeOff, dates, org.Location), org.Location), nil
}

// ExpandShifts returns the shifts that start on dates, ordered by start and then by member. days and timeOff may belong to
// several members. A member's dated rows replace their weekday rows on that date. Only approved timeOff has an effect.
func ExpandShifts(days []db.ScheduleDay, timeOff []db.TimeOffRequest, dates calendar.Range, location *time.Location) []Shift {
	timeOffTypes := indexTimeOffTypes(timeOff, dates)
	hasDatedRow := map[memberDate]bool{}
	for _, day := range days {
		if day.Date != nil {
			hasDatedRow[memberDate{day.MemberID, *day.Date}] = true
		}
	}

	shifts := []Shift{}
	for _, day := range days {
		if day.StartMinute == nil {
			continue
		}
		for _, date := range listOccurrences(day, dates) {
			key := memberDate{day.MemberID, date}
			if day.Date == nil && hasDatedRow[key] {
				continue
			}
			start, end := resolveTimes(day, date, location)
			// Daylight saving can move a skipped start to or past the end, which leaves no shift.
			if end.After(start) {
				shifts = append(shifts, Shift{
					MemberID: day.MemberID, WorkDate: date, Start: start, End: end, SiteID: day.SiteID, TimeOffType: timeOffTypes[key],
				})
			}
		}
	}
	slices.SortFunc(shifts, func(a, b Shift) int {
		return cmp.Or(a.Start.Compare(b.Start), bytes.Compare(a.MemberID[:], b.MemberID[:]))
	})
	return shifts
}

// IterateShiftMinutes yields each of shifts, which must be ordered by start, with the minutes that it adds to its member's
// scheduled time or time off. An overnight shift can overlap the next date's, and those minutes count once.
func IterateShiftMinutes(shifts []Shift) iter.Seq2[Shift, int] {
	type total struct {
		memberID  uuid.UUID
		isTimeOff bool
	}
	return func(yield func(Shift, int) bool) {
		latestEnds := map[total]time.Time{}
		for _, shift := range shifts {
			key, start, minutes := total{shift.MemberID, shift.TimeOffType != ""}, shift.Start, 0
			if latestEnds[key].After(start) {
				start = latestEnds[key]
			}
			if shift.End.After(start) {
				minutes, latestEnds[key] = worktime.CountMinutes(start, shift.End), shift.End
			}
			if !yield(shift, minutes) {
				return
			}
		}
	}
}

func indexTimeOffTypes(timeOff []db.TimeOffRequest, dates calendar.Range) map[memberDate]string {
	types := map[memberDate]string{}
	for _, request := range timeOff {
		requestDates := calendar.Range{Start: request.StartDate, End: request.EndDate}
		for date := range dates.Dates() {
			if request.State == "approved" && requestDates.Contains(date) {
				types[memberDate{request.MemberID, date}] = request.Type
			}
		}
	}
	return types
}

// listOccurrences returns those of dates that match the row's date, or its weekday while the row is valid.
func listOccurrences(day db.ScheduleDay, dates calendar.Range) []calendar.Date {
	if day.Date != nil {
		if dates.Contains(*day.Date) {
			return []calendar.Date{*day.Date}
		}
		return nil
	}
	if day.ValidFrom != nil && day.ValidFrom.After(dates.Start) {
		dates.Start = *day.ValidFrom
	}
	if day.ValidThrough != nil && day.ValidThrough.Before(dates.End) {
		dates.End = *day.ValidThrough
	}
	var occurrences []calendar.Date
	firstDate := dates.Start.AddDays((*day.Weekday - int(dates.Start.Weekday()) + 7) % 7)
	for date := firstDate; dates.Contains(date); date = date.AddDays(7) {
		occurrences = append(occurrences, date)
	}
	return occurrences
}

// resolveTimes returns the instants of a row on date. An end at or before the start lies on the next date.
func resolveTimes(day db.ScheduleDay, date calendar.Date, location *time.Location) (start, end time.Time) {
	endDate := date
	if *day.EndMinute <= *day.StartMinute {
		endDate = date.AddDays(1)
	}
	return calendar.ResolveLocalTime(date, *day.StartMinute, location), calendar.ResolveLocalTime(endDate, *day.EndMinute, location)
}

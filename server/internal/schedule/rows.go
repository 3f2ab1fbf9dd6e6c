package schedule

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/problem"
)

const (
	minutesPerDay  = 24 * 60
	minutesPerWeek = 7 * minutesPerDay
)

// row is a validated schedule day. Its JSON keys are the column names that InsertScheduleDays reads.
type row struct {
	Weekday     *int           `json:"weekday"`
	Date        *calendar.Date `json:"date"`
	StartMinute *int           `json:"start_minute"`
	EndMinute   *int           `json:"end_minute"`
	SiteID      *uuid.UUID     `json:"site_id"`
}

// parseRows validates days. A 400 names the offending element, as in `days.3.start`.
func parseRows(days []api.ScheduleDay) ([]row, error) {
	rows := make([]row, 0, len(days))
	for index, day := range days {
		field := fmt.Sprintf("days.%d", index)
		parsed, err := parseRow(field, day)
		if err != nil {
			return nil, err
		}
		for earlierIndex, earlier := range rows {
			if isOverlapping(earlier, parsed) {
				return nil, problem.NewInvalid(field+".start", "shift_overlap", "%s overlaps days.%d", field, earlierIndex)
			}
		}
		rows = append(rows, parsed)
	}
	return rows, nil
}

func parseRow(field string, day api.ScheduleDay) (row, error) {
	if (day.Weekday == nil) == (day.Date == nil) {
		return row{}, problem.NewInvalid(field, "weekday_or_date_required", "%s must have exactly one of weekday and date", field)
	}
	if isDayOff := day.Date != nil && day.Start == nil && day.End == nil; isDayOff {
		return row{Date: day.Date}, nil
	}
	startMinute, err := parseMinuteOfDay(field+".start", day.Start)
	if err != nil {
		return row{}, err
	}
	endMinute, err := parseMinuteOfDay(field+".end", day.End)
	return row{Weekday: day.Weekday, Date: day.Date, StartMinute: &startMinute, EndMinute: &endMinute, SiteID: day.SiteID}, err
}

func parseMinuteOfDay(field string, timeOfDay *api.TimeOfDay) (int, error) {
	if timeOfDay == nil {
		return 0, problem.NewInvalid(field, "required", "%s is required unless the row is a dated day off", field)
	}
	parsed, err := time.Parse("15:04", *timeOfDay)
	return parsed.Hour()*60 + parsed.Minute(), err
}

// isOverlapping compares two weekday rows or two dated rows by wall-clock time. Touching ends do not overlap.
// A day off overlaps every other row of its date.
func isOverlapping(a, b row) bool {
	if (a.Date == nil) != (b.Date == nil) {
		return false
	}
	if a.StartMinute == nil || b.StartMinute == nil {
		return *a.Date == *b.Date
	}
	if a.Date != nil {
		offsetMinutes := b.Date.Sub(*a.Date)*minutesPerDay + *b.StartMinute - *a.StartMinute
		return offsetMinutes < a.getDurationMinutes() && -offsetMinutes < b.getDurationMinutes()
	}
	// The week is circular: a Saturday night shift runs into Sunday.
	offsetMinutes := ((*b.Weekday-*a.Weekday)*minutesPerDay + *b.StartMinute - *a.StartMinute + minutesPerWeek) % minutesPerWeek
	return offsetMinutes < a.getDurationMinutes() || minutesPerWeek-offsetMinutes < b.getDurationMinutes()
}

func (r row) getDurationMinutes() int {
	if *r.EndMinute <= *r.StartMinute {
		return *r.EndMinute + minutesPerDay - *r.StartMinute
	}
	return *r.EndMinute - *r.StartMinute
}

func convertStoredDay(day db.ScheduleDay) row {
	return row{Weekday: day.Weekday, Date: day.Date, StartMinute: day.StartMinute, EndMinute: day.EndMinute, SiteID: day.SiteID}
}

func convertToAPI(rows []row) api.Schedule {
	days := make([]api.ScheduleDay, len(rows))
	for index, r := range rows {
		days[index] = api.ScheduleDay{
			Weekday: r.Weekday, Date: r.Date, Start: formatMinuteOfDay(r.StartMinute), End: formatMinuteOfDay(r.EndMinute), SiteID: r.SiteID,
		}
	}
	return api.Schedule{Days: days}
}

func formatMinuteOfDay(minute *int) *api.TimeOfDay {
	if minute == nil {
		return nil
	}
	return new(fmt.Sprintf("%02d:%02d", *minute/60, *minute%60))
}

package schedule_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/schedule"
)

func newWeekdayRow(weekday time.Weekday, startMinute, endMinute int) db.ScheduleDay {
	return db.ScheduleDay{Weekday: new(int(weekday)), StartMinute: &startMinute, EndMinute: &endMinute}
}

func newDatedRow(date string, startMinute, endMinute int) db.ScheduleDay {
	return db.ScheduleDay{Date: new(calendar.MustParseDate(date)), StartMinute: &startMinute, EndMinute: &endMinute}
}

func expandInNewYork(t *testing.T, days []db.ScheduleDay, timeOff []db.TimeOffRequest, startDate, endDate string) []schedule.Shift {
	t.Helper()
	location, err := calendar.LoadLocation("America/New_York")
	require.NoError(t, err)
	dates := calendar.Range{Start: calendar.MustParseDate(startDate), End: calendar.MustParseDate(endDate)}
	return schedule.ExpandShifts(days, timeOff, dates, location)
}

func TestExpandShiftsResolvesInstants(t *testing.T) {
	t.Parallel()
	const hour = 60
	cases := []struct {
		name               string
		days               []db.ScheduleDay
		startDate, endDate string
		expectedUTC        []string
	}{
		{
			"weekday row repeats", []db.ScheduleDay{newWeekdayRow(time.Monday, 8*hour, 16*hour)}, "2027-02-01", "2027-02-08",
			[]string{"02-01 13:00/02-01 21:00", "02-08 13:00/02-08 21:00"},
		},
		{
			"split shift is ordered by start",
			[]db.ScheduleDay{newWeekdayRow(time.Monday, 14*hour, 18*hour), newWeekdayRow(time.Monday, 6*hour, 10*hour)}, "2027-01-31", "2027-02-02",
			[]string{"02-01 11:00/02-01 15:00", "02-01 19:00/02-01 23:00"},
		},
		{
			"end before start is the next day", []db.ScheduleDay{newWeekdayRow(time.Monday, 20*hour, 2*hour)}, "2027-02-01", "2027-02-01",
			[]string{"02-02 01:00/02-02 07:00"},
		},
		{
			"end equal to start is the next day", []db.ScheduleDay{newWeekdayRow(time.Monday, 7*hour, 7*hour)}, "2027-02-01", "2027-02-01",
			[]string{"02-01 12:00/02-02 12:00"},
		},
		{
			"dated row replaces weekday rows on its date only",
			[]db.ScheduleDay{newWeekdayRow(time.Monday, 8*hour, 16*hour), newDatedRow("2027-02-01", 10*hour, 12*hour)}, "2027-02-01", "2027-02-08",
			[]string{"02-01 15:00/02-01 17:00", "02-08 13:00/02-08 21:00"},
		},
		{
			"day off removes weekday rows",
			[]db.ScheduleDay{newWeekdayRow(time.Monday, 8*hour, 16*hour), {Date: new(calendar.MustParseDate("2027-02-01"))}}, "2027-02-01", "2027-02-07",
			nil,
		},
		{"dated row outside the range", []db.ScheduleDay{newDatedRow("2027-02-09", 8*hour, 16*hour)}, "2027-02-01", "2027-02-08", nil},
		{
			"skipped time moves forward", []db.ScheduleDay{newDatedRow("2027-03-14", 2*hour+30, 10*hour)}, "2027-03-14", "2027-03-14",
			[]string{"03-14 07:30/03-14 14:00"},
		},
		{
			"repeated time is the first occurrence", []db.ScheduleDay{newDatedRow("2026-11-01", hour+30, 6*hour)}, "2026-11-01", "2026-11-01",
			[]string{"11-01 05:30/11-01 11:00"},
		},
		{"shift inside the skipped hour", []db.ScheduleDay{newDatedRow("2027-03-14", 2*hour+30, 3*hour)}, "2027-03-14", "2027-03-14", nil},
	}
	for _, c := range cases {
		t.Run(c.name, func(t *testing.T) {
			t.Parallel()
			var actualUTC []string
			for _, shift := range expandInNewYork(t, c.days, nil, c.startDate, c.endDate) {
				actualUTC = append(actualUTC, shift.Start.Format("01-02 15:04")+"/"+shift.End.Format("01-02 15:04"))
			}
			require.Equal(t, c.expectedUTC, actualUTC)
		})
	}
}

func TestExpandShiftsMarksOnlyShiftsThatStartDuringApprovedTimeOff(t *testing.T) {
	t.Parallel()
	days := []db.ScheduleDay{newWeekdayRow(time.Monday, 1200, 120), newWeekdayRow(time.Tuesday, 1200, 120), newWeekdayRow(time.Wednesday, 1200, 120)}
	tuesday, wednesday := calendar.MustParseDate("2027-02-02"), calendar.MustParseDate("2027-02-03")
	timeOff := []db.TimeOffRequest{
		{StartDate: tuesday, EndDate: tuesday, Type: "sick", State: "approved"},
		{StartDate: wednesday, EndDate: wednesday, Type: "vacation", State: "pending"},
	}

	shifts := expandInNewYork(t, days, timeOff, "2027-02-01", "2027-02-03")

	require.Equal(t, []string{"", "sick", ""}, []string{shifts[0].TimeOffType, shifts[1].TimeOffType, shifts[2].TimeOffType})
}

func TestExpandShiftsKeepsMembersIndependent(t *testing.T) {
	t.Parallel()
	monday, otherMemberID := calendar.MustParseDate("2027-02-01"), uuid.New()
	days := []db.ScheduleDay{newWeekdayRow(time.Monday, 480, 960), {MemberID: otherMemberID, Date: &monday}}
	timeOff := []db.TimeOffRequest{{MemberID: otherMemberID, StartDate: monday, EndDate: monday, Type: "sick", State: "approved"}}

	shifts := expandInNewYork(t, days, timeOff, "2027-02-01", "2027-02-01")

	require.Len(t, shifts, 1)
	require.Empty(t, shifts[0].TimeOffType)
}

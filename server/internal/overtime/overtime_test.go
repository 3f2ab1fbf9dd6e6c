package overtime_test

import (
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"arrivo/internal/calendar"
	"arrivo/internal/overtime"
	"arrivo/internal/worktime"
)

var monday = calendar.MustParseDate("2027-02-01")

func newPolicy(t *testing.T, rule overtime.Rule, weekStartDay time.Weekday) overtime.Policy {
	t.Helper()
	location, err := calendar.LoadLocation("America/New_York")
	require.NoError(t, err)
	return overtime.Policy{Rule: rule, WeeklyThresholdMinutes: 2400, WeekStartDay: weekStartDay, Location: location}
}

func newEntry(policy overtime.Policy, date calendar.Date, startHour, workedHours int) overtime.Entry {
	return overtime.Entry{Start: calendar.ResolveLocalTime(date, startHour*60, policy.Location), WorkedMinutes: workedHours * 60}
}

// newDailyEntries returns one entry from 06:00 for each consecutive day from firstDate. It skips days of 0 hours.
func newDailyEntries(policy overtime.Policy, firstDate calendar.Date, dailyHours ...int) []overtime.Entry {
	var entries []overtime.Entry
	for index, hours := range dailyHours {
		if hours > 0 {
			entries = append(entries, newEntry(policy, firstDate.AddDays(index), 6, hours))
		}
	}
	return entries
}

func newSplit(regularHours, overtimeHours, doubleTimeHours int) overtime.Split {
	return overtime.Split{RegularMinutes: regularHours * 60, OvertimeMinutes: overtimeHours * 60, DoubleTimeMinutes: doubleTimeHours * 60}
}

func sumEntries(policy overtime.Policy, entries []overtime.Entry) overtime.Split {
	var total overtime.Split
	for _, split := range overtime.NewClassifier(policy).ClassifyEntries(entries) {
		total = total.Add(split)
	}
	return total
}

func TestClassifyDayShifts(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		rule       overtime.Rule
		dailyHours []int
		expected   overtime.Split
	}{
		"none has no threshold":                     {overtime.None, []int{14, 14, 14, 14}, newSplit(56, 0, 0)},
		"weekly has no overtime at exactly 40 h":    {overtime.Weekly, []int{14, 14, 12}, newSplit(40, 0, 0)},
		"weekly does not average two weeks":         {overtime.Weekly, []int{10, 10, 10, 0, 0, 0, 0, 10, 10, 10, 10, 10}, newSplit(70, 10, 0)},
		"california pays daily overtime and double": {overtime.California, []int{10, 8, 13, 8, 8}, newSplit(40, 6, 1)},
		"california pays the seventh day":           {overtime.California, []int{8, 8, 8, 8, 8, 8, 10}, newSplit(40, 16, 2)},
		"california pays a short week's seventh":    {overtime.California, []int{2, 2, 2, 2, 2, 2, 2}, newSplit(12, 2, 0)},
		"california counts only regular toward 40":  {overtime.California, []int{12, 12, 12, 12}, newSplit(32, 16, 0)},
		"california resets the day count weekly":    {overtime.California, []int{0, 4, 4, 4, 4, 4, 4, 4}, newSplit(28, 0, 0)},
		"california pays double time past 40":       {overtime.California, []int{8, 8, 8, 8, 8, 13}, newSplit(40, 12, 1)},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			policy := newPolicy(t, testCase.rule, time.Monday)

			require.Equal(t, testCase.expected, sumEntries(policy, newDailyEntries(policy, monday, testCase.dailyHours...)))
		})
	}
}

func TestWeeklyRuleUsesTheConfiguredThreshold(t *testing.T) {
	t.Parallel()
	policy := newPolicy(t, overtime.Weekly, time.Monday)
	policy.WeeklyThresholdMinutes = 35 * 60

	require.Equal(t, newSplit(35, 5, 0), sumEntries(policy, newDailyEntries(policy, monday, 8, 8, 8, 8, 8)))
}

func TestOvernightMinutesCountTowardTheWeekInWhichTheyFell(t *testing.T) {
	t.Parallel()
	policy := newPolicy(t, overtime.Weekly, time.Sunday)
	saturdayNight := newEntry(policy, monday.AddDays(-2), 22, 8)

	actual := sumEntries(policy, append([]overtime.Entry{saturdayNight}, newDailyEntries(policy, monday, 8, 8, 8, 8, 8)...))

	require.Equal(t, newSplit(42, 6, 0), actual)
}

func TestOvertimeBelongsToTheEntryThatPassedTheThreshold(t *testing.T) {
	t.Parallel()
	policy := newPolicy(t, overtime.California, time.Monday)
	entries := []overtime.Entry{newEntry(policy, monday, 14, 5), newEntry(policy, monday, 6, 6)}

	actual := overtime.NewClassifier(policy).ClassifyEntries(entries)

	require.Equal(t, []overtime.Split{newSplit(2, 3, 0), newSplit(6, 0, 0)}, actual)
}

func TestBreakTimeDecidesWhichDayLosesTheMinutes(t *testing.T) {
	t.Parallel()
	policy := newPolicy(t, overtime.California, time.Monday)
	breakStart := calendar.ResolveLocalTime(monday, 18*60, policy.Location)
	breakEnd := breakStart.Add(time.Hour)
	// Each entry runs from 14:00 to 03:00 with one unpaid hour.
	testCases := map[string]struct {
		breaks   []worktime.Break
		expected overtime.Split
	}{
		"an unpaid break comes off its own day": {[]worktime.Break{{Start: breakStart, End: &breakEnd}}, newSplit(11, 1, 0)},
		"an untimed break comes off the end":    {nil, newSplit(10, 2, 0)},
		"a paid break is work":                  {[]worktime.Break{{Start: breakStart, End: &breakEnd, Paid: true}}, newSplit(10, 2, 0)},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			entry := newEntry(policy, monday, 14, 12)
			entry.Breaks = testCase.breaks

			require.Equal(t, testCase.expected, sumEntries(policy, []overtime.Entry{entry}))
		})
	}
}

func TestDayWithARepeatedHourHas25Hours(t *testing.T) {
	t.Parallel()
	policy := newPolicy(t, overtime.California, time.Monday)
	// 22:00 to 08:00 lasts 11 h when the clocks go back, 9 of them on Sunday.
	entry := newEntry(policy, calendar.MustParseDate("2026-10-31"), 22, 11)

	require.Equal(t, newSplit(10, 1, 0), sumEntries(policy, []overtime.Entry{entry}))
}

func TestClassifierAgreesWithAMinuteByMinuteCount(t *testing.T) {
	t.Parallel()
	random := rand.New(rand.NewPCG(1, 2))
	for iteration := range 40 {
		rule := []overtime.Rule{overtime.Weekly, overtime.California}[iteration%2]
		policy := newPolicy(t, rule, time.Weekday(random.IntN(7)))
		entries, workedInstants := generateEntries(random, calendar.MustParseDate("2027-03-07").UTC())

		require.Equal(t, classifyEachMinute(policy, workedInstants), sumEntries(policy, entries), "iteration %d", iteration)
	}
}

// generateEntries returns entries with one unpaid break each, and the start of every minute that they worked.
func generateEntries(random *rand.Rand, cursor time.Time) (entries []overtime.Entry, workedInstants []time.Time) {
	advance := func(maxMinutes int, isWorked bool) {
		for range random.IntN(maxMinutes) {
			if isWorked {
				workedInstants = append(workedInstants, cursor)
			}
			cursor = cursor.Add(time.Minute)
		}
	}
	for range 18 {
		advance(24*60, false)
		entry, previousCount := overtime.Entry{Start: cursor}, len(workedInstants)
		advance(10*60, true)
		breakStart := cursor
		advance(90, false)
		entry.Breaks = []worktime.Break{{Start: breakStart, End: new(cursor)}}
		advance(8*60, true)
		entry.WorkedMinutes = len(workedInstants) - previousCount
		entries = append(entries, entry)
	}
	return entries, workedInstants
}

func classifyEachMinute(policy overtime.Policy, workedInstants []time.Time) overtime.Split {
	var total overtime.Split
	minutesByDate, regularMinutesByWeek, dayCountsByWeek := map[calendar.Date]int{}, map[calendar.Range]int{}, map[calendar.Range]int{}
	for _, instant := range workedInstants {
		date := calendar.GetDate(instant, policy.Location)
		week := calendar.FindWeek(date, policy.WeekStartDay)
		if minutesByDate[date]++; minutesByDate[date] == 1 {
			dayCountsByWeek[week]++
		}
		isCalifornia, isSeventhDay := policy.Rule == overtime.California, dayCountsByWeek[week] == 7
		switch {
		case isCalifornia && (minutesByDate[date] > 720 || isSeventhDay && minutesByDate[date] > 480):
			total.DoubleTimeMinutes++
		case isCalifornia && (minutesByDate[date] > 480 || isSeventhDay), regularMinutesByWeek[week] == 2400:
			total.OvertimeMinutes++
		default:
			total.RegularMinutes++
			regularMinutesByWeek[week]++
		}
	}
	return total
}

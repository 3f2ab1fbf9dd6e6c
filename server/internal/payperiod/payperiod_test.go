package payperiod_test

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/require"

	"arrivo/internal/calendar"
	"arrivo/internal/payperiod"
)

var allKinds = []payperiod.Kind{payperiod.Weekly, payperiod.Biweekly, payperiod.Semimonthly, payperiod.Monthly}

func parseRange(start, end string) calendar.Range {
	return calendar.Range{Start: calendar.MustParseDate(start), End: calendar.MustParseDate(end)}
}

func TestFindPeriod(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		name         string
		kind         payperiod.Kind
		anchor, date string
		expected     calendar.Range
	}{
		{"weekly", payperiod.Weekly, "2027-02-01", "2027-02-14", parseRange("2027-02-08", "2027-02-14")},
		{"biweekly across a new year", payperiod.Biweekly, "2026-12-21", "2027-01-01", parseRange("2026-12-21", "2027-01-03")},
		{"biweekly before the anchor", payperiod.Biweekly, "2026-12-21", "2026-12-20", parseRange("2026-12-07", "2026-12-20")},
		{"semimonthly first half", payperiod.Semimonthly, "2027-01-09", "2027-02-15", parseRange("2027-02-01", "2027-02-15")},
		{"semimonthly in a leap year", payperiod.Semimonthly, "2027-01-09", "2028-02-16", parseRange("2028-02-16", "2028-02-29")},
		{"monthly clamps without drift", payperiod.Monthly, "2027-01-31", "2027-03-01", parseRange("2027-02-28", "2027-03-30")},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			periods := payperiod.NewCalendar(testCase.kind, calendar.MustParseDate(testCase.anchor))

			require.Equal(t, testCase.expected, periods.FindPeriod(calendar.MustParseDate(testCase.date)))
		})
	}
}

func TestChangeRuleBridgesWithOneShortPeriod(t *testing.T) {
	t.Parallel()
	periods := payperiod.NewCalendar(payperiod.Weekly, calendar.MustParseDate("2027-02-01"))

	changed := periods.ChangeRule(calendar.MustParseDate("2027-02-03"), payperiod.Monthly, calendar.MustParseDate("2027-01-01"))

	require.Equal(t, parseRange("2027-02-08", "2027-02-28"), changed.FindPeriod(calendar.MustParseDate("2027-02-10")))
}

func TestChangeRuleBackCancelsPendingChange(t *testing.T) {
	t.Parallel()
	anchor, today := calendar.MustParseDate("2027-02-01"), calendar.MustParseDate("2027-02-03")
	periods := payperiod.NewCalendar(payperiod.Weekly, anchor)

	changed := periods.ChangeRule(today, payperiod.Monthly, anchor).ChangeRule(today, payperiod.Weekly, anchor)

	require.Equal(t, periods, changed)
}

// generateCalendar returns a calendar with up to three rule changes during 2027, and the date of the last one.
func generateCalendar(random *rand.Rand) (payperiod.Calendar, calendar.Date) {
	today := calendar.MustParseDate("2027-01-01")
	periods := payperiod.NewCalendar(allKinds[random.IntN(4)], today.AddDays(random.IntN(1500)-750))
	for range random.IntN(4) {
		today = today.AddDays(random.IntN(90))
		periods = periods.ChangeRule(today, allKinds[random.IntN(4)], today.AddDays(random.IntN(1500)-750))
	}
	return periods, today
}

func TestPeriodsTileTheCalendar(t *testing.T) {
	t.Parallel()
	random := rand.New(rand.NewPCG(1, 1))
	for range 500 {
		periods, _ := generateCalendar(random)
		expected := periods.FindPeriod(calendar.MustParseDate("2026-10-01"))
		for date := range parseRange("2026-10-01", "2028-04-01").Dates() {
			if date.After(expected.End) {
				expected = calendar.Range{Start: date, End: periods.FindPeriod(date).End}
			}
			actual := periods.FindPeriod(date)
			require.True(t, actual == expected && actual.Contains(date), "calendar %v, date %v: got %v", periods, date, actual)
		}
	}
}

func TestChangeRuleNeverMovesPastOrCurrentPeriods(t *testing.T) {
	t.Parallel()
	random := rand.New(rand.NewPCG(2, 2))
	for range 500 {
		periods, today := generateCalendar(random)

		changed := periods.ChangeRule(today, allKinds[random.IntN(4)], today.AddDays(random.IntN(60)))

		for date := range (calendar.Range{Start: today.AddDays(-300), End: today}).Dates() {
			require.True(t, periods.FindPeriod(date) == changed.FindPeriod(date), "calendar %v, date %v", changed, date)
		}
	}
}

package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"arrivo/internal/calendar"
)

func TestResolveLocalTime(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		name, zone, date string
		minuteOfDay      int
		expected         string
	}{
		{"ordinary time", "America/New_York", "2027-02-01", 480, "2027-02-01T08:00:00-05:00"},
		{"skipped time moves forward", "America/New_York", "2027-03-14", 150, "2027-03-14T03:30:00-04:00"},
		{"time after the gap", "America/New_York", "2027-03-14", 480, "2027-03-14T08:00:00-04:00"},
		{"skipped midnight stays on its date", "America/Santiago", "2027-09-05", 30, "2027-09-05T01:30:00-03:00"},
		{"repeated time means the first", "Europe/Berlin", "2027-10-31", 150, "2027-10-31T02:30:00+02:00"},
		{"time after the repeated hour", "America/New_York", "2026-11-01", 120, "2026-11-01T02:00:00-05:00"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			location, err := calendar.LoadLocation(testCase.zone)
			require.NoError(t, err)

			actual := calendar.ResolveLocalTime(calendar.MustParseDate(testCase.date), testCase.minuteOfDay, location)

			require.Equal(t, testCase.expected, actual.In(location).Format(time.RFC3339))
		})
	}
}

func TestLoadLocationRefusesHostDependentNames(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"", "Local"} {
		_, err := calendar.LoadLocation(name)
		require.Error(t, err, name)
	}
}

func TestParseDateRefusesExtremeYears(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"0001-01-01", "9999-12-31"} {
		_, err := calendar.ParseDate(text)
		require.ErrorContains(t, err, "year must be between")
	}
}

func TestFindWeekStartsOnWeekStartDay(t *testing.T) {
	t.Parallel()
	week := calendar.FindWeek(calendar.MustParseDate("2027-02-07"), time.Monday)

	require.Equal(t, calendar.Range{Start: calendar.MustParseDate("2027-02-01"), End: calendar.MustParseDate("2027-02-07")}, week)
}

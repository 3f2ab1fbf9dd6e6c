package payroll_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

const currentPeriod = "2027-03-15"

func (f fixture) getDuePeriodStart() string {
	f.t.Helper()
	return servertest.RequireJSON[api.DateRange](f.t, f.manager.Get("/payroll")).StartDate.String()
}

func TestPreviousPeriodIsDueUntilItIsClosed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.CreateDailyEntries(thirdPeriod, 8)

	require.Equal(t, thirdPeriod, f.getDuePeriodStart())
	f.closePeriod(thirdPeriod)
	require.Equal(t, currentPeriod, f.getDuePeriodStart())
}

func TestMissedPeriodIsDueBeforeThePreviousOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.closePeriod(firstPeriod)

	f.staff.CreateDailyEntries("2027-02-28", 8, 8)

	require.Equal(t, secondPeriod, f.getDuePeriodStart())
}

func TestSkippedPeriodThatGainsHoursIsDueUntilItIsClosed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.closePeriod(thirdPeriod)

	f.staff.CreateDailyEntries(firstPeriod, 8)

	require.Equal(t, firstPeriod, f.getDuePeriodStart())
	f.closePeriod(firstPeriod)
	require.Equal(t, currentPeriod, f.getDuePeriodStart())
}

func TestSkippedPeriodWithOnlyAVoidedEntryIsNotDue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.closePeriod(thirdPeriod)

	f.voidEntry(f.staff.CreateDailyEntries(firstPeriod, 8)[0])

	require.Equal(t, currentPeriod, f.getDuePeriodStart())
}

func TestOlderPeriodsAreNotDueBeforeTheFirstClose(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.staff.CreateDailyEntries("2027-02-28", 8, 8)

	require.Equal(t, thirdPeriod, f.getDuePeriodStart())
}

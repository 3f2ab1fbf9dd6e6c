package payroll_test

import (
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/overtime"
	"arrivo/internal/payperiod"
)

const generatedDayCount = 59

// history changes one member's entries in February and March 2027 at random. Each date has at most one entry.
type history struct {
	fixture
	random         *rand.Rand
	periodStarts   []string
	entryIDsByDate map[calendar.Date]uuid.UUID
}

func runWithHistories(t *testing.T, test func(*testing.T, history)) {
	t.Helper()
	kinds := []payperiod.Kind{payperiod.Weekly, payperiod.Biweekly, payperiod.Semimonthly, payperiod.Monthly}
	for seed := range uint64(8) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			t.Parallel()
			h := history{fixture: newFixture(t), random: rand.New(rand.NewPCG(seed, 0)), entryIDsByDate: map[calendar.Date]uuid.UUID{}}
			firstDate := calendar.MustParseDate(firstPeriod)
			periods := payperiod.NewCalendar(kinds[seed%4], firstDate)
			h.Exec(`UPDATE organizations SET pay_period_calendar = $1`, periods)
			h.SetTime("2027-05-01 09:00")
			// The last period lies after every entry, so closing it pays all remaining adjustments.
			for date := firstDate; ; date = periods.FindPeriod(date).End.AddDays(1) {
				if h.periodStarts = append(h.periodStarts, date.String()); date.Sub(firstDate) >= generatedDayCount {
					break
				}
			}
			h.changeSettings()
			h.changeEntries(120)
			test(t, h)
		})
	}
}

func (h history) changeSettings() {
	h.Exec(`UPDATE organizations SET overtime_rule = $1, week_start_day = $2, weekly_overtime_threshold_minutes = $3`,
		[]string{"weekly", "california"}[h.random.IntN(2)], h.random.IntN(7), 1200+h.random.IntN(1200))
}

// changeEntries voids or replaces the entries of random dates. An entry starts from 10:00 and ends before 09:00 the next day.
func (h history) changeEntries(changeCount int) {
	for range changeCount {
		date := calendar.MustParseDate(firstPeriod).AddDays(h.random.IntN(generatedDayCount))
		if id, exists := h.entryIDsByDate[date]; exists {
			h.voidEntry(id)
		}
		if h.random.IntN(8) == 0 {
			continue
		}
		startMinute := 10*60 + h.random.IntN(8*60)
		format := func(minutes int) string {
			return date.UTC().Add(time.Duration(startMinute+minutes) * time.Minute).Format("2006-01-02 15:04")
		}
		breakOffset := h.random.IntN(240)
		unpaidBreak := h.NewUnpaidBreak(format(breakOffset), format(breakOffset+30))
		h.entryIDsByDate[date] = h.staff.CreateEntry(format(0), format(360+h.random.IntN(8*60)), unpaidBreak)
	}
}

func (h history) getHoursSplit(periodStart string) overtime.Split {
	hours := h.staff.GetHours(api.HoursRangePeriod, periodStart)
	return overtime.Split{RegularMinutes: hours.RegularMinutes, OvertimeMinutes: hours.OvertimeMinutes, DoubleTimeMinutes: hours.DoubleTimeMinutes}
}

// sumExportedMinutes returns the staff member's hours and adjustments in a summary export.
func (h history) sumExportedMinutes(periodStart string) overtime.Split {
	row := h.exportRows(periodStart, "summary")[0]
	sumColumns := func(payType string) int {
		return h.parseMinutes(row[payType+"_hours"]) + h.parseMinutes(row[payType+"_adjustment_hours"])
	}
	return overtime.Split{RegularMinutes: sumColumns("regular"), OvertimeMinutes: sumColumns("overtime"), DoubleTimeMinutes: sumColumns("double_time")}
}

func TestPayTypesSumToTheTotalThatTheMemberSees(t *testing.T) {
	t.Parallel()
	runWithHistories(t, func(t *testing.T, h history) {
		for _, periodStart := range h.periodStarts {
			hours := h.staff.GetHours(api.HoursRangePeriod, periodStart)
			expectedMinutes := h.QueryInt(`SELECT coalesce(sum(worked_minutes), 0) FROM time_entries WHERE work_date BETWEEN $1 AND $2`,
				hours.StartDate, hours.EndDate)

			require.Equal(t, expectedMinutes, hours.TotalMinutes, periodStart)
			require.Equal(t, expectedMinutes, h.getHoursSplit(periodStart).SumMinutes(), periodStart)
			require.Equal(t, h.getHoursSplit(periodStart), h.sumExportedMinutes(periodStart), periodStart)
		}
	})
}

func TestClosedExportsAndAdjustmentsSumToTheFinalHours(t *testing.T) {
	t.Parallel()
	runWithHistories(t, func(t *testing.T, h history) {
		lastIndex := len(h.periodStarts) - 1
		var exported, expected overtime.Split
		for _, index := range append(h.random.Perm(lastIndex), lastIndex) {
			h.changeSettings()
			h.changeEntries(8)
			h.closePeriod(h.periodStarts[index])
			exported = exported.Add(h.sumExportedMinutes(h.periodStarts[index]))
		}

		for _, periodStart := range h.periodStarts {
			expected = expected.Add(h.getHoursSplit(periodStart))
		}
		require.Equal(t, expected, exported)
	})
}

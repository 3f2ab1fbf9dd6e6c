package overtime

import "arrivo/internal/calendar"

const (
	californiaDailyOvertimeMinutes        = 8 * 60
	californiaDailyDoubleTimeMinutes      = 12 * 60
	californiaWeeklyOvertimeMinutes       = 40 * 60
	californiaSeventhDayDoubleTimeMinutes = 8 * 60
	daysPerWeek                           = 7
)

// thresholdCounter tracks one member's progress toward the thresholds of the current day and week.
type thresholdCounter struct {
	policy Policy

	date       calendar.Date
	dayMinutes int

	week               calendar.Range
	weekRegularMinutes int
	// workedDayCount includes date. It is 0 only before the first minute.
	workedDayCount int
}

// addMinutes counts minutes worked on date and returns their split. Calls must be in chronological order.
func (c *thresholdCounter) addMinutes(date calendar.Date, minutes int) Split {
	c.advanceTo(date)
	split := c.splitMinutes(minutes)
	c.dayMinutes += minutes
	c.weekRegularMinutes += split.RegularMinutes
	return split
}

func (c *thresholdCounter) advanceTo(date calendar.Date) {
	switch {
	case c.workedDayCount == 0 || date.After(c.week.End):
		*c = thresholdCounter{policy: c.policy, date: date, week: calendar.FindWeek(date, c.policy.WeekStartDay), workedDayCount: 1}
	case date.After(c.date):
		c.date, c.dayMinutes = date, 0
		c.workedDayCount++
	}
}

func (c *thresholdCounter) splitMinutes(minutes int) Split {
	switch c.policy.Rule {
	case Weekly:
		return splitAtLimits(minutes, c.policy.WeeklyThresholdMinutes-c.weekRegularMinutes, minutes)
	case California:
		if c.workedDayCount == daysPerWeek {
			return splitAtLimits(minutes, 0, californiaSeventhDayDoubleTimeMinutes-c.dayMinutes)
		}
		regularLimit := min(californiaDailyOvertimeMinutes-c.dayMinutes, californiaWeeklyOvertimeMinutes-c.weekRegularMinutes)
		return splitAtLimits(minutes, regularLimit, californiaDailyDoubleTimeMinutes-c.dayMinutes)
	default:
		return Split{RegularMinutes: minutes}
	}
}

// splitAtLimits makes the minutes up to regularLimit regular, those up to overtimeLimit overtime, and the rest double time.
func splitAtLimits(minutes, regularLimit, overtimeLimit int) Split {
	regularEnd, overtimeEnd := clamp(regularLimit, minutes), clamp(overtimeLimit, minutes)
	return Split{RegularMinutes: regularEnd, OvertimeMinutes: overtimeEnd - regularEnd, DoubleTimeMinutes: minutes - overtimeEnd}
}

// clamp limits value to the range from 0 to maximum.
func clamp(value, maximum int) int { return max(0, min(value, maximum)) }

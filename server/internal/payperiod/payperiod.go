// Package payperiod computes an organization's pay periods.
package payperiod

import (
	"slices"
	"time"

	"arrivo/internal/calendar"
)

// Kind is the length of a pay period.
type Kind string

// The supported kinds.
const (
	Weekly      Kind = "weekly"
	Biweekly    Kind = "biweekly"
	Semimonthly Kind = "semimonthly"
	Monthly     Kind = "monthly"
)

// Rule tiles the calendar with periods of one kind. Its JSON form is stored.
type Rule struct {
	Kind Kind `json:"kind"`
	// Anchor is the first day of any one period. Semimonthly ignores it.
	Anchor calendar.Date `json:"anchor"`
	// EffectiveFrom is the first date that the rule governs. It is unused in a Calendar's first rule.
	EffectiveFrom calendar.Date `json:"effectiveFrom"`
}

// Calendar is every rule that an organization has had, oldest first. It is never empty.
type Calendar []Rule

// NewCalendar returns a calendar in which one rule governs all dates.
func NewCalendar(kind Kind, anchor calendar.Date) Calendar {
	return Calendar{{Kind: kind, Anchor: anchor}}
}

// GetLatestRule returns the rule that the settings show, which may not be effective yet.
func (c Calendar) GetLatestRule() Rule { return c[len(c)-1] }

// FindPeriod returns the period that holds date. The first period of a later rule is shortened to start on EffectiveFrom.
func (c Calendar) FindPeriod(date calendar.Date) calendar.Range {
	index := len(c) - 1
	for index > 0 && date.Before(c[index].EffectiveFrom) {
		index--
	}
	rule := c[index]
	period := rule.findPeriod(date)
	if index > 0 && period.Start.Before(rule.EffectiveFrom) {
		period.Start = rule.EffectiveFrom
	}
	return period
}

// ChangeRule returns a calendar in which kind and anchor apply after the period that holds today.
// It replaces an earlier change that is not effective yet.
func (c Calendar) ChangeRule(today calendar.Date, kind Kind, anchor calendar.Date) Calendar {
	rules := slices.Clone(c)
	for len(rules) > 1 && rules.GetLatestRule().EffectiveFrom.After(today) {
		rules = rules[:len(rules)-1]
	}
	if current := rules.GetLatestRule(); current.Kind == kind && current.Anchor == anchor {
		return rules
	}
	return append(rules, Rule{Kind: kind, Anchor: anchor, EffectiveFrom: rules.FindPeriod(today).End.AddDays(1)})
}

// GetDefaultWeekStartDay returns the anchor's weekday for periods of whole weeks, and otherwise Monday.
func (r Rule) GetDefaultWeekStartDay() time.Weekday {
	if r.Kind == Weekly || r.Kind == Biweekly {
		return r.Anchor.Weekday()
	}
	return time.Monday
}

func (r Rule) findPeriod(date calendar.Date) calendar.Range {
	switch r.Kind {
	case Weekly:
		return findFixedLengthPeriod(date, r.Anchor, 7)
	case Biweekly:
		return findFixedLengthPeriod(date, r.Anchor, 14)
	case Semimonthly:
		return findSemimonthlyPeriod(date)
	default:
		return findMonthlyPeriod(date, r.Anchor.UTC().Day())
	}
}

func findFixedLengthPeriod(date, anchor calendar.Date, dayCount int) calendar.Range {
	dayIndex := (date.Sub(anchor)%dayCount + dayCount) % dayCount
	start := date.AddDays(-dayIndex)
	return calendar.Range{Start: start, End: start.AddDays(dayCount - 1)}
}

func findSemimonthlyPeriod(date calendar.Date) calendar.Range {
	year, month, day := date.UTC().Date()
	if day <= 15 {
		return calendar.Range{Start: calendar.NewDate(year, month, 1), End: calendar.NewDate(year, month, 15)}
	}
	return calendar.Range{Start: calendar.NewDate(year, month, 16), End: calendar.NewDate(year, month+1, 0)}
}

func findMonthlyPeriod(date calendar.Date, startDay int) calendar.Range {
	year, month, _ := date.UTC().Date()
	if date.Before(clampDay(year, month, startDay)) {
		month--
	}
	return calendar.Range{Start: clampDay(year, month, startDay), End: clampDay(year, month+1, startDay).AddDays(-1)}
}

// clampDay returns that day of the month, or the month's last day when it is shorter.
func clampDay(year int, month time.Month, day int) calendar.Date {
	lastDay := calendar.NewDate(year, month+1, 0).UTC().Day()
	return calendar.NewDate(year, month, min(day, lastDay))
}

// Package organization owns organizations and their settings.
package organization

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/payperiod"
	"arrivo/internal/problem"
)

// Organization is a stored organization with its time zone loaded.
type Organization struct {
	db.Organization
	Location *time.Location
}

// Input holds the settings that have no default.
type Input struct {
	Name            string
	Timezone        string
	PayPeriodKind   payperiod.Kind
	PayPeriodAnchor calendar.Date
}

// Create stores an organization with default settings.
func Create(ctx context.Context, tx db.DBTX, input Input, now time.Time) (Organization, error) {
	if err := validateTimezone(input.Timezone); err != nil {
		return Organization{}, err
	}
	periods := payperiod.NewCalendar(input.PayPeriodKind, input.PayPeriodAnchor)
	row, err := db.New(tx).InsertOrganization(ctx, db.InsertOrganizationParams{
		ID:                uuid.New(),
		Name:              input.Name,
		Timezone:          input.Timezone,
		PayPeriodCalendar: periods,
		WeekStartDay:      int(periods.GetLatestRule().GetDefaultWeekStartDay()),
		CreatedAt:         now,
	})
	if err != nil {
		return Organization{}, fmt.Errorf("insert organization: %w", err)
	}
	return FromRow(row)
}

// Get returns the organization with that id, which must exist.
func Get(ctx context.Context, tx db.DBTX, id uuid.UUID) (Organization, error) {
	row, err := db.New(tx).GetOrganization(ctx, id)
	if err != nil {
		return Organization{}, fmt.Errorf("read organization %s: %w", id, err)
	}
	return FromRow(row)
}

// FromRow loads the time zone of a stored organization.
func FromRow(row db.Organization) (Organization, error) {
	location, err := calendar.LoadLocation(row.Timezone)
	return Organization{Organization: row, Location: location}, err
}

// GetDate returns the organization's calendar date at instant.
func (o Organization) GetDate(instant time.Time) calendar.Date {
	return calendar.GetDate(instant, o.Location)
}

// FindPeriod returns the pay period that holds date.
func (o Organization) FindPeriod(date calendar.Date) calendar.Range {
	return o.PayPeriodCalendar.FindPeriod(date)
}

// FindWeek returns the work week that holds date.
func (o Organization) FindWeek(date calendar.Date) calendar.Range {
	return calendar.FindWeek(date, time.Weekday(o.WeekStartDay))
}

// ToAPI returns the organization's response form.
func (o Organization) ToAPI() api.Organization {
	rule := o.PayPeriodCalendar.GetLatestRule()
	return api.Organization{
		ID:                             o.ID,
		Name:                           o.Name,
		Timezone:                       o.Timezone,
		PayPeriodKind:                  api.PayPeriodKind(rule.Kind),
		PayPeriodAnchor:                rule.Anchor,
		WeekStartDay:                   o.WeekStartDay,
		UndoWindowMin:                  o.UndoWindowMin,
		MaxPaidBreakMinutes:            o.MaxPaidBreakMinutes,
		OvertimeRule:                   api.OvertimeRule(o.OvertimeRule),
		WeeklyOvertimeThresholdMinutes: o.WeeklyOvertimeThresholdMinutes,
		PayrollCompanyCode:             o.PayrollCompanyCode,
		RegularEarningCode:             o.RegularEarningCode,
		OvertimeEarningCode:            o.OvertimeEarningCode,
		DoubleTimeEarningCode:          o.DoubleTimeEarningCode,
	}
}

func validateTimezone(name string) error {
	if _, err := calendar.LoadLocation(name); err != nil {
		return problem.NewInvalid("timezone", "invalid_timezone", "%v", err)
	}
	return nil
}

package organization

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/db"
	"arrivo/internal/live"
	"arrivo/internal/payperiod"
	"arrivo/internal/textinput"
)

const previewPeriodCount = 4

func updateSettings(ctx context.Context, env *app.Environment, orgID uuid.UUID, update api.OrganizationUpdate) (api.Organization, error) {
	params, err := parseUpdate(orgID, update)
	if err != nil {
		return api.Organization{}, err
	}
	now := env.Now()
	var row db.Organization
	err = pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error {
		org, err := lockSettings(ctx, tx, orgID)
		if err != nil {
			return err
		}
		if params.PayPeriodCalendar, params.WeekStartDay, err = planPeriods(ctx, tx, org, update, now); err != nil {
			return err
		}
		row, err = db.New(tx).UpdateOrganization(ctx, params)
		return err
	})
	if err != nil {
		return api.Organization{}, err
	}
	live.RecordOrganizationChange(ctx, orgID, api.ResourceMe, api.ResourceShiftState, api.ResourceSchedule, api.ResourceHours)
	live.RecordManagerChange(ctx, orgID, api.ResourceMembers, api.ResourcePayroll, api.ResourceOnsite)
	return Organization{Organization: row}.ToAPI(), nil
}

// parseUpdate validates and copies the settings that do not depend on stored state.
func parseUpdate(orgID uuid.UUID, update api.OrganizationUpdate) (db.UpdateOrganizationParams, error) {
	name, err := textinput.TrimNonBlank("name", update.Name)
	if err == nil && update.Timezone != nil {
		err = validateTimezone(*update.Timezone)
	}
	return db.UpdateOrganizationParams{
		ID:                             orgID,
		Name:                           name,
		Timezone:                       update.Timezone,
		UndoWindowMin:                  update.UndoWindowMin,
		MaxPaidBreakMinutes:            update.MaxPaidBreakMinutes,
		OvertimeRule:                   (*string)(update.OvertimeRule),
		WeeklyOvertimeThresholdMinutes: update.WeeklyOvertimeThresholdMinutes,
		PayrollCompanyCode:             textinput.TrimOptional(update.PayrollCompanyCode),
		RegularEarningCode:             textinput.TrimOptional(update.RegularEarningCode),
		OvertimeEarningCode:            textinput.TrimOptional(update.OvertimeEarningCode),
		DoubleTimeEarningCode:          textinput.TrimOptional(update.DoubleTimeEarningCode),
	}, err
}

func lockSettings(ctx context.Context, tx pgx.Tx, orgID uuid.UUID) (Organization, error) {
	row, err := db.New(tx).LockOrganizationSettings(ctx, orgID)
	if err != nil {
		return Organization{}, fmt.Errorf("lock organization %s: %w", orgID, err)
	}
	return FromRow(row)
}

// planPeriods returns the pay period calendar and the week start day that result from update.
// Without history a new rule applies at once, and a week start that is still the default follows it.
func planPeriods(
	ctx context.Context, tx db.DBTX, org Organization, update api.OrganizationUpdate, now time.Time,
) (periods payperiod.Calendar, weekStartDay int, err error) {
	hasHistory, err := db.New(tx).HasPayPeriodHistory(ctx, org.ID)
	if err != nil {
		return nil, 0, fmt.Errorf("read pay period history of organization %s: %w", org.ID, err)
	}
	previousRule := org.PayPeriodCalendar.GetLatestRule()
	kind, anchor := previousRule.Kind, previousRule.Anchor
	if update.PayPeriodKind != nil {
		kind = payperiod.Kind(*update.PayPeriodKind)
	}
	if update.PayPeriodAnchor != nil {
		anchor = *update.PayPeriodAnchor
	}

	periods, weekStartDay = org.PayPeriodCalendar.ChangeRule(org.GetDate(now), kind, anchor), org.WeekStartDay
	if !hasHistory {
		periods = payperiod.NewCalendar(kind, anchor)
		if weekStartDay == int(previousRule.GetDefaultWeekStartDay()) {
			weekStartDay = int(periods.GetLatestRule().GetDefaultWeekStartDay())
		}
	}
	if update.WeekStartDay != nil {
		weekStartDay = *update.WeekStartDay
	}
	return periods, weekStartDay, nil
}

func previewPayPeriods(ctx context.Context, env *app.Environment, orgID uuid.UUID, params api.PreviewPayPeriodsParams) (api.PayPeriodPreview, error) {
	org, err := Get(ctx, env.Pool, orgID)
	if err != nil {
		return api.PayPeriodPreview{}, err
	}
	now := env.Now()
	update := api.OrganizationUpdate{PayPeriodKind: &params.PayPeriodKind, PayPeriodAnchor: &params.PayPeriodAnchor}
	periods, _, err := planPeriods(ctx, env.Pool, org, update, now)
	if err != nil {
		return api.PayPeriodPreview{}, err
	}

	var preview api.PayPeriodPreview
	date := org.GetDate(now)
	if effectiveFrom := periods.GetLatestRule().EffectiveFrom; effectiveFrom.After(date) {
		preview.EffectiveFrom = &effectiveFrom
	}
	for range previewPeriodCount {
		period := periods.FindPeriod(date)
		preview.Periods = append(preview.Periods, api.DateRange{StartDate: period.Start, EndDate: period.End})
		date = period.End.AddDays(1)
	}
	return preview, nil
}

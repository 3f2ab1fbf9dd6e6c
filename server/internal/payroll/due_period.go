package payroll

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/app"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/organization"
	"arrivo/internal/timesheet"
)

// findDuePeriod returns the period that a manager should work on first. Hours in an open period never become an adjustment,
// so an older period that was skipped comes before the previous one.
func findDuePeriod(ctx context.Context, env *app.Environment, orgID uuid.UUID) (calendar.Range, error) {
	org, err := organization.Get(ctx, env.Pool, orgID)
	if err != nil {
		return calendar.Range{}, err
	}
	now, queries := env.Now(), db.New(env.Pool)
	current := org.FindPeriod(org.GetDate(now))
	previous, err := timesheet.LoadPeriod(ctx, env.Pool, org, org.FindPeriod(current.Start.AddDays(-1)))
	if err != nil {
		return calendar.Range{}, err
	}
	skippedDate, err := queries.FindSkippedWorkDate(ctx, db.FindSkippedWorkDateParams{OrgID: orgID, BeforeDate: previous.Start})
	if err == nil {
		return org.FindPeriod(skippedDate), nil
	}
	if !errors.Is(err, pgx.ErrNoRows) {
		return calendar.Range{}, fmt.Errorf("find skipped period: %w", err)
	}
	if previous.Closed != nil {
		return current, nil
	}
	hasEntries, err := queries.HasEntriesBetween(ctx, db.HasEntriesBetweenParams{OrgID: orgID, StartDate: previous.Start, EndDate: previous.End})
	if hasEntries {
		return previous.Range, nil
	}
	return current, err
}

// Package payroll reports a pay period's hours, closes periods, carries late changes forward as adjustments,
// and writes the files that payroll systems import.
package payroll

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/calendar"
	"arrivo/internal/organization"
	"arrivo/internal/problem"
	"arrivo/internal/timesheet"
)

const serializationFailureCode = "40001"

// ledger is one pay period's payroll as it stands at now, read through one database snapshot.
type ledger struct {
	tx     pgx.Tx
	org    organization.Organization
	period timesheet.Period
	now    time.Time
}

// runWithLedger runs operation in a transaction on the period that starts on periodStart. When a concurrent transaction has
// written the same payroll rows first, it runs operation again on a new snapshot. Each conflict means that another request
// has committed, so the attempts need no limit besides ctx.
func runWithLedger[T any](
	ctx context.Context, env *app.Environment, orgID uuid.UUID, periodStart calendar.Date, operation func(ledger) (T, error),
) (T, error) {
	now := env.Now()
	for {
		var result T
		err := pgx.BeginTxFunc(ctx, env.Pool, timesheet.SnapshotOptions, func(tx pgx.Tx) error {
			opened, err := openLedger(ctx, tx, orgID, periodStart, now)
			if err == nil {
				result, err = operation(opened)
			}
			return err
		})
		if !isWriteConflict(err) {
			return result, err
		}
	}
}

func openLedger(ctx context.Context, tx pgx.Tx, orgID uuid.UUID, periodStart calendar.Date, now time.Time) (ledger, error) {
	org, err := organization.Get(ctx, tx, orgID)
	if err != nil {
		return ledger{}, err
	}
	dates, err := timesheet.ResolvePeriodStart(org, periodStart)
	if err != nil {
		return ledger{}, err
	}
	period, err := timesheet.LoadPeriod(ctx, tx, org, dates)
	return ledger{tx: tx, org: org, period: period, now: now}, err
}

func isWriteConflict(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && (postgresError.Code == serializationFailureCode || postgresError.ConstraintName == "payroll_periods_sequence_key")
}

func (l ledger) hasEnded() bool { return l.org.GetDate(l.now).After(l.period.End) }

func (l ledger) getStatus() api.PayrollStatus {
	switch {
	case l.period.Closed != nil:
		return api.PayrollStatusClosed
	case l.hasEnded():
		return api.PayrollStatusEnded
	case l.org.GetDate(l.now) == l.period.End:
		return api.PayrollStatusLastDay
	default:
		return api.PayrollStatusInProgress
	}
}

func (l ledger) newClosedError() error {
	return problem.NewConflict("period_closed", "the period from %s to %s is closed", l.period.Start, l.period.End)
}

func (l ledger) newNotEndedError() error {
	return problem.NewConflict("period_not_ended", "the period from %s runs until %s", l.period.Start, l.period.End)
}

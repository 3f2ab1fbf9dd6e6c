package timesheet

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/live"
	"arrivo/internal/member"
	"arrivo/internal/notification"
	"arrivo/internal/organization"
	"arrivo/internal/problem"
)

// confirmBlock is why a period cannot be confirmed. workDate is nil when no entry or correction is the cause.
type confirmBlock struct {
	reason   api.ConfirmBlockReason
	workDate *calendar.Date
}

// ClearConfirmations deletes the member's confirmations that cover any of workDates, and asks them to confirm again.
// The caller holds the member's lock and has changed counted entries on those dates.
func ClearConfirmations(
	ctx context.Context, tx pgx.Tx, env *app.Environment, orgID, memberID uuid.UUID, workDates []calendar.Date, now time.Time,
) error {
	live.RecordMemberChange(ctx, orgID, memberID, api.ResourceHours, api.ResourcePayroll)
	cleared, err := db.New(tx).DeleteCoveringConfirmations(ctx, db.DeleteCoveringConfirmationsParams{MemberID: memberID, WorkDates: workDates})
	if err != nil {
		return fmt.Errorf("delete confirmations of member %s: %w", memberID, err)
	}
	for _, confirmation := range cleared {
		live.RecordManagerChange(ctx, orgID, api.ResourceMembers)
		notice := notification.Notice{
			OrgID:    orgID,
			MemberID: memberID,
			Kind:     api.NotificationKindReconfirm,
			Subject:  api.NotificationSubject{PeriodStart: &confirmation.PeriodStart, PeriodEnd: &confirmation.PeriodEnd},
		}
		if err := notification.Create(ctx, tx, env, notice, now); err != nil {
			return err
		}
	}
	return nil
}

// ConfirmationToAPI returns a confirmation's response form.
func ConfirmationToAPI(row db.PeriodConfirmation) api.PeriodConfirmation {
	return api.PeriodConfirmation{
		ID:           row.ID,
		MemberID:     row.MemberID,
		PeriodStart:  row.PeriodStart,
		PeriodEnd:    row.PeriodEnd,
		TotalMinutes: row.TotalMinutes,
		ConfirmedAt:  row.ConfirmedAt,
	}
}

func confirmPeriod(
	ctx context.Context, env *app.Environment, actor identity.Actor, input api.PeriodConfirmationInput,
) (api.PeriodConfirmation, error) {
	now := env.Now()
	var confirmation api.PeriodConfirmation
	err := pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error {
		if _, err := member.Lock(ctx, tx, actor.OrgID, actor.MemberID); err != nil {
			return err
		}
		org, err := organization.Get(ctx, tx, actor.OrgID)
		if err != nil {
			return err
		}
		confirmation, err = timesheet{tx: tx, org: org, memberID: actor.MemberID, now: now}.storeConfirmation(ctx, input)
		return err
	})
	if err == nil {
		live.RecordMemberChange(ctx, actor.OrgID, actor.MemberID, api.ResourceHours, api.ResourcePayroll, api.ResourceMembers)
	}
	return confirmation, err
}

// storeConfirmation returns the existing confirmation when the same total has been confirmed already.
func (t timesheet) storeConfirmation(ctx context.Context, input api.PeriodConfirmationInput) (api.PeriodConfirmation, error) {
	dates, err := ResolvePeriodStart(t.org, input.PeriodStart)
	if err != nil {
		return api.PeriodConfirmation{}, err
	}
	hours, err := t.sumPeriod(ctx, dates)
	if err != nil {
		return api.PeriodConfirmation{}, err
	}
	if reason := hours.ConfirmBlockReason; reason != nil {
		return api.PeriodConfirmation{}, problem.NewConflict(string(*reason),
			"the period from %s to %s cannot be confirmed: %s", dates.Start, dates.End, *reason)
	}
	if hours.TotalMinutes != input.TotalMinutes {
		return api.PeriodConfirmation{}, problem.NewConflict("total_mismatch",
			"totalMinutes must be the period's current total of %d, got %d", hours.TotalMinutes, input.TotalMinutes,
		).WithExtension("totalMinutes", hours.TotalMinutes)
	}
	if hours.Confirmation != nil && hours.Confirmation.TotalMinutes == input.TotalMinutes {
		return *hours.Confirmation, nil
	}
	row, err := db.New(t.tx).UpsertPeriodConfirmation(ctx, db.UpsertPeriodConfirmationParams{
		ID: uuid.New(), OrgID: t.org.ID, MemberID: t.memberID,
		PeriodStart: dates.Start, PeriodEnd: dates.End, TotalMinutes: input.TotalMinutes, ConfirmedAt: t.now,
	})
	if err != nil {
		return api.PeriodConfirmation{}, fmt.Errorf("store confirmation of period %s: %w", dates.Start, err)
	}
	return ConfirmationToAPI(row), nil
}

// findConfirmBlock returns nil when the period can be confirmed. A pending correction is reported before a missing
// clock-out, because it may be the member's fix for it.
func (t timesheet) findConfirmBlock(ctx context.Context, dates calendar.Range) (*confirmBlock, error) {
	if t.org.GetDate(t.now).Before(dates.End) {
		return &confirmBlock{reason: api.ConfirmBlockReasonPeriodNotEnded}, nil
	}
	queries := db.New(t.tx)
	corrections, err := queries.ListPendingCorrectionDates(ctx, db.ListPendingCorrectionDatesParams{
		OrgID: t.org.ID, MemberID: &t.memberID, StartDate: dates.Start, EndDate: dates.End,
	})
	if err != nil {
		return nil, fmt.Errorf("list pending corrections: %w", err)
	}
	if len(corrections) > 0 {
		return &confirmBlock{reason: api.ConfirmBlockReasonPendingCorrection, workDate: &corrections[0].WorkDate}, nil
	}
	minStartAt, maxStartAt := getStartBounds(dates)
	entry, err := queries.FindUnfinishedEntry(ctx, db.FindUnfinishedEntryParams{
		MemberID: t.memberID, StartDate: dates.Start, EndDate: dates.End, MinStartAt: minStartAt, MaxStartAt: maxStartAt, Now: t.now,
	})
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return nil, nil
	case err != nil:
		return nil, fmt.Errorf("find unfinished entry: %w", err)
	case entry.IsMissingClockOut:
		return &confirmBlock{reason: api.ConfirmBlockReasonMissingClockOut, workDate: &entry.WorkDate}, nil
	default:
		return &confirmBlock{reason: api.ConfirmBlockReasonOpenEntry, workDate: &entry.WorkDate}, nil
	}
}

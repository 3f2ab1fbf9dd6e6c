package timeoff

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
	"arrivo/internal/request"
)

const maxDayCount = 366

func createTimeOff(ctx context.Context, env *app.Environment, actor identity.Actor, input api.TimeOffInput) (created api.TimeOffRequest, err error) {
	dates := calendar.Range{Start: input.StartDate, End: input.EndDate}
	if err := validateDates(dates); err != nil {
		return created, err
	}
	now := env.Now()
	err = pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error {
		if _, err := member.Lock(ctx, tx, actor.OrgID, actor.MemberID); err != nil {
			return err
		}
		isRetry, err := request.CheckRetry(ctx, tx, actor.MemberID, api.RequestKindTimeOff, input.ID)
		if err != nil {
			return err
		}
		if isRetry {
			created, err = getByID(ctx, tx, actor.OrgID, input.ID)
			return err
		}
		if err := checkNoOverlap(ctx, tx, actor.MemberID, dates); err != nil {
			return err
		}
		err = db.New(tx).InsertTimeOff(ctx, db.InsertTimeOffParams{
			ID: input.ID, OrgID: actor.OrgID, MemberID: actor.MemberID, StartDate: dates.Start, EndDate: dates.End,
			Type: string(input.Type), Note: request.NormalizeNote(input.Note), CreatedAt: now,
		})
		if err != nil {
			return fmt.Errorf("insert time off: %w", err)
		}
		if created, err = getByID(ctx, tx, actor.OrgID, input.ID); err != nil {
			return err
		}
		live.RecordMemberChange(ctx, actor.OrgID, actor.MemberID, api.ResourceRequests)
		return notification.NotifyManagers(ctx, tx, env, actor.OrgID, actor.MemberID,
			api.NotificationKindRequestSubmitted, BuildSubject(created, created.MemberName), now)
	})
	return created, err
}

func validateDates(dates calendar.Range) error {
	if dates.End.Before(dates.Start) {
		return problem.NewInvalid("endDate", "end_before_start", "endDate %s must not be before startDate %s", dates.End, dates.Start)
	}
	if dates.CountDays() > maxDayCount {
		return problem.NewInvalid("endDate", "time_off_too_long", "time off must span at most %d days, got %d", maxDayCount, dates.CountDays())
	}
	return nil
}

func checkNoOverlap(ctx context.Context, tx pgx.Tx, memberID uuid.UUID, dates calendar.Range) error {
	other, err := db.New(tx).FindConflictingTimeOff(ctx, db.FindConflictingTimeOffParams{
		MemberID: memberID, StartDate: dates.Start, EndDate: dates.End,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find conflicting time off: %w", err)
	}
	return problem.NewConflict("time_off_overlap", "the dates overlap %s time off from %s to %s", other.State, other.StartDate, other.EndDate).
		WithField("startDate").
		WithExtension("startDate", other.StartDate).
		WithExtension("endDate", other.EndDate)
}

// Decide approves or rejects a pending request. The caller has locked its member.
func Decide(
	ctx context.Context, tx pgx.Tx, actor identity.Actor, id uuid.UUID, isApproved bool, note *string, now time.Time,
) (api.TimeOffRequest, error) {
	timeOff, err := getByID(ctx, tx, actor.OrgID, id)
	if err != nil {
		return timeOff, err
	}
	if err := request.CheckPending(id, string(timeOff.State)); err != nil {
		return timeOff, err
	}
	err = db.New(tx).DecideTimeOff(ctx, db.DecideTimeOffParams{
		ID: id, State: string(request.GetDecidedState(isApproved)), DeciderID: &actor.MemberID, DecisionNote: note, DecidedAt: &now,
	})
	if err != nil {
		return timeOff, fmt.Errorf("decide time off %s: %w", id, err)
	}
	if isApproved {
		recordApprovedDatesChange(ctx, actor.OrgID, timeOff.MemberID)
	}
	return getByID(ctx, tx, actor.OrgID, id)
}

// Withdraw withdraws the actor's request if it is pending, or approved and not started. The caller has locked the actor.
func Withdraw(ctx context.Context, tx pgx.Tx, env *app.Environment, actor identity.Actor, id uuid.UUID, now time.Time) (api.TimeOffRequest, error) {
	timeOff, err := getByID(ctx, tx, actor.OrgID, id)
	if err != nil {
		return timeOff, err
	}
	if timeOff.State == api.RequestStateApproved {
		err = releaseApprovedDates(ctx, tx, env, actor, timeOff, now)
	} else {
		err = request.CheckPending(id, string(timeOff.State))
	}
	if err != nil {
		return timeOff, err
	}
	timeOff.State = api.RequestStateWithdrawn
	return timeOff, db.New(tx).WithdrawTimeOff(ctx, id)
}

// releaseApprovedDates refuses time off that has started, and tells the managers, who may have arranged cover.
func releaseApprovedDates(
	ctx context.Context, tx pgx.Tx, env *app.Environment, actor identity.Actor, timeOff api.TimeOffRequest, now time.Time,
) error {
	org, err := organization.Get(ctx, tx, actor.OrgID)
	if err != nil {
		return err
	}
	if !timeOff.StartDate.After(org.GetDate(now)) {
		return problem.NewConflict("time_off_started", "time off %s started on %s; only a manager can change it", timeOff.ID, timeOff.StartDate)
	}
	recordApprovedDatesChange(ctx, actor.OrgID, actor.MemberID)
	return notification.NotifyManagers(ctx, tx, env, actor.OrgID, actor.MemberID,
		api.NotificationKindTimeOffWithdrawn, BuildSubject(timeOff, timeOff.MemberName), now)
}

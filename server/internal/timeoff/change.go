package timeoff

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/member"
	"arrivo/internal/notification"
	"arrivo/internal/problem"
	"arrivo/internal/request"
)

// managerChange shortens approved time off to remainingDates, or cancels it when remainingDates is nil.
type managerChange struct {
	remainingDates *calendar.Range
	note           *string
}

func changeTimeOff(
	ctx context.Context, env *app.Environment, actor identity.Actor, id uuid.UUID, change managerChange,
) (timeOff api.TimeOffRequest, err error) {
	now, isCancelled := env.Now(), change.remainingDates == nil
	err = pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error {
		if timeOff, err = lockApproved(ctx, tx, actor, id); err != nil {
			return err
		}
		dates := calendar.Range{Start: timeOff.StartDate, End: timeOff.EndDate}
		if !isCancelled {
			if *change.remainingDates == dates {
				return nil
			}
			if err := validateShortening(dates, *change.remainingDates); err != nil {
				return err
			}
			dates = *change.remainingDates
		}
		err = db.New(tx).ChangeApprovedTimeOff(ctx, db.ChangeApprovedTimeOffParams{
			ID: id, StartDate: dates.Start, EndDate: dates.End, IsCancelled: isCancelled,
			ChangedBy: &actor.MemberID, ChangedAt: &now, ChangeNote: request.NormalizeNote(change.note),
		})
		if err != nil {
			return fmt.Errorf("change time off %s: %w", id, err)
		}
		if timeOff, err = getByID(ctx, tx, actor.OrgID, id); err != nil {
			return err
		}
		recordApprovedDatesChange(ctx, actor.OrgID, timeOff.MemberID)
		if timeOff.MemberID == actor.MemberID {
			return nil
		}
		subject := BuildSubject(timeOff, timeOff.Change.ManagerName)
		subject.IsCancelled, subject.Note = &isCancelled, timeOff.Change.Note
		return notification.Create(ctx, tx, env, notification.Notice{
			OrgID: actor.OrgID, MemberID: timeOff.MemberID, Kind: api.NotificationKindTimeOffChanged, Subject: subject,
		}, now)
	})
	return timeOff, err
}

// lockApproved locks the member of approved time off that the actor may change, and returns it as read under that lock.
func lockApproved(ctx context.Context, tx pgx.Tx, actor identity.Actor, id uuid.UUID) (api.TimeOffRequest, error) {
	timeOff, err := getByID(ctx, tx, actor.OrgID, id)
	if err != nil {
		return timeOff, err
	}
	if _, err := member.Lock(ctx, tx, actor.OrgID, timeOff.MemberID); err != nil {
		return timeOff, err
	}
	if _, err := member.CheckSelfApproval(ctx, tx, actor, timeOff.MemberID); err != nil {
		return timeOff, err
	}
	if timeOff, err = getByID(ctx, tx, actor.OrgID, id); err != nil {
		return timeOff, err
	}
	if timeOff.State != api.RequestStateApproved {
		return timeOff, problem.NewConflict("time_off_not_approved", "time off %s is %s, expected approved", id, timeOff.State)
	}
	return timeOff, nil
}

func validateShortening(approved, remaining calendar.Range) error {
	const format = "%s must be between %s and %s, got %s"
	if !approved.Contains(remaining.Start) {
		return problem.NewInvalid("startDate", "outside_approved_dates", format, "startDate", approved.Start, approved.End, remaining.Start)
	}
	if !approved.Contains(remaining.End) {
		return problem.NewInvalid("endDate", "outside_approved_dates", format, "endDate", approved.Start, approved.End, remaining.End)
	}
	return validateDates(remaining)
}

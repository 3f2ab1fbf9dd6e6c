// Package approval lists, decides and withdraws requests of every kind. Each kind's own package applies the outcome.
package approval

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/correction"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/live"
	"arrivo/internal/member"
	"arrivo/internal/notification"
	"arrivo/internal/problem"
	"arrivo/internal/request"
	"arrivo/internal/siterequest"
	"arrivo/internal/timeoff"
)

// decideRequest applies a decision under the requester's lock, so the second of two simultaneous decisions gets a 409.
func decideRequest(
	ctx context.Context, env *app.Environment, actor identity.Actor, id uuid.UUID, input api.DecisionInput,
) (decided api.AnyRequest, err error) {
	now := env.Now()
	input.Note = request.NormalizeNote(input.Note)
	err = pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error {
		summary, err := getSummary(ctx, tx, actor.OrgID, id)
		if err != nil {
			return err
		}
		if _, err := member.Lock(ctx, tx, actor.OrgID, summary.MemberID); err != nil {
			return err
		}
		isSelfApproved, err := member.CheckSelfApproval(ctx, tx, actor, summary.MemberID)
		if err != nil {
			return err
		}
		var subject api.NotificationSubject
		if decided, subject, err = applyDecision(ctx, tx, env, actor, api.RequestKind(summary.Kind), id, input, now); err != nil {
			return err
		}
		live.RecordMemberChange(ctx, actor.OrgID, summary.MemberID, api.ResourceRequests)
		if isSelfApproved {
			return nil
		}
		subject.Decision, subject.Note = &input.Decision, input.Note
		return notification.Create(ctx, tx, env, notification.Notice{
			OrgID: actor.OrgID, MemberID: summary.MemberID, Kind: api.NotificationKindRequestDecided, Subject: subject,
		}, now)
	})
	return decided, err
}

// applyDecision returns the decided request and the subject of the notice about it.
func applyDecision(
	ctx context.Context, tx pgx.Tx, env *app.Environment, actor identity.Actor,
	kind api.RequestKind, id uuid.UUID, input api.DecisionInput, now time.Time,
) (decided api.AnyRequest, subject api.NotificationSubject, err error) {
	isApproved := input.Decision == api.DecisionApprove
	switch kind {
	case api.RequestKindTimeOff:
		timeOff, err := timeoff.Decide(ctx, tx, actor, id, isApproved, input.Note, now)
		if err != nil {
			return decided, subject, err
		}
		subject = timeoff.BuildSubject(timeOff, *timeOff.DeciderName)
		err = decided.FromTimeOffRequest(timeOff)
		return decided, subject, err
	case api.RequestKindSite:
		requested, err := siterequest.Decide(ctx, tx, actor, id, isApproved, input.Note, now)
		if err != nil {
			return decided, subject, err
		}
		subject = siterequest.BuildSubject(requested, *requested.DeciderName)
		err = decided.FromSiteRequest(requested)
		return decided, subject, err
	default:
		corrected, err := correction.Decide(ctx, tx, env, actor, id, isApproved, input.Note, now)
		if err != nil {
			return decided, subject, err
		}
		subject = api.NotificationSubject{
			RequestID: &id, RequestKind: &kind, TimeEntryID: corrected.TimeEntryID, Date: &corrected.ProposedWorkDate, ActorName: corrected.DeciderName,
		}
		err = decided.FromCorrectionRequest(corrected)
		return decided, subject, err
	}
}

func withdrawRequest(ctx context.Context, env *app.Environment, actor identity.Actor, id uuid.UUID) (withdrawn api.AnyRequest, err error) {
	now := env.Now()
	err = pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error {
		if _, err := member.Lock(ctx, tx, actor.OrgID, actor.MemberID); err != nil {
			return err
		}
		summary, err := getSummary(ctx, tx, actor.OrgID, id)
		if err != nil {
			return err
		}
		if summary.MemberID != actor.MemberID {
			return problem.NewForbidden("not_requester", "only the member who made request %s may withdraw it", id)
		}
		live.RecordMemberChange(ctx, actor.OrgID, actor.MemberID, api.ResourceRequests)
		switch api.RequestKind(summary.Kind) {
		case api.RequestKindTimeOff:
			timeOff, err := timeoff.Withdraw(ctx, tx, env, actor, id, now)
			if err != nil {
				return err
			}
			return withdrawn.FromTimeOffRequest(timeOff)
		case api.RequestKindSite:
			requested, err := siterequest.Withdraw(ctx, tx, actor, id)
			if err != nil {
				return err
			}
			return withdrawn.FromSiteRequest(requested)
		default:
			corrected, err := correction.Withdraw(ctx, tx, actor, id, now)
			if err != nil {
				return err
			}
			return withdrawn.FromCorrectionRequest(corrected)
		}
	})
	return withdrawn, err
}

func getSummary(ctx context.Context, tx pgx.Tx, orgID, id uuid.UUID) (db.GetRequestSummaryRow, error) {
	summary, err := db.New(tx).GetRequestSummary(ctx, db.GetRequestSummaryParams{ID: id, OrgID: orgID})
	if errors.Is(err, pgx.ErrNoRows) {
		return summary, problem.NewNotFound("request", id)
	}
	if err != nil {
		return summary, fmt.Errorf("read request %s: %w", id, err)
	}
	return summary, nil
}

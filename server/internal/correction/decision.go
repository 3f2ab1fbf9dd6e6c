package correction

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/live"
	"arrivo/internal/organization"
	"arrivo/internal/problem"
	"arrivo/internal/request"
	"arrivo/internal/timeentry"
)

// Decide approves or rejects a pending correction. The caller has locked its member and called member.CheckSelfApproval.
// Approval gives a 409 when the entry changed since submission, or when the proposed times now overlap another entry.
func Decide(
	ctx context.Context, tx pgx.Tx, env *app.Environment, actor identity.Actor,
	requestID uuid.UUID, isApproved bool, note *string, now time.Time,
) (api.CorrectionRequest, error) {
	stored, err := getPending(ctx, tx, actor.OrgID, requestID)
	if err != nil {
		return api.CorrectionRequest{}, err
	}
	resolution := db.ResolveCorrectionParams{
		ID: requestID, State: string(request.GetDecidedState(isApproved)), TimeEntryID: stored.TimeEntryID,
		DeciderID: &actor.MemberID, DecisionNote: note, DecidedAt: &now,
	}
	if isApproved {
		entry, err := applyCorrection(ctx, tx, env, actor, stored, now)
		if err != nil {
			return api.CorrectionRequest{}, err
		}
		resolution.TimeEntryID = &entry.ID
	}
	return resolveRequest(ctx, tx, stored, resolution)
}

// Withdraw withdraws a pending correction. The caller has locked the actor and checked that it is theirs.
func Withdraw(ctx context.Context, tx pgx.Tx, actor identity.Actor, requestID uuid.UUID, now time.Time) (api.CorrectionRequest, error) {
	stored, err := getPending(ctx, tx, actor.OrgID, requestID)
	if err != nil {
		return api.CorrectionRequest{}, err
	}
	return resolveRequest(ctx, tx, stored, db.ResolveCorrectionParams{
		ID: requestID, State: string(api.RequestStateWithdrawn), TimeEntryID: stored.TimeEntryID, DecidedAt: &now,
	})
}

func getPending(ctx context.Context, tx pgx.Tx, orgID, requestID uuid.UUID) (db.CorrectionRequest, error) {
	stored, err := db.New(tx).GetCorrection(ctx, db.GetCorrectionParams{ID: requestID, OrgID: orgID})
	if errors.Is(err, pgx.ErrNoRows) {
		return stored, problem.NewNotFound("request", requestID)
	}
	if err != nil {
		return stored, fmt.Errorf("read correction %s: %w", requestID, err)
	}
	return stored, request.CheckPending(requestID, stored.State)
}

func applyCorrection(
	ctx context.Context, tx pgx.Tx, env *app.Environment, actor identity.Actor, stored db.CorrectionRequest, now time.Time,
) (db.TimeEntry, error) {
	change := timeentry.Change{
		MemberID: stored.MemberID, EntryID: uuid.New(), ActorID: actor.MemberID, Reason: stored.Reason, CorrectionID: &stored.ID,
	}
	if stored.TimeEntryID != nil {
		current, err := timeentry.GetStored(ctx, tx, stored.OrgID, *stored.TimeEntryID)
		if err != nil {
			return db.TimeEntry{}, err
		}
		if err := timeentry.CheckChangeable(current, *stored.TimeEntryVersion); err != nil {
			return db.TimeEntry{}, err
		}
		change.EntryID, change.Current = current.ID, &current
	}
	if !stored.IsVoid {
		proposal, err := decodeProposal(stored)
		if err != nil {
			return db.TimeEntry{}, err
		}
		change.Proposal = &proposal
	}
	org, err := organization.Get(ctx, tx, stored.OrgID)
	if err != nil {
		return db.TimeEntry{}, err
	}
	return timeentry.ApplyChange(ctx, tx, env, org, change, now)
}

func resolveRequest(ctx context.Context, tx pgx.Tx, stored db.CorrectionRequest, resolution db.ResolveCorrectionParams) (api.CorrectionRequest, error) {
	if err := db.New(tx).ResolveCorrection(ctx, resolution); err != nil {
		return api.CorrectionRequest{}, fmt.Errorf("resolve correction %s: %w", stored.ID, err)
	}
	recordRequestChange(ctx, stored.OrgID, stored.MemberID)
	return getRequest(ctx, tx, stored.OrgID, stored.ID)
}

// recordRequestChange includes the resources on which a pending correction shows or blocks confirmation.
func recordRequestChange(ctx context.Context, orgID, memberID uuid.UUID) {
	live.RecordMemberChange(ctx, orgID, memberID, api.ResourceRequests, api.ResourceEntries, api.ResourceHours, api.ResourceShiftState)
	live.RecordManagerChange(ctx, orgID, api.ResourcePayroll)
}

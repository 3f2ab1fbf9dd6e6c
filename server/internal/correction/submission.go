package correction

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/database"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/member"
	"arrivo/internal/notification"
	"arrivo/internal/organization"
	"arrivo/internal/problem"
	"arrivo/internal/request"
	"arrivo/internal/timeentry"
)

// maxPendingCount limits the corrections that one member has pending, and with it the list of them.
const maxPendingCount = 100

// submitCorrection returns the stored request when a retry repeats its id.
func submitCorrection(
	ctx context.Context, env *app.Environment, actor identity.Actor, input api.CorrectionInput,
) (submitted api.CorrectionRequest, err error) {
	now := env.Now()
	err = pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error {
		requester, err := member.Lock(ctx, tx, actor.OrgID, actor.MemberID)
		if err != nil {
			return err
		}
		isRetry, err := request.CheckRetry(ctx, tx, actor.MemberID, api.RequestKindCorrection, input.ID)
		if err != nil {
			return err
		}
		if !isRetry {
			if err := createRequest(ctx, tx, env, actor, requester.DisplayName, input, now); err != nil {
				return err
			}
		}
		submitted, err = getRequest(ctx, tx, actor.OrgID, input.ID)
		return err
	})
	return submitted, err
}

func createRequest(
	ctx context.Context, tx pgx.Tx, env *app.Environment, actor identity.Actor, requesterName string, input api.CorrectionInput, now time.Time,
) error {
	pendingCount, err := db.New(tx).CountPendingCorrectionsOfMember(ctx, db.CountPendingCorrectionsOfMemberParams{
		OrgID: actor.OrgID, MemberID: actor.MemberID,
	})
	if err != nil {
		return fmt.Errorf("count pending corrections: %w", err)
	}
	if pendingCount >= maxPendingCount {
		return problem.NewConflict("too_many_pending_corrections", "a member can have at most %d pending corrections", maxPendingCount)
	}
	row, err := buildRow(ctx, tx, actor, input, now)
	if err != nil {
		return err
	}
	switch err := db.New(tx).InsertCorrection(ctx, row); {
	case database.IsConstraintViolation(err, "correction_requests_pending_entry_idx"):
		return problem.NewConflict("correction_pending", "entry %s already has a pending correction", input.TimeEntryID)
	case err != nil:
		return fmt.Errorf("insert correction: %w", err)
	}
	recordRequestChange(ctx, actor.OrgID, actor.MemberID)
	return notification.NotifyManagers(ctx, tx, env, actor.OrgID, actor.MemberID, api.NotificationKindRequestSubmitted, api.NotificationSubject{
		RequestID: &input.ID, RequestKind: new(api.RequestKindCorrection), Date: &row.ProposedWorkDate, ActorName: &requesterName,
	}, now)
}

// buildRow validates input and returns the request to store.
func buildRow(ctx context.Context, tx pgx.Tx, actor identity.Actor, input api.CorrectionInput, now time.Time) (db.InsertCorrectionParams, error) {
	row := db.InsertCorrectionParams{
		ID: input.ID, OrgID: actor.OrgID, MemberID: actor.MemberID, TimeEntryID: input.TimeEntryID,
		IsVoid: input.IsVoid != nil && *input.IsVoid, CreatedAt: now,
	}
	var err error
	if row.Reason, err = timeentry.ParseReason(input.Reason); err != nil {
		return row, err
	}
	current, err := findCorrectableEntry(ctx, tx, actor, input.TimeEntryID, now)
	if err != nil {
		return row, err
	}
	if current != nil {
		row.TimeEntryVersion = &current.Version
	}
	if row.Recorded, err = timeentry.EncodeSnapshot(ctx, tx, current); err != nil {
		return row, err
	}
	org, err := organization.Get(ctx, tx, actor.OrgID)
	if err != nil {
		return row, err
	}
	proposal, err := buildProposal(ctx, tx, org, actor.MemberID, current, input, now)
	if err != nil {
		return row, err
	}
	row.SiteID, row.ProposedStart, row.ProposedEnd = proposal.SiteID, proposal.Start, proposal.End
	row.ProposedWorkDate, row.ProposedBreaksMin = org.GetDate(proposal.Start), proposal.UnpaidBreakMinutes
	if row.ProposedBreaks, err = json.Marshal(proposal.Breaks); err != nil {
		return row, err
	}
	row.ScheduledStart, row.ScheduledEnd, err = findScheduledTimes(ctx, tx, org, actor.MemberID, proposal)
	return row, err
}

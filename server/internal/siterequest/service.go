package siterequest

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/live"
	"arrivo/internal/member"
	"arrivo/internal/notification"
	"arrivo/internal/request"
	"arrivo/internal/site"
	"arrivo/internal/textinput"
)

func createSiteRequest(
	ctx context.Context, env *app.Environment, actor identity.Actor, input api.SiteRequestInput,
) (created api.SiteRequest, err error) {
	name, err := textinput.TrimRequired("name", input.Name)
	if err != nil {
		return created, err
	}
	now := env.Now()
	err = pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error {
		if _, err := member.Lock(ctx, tx, actor.OrgID, actor.MemberID); err != nil {
			return err
		}
		isRetry, err := request.CheckRetry(ctx, tx, actor.MemberID, api.RequestKindSite, input.ID)
		if err != nil {
			return err
		}
		if isRetry {
			created, err = getByID(ctx, tx, actor.OrgID, input.ID)
			return err
		}
		err = db.New(tx).InsertSiteRequest(ctx, db.InsertSiteRequestParams{
			ID: input.ID, OrgID: actor.OrgID, MemberID: actor.MemberID, Name: name, AddressText: strings.TrimSpace(input.AddressText),
			Lat: input.Lat, Lng: input.Lng, RadiusM: input.RadiusM, CreatedAt: now,
		})
		if err != nil {
			return fmt.Errorf("insert site request: %w", err)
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

// Decide approves or rejects a pending request. Approval creates the site and assigns it to the requester,
// whom the caller has locked.
func Decide(
	ctx context.Context, tx pgx.Tx, actor identity.Actor, id uuid.UUID, isApproved bool, note *string, now time.Time,
) (api.SiteRequest, error) {
	requested, err := getPending(ctx, tx, actor.OrgID, id)
	if err != nil {
		return requested, err
	}
	params := db.DecideSiteRequestParams{
		ID: id, State: string(request.GetDecidedState(isApproved)), DeciderID: &actor.MemberID, DecisionNote: note, DecidedAt: &now,
	}
	if isApproved {
		created, err := site.Create(ctx, tx, actor.OrgID, api.SiteInput{
			Name: requested.Name, AddressText: &requested.AddressText, Lat: requested.Lat, Lng: requested.Lng, RadiusM: requested.RadiusM,
		}, &id, now)
		if err != nil {
			return requested, err
		}
		if err := member.AssignSite(ctx, tx, actor.OrgID, requested.MemberID, created.ID); err != nil {
			return requested, err
		}
		params.SiteID = &created.ID
	}
	if err := db.New(tx).DecideSiteRequest(ctx, params); err != nil {
		return requested, fmt.Errorf("decide site request %s: %w", id, err)
	}
	return getByID(ctx, tx, actor.OrgID, id)
}

// Withdraw withdraws the actor's pending request. The caller has locked the actor.
func Withdraw(ctx context.Context, tx pgx.Tx, actor identity.Actor, id uuid.UUID) (api.SiteRequest, error) {
	requested, err := getPending(ctx, tx, actor.OrgID, id)
	if err != nil {
		return requested, err
	}
	requested.State = api.RequestStateWithdrawn
	return requested, db.New(tx).WithdrawSiteRequest(ctx, id)
}

func getPending(ctx context.Context, tx pgx.Tx, orgID, id uuid.UUID) (api.SiteRequest, error) {
	requested, err := getByID(ctx, tx, orgID, id)
	if err != nil {
		return requested, err
	}
	return requested, request.CheckPending(id, string(requested.State))
}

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
	"arrivo/internal/organization"
	"arrivo/internal/problem"
	"arrivo/internal/siterequest"
	"arrivo/internal/timeoff"
)

const pageSize = 20

type listFilter struct {
	scope api.RequestScope
	kinds []string
	after requestKey
}

func listRequests(ctx context.Context, env *app.Environment, actor identity.Actor, params api.ListRequestsParams) (page api.RequestList, err error) {
	filter, err := parseFilter(params)
	if err != nil {
		return page, err
	}
	if filter.scope != api.RequestScopeMine && !actor.IsManager {
		return page, problem.NewForbidden("manager_required", "only a manager may list scope %s", filter.scope)
	}
	now := env.Now()
	// One snapshot, so that a request which is decided between the two reads does not appear in the wrong scope.
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err = pgx.BeginTxFunc(ctx, env.Pool, options, func(tx pgx.Tx) error {
		keys, err := listKeys(ctx, tx, actor, filter, now)
		if err != nil {
			return fmt.Errorf("list %s requests: %w", filter.scope, err)
		}
		if len(keys) > pageSize {
			keys = keys[:pageSize]
			page.NextCursor = new(formatCursor(keys[pageSize-1]))
		}
		page.Items, err = loadRequests(ctx, tx, actor.OrgID, keys, filter.scope)
		return err
	})
	return page, err
}

func parseFilter(params api.ListRequestsParams) (filter listFilter, err error) {
	filter.scope = api.RequestScopeMine
	if params.Scope != nil {
		filter.scope = *params.Scope
	}
	filter.kinds = []string{string(api.RequestKindCorrection), string(api.RequestKindTimeOff), string(api.RequestKindSite)}
	if params.Kind != nil {
		filter.kinds = []string{string(*params.Kind)}
	}
	filter.after, err = parseCursor(params.Cursor, filter.scope)
	return filter, err
}

// listKeys reads one row more than a page, to learn whether another page follows.
func listKeys(ctx context.Context, tx pgx.Tx, actor identity.Actor, filter listFilter, now time.Time) ([]requestKey, error) {
	const rowLimit = pageSize + 1
	queries, cursorAt, cursorID := db.New(tx), filter.after.SortAt, filter.after.ID
	switch filter.scope {
	case api.RequestScopePending:
		excludedMemberID, err := findExcludedMemberID(ctx, tx, actor)
		if err != nil {
			return nil, err
		}
		return convertKeys(queries.ListPendingRequestKeys(ctx, db.ListPendingRequestKeysParams{
			OrgID: actor.OrgID, ExcludedMemberID: excludedMemberID, Kinds: filter.kinds, CursorAt: cursorAt, CursorID: cursorID, RowLimit: rowLimit,
		}))
	case api.RequestScopeDecided:
		return convertKeys(queries.ListDecidedRequestKeys(ctx, db.ListDecidedRequestKeysParams{
			OrgID: actor.OrgID, Kinds: filter.kinds, CursorAt: cursorAt, CursorID: cursorID, RowLimit: rowLimit,
		}))
	case api.RequestScopeUpcoming:
		org, err := organization.Get(ctx, tx, actor.OrgID)
		if err != nil {
			return nil, err
		}
		return convertKeys(queries.ListUpcomingTimeOffKeys(ctx, db.ListUpcomingTimeOffKeysParams{
			OrgID: actor.OrgID, Today: org.GetDate(now), Kinds: filter.kinds, CursorAt: cursorAt, CursorID: cursorID, RowLimit: rowLimit,
		}))
	default:
		return convertKeys(queries.ListOwnRequestKeys(ctx, db.ListOwnRequestKeysParams{
			MemberID: actor.MemberID, Kinds: filter.kinds, CursorAt: cursorAt, CursorID: cursorID, RowLimit: rowLimit,
		}))
	}
}

type keyRow interface {
	db.ListOwnRequestKeysRow | db.ListPendingRequestKeysRow | db.ListDecidedRequestKeysRow | db.ListUpcomingTimeOffKeysRow
}

func convertKeys[Row keyRow](rows []Row, err error) ([]requestKey, error) {
	keys := make([]requestKey, len(rows))
	for index, row := range rows {
		keys[index] = requestKey(row)
	}
	return keys, err
}

func countPending(ctx context.Context, env *app.Environment, actor identity.Actor) (api.PendingRequestCounts, error) {
	excludedMemberID, err := findExcludedMemberID(ctx, env.Pool, actor)
	if err != nil {
		return api.PendingRequestCounts{}, err
	}
	row, err := db.New(env.Pool).CountPendingRequests(ctx, db.CountPendingRequestsParams{OrgID: actor.OrgID, ExcludedMemberID: excludedMemberID})
	return api.PendingRequestCounts{Correction: row.Correction, TimeOff: row.TimeOff, Site: row.Site}, err
}

// findExcludedMemberID returns the actor's id when another manager must decide their requests, and otherwise uuid.Nil.
func findExcludedMemberID(ctx context.Context, tx db.DBTX, actor identity.Actor) (uuid.UUID, error) {
	hasOtherManager, err := db.New(tx).HasOtherActiveManager(ctx, db.HasOtherActiveManagerParams{OrgID: actor.OrgID, ID: actor.MemberID})
	if err != nil || !hasOtherManager {
		return uuid.Nil, err
	}
	return actor.MemberID, nil
}

// loadRequests returns the requests of keys, in that order. Pending ones include what a manager needs to decide.
func loadRequests(
	ctx context.Context, tx pgx.Tx, orgID uuid.UUID, keys []requestKey, scope api.RequestScope,
) ([]api.AnyRequest, error) {
	idsByKind, indexByID := map[api.RequestKind][]uuid.UUID{}, map[uuid.UUID]int{}
	for index, key := range keys {
		idsByKind[api.RequestKind(key.Kind)] = append(idsByKind[api.RequestKind(key.Kind)], key.ID)
		indexByID[key.ID] = index
	}
	corrections, err := correction.ListByIDs(ctx, tx, orgID, idsByKind[api.RequestKindCorrection])
	if err != nil {
		return nil, err
	}
	timeOff, err := timeoff.ListByIDs(ctx, tx, orgID, idsByKind[api.RequestKindTimeOff])
	if err != nil {
		return nil, err
	}
	sites, err := siterequest.ListByIDs(ctx, tx, orgID, idsByKind[api.RequestKindSite])
	if err != nil {
		return nil, err
	}
	if scope == api.RequestScopePending && len(timeOff) > 0 {
		if err := timeoff.AttachImpact(ctx, tx, orgID, timeOff); err != nil {
			return nil, err
		}
	}
	if scope == api.RequestScopePending && len(sites) > 0 {
		if err := siterequest.AttachOverlappingSites(ctx, tx, orgID, sites); err != nil {
			return nil, err
		}
	}

	items := make([]api.AnyRequest, len(keys))
	for _, item := range corrections {
		err = errors.Join(err, items[indexByID[item.ID]].FromCorrectionRequest(item))
	}
	for _, item := range timeOff {
		err = errors.Join(err, items[indexByID[item.ID]].FromTimeOffRequest(item))
	}
	for _, item := range sites {
		err = errors.Join(err, items[indexByID[item.ID]].FromSiteRequest(item))
	}
	return items, err
}

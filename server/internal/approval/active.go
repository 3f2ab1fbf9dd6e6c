package approval

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/organization"
)

const maxActiveRequestCount = 200

// ListActiveRequests implements GET /requests/active.
func (h Handler) ListActiveRequests(ctx context.Context, _ api.ListActiveRequestsRequestObject) (api.ListActiveRequestsResponseObject, error) {
	items, err := listActiveRequests(ctx, h.Env, identity.GetActor(ctx))
	return api.ListActiveRequests200JSONResponse{Items: items}, err
}

func listActiveRequests(ctx context.Context, env *app.Environment, actor identity.Actor) (items []api.AnyRequest, err error) {
	now := env.Now()
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err = pgx.BeginTxFunc(ctx, env.Pool, options, func(tx pgx.Tx) error {
		org, err := organization.Get(ctx, tx, actor.OrgID)
		if err != nil {
			return err
		}
		rows, err := db.New(tx).ListActiveRequestKeys(ctx, db.ListActiveRequestKeysParams{
			OrgID: actor.OrgID, MemberID: actor.MemberID, Today: org.GetDate(now), RowLimit: maxActiveRequestCount,
		})
		if err != nil {
			return fmt.Errorf("list active requests of member %s: %w", actor.MemberID, err)
		}
		keys := make([]requestKey, len(rows))
		for index, row := range rows {
			keys[index] = requestKey(row)
		}
		items, err = loadRequests(ctx, tx, actor.OrgID, keys, api.RequestScopeMine)
		return err
	})
	return items, err
}

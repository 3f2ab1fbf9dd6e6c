package member

import (
	"context"

	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/identity"
)

// RemoveMember implements DELETE /members/{id}.
func (h Handler) RemoveMember(ctx context.Context, request api.RemoveMemberRequestObject) (api.RemoveMemberResponseObject, error) {
	actor := identity.GetActor(ctx)
	err := pgx.BeginFunc(ctx, h.Env.Pool, func(tx pgx.Tx) error {
		row, err := Lock(ctx, tx, actor.OrgID, request.ID)
		if err != nil {
			return err
		}
		return Remove(ctx, tx, actor, row, h.Env.Now())
	})
	return api.RemoveMember204Response{}, err
}

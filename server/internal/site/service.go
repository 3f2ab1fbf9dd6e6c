package site

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/member"
)

// listVisibleSites returns every site with its member count for a manager, and the assigned active sites for staff.
func listVisibleSites(ctx context.Context, env *app.Environment, actor identity.Actor) ([]api.Site, error) {
	if !actor.IsManager {
		return ListAssigned(ctx, env.Pool, actor.MemberID)
	}
	rows, err := db.New(env.Pool).ListSitesWithMemberCount(ctx, actor.OrgID)
	sites := make([]api.Site, len(rows))
	for index, row := range rows {
		sites[index] = ToAPI(row.Site)
		sites[index].MemberCount = &row.MemberCount
	}
	return sites, err
}

func updateMembers(ctx context.Context, env *app.Environment, orgID, siteID uuid.UUID, update api.SiteMembersUpdate) error {
	return pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error {
		if _, err := member.LockAll(ctx, tx, orgID, slices.Concat(update.AddedMemberIds, update.RemovedMemberIds)); err != nil {
			return err
		}
		if err := member.AssignSites(ctx, tx, orgID, update.AddedMemberIds, []uuid.UUID{siteID}); err != nil {
			return err
		}
		return member.UnassignSite(ctx, tx, orgID, update.RemovedMemberIds, siteID)
	})
}

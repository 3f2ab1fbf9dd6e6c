package member

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/db"
	"arrivo/internal/live"
	"arrivo/internal/problem"
)

// AssignSite assigns one member to one site. See AssignSites.
func AssignSite(ctx context.Context, tx pgx.Tx, orgID, memberID, siteID uuid.UUID) error {
	return AssignSites(ctx, tx, orgID, []uuid.UUID{memberID}, []uuid.UUID{siteID})
}

// AssignSites assigns every member to every site and keeps their other assignments. The caller has locked the members.
// It returns a 404 for a site outside orgID.
func AssignSites(ctx context.Context, tx pgx.Tx, orgID uuid.UUID, memberIDs, siteIDs []uuid.UUID) error {
	queries := db.New(tx)
	unknownIDs, err := queries.ListUnknownSiteIDs(ctx, db.ListUnknownSiteIDsParams{OrgID: orgID, SiteIds: siteIDs})
	if err != nil {
		return fmt.Errorf("check siteIds: %w", err)
	}
	if len(unknownIDs) > 0 {
		return problem.NewNotFound("site", unknownIDs[0])
	}
	recordAssignmentChange(ctx, orgID, memberIDs)
	return queries.InsertMemberSites(ctx, db.InsertMemberSitesParams{MemberIds: memberIDs, SiteIds: siteIDs})
}

// ReplaceSites makes siteIDs the only assignments of a member whom the caller has locked.
// It returns a 404 for a site outside orgID.
func ReplaceSites(ctx context.Context, tx pgx.Tx, orgID, memberID uuid.UUID, siteIDs []uuid.UUID) error {
	if err := db.New(tx).DeleteSitesOfMember(ctx, memberID); err != nil {
		return fmt.Errorf("delete sites of member %s: %w", memberID, err)
	}
	return AssignSites(ctx, tx, orgID, []uuid.UUID{memberID}, siteIDs)
}

// UnassignSite removes the assignments to siteID of members whom the caller has locked.
func UnassignSite(ctx context.Context, tx pgx.Tx, orgID uuid.UUID, memberIDs []uuid.UUID, siteID uuid.UUID) error {
	recordAssignmentChange(ctx, orgID, memberIDs)
	return db.New(tx).DeleteMembersOfSite(ctx, db.DeleteMembersOfSiteParams{SiteID: siteID, MemberIds: memberIDs})
}

func recordAssignmentChange(ctx context.Context, orgID uuid.UUID, memberIDs []uuid.UUID) {
	live.RecordManagerChange(ctx, orgID, api.ResourceMembers, api.ResourceSites)
	for _, memberID := range memberIDs {
		live.RecordPrivateChange(ctx, orgID, memberID, api.ResourceMe, api.ResourceSites, api.ResourceShiftState)
	}
}

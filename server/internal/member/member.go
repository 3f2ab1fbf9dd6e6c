// Package member owns an organization's members and their site assignments.
package member

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/problem"
)

// Lock serializes all changes to one member's records. A use case calls it first in its transaction.
// It returns a 404 for a member of another organization.
func Lock(ctx context.Context, tx pgx.Tx, orgID, memberID uuid.UUID) (db.Member, error) {
	row, err := db.New(tx).LockMember(ctx, db.LockMemberParams{ID: memberID, OrgID: orgID})
	if errors.Is(err, pgx.ErrNoRows) {
		return db.Member{}, problem.NewNotFound("member", memberID)
	}
	return row, err
}

// LockAll locks several members in id order, so that concurrent calls cannot deadlock. memberIDs may repeat.
// It returns a 404 if any of them is outside orgID.
func LockAll(ctx context.Context, tx pgx.Tx, orgID uuid.UUID, memberIDs []uuid.UUID) ([]db.Member, error) {
	rows, err := db.New(tx).LockMembers(ctx, db.LockMembersParams{Ids: memberIDs, OrgID: orgID})
	if err != nil {
		return nil, err
	}
	for _, memberID := range memberIDs {
		if !slices.ContainsFunc(rows, func(row db.Member) bool { return row.ID == memberID }) {
			return nil, problem.NewNotFound("member", memberID)
		}
	}
	return rows, nil
}

// Get returns a member of orgID, or a 404.
func Get(ctx context.Context, tx db.DBTX, orgID, memberID uuid.UUID) (api.Member, error) {
	row, err := db.New(tx).GetMemberWithSites(ctx, db.GetMemberWithSitesParams{ID: memberID, OrgID: orgID})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Member{}, problem.NewNotFound("member", memberID)
	}
	return ToAPI(row.Member, row.SiteIds), err
}

// CheckSelfApproval applies the rule that a manager decides on their own records only when no other active manager exists.
// isSelfApproved is true when that exception applies, and the result must then be flagged.
func CheckSelfApproval(
	ctx context.Context, tx db.DBTX, actor identity.Actor, memberID uuid.UUID,
) (isSelfApproved bool, err error) {
	if actor.MemberID != memberID {
		return false, nil
	}
	hasOtherManager, err := db.New(tx).HasOtherActiveManager(ctx, db.HasOtherActiveManagerParams{OrgID: actor.OrgID, ID: memberID})
	if err != nil {
		return false, err
	}
	if hasOtherManager {
		return false, problem.NewForbidden("self_approval", "another active manager must decide on the records of member %s", memberID)
	}
	return true, nil
}

// RecordSync notes that the member's phone reached the server. It writes at most once a minute.
func RecordSync(ctx context.Context, tx db.DBTX, memberID uuid.UUID, now time.Time) error {
	return db.New(tx).RecordMemberSync(ctx, db.RecordMemberSyncParams{ID: memberID, Now: now})
}

// ToAPI returns a member's response form. It omits authUserId, which would link a person across employers.
func ToAPI(row db.Member, siteIDs []uuid.UUID) api.Member {
	return api.Member{
		ID:               row.ID,
		OrgID:            row.OrgID,
		Email:            row.Email,
		DisplayName:      row.DisplayName,
		FirstName:        row.FirstName,
		LastName:         row.LastName,
		PayrollID:        row.PayrollID,
		Role:             api.Role(row.Role),
		IsAdmin:          row.IsAdmin,
		IsOvertimeExempt: row.IsOvertimeExempt,
		Status:           api.MemberStatus(row.Status),
		Language:         api.Language(row.Language),
		SiteIds:          siteIDs,
		LastSyncAt:       row.LastSyncAt,
		CreatedAt:        row.CreatedAt,
	}
}

package invitation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"arrivo/internal/app"
	"arrivo/internal/db"
	"arrivo/internal/identity"
)

// InviteNewMembers invites members who were created in tx, in a fixed number of statements.
func InviteNewMembers(ctx context.Context, tx pgx.Tx, env *app.Environment, inviter identity.Actor, memberIDs []uuid.UUID, now time.Time) error {
	if len(memberIDs) == 0 {
		return nil
	}
	invitationIDs, err := db.New(tx).InsertFirstInvitations(ctx, db.InsertFirstInvitationsParams{
		OrgID: inviter.OrgID, InvitedBy: inviter.MemberID, MemberIds: memberIDs, Now: now, ExpiresAt: now.AddDate(0, 0, lifetimeDays),
	})
	if err != nil {
		return fmt.Errorf("insert invitations: %w", err)
	}
	emailJobs := make([]river.InsertManyParams, len(invitationIDs))
	for index, invitationID := range invitationIDs {
		emailJobs[index].Args = sendEmailArgs{InvitationID: invitationID}
	}
	_, err = env.Jobs.InsertManyFastTx(ctx, tx, emailJobs)
	return err
}

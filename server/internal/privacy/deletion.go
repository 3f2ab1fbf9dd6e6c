// Package privacy exports a member's data, deletes accounts and enforces the retention of coordinates.
package privacy

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"arrivo/internal/app"
	"arrivo/internal/auth"
	"arrivo/internal/identity"
	"arrivo/internal/member"
	"arrivo/internal/notification"
	"arrivo/internal/punch"
	"arrivo/internal/timeentry"
)

// deleteAccount erases the actor's personal data in their organization. The name, hours and requests stay as payroll records.
func deleteAccount(ctx context.Context, env *app.Environment, actor identity.Actor) error {
	return pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error {
		row, err := member.Lock(ctx, tx, actor.OrgID, actor.MemberID)
		if err != nil {
			return err
		}
		if row.Email == nil {
			return nil // A concurrent request has deleted the account.
		}
		if err := member.Erase(ctx, tx, row, env.Now()); err != nil {
			return err
		}
		if err := auth.EraseUser(ctx, tx, *row.Email); err != nil {
			return fmt.Errorf("erase auth user: %w", err)
		}
		if err := punch.EraseDeviceData(ctx, tx, row.ID); err != nil {
			return fmt.Errorf("erase device data of punches: %w", err)
		}
		if err := timeentry.EraseCoordinates(ctx, tx, row.ID); err != nil {
			return fmt.Errorf("erase coordinates of entries: %w", err)
		}
		return notification.DeleteAll(ctx, tx, row.ID)
	})
}

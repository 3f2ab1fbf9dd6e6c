package member

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/db"
)

// PayrollIDsInUse is a set of payroll ids that members hold. A removed member's id is free.
type PayrollIDsInUse map[string]bool

// FindPayrollIDsInUse returns those of payrollIDs that a member of orgID holds. The caller has called LockRoster.
func FindPayrollIDsInUse(ctx context.Context, tx pgx.Tx, orgID uuid.UUID, payrollIDs []string) (PayrollIDsInUse, error) {
	heldIDs, err := db.New(tx).ListPayrollIDsInUse(ctx, db.ListPayrollIDsInUseParams{OrgID: orgID, PayrollIds: payrollIDs})
	if err != nil {
		return nil, fmt.Errorf("list payroll ids of organization %s: %w", orgID, err)
	}
	inUse := make(PayrollIDsInUse, len(heldIDs))
	for _, payrollID := range heldIDs {
		inUse[payrollID] = true
	}
	return inUse, nil
}

// IsTaken reports whether changing a member's payroll id from currentID to newID would pay two members as one.
func (p PayrollIDsInUse) IsTaken(currentID, newID string) bool { return newID != currentID && p[newID] }

package schedule

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/db"
)

// maxTimeOffAgeDays bounds the time off that preservePastTimeOff reads.
const maxTimeOffAgeDays = 366

// preservePastTimeOff stores the members' weekday rows as dated rows on their past dates of time off.
// Payroll values time off from the schedule, so call it before replacing weekday rows.
func preservePastTimeOff(ctx context.Context, tx pgx.Tx, orgID uuid.UUID, memberIDs []uuid.UUID, now time.Time) error {
	firstEditableDate, err := getFirstEditableDate(ctx, tx, orgID, now)
	if err != nil {
		return err
	}
	err = db.New(tx).InsertPastTimeOffScheduleDays(ctx, db.InsertPastTimeOffScheduleDaysParams{
		MemberIds: memberIDs, BeforeDate: firstEditableDate, MinEndDate: firstEditableDate.AddDays(-maxTimeOffAgeDays),
	})
	if err != nil {
		return fmt.Errorf("store schedule of past time off: %w", err)
	}
	return nil
}

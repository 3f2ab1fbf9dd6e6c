package schedule

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"arrivo/internal/calendar"
	"arrivo/internal/db"
)

// MembershipGaps holds, by member, the spans from each removal to the invitation that ended it, if any.
type MembershipGaps map[uuid.UUID][]db.ListMembershipGapsRow

// LoadMembershipGaps reads the gaps of memberIDs.
func LoadMembershipGaps(ctx context.Context, tx db.DBTX, memberIDs []uuid.UUID) (MembershipGaps, error) {
	rows, err := db.New(tx).ListMembershipGaps(ctx, memberIDs)
	if err != nil {
		return nil, fmt.Errorf("list membership gaps: %w", err)
	}
	gaps := MembershipGaps{}
	for _, gap := range rows {
		gaps[gap.MemberID] = append(gaps[gap.MemberID], gap)
	}
	return gaps, nil
}

// DropShifts deletes from shifts those that start after a removal and before the date of the return in location.
// A member who returns on the date of their removal therefore keeps every shift.
func (g MembershipGaps) DropShifts(shifts []Shift, location *time.Location) []Shift {
	return slices.DeleteFunc(shifts, func(shift Shift) bool {
		return slices.ContainsFunc(g[shift.MemberID], func(gap db.ListMembershipGapsRow) bool {
			hasReturned := gap.ReturnedAt != nil && !shift.WorkDate.Before(calendar.GetDate(*gap.ReturnedAt, location))
			return shift.Start.After(gap.RemovedAt) && !hasReturned
		})
	})
}

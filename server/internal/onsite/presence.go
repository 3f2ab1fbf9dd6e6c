package onsite

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/db"
	"arrivo/internal/timeentry"
)

// presence is the state of a member who is clocked in.
type presence struct {
	siteID          *uuid.UUID
	status          api.PresenceStatus
	statusStartedAt time.Time
}

// findPresence returns the presence that a member's latest entry gives, if it reads as open and is no missing clock-out.
func findPresence(latest db.ListLatestEntriesRow, now time.Time) (found presence, isPresent bool, err error) {
	hasPendingExit := timeentry.HasPendingExit(db.TimeEntry{State: latest.State, ProvisionalUntil: latest.ProvisionalUntil}, now)
	// No entry follows the latest, so only its age can make it a missing clock-out.
	isRunning := latest.State == timeentry.StateOpen && now.Sub(latest.StartAt) < timeentry.MaxDuration
	if !isRunning && !hasPendingExit {
		return presence{}, false, nil
	}
	if latest.BreakStartJson == nil {
		return presence{siteID: latest.SiteID, status: api.PresenceStatusOnShift, statusStartedAt: latest.StartAt}, true, nil
	}
	var breakStart time.Time
	if err := breakStart.UnmarshalJSON(latest.BreakStartJson); err != nil {
		return presence{}, false, fmt.Errorf("decode break start of member %s: %w", latest.MemberID, err)
	}
	return presence{siteID: latest.SiteID, status: api.PresenceStatusOnBreak, statusStartedAt: breakStart}, true, nil
}

// Package punch applies the punches that phones send to a member's time entries.
//
// A group of batches is one transaction in three steps: loadRows reads what the rules can consult, decideBatch applies the
// rules without any I/O, and storeDecisions writes the outcome. docs/contributors/punch-rules.md describes the rules.
package punch

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/problem"
)

// The values of the text columns of punch_events.
const (
	kindIn         = string(api.PunchKindIn)
	kindOut        = string(api.PunchKindOut)
	kindBreakStart = string(api.PunchKindBreakStart)
	kindBreakEnd   = string(api.PunchKindBreakEnd)
	kindUndo       = string(api.PunchKindUndo)

	triggerGeofence = string(api.PunchTriggerGeofence)

	statusApplied  = string(api.PunchStatusApplied)
	statusConflict = string(api.PunchStatusConflict)
	statusRejected = string(api.PunchStatusRejected)
)

// The codes of a conflict. Except for the first two, they are also the conflict reason of the entry concerned.
const (
	codeNoEntry        = "no_entry"
	codeEntryVoided    = "entry_voided"
	codeEntryCorrected = "entry_corrected"
	codeEntryOverlap   = "entry_overlap"
	codeEntryTooLong   = "entry_too_long"
	codeEntryClosed    = "entry_closed"
	codeBeforeStart    = "before_start"
	codeEndMismatch    = "end_mismatch"
	codeNewerEntry     = "newer_entry"
)

// The codes of a rejection.
const (
	codeUnknownSite    = "unknown_site"
	codeTimeOutOfRange = "time_out_of_range"
	codeNotUndoable    = "not_undoable"
	codeUndoExpired    = "undo_expired"
	codeTooManyBreaks  = "too_many_breaks"
)

// maxTimeAhead is how far a punch may lie ahead of the server's clock.
const maxTimeAhead = 24 * time.Hour

// minPunchTime is the first instant whose date is valid in every time zone.
var minPunchTime = calendar.NewDate(calendar.MinYear, time.January, 2).UTC()

// batch is one request. Its punches have no status yet.
type batch struct {
	orgID    uuid.UUID
	memberID uuid.UUID
	punches  []db.PunchEvent
	sentAt   time.Time
	now      time.Time
}

// newBatch converts a request body. It keeps coordinates only on an `in` that has both lat and lng.
func newBatch(actor identity.Actor, body api.PunchBatch, now time.Time) (batch, error) {
	punches := make([]db.PunchEvent, len(body.Punches))
	for index, input := range body.Punches {
		// PostgreSQL stores microseconds, and a punch must compare the same before and after it is stored.
		at := input.At.UTC().Truncate(time.Microsecond)
		if at.Year() < 1 || at.Year() > 9999 {
			field := fmt.Sprintf("punches.%d.at", index)
			return batch{}, problem.NewInvalid(field, "invalid_time", "%s must lie in the UTC years 1 to 9999, got %d", field, at.Year())
		}
		punch := db.PunchEvent{
			MemberID:      actor.MemberID,
			DeviceEventID: input.DeviceEventID,
			DeviceID:      body.DeviceID,
			Kind:          string(input.Kind),
			At:            at,
			Trigger:       string(input.Trigger),
			SiteID:        input.SiteID,
			TargetEventID: input.TargetEventID,
			IsMocked:      input.IsMocked != nil && *input.IsMocked,
			ReceivedAt:    now,
		}
		if punch.Kind == kindIn && input.Lat != nil && input.Lng != nil {
			punch.Lat, punch.Lng, punch.AccuracyM = input.Lat, input.Lng, input.AccuracyM
		}
		punches[index] = punch
	}
	return batch{orgID: actor.OrgID, memberID: actor.MemberID, punches: punches, sentAt: body.SentAt, now: now}, nil
}

func (b batch) isTimeInRange(at time.Time) bool {
	return !at.Before(minPunchTime) && at.Sub(b.now) <= maxTimeAhead
}

func eraseCoordinates(punch *db.PunchEvent) {
	punch.Lat, punch.Lng, punch.AccuracyM = nil, nil, nil
}

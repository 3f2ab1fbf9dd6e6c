package punch

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"arrivo/internal/calendar"
	"arrivo/internal/worktime"
)

// scope bounds what a batch reads, so that its cost does not depend on the member's history.
type scope struct {
	orgID uuid.UUID
	// eventIDs names the punches and their targets.
	eventIDs []uuid.UUID
	siteIDs  []uuid.UUID
	// minAt to maxAt spans the punches and the exits that they may undo.
	minAt          time.Time
	maxAt          time.Time
	undoCount      int
	hasGeofenceIn  bool
	hasGeofenceOut bool
}

func newScope(request batch) scope {
	s := scope{orgID: request.orgID}
	var instants []time.Time
	for _, punch := range request.punches {
		s.eventIDs = append(s.eventIDs, punch.DeviceEventID)
		if punch.TargetEventID != nil {
			s.eventIDs = append(s.eventIDs, *punch.TargetEventID)
		}
		if punch.SiteID != nil {
			s.siteIDs = append(s.siteIDs, *punch.SiteID)
		}
		if !request.isTimeInRange(punch.At) {
			continue
		}
		instants = append(instants, punch.At)
		if punch.Kind == kindUndo {
			s.undoCount++
			instants = append(instants, punch.At.Add(-maxUndoAge))
		}
		s.hasGeofenceIn = s.hasGeofenceIn || (punch.Kind == kindIn && punch.Trigger == triggerGeofence)
		s.hasGeofenceOut = s.hasGeofenceOut || (punch.Kind == kindOut && punch.Trigger == triggerGeofence)
	}
	if len(instants) == 0 {
		instants = append(instants, request.now)
	}
	s.minAt = worktime.TruncateToMinute(slices.MinFunc(instants, time.Time.Compare))
	s.maxAt = slices.MaxFunc(instants, time.Time.Compare)
	return s
}

// getShiftDates returns dates that cover listShiftsAround for every punch. The time zone is not known yet, so it adds a day.
func (s scope) getShiftDates() calendar.Range {
	return calendar.Range{
		Start: calendar.GetDate(s.minAt, time.UTC).AddDays(-shiftLookbackDays - 1),
		End:   calendar.GetDate(s.maxAt, time.UTC).AddDays(2),
	}
}

package demo

import (
	"context"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/punch"
	"arrivo/internal/schedule"
)

const (
	// Shifts of at least minLengthWithBreak have one unpaid break, about breakOffset after their start.
	minLengthWithBreak = 6 * time.Hour
	breakOffset        = 4 * time.Hour
	breakLength        = 30 * time.Minute
	currentBreakAge    = 13 * time.Minute
	// One in manualShiftInterval shifts is clocked by hand.
	manualShiftInterval = 12
)

// shiftFault is what went wrong with the punches of one shift.
type shiftFault int

const (
	faultNone shiftFault = iota
	faultNoPunches
	faultNoClockOut
	faultLateClockIn
	faultEarlyClockOut
)

// faultOffset is the time that a late clock-in or an early clock-out loses.
const faultOffset = 45 * time.Minute

// memberDay names a member's date by its offset from this week's Monday.
type memberDay struct {
	firstName string
	dayOffset int
}

// The faults all lie in the period that has just ended, so its payroll has something to resolve.
var (
	correctedDay       = memberDay{"Maya", -12}
	pendingEarlyEndDay = memberDay{"Maya", -4}
	missingShiftDay    = memberDay{"Tom", -6}
	missingClockOutDay = memberDay{"Sam", -5}

	shiftFaults = map[memberDay]shiftFault{
		correctedDay:       faultLateClockIn,
		pendingEarlyEndDay: faultEarlyClockOut,
		missingShiftDay:    faultNoPunches,
		missingClockOutDay: faultNoClockOut,
	}
)

// planShifts plans one batch of punches for each shift that is worked.
func (c *company) planShifts(ctx context.Context) error {
	dates := calendar.Range{Start: c.getHistoryStart(), End: c.org.GetDate(c.now)}
	for index, person := range demoProfiles {
		e, random := c.employees[person.firstName], rand.New(rand.NewPCG(uint64(index), 0))
		shifts, err := schedule.ListMemberShifts(ctx, c.env.Pool, c.org, e.actor.MemberID, dates)
		if err != nil {
			return err
		}
		for _, shift := range shifts {
			day := memberDay{e.firstName, shift.WorkDate.Sub(c.monday)}
			isDue := e.currentShiftAge != nil && *e.currentShiftAge == 0 && isRunning(shift, c.now)
			if !isDue && !c.hasApprovedTimeOff(day) && shiftFaults[day] != faultNoPunches {
				c.planBatch(e, c.buildPunches(e, shift, shiftFaults[day], random))
			}
		}
	}
	return nil
}

// planBatch sends those of punches that have happened, at the time of the last one.
func (c *company) planBatch(e *employee, punches []api.Punch) {
	punches = slices.DeleteFunc(punches, func(planned api.Punch) bool { return planned.At.After(c.now) })
	if len(punches) == 0 {
		return
	}
	sentAt := punches[len(punches)-1].At
	c.addStep(sentAt, e.actor, func(ctx context.Context) error {
		_, err := punch.NewService(c.env).Submit(ctx, e.actor, api.PunchBatch{DeviceID: "demo-phone", SentAt: sentAt, Punches: punches})
		return err
	})
}

func (c *company) buildPunches(e *employee, shift schedule.Shift, fault shiftFault, random *rand.Rand) []api.Punch {
	drawOffset := func(minMinutes, maxMinutes int) time.Duration {
		return time.Duration(minMinutes*60+random.IntN((maxMinutes-minMinutes)*60)) * time.Second
	}
	start, end := shift.Start.Add(drawOffset(-9, 4)), shift.End.Add(drawOffset(-3, 10))
	trigger := api.PunchTriggerGeofence
	switch {
	case fault == faultLateClockIn:
		start, trigger = shift.Start.Add(faultOffset), api.PunchTriggerManual
	case fault == faultEarlyClockOut:
		end = shift.End.Add(-faultOffset)
	case random.IntN(manualShiftInterval) == 0:
		trigger = api.PunchTriggerManual
	}

	in := buildClockIn(e.site, start, trigger, random)
	punches := []api.Punch{in}
	addPunch := func(kind api.PunchKind, at time.Time, trigger api.PunchTrigger) {
		punches = append(punches, api.Punch{DeviceEventID: uuid.New(), Kind: kind, At: at, Trigger: trigger, TargetEventID: &in.DeviceEventID})
	}
	if e.shiftLength >= minLengthWithBreak {
		breakStart := shift.Start.Add(breakOffset + drawOffset(-15, 20))
		if e.isOnBreakNow && isRunning(shift, c.now) {
			breakStart = c.now.Add(-currentBreakAge)
		}
		addPunch(api.PunchKindBreakStart, breakStart, api.PunchTriggerManual)
		addPunch(api.PunchKindBreakEnd, breakStart.Add(breakLength+drawOffset(0, 4)), api.PunchTriggerManual)
	}
	if fault != faultNoClockOut {
		addPunch(api.PunchKindOut, end, trigger)
	}
	return punches
}

// buildClockIn returns an `in` from within about 70 m of the center of site.
func buildClockIn(site api.Site, at time.Time, trigger api.PunchTrigger, random *rand.Rand) api.Punch {
	const spreadDegrees = 0.001
	return api.Punch{
		DeviceEventID: uuid.New(),
		Kind:          api.PunchKindIn,
		At:            at,
		Trigger:       trigger,
		SiteID:        &site.ID,
		Lat:           new(site.Lat + (random.Float64()-0.5)*spreadDegrees),
		Lng:           new(site.Lng + (random.Float64()-0.5)*spreadDegrees),
		AccuracyM:     new(float64(8 + random.IntN(25))),
	}
}

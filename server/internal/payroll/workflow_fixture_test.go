package payroll_test

import (
	"fmt"
	"math"
	"net/http"
	"strconv"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

// object is a JSON request body that does not depend on the generated types, as in an operator's script.
type object = map[string]any

func (f fixture) newPunch(kind, trigger, localTime string) object {
	return object{"deviceEventId": uuid.New(), "kind": kind, "trigger": trigger, "at": f.ParseTime(localTime)}
}

func (f fixture) postPunches(punches ...object) servertest.Response {
	return f.staff.Post("/punches", object{"deviceId": "test-device", "sentAt": f.Clock.Now(), "punches": punches})
}

// sendPunches requires that every punch applies, and returns the first affected entry.
func (f fixture) sendPunches(punches ...object) api.TimeEntry {
	f.t.Helper()
	response := servertest.RequireJSON[api.PunchBatchResult](f.t, f.postPunches(punches...))
	for _, result := range response.Results {
		require.Equal(f.t, api.PunchStatusApplied, result.Status)
	}
	return response.Entries[0]
}

func (f fixture) punchShift(start, end string) api.TimeEntry {
	f.t.Helper()
	return f.sendPunches(f.newPunch("in", "manual", start), f.newPunch("out", "manual", end))
}

func (f fixture) submitCorrection(entryID uuid.UUID, start, end string, breakMinutes int) uuid.UUID {
	f.t.Helper()
	return servertest.RequireJSON[api.CorrectionRequest](f.t, f.staff.Post("/corrections", object{
		"id": uuid.New(), "timeEntryId": entryID, "proposedStart": f.ParseTime(start), "proposedEnd": f.ParseTime(end),
		"proposedBreaksMin": breakMinutes, "reason": "Phone was off",
	})).ID
}

func (f fixture) correctEntry(entryID uuid.UUID, start, end string, breakMinutes int) {
	f.t.Helper()
	servertest.RequireStatus(f.t, f.manager.PostDecision(f.submitCorrection(entryID, start, end, breakMinutes), api.DecisionApprove), http.StatusOK)
}

func (f fixture) updateSettings(settings object) {
	f.t.Helper()
	servertest.RequireStatus(f.t, f.manager.Patch("/organization", settings), http.StatusOK)
}

// closeAndSumPaidMinutes closes the periods in order, and returns the staff member's hours and adjustments in all of them.
func (f fixture) closeAndSumPaidMinutes(periodStarts ...string) (totalMinutes int) {
	f.t.Helper()
	for _, periodStart := range periodStarts {
		totalMinutes += sumPaidMinutes(f.findStaff(f.closePeriod(periodStart)))
	}
	return totalMinutes
}

func sumPaidMinutes(line api.PayrollMember) int {
	totalMinutes := line.TotalMinutes
	for _, adjustment := range line.Adjustments {
		totalMinutes += adjustment.RegularMinutes + adjustment.OvertimeMinutes + adjustment.DoubleTimeMinutes
	}
	return totalMinutes
}

// parseMinutes converts an export's cell of hours. Two decimals identify a whole minute.
func (f fixture) parseMinutes(cell string) int {
	f.t.Helper()
	hours, err := strconv.ParseFloat(cell, 64)
	require.NoError(f.t, err)
	return int(math.Round(hours * 60))
}

// sumExportColumns returns the minutes in columns of hours.
func (f fixture) sumExportColumns(periodStart, format string, columns ...string) (totalMinutes int) {
	f.t.Helper()
	for _, row := range f.exportRows(periodStart, format) {
		for _, column := range columns {
			totalMinutes += f.parseMinutes(row[column])
		}
	}
	return totalMinutes
}

// listTotalsBySource returns the staff member's worked minutes in a period, from each route that states them.
func (f fixture) listTotalsBySource(periodStart string) map[string]int {
	f.t.Helper()
	hours, report := f.staff.GetHours(api.HoursRangePeriod, periodStart), f.getReport(periodStart)
	totals := map[string]int{
		"hours":          hours.TotalMinutes,
		"report":         f.findStaff(report).TotalMinutes,
		"summary export": f.sumExportColumns(periodStart, "summary", "total_hours"),
		"entries export": f.sumExportColumns(periodStart, "entries", "hours"),
		"gusto export":   f.sumExportColumns(periodStart, "gusto", "regular_hours", "overtime_hours", "double_overtime_hours"),
		"adp export":     f.sumExportColumns(periodStart, "adp", "Reg Hours", "O/T Hours", "Hours 3 Amount"),
		"paychex export": f.sumExportColumns(periodStart, "paychex", "Hours"),
	}
	for _, day := range hours.Days {
		totals["days"] += day.WorkedMinutes
	}
	for _, site := range report.Sites {
		totals["sites"] += site.TotalMinutes
	}
	entriesPath := fmt.Sprintf("/entries?from=%s&to=%s", hours.StartDate, hours.EndDate)
	for _, entry := range servertest.RequireJSON[api.TimeEntryList](f.t, f.staff.Get(entriesPath)).Items {
		totals["entries"] += entry.WorkedMinutes
	}
	for _, period := range servertest.RequireJSON[api.MemberOverview](f.t, f.manager.Get("/members/"+f.staff.ID.String()+"/overview")).Periods {
		if period.StartDate == hours.StartDate {
			totals["member"] = period.TotalMinutes
		}
	}
	return totals
}

package server_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/servertest"
)

// scriptObject is JSON without the generated types, so that a renamed or newly required field fails these tests
// as it would fail an operator's script.
type scriptObject = map[string]any

// requireFields requires a 2xx response that has expectedFields, and returns its body.
func requireFields(t *testing.T, response servertest.Response, expectedFields ...string) scriptObject {
	t.Helper()
	body := servertest.RequireJSON[scriptObject](t, response)
	require.Subset(t, slices.Collect(maps.Keys(body)), expectedFields)
	return body
}

// requireFirstItem requires that the first element of the array body[name] has expectedFields, and returns it.
func requireFirstItem(t *testing.T, body scriptObject, name string, expectedFields ...string) scriptObject {
	t.Helper()
	require.NotEmpty(t, body[name], name)
	item := body[name].([]any)[0].(scriptObject)
	require.Subset(t, slices.Collect(maps.Keys(item)), expectedFields)
	return item
}

func TestScriptSchedulesAndPunchesWithOnlyRequiredFields(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	admin, staff := server.CreateAdmin(), server.CreateStaff()

	requireFields(t, admin.Post("/invitations", scriptObject{"email": "new@example.com", "role": "staff"}), "memberId", "expiresAt", "status")
	site := requireFields(t, admin.Post("/sites", scriptObject{"name": "Depot", "lat": 40.7, "lng": -74, "radiusM": 150}), "id", "status")
	requireFields(t, admin.Put("/members/"+staff.ID.String()+"/schedule", scriptObject{"days": []scriptObject{
		{"weekday": 1, "start": "17:00", "end": "01:00", "siteId": site["id"]}, {"date": "2027-02-03", "start": "08:00", "end": "16:00"},
	}}), "days")
	batch := requireFields(t, staff.Post("/punches", scriptObject{"deviceId": "script", "sentAt": "2027-02-01T18:00:00-05:00", "punches": []scriptObject{
		{"deviceEventId": uuid.New(), "kind": "in", "at": "2027-02-01T17:00:00-05:00", "trigger": "manual", "siteId": site["id"]},
	}}), "entries")

	requireFirstItem(t, batch, "results", "deviceEventId", "status")
	shiftState := requireFields(t, staff.Get("/me/shift-state"), "sites", "openEntry")
	requireFirstItem(t, shiftState, "windows", "start", "end", "shiftStart", "shiftEnd", "siteId")
	onSite := requireFirstItem(t, requireFields(t, admin.Get("/onsite"), "updatedAt"), "sites", "site")
	requireFirstItem(t, onSite, "members", "memberId", "displayName", "status", "statusStartedAt")
	requireFields(t, staff.Get("/me"), "member", "organization")
	requireFields(t, staff.Get("/me/export"), "profile", "entries", "punches", "corrections", "timeOff", "siteRequests")
}

func TestScriptSubmitsAndResolvesRequestsWithOnlyRequiredFields(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	manager, staff := server.CreateManager(), server.CreateStaff()
	correctionID, timeOffID, siteRequestID := uuid.NewString(), uuid.NewString(), uuid.NewString()

	requireFields(t, staff.Post("/corrections", scriptObject{
		"id": correctionID, "proposedStart": "2027-02-01T13:00:00Z", "proposedEnd": "2027-02-01T21:00:00Z", "proposedBreaksMin": 30, "reason": "No phone",
	}), "id", "memberId", "proposedStart", "proposedEnd", "proposedBreaksMin", "reason", "state")
	requireFields(t, staff.Post("/time-off", scriptObject{"id": timeOffID, "startDate": "2027-02-08", "endDate": "2027-02-12", "type": "sick"}),
		"id", "memberId", "startDate", "endDate", "type", "state")
	requireFields(t, staff.Post("/site-requests", scriptObject{
		"id": siteRequestID, "name": "Yard", "addressText": "14 Quay Street", "lat": 40.5, "lng": -74.25, "radiusM": 200,
	}), "id", "memberId", "name", "addressText", "lat", "lng", "radiusM", "state")

	approval := scriptObject{"decision": "approve"}
	requireFields(t, manager.Post("/requests/"+correctionID+"/decision", approval), "timeEntryId", "deciderId", "decidedAt")
	requireFields(t, manager.Post("/requests/"+siteRequestID+"/decision", approval), "siteId", "deciderId")
	require.Equal(t, "withdrawn", requireFields(t, staff.Post("/requests/"+timeOffID+"/withdrawal", nil))["state"])
}

func TestScriptRunsPayrollWithOnlyRequiredFields(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	admin, staff := server.CreateAdmin(), server.CreateStaff()
	payTypes := []string{"regularMinutes", "overtimeMinutes", "doubleTimeMinutes"}
	addEntry := func(date string) {
		requireFields(t, admin.Post("/entries", scriptObject{
			"id": uuid.New(), "memberId": staff.ID, "start": date + "T13:00:00Z", "end": date + "T21:00:00Z", "reason": "Paper timesheet",
		}), "id", "memberId", "start", "end", "source", "state", "syncState")
	}
	requireFields(t, admin.Patch("/organization", scriptObject{"overtimeRule": "weekly"}), "timezone", "payPeriodKind", "payPeriodAnchor",
		"undoWindowMin", "weekStartDay", "maxPaidBreakMinutes", "overtimeRule", "weeklyOvertimeThresholdMinutes")
	server.SetTime("2027-02-16 09:00")
	addEntry("2027-02-01")

	requireFirstItem(t, requireFields(t, staff.Get("/entries?from=2027-02-01&to=2027-02-01")), "items", "breaks", "workDate", "workedMinutes", "flags")
	requireFields(t, staff.Post("/periods/confirm", scriptObject{"periodStart": "2027-02-01", "totalMinutes": 480}),
		"id", "memberId", "periodStart", "periodEnd", "totalMinutes", "confirmedAt")
	hours := requireFields(t, admin.Get("/hours?range=period&date=2027-02-03&memberId="+staff.ID.String()),
		append(payTypes, "startDate", "endDate", "totalMinutes", "confirmation")...)
	requireFirstItem(t, hours, "days", "date", "workedMinutes")
	requireFields(t, admin.Post("/payroll/2027-02-01/close", nil), "members")

	addEntry("2027-02-02")
	server.Exec(`UPDATE members SET display_name = 'A Staff' WHERE id = $1`, staff.ID)
	line := requireFirstItem(t, requireFields(t, admin.Get("/payroll/2027-02-15")), "members", append(payTypes, "memberId", "totalMinutes")...)
	requireFirstItem(t, line, "adjustments", append(payTypes, "periodStart")...)
}

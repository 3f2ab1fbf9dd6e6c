package privacy_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

// exportFieldsByTable names the field of the export that holds each table's rows.
var exportFieldsByTable = map[string]string{
	"auth_users":           "profile",
	"correction_requests":  "corrections",
	"device_tokens":        "deviceTokens",
	"entry_revisions":      "entryRevisions",
	"invitations":          "invitations",
	"member_sites":         "sites",
	"members":              "profile",
	"membership_gaps":      "schedule",
	"notifications":        "notifications",
	"payroll_adjustments":  "payrollAdjustments",
	"payroll_entries":      "payrollEntries",
	"payroll_members":      "payrollTotals",
	"period_confirmations": "confirmations",
	"punch_events":         "punches",
	"schedule_days":        "schedule",
	"sessions":             "sessions",
	"site_requests":        "siteRequests",
	"sites":                "sites",
	"time_entries":         "entries",
	"time_off_requests":    "timeOff",
}

var exclusionReasonsByTable = map[string]string{
	"confirmation_reminders": "one row per organization and period",
	"organizations":          "the employer's settings",
	"payroll_periods":        "the employer's settings at a close",
	"payroll_vendor_files":   "files for the whole organization, derived from the exported payroll rows",
	"rate_limit_counters":    "short-lived counters, keyed by a digest",
	"sign_in_codes":          "the hash of a credential that expires after 10 minutes",
	"work_date_changes":      "a work queue, derived from the exported entries",
}

func TestExportCoversEveryTable(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	rows, err := s.Pool.Query(t.Context(), `SELECT tablename::text FROM pg_tables
		WHERE schemaname = 'public' AND tablename NOT LIKE 'river\_%' AND tablename <> 'schema_migrations'`)
	require.NoError(t, err)
	actualTables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)

	export := servertest.RequireJSON[map[string]any](t, s.CreateStaff().Get("/me/export"))

	expectedTables := slices.AppendSeq(slices.Collect(maps.Keys(exportFieldsByTable)), maps.Keys(exclusionReasonsByTable))
	require.ElementsMatch(t, expectedTables, actualTables, "add a new table to the export, or state why it is excluded")
	for table, field := range exportFieldsByTable {
		require.NotNil(t, export[field], "field %s of table %s is missing from the export", field, table)
	}
}

func TestExportHoldsProfileEntriesPunchesAndRequests(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()
	site := clockIn(t, s, staff)
	staff.CreateApprovedTimeOff("2027-02-08", "2027-02-12")

	export := servertest.RequireJSON[api.DataExport](t, staff.Get("/me/export"))

	require.Equal(t, staff.Email, *export.Profile.Email)
	require.Equal(t, site.Lat, *export.Entries[0].ClockInLat)
	require.Subset(t, export.Punches[0], map[string]any{"deviceId": deviceID, "lat": site.Lat, "at": "2027-02-01T23:00:00+00:00"})
	require.Subset(t, export.TimeOff[0], map[string]any{"startDate": "2027-02-08", "endDate": "2027-02-12"})
}

func TestExportHoldsMembershipGaps(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	manager, staff := s.CreateManager(), s.CreateStaff()
	s.SetTime("2027-02-02 09:00")
	manager.RemoveMember(staff)
	s.SetTime("2027-02-04 09:00")
	manager.InviteStaff(staff.Email)

	export := servertest.RequireJSON[api.DataExport](t, s.SignIn(staff.Email).Get("/me/export"))

	require.Len(t, export.Schedule, 1)
	require.Subset(t, export.Schedule[0], map[string]any{"removedAt": "2027-02-02T14:00:00+00:00", "returnedAt": "2027-02-04T14:00:00+00:00"})
}

func TestExportOfManagerHoldsNoOtherMembersRecords(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	manager, staff := s.CreateManager(), s.CreateStaff()
	clockIn(t, s, staff)
	staff.CreateApprovedTimeOff("2027-02-08", "2027-02-12")
	invitation := manager.InviteStaff("maya@example.com")

	body := string(manager.Get("/me/export").Body)

	require.Contains(t, body, manager.ID.String())
	require.NotContains(t, body, staff.ID.String())
	require.NotContains(t, body, invitation.MemberID.String())
}

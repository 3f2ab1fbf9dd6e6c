package main_test

import (
	"context"
	"net/http"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arrivo/dev/devdb"
	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

// createEmptyDatabase returns the URL of a database without a schema.
func createEmptyDatabase(t *testing.T) string {
	name := "arrivo_test_" + uuid.NewString()
	databaseURL, err := devdb.Create(t.Context(), name)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, devdb.Drop(context.WithoutCancel(t.Context()), name)) })
	return databaseURL
}

func requireCommandSuccess(t *testing.T, command *exec.Cmd) string {
	t.Helper()
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s: %s", command.Args[0], output)
	return string(output)
}

// The commands are those of docs/operators/running-the-server.md.
func TestRestoredDumpServesTheSameTotals(t *testing.T) {
	t.Parallel()
	company := newDeployment(t)
	original := company.startProcess()
	admin, staff := company.CreateAdmin(), company.CreateStaff()
	company.SetOvertimeRule(api.OvertimeRuleWeekly)
	staff.CreateDailyEntries("2024-01-08", 10, 10, 10, 10, 10)
	servertest.RequireStatus(t, original.connect(admin).Post("/payroll/2024-01-08/close", nil), http.StatusOK)
	staff.CreateDailyEntries("2024-01-13", 4) // This becomes an adjustment in the next period.
	staff.CreateEntry("2024-01-22 08:00", "2024-01-22 16:00", company.NewUnpaidBreak("2024-01-22 12:00", "2024-01-22 12:30"))
	dumpPath, restoredURL := filepath.Join(t.TempDir(), "arrivo.dump"), createEmptyDatabase(t)

	requireCommandSuccess(t, exec.CommandContext(t.Context(), "pg_dump", "--format=custom", "--file="+dumpPath, company.DatabaseURL))
	requireCommandSuccess(t, exec.CommandContext(t.Context(),
		"pg_restore", "--no-owner", "--no-privileges", "--single-transaction", "--dbname="+restoredURL, dumpPath))

	restored := company.startProcess("DATABASE_URL=" + restoredURL)
	closedReport := servertest.RequireJSON[api.PayrollReport](t, restored.connect(admin).Get("/payroll/2024-01-08"))
	require.Equal(t, 50*60, closedReport.TotalMinutes)
	for _, path := range []string{
		"/payroll/2024-01-08", "/payroll/2024-01-22", "/payroll/2024-01-08/export?format=entries", "/payroll/2024-01-22/export?format=summary",
		"/hours?range=period&date=2024-01-08&memberId=" + staff.ID.String(),
	} {
		actual := restored.connect(admin).Get(path)
		servertest.RequireStatus(t, actual, http.StatusOK)
		require.Equal(t, string(original.connect(admin).Get(path).Body), string(actual.Body), path)
	}
}

package main_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

// requireServeFailure requires that `arrivo serve` exits with status 1 and prints expectedMessage.
func (d *deployment) requireServeFailure(expectedMessage string, overrides ...string) string {
	d.t.Helper()
	output, err := d.newCommand([]string{"serve"}, overrides...).CombinedOutput()
	require.EqualError(d.t, err, "exit status 1", "output: %s", output)
	require.Contains(d.t, string(output), expectedMessage)
	return string(output)
}

func TestCommandsLeadFromAnEmptyDatabaseToAnInvitedAdmin(t *testing.T) {
	t.Parallel()
	company := newDeployment(t)
	databaseSetting := "DATABASE_URL=" + createEmptyDatabase(t)

	requireCommandSuccess(t, company.newCommand([]string{"migrate"}, databaseSetting, "DATABASE_MAX_CONNECTIONS=2"))
	output := requireCommandSuccess(t, company.newCommand([]string{
		"create-organization", "--name=Harbor", "--timezone=America/Chicago", "--pay-period-kind=weekly",
		"--pay-period-anchor=2027-02-01", "--admin-email=dana@example.com",
	}, databaseSetting))
	company.startProcess(databaseSetting)

	require.Regexp(t, `Created organization [0-9a-f-]{36}`, output)
	company.WaitUntil(func() bool { return len(company.smtp.ListMessages("dana@example.com")) == 1 })
}

func TestRestoreAdminPromotesAMember(t *testing.T) {
	t.Parallel()
	company := newDeployment(t)
	staff := company.CreateStaff()

	requireCommandSuccess(t, company.newCommand([]string{"restore-admin", "--organization-id", company.Org.ID.String(), "--admin-email", staff.Email}))

	require.True(t, servertest.RequireJSON[api.Me](t, staff.Get("/me")).Member.IsAdmin)
}

func TestServeRefusesAnEmptyDatabase(t *testing.T) {
	t.Parallel()
	newDeployment(t).requireServeFailure("run `arrivo migrate`", "DATABASE_URL="+createEmptyDatabase(t))
}

func TestServeRefusesIncompleteMigrations(t *testing.T) {
	t.Parallel()
	for statement, expectedMessage := range map[string]string{
		`UPDATE schema_migrations SET version = version - 1`:                                     "run `arrivo migrate`",
		`UPDATE schema_migrations SET dirty = true`:                                              "is running or has failed",
		`DELETE FROM river_migration WHERE version = (SELECT max(version) FROM river_migration)`: "the job queue has pending migrations",
	} {
		company := newDeployment(t)
		company.Exec(statement)

		company.requireServeFailure(expectedMessage)
	}
}

func TestServeAcceptsANewerSchema(t *testing.T) {
	t.Parallel()
	company := newDeployment(t)
	company.Exec(`UPDATE schema_migrations SET version = version + 1`)

	servertest.RequireStatus(t, company.startProcess().NewClient("").Get("/readyz"), http.StatusNoContent)
}

func TestServeNamesAnUnreachableDatabaseWithoutItsPassword(t *testing.T) {
	t.Parallel()
	company := newDeployment(t)
	company.proxy.startOutage()

	output := company.requireServeFailure("DATABASE_URL", "DATABASE_URL="+company.proxy.url+"&password=hunter2")

	require.NotContains(t, output, "hunter2")
}

func TestMigrateHelpMigratesNothing(t *testing.T) {
	t.Parallel()
	company := newDeployment(t)
	databaseSetting := "DATABASE_URL=" + createEmptyDatabase(t)

	requireCommandSuccess(t, company.newCommand([]string{"migrate", "--help"}, databaseSetting))

	company.requireServeFailure("the schema is at version 0", databaseSetting)
}

package servertest

import (
	"cmp"
	"context"
	"database/sql"
	"strings"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"arrivo/dev/devdb"
	"arrivo/internal/database"
	"arrivo/migrations"
)

// migrator prepares the template database that pgtestdb clones for each test.
type migrator struct{}

func (migrator) Hash() (string, error) { return common.HashDirs(migrations.Files, "*.sql", ".") }

func (migrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	pool, err := database.OpenPool(ctx, config.URL(), 2)
	if err != nil {
		return err
	}
	defer pool.Close()
	return database.Migrate(ctx, pool)
}

// CreateDatabase returns the URL of a migrated database on the DATABASE_URL server. It is dropped when the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	return cloneTemplate(t, migrator{})
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return cloneTemplate(t, pgtestdb.NoopMigrator{})
}

func cloneTemplate(t testing.TB, templateMigrator pgtestdb.Migrator) string {
	t.Helper()
	acquireDatabaseSlot(t)
	serverURL, err := devdb.ParseServerURL()
	require.NoError(t, err)
	password, _ := serverURL.User.Password()
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      serverURL.Hostname(),
		Port:                      cmp.Or(serverURL.Port(), "5432"),
		User:                      serverURL.User.Username(),
		Password:                  password,
		Database:                  strings.TrimPrefix(serverURL.Path, "/"),
		Options:                   serverURL.RawQuery,
		ForceTerminateConnections: true,
	}, templateMigrator).URL()
}

package migrations_test

import (
	"testing"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/stretchr/testify/require"

	"arrivo/internal/database"
	"arrivo/internal/servertest"
	"arrivo/migrations"
)

// insertMember stores an organization with one active member.
const insertMember = `
	INSERT INTO organizations (id, name, timezone, pay_period_calendar, week_start_day, created_at)
	VALUES (gen_random_uuid(), 'Test Company', 'UTC', '[{"kind": "weekly", "anchor": "2027-02-01"}]', 1, now());
	INSERT INTO members (id, org_id, display_name, role, status, created_at)
	SELECT gen_random_uuid(), id, 'Test Staff', 'staff', 'active', now() FROM organizations;`

// upgradeFrom runs statements on the schema of version, applies the remaining migrations and returns the database.
func upgradeFrom(t *testing.T, version uint, statements string) *pgxpool.Pool {
	t.Helper()
	pool, err := database.OpenPool(t.Context(), servertest.CreateEmptyDatabase(t), 2)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	migrateTo(t, pool, version)
	_, err = pool.Exec(t.Context(), statements)
	require.NoError(t, err)
	require.NoError(t, database.Migrate(t.Context(), pool))
	return pool
}

func migrateTo(t *testing.T, pool *pgxpool.Pool, version uint) {
	t.Helper()
	source, err := iofs.New(migrations.Files, ".")
	require.NoError(t, err)
	driver, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(pool), &migratepgx.Config{})
	require.NoError(t, err)
	defer func() { require.NoError(t, driver.Close()) }()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	require.NoError(t, err)
	require.NoError(t, migrator.Migrate(version))
}

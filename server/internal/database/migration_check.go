package database

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4/source"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"arrivo/migrations"
)

const undefinedTableCode = "42P01"

// CheckMigrations returns an error unless Migrate has nothing left to apply. It changes nothing.
// A newer schema passes, so that a replica of the previous release can restart during an upgrade.
func CheckMigrations(ctx context.Context, pool *pgxpool.Pool) error {
	requiredVersion, err := findLatestVersion()
	if err != nil {
		return fmt.Errorf("read embedded migrations: %w", err)
	}
	version, isDirty, err := readSchemaVersion(ctx, pool)
	switch {
	case err != nil:
		return fmt.Errorf("read the schema version from DATABASE_URL: %w", err)
	case isDirty:
		return fmt.Errorf("migration %d is running or has failed; see the output of `arrivo migrate`", version)
	case version < requiredVersion:
		return fmt.Errorf("the schema is at version %d and this release needs %d; run `arrivo migrate`", version, requiredVersion)
	}
	return checkRiverMigrations(ctx, pool)
}

func findLatestVersion() (uint, error) {
	names, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return 0, err
	}
	latest, err := source.Parse(names[len(names)-1]) // Glob sorts, and the versions are zero-padded.
	if err != nil {
		return 0, err
	}
	return latest.Version, nil
}

// readSchemaVersion returns version 0 for a database that was never migrated.
func readSchemaVersion(ctx context.Context, pool *pgxpool.Pool) (version uint, isDirty bool, err error) {
	err = pool.QueryRow(ctx, `SELECT version, dirty FROM schema_migrations`).Scan(&version, &isDirty)
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	if errors.Is(err, pgx.ErrNoRows) || (isPostgresError && postgresError.Code == undefinedTableCode) {
		return 0, false, nil
	}
	return version, isDirty, err
}

func checkRiverMigrations(ctx context.Context, pool *pgxpool.Pool) error {
	migrator, err := rivermigrate.New(riverpgxv5.New(pool), nil)
	if err != nil {
		return fmt.Errorf("create River migrator: %w", err)
	}
	result, err := migrator.Validate(ctx, nil)
	if err != nil {
		return fmt.Errorf("read the River schema version: %w", err)
	}
	if !result.OK {
		return errors.New("the job queue has pending migrations; run `arrivo migrate`")
	}
	return nil
}

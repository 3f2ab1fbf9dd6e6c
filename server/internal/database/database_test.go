package database_test

import (
	"errors"
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arrivo/internal/database"
	"arrivo/internal/servertest"
)

func openTestPool(t *testing.T) *pgxpool.Pool {
	t.Helper()
	pool, err := database.OpenPool(t.Context(), servertest.CreateDatabase(t), 1)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

func TestUUIDParameterKeepsItsValue(t *testing.T) {
	t.Parallel()
	id := uuid.New()
	var fromValue, fromPointer string

	err := openTestPool(t).QueryRow(t.Context(), `SELECT $1::uuid::text, $2::uuid::text`, id, &id).Scan(&fromValue, &fromPointer)

	require.NoError(t, err)
	assert.Equal(t, []string{id.String(), id.String()}, []string{fromValue, fromPointer})
}

func TestUUIDColumnKeepsItsValue(t *testing.T) {
	t.Parallel()
	expected := uuid.New()
	var actual uuid.UUID

	err := openTestPool(t).QueryRow(t.Context(), `SELECT $1::text::uuid`, expected.String()).Scan(&actual)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestNilUUIDPointerIsNull(t *testing.T) {
	t.Parallel()
	actual := new(uuid.New())

	err := openTestPool(t).QueryRow(t.Context(), `SELECT $1::uuid`, (*uuid.UUID)(nil)).Scan(&actual)

	require.NoError(t, err)
	assert.Nil(t, actual)
}

func TestIsUnavailable(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		err      error
		expected bool
	}{
		"closed connection": {fmt.Errorf("send batch: %w", pgconn.ErrConnClosed), true},
		"shutdown":          {&pgconn.PgError{Code: "57P01"}, true},
		"read-only server":  {&pgconn.PgError{Code: "25006"}, true},
		"unique violation":  {&pgconn.PgError{Code: "23505"}, false},
		"other error":       {errors.New("invalid state"), false},
	} {
		assert.Equal(t, testCase.expected, database.IsUnavailable(testCase.err), name)
	}
}

// Package devdb creates and drops the databases of dev tooling on the DATABASE_URL server.
package devdb

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	defaultServerURL      = "postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable"
	duplicateDatabaseCode = "42P04"
)

// ParseServerURL returns DATABASE_URL, or the address of the local server when it is unset.
func ParseServerURL() (*url.URL, error) {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	if err != nil || serverURL.Host == "" {
		return nil, errors.New("DATABASE_URL must be postgres://user:password@host:port/database")
	}
	return serverURL, nil
}

// Create creates the named database unless it exists, and returns its URL.
func Create(ctx context.Context, name string) (string, error) {
	serverURL, err := execOnServer(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); err != nil && (!ok || postgresError.Code != duplicateDatabaseCode) {
		return "", err
	}
	serverURL.Path = "/" + name
	return serverURL.String(), nil
}

// Drop removes the named database if it exists.
func Drop(ctx context.Context, name string) error {
	_, err := execOnServer(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
	return err
}

func execOnServer(ctx context.Context, statement string) (*url.URL, error) {
	serverURL, err := ParseServerURL()
	if err != nil {
		return nil, err
	}
	connection, err := pgx.Connect(ctx, serverURL.String())
	if err != nil {
		return nil, fmt.Errorf("cannot connect to PostgreSQL at %s; start it or set DATABASE_URL: %w", serverURL.Redacted(), err)
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return serverURL, err
}

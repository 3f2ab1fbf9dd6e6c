// Package app defines what the server hands to every feature.
package app

import (
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"arrivo/internal/mail"
	"arrivo/internal/push"
)

// Environment is a feature's access to the outside world.
type Environment struct {
	Pool *pgxpool.Pool
	// Now is the only clock. A use case reads it once and passes the value to its queries, which never call now().
	Now func() time.Time
	// Jobs only inserts. A use case calls InsertTx with its own transaction.
	Jobs      *river.Client[pgx.Tx]
	Mail      mail.Sender
	Push      push.Gateway
	Logger    *slog.Logger
	JWTSecret []byte
	// PublicURL is the base of the links in emails, without a trailing slash.
	PublicURL string
}

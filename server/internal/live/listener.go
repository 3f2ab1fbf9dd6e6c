package live

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
)

// listener passes the batches of all replicas to this replica's registry.
type listener struct {
	registry *registry
	// started is closed after the first LISTEN.
	started   chan struct{}
	startOnce sync.Once
}

// listen holds one connection outside the pool, and reconnects until ctx is cancelled.
func (l *listener) listen(ctx context.Context, config *pgx.ConnConfig, logger *slog.Logger) {
	connection := &pgxlisten.Listener{
		Connect:        func(ctx context.Context) (*pgx.Conn, error) { return pgx.ConnectConfig(ctx, config) },
		ReconnectDelay: databaseRetryDelay,
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				logger.WarnContext(ctx, "listen for live changes", "error", err)
			}
		},
	}
	connection.Handle(notifyChannel, l)
	_ = connection.Listen(ctx) // With Connect and a handler set, it returns only the error of ctx.
}

// HandleNotification implements pgxlisten.Handler.
func (l *listener) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	var changes batch
	if err := json.Unmarshal([]byte(notification.Payload), &changes); err != nil {
		return fmt.Errorf("decode payload: %w", err)
	}
	l.registry.dispatchBatch(changes)
	return nil
}

// HandleBacklog implements pgxlisten.BacklogHandler. PostgreSQL keeps no notifications for a disconnected listener,
// so after each LISTEN every client refetches.
func (l *listener) HandleBacklog(context.Context, string, *pgx.Conn) error {
	l.registry.invalidateAll()
	l.startOnce.Do(func() { close(l.started) })
	return nil
}

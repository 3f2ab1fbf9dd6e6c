package punch_test

import (
	"bytes"
	"context"
	"io"
	"net"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/live"
	"arrivo/internal/punch"
)

// lossyConnection fails in place of returning the first reply to a COMMIT.
type lossyConnection struct {
	net.Conn
	hasFailed *atomic.Bool
}

func (c lossyConnection) Read(buffer []byte) (int, error) {
	byteCount, err := c.Conn.Read(buffer)
	if bytes.Contains(buffer[:byteCount], []byte("COMMIT\x00")) && c.hasFailed.CompareAndSwap(false, true) {
		return 0, io.ErrUnexpectedEOF
	}
	return byteCount, err
}

// submitLosingCommitReply sends an `in` whose group commits without learning of it.
func submitLosingCommitReply(t *testing.T, device *testDevice) (response api.PunchBatchResult, changes []live.Change) {
	t.Helper()
	config, hasFailed := device.server.Pool.Config(), new(atomic.Bool)
	config.ConnConfig.AfterNetConnect = func(_ context.Context, _ *pgconn.Config, connection net.Conn) (net.Conn, error) {
		return lossyConnection{Conn: connection, hasFailed: hasFailed}, nil
	}
	pool, err := pgxpool.NewWithConfig(t.Context(), config)
	require.NoError(t, err)
	defer pool.Close()
	env := *device.server.Env
	env.Pool = pool
	submission := device.newSubmission(device.newIn(manual, "08:00"))
	changes = live.CollectChanges(t.Context(), func(ctx context.Context) {
		response, err = punch.NewService(&env).Submit(ctx, submission.Actor, submission.Body)
	})
	require.NoError(t, err)
	require.True(t, hasFailed.Load())
	return response, changes
}

func TestLostCommitReplyStoresThePunchOnce(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)

	response, _ := submitLosingCommitReply(t, device)

	assert.Equal(t, []string{"duplicate"}, formatResults(response))
	assert.Equal(t, []api.TimeEntry{device.getOnlyEntry()}, response.Entries)
}

func TestLostCommitReplyStillUpdatesOnSite(t *testing.T) {
	t.Parallel()

	_, changes := submitLosingCommitReply(t, newTestDevice(t))

	require.Len(t, changes, 1)
	assert.Contains(t, changes[0].Resources, api.ResourceOnsite)
}

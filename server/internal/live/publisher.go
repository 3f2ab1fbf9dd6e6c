package live

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"

	"arrivo/internal/db"
)

const (
	notifyChannel = "arrivo_live"
	// publishInterval bounds a replica to 10 NOTIFY transactions a second, whatever the request rate.
	publishInterval = 100 * time.Millisecond
	publishTimeout  = 5 * time.Second
	// databaseRetryDelay is the wait after a failed NOTIFY or a lost LISTEN connection.
	databaseRetryDelay = time.Second
)

// Publisher sends changes to every replica, its own included.
type Publisher struct {
	queries *db.Queries
	logger  *slog.Logger

	mutex          sync.Mutex
	batchesByOrgID map[uuid.UUID]*batch
}

// NewPublisher returns a publisher that sends nothing until Run is called.
func NewPublisher(pool db.DBTX, logger *slog.Logger) *Publisher {
	return &Publisher{queries: db.New(pool), logger: logger, batchesByOrgID: map[uuid.UUID]*batch{}}
}

// Publish merges changes into the next NOTIFY. It does no I/O.
func (p *Publisher) Publish(changes []Change) {
	if len(changes) == 0 {
		return
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, change := range changes {
		if p.batchesByOrgID[change.OrgID] == nil {
			p.batchesByOrgID[change.OrgID] = newBatch(change.OrgID)
		}
		p.batchesByOrgID[change.OrgID].addChange(change)
	}
}

// Run sends the published changes until ctx is cancelled, and then once more.
func (p *Publisher) Run(ctx context.Context) {
	for isRunning := true; isRunning; {
		isRunning = sleep(ctx, publishInterval)
		if payloads := p.takePayloads(ctx); len(payloads) > 0 {
			p.notifyWithRetry(ctx, payloads)
		}
	}
}

func (p *Publisher) takePayloads(ctx context.Context) []string {
	p.mutex.Lock()
	batches := p.batchesByOrgID
	p.batchesByOrgID = map[uuid.UUID]*batch{}
	p.mutex.Unlock()

	var payloads []string
	for orgID, orgBatch := range batches {
		orgPayloads, err := orgBatch.encodePayloads()
		if err != nil {
			p.logger.ErrorContext(ctx, "encode live changes", "orgId", orgID, "error", err)
		}
		payloads = append(payloads, orgPayloads...)
	}
	return payloads
}

// notifyWithRetry retries until ctx is cancelled. Meanwhile new changes coalesce, so an outage costs bounded memory.
func (p *Publisher) notifyWithRetry(ctx context.Context, payloads []string) {
	for {
		err := p.notifyReplicas(ctx, payloads)
		if err == nil {
			return
		}
		p.logger.WarnContext(ctx, "publish live changes", "error", err)
		if !sleep(ctx, databaseRetryDelay) {
			return
		}
	}
}

func (p *Publisher) notifyReplicas(ctx context.Context, payloads []string) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	if err := p.queries.NotifyLiveChanges(ctx, db.NotifyLiveChangesParams{Channel: notifyChannel, Payloads: payloads}); err != nil {
		return fmt.Errorf("notify %d payloads: %w", len(payloads), err)
	}
	return nil
}

// sleep returns false as soon as ctx is cancelled, and true after duration.
func sleep(ctx context.Context, duration time.Duration) bool {
	select {
	case <-ctx.Done():
		return false
	case <-time.After(duration):
		return true
	}
}

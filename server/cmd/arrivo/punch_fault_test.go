package main_test

import (
	"bytes"
	"context"
	"encoding/json"
	"flag"
	"fmt"
	"io"
	"math/rand/v2"
	"net/http"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"arrivo/internal/api"
)

var minPunchCount = flag.Int("punches", 2000, "number of punches that TestRetriedPunchesSurviveFaults sends, at least")

const (
	deviceCount     = 20
	maxBatchSize    = 6
	minFaultCount   = 6
	punchesPerFault = 1000
	// punchInterval is the length of each entry, and of the gap after it.
	punchInterval  = 30 * time.Minute
	retryDelay     = 20 * time.Millisecond
	batchTimeout   = 2 * time.Minute
	outageDuration = 200 * time.Millisecond
)

// punchLoad is a set of devices that resend each batch until the server acknowledges it, as the app does.
type punchLoad struct {
	// serverURL is nil while no process runs.
	serverURL atomic.Pointer[string]
	// acknowledgedBatches is buffered, so that requests are in flight while the test injects a fault.
	acknowledgedBatches chan []api.Punch

	disconnectionCount, unavailableCount, duplicateCount atomic.Int64
}

func TestRetriedPunchesSurviveFaults(t *testing.T) {
	t.Parallel()
	company := newDeployment(t)
	replica := company.startProcess()
	load := &punchLoad{acknowledgedBatches: make(chan []api.Punch, deviceCount)}
	load.serverURL.Store(&replica.URL)
	waitForDevices := load.startDevices(company, (*minPunchCount+2*deviceCount-1)/(2*deviceCount))

	faultCount := max(minFaultCount, *minPunchCount/punchesPerFault)
	var acknowledgedIDs []uuid.UUID
	injectedCount := 0
	for batch := range load.acknowledgedBatches {
		for _, punch := range batch {
			acknowledgedIDs = append(acknowledgedIDs, punch.DeviceEventID)
		}
		if injectedCount == faultCount || len(acknowledgedIDs) < (injectedCount+1)**minPunchCount/(faultCount+1) {
			continue
		}
		if injectedCount++; injectedCount%2 == 0 {
			company.proxy.startOutage()
			time.Sleep(outageDuration)
			company.proxy.endOutage()
		} else {
			load.serverURL.Store(nil)
			replica.kill()
			replica = company.startProcess()
			load.serverURL.Store(&replica.URL)
		}
	}

	require.NoError(t, waitForDevices())
	t.Logf("%d punches, %d faults, %d broken requests, %d answers of 503, %d punches stored before their reply was lost",
		len(acknowledgedIDs), injectedCount, load.disconnectionCount.Load(), load.unavailableCount.Load(), load.duplicateCount.Load())
	requireStoredOnce(company, acknowledgedIDs)
}

func requireStoredOnce(company *deployment, eventIDs []uuid.UUID) {
	t := company.t
	require.GreaterOrEqual(t, len(eventIDs), *minPunchCount)
	require.Equal(t, len(eventIDs), company.QueryInt(`SELECT count(*) FROM punch_events`))
	require.Equal(t, len(eventIDs), company.QueryInt(
		`SELECT count(DISTINCT device_event_id) FROM punch_events WHERE device_event_id = ANY($1) AND status = 'applied'`, eventIDs))
	require.Equal(t, len(eventIDs)/2, company.QueryInt(`SELECT count(*) FROM time_entries`))
	require.Equal(t, len(eventIDs)/2, company.QueryInt(
		`SELECT count(*) FROM time_entries WHERE state = 'closed' AND worked_minutes = $1`, int(punchInterval.Minutes())))
	require.Zero(t, company.QueryInt(`SELECT count(*) FROM (
		SELECT start_at < lag(end_at) OVER (PARTITION BY member_id ORDER BY start_at) AS is_overlapping FROM time_entries
	) AS entries WHERE is_overlapping`))
}

// startDevices sends entryCount shifts from each device, and closes acknowledgedBatches when all devices have stopped.
func (l *punchLoad) startDevices(company *deployment, entryCount int) (wait func() error) {
	site := company.CreateSite("Depot")
	group, ctx := errgroup.WithContext(company.t.Context())
	for deviceIndex := range deviceCount {
		token, random := company.CreateStaff().Token, rand.New(rand.NewPCG(uint64(deviceIndex), 0))
		group.Go(func() error {
			for punches := createPunches(site.ID, entryCount); len(punches) > 0; {
				batchSize := min(1+random.IntN(maxBatchSize), len(punches))
				if err := l.sendUntilAcknowledged(ctx, token, punches[:batchSize]); err != nil {
					return err
				}
				l.acknowledgedBatches <- punches[:batchSize]
				punches = punches[batchSize:]
			}
			return nil
		})
	}
	go func() {
		_ = group.Wait() // The caller reads the error from wait.
		close(l.acknowledgedBatches)
	}()
	return group.Wait
}

// createPunches returns the `in` and `out` punches of entryCount shifts that end before now.
func createPunches(siteID uuid.UUID, entryCount int) []api.Punch {
	punches := make([]api.Punch, 2*entryCount)
	firstAt := time.Now().Truncate(time.Minute).Add(-time.Duration(len(punches)) * punchInterval)
	for index := range punches {
		punches[index] = api.Punch{
			DeviceEventID: uuid.New(), Kind: api.PunchKindIn, Trigger: api.PunchTriggerManual, SiteID: &siteID,
			At: firstAt.Add(time.Duration(index) * punchInterval),
		}
		if index%2 == 1 {
			punches[index].Kind, punches[index].TargetEventID = api.PunchKindOut, &punches[index-1].DeviceEventID
		}
	}
	return punches
}

// sendUntilAcknowledged retries after a broken connection or a 503. Any other failure, such as a 401 or 500, is an error.
func (l *punchLoad) sendUntilAcknowledged(ctx context.Context, token string, punches []api.Punch) error {
	ctx, cancel := context.WithTimeout(ctx, batchTimeout)
	defer cancel()
	for ; ctx.Err() == nil; time.Sleep(retryDelay) {
		serverURL := l.serverURL.Load()
		if serverURL == nil {
			continue
		}
		switch status, body, err := postPunches(ctx, *serverURL, token, punches); {
		case err != nil:
			l.disconnectionCount.Add(1)
		case status == http.StatusServiceUnavailable:
			l.unavailableCount.Add(1)
		case status == http.StatusOK:
			return l.checkResults(body, len(punches))
		default:
			return fmt.Errorf("expected status 200 or 503, got %d: %s", status, body)
		}
	}
	return ctx.Err()
}

// checkResults requires that a batch was stored atomically: its results are all `applied` or all `duplicate`.
func (l *punchLoad) checkResults(body []byte, punchCount int) error {
	var reply api.PunchBatchResult
	if err := json.Unmarshal(body, &reply); err != nil || len(reply.Results) != punchCount {
		return fmt.Errorf("expected %d results, got %s", punchCount, body)
	}
	expectedStatus := api.PunchStatusApplied
	if reply.Results[0].Status == api.PunchStatusDuplicate {
		expectedStatus = api.PunchStatusDuplicate
		l.duplicateCount.Add(int64(punchCount))
	}
	if slices.ContainsFunc(reply.Results, func(result api.PunchResult) bool { return result.Status != expectedStatus }) {
		return fmt.Errorf("expected every result to be %s, got %s", expectedStatus, body)
	}
	return nil
}

func postPunches(ctx context.Context, serverURL, token string, punches []api.Punch) (status int, body []byte, err error) {
	encoded, err := json.Marshal(api.PunchBatch{DeviceID: "test-device", SentAt: time.Now(), Punches: punches})
	if err != nil {
		return 0, nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, serverURL+"/punches", bytes.NewReader(encoded))
	if err != nil {
		return 0, nil, err
	}
	request.Header.Set("Authorization", "Bearer "+token)
	request.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return 0, nil, err
	}
	defer response.Body.Close()
	body, err = io.ReadAll(response.Body)
	return response.StatusCode, body, err
}

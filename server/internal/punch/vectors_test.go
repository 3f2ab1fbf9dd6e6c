package punch_test

import (
	"encoding/json"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/servertest"
)

// projectionVector is one case of the file that also checks the app's projection of queued punches.
type projectionVector struct {
	Name                string
	Timezone            string
	UndoWindowMin       int
	MaxPaidBreakMinutes int
	SiteIDs             []uuid.UUID
	Punches             []api.Punch
	Now                 time.Time
	ExpectedEntries     []projectedEntry
}

// projectedEntry is the part of an entry that the app computes too.
type projectedEntry struct {
	DeviceEventID     uuid.UUID
	SiteID            *uuid.UUID
	Start             time.Time
	End               *time.Time
	WorkDate          calendar.Date
	State             string
	SyncState         string
	IsMissingClockOut bool
	Breaks            []struct {
		Start time.Time
		End   *time.Time
		Paid  bool
	}
	WorkedMinutes int
}

func TestProjectionVectorsInOneBatch(t *testing.T) {
	t.Parallel()
	checkVectors(t, maxBatchSize)
}

func TestProjectionVectorsOnePunchAtATime(t *testing.T) {
	t.Parallel()
	checkVectors(t, 1)
}

func checkVectors(t *testing.T, batchSize int) {
	t.Helper()
	content, err := os.ReadFile("testdata/projection_vectors.json")
	require.NoError(t, err)
	var vectors []projectionVector
	require.NoError(t, json.Unmarshal(content, &vectors))
	server := servertest.New(t)

	for _, vector := range vectors {
		applySettings(server, vector)
		device := &testDevice{t: t, server: server, Member: server.CreateStaff()}

		for punches := range slices.Chunk(vector.Punches, batchSize) {
			device.sendPunches(punches...)
		}

		var actual struct{ Items []projectedEntry }
		require.NoError(t, json.Unmarshal(device.Get(entriesPath).Body, &actual))
		assert.Equal(t, vector.ExpectedEntries, actual.Items, vector.Name)
	}
}

func applySettings(server *servertest.Server, vector projectionVector) {
	server.Clock.Set(vector.Now)
	server.Exec(`UPDATE organizations SET timezone = $1, undo_window_min = $2, max_paid_break_minutes = $3`,
		vector.Timezone, vector.UndoWindowMin, vector.MaxPaidBreakMinutes)
	server.Exec(`INSERT INTO sites (id, org_id, name, lat, lng, radius_m, created_at)
		SELECT id, $2, id::text, 40.7, -74, 150, $3 FROM unnest($1::uuid[]) AS id ON CONFLICT DO NOTHING`,
		vector.SiteIDs, server.Org.ID, vector.Now)
}

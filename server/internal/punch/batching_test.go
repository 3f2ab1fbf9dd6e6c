package punch_test

import (
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/punch"
)

// A small batch reads only a part of the member's entries, so this test also proves that it reads all that the rules consult.
func TestRetriesAndBatchBoundariesNeverChangeEntries(t *testing.T) {
	t.Parallel()
	fixture := newTestDevice(t)
	server := fixture.server
	siteIDs := []uuid.UUID{fixture.depot.ID, server.CreateSite("Yard").ID}

	for seed := range uint64(25) {
		random := rand.New(rand.NewPCG(seed, 0))
		punches := punch.DecodePunches(punch.GenerateBytes(random, 40), server.ParseTime("2027-01-25 08:00"), siteIDs)
		server.Clock.Set(punches[len(punches)-1].At)
		oneBatchDevice, splitDevice := fixture.createColleague(), fixture.createColleague()

		oneBatchDevice.sendPunches(punches...)
		sendInRandomBatches(splitDevice, punches, random)

		require.Equal(t, removeIDs(oneBatchDevice.listEntries()), removeIDs(splitDevice.listEntries()), "seed %d", seed)
	}
}

// sendInRandomBatches sometimes sends punches again, as after a lost reply. It requires each reply to match the stored entries.
func sendInRandomBatches(device *testDevice, punches []api.Punch, random *rand.Rand) {
	for start := 0; start < len(punches); {
		end := min(start+1+random.IntN(3), len(punches))
		response := device.sendPunches(punches[start:end]...)
		require.Subset(device.t, device.listEntries(), response.Entries)
		if random.IntN(5) > 0 {
			start = end
		}
	}
}

// removeIDs returns entries in the order of their `in` punches, without the ids that differ between members.
func removeIDs(entries []api.TimeEntry) []api.TimeEntry {
	for index := range entries {
		entry := &entries[index]
		entry.ID, entry.MemberID = uuid.Nil, uuid.Nil
		for breakIndex := range entry.Breaks {
			entry.Breaks[breakIndex].TimeEntryID = uuid.Nil
		}
	}
	slices.SortFunc(entries, func(a, b api.TimeEntry) int { return slices.Compare(a.DeviceEventID[:], b.DeviceEventID[:]) })
	return entries
}

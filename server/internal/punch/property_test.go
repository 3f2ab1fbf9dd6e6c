package punch

import (
	"math/rand/v2"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/timeentry"
	"arrivo/internal/worktime"
)

// BytesPerPunch is the length of one punch in the input of DecodePunches.
const BytesPerPunch = 4

var (
	generatedKinds = []api.PunchKind{
		api.PunchKindIn, api.PunchKindIn, api.PunchKindOut, api.PunchKindOut,
		api.PunchKindBreakStart, api.PunchKindBreakEnd, api.PunchKindUndo, api.PunchKindUndo,
	}
	// generatedSteps are the times between punches. They lie on both sides of each limit of the rules, and some run backward.
	generatedSteps = []time.Duration{
		0, 0, 20 * time.Second, 20 * time.Second, time.Minute, 4 * time.Minute, 6 * time.Minute, 14 * time.Minute, 25 * time.Minute,
		time.Hour, 8 * time.Hour, 16 * time.Hour, 24 * time.Hour, -time.Minute, -30 * time.Minute, -9 * time.Hour, -30 * time.Hour,
	}
)

// DecodePunches maps any bytes to punches that start at start. Most target a recent punch of a suitable kind.
func DecodePunches(data []byte, start time.Time, siteIDs []uuid.UUID) []api.Punch {
	var punches []api.Punch
	for at := start; len(data) >= BytesPerPunch; data = data[BytesPerPunch:] {
		at = at.Add(generatedSteps[int(data[1])%len(generatedSteps)])
		punch := api.Punch{
			DeviceEventID: uuid.UUID{14: byte(len(punches) >> 8), 15: byte(len(punches))},
			Kind:          generatedKinds[int(data[0])%len(generatedKinds)],
			At:            at,
			Trigger:       api.PunchTriggerGeofence,
		}
		if data[2]%4 == 0 {
			punch.Trigger = api.PunchTriggerManual
		}
		if punch.Kind == api.PunchKindIn {
			punch.SiteID = &siteIDs[int(data[3])%len(siteIDs)]
		} else {
			punch.TargetEventID = chooseTarget(punches, punch.Kind, data[3])
		}
		punches = append(punches, punch)
	}
	return punches
}

func chooseTarget(earlier []api.Punch, kind api.PunchKind, choice byte) *uuid.UUID {
	// The last count skips every punch, which leaves no target.
	skipCount := []int{0, 0, 0, 0, 0, 1, 2, len(earlier)}[choice%8]
	for index := len(earlier) - 1; index >= 0; index-- {
		if earlier[index].Kind == api.PunchKindIn || (kind == api.PunchKindUndo && earlier[index].Kind == api.PunchKindOut) {
			if skipCount == 0 {
				return &earlier[index].DeviceEventID
			}
			skipCount--
		}
	}
	return nil
}

// GenerateBytes returns the input of DecodePunches for punchCount random punches.
func GenerateBytes(random *rand.Rand, punchCount int) []byte {
	data := make([]byte, punchCount*BytesPerPunch)
	for index := range data {
		data[index] = byte(random.Uint32())
	}
	return data
}

func TestRandomPunchesKeepInvariants(t *testing.T) {
	t.Parallel()
	for seed := range uint64(300) {
		checkInvariants(t, GenerateBytes(rand.New(rand.NewPCG(seed, 0)), 60))
	}
}

func FuzzDecideBatch(f *testing.F) {
	for seed := range uint64(5) {
		f.Add(GenerateBytes(rand.New(rand.NewPCG(seed, 1)), 20))
	}
	f.Fuzz(func(t *testing.T, data []byte) { checkInvariants(t, data[:min(len(data), 200*BytesPerPunch)]) })
}

func checkInvariants(t *testing.T, data []byte) {
	now, siteIDs := time.Date(2027, time.February, 1, 0, 0, 0, 0, time.UTC), []uuid.UUID{{1}, {2}}
	punches := DecodePunches(data, now.AddDate(0, 0, -3), siteIDs)
	request, err := newBatch(identity.Actor{}, api.PunchBatch{SentAt: now, Punches: punches}, now)
	require.NoError(t, err)
	state, err := newSnapshot(&storedRows{
		member: &db.LockPunchingMembersRow{Timezone: "America/New_York", UndoWindowMin: 10, MaxPaidBreakMinutes: 5},
		sites:  []db.ListSitesOfPunchesRow{{ID: siteIDs[0]}, {ID: siteIDs[1]}},
	})
	require.NoError(t, err)

	decided := decideBatch(request, state)

	require.Len(t, decided.newPunches, len(punches), "every punch is stored")
	punchMinutes := map[time.Time]bool{}
	for _, punch := range punches {
		punchMinutes[worktime.TruncateToMinute(punch.At)] = true
	}
	storedEntries := map[uuid.UUID]db.TimeEntry{}
	for _, write := range decided.entryWrites {
		storedEntries[write.ID] = write
		checkBoundaries(t, write, punchMinutes)
		checkNoOverlap(t, write, storedEntries)
	}
	for _, entry := range state.entries {
		require.Equal(t, *entry, storedEntries[entry.ID], "every change is written")
	}
	retried := decideBatch(request, state)
	require.Empty(t, retried.newPunches, "a retry stores no punch")
	require.Empty(t, retried.entryWrites, "a retry changes no entry")
}

func checkBoundaries(t *testing.T, entry db.TimeEntry, punchMinutes map[time.Time]bool) {
	boundaries := []*time.Time{&entry.StartAt}
	for _, entryBreak := range entry.Breaks {
		boundaries = append(boundaries, &entryBreak.Start, entryBreak.End)
	}
	boundaries = append(boundaries, entry.EndAt)
	for index, boundary := range boundaries[1:] {
		if previous := boundaries[index]; boundary != nil {
			require.True(t, previous != nil && !boundary.Before(*previous), "breaks lie in order inside their entry")
			require.True(t, punchMinutes[*boundary], "no time is invented")
		}
	}
	require.Equal(t, worktime.SumUnpaidMinutes(entry.Breaks), entry.UnpaidBreakMinutes)
	if entry.State == timeentry.StateClosed {
		require.LessOrEqual(t, entry.EndAt.Sub(entry.StartAt), timeentry.MaxDuration)
	}
}

func checkNoOverlap(t *testing.T, entry db.TimeEntry, storedEntries map[uuid.UUID]db.TimeEntry) {
	for _, other := range storedEntries {
		if other.ID != entry.ID && other.State == timeentry.StateClosed && entry.State == timeentry.StateClosed {
			overlapSeconds := min(entry.EndAt.Unix(), other.EndAt.Unix()) - max(entry.StartAt.Unix(), other.StartAt.Unix())
			require.LessOrEqual(t, overlapSeconds, int64(0), "closed entries never overlap")
		}
	}
}

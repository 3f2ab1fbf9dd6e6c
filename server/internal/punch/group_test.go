package punch_test

import (
	"math/rand/v2"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/identity"
	"arrivo/internal/punch"
	"arrivo/internal/servertest"
)

func (d *testDevice) newSubmission(punches ...api.Punch) punch.Submission {
	return punch.Submission{
		Actor: identity.Actor{OrgID: d.server.Org.ID, MemberID: d.ID},
		Body:  api.PunchBatch{DeviceID: "test-device", SentAt: d.server.Clock.Now(), Punches: punches},
	}
}

func commitGroup(t *testing.T, server *servertest.Server, submissions ...punch.Submission) []*api.PunchBatchResult {
	t.Helper()
	responses, err := punch.CommitGroup(t.Context(), server.Env, submissions...)
	require.NoError(t, err)
	return responses
}

// lockMember holds the member's lock on a connection outside the pool, until unlock is called.
func (d *testDevice) lockMember() (unlock func()) {
	d.t.Helper()
	connection, err := pgx.Connect(d.t.Context(), d.server.DatabaseURL)
	require.NoError(d.t, err)
	tx, err := connection.Begin(d.t.Context())
	require.NoError(d.t, err)
	_, err = tx.Exec(d.t.Context(), `SELECT FROM members WHERE id = $1 FOR NO KEY UPDATE`, d.ID)
	require.NoError(d.t, err)
	return func() { require.NoError(d.t, connection.Close(d.t.Context())) }
}

// The members use the same event ids, and differ in organization, time zone, schedule and time off.
func TestGroupingNeverChangesEntries(t *testing.T) {
	t.Parallel()
	const memberCount, punchCount, batchSize = 12, 40, 2
	first := newTestDevice(t)
	second := createDevice(t, first.server.CreateOrganization("Other Company"))
	first.server.Exec(`UPDATE organizations SET timezone = 'Asia/Tokyo', max_paid_break_minutes = 20 WHERE id = $1`, second.server.Org.ID)
	var groupedDevices, ungroupedDevices []*testDevice
	var punchesByMember [][]api.Punch
	for index := range memberCount {
		fixture := []*testDevice{first, second}[index%2]
		data := punch.GenerateBytes(rand.New(rand.NewPCG(uint64(index), 1)), punchCount)
		siteIDs := []uuid.UUID{fixture.depot.ID, fixture.server.CreateSite("Yard").ID}
		punchesByMember = append(punchesByMember, punch.DecodePunches(data, first.parseTime("2027-01-25 08:00"), siteIDs))
		groupedDevices = append(groupedDevices, fixture.createVariant(index))
		ungroupedDevices = append(ungroupedDevices, fixture.createVariant(index))
	}

	for start := 0; start < punchCount; start += batchSize {
		var submissions []punch.Submission
		for index, device := range groupedDevices {
			submissions = append(submissions, device.newSubmission(punchesByMember[index][start:start+batchSize]...))
		}
		for index, actual := range commitGroup(t, first.server, submissions...) {
			expected := ungroupedDevices[index].sendPunches(submissions[index].Body.Punches...)
			require.Equal(t, formatResults(expected), formatResults(*actual), "member %d, punch %d", index, start)
			require.Equal(t, removeIDs(expected.Entries), removeIDs(actual.Entries), "member %d, punch %d", index, start)
		}
	}

	for index, device := range ungroupedDevices {
		require.Equal(t, removeIDs(device.listEntries()), removeIDs(groupedDevices[index].listEntries()), "member %d", index)
	}
}

// createVariant returns a colleague whose schedule and time off depend on index.
func (d *testDevice) createVariant(index int) *testDevice {
	colleague := d.createColleague()
	colleague.CreateScheduleDay(time.Weekday(index%7), "06:00", "10:00", nil)
	if index%3 == 0 {
		colleague.CreateApprovedTimeOff("2027-01-25", "2027-01-26")
	}
	return colleague
}

func TestGroupRejectsSiteOfAnotherOrganization(t *testing.T) {
	t.Parallel()
	owner := newTestDevice(t)
	otherOrganizationDevice := createDevice(t, owner.server.CreateOrganization("Other Company"))
	in := owner.newIn(manual, "08:00")

	responses := commitGroup(t, owner.server, owner.newSubmission(in), otherOrganizationDevice.newSubmission(in))

	assert.Equal(t, []string{"applied"}, formatResults(*responses[0]))
	assert.Equal(t, []string{"rejected unknown_site"}, formatResults(*responses[1]))
}

func TestGroupSkipsLockedMember(t *testing.T) {
	t.Parallel()
	locked := newTestDevice(t)
	colleague := locked.createColleague()
	defer locked.lockMember()()
	in := locked.newIn(manual, "08:00")

	responses := commitGroup(t, locked.server, locked.newSubmission(in), colleague.newSubmission(in))

	assert.Nil(t, responses[0])
	assert.Empty(t, locked.listEntries())
	assert.Equal(t, colleague.listEntries(), responses[1].Entries)
}

func TestGroupSkipsSecondBatchOfMember(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)

	responses := commitGroup(t, device.server,
		device.newSubmission(device.newIn(manual, "08:00")), device.newSubmission(device.newIn(manual, "08:01")))

	assert.Nil(t, responses[1])
	assert.Equal(t, 1, device.server.QueryInt(`SELECT count(*) FROM punch_events`))
}

func TestGroupClearsOnlyTheConfirmationOfChangedHours(t *testing.T) {
	t.Parallel()
	late := newTestDevice(t)
	colleague := late.createColleague()
	confirmPreviousPeriod(late)
	confirmPreviousPeriod(colleague)
	currentIn, lateIn := late.newIn(manual, "08:00"), late.newIn(manual, "2027-01-30 08:00")

	commitGroup(t, late.server,
		colleague.newSubmission(currentIn, late.newOut(manual, "16:00", currentIn)),
		late.newSubmission(lateIn, late.newOut(manual, "2027-01-30 10:00", lateIn)))

	assert.Equal(t, 0, late.server.QueryInt(`SELECT count(*) FROM period_confirmations WHERE member_id = $1`, late.ID))
	assert.Equal(t, 1, late.server.QueryInt(`SELECT count(*) FROM period_confirmations WHERE member_id = $1`, colleague.ID))
}

func TestBatchOfLockedMemberAppliesAfterTheLockIsReleased(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	unlock := device.lockMember()
	responses := make(chan servertest.Response, 1)
	go func() { responses <- device.postPunches(device.server.Clock.Now(), device.newIn(manual, "08:00")) }()
	device.server.WaitUntil(func() bool {
		return device.server.QueryInt(`SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`) == 1
	})

	unlock()

	assert.Equal(t, []string{"applied"}, formatResults(servertest.RequireJSON[api.PunchBatchResult](t, <-responses)))
}

func TestBatchOfFailedGroupAppliesSeparately(t *testing.T) {
	t.Parallel()
	device := newTestDevice(t)
	device.server.Exec(`CREATE SEQUENCE attempt_number`)
	device.server.Exec(`ALTER TABLE punch_events ADD CONSTRAINT first_attempt_fails CHECK (nextval('attempt_number') > 1)`)

	response := device.sendPunches(device.newIn(manual, "08:00"))

	assert.Equal(t, []string{"applied"}, formatResults(response))
}

package live

import (
	"encoding/json"
	"maps"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/identity"
)

const maxNotifyPayloadBytes = 7999

func TestEveryResourceOfTheContractHasAnAudience(t *testing.T) {
	t.Parallel()
	spec, err := api.GetSpec()
	require.NoError(t, err)

	var contractResources []api.Resource
	for _, name := range spec.Components.Schemas["Resource"].Value.Enum {
		contractResources = append(contractResources, api.Resource(name.(string)))
	}

	require.ElementsMatch(t, contractResources, allResources)
}

func createLargestBatch() *batch {
	changes := newBatch(uuid.New())
	for range 5000 {
		changes.addChange(Change{MemberID: uuid.New(), IsForManagers: true, IsForEveryone: true, Resources: allResources})
	}
	return changes
}

func TestPayloadsStayWithinTheNotifyLimit(t *testing.T) {
	t.Parallel()
	payloads, err := createLargestBatch().encodePayloads()

	require.NoError(t, err)
	for _, payload := range payloads {
		require.LessOrEqual(t, len(payload), maxNotifyPayloadBytes)
	}
}

func TestSplitPayloadsHoldEveryMember(t *testing.T) {
	t.Parallel()
	changes := createLargestBatch()

	payloads, err := changes.encodePayloads()

	require.NoError(t, err)
	actualMembers := map[uuid.UUID][]api.Resource{}
	for _, payload := range payloads {
		var part batch
		require.NoError(t, json.Unmarshal([]byte(payload), &part))
		maps.Copy(actualMembers, part.Members)
	}
	require.Equal(t, changes.Members, actualMembers)
}

func TestRepeatedChangesCoalesceIntoOnePayload(t *testing.T) {
	t.Parallel()
	publisher, orgID := NewPublisher(nil, nil), uuid.New()

	for range 1000 {
		publisher.Publish([]Change{{OrgID: orgID, IsForManagers: true, Resources: []api.Resource{api.ResourceOnsite}}})
	}

	require.Equal(t, []string{`{"orgId":"` + orgID.String() + `","managers":["onsite"]}`}, publisher.takePayloads(t.Context()))
}

func TestSubscriberThatNeverReadsBlocksNoDispatch(t *testing.T) {
	t.Parallel()
	subscriptions, orgID := newRegistry(), uuid.New()
	stalled, err := subscriptions.subscribe(identity.Actor{OrgID: orgID, MemberID: uuid.New(), IsManager: true})
	require.NoError(t, err)

	for range 10_000 {
		subscriptions.dispatchBatch(batch{OrgID: orgID, Everyone: []api.Resource{api.ResourceSites}})
	}

	require.ElementsMatch(t, allResources, stalled.takePending())
}

func TestChangeForAllManagersKeepsPersonalResources(t *testing.T) {
	t.Parallel()
	changes := newBatch(uuid.New())

	changes.addChange(Change{IsForManagers: true, Resources: []api.Resource{api.ResourceNotifications}})

	require.Equal(t, []api.Resource{api.ResourceNotifications}, changes.Managers)
}

package live

import (
	"encoding/json"
	"maps"
	"slices"

	"github.com/google/uuid"

	"arrivo/internal/api"
)

// maxMembersPerPayload keeps a payload that names every resource for every member under NOTIFY's limit of 8,000 bytes.
const maxMembersPerPayload = 40

// batch is the union of one organization's changes, by audience. Its JSON form is the NOTIFY payload.
type batch struct {
	OrgID    uuid.UUID                    `json:"orgId"`
	Everyone []api.Resource               `json:"everyone,omitempty"`
	Managers []api.Resource               `json:"managers,omitempty"`
	Members  map[uuid.UUID][]api.Resource `json:"members,omitempty"`
}

func newBatch(orgID uuid.UUID) *batch {
	return &batch{OrgID: orgID, Members: map[uuid.UUID][]api.Resource{}}
}

func (b *batch) addChange(change Change) {
	if change.IsForEveryone {
		b.Everyone = addResources(b.Everyone, change.Resources, nil)
	}
	if change.IsForManagers {
		// In a change that names a member, the personal resources are that member's. Otherwise they are each manager's own.
		var excluded []api.Resource
		if change.MemberID != uuid.Nil {
			excluded = personalResources
		}
		b.Managers = addResources(b.Managers, change.Resources, excluded)
	}
	if change.MemberID != uuid.Nil {
		b.Members[change.MemberID] = addResources(b.Members[change.MemberID], change.Resources, nil)
	}
}

// encodePayloads splits the batch into NOTIFY payloads. Only the first holds the organization-wide audiences.
func (b *batch) encodePayloads() ([]string, error) {
	parts := []*batch{newBatch(b.OrgID)}
	parts[0].Everyone, parts[0].Managers = b.Everyone, b.Managers
	for index, memberID := range slices.Collect(maps.Keys(b.Members)) {
		partIndex := index / maxMembersPerPayload
		if partIndex == len(parts) {
			parts = append(parts, newBatch(b.OrgID))
		}
		parts[partIndex].Members[memberID] = b.Members[memberID]
	}
	payloads := make([]string, len(parts))
	for index, part := range parts {
		payload, err := json.Marshal(part)
		if err != nil {
			return nil, err
		}
		payloads[index] = string(payload)
	}
	return payloads, nil
}

// Package live tells connected apps which resources have changed.
package live

import (
	"context"

	"github.com/google/uuid"

	"arrivo/internal/api"
)

// Change names resources that some of an organization's members should refetch.
type Change struct {
	OrgID uuid.UUID
	// The audience is the union of these three.
	MemberID      uuid.UUID
	IsForManagers bool
	IsForEveryone bool

	Resources []api.Resource
}

type changesKey struct{}

// CollectChanges runs work, which is one request or job, and returns the changes that it recorded.
// Publishing them afterwards keeps NOTIFY out of the transaction. A rolled-back change only costs a refetch.
func CollectChanges(ctx context.Context, work func(context.Context)) []Change {
	var changes []Change
	work(context.WithValue(ctx, changesKey{}, &changes))
	return changes
}

// RecordMemberChange notifies memberID and the organization's managers.
func RecordMemberChange(ctx context.Context, orgID, memberID uuid.UUID, resources ...api.Resource) {
	RecordChanges(ctx, Change{OrgID: orgID, MemberID: memberID, IsForManagers: true, Resources: resources})
}

// RecordPrivateChange notifies memberID only.
func RecordPrivateChange(ctx context.Context, orgID, memberID uuid.UUID, resources ...api.Resource) {
	RecordChanges(ctx, Change{OrgID: orgID, MemberID: memberID, Resources: resources})
}

// RecordManagerChange notifies the organization's managers.
func RecordManagerChange(ctx context.Context, orgID uuid.UUID, resources ...api.Resource) {
	RecordChanges(ctx, Change{OrgID: orgID, IsForManagers: true, Resources: resources})
}

// RecordOrganizationChange notifies every member of the organization.
func RecordOrganizationChange(ctx context.Context, orgID uuid.UUID, resources ...api.Resource) {
	RecordChanges(ctx, Change{OrgID: orgID, IsForEveryone: true, Resources: resources})
}

// RecordChanges adds changes to those of the request or job. It does nothing outside CollectChanges, as in a command.
func RecordChanges(ctx context.Context, changes ...Change) {
	if collected, ok := ctx.Value(changesKey{}).(*[]Change); ok {
		*collected = append(*collected, changes...)
	}
}

package live

import (
	"slices"

	"arrivo/internal/api"
)

var (
	// personalResources describe the caller, so a change to another member's is of no use to a manager.
	personalResources = []api.Resource{api.ResourceMe, api.ResourceShiftState, api.ResourceNotifications}
	sharedResources   = []api.Resource{
		api.ResourceEntries, api.ResourceHours, api.ResourceRequests, api.ResourceSites, api.ResourceSchedule,
	}
	// managerResources are never named to staff.
	managerResources = []api.Resource{api.ResourceOnsite, api.ResourceMembers, api.ResourcePayroll}
	allResources     = slices.Concat(personalResources, sharedResources, managerResources)
)

// addResources returns set with those of additions that it lacks and excluded does not hold.
func addResources(set, additions, excluded []api.Resource) []api.Resource {
	for _, resource := range additions {
		if !slices.Contains(set, resource) && !slices.Contains(excluded, resource) {
			set = append(set, resource)
		}
	}
	return set
}

package contracttest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"arrivo/internal/servertest"
)

// allowed stands for any 2xx status.
const allowed = http.StatusOK

// accessRule holds the status that each caller gets. owner is the staff member whose records the request names, colleague
// is another staff member, removedAdmin holds a token from before the removal, and foreignAdmin has another organization.
type accessRule struct {
	anonymous, owner, colleague, manager, admin, removedAdmin, foreignAdmin int
}

// The `any` rules belong to operations that name no record, and so act on the caller's own account or organization.
var (
	everyone       = accessRule{allowed, allowed, allowed, allowed, allowed, allowed, allowed}
	anyMember      = accessRule{401, allowed, allowed, allowed, allowed, 401, allowed}
	anyManager     = accessRule{401, 403, 403, allowed, allowed, 401, allowed}
	anyAdmin       = accessRule{401, 403, 403, 403, allowed, 401, allowed}
	ownerOnly      = accessRule{401, allowed, 404, 404, 404, 401, 404}
	requesterOnly  = accessRule{401, allowed, 403, 403, 403, 401, 404}
	ownerOrManager = accessRule{401, allowed, 403, allowed, allowed, 401, 404}
	managerOfOwner = accessRule{401, 403, 403, allowed, allowed, 401, 404}
)

type caller struct {
	name           string
	expectedStatus int
	createClient   func(f *fixture) *servertest.Client
	// isUnrelated is set for a caller who must learn nothing of the owner.
	isUnrelated bool
}

func (r accessRule) listCallers() []caller {
	return []caller{
		{"anonymous", r.anonymous, func(f *fixture) *servertest.Client { return f.NewClient("") }, true},
		{"colleague", r.colleague, func(f *fixture) *servertest.Client { return f.CreateStaff().Client }, true},
		{"removed admin", r.removedAdmin, createRemovedAdmin, true},
		{"foreign admin", r.foreignAdmin, createForeignAdmin, true},
		{"owner", r.owner, func(f *fixture) *servertest.Client { return f.owner.Client }, false},
		{"manager", r.manager, func(f *fixture) *servertest.Client { return f.CreateManager().Client }, false},
		{"admin", r.admin, func(f *fixture) *servertest.Client { return f.CreateAdmin().Client }, false},
	}
}

func createRemovedAdmin(f *fixture) *servertest.Client {
	removed := f.CreateAdmin()
	f.admin.RemoveMember(removed)
	return removed.Client
}

func createForeignAdmin(f *fixture) *servertest.Client {
	other := f.CreateOrganization("Other Company")
	other.CreateAdmin() // The last admin could not delete their account.
	return other.CreateAdmin().Client
}

func TestEveryOperationAnswersEveryCallerByItsAccessRule(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	for _, target := range listOperations(t) {
		var (
			f     *fixture
			input request
		)
		for _, sender := range target.access.listCallers() {
			if f == nil {
				f = newFixture(t, server)
				input = target.buildRequest(f)
			}

			response := target.sendRequest(t, sender.createClient(f), input)

			actualStatus := response.Status
			if actualStatus < http.StatusMultipleChoices {
				actualStatus = allowed
			}
			assert.Equal(t, sender.expectedStatus, actualStatus, "%s as %s: %s", target.OperationID, sender.name, response.Body)
			if sender.isUnrelated && actualStatus == allowed && target.access != everyone {
				// The owner's email holds their id too.
				assert.NotContains(t, string(response.Body), f.owner.ID.String(), "%s as %s", target.OperationID, sender.name)
			}
			if target.hasWritten(response) {
				f = nil
			}
		}
	}
}

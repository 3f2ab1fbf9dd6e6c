package timeoff_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

func patchDates(manager *servertest.Member, id uuid.UUID, startDate, endDate string) servertest.Response {
	return manager.Patch("/time-off/"+id.String(), map[string]string{"startDate": startDate, "endDate": endDate})
}

func postCancellation(manager *servertest.Member, id uuid.UUID) servertest.Response {
	return manager.Post("/time-off/"+id.String()+"/cancellation", api.TimeOffCancellationInput{Note: new("Inventory week")})
}

func TestShortenKeepsFirstApprovedDates(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	id, manager := server.CreateStaff().CreateApprovedTimeOff("2027-02-08", "2027-02-12"), server.CreateManager()
	patchDates(manager, id, "2027-02-08", "2027-02-11")

	shortened := servertest.RequireJSON[api.TimeOffRequest](t, patchDates(manager, id, "2027-02-09", "2027-02-10"))

	require.Equal(t, api.RequestStateApproved, shortened.State)
	require.Equal(t, []string{"2027-02-09", "2027-02-10"}, []string{shortened.StartDate.String(), shortened.EndDate.String()})
	require.Equal(t, "2027-02-08", shortened.Change.OriginalStartDate.String())
	require.Equal(t, "2027-02-12", shortened.Change.OriginalEndDate.String())
}

func TestShortenRetryNotifiesOnce(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	staff, manager := server.CreateStaff(), server.CreateManager()
	id := staff.CreateApprovedTimeOff("2027-02-08", "2027-02-12")

	patchDates(manager, id, "2027-02-08", "2027-02-10")
	servertest.RequireStatus(t, patchDates(manager, id, "2027-02-08", "2027-02-10"), http.StatusOK)

	require.Len(t, staff.GetInbox().Items, 1)
}

func TestShortenRejectsDatesOutsideApproval(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	id, manager := server.CreateStaff().CreateApprovedTimeOff("2027-02-08", "2027-02-12"), server.CreateManager()

	servertest.RequireFieldError(t, patchDates(manager, id, "2027-02-07", "2027-02-10"), "startDate")
	servertest.RequireFieldError(t, patchDates(manager, id, "2027-02-09", "2027-02-13"), "endDate")
	servertest.RequireFieldError(t, patchDates(manager, id, "2027-02-11", "2027-02-09"), "endDate")
}

func TestCancelWithdrawsAndNotifiesMember(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	staff, manager := server.CreateStaff(), server.CreateManager()

	response := postCancellation(manager, staff.CreateApprovedTimeOff("2027-01-28", "2027-02-12"))

	require.Equal(t, api.RequestStateWithdrawn, servertest.RequireJSON[api.TimeOffRequest](t, response).State)
	subject := staff.GetInbox().Items[0].Subject
	require.True(t, *subject.IsCancelled)
	require.Equal(t, "Inventory week", *subject.Note)
}

func TestCancelRequiresApprovedState(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)

	response := postCancellation(server.CreateManager(), server.CreateStaff().RequestTimeOff("2027-02-08", "2027-02-12"))

	servertest.RequireProblem(t, response, http.StatusConflict, "time_off_not_approved")
}

func TestCancelRejectsOwnTimeOffWhileAnotherManagerExists(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	manager := server.CreateManager()
	server.CreateManager()

	response := postCancellation(manager, manager.CreateApprovedTimeOff("2027-01-28", "2027-02-12"))

	servertest.RequireProblem(t, response, http.StatusForbidden, "self_approval")
}

func TestCancelHidesOtherOrganization(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	id := server.CreateStaff().CreateApprovedTimeOff("2027-02-08", "2027-02-12")

	response := postCancellation(server.CreateOrganization("Other").CreateManager(), id)

	servertest.RequireProblem(t, response, http.StatusNotFound, "not_found")
}

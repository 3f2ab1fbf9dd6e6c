package approval_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

func listActiveIDs(t *testing.T, member *servertest.Member) (ids []uuid.UUID) {
	t.Helper()
	for _, item := range servertest.RequireJSON[requestPage[requestItem]](t, member.Get("/requests/active")).Items {
		ids = append(ids, item.ID)
	}
	return ids
}

func TestActiveListHoldsOwnPendingRequestsNewestFirst(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	staff := server.CreateStaff()
	ids := requestEachKind(t, server, staff)
	server.CreateStaff().RequestSite("Yard")

	server.CreateManager().PostDecision(ids[1], api.DecisionReject)

	require.Equal(t, []uuid.UUID{ids[2], ids[0]}, listActiveIDs(t, staff))
}

func TestActiveListHoldsApprovedTimeOffThroughItsLastDay(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	staff := server.CreateStaff()
	staff.CreateApprovedTimeOff("2027-02-01", "2027-02-02")
	endsTodayID := staff.CreateApprovedTimeOff("2027-02-03", "2027-02-04")

	server.SetTime("2027-02-04 23:30")

	require.Equal(t, []uuid.UUID{endsTodayID}, listActiveIDs(t, staff))
}

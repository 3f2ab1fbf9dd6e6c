package timesheet_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

func TestConcurrentApprovalNeverLeavesAStaleConfirmation(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	server.SetTime("2027-02-14 18:00")
	manager := server.CreateManager()
	for range 10 {
		staff := server.CreateStaff()
		correction := api.CorrectionInput{
			ID: uuid.New(), ProposedStart: server.ParseTime("2027-02-10 08:00"), ProposedEnd: server.ParseTime("2027-02-10 10:00"), Reason: "Missing shift",
		}
		servertest.RequireStatus(t, staff.Post("/corrections", correction), http.StatusCreated)

		responses := servertest.SendConcurrently(2, func(index int) servertest.Response {
			if index == 0 {
				return staff.PostConfirmation("2027-02-01", 0)
			}
			return manager.PostDecision(correction.ID, api.DecisionApprove)
		})

		// The confirmation meets either the pending correction or the new total.
		servertest.RequireStatus(t, responses[0], http.StatusConflict)
		hours := staff.GetHours(api.HoursRangePeriod, "2027-02-01")
		require.Equal(t, 120, hours.TotalMinutes)
		require.Nil(t, hours.Confirmation)
	}
}

package timesheet_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
	"arrivo/internal/timesheet"
)

// startOnLastDay returns a member with 40 h in the period from 2027-02-01, at noon on its last day.
func startOnLastDay(t *testing.T) (*servertest.Server, *servertest.Member) {
	t.Helper()
	server := servertest.New(t)
	server.SetTime("2027-02-14 12:00")
	staff := server.CreateStaff()
	staff.CreateDailyEntries("2027-02-01", 8, 8, 8, 8, 8)
	return server, staff
}

func postOfflineShift(server *servertest.Server, staff *servertest.Member, start, end string) servertest.Response {
	clockInID := uuid.New()
	return staff.Post("/punches", map[string]any{"deviceId": "test-device", "sentAt": server.Clock.Now(), "punches": []map[string]any{
		{"deviceEventId": clockInID, "kind": "in", "trigger": "manual", "at": server.ParseTime(start)},
		{"deviceEventId": uuid.New(), "kind": "out", "trigger": "manual", "at": server.ParseTime(end), "targetEventId": clockInID},
	}})
}

func TestConfirmationAppearsInHours(t *testing.T) {
	t.Parallel()
	_, staff := startOnLastDay(t)

	confirmation := servertest.RequireJSON[api.PeriodConfirmation](t, staff.PostConfirmation("2027-02-01", 2400))

	require.Equal(t, "2027-02-14", confirmation.PeriodEnd.String())
	require.Equal(t, &confirmation, staff.GetHours(period, "2027-02-01").Confirmation)
}

func TestRepeatedConfirmationReturnsTheFirst(t *testing.T) {
	t.Parallel()
	server, staff := startOnLastDay(t)
	expected := servertest.RequireJSON[api.PeriodConfirmation](t, staff.PostConfirmation("2027-02-01", 2400))
	server.SetTime("2027-02-15 09:00")

	require.Equal(t, expected, servertest.RequireJSON[api.PeriodConfirmation](t, staff.PostConfirmation("2027-02-01", 2400)))
}

func TestConfirmationRejectsADifferentTotal(t *testing.T) {
	t.Parallel()
	_, staff := startOnLastDay(t)

	actual := servertest.RequireProblem(t, staff.PostConfirmation("2027-02-01", 2280), http.StatusConflict, "total_mismatch")

	require.EqualValues(t, 2400, actual.AdditionalProperties["totalMinutes"])
}

func TestConfirmationRejectsADateInsideAPeriod(t *testing.T) {
	t.Parallel()
	_, staff := startOnLastDay(t)

	servertest.RequireFieldError(t, staff.PostConfirmation("2027-02-02", 2400), "periodStart")
}

func TestConfirmationIsBlocked(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		arrange  func(*servertest.Server, *servertest.Member)
		expected api.ConfirmBlockReason
	}{
		"before the last day": {
			func(server *servertest.Server, _ *servertest.Member) { server.SetTime("2027-02-13 23:59") },
			api.ConfirmBlockReasonPeriodNotEnded,
		},
		"by an open entry": {
			func(_ *servertest.Server, staff *servertest.Member) { staff.CreateOpenEntry("2027-02-14 08:00") },
			api.ConfirmBlockReasonOpenEntry,
		},
		"by a missing clock-out": {
			func(_ *servertest.Server, staff *servertest.Member) { staff.CreateOpenEntry("2027-02-10 08:00") },
			api.ConfirmBlockReasonMissingClockOut,
		},
		"by a pending missing shift": {
			func(_ *servertest.Server, staff *servertest.Member) {
				staff.CreatePendingCorrection(nil, "2027-02-10 08:00")
			},
			api.ConfirmBlockReasonPendingCorrection,
		},
		"by a pending correction that moves an entry out of the period": {
			func(_ *servertest.Server, staff *servertest.Member) {
				staff.CreatePendingCorrection(new(staff.CreateEntry("2027-02-10 08:00", "2027-02-10 09:00")), "2027-01-31 08:00")
			},
			api.ConfirmBlockReasonPendingCorrection,
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, staff := startOnLastDay(t)
			testCase.arrange(server, staff)

			hours := staff.GetHours(period, "2027-02-01")

			require.Equal(t, &testCase.expected, hours.ConfirmBlockReason)
			servertest.RequireProblem(t, staff.PostConfirmation("2027-02-01", hours.TotalMinutes), http.StatusConflict, string(testCase.expected))
		})
	}
}

func TestOpenEntryInTheNextPeriodDoesNotBlockConfirmation(t *testing.T) {
	t.Parallel()
	server, staff := startOnLastDay(t)
	server.SetTime("2027-02-15 09:00")
	staff.CreateOpenEntry("2027-02-15 08:00")

	servertest.RequireStatus(t, staff.PostConfirmation("2027-02-01", 2400), http.StatusOK)
}

func TestLateShiftClearsTheConfirmationAndNotifiesTheMember(t *testing.T) {
	t.Parallel()
	server, staff := startOnLastDay(t)
	servertest.RequireStatus(t, staff.PostConfirmation("2027-02-01", 2400), http.StatusOK)

	servertest.RequireStatus(t, postOfflineShift(server, staff, "2027-02-10 08:00", "2027-02-10 10:00"), http.StatusOK)

	require.Nil(t, staff.GetHours(period, "2027-02-01").Confirmation)
	require.Equal(t, 1, staff.CountNotices(api.NotificationKindReconfirm))
}

func TestShiftInAnotherPeriodKeepsTheConfirmation(t *testing.T) {
	t.Parallel()
	server, staff := startOnLastDay(t)
	servertest.RequireStatus(t, staff.PostConfirmation("2027-02-01", 2400), http.StatusOK)
	server.SetTime("2027-02-15 12:00")

	servertest.RequireStatus(t, postOfflineShift(server, staff, "2027-02-15 08:00", "2027-02-15 10:00"), http.StatusOK)

	require.NotNil(t, staff.GetHours(period, "2027-02-01").Confirmation)
}

func TestConcurrentShiftNeverLeavesAStaleConfirmation(t *testing.T) {
	t.Parallel()
	server, _ := startOnLastDay(t)
	for range 10 {
		staff := server.CreateStaff()

		var group sync.WaitGroup
		group.Go(func() { staff.PostConfirmation("2027-02-01", 0) })
		group.Go(func() { postOfflineShift(server, staff, "2027-02-10 08:00", "2027-02-10 10:00") })
		group.Wait()

		hours := staff.GetHours(period, "2027-02-01")
		require.Equal(t, 120, hours.TotalMinutes)
		require.Nil(t, hours.Confirmation)
	}
}

func TestRolloverJobRemindsOnlyUnconfirmedMembersWithHours(t *testing.T) {
	t.Parallel()
	server, unconfirmed := startOnLastDay(t)
	confirmed, withoutHours := server.CreateStaff(), server.CreateStaff()
	confirmed.CreateDailyEntries("2027-02-01", 8)
	servertest.RequireStatus(t, confirmed.PostConfirmation("2027-02-01", 480), http.StatusOK)
	server.SetTime("2027-02-15 08:00")

	server.StartJobs()

	server.WaitUntil(func() bool { return unconfirmed.CountNotices(api.NotificationKindConfirmReminder) == 1 })
	require.Zero(t, confirmed.CountNotices(api.NotificationKindConfirmReminder))
	require.Zero(t, withoutHours.CountNotices(api.NotificationKindConfirmReminder))
}

func TestRolloverRemindsOnceFromTheMorningAfterThePeriod(t *testing.T) {
	t.Parallel()
	server, staff := startOnLastDay(t)

	var actualCounts []int
	for _, localTime := range []string{"2027-02-14 12:00", "2027-02-15 07:59", "2027-02-15 08:00", "2027-02-16 08:00"} {
		server.SetTime(localTime)
		require.NoError(t, timesheet.SendRolloverReminders(t.Context(), server.Env))
		actualCounts = append(actualCounts, staff.CountNotices(api.NotificationKindConfirmReminder))
	}

	require.Equal(t, []int{0, 0, 1, 1}, actualCounts)
}

package session_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
	"arrivo/internal/session"
)

func TestConcurrentRequestsGetTheirOwnSession(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	removed := s.CreateStaff()
	s.Exec(`UPDATE members SET status = 'removed'`)
	members := []*servertest.Member{s.CreateStaff(), removed, s.CreateManager(), s.CreateOrganization("Other Company").CreateAdmin()}

	responses := servertest.SendConcurrently(100, func(index int) servertest.Response { return members[index%len(members)].Get("/me") })

	for index, response := range responses {
		if sender := members[index%len(members)]; sender == removed {
			servertest.RequireStatus(t, response, http.StatusUnauthorized)
		} else {
			require.Equal(t, sender.ID, servertest.RequireJSON[api.Me](t, response).Member.ID)
		}
	}
}

func TestGroupedReadReturnsEachSessionAtItsIndex(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff, manager := s.CreateStaff(), s.CreateManager()
	staffSessionID, managerSessionID := listSessions(t, staff.Client)[0].ID, listSessions(t, manager.Client)[0].ID

	rows, err := session.ReadSessions(session.NewAuthenticator(s.Env), t.Context(),
		[]uuid.UUID{uuid.New(), managerSessionID, staffSessionID, managerSessionID})

	require.NoError(t, err)
	require.Nil(t, rows[0])
	require.Equal(t, []uuid.UUID{manager.ID, staff.ID, manager.ID}, []uuid.UUID{rows[1].MemberID, rows[2].MemberID, rows[3].MemberID})
}

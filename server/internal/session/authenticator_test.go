package session_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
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

package auth_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"arrivo/internal/servertest"
)

func requestCodes(s *servertest.Server, email string, requestCount int) {
	for range requestCount {
		s.RequestCode(email)
	}
}

func TestEmailLimitIsSharedByReplicas(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()
	requestCodes(s, staff.Email, 5)
	s.Clock.Advance(5 * time.Minute)

	response := s.StartReplica().PostCodeRequest(staff.Email)

	failure := servertest.RequireProblem(t, response, http.StatusTooManyRequests, "rate_limited")
	require.EqualValues(t, 600, failure.AdditionalProperties["retryAfterSeconds"])
}

func TestEmailLimitAllowsTwentyCodesPerDay(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()
	for range 4 {
		requestCodes(s, staff.Email, 5)
		s.Clock.Advance(15 * time.Minute)
	}

	servertest.RequireProblem(t, s.PostCodeRequest(staff.Email), http.StatusTooManyRequests, "rate_limited")
}

func TestSignInResetsEmailLimit(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()
	requestCodes(s, staff.Email, 4)

	s.SignIn(staff.Email)

	servertest.RequireStatus(t, s.PostCodeRequest(staff.Email), http.StatusNoContent)
}

func TestMailFailuresDoNotCountTowardEmailLimit(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()
	s.Mailbox.SetFailure(errors.New("connection refused"))
	for range 5 {
		s.PostCodeRequest(staff.Email)
	}

	s.Mailbox.SetFailure(nil)

	servertest.RequireStatus(t, s.PostCodeRequest(staff.Email), http.StatusNoContent)
}

func TestAddressLimitAllowsThousandRequestsIncludingUnknownEmails(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.PostCodeRequest("unknown@example.com")
	s.Exec(`UPDATE rate_limit_counters SET request_count = 999`)

	servertest.RequireStatus(t, s.PostCodeRequest("unknown@example.com"), http.StatusForbidden)
	servertest.RequireProblem(t, s.PostCodeRequest(s.CreateStaff().Email), http.StatusTooManyRequests, "rate_limited")
}

package auth_test

import (
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

func verifyCode(s *servertest.Server, email, code string) servertest.Response {
	return s.PostCodeVerification(api.SignInCodeVerification{Email: email, Code: code})
}

func getWrongCode(t *testing.T, code string) string {
	t.Helper()
	number, err := strconv.Atoi(code)
	require.NoError(t, err)
	return fmt.Sprintf("%06d", (number+1)%1_000_000)
}

func TestRequestCodeRejectsUnknownEmail(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	response := s.PostCodeRequest("unknown@example.com")

	servertest.RequireProblem(t, response, http.StatusForbidden, "no_active_invitation")
	require.Empty(t, s.Mailbox.ListSent())
}

func TestRequestCodeRejectsMalformedEmail(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	for _, email := range []string{"", "maya", "maya@example", "Maya <maya@example.com>", "a@example.com\r\nBcc: b@example.com"} {
		servertest.RequireFieldError(t, s.PostCodeRequest(email), "email")
	}
}

func TestRequestCodeStoresOnlyAHash(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)

	s.RequestCode(s.CreateStaff().Email)

	require.Equal(t, 1, s.QueryInt(`SELECT count(*) FROM sign_in_codes WHERE encode(code_hash, 'escape') LIKE '$2a$%'`))
	require.Zero(t, s.QueryInt(`SELECT count(*) FROM river_job`))
}

func TestRequestCodeUsesRequestedLanguage(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()

	s.NewClient("").Post("/auth/code/request", api.SignInCodeRequest{Email: staff.Email, Language: new(api.LanguageEs)})

	require.Equal(t, "Tu código de acceso a Arrivo", s.Mailbox.ListSentTo(staff.Email)[0].Subject)
}

func TestMailFailureKeepsPreviousCode(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()
	code := s.RequestCode(staff.Email)
	s.Mailbox.SetFailure(errors.New("connection refused"))

	servertest.RequireProblem(t, s.PostCodeRequest(staff.Email), http.StatusServiceUnavailable, "mail_unavailable")

	servertest.RequireStatus(t, verifyCode(s, staff.Email, code), http.StatusOK)
}

func TestNewCodeReplacesPreviousCode(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()
	previousCode := s.RequestCode(staff.Email)

	newCode := s.RequestCode(staff.Email)

	servertest.RequireProblem(t, verifyCode(s, staff.Email, previousCode), http.StatusBadRequest, "invalid_code")
	servertest.RequireStatus(t, verifyCode(s, staff.Email, newCode), http.StatusOK)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()
	code := s.RequestCode(staff.Email)

	s.Clock.Advance(10 * time.Minute)

	servertest.RequireProblem(t, verifyCode(s, staff.Email, code), http.StatusBadRequest, "code_expired")
}

func TestCodeIsAcceptedOnFifthAttempt(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()
	code := s.RequestCode(staff.Email)

	for _, expectedRemaining := range []int{4, 3, 2, 1} {
		failure := servertest.RequireProblem(t, verifyCode(s, staff.Email, getWrongCode(t, code)), http.StatusBadRequest, "invalid_code")
		require.EqualValues(t, expectedRemaining, failure.AdditionalProperties["remainingAttempts"])
	}

	servertest.RequireStatus(t, verifyCode(s, staff.Email, code), http.StatusOK)
}

func TestConcurrentWrongCodesExhaustExactlyFiveAttempts(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()
	code := s.RequestCode(staff.Email)
	wrongCode := getWrongCode(t, code)

	servertest.SendConcurrently(12, func(int) servertest.Response { return verifyCode(s, staff.Email, wrongCode) })

	require.Equal(t, 5, s.QueryInt(`SELECT attempt_count FROM sign_in_codes`))
	servertest.RequireProblem(t, verifyCode(s, staff.Email, code), http.StatusBadRequest, "code_expired")
}

func TestConcurrentVerificationsUseCodeOnce(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	staff := s.CreateStaff()
	code := s.RequestCode(staff.Email)

	responses := servertest.SendConcurrently(3, func(int) servertest.Response { return verifyCode(s, staff.Email, code) })

	require.Equal(t, 1, servertest.CountStatus(responses, http.StatusOK))
	require.Equal(t, 2, servertest.CountStatus(responses, http.StatusBadRequest))
}

func TestCleanupJobDeletesOnlyExpiredRows(t *testing.T) {
	t.Parallel()
	s := servertest.New(t)
	s.RequestCode(s.CreateStaff().Email)
	s.Clock.Advance(90 * 24 * time.Hour)
	staff := s.CreateStaff()

	s.StartJobs()

	s.WaitUntil(func() bool { return s.QueryInt(`SELECT count(*) FROM sessions`) == 1 })
	require.Zero(t, s.QueryInt(`SELECT (SELECT count(*) FROM sign_in_codes) + (SELECT count(*) FROM rate_limit_counters)`))
	servertest.RequireStatus(t, staff.Get("/me"), http.StatusOK)
}

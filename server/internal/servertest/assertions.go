package servertest

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
)

// RequireStatus fails the test unless response has expectedStatus.
func RequireStatus(t testing.TB, response Response, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status, "body: %s", response.Body)
}

// RequireJSON requires a 2xx response and returns its decoded body.
func RequireJSON[T any](t testing.TB, response Response) T {
	t.Helper()
	require.Less(t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
	return decodeBody[T](t, response)
}

// RequireProblem requires a problem response with that status and code, and returns it.
func RequireProblem(t testing.TB, response Response, expectedStatus int, expectedCode string) api.Problem {
	t.Helper()
	RequireStatus(t, response, expectedStatus)
	actual := decodeBody[api.Problem](t, response)
	require.Equal(t, expectedCode, actual.Code, "detail: %s", actual.Detail)
	return actual
}

// RequireFieldError requires a 400 whose first field error names expectedField.
func RequireFieldError(t testing.TB, response Response, expectedField string) {
	t.Helper()
	RequireStatus(t, response, http.StatusBadRequest)
	actual := decodeBody[api.Problem](t, response)
	require.NotNil(t, actual.Errors, "body: %s", response.Body)
	require.Equal(t, expectedField, (*actual.Errors)[0].Field, "body: %s", response.Body)
}

func decodeBody[T any](t testing.TB, response Response) T {
	t.Helper()
	var body T
	require.NoError(t, json.Unmarshal(response.Body, &body), "body: %s", response.Body)
	return body
}

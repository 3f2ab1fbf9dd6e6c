package contracttest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
	"arrivo/internal/servertest"
)

// maxProblemBytes shows that a refusal repeats neither a large input nor a schema.
const maxProblemBytes = 1000

func assertClientError(t *testing.T, response servertest.Response, label string) bool {
	t.Helper()
	isClientError := response.Status >= http.StatusBadRequest && response.Status < http.StatusInternalServerError
	return assert.True(t, isClientError, "%s: expected a 4xx, got %d: %.300s", label, response.Status, response.Body) &&
		assert.Less(t, len(response.Body), maxProblemBytes, "%s: %.300s", label, response.Body)
}

func decodeProblem(t *testing.T, response servertest.Response) (failure api.Problem) {
	require.NoError(t, json.Unmarshal(response.Body, &failure))
	return failure
}

func TestEveryFieldHasALimit(t *testing.T) {
	t.Parallel()
	for _, target := range listOperations(t) {
		for _, input := range target.listFields() {
			schema, label := input.schema, target.OperationID+" "+input.name
			switch {
			case schema.Type.Is("string"):
				assert.True(t, schema.MaxLength != nil || schema.Format != "" || schema.Pattern != "" || schema.Enum != nil, "%s needs maxLength", label)
			case schema.Type.Is("array"):
				assert.NotNil(t, schema.MaxItems, "%s needs maxItems", label)
			case schema.Type.Is("integer"):
				assert.True(t, schema.Min != nil && schema.Max != nil, "%s needs minimum and maximum", label)
			}
		}
	}
}

func TestInvalidValueIsRefusedWithItsFieldName(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	for _, target := range listOperations(t) {
		f := newFixture(t, server)
		validInput := target.buildRequest(f)
		for _, input := range target.listFields() {
			for _, value := range listInvalidValues(input) {
				label := fmt.Sprintf("%s %s = %s", target.OperationID, input.name, describeValue(value))

				response := target.sendRequest(t, f.getPermittedClient(target), validInput.replaceValue(input, value))

				if assertClientError(t, response, label) {
					fieldErrors := decodeProblem(t, response).Errors
					assert.True(t, fieldErrors != nil && (*fieldErrors)[0].Field == input.name, "%s: %s", label, response.Body)
				}
			}
		}
	}
}

func TestExtremeValueCausesNoServerError(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	for _, target := range listOperations(t) {
		f := newFixture(t, server)
		validInput := target.buildRequest(f)
		for _, input := range target.listFields() {
			for _, value := range listExtremeValues(input) {
				response := target.sendRequest(t, f.getPermittedClient(target), validInput.replaceValue(input, value))

				label := fmt.Sprintf("%s %s = %s", target.OperationID, input.name, describeValue(value))
				assert.Less(t, response.Status, http.StatusInternalServerError, label)
				if target.hasWritten(response) {
					assertDataIsReadable(t, f, label)
					f = newFixture(t, server)
					validInput = target.buildRequest(f)
				}
			}
		}
	}
}

// assertDataIsReadable catches a stored value that fails only when it is read back.
func assertDataIsReadable(t *testing.T, f *fixture, label string) {
	for _, path := range []string{"/me/export", "/me/shift-state", "/hours?range=period&date=" + workDate} {
		assert.Less(t, f.owner.Get(path).Status, http.StatusInternalServerError, "%s after %s", path, label)
	}
}

func TestHugeDateRangeIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	for _, target := range listOperations(t) {
		var dateFields []field
		for _, input := range target.listFields() {
			if input.schema.Format == "date" {
				dateFields = append(dateFields, input)
			}
		}
		// A member has at most 100 pending corrections, so their list needs no limit on its range.
		if len(dateFields) != 2 || target.OperationID == "listPendingCorrections" {
			continue
		}
		f := newFixture(t, server)
		validInput := target.buildRequest(f)
		for _, dates := range [][2]string{{"1970-01-01", "2199-12-31"}, {"2199-12-31", "1970-01-01"}} {
			input := validInput.replaceValue(dateFields[0], dates[0]).replaceValue(dateFields[1], dates[1])

			assertClientError(t, target.sendRequest(t, f.getPermittedClient(target), input), fmt.Sprint(target.OperationID, dates))
		}
	}
}

func TestMalformedBodyIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	for _, target := range listOperations(t) {
		if target.getBodySchema() == nil {
			continue
		}
		f := newFixture(t, server)
		validInput := target.buildRequest(f)
		for _, malformed := range listMalformedBodies(t, target, validInput) {
			label := fmt.Sprintf("%s with %s %.60q", target.OperationID, malformed.contentType, malformed.text)

			response := f.getPermittedClient(target).Send(
				target.method, target.buildURL(validInput.parameters), malformed.contentType, []byte(malformed.text))

			if assertClientError(t, response, label) {
				assert.Equal(t, malformed.expectedCode, decodeProblem(t, response).Code, "%s: %s", label, response.Body)
			}
		}
	}
}

type malformedBody struct{ contentType, text, expectedCode string }

func listMalformedBodies(t *testing.T, target operation, validInput request) []malformedBody {
	encoded, err := json.Marshal(validInput.body)
	require.NoError(t, err)
	valid := string(encoded)
	bodies := []malformedBody{
		{"", valid, "unsupported_media_type"},
		{"application/x-www-form-urlencoded", valid, "unsupported_media_type"},
		{jsonContentType, "", "malformed_json"},
		{jsonContentType, valid[:len(valid)-1], "malformed_json"},
		{jsonContentType, valid + valid, "malformed_json"},
		{jsonContentType, "\x00\xff", "malformed_json"},
		{jsonContentType, "null", "invalid_request"},
		{jsonContentType, "[" + valid + "]", "invalid_request"},
		{jsonContentType, strings.Repeat("[", 100_000), "body_too_deep"},
		{jsonContentType, strings.Repeat(`{"a":`, 50_000), "body_too_deep"},
		{jsonContentType, valid + strings.Repeat(" ", 512<<10), "body_too_large"},
	}
	for name := range target.getBodySchema().Properties {
		bodies = append(bodies,
			malformedBody{jsonContentType, fmt.Sprintf(`{%q:1,%[1]q:1}`, name), "ambiguous_property"},
			malformedBody{jsonContentType, fmt.Sprintf(`{%q:1}`, strings.ToUpper(name)), "ambiguous_property"})
	}
	return bodies
}

func TestMalformedUploadIsRefused(t *testing.T) {
	t.Parallel()
	const partHeader = "--x\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n"
	manager := servertest.New(t).CreateManager()
	for _, target := range listOperations(t) {
		if target.RequestBody == nil || target.getBodySchema() != nil {
			continue
		}
		for _, upload := range [][2]string{
			{jsonContentType, "{}"},
			{"multipart/form-data", partHeader},
			{"multipart/form-data; boundary=x", ""},
			{"multipart/form-data; boundary=x", partHeader + "email,name\n"},
			{"multipart/form-data; boundary=x", partHeader + "\x00\xff\x00\xfe\r\n--x--\r\n"},
			{"multipart/form-data; boundary=x", "--x\r\n" + strings.Repeat("a", 100_000) + "\r\n\r\n"},
		} {
			response := manager.Send(target.method, target.path, upload[0], []byte(upload[1]))

			assertClientError(t, response, fmt.Sprintf("%s with %.100q", target.OperationID, upload))
		}
	}
}

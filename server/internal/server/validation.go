package server

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"mime"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"

	"arrivo/internal/calendar"
	"arrivo/internal/problem"
)

const (
	jsonMediaType    = "application/json"
	maxJSONBodyBytes = 512 << 10
	// maxUploadBodyBytes leaves room for the multipart framing around a 5 MB file.
	maxUploadBodyBytes = 6 << 20
)

// schemaValidationOptions check each format with the parser that later binds it, whose own error would not name the field.
var schemaValidationOptions = []openapi3.SchemaValidationOption{
	openapi3.VisitAsRequest(),
	openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"uuid": newFormatValidator(uuid.Parse, "expected a UUID"),
		"date": newFormatValidator(calendar.ParseDate,
			fmt.Sprintf("expected YYYY-MM-DD in the years %d to %d", calendar.MinYear, calendar.MaxYear)),
		"date-time": newFormatValidator(parseInstant, "expected an RFC 3339 instant with an offset"),
	}),
}

func newFormatValidator[T any](parse func(string) (T, error), message string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		if _, err := parse(text); err != nil {
			return errors.New(message) // The parser's error repeats text, which can be as large as the body.
		}
		return nil
	})
}

func parseInstant(text string) (instant time.Time, err error) {
	err = instant.UnmarshalText([]byte(text))
	return instant, err
}

// validateRequest checks the parameters and body of r against the contract. An upload is left for its handler to stream.
func validateRequest(w http.ResponseWriter, r *http.Request, route *routers.Route) error {
	if err := validateParameters(r, route); err != nil {
		return err
	}
	requestBody := route.Operation.RequestBody
	switch {
	case requestBody == nil:
		return nil
	case requestBody.Value.Content.Get("multipart/form-data") != nil:
		r.Body = http.MaxBytesReader(w, r.Body, maxUploadBodyBytes)
		return nil
	default:
		return validateJSONBody(w, r, requestBody.Value.Content.Get(jsonMediaType).Schema)
	}
}

// validateParameters avoids openapi3filter.ValidateRequest, whose security step buffers any body without a limit.
func validateParameters(r *http.Request, route *routers.Route) error {
	if err := checkQuery(r.URL.RawQuery); err != nil {
		return err
	}
	for _, parameter := range slices.Concat(route.PathItem.Parameters, route.Operation.Parameters) {
		input := &openapi3filter.RequestValidationInput{
			Request:    r,
			PathParams: map[string]string{parameter.Value.Name: r.PathValue(parameter.Value.Name)},
			Route:      route,
			Options:    &openapi3filter.Options{SkipSettingDefaults: true, SchemaValidationOptions: schemaValidationOptions},
		}
		if err := openapi3filter.ValidateParameter(r.Context(), input, parameter.Value); err != nil {
			return convertValidationError(err)
		}
	}
	return nil
}

// checkQuery refuses a malformed pair, which net/http would drop, and a repeated name, of which only one value is validated.
func checkQuery(rawQuery string) error {
	query, err := url.ParseQuery(rawQuery)
	if err != nil {
		return problem.New(http.StatusBadRequest, "invalid_request", "the query is malformed: %v", err)
	}
	for name, values := range query {
		if len(values) > 1 {
			return problem.NewInvalid(name, "invalid_request", "%s must occur once, got %d values", name, len(values))
		}
		if strings.ContainsRune(values[0], 0) || !utf8.ValidString(values[0]) {
			return problem.NewInvalid(name, "invalid_character", "%s must be UTF-8 without NUL characters", name)
		}
	}
	return nil
}

// validateJSONBody reads the body within its size limit, checks it against schema and leaves it for the handler to read.
func validateJSONBody(w http.ResponseWriter, r *http.Request, schema *openapi3.SchemaRef) error {
	if mediaType, _, _ := mime.ParseMediaType(r.Header.Get("Content-Type")); mediaType != jsonMediaType {
		return problem.New(http.StatusUnsupportedMediaType, "unsupported_media_type", "Content-Type must be %s", jsonMediaType)
	}
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxJSONBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	if err != nil {
		return problem.New(http.StatusRequestTimeout, "body_incomplete", "the request body did not arrive in full")
	}
	value, err := parseJSONBody(body, schema)
	if err != nil {
		return err
	}
	if err := schema.Value.VisitJSON(value, schemaValidationOptions...); err != nil {
		return convertValidationError(err)
	}
	r.Body = io.NopCloser(bytes.NewReader(body))
	return nil
}

// convertValidationError names the field and the violated keyword. The validator's own text also dumps the schema.
func convertValidationError(err error) *problem.Error {
	field, code, reason := "", "invalid", "is invalid"
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok {
		reason = requestError.Error()
		if requestError.Parameter != nil {
			field = requestError.Parameter.Name
		}
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		code, reason = "invalid_"+strings.ToLower(schemaError.SchemaField), schemaError.Reason
		if field == "" {
			field = strings.Join(schemaError.JSONPointer(), ".")
		}
	}
	if field == "" {
		return problem.New(http.StatusBadRequest, "invalid_request", "%s", reason)
	}
	return &problem.Error{
		Status: http.StatusBadRequest,
		Code:   "invalid_request",
		Detail: fmt.Sprintf("%s: %s", field, reason),
		Fields: []problem.FieldError{{Field: field, Code: code, Detail: reason}},
	}
}

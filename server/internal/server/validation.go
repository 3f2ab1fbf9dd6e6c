package server

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"arrivo/internal/problem"
)

const (
	maxJSONBodyBytes = 512 << 10
	// maxUploadBodyBytes leaves room for the multipart framing around a 5 MB file.
	maxUploadBodyBytes = 6 << 20
)

// validateRequest checks the parameters and body of r against the contract. An upload is left for its handler to stream.
func validateRequest(w http.ResponseWriter, r *http.Request, route *routers.Route) error {
	requestBody := route.Operation.RequestBody
	isUpload := requestBody != nil && requestBody.Value.Content.Get("multipart/form-data") != nil
	if isUpload {
		r.Body = http.MaxBytesReader(w, r.Body, maxUploadBodyBytes)
	} else if requestBody != nil {
		if err := bufferJSONBody(w, r, requestBody.Value.Content.Get("application/json").Schema); err != nil {
			return err
		}
	}
	pathParams := map[string]string{}
	for _, parameter := range route.Operation.Parameters {
		name := parameter.Value.Name
		if parameter.Value.In == openapi3.ParameterInPath {
			pathParams[name] = r.PathValue(name)
		} else if value := r.URL.Query().Get(name); strings.ContainsRune(value, 0) || !utf8.ValidString(value) {
			return problem.NewInvalid(name, "invalid_character", "%s must be UTF-8 without NUL characters", name)
		}
	}
	err := openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request:    r,
		PathParams: pathParams,
		Route:      route,
		Options: &openapi3filter.Options{
			AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
			ExcludeRequestBody:  isUpload,
			SkipSettingDefaults: true,
		},
	})
	if err != nil {
		return convertValidationError(err)
	}
	return nil
}

// bufferJSONBody reads the body within its size limit, and applies checkJSONBody.
func bufferJSONBody(w http.ResponseWriter, r *http.Request, schema *openapi3.SchemaRef) error {
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxJSONBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	if err != nil {
		return problem.New(http.StatusRequestTimeout, "body_incomplete", "the request body did not arrive in full")
	}
	if err := checkJSONBody(body, schema); err != nil {
		return err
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

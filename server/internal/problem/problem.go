// Package problem defines the coded errors that use cases return and the API sends as application/problem+json.
package problem

import (
	"fmt"
	"net/http"
)

// Error is a failure that the caller can act on. Any other error is logged and answered with a 5xx that has no detail.
type Error struct {
	Status int
	Code   string
	Detail string
	Fields []FieldError
	// Extensions become additional top-level members of the response.
	Extensions map[string]any
}

// FieldError names the request field that caused an Error.
type FieldError struct {
	Field  string `json:"field"`
	Code   string `json:"code"`
	Detail string `json:"detail"`
}

func (e *Error) Error() string { return e.Code + ": " + e.Detail }

// New returns an error with any status.
func New(status int, code, format string, args ...any) *Error {
	return &Error{Status: status, Code: code, Detail: fmt.Sprintf(format, args...)}
}

// NewInvalid returns a 400 for one field.
func NewInvalid(field, code, format string, args ...any) *Error {
	return New(http.StatusBadRequest, code, format, args...).WithField(field)
}

// NewUnauthenticated returns the 401 that makes the app sign out.
func NewUnauthenticated(detail string) *Error {
	return New(http.StatusUnauthorized, "unauthenticated", "%s", detail)
}

// NewForbidden returns a 403: the caller's role forbids the action.
func NewForbidden(code, format string, args ...any) *Error {
	return New(http.StatusForbidden, code, format, args...)
}

// NewNotFound returns the 404 for a record that is unknown or belongs to another organization.
func NewNotFound(recordType string, id any) *Error {
	return New(http.StatusNotFound, "not_found", "%s %v does not exist", recordType, id)
}

// NewConflict returns a 409: the current state forbids the action.
func NewConflict(code, format string, args ...any) *Error {
	return New(http.StatusConflict, code, format, args...)
}

// WithField attributes the error to a request field, so that a form can show it there.
func (e *Error) WithField(field string) *Error {
	e.Fields = append(e.Fields, FieldError{Field: field, Code: e.Code, Detail: e.Detail})
	return e
}

// WithExtension adds a top-level member to the response.
func (e *Error) WithExtension(name string, value any) *Error {
	if e.Extensions == nil {
		e.Extensions = map[string]any{}
	}
	e.Extensions[name] = value
	return e
}

package server

import (
	"encoding/json"
	"errors"
	"maps"
	"net/http"

	"arrivo/internal/database"
	"arrivo/internal/problem"
)

// writeError is the one place that maps an error to a response. Only a problem.Error exposes its text.
func (s *Server) writeError(w http.ResponseWriter, r *http.Request, err error) {
	failure := classifyError(err)
	if failure.Status >= http.StatusInternalServerError && r.Context().Err() == nil {
		s.env.Logger.ErrorContext(r.Context(), "request failed", "route", r.Pattern, "status", failure.Status, "error", err)
	}
	body := map[string]any{
		"status": failure.Status, "code": failure.Code, "title": http.StatusText(failure.Status), "detail": failure.Detail,
	}
	if len(failure.Fields) > 0 {
		body["errors"] = failure.Fields
	}
	maps.Copy(body, failure.Extensions)
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(failure.Status)
	_ = json.NewEncoder(w).Encode(body) // The write fails only when the client has disconnected.
}

// writeDecodingError answers a request that the generated code could not bind to its Go types.
func (s *Server) writeDecodingError(w http.ResponseWriter, r *http.Request, err error) {
	s.writeError(w, r, problem.New(http.StatusBadRequest, "invalid_request", "%.300v", err))
}

func classifyError(err error) *problem.Error {
	if failure, ok := errors.AsType[*problem.Error](err); ok {
		return failure
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return problem.New(http.StatusRequestEntityTooLarge, "body_too_large", "the request body must be at most %d bytes", sizeError.Limit)
	}
	if database.IsUnavailable(err) {
		return problem.New(http.StatusServiceUnavailable, "unavailable", "the database is unavailable; retry later")
	}
	return problem.New(http.StatusInternalServerError, "internal", "an internal error occurred")
}

package server

import (
	"net/http"
	"strings"

	"arrivo/internal/problem"
)

const unknownRoutePattern = "/"

var routableMethods = []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete}

// registerUnknownRoute replaces the plain-text 404 and 405 of mux with problem responses.
func (s *Server) registerUnknownRoute(mux *http.ServeMux) {
	mux.HandleFunc(unknownRoutePattern, func(w http.ResponseWriter, r *http.Request) {
		var allowedMethods []string
		for _, method := range routableMethods {
			if _, pattern := mux.Handler(&http.Request{Method: method, URL: r.URL}); pattern != unknownRoutePattern {
				allowedMethods = append(allowedMethods, method)
			}
		}
		if len(allowedMethods) == 0 {
			s.writeError(w, r, problem.New(http.StatusNotFound, "route_not_found", "no operation has this path"))
			return
		}
		allowHeader := strings.Join(allowedMethods, ", ")
		w.Header().Set("Allow", allowHeader)
		s.writeError(w, r, problem.New(http.StatusMethodNotAllowed, "method_not_allowed", "this path allows only %s", allowHeader))
	})
}

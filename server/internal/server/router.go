package server

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"arrivo/internal/api"
)

const requestTimeout = 60 * time.Second

// guardedMux puts the checks that the contract declares for an operation in front of its generated handler.
type guardedMux struct {
	*http.ServeMux
	server *Server
	spec   *openapi3.T
}

func (s *Server) newRouter() (http.Handler, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI spec: %w", err)
	}
	mux := guardedMux{ServeMux: http.NewServeMux(), server: s, spec: spec}
	s.registerUnknownRoute(mux.ServeMux)
	mux.ServeMux.HandleFunc("GET /events", s.serveEvents)
	strictHandler := api.NewStrictHandlerWithOptions(newFeatureHandlers(s.env), nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  s.writeDecodingError,
		ResponseErrorHandlerFunc: s.writeError,
	})
	return api.HandlerWithOptions(strictHandler, api.StdHTTPServerOptions{
		BaseRouter:       mux,
		ErrorHandlerFunc: s.writeDecodingError,
	}), nil
}

// HandleFunc implements api.ServeMux. pattern is "METHOD /path", as in the contract.
func (m guardedMux) HandleFunc(pattern string, handler func(http.ResponseWriter, *http.Request)) {
	method, path, _ := strings.Cut(pattern, " ")
	pathItem := m.spec.Paths.Value(path)
	route := &routers.Route{Spec: m.spec, Path: path, PathItem: pathItem, Method: method, Operation: pathItem.GetOperation(method)}

	m.ServeMux.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
		defer cancel()
		ctx, err := m.server.authorizeRequest(ctx, r, route.Operation)
		if err == nil {
			r = r.WithContext(ctx)
			err = validateRequest(w, r, route)
		}
		if err != nil {
			m.server.writeError(w, r, err)
			return
		}
		m.server.PublishChanges(ctx, func(ctx context.Context) { handler(w, r.WithContext(ctx)) })
	})
}

// Package devapi serves the /dev routes that the browser panel, the simulator and the end-to-end tests use.
package devapi

import (
	"encoding/json"
	"net/http"
	"net/netip"
	"regexp"
	"strings"

	"arrivo/dev/demo"
	"arrivo/dev/standin"
	"arrivo/internal/app"
)

var loopbackOrigin = regexp.MustCompile(`^http://(localhost|127\.0\.0\.1)(:\d+)?$`)

// Routes holds what the /dev routes control.
type Routes struct {
	Env     *app.Environment
	Clock   *standin.Clock
	Mailbox *standin.Mailbox
	Logins  []demo.Login
}

// Wrap adds the /dev routes to the API, and the CORS headers that the app's browser entry needs.
// The /dev routes create sessions without a code, so they answer only this computer.
func (routes *Routes) Wrap(api http.Handler) http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("GET /dev/mailbox", routes.serveMailboxPage)
	mux.Handle("GET /dev/messages", jsonHandler(routes.listMessages))
	mux.Handle("GET /dev/clock", jsonHandler(routes.getClock))
	mux.Handle("PUT /dev/clock", jsonHandler(routes.setClock))
	mux.Handle("GET /dev/logins", jsonHandler(routes.listLogins))
	mux.Handle("POST /dev/organizations", jsonHandler(routes.createOrganization))
	mux.Handle("GET /dev/organizations/{id}/sites", jsonHandler(routes.listSites))
	mux.Handle("POST /dev/sessions", jsonHandler(routes.createSession))

	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		origin := r.Header.Get("Origin")
		isLoopbackOrigin := loopbackOrigin.MatchString(origin)
		if isLoopbackOrigin {
			allowOrigin(w.Header(), origin)
		}
		peer, _ := netip.ParseAddrPort(r.RemoteAddr)
		switch {
		case r.Method == http.MethodOptions:
			w.WriteHeader(http.StatusNoContent)
		case !strings.HasPrefix(r.URL.Path, "/dev/"):
			api.ServeHTTP(w, r)
		case peer.Addr().IsLoopback() && (origin == "" || isLoopbackOrigin):
			mux.ServeHTTP(w, r)
		default:
			http.Error(w, "the /dev routes accept only loopback clients", http.StatusForbidden)
		}
	})
}

func allowOrigin(header http.Header, origin string) {
	header.Set("Access-Control-Allow-Origin", origin)
	header.Set("Access-Control-Allow-Methods", "GET, POST, PUT, PATCH, DELETE")
	header.Set("Access-Control-Allow-Headers", "Authorization, Content-Type")
	header.Set("Access-Control-Expose-Headers", "Content-Disposition")
	header.Set("Access-Control-Max-Age", "3600")
}

// jsonHandler answers with its result as JSON, or with its error as text.
type jsonHandler func(r *http.Request) (any, error)

func (handler jsonHandler) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	result, err := handler(r)
	if err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
		return
	}
	w.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(w).Encode(result) // The write fails only when the client has disconnected.
}

package server

import (
	"context"
	"net/http"
	"sync"

	"github.com/riverqueue/river/rivertype"

	"arrivo/internal/live"
	"arrivo/internal/problem"
)

func (s *Server) newLiveHub(allowedOrigins []string) *live.Hub {
	return live.NewHub(live.HubConfig{
		Database:       s.env.Pool.Config().ConnConfig,
		Authenticate:   s.authenticator.Authenticate,
		AllowedOrigins: allowedOrigins,
		Logger:         s.env.Logger,
	})
}

// RunLiveUpdates publishes and delivers changes until ctx is cancelled, and then closes the WebSockets.
func (s *Server) RunLiveUpdates(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { s.publisher.Run(ctx) })
	group.Go(func() { s.hub.Run(ctx) })
	group.Wait()
}

// PublishChanges runs work, and publishes the changes that it recorded once it has returned, and so has committed.
func (s *Server) PublishChanges(ctx context.Context, work func(context.Context)) {
	s.publisher.Publish(live.CollectChanges(ctx, work))
}

// publishJobChanges is River worker middleware.
func (s *Server) publishJobChanges(ctx context.Context, _ *rivertype.JobRow, work func(context.Context) error) (err error) {
	s.PublishChanges(ctx, func(ctx context.Context) { err = work(ctx) })
	return err
}

// serveEvents implements GET /events. It is outside the contract's paths, since OpenAPI cannot describe a WebSocket.
func (s *Server) serveEvents(w http.ResponseWriter, r *http.Request) {
	if r.Header.Get("Upgrade") == "" {
		w.Header().Set("Upgrade", "websocket")
		s.writeError(w, r, problem.New(http.StatusUpgradeRequired, "upgrade_required", "GET /events must be a WebSocket handshake"))
		return
	}
	untrack := s.metrics.TrackLiveConnection()
	defer untrack()
	s.hub.ServeHTTP(w, r)
}

package server

import (
	"context"
	"errors"
	"net"
	"net/http"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"
)

const shutdownTimeout = 20 * time.Second

// Serve answers requests on listener and runs the background work until ctx is cancelled or either fails.
// handler is the Server itself, or a handler that wraps it.
func (s *Server) Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	// Live updates stop last, so that the changes of the final requests and jobs reach the other replicas.
	liveContext, stopLiveUpdates := context.WithCancel(context.WithoutCancel(ctx))
	var liveUpdates sync.WaitGroup
	liveUpdates.Go(func() { s.RunLiveUpdates(liveContext) })
	defer liveUpdates.Wait()
	defer stopLiveUpdates()

	group, ctx := errgroup.WithContext(ctx)
	context.AfterFunc(ctx, func() { s.env.Logger.InfoContext(ctx, "shutting down") })
	group.Go(func() error { return s.RunJobs(ctx) })
	group.Go(func() error { return ServeUntilCancelled(ctx, listener, handler) })
	return group.Wait()
}

// ServeUntilCancelled serves HTTP until ctx is cancelled, and then lets the running requests finish.
func ServeUntilCancelled(ctx context.Context, listener net.Listener, handler http.Handler) error {
	httpServer := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       60 * time.Second,
		WriteTimeout:      90 * time.Second,
		IdleTimeout:       120 * time.Second,
		MaxHeaderBytes:    16 << 10,
	}
	serveError := make(chan error, 1)
	go func() { serveError <- httpServer.Serve(listener) }()
	select {
	case err := <-serveError:
		return err
	case <-ctx.Done():
	}
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := httpServer.Shutdown(shutdownContext); err != nil {
		return errors.Join(err, httpServer.Close())
	}
	return nil
}

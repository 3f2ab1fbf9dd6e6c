package live

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"

	"arrivo/internal/api"
	"arrivo/internal/identity"
	"arrivo/internal/problem"
)

const (
	maxClientMessageBytes = 2048
	// socketTimeout limits the wait for the token, and each write and ping.
	socketTimeout = 10 * time.Second
	// heartbeatInterval is below the 60 s idle timeout that proxies commonly have.
	heartbeatInterval = 30 * time.Second
	// minMessageInterval bounds how often a client refetches.
	minMessageInterval = 500 * time.Millisecond
)

// socket is one client's connection. The token is its first message, because a URL is logged by proxies and the
// standard WebSocket API cannot set a header.
type socket struct {
	hub        *Hub
	connection *websocket.Conn
	token      string
}

// serve returns the reason to close the connection.
func (s *socket) serve(ctx context.Context) error {
	actor, err := s.completeHandshake(ctx)
	if err != nil {
		return err
	}
	updates, err := s.hub.registry.subscribe(actor)
	if err != nil {
		return err
	}
	defer s.hub.registry.unsubscribe(updates)

	ctx = s.connection.CloseRead(ctx)
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()
	for {
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-s.hub.stopping:
			return errShuttingDown
		case <-updates.signal:
		case <-heartbeat.C:
			if err := s.pingClient(ctx); err != nil {
				return err
			}
		}
		if err := s.sendUpdate(ctx, updates); err != nil {
			return err
		}
		sleep(ctx, minMessageInterval)
	}
}

func (s *socket) completeHandshake(ctx context.Context) (identity.Actor, error) {
	ctx, cancel := context.WithTimeout(ctx, socketTimeout)
	defer cancel()
	s.connection.SetReadLimit(maxClientMessageBytes)
	_, message, err := s.connection.Read(ctx)
	if err != nil {
		return identity.Actor{}, err
	}
	var authentication api.LiveAuthentication
	if json.Unmarshal(message, &authentication) != nil {
		return identity.Actor{}, errInvalidMessage
	}
	s.token = authentication.Token
	select {
	case <-s.hub.listener.started:
		return s.authenticate(ctx)
	case <-ctx.Done():
		return identity.Actor{}, errUnavailable
	}
}

// sendUpdate rereads the session first, so that nothing is sent after a revocation or under a former role.
func (s *socket) sendUpdate(ctx context.Context, updates *subscription) error {
	ctx, cancel := context.WithTimeout(ctx, socketTimeout)
	defer cancel()
	resources := updates.takePending()
	actor, err := s.authenticate(ctx)
	if err != nil {
		return err
	}
	if actor.IsManager != updates.actor.IsManager || actor.IsAdmin != updates.actor.IsAdmin {
		return errRoleChanged
	}
	return wsjson.Write(ctx, s.connection, api.LiveUpdate{Resources: resources})
}

// pingClient detects a phone that lost its network. Writes alone would succeed until the send buffer fills.
func (s *socket) pingClient(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, socketTimeout)
	defer cancel()
	return s.connection.Ping(ctx)
}

// authenticate never reports a failed database read as an ended session.
func (s *socket) authenticate(ctx context.Context) (identity.Actor, error) {
	actor, err := s.hub.config.Authenticate(ctx, s.token)
	if failure, ok := errors.AsType[*problem.Error](err); ok && failure.Status == http.StatusUnauthorized {
		return identity.Actor{}, errUnauthenticated
	}
	if err != nil {
		return identity.Actor{}, errUnavailable
	}
	return actor, nil
}

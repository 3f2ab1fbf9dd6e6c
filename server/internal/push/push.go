// Package push defines the boundary to a push vendor. Arrivo ships with none, and no feature depends on delivery.
package push

import (
	"context"

	"github.com/google/uuid"
)

// Payload is the content of one push notification. It never holds coordinates.
type Payload struct {
	Kind  string
	Title string
	Body  string
	// NotificationID names the inbox item that a tap opens.
	NotificationID uuid.UUID
}

// Gateway delivers push notifications. An implementation finds a member's tokens in the device_tokens table.
type Gateway interface {
	RegisterToken(ctx context.Context, platform, token string) error
	Send(ctx context.Context, memberID uuid.UUID, payload Payload) error
}

// NoopGateway is the Gateway of a deployment without a vendor.
type NoopGateway struct{}

// RegisterToken implements Gateway.
func (NoopGateway) RegisterToken(context.Context, string, string) error { return nil }

// Send implements Gateway.
func (NoopGateway) Send(context.Context, uuid.UUID, Payload) error { return nil }

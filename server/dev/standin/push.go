package standin

import (
	"context"

	"github.com/google/uuid"

	"arrivo/internal/push"
)

// SentPush is one call of FakePushGateway.Send.
type SentPush struct {
	MemberID uuid.UUID
	Payload  push.Payload
}

// FakePushGateway is a push.Gateway that keeps sends in memory.
type FakePushGateway struct {
	recorder[SentPush]
	// Tokens records the calls of RegisterToken.
	Tokens recorder[string]
}

// RegisterToken implements push.Gateway.
func (g *FakePushGateway) RegisterToken(_ context.Context, _, token string) error {
	return g.Tokens.record(token)
}

// Send implements push.Gateway.
func (g *FakePushGateway) Send(_ context.Context, memberID uuid.UUID, payload push.Payload) error {
	return g.record(SentPush{MemberID: memberID, Payload: payload})
}

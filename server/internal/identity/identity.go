// Package identity carries the authenticated caller through a request.
package identity

import (
	"context"
	"net/netip"

	"github.com/google/uuid"

	"arrivo/internal/problem"
)

// Actor is the member behind a request, as the database described them when it arrived.
type Actor struct {
	SessionID uuid.UUID
	MemberID  uuid.UUID
	OrgID     uuid.UUID
	IsManager bool
	IsAdmin   bool
}

type (
	actorKey         struct{}
	clientAddressKey struct{}
)

// WithActor returns a context that carries actor.
func WithActor(ctx context.Context, actor Actor) context.Context {
	return context.WithValue(ctx, actorKey{}, actor)
}

// GetActor returns the caller. It panics in an operation that the contract marks public.
func GetActor(ctx context.Context) Actor { return ctx.Value(actorKey{}).(Actor) }

// WithClientAddress returns a context that carries the caller's IP address.
func WithClientAddress(ctx context.Context, address netip.Addr) context.Context {
	return context.WithValue(ctx, clientAddressKey{}, address)
}

// GetClientAddress returns the caller's IP address. Only public operations carry one.
func GetClientAddress(ctx context.Context) netip.Addr {
	return ctx.Value(clientAddressKey{}).(netip.Addr)
}

// ResolveMemberID returns the member that an optional memberId parameter names, or the actor when it is absent.
// Only a manager may name another member. The caller must still scope its query by OrgID.
func (a Actor) ResolveMemberID(memberID *uuid.UUID) (uuid.UUID, error) {
	if memberID == nil || *memberID == a.MemberID {
		return a.MemberID, nil
	}
	if !a.IsManager {
		return uuid.Nil, problem.NewForbidden("manager_required", "only a manager may pass another memberId")
	}
	return *memberID, nil
}

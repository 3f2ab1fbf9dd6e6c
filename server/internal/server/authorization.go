package server

import (
	"context"
	"net/http"
	"net/netip"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"arrivo/internal/identity"
	"arrivo/internal/problem"
)

// authorizeRequest requires a session unless the operation's security is empty, and then the role in its x-role.
func (s *Server) authorizeRequest(ctx context.Context, r *http.Request, operation *openapi3.Operation) (context.Context, error) {
	if operation.Security != nil && len(*operation.Security) == 0 {
		return identity.WithClientAddress(ctx, s.findClientAddress(r)), nil
	}
	actor, err := s.authenticator.Authenticate(ctx, strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer "))
	if err != nil {
		return nil, err
	}
	role, hasRole := operation.Extensions["x-role"]
	if hasRole && !actor.IsManager {
		return nil, problem.NewForbidden("manager_required", "this operation requires the manager role")
	}
	if role == "admin" && !actor.IsAdmin {
		return nil, problem.NewForbidden("admin_required", "this operation requires the admin flag")
	}
	return identity.WithActor(ctx, actor), nil
}

// findClientAddress returns the last address in the forwarding chain that is not a trusted proxy.
func (s *Server) findClientAddress(r *http.Request) netip.Addr {
	peer, _ := netip.ParseAddrPort(r.RemoteAddr) // A TCP listener always sets an IP address and port.
	address := peer.Addr().Unmap()
	for _, hop := range slices.Backward(strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")) {
		forwardedAddress, err := netip.ParseAddr(strings.TrimSpace(hop))
		if err != nil || !s.isTrustedProxy(address) {
			break
		}
		address = forwardedAddress.Unmap()
	}
	return address
}

func (s *Server) isTrustedProxy(address netip.Addr) bool {
	return slices.ContainsFunc(s.trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(address) })
}

package server

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestForwardedAddressIsTrustedOnlyFromAConfiguredProxy(t *testing.T) {
	t.Parallel()
	const client, forged, proxy, innerProxy = "203.0.113.7", "198.51.100.1", "192.0.2.1", "192.0.2.2"
	behindProxy := &Server{trustedProxies: []netip.Prefix{netip.MustParsePrefix("192.0.2.0/24")}}
	for name, testCase := range map[string]struct {
		server          *Server
		peer            string
		headers         []string
		expectedAddress string
	}{
		"no proxy is configured":       {&Server{}, proxy, []string{client}, proxy},
		"the peer is not a proxy":      {behindProxy, client, []string{forged}, client},
		"the peer is a proxy":          {behindProxy, proxy, []string{client}, client},
		"the client prepends a hop":    {behindProxy, proxy, []string{forged + ", " + client}, client},
		"the client sends a header":    {behindProxy, proxy, []string{forged, client}, client},
		"two proxies forward":          {behindProxy, innerProxy, []string{client + "," + proxy}, client},
		"the last hop is malformed":    {behindProxy, proxy, []string{forged + ", unknown"}, proxy},
		"the proxy sends no header":    {behindProxy, proxy, nil, proxy},
		"the peer is IPv4 within IPv6": {behindProxy, "[::ffff:" + proxy + "]", []string{client}, client},
	} {
		request := &http.Request{RemoteAddr: testCase.peer + ":50000", Header: http.Header{"X-Forwarded-For": testCase.headers}}

		require.Equal(t, testCase.expectedAddress, testCase.server.findClientAddress(request).String(), name)
	}
}

package mail

import (
	"context"
	"net"

	gomail "github.com/wneessen/go-mail"
)

// RedirectConnections makes the sender dial address instead of resolving its host, because it uses no STARTTLS for a
// loopback host. It does not suit smtps://, whose handshake is part of the dialer that it replaces.
func (s *SMTPSender) RedirectConnections(address string) error {
	return gomail.WithDialContextFunc(func(ctx context.Context, network, _ string) (net.Conn, error) {
		return new(net.Dialer).DialContext(ctx, network, address)
	})(s.client)
}

package mail

import (
	"context"
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

// smtpTimeout leaves a sign-in request time to fail before the app's 15 s timeout.
const smtpTimeout = 10 * time.Second

// SMTPSender sends each message over its own SMTP connection.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender accepts smtp://user:password@host:port (STARTTLS) and smtps:// (implicit TLS).
// TLS is required except on loopback.
func NewSMTPSender(smtpURL, from string) (*SMTPSender, error) {
	parsed, err := url.Parse(smtpURL)
	if err != nil || (parsed.Scheme != "smtp" && parsed.Scheme != "smtps") || parsed.Hostname() == "" {
		// The value may hold a password, so the message does not repeat it.
		return nil, errors.New("SMTP_URL must be smtp://user:password@host:port or smtps://user:password@host:port")
	}
	if err := gomail.NewMsg().From(from); err != nil {
		return nil, fmt.Errorf("MAIL_FROM must be an email address, got %q", from)
	}
	client, err := gomail.NewClient(parsed.Hostname(), buildClientOptions(parsed)...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPSender{client: client, from: from}, nil
}

func buildClientOptions(smtpURL *url.URL) []gomail.Option {
	options := []gomail.Option{gomail.WithTimeout(smtpTimeout)}
	authType, port := gomail.SMTPAuthAutoDiscover, 587
	switch {
	case smtpURL.Scheme == "smtps":
		options, port = append(options, gomail.WithSSL()), 465
	case isLoopback(smtpURL.Hostname()):
		options, authType = append(options, gomail.WithTLSPolicy(gomail.NoTLS)), gomail.SMTPAuthPlainNoEnc
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if explicitPort, err := strconv.Atoi(smtpURL.Port()); err == nil {
		port = explicitPort
	}
	if password, hasPassword := smtpURL.User.Password(); hasPassword {
		options = append(options,
			gomail.WithSMTPAuth(authType), gomail.WithUsername(smtpURL.User.Username()), gomail.WithPassword(password))
	}
	return append(options, gomail.WithPort(port))
}

func isLoopback(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	if err := errors.Join(email.From(s.from), email.To(message.To)); err != nil {
		return fmt.Errorf("address email: %w", err)
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Text)
	email.AddAlternativeString(gomail.TypeTextHTML, message.HTML)
	if err := s.client.DialAndSendWithContext(ctx, email); err != nil {
		return fmt.Errorf("send email: %w", err)
	}
	return nil
}

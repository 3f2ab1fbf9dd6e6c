package standin

import (
	"context"
	"io"
	"net"
	"slices"
	"sync"

	"github.com/emersion/go-smtp"
)

// SMTPServer receives the production binary's mail on loopback, and delivers none.
type SMTPServer struct {
	// URL is the value for SMTP_URL.
	URL    string
	server *smtp.Server

	mutex               sync.Mutex
	messagesByRecipient map[string][]string
}

// StartSMTPServer starts a server on a free port.
func StartSMTPServer(ctx context.Context) (*SMTPServer, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	started := &SMTPServer{URL: "smtp://" + listener.Addr().String(), messagesByRecipient: map[string][]string{}}
	started.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{server: started}, nil }))
	go func() { _ = started.server.Serve(listener) }() // Serve returns when Close is called.
	return started, nil
}

// ListMessages returns the MIME source of the messages to recipient, oldest first.
func (s *SMTPServer) ListMessages(recipient string) []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messagesByRecipient[recipient])
}

// Close stops the server.
func (s *SMTPServer) Close() error { return s.server.Close() }

// smtpSession implements smtp.Session.
type smtpSession struct {
	server    *SMTPServer
	recipient string
}

func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messagesByRecipient[s.recipient] = append(s.server.messagesByRecipient[s.recipient], string(message))
	return nil
}

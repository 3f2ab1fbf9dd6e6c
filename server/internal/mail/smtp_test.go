package mail_test

import (
	"bytes"
	"crypto/tls"
	"io"
	"mime"
	"mime/multipart"
	"net"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"arrivo/internal/mail"
)

const (
	fromAddress      = "Arrivo <arrivo@example.com>"
	recipient        = "maya@example.com"
	unknownRecipient = "unknown@example.com"
)

type delivery struct {
	isEncrypted bool
	credentials string
	recipients  []string
	data        []byte
}

// smtpSession accepts any credentials and every recipient but unknownRecipient.
type smtpSession struct {
	delivery
	deliveries chan<- delivery
}

func (*smtpSession) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.credentials = username + " " + password
		return nil
	}), nil
}

func (s *smtpSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	if to == unknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no such user"}
	}
	s.recipients = append(s.recipients, to)
	return nil
}

func (s *smtpSession) Data(reader io.Reader) (err error) {
	s.data, err = io.ReadAll(reader)
	s.deliveries <- s.delivery
	return err
}

func listenOnLoopback(t *testing.T) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

// serveSMTP serves listener until the test ends. It offers STARTTLS unless startTLSConfig is nil.
func serveSMTP(t *testing.T, listener net.Listener, startTLSConfig *tls.Config) <-chan delivery {
	t.Helper()
	deliveries := make(chan delivery, 1)
	// STARTTLS begins a new session.
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		_, isEncrypted := connection.TLSConnectionState()
		return &smtpSession{delivery: delivery{isEncrypted: isEncrypted}, deliveries: deliveries}, nil
	}))
	server.AllowInsecureAuth, server.TLSConfig = true, startTLSConfig
	go func() { _ = server.Serve(listener) }() // Serve returns when the cleanup closes the server.
	t.Cleanup(func() { _ = server.Close() })
	return deliveries
}

func createSender(t *testing.T, smtpURL string) *mail.SMTPSender {
	t.Helper()
	sender, err := mail.NewSMTPSender(smtpURL, fromAddress)
	require.NoError(t, err)
	return sender
}

// startSMTPServer returns a sender for a new plaintext server on loopback. urlPrefix precedes the server's address in SMTP_URL.
func startSMTPServer(t *testing.T, urlPrefix string) (*mail.SMTPSender, <-chan delivery) {
	t.Helper()
	listener := listenOnLoopback(t)
	return createSender(t, urlPrefix+listener.Addr().String()), serveSMTP(t, listener, nil)
}

func sendContent(t *testing.T, content mail.Content) *netmail.Message {
	t.Helper()
	sender, deliveries := startSMTPServer(t, "smtp://")
	message, err := mail.Compose(recipient, content)
	require.NoError(t, err)
	require.NoError(t, sender.Send(t.Context(), message))
	received := <-deliveries
	require.Equal(t, []string{recipient}, received.recipients)
	parsed, err := netmail.ReadMessage(bytes.NewReader(received.data))
	require.NoError(t, err)
	return parsed
}

func readPartsByMediaType(t *testing.T, message *netmail.Message) map[string]string {
	t.Helper()
	_, params, err := mime.ParseMediaType(message.Header.Get("Content-Type"))
	require.NoError(t, err)
	reader, parts := multipart.NewReader(message.Body, params["boundary"]), map[string]string{}
	for part, err := reader.NextPart(); err == nil; part, err = reader.NextPart() {
		body, err := io.ReadAll(part)
		require.NoError(t, err)
		mediaType, _, _ := strings.Cut(part.Header.Get("Content-Type"), ";")
		parts[mediaType] = string(body)
	}
	return parts
}

func TestSendDeliversPlainTextAndEscapedHTML(t *testing.T) {
	t.Parallel()

	parts := readPartsByMediaType(t, sendContent(t, mail.Content{Heading: "Peña & <Hijos>"}))

	require.Contains(t, parts["text/plain"], "Peña & <Hijos>")
	require.Contains(t, parts["text/html"], "Peña &amp; &lt;Hijos&gt;")
}

func TestSendKeepsSubjectInOneHeader(t *testing.T) {
	t.Parallel()

	message := sendContent(t, mail.Content{Subject: "Únete\r\nBcc: other@example.com"})

	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(t, err)
	require.Equal(t, "Únete Bcc: other@example.com", subject)
	require.Empty(t, message.Header.Get("Bcc"))
}

func TestSendAuthenticatesWithURLCredentials(t *testing.T) {
	t.Parallel()
	sender, deliveries := startSMTPServer(t, "smtp://arrivo:p%40ss@")

	require.NoError(t, sender.Send(t.Context(), mail.Message{To: recipient}))

	require.Equal(t, "arrivo p@ss", (<-deliveries).credentials)
}

func TestSendReportsRefusedRecipient(t *testing.T) {
	t.Parallel()
	sender, _ := startSMTPServer(t, "smtp://")

	require.ErrorContains(t, sender.Send(t.Context(), mail.Message{To: unknownRecipient}), "no such user")
}

func TestSendOverSMTPSRefusesPlaintextServer(t *testing.T) {
	t.Parallel()
	sender, deliveries := startSMTPServer(t, "smtps://")

	require.Error(t, sender.Send(t.Context(), mail.Message{To: recipient}))
	require.Empty(t, deliveries)
}

func TestNewSMTPSenderErrorOmitsPassword(t *testing.T) {
	t.Parallel()

	_, err := mail.NewSMTPSender("imap://arrivo:hunter2@localhost", fromAddress)

	require.ErrorContains(t, err, "SMTP_URL")
	require.NotContains(t, err.Error(), "hunter2")
}

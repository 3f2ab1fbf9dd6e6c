// The test authority replaces the system's roots, so the sender verifies certificates with its production configuration.
//go:debug x509usefallbackroots=1

package mail_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"crypto/x509/pkix"
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"arrivo/internal/mail"
)

const (
	remoteHost   = "mail.example.test"
	loopbackHost = "127.0.0.1"
)

var trustedAuthority, untrustedAuthority = createAuthority("Trusted"), createAuthority("Untrusted")

func TestMain(m *testing.M) {
	roots := x509.NewCertPool()
	roots.AddCert(trustedAuthority.Leaf)
	x509.SetFallbackRoots(roots)
	m.Run()
}

func createAuthority(name string) *tls.Certificate {
	return createCertificate(&x509.Certificate{Subject: pkix.Name{CommonName: name}, IsCA: true, BasicConstraintsValid: true}, nil)
}

func createServerConfig(host string, authority *tls.Certificate) *tls.Config {
	template := &x509.Certificate{DNSNames: []string{host}}
	if address := net.ParseIP(host); address != nil {
		template = &x509.Certificate{IPAddresses: []net.IP{address}}
	}
	return &tls.Config{Certificates: []tls.Certificate{*createCertificate(template, authority)}}
}

// createCertificate signs template with issuer, or with its own key when issuer is nil. It panics on an invalid template.
func createCertificate(template *x509.Certificate, issuer *tls.Certificate) *tls.Certificate {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		panic(err)
	}
	if issuer == nil {
		issuer = &tls.Certificate{Leaf: template, PrivateKey: key}
	}
	template.NotAfter = time.Now().Add(time.Hour)
	encoded, err := x509.CreateCertificate(rand.Reader, template, issuer.Leaf, key.Public(), issuer.PrivateKey)
	if err != nil {
		panic(err)
	}
	leaf, err := x509.ParseCertificate(encoded)
	if err != nil {
		panic(err)
	}
	return &tls.Certificate{Certificate: [][]byte{encoded}, PrivateKey: key, Leaf: leaf}
}

// startSTARTTLSServer returns a sender for remoteHost that reaches a new loopback server. A nil config offers no STARTTLS.
func startSTARTTLSServer(t *testing.T, config *tls.Config) (*mail.SMTPSender, <-chan delivery) {
	t.Helper()
	listener := listenOnLoopback(t)
	sender := createSender(t, "smtp://arrivo:secret@"+remoteHost)
	require.NoError(t, sender.RedirectConnections(listener.Addr().String()))
	return sender, serveSMTP(t, listener, config)
}

func startImplicitTLSServer(t *testing.T, config *tls.Config) (*mail.SMTPSender, <-chan delivery) {
	t.Helper()
	listener := tls.NewListener(listenOnLoopback(t), config)
	return createSender(t, "smtps://arrivo:secret@"+listener.Addr().String()), serveSMTP(t, listener, nil)
}

// runInEachTLSMode runs test with the host that the mode's sender names, and the function that starts its server.
func runInEachTLSMode(t *testing.T, test func(t *testing.T, host string, startServer serverStarter)) {
	t.Helper()
	t.Run("STARTTLS", func(t *testing.T) { test(t, remoteHost, startSTARTTLSServer) })
	t.Run("implicit TLS", func(t *testing.T) { test(t, loopbackHost, startImplicitTLSServer) })
}

type serverStarter func(*testing.T, *tls.Config) (*mail.SMTPSender, <-chan delivery)

func TestSendAuthenticatesAndDeliversOverTLS(t *testing.T) {
	t.Parallel()
	runInEachTLSMode(t, func(t *testing.T, host string, startServer serverStarter) {
		sender, deliveries := startServer(t, createServerConfig(host, trustedAuthority))

		require.NoError(t, sender.Send(t.Context(), mail.Message{To: recipient}))

		received := <-deliveries
		require.True(t, received.isEncrypted)
		require.Equal(t, "arrivo secret", received.credentials)
	})
}

func TestSendRefusesUntrustedCertificate(t *testing.T) {
	t.Parallel()
	runInEachTLSMode(t, func(t *testing.T, host string, startServer serverStarter) {
		sender, _ := startServer(t, createServerConfig(host, untrustedAuthority))

		require.ErrorAs(t, sender.Send(t.Context(), mail.Message{To: recipient}), new(x509.UnknownAuthorityError))
	})
}

func TestSendRefusesCertificateOfAnotherHost(t *testing.T) {
	t.Parallel()
	runInEachTLSMode(t, func(t *testing.T, _ string, startServer serverStarter) {
		sender, _ := startServer(t, createServerConfig("other.example.test", trustedAuthority))

		require.ErrorAs(t, sender.Send(t.Context(), mail.Message{To: recipient}), new(x509.HostnameError))
	})
}

func TestSendRefusesRemoteServerWithoutSTARTTLS(t *testing.T) {
	t.Parallel()
	sender, _ := startSTARTTLSServer(t, nil)

	require.ErrorContains(t, sender.Send(t.Context(), mail.Message{To: recipient}), "does not support STARTTLS")
}

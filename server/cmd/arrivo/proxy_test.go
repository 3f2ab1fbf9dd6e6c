package main_test

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// databaseProxy forwards loopback connections to the test's PostgreSQL, so that a test can cause an outage for its own
// processes only.
type databaseProxy struct {
	// url is the DATABASE_URL that leads through the proxy.
	url           string
	targetAddress string
	testContext   context.Context

	mutex sync.Mutex
	// uptime is cancelled during an outage.
	uptime    context.Context
	endUptime context.CancelFunc
}

func startDatabaseProxy(t *testing.T, databaseURL string) *databaseProxy {
	parsedURL, err := url.Parse(databaseURL)
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", anyLoopbackPort)
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })

	proxy := &databaseProxy{targetAddress: parsedURL.Host, testContext: t.Context()}
	parsedURL.Host = listener.Addr().String()
	proxy.url = parsedURL.String()
	proxy.endOutage()
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			go proxy.forwardConnection(client)
		}
	}()
	return proxy
}

// startOutage closes the open connections, and each new one until endOutage.
func (p *databaseProxy) startOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.endUptime()
}

func (p *databaseProxy) endOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.uptime, p.endUptime = context.WithCancel(p.testContext)
}

func (p *databaseProxy) forwardConnection(client net.Conn) {
	defer client.Close()
	p.mutex.Lock()
	uptime := p.uptime
	p.mutex.Unlock()
	target, err := new(net.Dialer).DialContext(uptime, "tcp", p.targetAddress)
	if err != nil {
		return
	}
	defer target.Close()

	connectionContext, endConnection := context.WithCancel(uptime)
	defer endConnection()
	copyStream := func(destination, source net.Conn) {
		_, _ = io.Copy(cancellableWriter{connectionContext, destination}, source) // Any error ends the connection.
		endConnection()
	}
	go copyStream(client, target)
	go copyStream(target, client)
	<-connectionContext.Done()
}

// cancellableWriter lets no byte through once startOutage has returned, although the connections close a moment later.
type cancellableWriter struct {
	ctx    context.Context
	writer io.Writer
}

func (w cancellableWriter) Write(data []byte) (int, error) {
	if err := w.ctx.Err(); err != nil {
		return 0, err
	}
	return w.writer.Write(data)
}

package main_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"arrivo/dev/standin"
	"arrivo/internal/servertest"
)

const (
	anyLoopbackPort       = "127.0.0.1:0"
	maxProcessConnections = 4
)

// expectedLogPattern matches the lines that would hide the cause of a failed test.
var expectedLogPattern = regexp.MustCompile(`(?m)^.*("level":"INFO"|"status":503).*\n`)

// binaryPath is the production binary, which TestMain builds.
var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "arrivo-binary-")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "arrivo")
	if output, err := exec.Command("go", "build", "-o", binaryPath, ".").CombinedOutput(); err != nil { //nolint:noctx // TestMain has no context.
		panic(fmt.Sprintf("go build: %v\n%s", err, output))
	}
	m.Run()
}

// deployment is a database, a proxy in front of it and a mail server, for processes of the production binary.
type deployment struct {
	// Server arranges and inspects the database directly, and so works while the proxy is cut.
	*servertest.Server
	t     *testing.T
	proxy *databaseProxy
	smtp  *standin.SMTPServer
}

// process is a running `arrivo serve`.
type process struct {
	// Server is a view whose clients call this process.
	*servertest.Server
	command *exec.Cmd
	log     *logBuffer
	// wait blocks until the process has ended, and returns nil for exit status 0.
	wait func() error
}

func newDeployment(t *testing.T) *deployment {
	company := servertest.New(t)
	company.Clock.Set(time.Now()) // The binary reads the real clock.
	smtp, err := standin.StartSMTPServer(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { _ = smtp.Close() })
	return &deployment{Server: company, t: t, proxy: startDatabaseProxy(t, company.DatabaseURL), smtp: smtp}
}

// newCommand returns the binary with valid settings. Each of overrides is NAME=value.
func (d *deployment) newCommand(args []string, overrides ...string) *exec.Cmd {
	command := exec.CommandContext(d.t.Context(), binaryPath, args...)
	command.Env = append([]string{
		"DATABASE_URL=" + d.proxy.url, fmt.Sprint("DATABASE_MAX_CONNECTIONS=", maxProcessConnections),
		"JWT_SECRET=" + servertest.JWTSecret, "SMTP_URL=" + d.smtp.URL, "MAIL_FROM=arrivo@example.com",
		"PUBLIC_URL=https://arrivo.example", "HTTP_ADDR=" + anyLoopbackPort,
	}, overrides...)
	return command
}

// startProcess returns once the process listens. It is killed when the test ends.
func (d *deployment) startProcess(overrides ...string) *process {
	view, command, log := *d.Server, d.newCommand([]string{"serve"}, overrides...), &logBuffer{}
	command.Stdout, command.Stderr = log, log
	require.NoError(d.t, command.Start())
	started := &process{Server: &view, command: command, log: log, wait: sync.OnceValue(command.Wait)}
	d.t.Cleanup(func() {
		started.kill()
		if d.t.Failed() {
			d.t.Logf("log of process %d:\n%s", command.Process.Pid, expectedLogPattern.ReplaceAllString(log.String(), ""))
		}
	})
	view.URL = started.waitForURL("HTTP_ADDR")
	return started
}

// waitForURL returns the URL of the listener that the named environment variable configures.
func (p *process) waitForURL(variable string) (url string) {
	p.WaitUntil(func() bool {
		for line := range strings.Lines(p.log.String()) {
			var record struct{ Variable, Address string }
			if json.Unmarshal([]byte(line), &record) == nil && record.Variable == variable {
				url = "http://" + record.Address
			}
		}
		return url != ""
	})
	return url
}

func (p *process) waitForLog(text string) {
	p.WaitUntil(func() bool { return strings.Contains(p.log.String(), text) })
}

// connect returns member with a client of this process.
func (p *process) connect(member *servertest.Member) *servertest.Member {
	return &servertest.Member{Client: p.NewClient(member.Token), ID: member.ID, Email: member.Email}
}

// kill sends SIGKILL and waits. It does nothing to a process that has ended.
func (p *process) kill() {
	_ = p.command.Process.Kill()
	_ = p.wait()
}

func (p *process) sendSIGTERM() error { return p.command.Process.Signal(syscall.SIGTERM) }

// logBuffer is a bytes.Buffer that is safe for concurrent use.
type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}

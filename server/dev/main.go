// Command dev runs the real server with a mailbox, an adjustable clock, a fake push gateway and demo data.
package main

import (
	"context"
	"crypto/rand"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"arrivo/dev/demo"
	"arrivo/dev/devapi"
	"arrivo/dev/devdb"
	"arrivo/dev/standin"
	"arrivo/internal/app"
	"arrivo/internal/database"
	"arrivo/internal/server"
)

const (
	maxPoolConnections = 10
	demoEmailDomain    = "example.com"
)

var (
	address      = flag.String("address", "127.0.0.1:8080", "listen address")
	databaseName = flag.String("database", "arrivo_dev", "name of the database on the DATABASE_URL server")
	isTemporary  = flag.Bool("temporary", false, "use a new database without demo data, and drop it on exit")
	shouldReset  = flag.Bool("reset", false, "drop the database first")
)

func main() {
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runWithDatabase(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

func runWithDatabase(ctx context.Context) (err error) {
	name := *databaseName
	if *isTemporary {
		name = "arrivo_temporary_" + strings.ToLower(rand.Text())
	}
	if *shouldReset {
		if err := devdb.Drop(ctx, name); err != nil {
			return err
		}
	}
	databaseURL, err := devdb.Create(ctx, name)
	if err != nil {
		return err
	}
	if *isTemporary {
		defer func() { err = errors.Join(err, devdb.Drop(context.WithoutCancel(ctx), name)) }()
	}
	return runServer(ctx, databaseURL)
}

func runServer(ctx context.Context, databaseURL string) error {
	pool, err := database.OpenPool(ctx, databaseURL, maxPoolConnections)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", *address)
	if err != nil {
		return err
	}
	publicURL := fmt.Sprintf("http://127.0.0.1:%d", listener.Addr().(*net.TCPAddr).Port)
	clock, mailbox := standin.NewRunningClock(), &standin.Mailbox{}
	replica, err := server.New(server.Dependencies{
		Pool:           pool,
		Now:            clock.Now,
		Mail:           mailbox,
		Push:           &standin.FakePushGateway{},
		Logger:         slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		JWTSecret:      []byte("dev-secret-that-is-32-bytes-long"),
		PublicURL:      publicURL,
		AllowedOrigins: []string{"localhost:*", "127.0.0.1:*"},
	})
	if err != nil {
		return err
	}

	routes := &devapi.Routes{Env: replica.GetEnvironment(), Clock: clock, Mailbox: mailbox}
	if !*isTemporary {
		if routes.Logins, err = prepareDemo(ctx, routes.Env); err != nil {
			return err
		}
	}
	// Scripts wait for this line and read the URL from it.
	fmt.Printf("API: %s\nMailbox: %[1]s/dev/mailbox\n", publicURL)
	for _, login := range routes.Logins {
		fmt.Printf("Test login: %-20s %s\n", login.Email, login.Description)
	}
	return replica.Serve(ctx, listener, routes.Wrap(replica))
}

// prepareDemo seeds the demo organization into an empty database, and returns its logins.
func prepareDemo(ctx context.Context, env *app.Environment) ([]demo.Login, error) {
	var hasOrganization bool
	if err := env.Pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM organizations)`).Scan(&hasOrganization); err != nil {
		return nil, err
	}
	var err error
	if hasOrganization {
		err = demo.KeepLoginsDue(ctx, env, demoEmailDomain)
	} else {
		_, err = demo.Seeders["demo"](ctx, env, demoEmailDomain)
	}
	return demo.ListLogins(demoEmailDomain), err
}

package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"runtime"
	"time"

	"golang.org/x/sync/errgroup"

	"arrivo/internal/config"
	"arrivo/internal/database"
	"arrivo/internal/mail"
	"arrivo/internal/push"
	"arrivo/internal/server"
)

// heapBallastBytes spaces out garbage collections. The live heap is a few megabytes, so the collector would otherwise run every
// hundred requests. A higher GOGC would also multiply the peak of an export, whereas this adds a constant.
const heapBallastBytes = 16 << 20

func runServe(ctx context.Context, args []string) error {
	if err := parseFlags(flag.NewFlagSet("serve", flag.ContinueOnError), args); err != nil {
		return err
	}
	defer runtime.KeepAlive(make([]byte, heapBallastBytes))
	return withServer(ctx, func(replica *server.Server, settings config.Server) error {
		logger := replica.GetEnvironment().Logger
		group, ctx := errgroup.WithContext(ctx)
		group.Go(func() error {
			listener, err := openListener(ctx, logger, "HTTP_ADDR", settings.HTTPAddr)
			if err != nil {
				return err
			}
			return replica.Serve(ctx, listener, replica)
		})
		if settings.MetricsAddr != "" {
			group.Go(func() error {
				listener, err := openListener(ctx, logger, "METRICS_ADDR", settings.MetricsAddr)
				if err != nil {
					return err
				}
				return server.ServeUntilCancelled(ctx, listener, replica.NewMetricsHandler())
			})
		}
		return group.Wait()
	})
}

// openListener listens on address, which is the value of the environment variable named variable.
func openListener(ctx context.Context, logger *slog.Logger, variable, address string) (net.Listener, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return nil, fmt.Errorf("listen on %s: %w", variable, err)
	}
	logger.InfoContext(ctx, "listening", "variable", variable, "address", listener.Addr().String())
	return listener, nil
}

// withServer calls run with a server built from the environment variables and the production dependencies.
// It refuses a database with pending migrations.
func withServer(ctx context.Context, run func(*server.Server, config.Server) error) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	sender, err := mail.NewSMTPSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return err
	}
	pool, err := database.OpenPool(ctx, settings.Database.URL, settings.Database.MaxConnections)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.CheckMigrations(ctx, pool); err != nil {
		return err
	}
	replica, err := server.New(server.Dependencies{
		Pool:           pool,
		Now:            func() time.Time { return time.Now().UTC() },
		Mail:           sender,
		Push:           push.NoopGateway{},
		Logger:         slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})),
		JWTSecret:      []byte(settings.JWTSecret),
		PublicURL:      settings.PublicURL.String(),
		TrustedProxies: settings.TrustedProxies,
	})
	if err != nil {
		return err
	}
	return run(replica, settings)
}

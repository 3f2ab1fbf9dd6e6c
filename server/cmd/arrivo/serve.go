package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"arrivo/internal/config"
	"arrivo/internal/database"
	"arrivo/internal/mail"
	"arrivo/internal/push"
	"arrivo/internal/server"
)

func runServe(ctx context.Context, _ []string) error {
	return withServer(ctx, func(replica *server.Server, settings config.Server) error {
		listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddr)
		if err != nil {
			return fmt.Errorf("listen on HTTP_ADDR: %w", err)
		}
		replica.GetEnvironment().Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
		return replica.Serve(ctx, listener, replica)
	})
}

// withServer calls run with a server built from the environment variables and the production dependencies.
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

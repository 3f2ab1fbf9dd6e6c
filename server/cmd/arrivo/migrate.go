package main

import (
	"context"
	"flag"

	"arrivo/internal/config"
	"arrivo/internal/database"
)

func runMigrate(ctx context.Context, args []string) error {
	if err := parseFlags(flag.NewFlagSet("migrate", flag.ContinueOnError), args); err != nil {
		return err
	}
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	pool, err := database.OpenPool(ctx, settings.URL, settings.MaxConnections)
	if err != nil {
		return err
	}
	defer pool.Close()
	return database.Migrate(ctx, pool)
}

package main

import (
	"context"

	"arrivo/internal/config"
	"arrivo/internal/database"
)

func runMigrate(ctx context.Context, _ []string) error {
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

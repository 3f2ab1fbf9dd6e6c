// Package migrations embeds the golang-migrate files that define the schema.
package migrations

import "embed"

// Files holds every migration. Migrations only move forward; a backup is the way back.
//
//go:embed *.sql
var Files embed.FS

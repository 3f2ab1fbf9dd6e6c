// Package arrivo holds the commands that generate internal/api and internal/db.
package arrivo

//go:generate go tool -modfile=tools.mod oapi-codegen -config api/oapi-codegen.yaml api/openapi.yaml
//go:generate go tool -modfile=tools.mod sqlc generate

package main

import (
	"context"
	"errors"
	"flag"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/config"
	"arrivo/internal/invitation"
	"arrivo/internal/server"
)

func runRestoreAdmin(ctx context.Context, args []string) error {
	var (
		orgID uuid.UUID
		admin invitation.Admin
	)
	flags := flag.NewFlagSet("restore-admin", flag.ContinueOnError)
	flags.Func("organization-id", "the `id` that create-organization printed (required)", func(value string) (err error) {
		orgID, err = uuid.Parse(value)
		return err
	})
	defineAdminFlags(flags, &admin)
	if err := parseFlags(flags, args, "organization-id", "admin-email"); err != nil {
		return err
	}
	return withServer(ctx, func(replica *server.Server, _ config.Server) error {
		isInvited, err := invitation.RestoreAdmin(ctx, replica.GetEnvironment(), orgID, admin)
		switch {
		case errors.Is(err, pgx.ErrNoRows):
			return fmt.Errorf("organization %s does not exist", orgID)
		case err != nil:
			return err
		case isInvited:
			fmt.Printf("%s is invited as an admin and can sign in now; `arrivo serve` sends the invitation email.\n", admin.Email)
		default:
			fmt.Printf("%s is now an admin.\n", admin.Email)
		}
		return nil
	})
}

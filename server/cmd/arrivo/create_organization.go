package main

import (
	"context"
	"flag"
	"fmt"
	"strings"
	"unicode/utf8"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/config"
	"arrivo/internal/invitation"
	"arrivo/internal/organization"
	"arrivo/internal/payperiod"
	"arrivo/internal/server"
)

const maxNameLength = 100

func runCreateOrganization(ctx context.Context, args []string) error {
	input, admin, err := parseCreateOrganizationArgs(args)
	if err != nil {
		return err
	}
	return withServer(ctx, func(replica *server.Server, _ config.Server) error {
		created, err := invitation.CreateOrganization(ctx, replica.GetEnvironment(), input, admin)
		if err != nil {
			return err
		}
		fmt.Printf("Created organization %s.\n%s can sign in now; `arrivo serve` sends the invitation email.\n", created.OrgID, created.Email)
		return nil
	})
}

func parseCreateOrganizationArgs(args []string) (input organization.Input, admin invitation.Admin, err error) {
	flags := flag.NewFlagSet("create-organization", flag.ContinueOnError)
	flags.Func("name", "the organization's `name` (required)", parseNameInto(&input.Name))
	flags.StringVar(&input.Timezone, "timezone", "", "IANA time `zone`, such as America/New_York (required)")
	flags.Func("pay-period-kind", "`kind` of pay period: weekly, biweekly, semimonthly or monthly (required)", func(value string) error {
		if !api.PayPeriodKind(value).Valid() {
			return fmt.Errorf("kind must be weekly, biweekly, semimonthly or monthly, got %q", value)
		}
		input.PayPeriodKind = payperiod.Kind(value)
		return nil
	})
	flags.Func("pay-period-anchor", "first `date` of any pay period, as YYYY-MM-DD (required)", func(value string) (err error) {
		input.PayPeriodAnchor, err = calendar.ParseDate(value)
		return err
	})
	defineAdminFlags(flags, &admin)
	err = parseFlags(flags, args, "name", "timezone", "pay-period-kind", "pay-period-anchor", "admin-email")
	return input, admin, err
}

func defineAdminFlags(flags *flag.FlagSet, admin *invitation.Admin) {
	flags.StringVar(&admin.Email, "admin-email", "", "the admin's `email` (required)")
	flags.Func("admin-name", "the admin's display `name`", parseNameInto(&admin.DisplayName))
	flags.Func("admin-language", "`language` of the invitation: en or es", func(value string) error {
		if admin.Language = api.Language(value); !admin.Language.Valid() {
			return fmt.Errorf("language must be en or es, got %q", value)
		}
		return nil
	})
}

func parseNameInto(name *string) func(string) error {
	return func(value string) error {
		*name = strings.TrimSpace(value)
		if length := utf8.RuneCountInString(*name); length == 0 || length > maxNameLength {
			return fmt.Errorf("name must have 1 to %d characters, got %d", maxNameLength, length)
		}
		return nil
	}
}

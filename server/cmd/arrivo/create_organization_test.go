package main

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"arrivo/internal/calendar"
	"arrivo/internal/invitation"
	"arrivo/internal/organization"
	"arrivo/internal/payperiod"
)

var validArgs = []string{
	"--name", " Harbor Logistics ", "--timezone", "America/New_York", "--pay-period-kind", "biweekly",
	"--pay-period-anchor", "2027-02-01", "--admin-email", "dana@example.com",
}

func TestParseCreateOrganizationArgs(t *testing.T) {
	t.Parallel()

	input, admin, err := parseCreateOrganizationArgs(validArgs)

	require.NoError(t, err)
	require.Equal(t, organization.Input{
		Name: "Harbor Logistics", Timezone: "America/New_York",
		PayPeriodKind: payperiod.Biweekly, PayPeriodAnchor: calendar.MustParseDate("2027-02-01"),
	}, input)
	require.Equal(t, invitation.Admin{Email: "dana@example.com"}, admin)
}

func TestParseCreateOrganizationArgsNamesMissingFlags(t *testing.T) {
	t.Parallel()

	_, _, err := parseCreateOrganizationArgs(validArgs[:6])

	require.EqualError(t, err, "create-organization requires --pay-period-anchor, --admin-email")
}

func TestParseCreateOrganizationArgsRejectsInvalidValues(t *testing.T) {
	t.Parallel()
	for expectedMessage, extraArgs := range map[string][]string{
		"kind must be weekly":      {"--pay-period-kind", "daily"},
		"date must be YYYY-MM-DD":  {"--pay-period-anchor", "2027-02-30"},
		"name must have 1 to 100":  {"--name", "  "},
		"language must be en or":   {"--admin-language", "fr"},
		`unexpected argument "Co"`: {"--name", "Harbor", "Co"},
	} {
		_, _, err := parseCreateOrganizationArgs(slices.Concat(validArgs, extraArgs))
		require.ErrorContains(t, err, expectedMessage)
	}
}

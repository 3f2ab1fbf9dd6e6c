// Package demo seeds organizations for development and end-to-end tests.
package demo

import (
	"context"

	"github.com/google/uuid"

	"arrivo/internal/app"
)

// Seeder creates an organization whose emails end in emailDomain, as of the environment's clock, and returns its id.
type Seeder func(ctx context.Context, env *app.Environment, emailDomain string) (uuid.UUID, error)

// Seeders holds each kind of organization by name.
var Seeders = map[string]Seeder{"empty": seedEmpty, "basic": seedBasic, "demo": seedDemo, "large": seedLarge}

// Login is a member of the demo organization to sign in as.
type Login struct {
	Email       string `json:"email"`
	Description string `json:"description"`
}

// ListLogins returns the test logins of the "demo" kind.
func ListLogins(emailDomain string) []Login {
	return []Login{
		{Email: "maya@" + emailDomain, Description: "Staff, due at work now"},
		{Email: "dana@" + emailDomain, Description: "Manager and admin"},
		{Email: "sam@" + emailDomain, Description: "Staff with a missing clock-out"},
		{Email: "noah@" + emailDomain, Description: "Invited, never signed in"},
	}
}

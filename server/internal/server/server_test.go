package server_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"arrivo/internal/servertest"
	"arrivo/internal/session"
)

func TestReadinessSucceedsWithDatabase(t *testing.T) {
	t.Parallel()
	servertest.RequireStatus(t, servertest.New(t).NewClient("").Get("/readyz"), http.StatusNoContent)
}

func TestUnknownRouteIsProblem(t *testing.T) {
	t.Parallel()
	servertest.RequireProblem(t, servertest.New(t).NewClient("").Get("/unknown"), http.StatusNotFound, "route_not_found")
}

func TestRequestWithoutSessionIsUnauthenticated(t *testing.T) {
	t.Parallel()
	servertest.RequireProblem(t, servertest.New(t).NewClient("").Get("/me"), http.StatusUnauthorized, "unauthenticated")
}

func TestUnusedSessionExpires(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	staff := server.CreateStaff()

	server.Clock.Advance(session.Lifetime + time.Minute)

	servertest.RequireProblem(t, staff.Get("/me"), http.StatusUnauthorized, "unauthenticated")
}

func TestManagerOperationRefusesStaff(t *testing.T) {
	t.Parallel()
	response := servertest.New(t).CreateStaff().Post("/sites", map[string]any{})

	servertest.RequireProblem(t, response, http.StatusForbidden, "manager_required")
}

func TestValidationNamesTheField(t *testing.T) {
	t.Parallel()
	manager := servertest.New(t).CreateManager()

	response := manager.Post("/sites", map[string]any{"name": "Depot", "lat": 40.7, "lng": -74, "radiusM": 600})

	servertest.RequireFieldError(t, response, "radiusM")
}

func TestNULCharacterIsRefused(t *testing.T) {
	t.Parallel()
	response := servertest.New(t).CreateStaff().Patch("/me", map[string]any{"displayName": "a\x00b"})

	servertest.RequireProblem(t, response, http.StatusBadRequest, "invalid_character")
}

func TestOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	response := servertest.New(t).CreateStaff().Patch("/me", map[string]any{"displayName": strings.Repeat("a", 600<<10)})

	servertest.RequireProblem(t, response, http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestExtremeDateIsRefused(t *testing.T) {
	t.Parallel()
	response := servertest.New(t).CreateStaff().Get("/hours?range=week&date=9999-12-31")

	servertest.RequireProblem(t, response, http.StatusBadRequest, "invalid_request")
}

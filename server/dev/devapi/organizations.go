package devapi

import (
	"encoding/json"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/dev/demo"
	"arrivo/internal/api"
	"arrivo/internal/invitation"
	"arrivo/internal/member"
	"arrivo/internal/organization"
	"arrivo/internal/session"
	"arrivo/internal/site"
)

func (routes *Routes) listLogins(*http.Request) (any, error) { return routes.Logins, nil }

func (routes *Routes) createOrganization(r *http.Request) (any, error) {
	var body struct{ Kind, EmailDomain string }
	if err := json.NewDecoder(r.Body).Decode(&body); err != nil {
		return nil, err
	}
	seed, ok := demo.Seeders[body.Kind]
	if !ok {
		return nil, fmt.Errorf("kind %q has no seeder", body.Kind)
	}
	orgID, err := seed(r.Context(), routes.Env, body.EmailDomain)
	return map[string]uuid.UUID{"id": orgID}, err
}

func (routes *Routes) listSites(r *http.Request) (any, error) {
	orgID, err := uuid.Parse(r.PathValue("id"))
	if err != nil {
		return nil, err
	}
	return site.ListActive(r.Context(), routes.Env.Pool, orgID)
}

// createSession signs a member in without a code, accepting their invitation if they have one.
func (routes *Routes) createSession(r *http.Request) (any, error) {
	var body struct{ Email string }
	if err := json.NewDecoder(r.Body).Decode(&body); err != nil {
		return nil, err
	}
	ctx, env, now := r.Context(), routes.Env, routes.Env.Now()
	var result api.SignInResult
	err := pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) (err error) {
		var orgID, memberID uuid.UUID
		err = tx.QueryRow(ctx, `UPDATE members SET status = 'active' WHERE email = $1 AND status <> 'removed' RETURNING org_id, id`,
			body.Email).Scan(&orgID, &memberID)
		if err != nil {
			return fmt.Errorf("find member %q: %w", body.Email, err)
		}
		if _, err = invitation.Accept(ctx, tx, memberID, now); err != nil {
			return err
		}
		if result.Member, err = member.Get(ctx, tx, orgID, memberID); err != nil {
			return err
		}
		org, err := organization.Get(ctx, tx, orgID)
		if err != nil {
			return err
		}
		result.Organization = org.ToAPI()
		result.Token, err = session.Create(ctx, tx, env.JWTSecret, memberID, session.Device{Name: "Browser preview"}, now)
		return err
	})
	return result, err
}

package session

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"arrivo/internal/app"
	"arrivo/internal/coalesce"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/problem"
)

const (
	// renewalInterval limits renewals to one write per session and day.
	renewalInterval    = 24 * time.Hour
	readConcurrency    = 1
	maxSessionsPerRead = 256
	readTimeout        = 5 * time.Second
)

// Authenticator checks tokens. It caches nothing: concurrent requests share a query that starts after they arrived.
type Authenticator struct {
	env   *app.Environment
	reads *coalesce.Queue[uuid.UUID, *db.ListSessionActorsRow]
}

// NewAuthenticator returns an authenticator that is safe for concurrent use.
func NewAuthenticator(env *app.Environment) *Authenticator {
	authenticator := &Authenticator{env: env}
	authenticator.reads = coalesce.NewQueue(coalesce.Config[uuid.UUID, *db.ListSessionActorsRow]{
		Run: authenticator.readSessions, Timeout: readTimeout, Concurrency: readConcurrency, MaxGroupSize: maxSessionsPerRead,
	})
	return authenticator
}

// Authenticate returns the active member that token belongs to, and renews the session.
// A failed database read is never reported as a 401, because the app signs out on one.
func (a *Authenticator) Authenticate(ctx context.Context, token string) (identity.Actor, error) {
	sessionID, err := parseToken(token, a.env.JWTSecret)
	if err != nil {
		return identity.Actor{}, problem.NewUnauthenticated("the bearer token is missing or invalid")
	}
	now := a.env.Now()
	row, err := a.reads.Submit(ctx, sessionID)
	if err != nil {
		return identity.Actor{}, fmt.Errorf("read session: %w", err)
	}
	if row == nil || !row.ExpiresAt.After(now) {
		return identity.Actor{}, problem.NewUnauthenticated("the session has expired or was revoked")
	}
	if now.Sub(row.RenewedAt) >= renewalInterval {
		err := db.New(a.env.Pool).RenewSession(ctx, db.RenewSessionParams{ID: sessionID, Now: now, ExpiresAt: now.Add(Lifetime)})
		if err != nil {
			return identity.Actor{}, fmt.Errorf("renew session: %w", err)
		}
	}
	return identity.Actor{
		SessionID: sessionID, MemberID: row.MemberID, OrgID: row.OrgID, IsManager: row.Role == "manager", IsAdmin: row.IsAdmin,
	}, nil
}

// readSessions returns nil for a session that does not exist or whose member is not active.
func (a *Authenticator) readSessions(ctx context.Context, sessionIDs []uuid.UUID) ([]*db.ListSessionActorsRow, error) {
	rows, err := db.New(a.env.Pool).ListSessionActors(ctx, sessionIDs)
	if err != nil {
		return nil, err
	}
	rowsByIndex := make([]*db.ListSessionActorsRow, len(sessionIDs))
	for _, row := range rows {
		rowsByIndex[row.RequestIndex] = &row
	}
	return rowsByIndex, nil
}

func parseToken(token string, jwtSecret []byte) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return jwtSecret, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}

// Package session issues, checks and revokes sessions.
//
// A token is a JWT that names a row of the sessions table. The row holds the expiry, so a session is renewed in use
// without a new token, also by a phone that only syncs in the background.
package session

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/app"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/problem"
)

const (
	// Lifetime is how long a session lasts after its last renewal.
	Lifetime = 90 * 24 * time.Hour
	// renewalInterval limits renewals to one write per session and day.
	renewalInterval = 24 * time.Hour
)

// Device describes the phone that holds a session.
type Device struct {
	ID   string
	Name string
}

// Create stores a session for memberID and returns its token.
func Create(
	ctx context.Context, tx db.DBTX, jwtSecret []byte, memberID uuid.UUID, device Device, now time.Time,
) (string, error) {
	sessionID := uuid.New()
	err := db.New(tx).InsertSession(ctx, db.InsertSessionParams{
		ID: sessionID, MemberID: memberID, DeviceID: device.ID, DeviceName: device.Name, Now: now, ExpiresAt: now.Add(Lifetime),
	})
	if err != nil {
		return "", fmt.Errorf("insert session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: sessionID.String(), Subject: memberID.String(), IssuedAt: jwt.NewNumericDate(now)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(jwtSecret)
}

// Authenticate returns the active member that token belongs to, and renews the session.
// A failed database read is never reported as a 401, because the app signs out on one.
func Authenticate(ctx context.Context, env *app.Environment, token string) (identity.Actor, error) {
	sessionID, err := parseToken(token, env.JWTSecret)
	if err != nil {
		return identity.Actor{}, problem.NewUnauthenticated("the bearer token is missing or invalid")
	}
	now, queries := env.Now(), db.New(env.Pool)
	row, err := queries.GetSessionActor(ctx, db.GetSessionActorParams{ID: sessionID, Now: now})
	if errors.Is(err, pgx.ErrNoRows) {
		return identity.Actor{}, problem.NewUnauthenticated("the session has expired or was revoked")
	}
	if err != nil {
		return identity.Actor{}, fmt.Errorf("read session: %w", err)
	}
	if now.Sub(row.RenewedAt) >= renewalInterval {
		if err := queries.RenewSession(ctx, db.RenewSessionParams{ID: sessionID, Now: now, ExpiresAt: now.Add(Lifetime)}); err != nil {
			return identity.Actor{}, fmt.Errorf("renew session: %w", err)
		}
	}
	return identity.Actor{
		SessionID: sessionID, MemberID: row.ID, OrgID: row.OrgID, IsManager: row.Role == "manager", IsAdmin: row.IsAdmin,
	}, nil
}

// RevokeAll ends every session of memberID.
func RevokeAll(ctx context.Context, tx pgx.Tx, memberID uuid.UUID) error {
	return db.New(tx).DeleteMemberSessions(ctx, memberID)
}

func parseToken(token string, jwtSecret []byte) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return jwtSecret, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}

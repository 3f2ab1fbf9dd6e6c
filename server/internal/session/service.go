// Package session issues, checks and revokes sessions.
//
// A token is a JWT that names a row of the sessions table. The row holds the expiry, so a session is renewed in use
// without a new token, also by a phone that only syncs in the background.
package session

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/live"
	"arrivo/internal/problem"
)

const (
	// Lifetime is how long a session lasts after its last renewal.
	Lifetime = 90 * 24 * time.Hour
	// maxSessionsPerMember bounds the device list. One more sign-in revokes the least recently renewed session.
	maxSessionsPerMember = 20
)

// Device describes the phone that holds a session.
type Device struct {
	ID   string
	Name string
}

// Create stores a session for memberID and returns its token. It replaces the member's previous session on that device.
func Create(
	ctx context.Context, tx db.DBTX, jwtSecret []byte, memberID uuid.UUID, device Device, now time.Time,
) (string, error) {
	sessionID, queries := uuid.New(), db.New(tx)
	err := queries.DeleteSupersededSessions(ctx, db.DeleteSupersededSessionsParams{
		MemberID: memberID, DeviceID: device.ID, RetainedCount: maxSessionsPerMember - 1,
	})
	if err != nil {
		return "", fmt.Errorf("delete superseded sessions: %w", err)
	}
	err = queries.InsertSession(ctx, db.InsertSessionParams{
		ID: sessionID, MemberID: memberID, DeviceID: device.ID, DeviceName: device.Name, Now: now, ExpiresAt: now.Add(Lifetime),
	})
	if err != nil {
		return "", fmt.Errorf("insert session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: sessionID.String(), Subject: memberID.String(), IssuedAt: jwt.NewNumericDate(now)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(jwtSecret)
}

// List returns the actor's unexpired sessions: the current one, then the most recently renewed.
func List(ctx context.Context, tx db.DBTX, actor identity.Actor, now time.Time) ([]api.Session, error) {
	rows, err := db.New(tx).ListMemberSessions(ctx, db.ListMemberSessionsParams{MemberID: actor.MemberID, CurrentID: actor.SessionID, Now: now})
	if err != nil {
		return nil, fmt.Errorf("list sessions: %w", err)
	}
	sessions := make([]api.Session, len(rows))
	for index, row := range rows {
		sessions[index] = api.Session{
			ID: row.ID, DeviceName: row.DeviceName, IsCurrent: row.ID == actor.SessionID, CreatedAt: row.CreatedAt, RenewedAt: row.RenewedAt,
		}
	}
	return sessions, nil
}

// Revoke ends one of the actor's sessions. It returns a 404 for another member's.
func Revoke(ctx context.Context, tx db.DBTX, actor identity.Actor, sessionID uuid.UUID) error {
	rowCount, err := db.New(tx).DeleteSession(ctx, db.DeleteSessionParams{ID: sessionID, MemberID: actor.MemberID})
	if err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	if rowCount == 0 {
		return problem.NewNotFound("session", sessionID)
	}
	// The revoked device refetches, gets a 401 and signs out.
	live.RecordPrivateChange(ctx, actor.OrgID, actor.MemberID, api.ResourceMe)
	return nil
}

// DeleteExpired deletes the sessions that have expired at now, and with them their push tokens.
func DeleteExpired(ctx context.Context, tx db.DBTX, now time.Time) error {
	return db.New(tx).DeleteExpiredSessions(ctx, now)
}

// RevokeAll ends every session of memberID.
func RevokeAll(ctx context.Context, tx pgx.Tx, memberID uuid.UUID) error {
	return db.New(tx).DeleteMemberSessions(ctx, memberID)
}

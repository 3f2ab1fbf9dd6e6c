// Package auth signs members in with a one-time code that it emails to them.
package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/http"
	"net/netip"
	"time"

	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/db"
	"arrivo/internal/member"
	"arrivo/internal/problem"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
)

func requestCode(ctx context.Context, env *app.Environment, request api.SignInCodeRequest, address netip.Addr) error {
	email, err := member.NormalizeEmail(request.Email)
	if err != nil {
		return err
	}
	now, queries := env.Now(), db.New(env.Pool)
	// The address is counted first, so that its limit also covers probing for invited emails.
	if err := countRequest(ctx, queries, getAddressSubject(address), now, addressLimit); err != nil {
		return err
	}
	memberships, err := listMemberships(ctx, queries, email, now)
	if err != nil {
		return err
	}
	if err := countRequest(ctx, queries, email, now, emailLimits...); err != nil {
		return err
	}
	language := api.Language(memberships[0].Language)
	if request.Language != nil {
		language = *request.Language
	}
	// A code that was mailed must be stored, even if the client has disconnected.
	return issueCode(context.WithoutCancel(ctx), env, email, language, now)
}

// issueCode stores the code only after mailing it, so that a mail failure leaves the previous code valid.
func issueCode(ctx context.Context, env *app.Environment, email string, language api.Language, now time.Time) error {
	code, codeHash, err := generateCode()
	if err != nil {
		return err
	}
	message, err := composeCodeEmail(email, code, language)
	if err != nil {
		return err
	}
	queries := db.New(env.Pool)
	if err := env.Mail.Send(ctx, message); err != nil {
		env.Logger.ErrorContext(ctx, "sign-in code email failed", "error", err)
		// Retries during a mail outage must not exhaust the member's limit.
		if err := queries.DecrementRateLimitCounters(ctx, digestSubject(email)); err != nil {
			return fmt.Errorf("decrement rate limit counters: %w", err)
		}
		return problem.New(http.StatusServiceUnavailable, "mail_unavailable", "the mail server did not accept the email; retry later")
	}
	return queries.ReplaceSignInCode(ctx, db.ReplaceSignInCodeParams{Email: email, CodeHash: codeHash, ExpiresAt: now.Add(codeLifetime)})
}

func generateCode() (code string, codeHash []byte, err error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", nil, fmt.Errorf("generate sign-in code: %w", err)
	}
	code = fmt.Sprintf("%06d", number)
	codeHash, err = bcrypt.GenerateFromPassword([]byte(code), bcrypt.DefaultCost)
	return code, codeHash, err
}

// checkCode returns the stored hash if code matches it. It commits the attempt before comparing,
// so concurrent guesses cannot exceed maxCodeAttempts.
func checkCode(ctx context.Context, queries *db.Queries, email, code string, now time.Time) (codeHash []byte, err error) {
	stored, err := queries.CountSignInAttempt(ctx, db.CountSignInAttemptParams{Email: email, Now: now, MaxAttempts: maxCodeAttempts})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, newCodeExpiredError()
	}
	if err != nil {
		return nil, fmt.Errorf("count sign-in attempt: %w", err)
	}
	if bcrypt.CompareHashAndPassword(stored.CodeHash, []byte(code)) != nil {
		return nil, problem.NewInvalid("code", "invalid_code", "code does not match the newest code of this email").
			WithExtension("remainingAttempts", maxCodeAttempts-stored.AttemptCount)
	}
	return stored.CodeHash, nil
}

// consumeCode deletes a checked code and resets the email's rate limits. Of two concurrent calls, one fails.
func consumeCode(ctx context.Context, tx pgx.Tx, email string, codeHash []byte) error {
	queries := db.New(tx)
	rowCount, err := queries.ConsumeSignInCode(ctx, db.ConsumeSignInCodeParams{Email: email, CodeHash: codeHash})
	if err != nil {
		return fmt.Errorf("delete sign-in code: %w", err)
	}
	if rowCount == 0 {
		return newCodeExpiredError()
	}
	return queries.DeleteRateLimitCounters(ctx, digestSubject(email))
}

func newCodeExpiredError() error {
	return problem.NewInvalid("code", "code_expired", "the code has expired, was used or had %d wrong attempts; request a new one", maxCodeAttempts)
}

-- name: ListSignInMemberships :many
SELECT members.id, members.org_id, members.language, organizations.name AS organization_name
FROM members
JOIN organizations ON organizations.id = members.org_id
WHERE members.email = sqlc.arg(email)::text AND (
    members.status = 'active'
    OR members.status = 'invited' AND EXISTS (
        SELECT FROM invitations WHERE member_id = members.id AND invitations.status = 'pending' AND expires_at > @now
    )
)
ORDER BY organizations.name, organizations.id;

-- name: ReplaceSignInCode :exec
INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES (@email, @code_hash, @expires_at)
ON CONFLICT (email) DO UPDATE SET code_hash = excluded.code_hash, attempt_count = 0, expires_at = excluded.expires_at;

-- name: CountSignInAttempt :one
UPDATE sign_in_codes SET attempt_count = attempt_count + 1
WHERE email = @email AND expires_at > @now AND attempt_count < @max_attempts
RETURNING code_hash, attempt_count;

-- name: UncountSignInAttempt :exec
UPDATE sign_in_codes SET attempt_count = attempt_count - 1 WHERE email = @email AND code_hash = @code_hash;

-- name: ConsumeSignInCode :execrows
DELETE FROM sign_in_codes WHERE email = @email AND code_hash = @code_hash;

-- name: DeleteExpiredSignInCodes :exec
DELETE FROM sign_in_codes WHERE expires_at <= @now;

-- name: UpsertAuthUser :one
INSERT INTO auth_users (id, email) VALUES (@id, @email)
ON CONFLICT (email) DO UPDATE SET email = excluded.email
RETURNING id;

-- name: DeleteUnlinkedSignInCode :exec
DELETE FROM sign_in_codes WHERE sign_in_codes.email = @email AND NOT EXISTS (SELECT FROM members WHERE members.email = sign_in_codes.email);

-- name: DeleteUnlinkedAuthUser :exec
DELETE FROM auth_users WHERE auth_users.email = @email AND NOT EXISTS (SELECT FROM members WHERE auth_user_id = auth_users.id);

-- name: IncrementRateLimitCounter :one
INSERT INTO rate_limit_counters AS counter (limit_name, subject_digest, request_count, resets_at)
VALUES (@limit_name, @subject_digest, 1, @resets_at)
ON CONFLICT (subject_digest, limit_name) DO UPDATE SET
    request_count = CASE WHEN counter.resets_at <= sqlc.arg(now)::timestamptz THEN 1 ELSE counter.request_count + 1 END,
    resets_at = CASE WHEN counter.resets_at <= sqlc.arg(now)::timestamptz THEN excluded.resets_at ELSE counter.resets_at END
RETURNING request_count, resets_at;

-- name: DecrementRateLimitCounters :exec
UPDATE rate_limit_counters SET request_count = request_count - 1 WHERE subject_digest = @subject_digest;

-- name: DeleteRateLimitCounters :exec
DELETE FROM rate_limit_counters WHERE subject_digest = @subject_digest;

-- name: DeleteExpiredRateLimitCounters :exec
DELETE FROM rate_limit_counters WHERE resets_at <= @now;

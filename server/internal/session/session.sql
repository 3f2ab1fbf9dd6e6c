-- name: InsertSession :exec
INSERT INTO sessions (id, member_id, device_id, device_name, created_at, renewed_at, expires_at)
VALUES (@id, @member_id, @device_id, @device_name, @now, @now, @expires_at);

-- name: ListSessionActors :many
-- The subquery hides the length of ids from the planner, which would otherwise plan this again on every call.
-- LATERAL with LIMIT makes one lookup for each id, where a join may read a whole table that has no statistics yet.
SELECT (requested.position - 1)::integer AS request_index, session.member_id, session.renewed_at, session.expires_at,
    member.org_id, member.role, member.is_admin
FROM unnest((SELECT @ids::uuid[])) WITH ORDINALITY AS requested (id, position),
    LATERAL (SELECT member_id, renewed_at, expires_at FROM sessions WHERE sessions.id = requested.id LIMIT 1) AS session,
    LATERAL (SELECT org_id, role, is_admin, status FROM members WHERE members.id = session.member_id LIMIT 1) AS member
WHERE member.status = 'active';

-- name: RenewSession :exec
UPDATE sessions SET renewed_at = @now, expires_at = @expires_at WHERE id = @id;

-- name: DeleteMemberSessions :exec
DELETE FROM sessions WHERE member_id = @member_id;

-- name: DeleteSession :execrows
DELETE FROM sessions WHERE id = @id AND member_id = @member_id;

-- name: DeleteSupersededSessions :exec
DELETE FROM sessions
WHERE sessions.member_id = @member_id AND (
    (sessions.device_id = @device_id AND sessions.device_id <> '')
    OR sessions.id IN (SELECT id FROM sessions WHERE member_id = @member_id ORDER BY renewed_at DESC OFFSET sqlc.arg(retained_count)::integer)
);

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;

-- name: ListMemberSessions :many
SELECT * FROM sessions WHERE member_id = @member_id AND expires_at > @now ORDER BY id = @current_id DESC, renewed_at DESC, id;

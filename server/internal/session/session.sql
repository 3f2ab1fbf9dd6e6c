-- name: InsertSession :exec
INSERT INTO sessions (id, member_id, device_id, device_name, created_at, renewed_at, expires_at)
VALUES (@id, @member_id, @device_id, @device_name, @now, @now, @expires_at);

-- name: GetSessionActor :one
SELECT members.id, members.org_id, members.role, members.is_admin, sessions.renewed_at
FROM sessions
JOIN members ON members.id = sessions.member_id
WHERE sessions.id = @id AND sessions.expires_at > @now AND members.status = 'active';

-- name: RenewSession :exec
UPDATE sessions SET renewed_at = @now, expires_at = @expires_at WHERE id = @id;

-- name: DeleteMemberSessions :exec
DELETE FROM sessions WHERE member_id = @member_id;

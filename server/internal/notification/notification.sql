-- name: InsertNotifications :many
INSERT INTO notifications (id, member_id, kind, subject, created_at)
SELECT gen_random_uuid(), members.id, @kind, @subject, @created_at
FROM members
WHERE members.org_id = @org_id AND members.id = ANY(@member_ids::uuid[]) AND members.status = 'active'
RETURNING id;

-- name: ListManagersToNotify :many
SELECT id FROM members WHERE org_id = @org_id AND role = 'manager' AND status = 'active' AND id <> @except_member_id;

-- name: ListInboxPage :many
SELECT * FROM notifications
WHERE member_id = @member_id AND sequence_number < @before_sequence_number
ORDER BY sequence_number DESC
LIMIT sqlc.arg(row_limit)::integer;

-- name: CountUnreadNotifications :one
SELECT count(*)::integer
FROM (SELECT FROM notifications WHERE member_id = @member_id AND read_at IS NULL LIMIT sqlc.arg(row_limit)::integer) AS unread;

-- name: MarkNotificationsRead :exec
UPDATE notifications SET read_at = @now::timestamptz
WHERE member_id = @member_id AND read_at IS NULL AND (sqlc.narg(ids)::uuid[] IS NULL OR id = ANY(sqlc.narg(ids)::uuid[]));

-- name: GetNotificationDelivery :one
SELECT sqlc.embed(notifications), members.email, members.language, organizations.name AS organization_name
FROM notifications
JOIN members ON members.id = notifications.member_id
JOIN organizations ON organizations.id = members.org_id
WHERE notifications.id = @id AND members.status = 'active';

-- name: DeleteInbox :exec
DELETE FROM notifications WHERE member_id = @member_id;

-- name: DeleteReplacedDeviceTokens :exec
DELETE FROM device_tokens WHERE session_id = @session_id AND token <> @token;

-- name: UpsertDeviceToken :one
INSERT INTO device_tokens (id, member_id, session_id, platform, token, updated_at)
VALUES (gen_random_uuid(), @member_id, @session_id, @platform, @token, @updated_at)
ON CONFLICT (token) DO UPDATE
SET member_id = excluded.member_id, session_id = excluded.session_id, platform = excluded.platform, updated_at = excluded.updated_at
RETURNING id;

-- name: GetDeviceToken :one
SELECT * FROM device_tokens WHERE id = @id;

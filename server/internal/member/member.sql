-- name: LockMember :one
SELECT * FROM members WHERE id = @id AND org_id = @org_id FOR NO KEY UPDATE;

-- name: GetMemberWithSites :one
SELECT sqlc.embed(members), ARRAY(SELECT site_id FROM member_sites WHERE member_id = members.id ORDER BY site_id)::uuid[] AS site_ids
FROM members
WHERE id = @id AND org_id = @org_id;

-- name: HasOtherActiveManager :one
SELECT EXISTS (SELECT FROM members WHERE org_id = @org_id AND id <> @id AND role = 'manager' AND status = 'active');

-- name: RecordMemberSync :exec
UPDATE members SET last_sync_at = @now::timestamptz
WHERE id = @id AND (last_sync_at IS NULL OR last_sync_at < sqlc.arg(now)::timestamptz - interval '1 minute');

-- name: InsertFirstInvitations :many
INSERT INTO invitations (id, org_id, member_id, role, invited_by, status, created_at, expires_at)
SELECT gen_random_uuid(), members.org_id, members.id, members.role, sqlc.arg(invited_by)::uuid, 'pending', @now, @expires_at
FROM members
WHERE members.org_id = @org_id AND members.id = ANY(@member_ids::uuid[])
RETURNING id;

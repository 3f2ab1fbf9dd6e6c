-- name: LockOrInsertMemberByEmail :one
-- The no-op update locks and returns an existing row, also one that a concurrent transaction has just inserted.
INSERT INTO members (id, org_id, email, display_name, role, status, created_at)
VALUES (@id, @org_id, sqlc.arg(email)::text, @display_name, 'staff', 'invited', @now)
ON CONFLICT (org_id, email) DO UPDATE SET status = members.status
RETURNING *;

-- name: MarkMemberInvited :one
UPDATE members
SET status = 'invited', role = @role, is_admin = @is_admin, display_name = @display_name, language = @language
WHERE id = @id
RETURNING *;

-- name: InsertMembershipGap :exec
INSERT INTO membership_gaps (id, member_id, removed_at, returned_at) VALUES (@id, @member_id, @removed_at, @returned_at);

-- name: ActivateMember :exec
UPDATE members SET status = 'active', auth_user_id = @auth_user_id, language = coalesce(sqlc.narg(language), language) WHERE id = @id;

-- name: GrantMemberAdmin :exec
UPDATE members SET role = 'manager', is_admin = true WHERE id = @id;

-- name: MarkMemberRemoved :exec
UPDATE members SET status = 'removed', is_admin = false, removed_at = sqlc.arg(now)::timestamptz
WHERE id = @id AND status <> 'removed';

-- name: EraseMemberEmail :exec
UPDATE members SET email = NULL, auth_user_id = NULL WHERE id = @id;

-- name: LockOrganizationAdmins :exec
SELECT pg_advisory_xact_lock(hashtextextended('admins:' || sqlc.arg(org_id)::uuid::text, 0));

-- name: HasOtherActiveAdmin :one
SELECT EXISTS (SELECT FROM members WHERE org_id = @org_id AND id <> @id AND is_admin AND status = 'active');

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

-- name: RecordMemberSyncs :exec
UPDATE members SET last_sync_at = @now::timestamptz WHERE id = ANY(@ids::uuid[]);

-- name: LockMembers :many
SELECT * FROM members WHERE id = ANY(@ids::uuid[]) AND org_id = @org_id ORDER BY id FOR NO KEY UPDATE;

-- name: UpdateMember :exec
UPDATE members
SET display_name = coalesce(sqlc.narg(display_name), display_name),
    first_name = coalesce(sqlc.narg(first_name), first_name),
    last_name = coalesce(sqlc.narg(last_name), last_name),
    payroll_id = coalesce(sqlc.narg(payroll_id), payroll_id),
    is_overtime_exempt = coalesce(sqlc.narg(is_overtime_exempt), is_overtime_exempt),
    role = @role,
    is_admin = @is_admin
WHERE id = @id;

-- name: UpdateOwnProfile :exec
UPDATE members
SET display_name = coalesce(sqlc.narg(display_name), display_name), language = coalesce(sqlc.narg(language), language)
WHERE id = @id;

-- name: ListUnknownSiteIDs :many
SELECT requested.id::uuid FROM unnest(@site_ids::uuid[]) AS requested (id)
WHERE NOT EXISTS (SELECT FROM sites WHERE sites.id = requested.id AND sites.org_id = @org_id);

-- name: InsertMemberSites :exec
INSERT INTO member_sites (member_id, site_id)
SELECT member_id, site_id FROM unnest(@member_ids::uuid[]) AS member_id, unnest(@site_ids::uuid[]) AS site_id
ON CONFLICT DO NOTHING;

-- name: DeleteSitesOfMember :exec
DELETE FROM member_sites WHERE member_id = @member_id;

-- name: DeleteMembersOfSite :exec
DELETE FROM member_sites WHERE site_id = @site_id AND member_id = ANY(@member_ids::uuid[]);

-- name: LockOrganizationRoster :exec
SELECT pg_advisory_xact_lock(hashtextextended('roster:' || sqlc.arg(org_id)::uuid::text, 0));

-- name: ListPayrollIDsInUse :many
SELECT payroll_id FROM members
WHERE org_id = @org_id AND payroll_id = ANY(@payroll_ids::text[]) AND payroll_id <> '' AND status <> 'removed';

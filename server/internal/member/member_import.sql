-- name: ListMembersWithSites :many
SELECT sqlc.embed(members), ARRAY(SELECT site_id FROM member_sites WHERE member_id = members.id)::uuid[] AS site_ids
FROM members
WHERE org_id = @org_id;

-- name: UpsertImportedMembers :exec
INSERT INTO members (id, org_id, email, display_name, first_name, last_name, payroll_id, role, language, status, created_at)
SELECT id, @org_id, email, display_name, first_name, last_name, payroll_id, role, @language, 'invited', @now
FROM (
    SELECT unnest(@ids::uuid[]) AS id, unnest(@emails::text[]) AS email, unnest(@display_names::text[]) AS display_name,
        unnest(@first_names::text[]) AS first_name, unnest(@last_names::text[]) AS last_name,
        unnest(@payroll_ids::text[]) AS payroll_id, unnest(@roles::text[]) AS role
) AS imported
ON CONFLICT (id) DO UPDATE SET
    display_name = excluded.display_name, first_name = excluded.first_name, last_name = excluded.last_name,
    payroll_id = excluded.payroll_id, role = excluded.role;

-- name: InsertImportedMemberSites :exec
INSERT INTO member_sites (member_id, site_id)
SELECT unnest(@member_ids::uuid[]), unnest(@site_ids::uuid[])
ON CONFLICT DO NOTHING;

-- name: LockOrganizationMembersByEmail :exec
SELECT FROM members WHERE org_id = @org_id AND email = ANY(@emails::text[]) ORDER BY id FOR NO KEY UPDATE;

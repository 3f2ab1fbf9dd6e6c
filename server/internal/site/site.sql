-- name: InsertSite :one
INSERT INTO sites (id, org_id, name, address_text, lat, lng, radius_m, created_from_request_id, created_at)
VALUES (@id, @org_id, @name, @address_text, @lat, @lng, @radius_m, @created_from_request_id, @created_at)
ON CONFLICT (id) DO NOTHING
RETURNING *;

-- name: UpdateSite :one
UPDATE sites
SET name = coalesce(sqlc.narg(name), name), address_text = coalesce(sqlc.narg(address_text), address_text),
    lat = coalesce(sqlc.narg(lat), lat), lng = coalesce(sqlc.narg(lng), lng),
    radius_m = coalesce(sqlc.narg(radius_m), radius_m), status = coalesce(sqlc.narg(status), status)
WHERE id = @id AND org_id = @org_id
RETURNING *;

-- name: ListSitesWithMemberCount :many
SELECT sqlc.embed(sites), count(members.id)::integer AS member_count
FROM sites
LEFT JOIN member_sites ON member_sites.site_id = sites.id
LEFT JOIN members ON members.id = member_sites.member_id AND members.status <> 'removed'
WHERE sites.org_id = @org_id
GROUP BY sites.id
ORDER BY fold_text(sites.name), sites.id;

-- name: ListActiveSitesOfMember :many
SELECT sites.* FROM sites
JOIN member_sites ON member_sites.site_id = sites.id
WHERE member_sites.member_id = @member_id AND sites.status = 'active'
ORDER BY fold_text(sites.name), sites.id;

-- name: ListActiveSitesOfOrganization :many
SELECT * FROM sites WHERE org_id = @org_id AND status = 'active' ORDER BY fold_text(name), id;

-- name: ListSitesForImport :many
SELECT * FROM sites WHERE org_id = @org_id;

-- name: UpsertImportedSites :exec
INSERT INTO sites (id, org_id, name, address_text, lat, lng, radius_m, created_at)
SELECT unnest(@ids::uuid[]), @org_id, unnest(@names::text[]), unnest(@address_texts::text[]),
    unnest(@lats::float8[]), unnest(@lngs::float8[]), unnest(@radii_m::integer[]), @now
ON CONFLICT (id) DO UPDATE SET
    address_text = excluded.address_text, lat = excluded.lat, lng = excluded.lng, radius_m = excluded.radius_m;

-- name: ListSiteRequestsByIDs :many
SELECT sqlc.embed(site_requests), requester.display_name AS member_name, decider.display_name AS decider_name
FROM site_requests
JOIN members requester ON requester.id = site_requests.member_id
LEFT JOIN members decider ON decider.id = site_requests.decider_id
WHERE site_requests.org_id = @org_id AND site_requests.id = ANY(@ids::uuid[])
ORDER BY site_requests.created_at, site_requests.id;

-- name: InsertSiteRequest :exec
INSERT INTO site_requests (id, org_id, member_id, name, address_text, lat, lng, radius_m, created_at)
VALUES (@id, @org_id, @member_id, @name, @address_text, @lat, @lng, @radius_m, @created_at);

-- name: DecideSiteRequest :exec
UPDATE site_requests
SET state = @state, decider_id = @decider_id, decision_note = @decision_note, decided_at = @decided_at, site_id = @site_id
WHERE id = @id;

-- name: WithdrawSiteRequest :exec
UPDATE site_requests SET state = 'withdrawn' WHERE id = @id;

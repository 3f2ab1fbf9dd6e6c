-- name: InsertCorrection :exec
INSERT INTO correction_requests (
    id, org_id, member_id, time_entry_id, time_entry_version, recorded, site_id, is_void, proposed_start, proposed_end,
    proposed_work_date, proposed_breaks, proposed_breaks_min, scheduled_start, scheduled_end, reason, created_at
) VALUES (
    @id, @org_id, @member_id, @time_entry_id, @time_entry_version, @recorded, @site_id, @is_void, @proposed_start, @proposed_end,
    @proposed_work_date, @proposed_breaks, @proposed_breaks_min, @scheduled_start, @scheduled_end, @reason, @created_at
);

-- name: GetCorrection :one
SELECT * FROM correction_requests WHERE id = @id AND org_id = @org_id;

-- name: ResolveCorrection :exec
UPDATE correction_requests
SET state = @state, time_entry_id = @time_entry_id, decider_id = @decider_id, decision_note = @decision_note, decided_at = @decided_at
WHERE id = @id;

-- name: ListCorrectionsByIDs :many
SELECT sqlc.embed(request), requester.display_name AS member_name, decider.display_name AS decider_name,
    sites.name AS site_name, time_entries.version AS current_entry_version
FROM correction_requests request
JOIN members requester ON requester.id = request.member_id
LEFT JOIN members decider ON decider.id = request.decider_id
LEFT JOIN sites ON sites.id = request.site_id
LEFT JOIN time_entries ON time_entries.id = request.time_entry_id
WHERE request.org_id = @org_id AND request.id = ANY(sqlc.arg(ids)::uuid[])
ORDER BY array_position(sqlc.arg(ids)::uuid[], request.id);

-- name: ListPendingCorrectionIDs :many
SELECT request.id
FROM correction_requests request
LEFT JOIN time_entries ON time_entries.id = request.time_entry_id
WHERE request.org_id = @org_id AND request.member_id = @member_id AND request.state = 'pending'
    AND (request.proposed_work_date BETWEEN sqlc.arg(start_date)::date AND sqlc.arg(end_date)::date
        OR time_entries.work_date BETWEEN sqlc.arg(start_date)::date AND sqlc.arg(end_date)::date)
ORDER BY request.proposed_start, request.id;

-- name: CountPendingCorrectionsOfMember :one
SELECT count(*) FROM correction_requests WHERE org_id = @org_id AND member_id = @member_id AND state = 'pending';

-- name: LockPunchingMember :one
SELECT members.status, members.last_sync_at, organizations.timezone, organizations.undo_window_min, organizations.max_paid_break_minutes
FROM members
JOIN organizations ON organizations.id = members.org_id
WHERE members.id = @member_id
FOR NO KEY UPDATE OF members;

-- name: ListPunchesByEventID :many
-- LATERAL with LIMIT makes one lookup by primary key for each id. With `= ANY`, a plan that was made while the table was
-- nearly empty reads all of the member's rows until the next ANALYZE.
SELECT punch.*
FROM unnest(@device_event_ids::uuid[]) AS event (id),
    LATERAL (SELECT * FROM punch_events WHERE member_id = @member_id AND device_event_id = event.id LIMIT 1) AS punch;

-- name: ListSitesOfPunches :many
SELECT id, name, lat, lng, radius_m FROM sites WHERE org_id = @org_id AND id = ANY(@ids::uuid[]);

-- name: ListEntriesForPunches :many
-- Selects every entry that the rules can consult for punches from min_at to max_at, and little else.
WITH open_entries AS (
    SELECT running.id, running.start_at FROM time_entries running
    WHERE running.member_id = @member_id AND running.state = 'open'
        AND running.start_at BETWEEN sqlc.arg(min_at)::timestamptz - interval '24 hours' AND sqlc.arg(max_at)::timestamptz
), needed AS (
    SELECT open_entries.id FROM open_entries
    -- The entries of the targets and of the punches that were sent before.
    UNION SELECT (SELECT punch.time_entry_id FROM punch_events punch WHERE punch.member_id = @member_id AND punch.device_event_id = event.id)
    FROM unnest(@device_event_ids::uuid[]) AS event (id)
    -- The closed entries that a new or newly closed entry could overlap.
    UNION SELECT closed.id FROM time_entries closed
    WHERE closed.member_id = @member_id AND closed.state = 'closed' AND tstzrange(closed.start_at, closed.end_at) && tstzrange(
        least(sqlc.arg(min_at)::timestamptz, (SELECT min(open_entries.start_at) FROM open_entries)), sqlc.arg(max_at)::timestamptz, '[]'
    )
    -- The latest entry, and one more for each that an undo may void.
    UNION (
        SELECT latest.id FROM time_entries latest WHERE latest.member_id = @member_id AND latest.state <> 'voided'
        ORDER BY latest.start_at DESC, latest.end_at DESC, latest.provisional_until DESC NULLS LAST
        LIMIT 1 + sqlc.arg(undo_count)::integer
    )
)
SELECT entry.*,
    (SELECT sites.name FROM sites WHERE sites.id = entry.site_id) AS site_name,
    (SELECT pending.id FROM correction_requests pending WHERE pending.time_entry_id = entry.id AND pending.state = 'pending') AS pending_correction_id
FROM needed, LATERAL (SELECT * FROM time_entries WHERE time_entries.id = needed.id LIMIT 1) AS entry;

-- name: InsertPunch :exec
INSERT INTO punch_events (
    member_id, device_event_id, device_id, kind, at, trigger, site_id, target_event_id,
    lat, lng, accuracy_m, is_mocked, status, code, time_entry_id, received_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16);

-- name: EraseUndonePunchCoordinates :exec
UPDATE punch_events SET lat = NULL, lng = NULL, accuracy_m = NULL WHERE member_id = @member_id AND device_event_id = @device_event_id;

-- name: HasConfirmationSince :one
SELECT EXISTS (SELECT FROM period_confirmations WHERE member_id = @member_id AND period_end >= @work_date);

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
-- Selects the entries that the rules can consult for punches from min_at to max_at. An entry may appear twice, because
-- removing duplicates here would cost more than the three index scans.
SELECT entry.*,
    (SELECT sites.name FROM sites WHERE sites.id = entry.site_id) AS site_name,
    (SELECT pending.id FROM correction_requests pending WHERE pending.time_entry_id = entry.id AND pending.state = 'pending') AS pending_correction_id
FROM (
    SELECT * FROM time_entries running
    WHERE running.member_id = @member_id AND running.state = 'open'
        AND running.start_at BETWEEN sqlc.arg(min_at)::timestamptz - interval '24 hours' AND sqlc.arg(max_at)::timestamptz
    UNION ALL
    -- The closed entries that a new entry or one of those open entries could overlap. An entry lasts at most 24 hours.
    SELECT * FROM time_entries closed
    WHERE closed.member_id = @member_id AND closed.state = 'closed'
        AND closed.start_at BETWEEN sqlc.arg(min_at)::timestamptz - interval '48 hours' AND sqlc.arg(max_at)::timestamptz
        AND closed.end_at > least(sqlc.arg(min_at)::timestamptz, (
            SELECT min(running.start_at) FROM time_entries running
            WHERE running.member_id = @member_id AND running.state = 'open'
                AND running.start_at >= sqlc.arg(min_at)::timestamptz - interval '24 hours'
        ))
    UNION ALL (
        -- The latest entry, and one more for each that an undo may void.
        SELECT * FROM time_entries latest WHERE latest.member_id = @member_id AND latest.state <> 'voided'
        ORDER BY latest.start_at DESC, latest.end_at DESC, latest.provisional_until DESC NULLS LAST
        LIMIT 1 + sqlc.arg(undo_count)::integer
    )
) AS entry;

-- name: ListEntriesByID :many
-- Its columns are those of ListEntriesForPunches.
SELECT entry.*,
    (SELECT sites.name FROM sites WHERE sites.id = entry.site_id) AS site_name,
    (SELECT pending.id FROM correction_requests pending WHERE pending.time_entry_id = entry.id AND pending.state = 'pending') AS pending_correction_id
FROM unnest(@ids::uuid[]) AS requested (id), LATERAL (SELECT * FROM time_entries WHERE time_entries.id = requested.id LIMIT 1) AS entry;

-- name: InsertPunch :exec
INSERT INTO punch_events (
    member_id, device_event_id, device_id, kind, at, trigger, site_id, target_event_id,
    lat, lng, accuracy_m, is_mocked, status, code, time_entry_id, received_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16);

-- name: EraseUndonePunchCoordinates :exec
UPDATE punch_events SET lat = NULL, lng = NULL, accuracy_m = NULL WHERE member_id = @member_id AND device_event_id = @device_event_id;

-- name: HasConfirmationSince :one
SELECT EXISTS (SELECT FROM period_confirmations WHERE member_id = @member_id AND period_end >= @work_date);

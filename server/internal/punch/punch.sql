-- These statements serve a group of batches. Their array parameters are the columns of one table of keys, and LATERAL with
-- LIMIT or OFFSET makes one lookup for each key. With a join, a plan that was made while the table was nearly empty reads
-- all of its rows until the next ANALYZE.

-- name: LockPunchingMembers :many
-- Skips the members that another transaction has locked, so that a group neither waits for one of them nor deadlocks.
SELECT member.*
FROM unnest(@member_ids::uuid[]) AS requested (id), LATERAL (
    SELECT members.id, members.last_sync_at, organizations.timezone, organizations.undo_window_min, organizations.max_paid_break_minutes
    FROM members
    JOIN organizations ON organizations.id = members.org_id
    WHERE members.id = requested.id AND members.status = 'active'
    FOR NO KEY UPDATE OF members SKIP LOCKED
) AS member;

-- name: ListPunchesByEventID :many
SELECT punch.*
FROM (SELECT unnest(@member_ids::uuid[]) AS member_id, unnest(@device_event_ids::uuid[]) AS id) AS event, LATERAL (
    SELECT * FROM punch_events WHERE punch_events.member_id = event.member_id AND punch_events.device_event_id = event.id LIMIT 1
) AS punch;

-- name: ListSitesOfPunches :many
-- A group spans organizations, so the caller compares org_id.
SELECT id, org_id, name, lat, lng, radius_m FROM sites WHERE id = ANY(@ids::uuid[]);

-- name: ListEntriesForPunches :many
-- Selects the entries that the rules can consult for punches from min_at to max_at. An entry may appear twice, because
-- removing duplicates here would cost more than the three index scans.
SELECT entry.*,
    (SELECT sites.name FROM sites WHERE sites.id = entry.site_id) AS site_name,
    (SELECT pending.id FROM correction_requests pending WHERE pending.time_entry_id = entry.id AND pending.state = 'pending') AS pending_correction_id
FROM (
    SELECT unnest(@member_ids::uuid[]) AS member_id, unnest(@min_instants::timestamptz[]) AS min_at,
        unnest(@max_instants::timestamptz[]) AS max_at, unnest(@undo_counts::integer[]) AS undo_count
) AS scope, LATERAL (
    SELECT * FROM time_entries running
    WHERE running.member_id = scope.member_id AND running.state = 'open'
        AND running.start_at BETWEEN scope.min_at - interval '24 hours' AND scope.max_at
    UNION ALL
    -- The closed entries that a new entry or one of those open entries could overlap. An entry lasts at most 24 hours.
    SELECT * FROM time_entries closed
    WHERE closed.member_id = scope.member_id AND closed.state = 'closed'
        AND closed.start_at BETWEEN scope.min_at - interval '48 hours' AND scope.max_at
        AND closed.end_at > least(scope.min_at, (
            SELECT min(running.start_at) FROM time_entries running
            WHERE running.member_id = scope.member_id AND running.state = 'open' AND running.start_at >= scope.min_at - interval '24 hours'
        ))
    UNION ALL (
        -- The latest entry, and one more for each that an undo may void.
        SELECT * FROM time_entries latest WHERE latest.member_id = scope.member_id AND latest.state <> 'voided'
        ORDER BY latest.start_at DESC, latest.end_at DESC, latest.provisional_until DESC NULLS LAST
        LIMIT 1 + scope.undo_count
    )
    OFFSET 0
) AS entry;

-- name: ListEntriesByID :many
-- Its columns are those of ListEntriesForPunches.
SELECT entry.*,
    (SELECT sites.name FROM sites WHERE sites.id = entry.site_id) AS site_name,
    (SELECT pending.id FROM correction_requests pending WHERE pending.time_entry_id = entry.id AND pending.state = 'pending') AS pending_correction_id
FROM unnest(@ids::uuid[]) AS requested (id), LATERAL (SELECT * FROM time_entries WHERE time_entries.id = requested.id LIMIT 1) AS entry;

-- name: ListScheduleDaysForPunches :many
SELECT day.*
FROM (SELECT unnest(@member_ids::uuid[]) AS member_id, unnest(@start_dates::date[]) AS start_date, unnest(@end_dates::date[]) AS end_date) AS scope,
    LATERAL (
        SELECT * FROM schedule_days
        WHERE schedule_days.member_id = scope.member_id AND is_in_force(date, valid_from, valid_through, scope.start_date, scope.end_date)
        OFFSET 0
    ) AS day;

-- name: ListApprovedTimeOffForPunches :many
SELECT time_off.*
FROM (SELECT unnest(@member_ids::uuid[]) AS member_id, unnest(@start_dates::date[]) AS start_date, unnest(@end_dates::date[]) AS end_date) AS scope,
    LATERAL (
        SELECT * FROM time_off_requests approved
        WHERE approved.member_id = scope.member_id AND approved.state = 'approved'
            AND approved.end_date >= scope.start_date AND approved.start_date <= scope.end_date
        OFFSET 0
    ) AS time_off;

-- name: InsertPunches :exec
INSERT INTO punch_events (
    member_id, device_event_id, device_id, kind, at, trigger, site_id, target_event_id,
    lat, lng, accuracy_m, is_mocked, status, code, time_entry_id, received_at
)
SELECT member_id, device_event_id, device_id, kind, at, trigger, site_id, target_event_id,
    lat, lng, accuracy_m, is_mocked, status, code, time_entry_id, received_at
FROM json_populate_recordset(NULL::punch_events, @punches::json);

-- name: EraseUndonePunchCoordinates :exec
UPDATE punch_events SET lat = NULL, lng = NULL, accuracy_m = NULL WHERE member_id = @member_id AND device_event_id = @device_event_id;

-- name: ListMembersWithConfirmationSince :many
SELECT confirmation.member_id
FROM (SELECT unnest(@member_ids::uuid[]) AS member_id, unnest(@work_dates::date[]) AS work_date) AS changed, LATERAL (
    SELECT period_confirmations.member_id FROM period_confirmations
    WHERE period_confirmations.member_id = changed.member_id AND period_confirmations.period_end >= changed.work_date LIMIT 1
) AS confirmation;

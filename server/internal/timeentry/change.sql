-- name: GetStoredEntry :one
SELECT * FROM time_entries WHERE id = @id AND org_id = @org_id;

-- name: GetOrganizationSite :one
SELECT * FROM sites WHERE id = @id AND org_id = @org_id;

-- name: FindOverlappingEntry :one
-- A running entry has no end yet. A missing clock-out occupies only its start.
-- No entry lasts over 24 hours, which bounds the index scan.
SELECT id, start_at, end_at FROM time_entries
WHERE member_id = @member_id AND id <> @excluded_id AND state <> 'voided'
    AND start_at >= sqlc.arg(start_at)::timestamptz - interval '24 hours' AND start_at < sqlc.arg(end_at)::timestamptz
    AND CASE
        WHEN is_counted(state, provisional_until, sqlc.arg(now)::timestamptz) THEN end_at > start_at AND end_at > sqlc.arg(start_at)::timestamptz
        WHEN state = 'open' AND is_missing_clock_out(member_id, start_at, sqlc.arg(now)::timestamptz) THEN start_at >= sqlc.arg(start_at)::timestamptz
        ELSE true
    END
ORDER BY start_at
LIMIT 1;

-- name: InsertCorrectedEntry :one
INSERT INTO time_entries (id, org_id, member_id, site_id, start_at, end_at, work_date, source, state, breaks, unpaid_break_minutes, flags)
VALUES (@id, @org_id, @member_id, @site_id, @start_at, @end_at, @work_date, 'corrected', 'closed', @breaks, @unpaid_break_minutes, @flags)
RETURNING *;

-- name: ReplaceEntryTimes :one
UPDATE time_entries
SET site_id = @site_id, start_at = @start_at, end_at = @end_at, work_date = @work_date, breaks = @breaks,
    unpaid_break_minutes = @unpaid_break_minutes, flags = @flags, source = 'corrected', state = 'closed', version = version + 1,
    provisional_until = NULL, closing_event_id = NULL, is_closed_during_break = false,
    conflict_reason = NULL, conflict_start_at = NULL, conflict_end_at = NULL
WHERE id = @id
RETURNING *;

-- name: MarkEntryVoided :one
UPDATE time_entries
SET flags = @flags, source = 'corrected', state = 'voided', version = version + 1,
    provisional_until = NULL, closing_event_id = NULL, is_closed_during_break = false,
    conflict_reason = NULL, conflict_start_at = NULL, conflict_end_at = NULL
WHERE id = @id
RETURNING *;

-- name: ClearEntryConflict :exec
UPDATE time_entries SET conflict_reason = NULL, conflict_start_at = NULL, conflict_end_at = NULL WHERE id = @id;

-- name: InsertEntryRevision :exec
INSERT INTO entry_revisions (id, member_id, time_entry_id, kind, actor_id, correction_id, reason, before_snapshot, after_snapshot, created_at)
VALUES (@id, @member_id, @time_entry_id, @kind, @actor_id, @correction_id, @reason, @before_snapshot, @after_snapshot, @created_at);

-- name: ListEntryRevisions :many
SELECT sqlc.embed(entry_revisions), actor.display_name AS actor_name
FROM entry_revisions
JOIN members actor ON actor.id = entry_revisions.actor_id
WHERE entry_revisions.member_id = @member_id
    AND (sqlc.narg(time_entry_id)::uuid IS NULL OR entry_revisions.time_entry_id = sqlc.narg(time_entry_id)::uuid)
ORDER BY entry_revisions.sequence_number;

-- name: ListEntryHistoryPunches :many
SELECT punch_events.device_event_id, punch_events.kind, punch_events.at, punch_events.trigger, punch_events.status,
    punch_events.target_event_id, sites.name AS site_name
FROM punch_events
LEFT JOIN sites ON sites.id = punch_events.site_id AND sites.org_id = @org_id
WHERE punch_events.member_id = @member_id AND punch_events.time_entry_id = sqlc.arg(time_entry_id)::uuid
ORDER BY punch_events.at, punch_events.received_at;

-- name: ListOnSiteMembers :many
SELECT id, display_name, last_sync_at FROM members
WHERE org_id = @org_id AND status = 'active'
ORDER BY sort_name, id;

-- name: ListOnSiteSites :many
SELECT * FROM sites WHERE org_id = @org_id ORDER BY fold_text(name), id;

-- name: ListLatestEntries :many
-- One index probe per member, whatever the length of the history. Of entries that start in the same minute, all but the
-- last have no length, so the latest end wins the tie.
-- break_start_json is the start of a break that is running, or that the clock-out ended. Only the last break can be either.
SELECT latest.member_id, latest.site_id, latest.start_at, latest.end_at, latest.state, latest.provisional_until,
    (CASE WHEN latest.is_closed_during_break OR latest.breaks -> -1 ->> 'end' IS NULL THEN latest.breaks -> -1 -> 'start' END)::jsonb AS break_start_json
FROM members, LATERAL (
    SELECT * FROM time_entries entry
    WHERE entry.member_id = members.id AND entry.start_at >= @min_start_at::timestamptz AND entry.state <> 'voided'
    ORDER BY entry.start_at DESC, entry.end_at DESC NULLS FIRST, entry.provisional_until DESC NULLS LAST
    LIMIT 1
) AS latest
WHERE members.org_id = @org_id AND members.status = 'active';

-- name: ListScheduleDaysOfAbsentMembers :many
-- Of yesterday's weekday rows, only an overnight one can still be running.
SELECT * FROM schedule_days
WHERE org_id = @org_id AND is_in_force(date, valid_from, valid_through, sqlc.arg(today)::date - 1, sqlc.arg(today)::date)
    AND (
        weekday IS NULL OR weekday = extract(dow FROM sqlc.arg(today)::date)::integer
        OR (weekday = extract(dow FROM sqlc.arg(today)::date - 1)::integer AND end_minute <= start_minute)
    )
    AND member_id NOT IN (SELECT unnest(sqlc.arg(present_member_ids)::uuid[]));

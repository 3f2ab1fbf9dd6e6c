-- name: ListOnSiteMembers :many
SELECT id, display_name, last_sync_at FROM members
WHERE org_id = @org_id AND status = 'active'
ORDER BY sort_name, id;

-- name: ListOnSiteSites :many
SELECT * FROM sites WHERE org_id = @org_id ORDER BY fold_text(name), id;

-- name: ListLatestEntries :many
-- One index probe per member, whatever the length of the history. Of entries that start in the same minute, all but the
-- last have no length, so the latest end wins the tie.
SELECT latest.*
FROM members, LATERAL (
    SELECT * FROM time_entries entry
    WHERE entry.member_id = members.id AND entry.start_at >= @min_start_at::timestamptz AND entry.state <> 'voided'
    ORDER BY entry.start_at DESC, entry.end_at DESC NULLS FIRST, entry.provisional_until DESC NULLS LAST
    LIMIT 1
) AS latest
WHERE members.org_id = @org_id AND members.status = 'active';

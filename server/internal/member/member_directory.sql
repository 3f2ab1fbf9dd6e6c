-- name: ListMemberSummaries :many
SELECT members.id, members.display_name, members.email, members.role, members.is_admin, members.status,
    invitations.expires_at AS invitation_expires_at,
    has_active_site(members.id) AS has_site,
    has_upcoming_shift(members.id, @today::date) AS has_schedule,
    -- For EXISTS, PostgreSQL may hash the confirmations of all periods.
    (SELECT count(*) > 0 FROM period_confirmations WHERE member_id = members.id AND period_end = @last_period_end::date)::boolean
        AS has_confirmed_last_period
FROM members
LEFT JOIN invitations ON invitations.member_id = members.id AND invitations.status = 'pending' AND members.status = 'invited'
WHERE members.org_id = @org_id
    AND members.status = ANY(@statuses::text[])
    AND (sqlc.narg(after_id)::uuid IS NULL OR (members.sort_name, members.id) > (
        SELECT previous.sort_name, previous.id FROM members previous
        WHERE previous.id = sqlc.narg(after_id) AND previous.org_id = @org_id
    ))
    AND (@search::text = '' OR strpos(members.sort_name, fold_text(@search)) > 0 OR strpos(members.email, lower(@search)) > 0)
    AND (sqlc.narg(site_id)::uuid IS NULL OR members.id IN (SELECT member_id FROM member_sites WHERE site_id = sqlc.narg(site_id)))
    AND members.id NOT IN (SELECT member_id FROM member_sites WHERE site_id = sqlc.narg(exclude_site_id)::uuid)
    AND (NOT @needs_setup::boolean OR members.id NOT IN (SELECT list_ready_member_ids(@org_id, @today::date)))
ORDER BY members.sort_name, members.id
LIMIT @row_limit::integer;

-- name: CountMembersByFilter :one
SELECT count(*) FILTER (WHERE status <> 'removed')::integer AS current,
    count(*) FILTER (WHERE status = 'invited')::integer AS invited,
    count(*) FILTER (WHERE status <> 'removed' AND id NOT IN (SELECT list_ready_member_ids(@org_id, @today::date)))::integer AS needs_setup,
    count(*) FILTER (WHERE status = 'removed')::integer AS removed
FROM members
WHERE members.org_id = @org_id;

-- name: GetMemberSetupState :one
SELECT has_active_site(members.id) AS has_site,
    has_upcoming_shift(members.id, @today::date) AS has_schedule,
    invitations.expires_at AS invitation_expires_at,
    open_entry.start_at AS open_entry_start
FROM members
LEFT JOIN invitations ON invitations.member_id = members.id AND invitations.status = 'pending' AND members.status = 'invited'
LEFT JOIN time_entries open_entry ON open_entry.member_id = members.id AND open_entry.state = 'open'
WHERE members.id = @id
ORDER BY open_entry.start_at DESC
LIMIT 1;

-- name: GetMemberPeriodState :one
-- The bounds on start_at repeat those on work_date, with a margin for any time zone, for the index on the member.
SELECT period_confirmations.confirmed_at, (
    SELECT coalesce(sum(worked_minutes), 0) FROM time_entries
    WHERE time_entries.member_id = members.id AND work_date BETWEEN @start_date::date AND @end_date::date
        AND start_at BETWEEN sqlc.arg(start_date)::date - interval '2 days' AND sqlc.arg(end_date)::date + interval '3 days'
        AND is_counted(state, provisional_until, @now::timestamptz)
)::integer AS total_minutes
FROM members
LEFT JOIN period_confirmations ON period_confirmations.member_id = members.id AND period_confirmations.period_end = @end_date::date
WHERE members.id = @id;

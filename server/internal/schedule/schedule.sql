-- name: ListMemberScheduleDays :many
SELECT * FROM schedule_days
WHERE member_id = @member_id AND org_id = @org_id AND is_in_force(date, valid_from, valid_through, @start_date::date, @end_date::date)
ORDER BY weekday, date, start_minute;

-- name: ListMemberApprovedTimeOff :many
SELECT * FROM time_off_requests
WHERE member_id = @member_id AND state = 'approved' AND end_date >= @start_date AND start_date <= @end_date;

-- name: ListOrganizationApprovedTimeOff :many
SELECT * FROM time_off_requests
WHERE org_id = @org_id AND state = 'approved' AND end_date >= @start_date AND start_date <= @end_date;

-- name: DeleteReplacedDatedScheduleDays :exec
DELETE FROM schedule_days WHERE member_id = @member_id AND (date >= @start_date::date OR date = ANY(@dates::date[]));

-- name: EndWeeklyScheduleDays :exec
-- Ends the members' weekday rows on the day before today, and deletes those that applied to no earlier date.
-- A change of time zone can move today back to a date on which an ended row still applies.
WITH deleted AS (
    DELETE FROM schedule_days unused
    WHERE unused.member_id = ANY(sqlc.arg(member_ids)::uuid[]) AND unused.date IS NULL AND unused.valid_from >= sqlc.arg(today)::date
        AND (unused.valid_through IS NULL OR unused.valid_through >= sqlc.arg(today)::date)
)
UPDATE schedule_days SET valid_through = sqlc.arg(today)::date - 1
WHERE member_id = ANY(sqlc.arg(member_ids)::uuid[]) AND date IS NULL AND (valid_from IS NULL OR valid_from < sqlc.arg(today)::date)
    AND (valid_through IS NULL OR valid_through >= sqlc.arg(today)::date);

-- name: InsertScheduleDays :exec
-- Gives every member the rows of days, a JSON array of objects that are keyed by column name.
-- Weekday rows apply from today. For a member who had no schedule before today, they apply to earlier dates too.
INSERT INTO schedule_days (id, org_id, member_id, weekday, date, start_minute, end_minute, site_id, valid_from)
SELECT gen_random_uuid(), @org_id, target.id, day.weekday, day.date, day.start_minute, day.end_minute, day.site_id,
    (
        SELECT sqlc.arg(today)::date FROM schedule_days earlier
        WHERE day.date IS NULL AND earlier.member_id = target.id AND (earlier.date IS NULL OR earlier.date < sqlc.arg(today)::date)
        LIMIT 1
    )
FROM unnest(sqlc.arg(member_ids)::uuid[]) AS target (id), jsonb_populate_recordset(NULL::schedule_days, @days::jsonb) AS day;

-- name: ListScheduledSiteNames :many
SELECT id, name FROM sites WHERE id = ANY(@ids::uuid[]);

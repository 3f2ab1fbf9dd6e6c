-- name: ListMemberScheduleDays :many
SELECT * FROM schedule_days
WHERE member_id = @member_id AND org_id = @org_id AND is_in_force(date, valid_from, valid_through, @start_date::date, @end_date::date)
ORDER BY weekday, date, start_minute;

-- name: ListOrganizationScheduleDays :many
SELECT * FROM schedule_days
WHERE org_id = @org_id AND is_in_force(date, valid_from, valid_through, @start_date::date, @end_date::date)
    -- Leaves out the weekdays that do not occur from start_date to end_date.
    AND (weekday IS NULL OR (weekday - extract(dow FROM sqlc.arg(start_date)::date)::integer + 7) % 7 <= sqlc.arg(end_date)::date - sqlc.arg(start_date)::date);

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
    CASE WHEN day.date IS NULL AND EXISTS (
        SELECT FROM schedule_days earlier
        -- Repeating member_ids keeps the planner from scanning the schedules of all members.
        WHERE earlier.member_id = ANY(sqlc.arg(member_ids)::uuid[])
            AND earlier.member_id = target.id AND (earlier.date IS NULL OR earlier.date < sqlc.arg(today)::date)
    ) THEN sqlc.arg(today)::date END
FROM unnest(sqlc.arg(member_ids)::uuid[]) AS target (id), jsonb_populate_recordset(NULL::schedule_days, @days::jsonb) AS day;

-- name: ListScheduledSiteNames :many
SELECT id, name FROM sites WHERE id = ANY(@ids::uuid[]);

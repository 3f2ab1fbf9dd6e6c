-- name: ListMemberScheduleDays :many
SELECT * FROM schedule_days
WHERE member_id = @member_id AND org_id = @org_id AND (date IS NULL OR date BETWEEN @start_date::date AND @end_date::date)
ORDER BY weekday, date, start_minute;

-- name: ListOrganizationScheduleDays :many
SELECT * FROM schedule_days
WHERE org_id = @org_id AND (date IS NULL OR date BETWEEN @start_date::date AND @end_date::date)
    -- Leaves out the weekdays that do not occur from start_date to end_date.
    AND (weekday IS NULL OR (weekday - extract(dow FROM sqlc.arg(start_date)::date)::integer + 7) % 7 <= sqlc.arg(end_date)::date - sqlc.arg(start_date)::date);

-- name: ListMemberApprovedTimeOff :many
SELECT * FROM time_off_requests
WHERE member_id = @member_id AND state = 'approved' AND end_date >= @start_date AND start_date <= @end_date;

-- name: ListOrganizationApprovedTimeOff :many
SELECT * FROM time_off_requests
WHERE org_id = @org_id AND state = 'approved' AND end_date >= @start_date AND start_date <= @end_date;

-- name: DeleteReplacedScheduleDays :exec
DELETE FROM schedule_days
WHERE member_id = @member_id AND (date IS NULL OR date >= @start_date::date OR date = ANY(@dates::date[]));

-- name: DeleteWeeklyScheduleDays :exec
DELETE FROM schedule_days WHERE member_id = ANY(@member_ids::uuid[]) AND date IS NULL;

-- name: InsertScheduleDays :exec
-- Gives every member the rows of days, a JSON array of objects that are keyed by column name.
INSERT INTO schedule_days (id, org_id, member_id, weekday, date, start_minute, end_minute, site_id)
SELECT gen_random_uuid(), @org_id, target.id, day.weekday, day.date, day.start_minute, day.end_minute, day.site_id
FROM unnest(@member_ids::uuid[]) AS target (id), jsonb_populate_recordset(NULL::schedule_days, @days::jsonb) AS day;

-- name: ListScheduledSiteNames :many
SELECT id, name FROM sites WHERE id = ANY(@ids::uuid[]);

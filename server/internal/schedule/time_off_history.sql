-- name: InsertPastTimeOffScheduleDays :exec
-- Copies the weekday rows to each date of time off before before_date. A date without a shift becomes a day off.
-- It skips a member without weekday rows, so that a first schedule values their past time off.
INSERT INTO schedule_days (id, org_id, member_id, date, start_minute, end_minute, site_id)
SELECT gen_random_uuid(), time_off.org_id, time_off.member_id, time_off.start_date + day_index, weekly.start_minute, weekly.end_minute, weekly.site_id
FROM time_off_requests time_off
CROSS JOIN generate_series(0, least(time_off.end_date, sqlc.arg(before_date)::date - 1) - time_off.start_date) AS day_index
LEFT JOIN schedule_days weekly ON weekly.member_id = time_off.member_id AND weekly.weekday = extract(dow FROM time_off.start_date + day_index)
WHERE time_off.member_id = ANY(sqlc.arg(member_ids)::uuid[]) AND time_off.state IN ('pending', 'approved')
    AND time_off.end_date >= sqlc.arg(min_end_date)::date
    AND EXISTS (SELECT FROM schedule_days pattern WHERE pattern.member_id = time_off.member_id AND pattern.date IS NULL)
    AND NOT EXISTS (
        SELECT FROM schedule_days dated
        -- Repeating member_ids keeps the planner from scanning the schedules of all members.
        WHERE dated.member_id = ANY(sqlc.arg(member_ids)::uuid[])
            AND dated.member_id = time_off.member_id AND dated.date = time_off.start_date + day_index
    );

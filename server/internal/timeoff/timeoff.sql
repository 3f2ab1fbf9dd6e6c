-- name: ListTimeOffByIDs :many
SELECT sqlc.embed(time_off_requests), requester.display_name AS member_name, decider.display_name AS decider_name,
    changer.display_name AS changer_name
FROM time_off_requests
JOIN members requester ON requester.id = time_off_requests.member_id
LEFT JOIN members decider ON decider.id = time_off_requests.decider_id
LEFT JOIN members changer ON changer.id = time_off_requests.changed_by
WHERE time_off_requests.org_id = @org_id AND time_off_requests.id = ANY(@ids::uuid[])
ORDER BY time_off_requests.created_at, time_off_requests.id;

-- name: FindConflictingTimeOff :one
SELECT * FROM time_off_requests
WHERE member_id = @member_id AND state IN ('pending', 'approved') AND end_date >= @start_date AND start_date <= @end_date
ORDER BY start_date
LIMIT 1;

-- name: InsertTimeOff :exec
INSERT INTO time_off_requests (id, org_id, member_id, start_date, end_date, type, note, created_at)
VALUES (@id, @org_id, @member_id, @start_date, @end_date, @type, @note, @created_at);

-- name: DecideTimeOff :exec
UPDATE time_off_requests SET state = @state, decider_id = @decider_id, decision_note = @decision_note, decided_at = @decided_at
WHERE id = @id;

-- name: WithdrawTimeOff :exec
UPDATE time_off_requests SET state = 'withdrawn' WHERE id = @id;

-- name: ChangeApprovedTimeOff :exec
UPDATE time_off_requests
SET original_start_date = coalesce(original_start_date, start_date),
    original_end_date = coalesce(original_end_date, end_date),
    start_date = @start_date,
    end_date = @end_date,
    is_cancelled = @is_cancelled,
    state = CASE WHEN @is_cancelled THEN 'withdrawn' ELSE state END,
    changed_by = @changed_by,
    changed_at = @changed_at,
    change_note = @change_note
WHERE id = @id;

-- name: ListScheduleDaysOfTimeOff :many
SELECT time_off_requests.id AS request_id, sqlc.embed(schedule_days)
FROM time_off_requests
JOIN schedule_days ON schedule_days.member_id = time_off_requests.member_id
    AND is_in_force(schedule_days.date, schedule_days.valid_from, schedule_days.valid_through, time_off_requests.start_date, time_off_requests.end_date)
WHERE time_off_requests.id = ANY(@ids::uuid[]);

-- name: ListOverlappingTimeOff :many
SELECT subject.id AS subject_id, overlap.id, overlap.member_name, overlap.start_date, overlap.end_date, overlap.state,
    overlap.total_count::integer AS total_count
FROM time_off_requests subject
CROSS JOIN LATERAL (
    SELECT other.id, members.display_name AS member_name, other.start_date, other.end_date, other.state, count(*) OVER () AS total_count,
        EXISTS (
            SELECT FROM member_sites own JOIN member_sites shared USING (site_id)
            WHERE own.member_id = subject.member_id AND shared.member_id = other.member_id
        ) AS is_site_shared
    FROM time_off_requests other
    JOIN members ON members.id = other.member_id AND members.status = 'active'
    WHERE other.org_id = subject.org_id AND other.state IN ('pending', 'approved') AND other.member_id <> subject.member_id
        -- Time off spans at most 366 days. The upper bound makes the planner use the index instead of reading all history.
        AND other.end_date BETWEEN subject.start_date AND subject.end_date + 366 AND other.start_date <= subject.end_date
    ORDER BY is_site_shared DESC, other.start_date, other.id
    LIMIT sqlc.arg(row_limit)::integer
) AS overlap
WHERE subject.id = ANY(@ids::uuid[])
ORDER BY overlap.is_site_shared DESC, overlap.start_date, overlap.id;

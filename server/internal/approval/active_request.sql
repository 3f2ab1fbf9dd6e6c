-- name: ListActiveRequestKeys :many
SELECT kind, id, created_at AS sort_at FROM request_summaries
WHERE request_summaries.org_id = @org_id AND request_summaries.member_id = @member_id AND request_summaries.state = 'pending'
UNION ALL
SELECT 'timeOff'::text, id, created_at FROM time_off_requests
WHERE time_off_requests.member_id = @member_id AND time_off_requests.state = 'approved' AND end_date >= @today
ORDER BY sort_at DESC, id DESC
LIMIT sqlc.arg(row_limit)::integer;

-- name: GetRequestSummary :one
SELECT kind, member_id FROM request_summaries WHERE id = @id AND org_id = @org_id;

-- name: ListOwnRequestKeys :many
SELECT kind, id, created_at AS sort_at FROM request_summaries
WHERE member_id = @member_id AND kind = ANY(@kinds::text[]) AND (created_at, id) < (@cursor_at::timestamptz, @cursor_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT sqlc.arg(row_limit)::integer;

-- name: ListPendingRequestKeys :many
SELECT kind, id, created_at AS sort_at FROM request_summaries
WHERE org_id = @org_id AND state = 'pending' AND member_id <> @excluded_member_id
    AND kind = ANY(@kinds::text[]) AND (created_at, id) > (@cursor_at::timestamptz, @cursor_id::uuid)
ORDER BY created_at, id
LIMIT sqlc.arg(row_limit)::integer;

-- name: ListDecidedRequestKeys :many
SELECT kind, id, decided_at::timestamptz AS sort_at FROM request_summaries
WHERE org_id = @org_id AND state IN ('approved', 'rejected')
    AND kind = ANY(@kinds::text[]) AND (decided_at, id) < (@cursor_at::timestamptz, @cursor_id::uuid)
ORDER BY decided_at DESC, id DESC
LIMIT sqlc.arg(row_limit)::integer;

-- name: ListUpcomingTimeOffKeys :many
SELECT 'timeOff'::text AS kind, id, timezone('UTC', start_date::timestamp)::timestamptz AS sort_at FROM time_off_requests
WHERE org_id = @org_id AND state = 'approved' AND end_date >= @today AND 'timeOff' = ANY(@kinds::text[])
    AND (timezone('UTC', start_date::timestamp), id) > (@cursor_at::timestamptz, @cursor_id::uuid)
ORDER BY start_date, id
LIMIT sqlc.arg(row_limit)::integer;

-- name: CountPendingRequests :one
SELECT count(*) FILTER (WHERE kind = 'correction')::integer AS correction,
    count(*) FILTER (WHERE kind = 'timeOff')::integer AS time_off,
    count(*) FILTER (WHERE kind = 'site')::integer AS site
FROM request_summaries
WHERE org_id = @org_id AND state = 'pending' AND member_id <> @excluded_member_id;

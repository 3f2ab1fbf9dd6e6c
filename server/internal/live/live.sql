-- name: NotifyLiveChanges :exec
SELECT pg_notify(sqlc.arg(channel)::text, unnest(sqlc.arg(payloads)::text[]));

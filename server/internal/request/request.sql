-- name: IsRequestIDUsed :one
SELECT EXISTS (SELECT FROM request_summaries WHERE id = @id);

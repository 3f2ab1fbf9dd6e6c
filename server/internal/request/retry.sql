-- name: HasOwnRequest :one
SELECT EXISTS (SELECT FROM request_summaries WHERE id = @id AND member_id = @member_id AND kind = sqlc.arg(kind)::text);

-- name: ListMembershipGaps :many
-- returned_at is NULL while the member is removed.
SELECT id AS member_id, removed_at::timestamptz AS removed_at, NULL::timestamptz AS returned_at FROM members
WHERE id = ANY(sqlc.arg(member_ids)::uuid[]) AND status = 'removed' AND removed_at IS NOT NULL
UNION ALL
SELECT member_id, removed_at, returned_at FROM membership_gaps WHERE member_id = ANY(sqlc.arg(member_ids)::uuid[]);

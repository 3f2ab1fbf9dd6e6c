-- name: ListMemberRemovalTimes :many
SELECT id, removed_at::timestamptz AS removed_at FROM members
WHERE id = ANY(@member_ids::uuid[]) AND status = 'removed' AND removed_at IS NOT NULL;

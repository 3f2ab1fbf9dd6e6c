-- name: LockOrganizationImports :exec
SELECT pg_advisory_xact_lock(hashtextextended('imports:' || sqlc.arg(org_id)::uuid::text, 0));

-- name: GetOrganization :one
SELECT * FROM organizations WHERE id = @id;

-- name: InsertOrganization :one
INSERT INTO organizations (id, name, timezone, pay_period_calendar, week_start_day, created_at)
VALUES (@id, @name, @timezone, @pay_period_calendar, @week_start_day, @created_at)
RETURNING *;

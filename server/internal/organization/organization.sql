-- name: GetOrganization :one
SELECT * FROM organizations WHERE id = @id;

-- name: InsertOrganization :one
INSERT INTO organizations (id, name, timezone, pay_period_calendar, week_start_day, created_at)
VALUES (@id, @name, @timezone, @pay_period_calendar, @week_start_day, @created_at)
RETURNING *;

-- name: LockOrganizationSettings :one
SELECT * FROM organizations WHERE id = @id FOR NO KEY UPDATE;

-- name: UpdateOrganization :one
UPDATE organizations
SET name = coalesce(sqlc.narg(name), name),
    timezone = coalesce(sqlc.narg(timezone), timezone),
    pay_period_calendar = @pay_period_calendar,
    week_start_day = @week_start_day,
    undo_window_min = coalesce(sqlc.narg(undo_window_min), undo_window_min),
    max_paid_break_minutes = coalesce(sqlc.narg(max_paid_break_minutes), max_paid_break_minutes),
    overtime_rule = coalesce(sqlc.narg(overtime_rule), overtime_rule),
    weekly_overtime_threshold_minutes = coalesce(sqlc.narg(weekly_overtime_threshold_minutes), weekly_overtime_threshold_minutes),
    payroll_company_code = coalesce(sqlc.narg(payroll_company_code), payroll_company_code),
    regular_earning_code = coalesce(sqlc.narg(regular_earning_code), regular_earning_code),
    overtime_earning_code = coalesce(sqlc.narg(overtime_earning_code), overtime_earning_code),
    double_time_earning_code = coalesce(sqlc.narg(double_time_earning_code), double_time_earning_code)
WHERE id = @id
RETURNING *;

-- name: HasPayPeriodHistory :one
SELECT (
    EXISTS (SELECT FROM time_entries WHERE time_entries.org_id = @org_id)
    OR EXISTS (SELECT FROM period_confirmations WHERE period_confirmations.org_id = @org_id)
    OR EXISTS (SELECT FROM payroll_periods WHERE payroll_periods.org_id = @org_id)
)::boolean;

-- name: GetChecklist :one
SELECT EXISTS (SELECT FROM sites WHERE sites.org_id = @org_id) AS has_site,
    EXISTS (SELECT FROM members WHERE members.org_id = @org_id OFFSET 1) AS has_invited_member,
    EXISTS (
        SELECT FROM schedule_days JOIN member_sites USING (member_id) WHERE schedule_days.org_id = @org_id AND valid_through IS NULL
    ) AS has_scheduled_member,
    EXISTS (SELECT FROM time_entries WHERE time_entries.org_id = @org_id) AS has_entry;

-- name: InsertPayrollPeriod :one
INSERT INTO payroll_periods (
    id, org_id, sequence_number, period_start, period_end,
    timezone, week_start_day, overtime_rule, weekly_overtime_threshold_minutes, exempt_member_ids, closed_by, closed_at
)
VALUES (
    @id, @org_id, (SELECT coalesce(max(earlier.sequence_number), 0) + 1 FROM payroll_periods earlier WHERE earlier.org_id = @org_id),
    @period_start, @period_end,
    @timezone, @week_start_day, @overtime_rule, @weekly_overtime_threshold_minutes, @exempt_member_ids, @closed_by, @closed_at
)
RETURNING *;

-- name: InsertPayrollMembers :copyfrom
INSERT INTO payroll_members (
    period_id, member_id, display_name, payroll_id, regular_minutes, overtime_minutes, double_time_minutes,
    vacation_minutes, sick_minutes, unpaid_time_off_minutes, other_time_off_minutes, confirmed_at
)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12);

-- name: InsertPayrollAdjustments :copyfrom
INSERT INTO payroll_adjustments (
    period_id, source_period_id, member_id, regular_minutes, overtime_minutes, double_time_minutes,
    vacation_minutes, sick_minutes, unpaid_time_off_minutes, other_time_off_minutes
)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10);

-- name: InsertPayrollEntries :exec
INSERT INTO payroll_entries (
    period_id, member_id, work_date, site_id, site_name, start_at, end_at, unpaid_break_minutes, worked_minutes, source, flags
)
SELECT @period_id, entry.member_id, entry.work_date, entry.site_id, coalesce(sites.name, ''), entry.start_at, entry.end_at,
    entry.unpaid_break_minutes, entry.worked_minutes, entry.source, entry.flags
FROM time_entries entry
LEFT JOIN sites ON sites.id = entry.site_id
WHERE entry.org_id = @org_id AND entry.work_date BETWEEN @start_date AND @end_date
    AND is_counted(entry.state, entry.provisional_until, sqlc.arg(now)::timestamptz);

-- name: DeleteSettledWorkDateChanges :exec
-- When a later period was closed first, a row may concern that period too, so the rows are left for the next close.
DELETE FROM work_date_changes change
WHERE change.org_id = @org_id AND change.work_date <= sqlc.arg(period_end)::date
    AND (change.provisional_until IS NULL OR change.provisional_until <= sqlc.arg(now)::timestamptz)
    AND NOT EXISTS (SELECT FROM payroll_periods later WHERE later.org_id = @org_id AND later.period_end > sqlc.arg(period_end)::date);

-- name: FindLatestClosedPeriodEnd :one
SELECT period_end FROM payroll_periods WHERE org_id = @org_id AND period_end < @before_date ORDER BY period_end DESC LIMIT 1;

-- name: ListChangedClosedPeriods :many
-- A change also affects a period that starts up to 8 days later, through the overtime of a week that straddles both.
-- A period has at most 31 days, which bounds the index scan.
SELECT sqlc.embed(payroll_periods), array_agg(DISTINCT change.member_id)::uuid[] AS member_ids
FROM work_date_changes change
JOIN payroll_periods ON payroll_periods.org_id = change.org_id
    AND payroll_periods.period_end BETWEEN change.work_date AND change.work_date + 38
    AND payroll_periods.period_start <= change.work_date + 8
WHERE change.org_id = @org_id AND change.work_date <= sqlc.arg(latest_period_end)::date
    AND payroll_periods.period_end <= sqlc.arg(latest_period_end)::date
GROUP BY payroll_periods.id
ORDER BY payroll_periods.period_start;

-- name: ListPaidMinutes :many
-- The members' totals at the close of a period, and each adjustment to that period since.
SELECT snapshot.member_id, snapshot.regular_minutes, snapshot.overtime_minutes, snapshot.double_time_minutes,
    snapshot.vacation_minutes, snapshot.sick_minutes, snapshot.unpaid_time_off_minutes, snapshot.other_time_off_minutes
FROM payroll_members snapshot
WHERE snapshot.period_id = @period_id AND snapshot.member_id = ANY(sqlc.arg(member_ids)::uuid[])
UNION ALL
SELECT adjustment.member_id, adjustment.regular_minutes, adjustment.overtime_minutes, adjustment.double_time_minutes,
    adjustment.vacation_minutes, adjustment.sick_minutes, adjustment.unpaid_time_off_minutes, adjustment.other_time_off_minutes
FROM payroll_adjustments adjustment
WHERE adjustment.source_period_id = @period_id AND adjustment.member_id = ANY(sqlc.arg(member_ids)::uuid[]);

-- name: ListClosedAdjustments :many
SELECT sqlc.embed(payroll_adjustments), source.period_start, source.period_end
FROM payroll_adjustments
JOIN payroll_periods source ON source.id = payroll_adjustments.source_period_id
WHERE payroll_adjustments.period_id = @period_id
ORDER BY source.period_start;

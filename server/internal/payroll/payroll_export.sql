-- name: ListExportEntries :many
SELECT members.display_name, members.payroll_id, entry.work_date, coalesce(sites.name, '')::text AS site_name,
    entry.start_at, entry.end_at::timestamptz AS end_at, entry.unpaid_break_minutes, entry.worked_minutes, entry.source, entry.flags
FROM time_entries entry
JOIN members ON members.id = entry.member_id
LEFT JOIN sites ON sites.id = entry.site_id
WHERE entry.org_id = $1 AND entry.work_date BETWEEN $2 AND $3 AND is_counted(entry.state, entry.provisional_until, $4::timestamptz)
ORDER BY members.sort_name, members.id, entry.start_at, entry.end_at;

-- name: ListClosedExportEntries :many
SELECT snapshot.display_name, snapshot.payroll_id, entry.work_date, entry.site_name,
    entry.start_at, entry.end_at, entry.unpaid_break_minutes, entry.worked_minutes, entry.source, entry.flags
FROM payroll_entries entry
JOIN payroll_members snapshot USING (period_id, member_id)
WHERE entry.period_id = $1
ORDER BY fold_text(snapshot.display_name), snapshot.member_id, entry.start_at, entry.end_at, entry.site_name;

-- name: FindVendorFile :one
SELECT file_name, content FROM payroll_vendor_files WHERE period_id = @period_id AND format = @format;

-- name: InsertVendorFile :exec
-- Under REPEATABLE READ, a conflict with a concurrent first export is a serialization failure, which the caller retries.
INSERT INTO payroll_vendor_files (period_id, format, file_name, content) VALUES (@period_id, @format, @file_name, @content)
ON CONFLICT DO NOTHING;

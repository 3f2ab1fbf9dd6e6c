-- name: ListShiftStateSites :many
SELECT * FROM sites
WHERE id = ANY(ARRAY(SELECT site_id FROM member_sites WHERE member_id = @member_id) || sqlc.narg(open_entry_site_id)::uuid)
    AND (status = 'active' OR id = sqlc.narg(open_entry_site_id)::uuid)
ORDER BY fold_text(name), id;

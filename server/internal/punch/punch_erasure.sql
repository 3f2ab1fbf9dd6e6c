-- name: EraseMemberPunchDeviceData :exec
UPDATE punch_events SET device_id = '', lat = NULL, lng = NULL, accuracy_m = NULL WHERE member_id = @member_id;

-- name: ErasePunchCoordinatesBefore :execrows
UPDATE punch_events SET lat = NULL, lng = NULL, accuracy_m = NULL
WHERE (member_id, device_event_id) IN (
    SELECT expired.member_id, expired.device_event_id FROM punch_events expired
    WHERE expired.lat IS NOT NULL AND expired.at < @cutoff
    LIMIT sqlc.arg(max_row_count)::integer FOR NO KEY UPDATE SKIP LOCKED
);

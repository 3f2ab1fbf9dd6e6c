-- name: EraseMemberEntryCoordinates :exec
-- The bound on start_at skips the member's history from before the oldest stored coordinates.
UPDATE time_entries SET clock_in_lat = NULL, clock_in_lng = NULL, clock_in_accuracy_m = NULL
WHERE time_entries.member_id = @member_id AND time_entries.clock_in_lat IS NOT NULL
    AND time_entries.start_at >= (SELECT min(oldest.start_at) FROM time_entries oldest WHERE oldest.clock_in_lat IS NOT NULL);

-- name: EraseEntryCoordinatesBefore :execrows
UPDATE time_entries SET clock_in_lat = NULL, clock_in_lng = NULL, clock_in_accuracy_m = NULL
WHERE id IN (
    SELECT expired.id FROM time_entries expired
    WHERE expired.clock_in_lat IS NOT NULL AND expired.start_at < @cutoff
    LIMIT sqlc.arg(max_row_count)::integer FOR NO KEY UPDATE SKIP LOCKED
);

-- name: ListRunGroups :many
SELECT * FROM run_groups WHERE event_id = $1 ORDER BY sort_index;

-- name: ClearRunGroups :exec
-- Unassigns every car. The run groups below kept_count keep their ids.
WITH unassigned_rsvps AS (
    UPDATE rsvps SET run_group_id = NULL, run_group_role = NULL WHERE rsvps.event_id = @event_id
)
DELETE FROM run_groups WHERE run_groups.event_id = @event_id AND run_groups.sort_index >= @kept_count;

-- name: SaveRunGroup :exec
WITH saved_run_group AS (
    INSERT INTO run_groups (event_id, sort_index, name, departure_offset_min)
    VALUES (@event_id, @sort_index, @name, @departure_offset_min)
    ON CONFLICT (event_id, sort_index) DO UPDATE SET name = excluded.name, departure_offset_min = excluded.departure_offset_min
    RETURNING id
)
UPDATE rsvps
SET run_group_id = (SELECT saved_run_group.id FROM saved_run_group),
    run_group_role = CASE rsvps.user_id
        WHEN sqlc.narg(lead_user_id)::uuid THEN 'lead'
        WHEN sqlc.narg(sweep_user_id)::uuid THEN 'sweep'
    END
WHERE rsvps.event_id = @event_id AND rsvps.status = 'going' AND rsvps.user_id = ANY (@user_ids::uuid[]);

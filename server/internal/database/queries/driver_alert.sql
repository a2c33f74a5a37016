-- name: CreateDriverAlert :exec
INSERT INTO driver_alerts (live_drive_id, id, sender_id, type, location) VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING;

-- name: ClearSupersededDriverAlerts :exec
UPDATE driver_alerts SET is_cleared = true
WHERE driver_alerts.live_drive_id = @live_drive_id AND driver_alerts.id IN (
    SELECT newest.id FROM driver_alerts AS newest
    WHERE newest.live_drive_id = @live_drive_id AND newest.sender_id = @sender_id AND newest.type = @type AND NOT newest.is_cleared
    ORDER BY newest.sequence_number DESC
    OFFSET @kept_count
);

-- name: ClearDriverAlert :exec
UPDATE driver_alerts SET is_cleared = true
WHERE live_drive_id = @live_drive_id AND id = @id AND (sender_id = @user_id OR @can_clear_any::boolean);

-- name: ListDriverAlerts :many
SELECT id, sender_id, type, location FROM driver_alerts WHERE live_drive_id = $1 AND NOT is_cleared ORDER BY sequence_number;

-- name: DeleteDriverAlerts :exec
DELETE FROM driver_alerts WHERE live_drive_id = $1;

-- name: GetGroupLiveDriveTarget :one
SELECT groups.privacy
FROM groups
JOIN memberships ON memberships.group_id = groups.id AND memberships.status = 'active'
WHERE groups.id = @group_id AND memberships.user_id = @user_id;

-- name: GetEventLiveDriveTarget :one
SELECT events.group_id, events.cancelled_at,
    EXISTS (
        SELECT 1 FROM event_organizers
        WHERE event_organizers.event_id = @event_id AND event_organizers.user_id = @user_id
    ) AS is_organizer
FROM events
JOIN event_viewers ON event_viewers.event_id = events.id
WHERE events.id = @event_id AND event_viewers.user_id = @user_id;

-- name: CreateLiveDrive :execrows
INSERT INTO live_drives (group_id, event_id, starter_id, was_group_public, started_at) VALUES ($1, $2, $3, $4, $5)
ON CONFLICT DO NOTHING;

-- name: GetRunningLiveDriveID :one
SELECT id FROM live_drives WHERE coalesce(event_id, group_id) = @target_id::uuid AND ended_at IS NULL;

-- name: LockLiveDrive :one
SELECT * FROM live_drives WHERE id = $1 FOR NO KEY UPDATE;

-- name: GetLiveDriveAccess :one
SELECT * FROM live_drive_access WHERE live_drive_id = $1 AND user_id = $2;

-- name: ListLiveDriveAccess :many
SELECT * FROM live_drive_access WHERE live_drive_id = $1;

-- name: ListRunningLiveDriveAccess :many
SELECT sqlc.embed(live_drive_access), live_drives.started_at
FROM live_drive_access
JOIN live_drives ON live_drives.id = live_drive_access.live_drive_id
WHERE live_drive_access.user_id = @user_id AND live_drive_access.ended_at IS NULL
    AND (sqlc.narg(group_id)::uuid IS NULL OR live_drives.group_id = sqlc.narg(group_id))
    AND (sqlc.narg(event_id)::uuid IS NULL OR live_drives.event_id = sqlc.narg(event_id))
    AND (live_drives.started_at, live_drives.id) < (@before_started_at::timestamptz, @before_id::uuid)
ORDER BY live_drives.started_at DESC, live_drives.id DESC
LIMIT @row_limit;

-- name: ListLiveDrivesByID :many
SELECT live_drives.id, live_drives.group_id, live_drives.event_id, live_drives.starter_id, live_drives.started_at,
    live_drives.ended_at, coalesce(events.title, groups.name, '')::text AS title, events.version AS event_version,
    events.cancelled_at AS event_cancelled_at
FROM live_drives
LEFT JOIN events ON events.id = live_drives.event_id
LEFT JOIN groups ON groups.id = live_drives.group_id
WHERE live_drives.id = ANY (@ids::uuid[])
ORDER BY live_drives.started_at DESC, live_drives.id DESC;

-- name: SaveLastPositionTimes :exec
UPDATE live_drives SET last_position_at = activity.last_position_at
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@times::timestamptz[]) AS last_position_at) AS activity
WHERE live_drives.id = activity.id;

-- name: ListExpiredLiveDriveIDs :many
SELECT live_drives.id
FROM live_drives
LEFT JOIN events ON events.id = live_drives.event_id
WHERE live_drives.ended_at IS NULL AND (
    live_drives.started_at <= @started_before
    OR coalesce(live_drives.last_position_at, live_drives.started_at) <= @idle_before::timestamptz
    OR events.cancelled_at IS NOT NULL
    OR (live_drives.group_id IS NULL AND live_drives.event_id IS NULL)
);

-- name: EndLiveDrive :exec
UPDATE live_drives SET ended_at = @ended_at::timestamptz WHERE id = @id AND ended_at IS NULL;

-- name: CreateEvent :one
INSERT INTO events (id, creator_id, group_id, visibility, title, lat, lon, starts_at, ends_at, time_zone, created_at)
VALUES (@id, @creator_id, @group_id, @visibility, @title, @lat, @lon, @starts_at, @starts_at, @time_zone, @created_at)
RETURNING *;

-- name: UpdateEvent :exec
UPDATE events
SET visibility = $2, title = $3, description = $4, cover_url = $5, lat = $6, lon = $7, meeting_point_name = $8,
    starts_at = $9, departs_at = $10, ends_at = $11, time_zone = $12, car_limit = $13, version = $14, time_version = $15,
    location_version = $16, route_version = $17, cancelled_at = $18
WHERE id = $1;

-- name: GetEvent :one
SELECT * FROM events WHERE id = $1;

-- name: LockEvent :exec
-- Serializes the writes to an event and its RSVPs.
SELECT 1 FROM events WHERE id = $1 FOR NO KEY UPDATE;

-- name: GetEventAccess :one
-- Returns no row unless the user may see the event.
SELECT sqlc.embed(events),
    EXISTS (
        SELECT 1 FROM event_organizers WHERE event_organizers.event_id = @event_id AND event_organizers.user_id = @user_id
    ) AS is_organizer,
    (CASE
        WHEN events.group_id IS NULL OR memberships.status = 'active' THEN 'none'
        WHEN memberships.was_removed THEN 'approval'
        ELSE 'join'
    END)::text AS membership_requirement
FROM events
JOIN event_viewers ON event_viewers.event_id = events.id AND event_viewers.user_id = @user_id
LEFT JOIN memberships ON memberships.group_id = events.group_id AND memberships.user_id = @user_id
WHERE events.id = @event_id;

-- name: GetEventGroup :one
SELECT groups.id, groups.name FROM events JOIN groups ON groups.id = events.group_id WHERE events.id = $1;

-- name: ListEventOrganizers :many
SELECT users.id, users.display_name, users.avatar_url
FROM event_organizers
JOIN users ON users.id = event_organizers.user_id
WHERE event_organizers.event_id = $1
ORDER BY users.folded_display_name;

-- name: GetEventByRouteSheetToken :one
SELECT * FROM events WHERE route_sheet_token = $1;

-- name: ResetRouteSheetToken :exec
UPDATE events SET route_sheet_token = DEFAULT WHERE id = $1;

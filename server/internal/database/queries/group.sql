-- name: CreateGroup :exec
INSERT INTO groups (id, name, description, search_text, privacy, cover_url, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: GetGroup :one
SELECT * FROM groups WHERE id = $1;

-- name: LockGroup :exec
SELECT 1 FROM groups WHERE id = $1 FOR NO KEY UPDATE;

-- name: UpdateGroup :exec
UPDATE groups SET name = $2, description = $3, search_text = $4, privacy = $5, cover_url = $6 WHERE id = $1;

-- name: DeleteGroup :exec
DELETE FROM groups WHERE id = $1;

-- name: ListOwnGroups :many
SELECT sqlc.embed(groups), memberships.status_changed_at
FROM memberships
JOIN groups ON groups.id = memberships.group_id
WHERE memberships.user_id = @user_id AND memberships.status <> 'removed'
    AND strpos(groups.search_text, @search::text) > 0
    AND (memberships.status_changed_at, groups.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY memberships.status_changed_at, groups.id
LIMIT @row_limit::bigint;

-- name: ListDiscoverableGroups :many
SELECT * FROM groups
WHERE privacy = 'public' AND strpos(search_text, @search::text) > 0
    AND (member_count, id) < (@before_member_count::integer, @before_id::uuid)
    AND id NOT IN (SELECT group_id FROM memberships WHERE user_id = @user_id AND status <> 'removed')
ORDER BY member_count DESC, id DESC
LIMIT @row_limit::bigint;

-- name: ListGroupActivities :many
SELECT groups.id AS group_id,
    EXISTS (SELECT 1 FROM live_drives WHERE live_drives.group_id = groups.id AND ended_at IS NULL) AS has_live_drive,
    (SELECT count(*) FROM memberships WHERE memberships.group_id = groups.id AND status = 'pending')::integer
        AS pending_request_count,
    next_event.starts_at AS next_event_starts_at,
    next_event.time_zone AS next_event_time_zone
FROM groups
LEFT JOIN events AS next_event ON next_event.id = (
    SELECT events.id FROM events
    JOIN event_viewers ON event_viewers.event_id = events.id AND event_viewers.user_id = @viewer_id
    WHERE events.group_id = groups.id AND events.ends_at > @now AND events.cancelled_at IS NULL
    ORDER BY events.starts_at
    LIMIT 1
)
WHERE groups.id = ANY(@group_ids::uuid[]);

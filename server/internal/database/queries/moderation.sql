-- name: CreateUserBlock :exec
INSERT INTO user_blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING;

-- name: DeleteUserBlock :exec
DELETE FROM user_blocks WHERE blocker_id = $1 AND blocked_id = $2;

-- name: DeleteCommentNotificationsBetween :exec
DELETE FROM notifications
WHERE comment_id IS NOT NULL AND user_id = ANY(@user_ids::uuid[]) AND actor_id = ANY(@user_ids::uuid[]);

-- name: ListBlockedUsers :many
SELECT users.id, users.display_name, users.avatar_url
FROM user_blocks
JOIN users ON users.id = user_blocks.blocked_id
WHERE user_blocks.blocker_id = @blocker_id
    AND (users.display_name, users.id) > (@after_display_name::text, @after_id::uuid)
ORDER BY users.display_name, users.id
LIMIT @row_limit::bigint;

-- name: GetReportTarget :one
-- Matches only what reporter_id can see.
SELECT users.id AS author_id, users.display_name::text AS content, ('/u/' || users.id)::text AS page_path
FROM users
WHERE @target_type::text = 'user' AND users.id = @target_id::uuid
UNION ALL
SELECT memberships.user_id, groups.name || E'\n' || groups.description, '/g/' || groups.id
FROM groups
JOIN memberships ON memberships.group_id = groups.id AND memberships.role = 'owner'
WHERE @target_type::text = 'group' AND groups.id = @target_id::uuid
UNION ALL
-- The nil UUID stands for a creator whose account is deleted.
SELECT coalesce(events.creator_id, '00000000-0000-0000-0000-000000000000'),
    concat_ws(E'\n', events.title, events.meeting_point_name, events.description), '/e/' || events.id
FROM events
JOIN event_viewers ON event_viewers.event_id = events.id AND event_viewers.user_id = @reporter_id::uuid
WHERE @target_type::text = 'event' AND events.id = @target_id::uuid
UNION ALL
SELECT routes.owner_id, routes.shared_name, '/u/' || routes.owner_id
FROM routes
WHERE @target_type::text = 'route' AND routes.id = @target_id::uuid AND routes.is_public
UNION ALL
SELECT event_comments.author_id, event_comments.body, '/e/' || event_comments.event_id
FROM event_comments
JOIN event_viewers ON event_viewers.event_id = event_comments.event_id AND event_viewers.user_id = @reporter_id::uuid
WHERE @target_type::text = 'comment' AND event_comments.id = @target_id::uuid;

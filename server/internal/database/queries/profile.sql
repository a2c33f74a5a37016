-- name: GetProfile :one
SELECT users.display_name, users.avatar_url, users.xp, totals.drive_count, totals.distance_km,
    (SELECT count(*) FROM routes WHERE owner_id = users.id)::integer AS route_count,
    (SELECT count(*) FROM cars WHERE owner_id = users.id)::integer AS car_count,
    (SELECT count(*) FROM events WHERE creator_id = users.id)::integer AS event_count,
    (
        SELECT count(*) FROM memberships JOIN groups ON groups.id = memberships.group_id
        WHERE memberships.user_id = users.id AND memberships.status = 'active'
            AND (groups.privacy = 'public' OR users.id = @viewer_id::uuid)
    )::integer AS group_count,
    EXISTS (SELECT 1 FROM user_blocks WHERE blocker_id = @viewer_id::uuid AND blocked_id = users.id) AS is_blocked
FROM users, (
    SELECT count(*)::integer AS drive_count, coalesce(sum(distance_km), 0)::double precision AS distance_km
    FROM drive_sessions WHERE drive_sessions.user_id = @user_id::uuid
) AS totals
WHERE users.id = @user_id::uuid;

-- name: ListAchievements :many
SELECT code, unlocked_at FROM achievements WHERE user_id = $1;

-- name: UnlockAchievement :exec
INSERT INTO achievements (user_id, code, unlocked_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING;

-- name: GetWeeklyXP :one
SELECT coalesce(sum(xp), 0)::integer FROM weekly_xp_totals
WHERE user_id = @user_id AND week_start = date_trunc('week', @now::timestamptz, 'UTC');

-- name: ListAllTimeLeaders :many
-- In each leaderboard query, higher_count is the number of ranked users with more than own_xp.
SELECT users.id, users.display_name, users.avatar_url, users.xp AS total_xp, users.xp AS period_xp,
    (SELECT count(*) FROM users AS higher WHERE NOT higher.ghost_mode AND higher.xp > @own_xp)::integer AS higher_count
FROM users
WHERE NOT users.ghost_mode AND users.xp > 0
ORDER BY users.xp DESC, users.id
LIMIT @row_limit::bigint;

-- name: ListWeeklyLeaders :many
-- A hash of the few hidden users is faster than reading ghost_mode for every higher total.
SELECT users.id, users.display_name, users.avatar_url, users.xp AS total_xp, weekly.xp AS period_xp,
    (
        SELECT count(*) FROM weekly_xp_totals AS higher
        WHERE higher.week_start = date_trunc('week', @now::timestamptz, 'UTC') AND higher.xp > @own_xp
            AND higher.user_id NOT IN (SELECT ghost.id FROM users AS ghost WHERE ghost.ghost_mode)
    )::integer AS higher_count
FROM weekly_xp_totals AS weekly
JOIN users ON users.id = weekly.user_id
WHERE weekly.week_start = date_trunc('week', @now::timestamptz, 'UTC') AND weekly.xp > 0 AND NOT users.ghost_mode
ORDER BY weekly.xp DESC, weekly.user_id
LIMIT @row_limit::bigint;

-- name: ListGroupLeaders :many
WITH members AS MATERIALIZED (
    SELECT users.id, users.display_name, users.avatar_url, users.xp AS total_xp,
        (CASE WHEN @is_weekly::boolean THEN (
            SELECT weekly.xp FROM weekly_xp_totals AS weekly
            -- As a subquery, the week is computed once instead of for each member.
            WHERE weekly.user_id = users.id AND weekly.week_start = (SELECT date_trunc('week', @now::timestamptz, 'UTC'))
        ) ELSE users.xp END)::integer AS period_xp
    FROM memberships
    -- LIMIT keeps the planner from scanning all users for a large group.
    CROSS JOIN LATERAL (SELECT * FROM users AS member WHERE member.id = memberships.user_id LIMIT 1) AS users
    WHERE memberships.group_id = @group_id AND memberships.status = 'active'
        AND NOT (users.ghost_mode AND @is_public::boolean)
)
SELECT id, display_name, avatar_url, total_xp, period_xp,
    (count(*) FILTER (WHERE period_xp > @own_xp::integer) OVER ())::integer AS higher_count
FROM members
WHERE period_xp > 0
ORDER BY period_xp DESC, id
LIMIT @row_limit::bigint;

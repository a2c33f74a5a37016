-- name: CreateRoute :exec
INSERT INTO routes (
    id, owner_id, source_route_id, name, shared_name, mode, line, preview, start_trim_m, end_trim_m, is_start_public,
    is_end_public, created_at
)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
ON CONFLICT DO NOTHING;

-- name: GetVisibleRoute :one
SELECT sqlc.embed(routes), users.display_name, users.avatar_url
FROM routes
JOIN users ON users.id = routes.owner_id
WHERE routes.id = @id AND (
    routes.owner_id = @viewer_id
    OR routes.is_public AND NOT EXISTS (SELECT FROM hidden_users WHERE viewer_id = @viewer_id AND hidden_user_id = routes.owner_id)
);

-- name: GetRouteCopyID :one
SELECT id FROM routes WHERE source_route_id = $1 AND owner_id = $2;

-- name: LockOwnRoute :one
SELECT * FROM routes WHERE id = $1 AND owner_id = $2 FOR NO KEY UPDATE;

-- name: UpdateRoute :exec
UPDATE routes
SET name = $2, shared_name = $3, is_start_public = $4, is_end_public = $5, is_public = $6, shared_preview = $7,
    shared_curviness_score = $8, shared_start_x = $9, shared_start_y = $10
WHERE id = $1;

-- name: DeleteOwnRoute :execrows
DELETE FROM routes WHERE id = $1 AND owner_id = $2;

-- name: ListOwnRoutes :many
-- The four list queries return the same columns. sort_value is the sort key where that is not created_at.
SELECT r.id, r.owner_id, users.display_name, users.avatar_url, r.mode, r.is_public, r.created_at, r.name, r.preview,
    0::float8 AS sort_value
FROM routes r
JOIN users ON users.id = r.owner_id
WHERE r.owner_id = @owner_id AND (r.created_at, r.id) < (@before_created_at::timestamptz, @before_id::uuid)
ORDER BY r.created_at DESC, r.id DESC
LIMIT @row_limit;

-- name: ListNewestRoutes :many
SELECT r.id, r.owner_id, users.display_name, users.avatar_url, r.mode, r.is_public, r.created_at, r.shared_name AS name,
    r.shared_preview AS preview, 0::float8 AS sort_value
FROM routes r
JOIN users ON users.id = r.owner_id
WHERE r.is_public AND r.owner_id NOT IN (SELECT hidden_user_id FROM hidden_users WHERE viewer_id = @viewer_id)
    AND (r.created_at, r.id) < (@before_created_at::timestamptz, @before_id::uuid)
ORDER BY r.created_at DESC, r.id DESC
LIMIT @row_limit;

-- name: ListCurviestRoutes :many
SELECT r.id, r.owner_id, users.display_name, users.avatar_url, r.mode, r.is_public, r.created_at, r.shared_name AS name,
    r.shared_preview AS preview, r.shared_curviness_score::float8 AS sort_value
FROM routes r
JOIN users ON users.id = r.owner_id
WHERE r.is_public AND r.owner_id NOT IN (SELECT hidden_user_id FROM hidden_users WHERE viewer_id = @viewer_id)
    AND (r.shared_curviness_score, r.id) < (@before_score::bigint, @before_id::uuid)
ORDER BY r.shared_curviness_score DESC, r.id DESC
LIMIT @row_limit;

-- name: ListNearestRoutes :many
-- The inner query orders by distance alone, which the GiST index can do, and keeps ties for the outer one to order.
SELECT r.id, r.owner_id, users.display_name, users.avatar_url, r.mode, r.is_public, r.created_at, r.shared_name AS name,
    r.shared_preview AS preview, nearest.distance::float8 AS sort_value
FROM (
    SELECT id, point(shared_start_x, shared_start_y) <-> point(@x::float8, @y::float8) AS distance
    FROM routes
    WHERE is_public AND owner_id NOT IN (SELECT hidden_user_id FROM hidden_users WHERE viewer_id = @viewer_id)
        AND (point(shared_start_x, shared_start_y) <-> point(@x::float8, @y::float8), id) > (@after_distance::float8, @after_id::uuid)
    ORDER BY distance
    FETCH FIRST (sqlc.arg(row_limit)::integer) ROWS WITH TIES
) nearest
JOIN routes r ON r.id = nearest.id
JOIN users ON users.id = r.owner_id
ORDER BY nearest.distance, r.id
LIMIT sqlc.arg(row_limit)::integer;

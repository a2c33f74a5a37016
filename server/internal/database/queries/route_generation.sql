-- name: CreateRouteCandidate :exec
INSERT INTO route_candidates (id, user_id, request_id, rank, line, motorway_km, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: ListRouteCandidates :many
SELECT id, line, motorway_km FROM route_candidates WHERE user_id = $1 AND request_id = $2 ORDER BY rank;

-- name: GetRouteCandidateLine :one
SELECT line FROM route_candidates WHERE id = $1 AND user_id = $2;

-- name: DeleteRouteCandidatesBefore :exec
DELETE FROM route_candidates WHERE created_at < $1;

-- name: GetRouteGenerationQuota :one
SELECT * FROM route_generation_quotas WHERE user_id = $1;

-- name: SaveRouteGenerationQuota :exec
INSERT INTO route_generation_quotas (user_id, week_start, resets_at, used_count) VALUES ($1, $2, $3, $4)
ON CONFLICT (user_id) DO UPDATE
SET week_start = excluded.week_start, resets_at = excluded.resets_at, used_count = excluded.used_count;

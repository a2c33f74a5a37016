-- name: CreateDriveSession :execrows
-- A car or route that is deleted or belongs to another user is stored as null.
INSERT INTO drive_sessions (
    id, user_id, car_id, route_id, title, started_at, first_sample_at, last_sample_at, distance_km, duration_min,
    max_speed_kmh, avg_speed_kmh, elevation_gain_m, xp_earned, has_duplicate_distance, preview_segments
) VALUES (
    @id, @user_id,
    (SELECT cars.id FROM cars WHERE cars.id = sqlc.narg(car_id) AND cars.owner_id = @user_id),
    (SELECT routes.id FROM routes WHERE routes.id = sqlc.narg(route_id) AND (routes.owner_id = @user_id OR routes.is_public)),
    @title, @started_at, @first_sample_at, @last_sample_at, @distance_km, @duration_min,
    @max_speed_kmh, @avg_speed_kmh, @elevation_gain_m, @xp_earned, @has_duplicate_distance, @preview_segments
) ON CONFLICT (id) DO NOTHING;

-- name: CreateDriveSessionSamples :exec
INSERT INTO drive_session_samples (session_id, samples) VALUES ($1, $2);

-- name: GetDriveSession :one
SELECT * FROM drive_sessions WHERE id = $1 AND user_id = $2;

-- name: GetDriveSessionSamples :one
SELECT drive_sessions.title, drive_session_samples.samples, users.is_pro
FROM drive_sessions
JOIN drive_session_samples ON drive_session_samples.session_id = drive_sessions.id
JOIN users ON users.id = drive_sessions.user_id
WHERE drive_sessions.id = $1 AND drive_sessions.user_id = $2;

-- name: ListConcurrentDriveSessionSamples :many
SELECT drive_session_samples.samples
FROM drive_sessions
JOIN drive_session_samples ON drive_session_samples.session_id = drive_sessions.id
WHERE user_id = @user_id AND xp_earned > 0 AND first_sample_at < @range_end AND last_sample_at > @range_start
ORDER BY xp_earned DESC
LIMIT @row_limit;

-- name: ListDriveSessions :many
SELECT * FROM drive_sessions
WHERE user_id = @user_id
    AND (sqlc.narg(car_id)::uuid IS NULL OR car_id = sqlc.narg(car_id))
    AND started_at >= @min_started_at
    AND (started_at, id) < (@cursor_started_at::timestamptz, @cursor_id::uuid)
ORDER BY started_at DESC, id DESC
LIMIT @row_limit;

-- name: ListDriveSessionDistances :many
SELECT started_at, distance_km FROM drive_sessions
WHERE user_id = @user_id AND (sqlc.narg(car_id)::uuid IS NULL OR car_id = sqlc.narg(car_id))
ORDER BY started_at DESC;

-- name: UpdateDriveSession :one
UPDATE drive_sessions SET title = $2, car_id = $3 WHERE id = $1 RETURNING *;

-- name: DeleteDriveSession :one
DELETE FROM drive_sessions WHERE id = $1 AND user_id = $2 RETURNING xp_earned;

-- name: MarkDriveSessionDeleted :exec
INSERT INTO deleted_drive_sessions (user_id, session_id) VALUES ($1, $2) ON CONFLICT DO NOTHING;

-- name: IsDriveSessionDeleted :one
SELECT EXISTS (SELECT FROM deleted_drive_sessions WHERE user_id = $1 AND session_id = $2);

-- name: CanTagDriveSessionWithCar :one
SELECT EXISTS (SELECT FROM cars WHERE id = $1 AND owner_id = $2);

-- name: AddUserXP :exec
UPDATE users SET xp = xp + @xp_change WHERE id = @id;

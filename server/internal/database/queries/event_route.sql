-- name: GetEventRoute :one
SELECT * FROM event_routes WHERE event_id = $1;

-- name: SaveEventRoute :exec
INSERT INTO event_routes (event_id, source_route_id, line, distance_km)
VALUES ($1, $2, $3, $4)
ON CONFLICT (event_id) DO UPDATE
SET source_route_id = excluded.source_route_id, line = excluded.line, distance_km = excluded.distance_km;

-- name: DeleteEventRoute :execrows
DELETE FROM event_routes WHERE event_id = $1;

-- name: CopyEventRouteAndStops :exec
WITH copied_route AS (
    INSERT INTO event_routes (event_id, source_route_id, line, distance_km)
    SELECT @event_id::uuid, source.source_route_id, source.line, source.distance_km
    FROM event_routes AS source WHERE source.event_id = @source_event_id
)
INSERT INTO event_stops (event_id, kind, name, route_progress_m, lat, lon, duration_min)
SELECT @event_id::uuid, source.kind, source.name, source.route_progress_m, source.lat, source.lon, source.duration_min
FROM event_stops AS source WHERE source.event_id = @source_event_id;

-- name: ListEventStops :many
SELECT * FROM event_stops WHERE event_id = $1 ORDER BY route_progress_m, name;

-- name: DeleteEventStops :exec
DELETE FROM event_stops WHERE event_id = $1;

-- name: CreateEventStops :copyfrom
INSERT INTO event_stops (event_id, kind, name, route_progress_m, lat, lon, duration_min) VALUES ($1, $2, $3, $4, $5, $6, $7);

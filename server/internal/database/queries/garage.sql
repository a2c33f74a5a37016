-- name: CountCars :one
SELECT count(*) FROM cars WHERE owner_id = $1;

-- name: UpsertCar :exec
INSERT INTO cars (id, owner_id, make, model, year, nickname, color, start_odometer_km, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
ON CONFLICT (id) DO UPDATE
SET make = excluded.make, model = excluded.model, year = excluded.year, nickname = excluded.nickname,
    color = excluded.color, start_odometer_km = excluded.start_odometer_km;

-- name: LockOwnCar :one
SELECT id FROM cars WHERE id = $1 AND owner_id = $2 FOR NO KEY UPDATE;

-- name: DeleteOwnCar :execrows
DELETE FROM cars WHERE id = $1 AND owner_id = $2;

-- name: ListCarIDs :many
SELECT id FROM cars WHERE owner_id = $1;

-- name: ListCarsByID :many
SELECT sqlc.embed(cars),
    (SELECT coalesce(sum(distance_km), 0) FROM drive_sessions WHERE car_id = cars.id)::double precision AS tracked_km,
    ARRAY(SELECT url FROM car_photos WHERE car_id = cars.id ORDER BY sort_index)::text[] AS photo_urls
FROM cars
WHERE cars.id = ANY(@car_ids::uuid[])
ORDER BY cars.created_at, cars.id;

-- name: ListModifications :many
SELECT * FROM modifications WHERE car_id = ANY(@car_ids::uuid[]) ORDER BY sort_index;

-- name: DeleteCarPhotos :exec
DELETE FROM car_photos WHERE car_id = $1;

-- name: CreateCarPhoto :exec
INSERT INTO car_photos (car_id, sort_index, url) VALUES ($1, $2, $3);

-- name: DeleteModifications :many
DELETE FROM modifications WHERE car_id = $1 RETURNING id, added_at;

-- name: CreateModification :exec
INSERT INTO modifications (id, car_id, sort_index, name, category, note, added_at) VALUES ($1, $2, $3, $4, $5, $6, $7);

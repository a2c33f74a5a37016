-- +goose Up
CREATE TABLE drive_sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    car_id uuid REFERENCES cars ON DELETE SET NULL,
    route_id uuid REFERENCES routes ON DELETE SET NULL,
    started_at timestamptz NOT NULL,
    distance_km double precision NOT NULL,
    xp_earned integer NOT NULL
);

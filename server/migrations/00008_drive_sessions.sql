-- +goose Up
CREATE TABLE drive_sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    car_id uuid REFERENCES cars ON DELETE SET NULL,
    route_id uuid REFERENCES routes ON DELETE SET NULL,
    title text NOT NULL,
    started_at timestamptz NOT NULL,
    -- By the phone's clock. They are later than started_at if that clock was ahead of the server's.
    first_sample_at timestamptz NOT NULL,
    last_sample_at timestamptz NOT NULL,
    distance_km double precision NOT NULL,
    duration_min double precision NOT NULL DEFAULT 0,
    max_speed_kmh double precision NOT NULL DEFAULT 0,
    avg_speed_kmh double precision NOT NULL DEFAULT 0,
    elevation_gain_m double precision NOT NULL DEFAULT 0,
    xp_earned integer NOT NULL,
    has_duplicate_distance boolean NOT NULL DEFAULT false,
    preview_segments json NOT NULL DEFAULT '[]'
);
CREATE INDEX ON drive_sessions (user_id, started_at, id);
CREATE INDEX ON drive_sessions (car_id) INCLUDE (distance_km) WHERE car_id IS NOT NULL;
CREATE INDEX ON drive_sessions (route_id) WHERE route_id IS NOT NULL;

-- Samples are written and read whole, and are kept out of the row that lists read.
CREATE TABLE drive_session_samples (
    session_id uuid PRIMARY KEY REFERENCES drive_sessions ON DELETE CASCADE,
    samples json NOT NULL
);

-- Prevents a delayed or repeated upload from restoring a deleted session.
CREATE TABLE deleted_drive_sessions (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    session_id uuid NOT NULL,
    PRIMARY KEY (user_id, session_id)
);

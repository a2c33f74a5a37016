-- +goose Up
CREATE TABLE cars (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    make text NOT NULL,
    model text NOT NULL,
    year integer NOT NULL,
    nickname text,
    color text,
    start_odometer_km double precision NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON cars (owner_id);

CREATE TABLE car_photos (
    car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
    sort_index integer NOT NULL,
    url text NOT NULL REFERENCES media_files ON DELETE CASCADE,
    PRIMARY KEY (car_id, sort_index)
);
CREATE INDEX ON car_photos (url);

CREATE TABLE modifications (
    id uuid PRIMARY KEY,
    car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
    sort_index integer NOT NULL,
    name text NOT NULL,
    category text NOT NULL,
    note text,
    added_at timestamptz NOT NULL
);
CREATE INDEX ON modifications (car_id);

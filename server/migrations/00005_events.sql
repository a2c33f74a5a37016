-- +goose Up
CREATE TABLE events (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Null after the creator's account is deleted.
    creator_id uuid REFERENCES users ON DELETE SET NULL,
    group_id uuid REFERENCES groups ON DELETE SET NULL,
    title text NOT NULL,
    cover_url text REFERENCES media_files ON DELETE SET NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    -- The meeting time.
    starts_at timestamptz NOT NULL,
    time_zone text NOT NULL,
    cancelled_at timestamptz,
    created_at timestamptz NOT NULL
);

CREATE TABLE rsvps (
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status text NOT NULL CHECK (status IN ('going', 'waitlisted')),
    car_id uuid REFERENCES cars ON DELETE SET NULL,
    checked_in_at timestamptz,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (event_id, user_id)
);

CREATE TABLE event_comments (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    body text NOT NULL,
    created_at timestamptz NOT NULL
);

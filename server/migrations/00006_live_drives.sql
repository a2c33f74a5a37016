-- +goose Up
CREATE TABLE live_drives (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Also set for the drive of a group's event.
    group_id uuid REFERENCES groups ON DELETE CASCADE,
    event_id uuid REFERENCES events ON DELETE CASCADE,
    starter_id uuid REFERENCES users ON DELETE SET NULL,
    started_at timestamptz NOT NULL,
    ended_at timestamptz
);

-- +goose Up
CREATE TABLE groups (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    description text NOT NULL,
    privacy text NOT NULL CHECK (privacy IN ('public', 'private')),
    cover_url text REFERENCES media_files ON DELETE SET NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE memberships (
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('owner', 'organizer', 'member')),
    status text NOT NULL CHECK (status IN ('pending', 'active', 'removed')),
    -- When the membership entered its current status.
    status_changed_at timestamptz NOT NULL,
    PRIMARY KEY (group_id, user_id)
);
CREATE INDEX ON memberships (user_id);
CREATE UNIQUE INDEX ON memberships (group_id) WHERE role = 'owner';

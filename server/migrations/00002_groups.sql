-- +goose Up
CREATE TABLE groups (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    description text NOT NULL,
    -- Name and description without case and accents.
    search_text text NOT NULL DEFAULT '',
    privacy text NOT NULL CHECK (privacy IN ('public', 'private')),
    cover_url text REFERENCES media_files ON DELETE SET NULL,
    -- Number of active memberships, stored so that public groups can be listed by size from an index.
    member_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON groups (member_count, id) WHERE privacy = 'public';
CREATE INDEX ON groups (cover_url) WHERE cover_url IS NOT NULL;

CREATE TABLE memberships (
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('owner', 'organizer', 'member')),
    role_sort_index integer NOT NULL
        GENERATED ALWAYS AS (CASE role WHEN 'owner' THEN 0 WHEN 'organizer' THEN 1 ELSE 2 END) STORED,
    status text NOT NULL CHECK (status IN ('pending', 'active', 'removed')),
    -- When the membership entered its current status.
    status_changed_at timestamptz NOT NULL,
    -- True from a removal until the next approval, so that a withdrawn request does not erase the removal.
    was_removed boolean NOT NULL DEFAULT false,
    -- True for a member who was active when the group became public, and so keeps access to its earlier events.
    was_private_member boolean NOT NULL DEFAULT false,
    PRIMARY KEY (group_id, user_id)
);
CREATE INDEX ON memberships (user_id);
CREATE INDEX ON memberships (group_id, status, role_sort_index, status_changed_at, user_id);
CREATE UNIQUE INDEX ON memberships (group_id) WHERE role = 'owner';

-- A trigger also covers the memberships that are deleted by cascade with their user.
-- +goose StatementBegin
CREATE FUNCTION update_member_count() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    count_change integer := (NEW.status IS NOT DISTINCT FROM 'active')::integer
        - (OLD.status IS NOT DISTINCT FROM 'active')::integer;
BEGIN
    UPDATE groups SET member_count = member_count + count_change
    WHERE id = coalesce(NEW.group_id, OLD.group_id) AND count_change <> 0;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER update_member_count AFTER INSERT OR DELETE OR UPDATE OF status ON memberships
FOR EACH ROW EXECUTE FUNCTION update_member_count();

-- +goose Up
CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Orders notifications that have the same created_at.
    sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL,
    actor_id uuid REFERENCES users ON DELETE CASCADE,
    group_id uuid REFERENCES groups ON DELETE SET NULL,
    event_id uuid REFERENCES events ON DELETE SET NULL,
    comment_id uuid REFERENCES event_comments ON DELETE CASCADE,
    -- A copy of the event title or group name, so that a former member does not see later edits.
    subject text NOT NULL,
    detail text NOT NULL,
    is_read boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON notifications (user_id, sequence_number);
CREATE INDEX ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX ON notifications (group_id) WHERE group_id IS NOT NULL;
CREATE INDEX ON notifications (event_id) WHERE event_id IS NOT NULL;
CREATE INDEX ON notifications (comment_id) WHERE comment_id IS NOT NULL;
CREATE INDEX ON notifications (created_at);

-- +goose Up
CREATE TABLE user_blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON user_blocks (blocked_id);

-- A block hides content in both directions.
CREATE VIEW hidden_users AS
SELECT blocker_id AS viewer_id, blocked_id AS hidden_user_id FROM user_blocks
UNION ALL
SELECT blocked_id AS viewer_id, blocker_id AS hidden_user_id FROM user_blocks;

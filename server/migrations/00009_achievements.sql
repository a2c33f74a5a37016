-- +goose Up
CREATE TABLE achievements (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    code text NOT NULL,
    unlocked_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, code)
);

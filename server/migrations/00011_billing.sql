-- +goose Up
-- users.is_pro is true while the user has a row here.
CREATE TABLE pro_entitlements (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- purchase_id, plan_id and receipt are null for a grant by the operator.
    purchase_id text UNIQUE,
    plan_id text,
    receipt text,
    -- Null for a grant without an end date.
    expires_at timestamptz
);
CREATE INDEX ON pro_entitlements (user_id);
CREATE INDEX ON pro_entitlements (expires_at);

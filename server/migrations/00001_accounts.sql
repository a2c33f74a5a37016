-- +goose Up
CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Lower case, without outer spaces.
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    is_email_confirmed boolean NOT NULL DEFAULT false,
    email_confirmation_token_hash bytea UNIQUE,
    email_notices_enabled boolean NOT NULL DEFAULT true,
    -- Authorizes only the opt-out link in e-mail notices.
    email_opt_out_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    -- Empty until Profile Setup is complete.
    display_name text NOT NULL DEFAULT '',
    -- Case-folded by the server, because lower() depends on the database's locale.
    folded_display_name text UNIQUE,
    avatar_url text,
    unit text NOT NULL DEFAULT 'km' CHECK (unit IN ('km', 'mi')),
    time_zone text NOT NULL DEFAULT 'UTC',
    -- Sum of drive_sessions.xp_earned, stored so that the leaderboard can use an index.
    xp integer NOT NULL DEFAULT 0,
    is_pro boolean NOT NULL DEFAULT false,
    ghost_mode boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);

CREATE TABLE auth_tokens (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token_hash bytea NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON auth_tokens (user_id);

CREATE TABLE password_reset_codes (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TABLE media_files (
    url text PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON media_files (owner_id);
ALTER TABLE users ADD FOREIGN KEY (avatar_url) REFERENCES media_files ON DELETE SET NULL;
CREATE INDEX ON users (avatar_url) WHERE avatar_url IS NOT NULL;

CREATE TABLE outgoing_mails (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    -- Null for mail to the operator.
    user_id uuid REFERENCES users ON DELETE CASCADE,
    message jsonb NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT 'epoch'
);
CREATE INDEX ON outgoing_mails (next_attempt_at);

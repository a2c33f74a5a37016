-- +goose Up
CREATE TABLE routes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The shared route that this one is a copy of.
    source_route_id uuid REFERENCES routes ON DELETE SET NULL,
    -- Only the owner gets name, because an imported one can hold an address. Other people get shared_name.
    name text NOT NULL,
    shared_name text NOT NULL,
    mode text NOT NULL CHECK (mode IN ('loop', 'p2p')),
    -- A RouteLine, and its simplified form for lists. json is faster than jsonb to read as a whole.
    line json NOT NULL,
    preview json NOT NULL,
    -- The lengths that other people do not get, chosen once so that repeated requests reveal nothing more.
    start_trim_m double precision NOT NULL,
    end_trim_m double precision NOT NULL,
    is_start_public boolean NOT NULL,
    is_end_public boolean NOT NULL,
    is_public boolean NOT NULL DEFAULT false,
    -- The shared_ columns below describe the trimmed line while is_public is set.
    shared_preview json CHECK ((shared_preview IS NOT NULL) = is_public),
    shared_curviness_score integer NOT NULL DEFAULT 0,
    -- Web Mercator, in which nearby distances compare equally in all directions.
    shared_start_x double precision NOT NULL DEFAULT 0,
    shared_start_y double precision NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    UNIQUE (source_route_id, owner_id)
);
CREATE INDEX ON routes (owner_id, created_at, id);
CREATE INDEX ON routes (created_at, id) WHERE is_public;
CREATE INDEX ON routes (shared_curviness_score, id) WHERE is_public;
CREATE INDEX ON routes USING gist (point(shared_start_x, shared_start_y)) WHERE is_public;

-- Generated lines, kept for a day so that they can be saved and a retried request gets the same answer.
CREATE TABLE route_candidates (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    request_id uuid NOT NULL,
    rank integer NOT NULL,
    motorway_km double precision NOT NULL,
    line json NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, request_id, rank)
);
CREATE INDEX ON route_candidates (created_at);

-- The latest week in which a user generated routes without Pro.
CREATE TABLE route_generation_quotas (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    week_start date NOT NULL,
    -- The end of that week in the time zone that the account had when it was used.
    resets_at timestamptz NOT NULL,
    used_count integer NOT NULL
);

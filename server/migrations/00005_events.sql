-- +goose Up
CREATE TABLE events (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Null after the creator's account is deleted.
    creator_id uuid REFERENCES users ON DELETE SET NULL,
    group_id uuid REFERENCES groups ON DELETE SET NULL,
    -- public: listed for everyone. link: open to whoever has the id. members: see event_viewers.
    visibility text NOT NULL DEFAULT 'members' CHECK (visibility IN ('public', 'link', 'members')),
    title text NOT NULL,
    description text NOT NULL DEFAULT '',
    cover_url text REFERENCES media_files ON DELETE SET NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    meeting_point_name text NOT NULL DEFAULT '',
    -- The meeting time.
    starts_at timestamptz NOT NULL,
    -- Null if the cars leave at the meeting time.
    departs_at timestamptz,
    -- The end of the itinerary, stored so that lists can use an index.
    ends_at timestamptz NOT NULL,
    time_zone text NOT NULL,
    car_limit integer,
    -- Rises with every change to the event, its stops or its run groups.
    version integer NOT NULL DEFAULT 1,
    -- The versions in which the times, the meeting point and the route last changed.
    time_version integer NOT NULL DEFAULT 1,
    location_version integer NOT NULL DEFAULT 1,
    route_version integer NOT NULL DEFAULT 1,
    route_sheet_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    cancelled_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON events (creator_id);
CREATE INDEX ON events (group_id, ends_at);
CREATE INDEX ON events (cover_url) WHERE cover_url IS NOT NULL;
CREATE INDEX ON events (starts_at, id) WHERE visibility = 'public';
CREATE INDEX ON events (ends_at, lat, lon) WHERE visibility = 'public';

-- The event's own copy of a route, already trimmed for other people.
CREATE TABLE event_routes (
    event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
    source_route_id uuid REFERENCES routes ON DELETE SET NULL,
    -- A RouteLine of the API.
    line jsonb NOT NULL,
    distance_km double precision NOT NULL
);
CREATE INDEX ON event_routes (source_route_id);

CREATE TABLE event_stops (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    event_id uuid NOT NULL REFERENCES event_routes ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('fuel', 'food', 'regroup', 'photo')),
    name text NOT NULL,
    route_progress_m double precision NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    duration_min integer NOT NULL
);
CREATE INDEX ON event_stops (event_id);

CREATE TABLE run_groups (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    sort_index integer NOT NULL,
    name text NOT NULL,
    departure_offset_min integer NOT NULL,
    UNIQUE (event_id, sort_index)
);

CREATE TABLE rsvps (
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The order of the waitlist.
    sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    status text NOT NULL CHECK (status IN ('going', 'waitlisted')),
    car_id uuid REFERENCES cars ON DELETE SET NULL,
    passenger_count integer NOT NULL DEFAULT 0,
    -- Other users read it only through rsvp_phone_numbers.
    phone_number text,
    -- The organizers whom the RSVP form named.
    phone_viewer_ids uuid[] NOT NULL DEFAULT '{}',
    run_group_id uuid REFERENCES run_groups ON DELETE SET NULL,
    run_group_role text CHECK (run_group_role IN ('lead', 'sweep')),
    -- The latest event versions that the user's phone has stored and that the user has seen.
    stored_event_version integer NOT NULL DEFAULT 0,
    acknowledged_event_version integer NOT NULL DEFAULT 1,
    checked_in_at timestamptz,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (event_id, user_id)
);
CREATE INDEX ON rsvps (user_id);
CREATE INDEX ON rsvps (car_id) WHERE car_id IS NOT NULL;
CREATE INDEX ON rsvps (run_group_id) WHERE run_group_id IS NOT NULL;
CREATE INDEX ON rsvps (event_id) WHERE phone_number IS NOT NULL;

CREATE TABLE event_comments (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    body text NOT NULL,
    is_pinned boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON event_comments (event_id, sequence_number);
CREATE INDEX ON event_comments (author_id);
CREATE UNIQUE INDEX ON event_comments (event_id) WHERE is_pinned;

-- The creator of a group's event organizes it only while being an active member.
CREATE VIEW event_organizers AS
SELECT events.id AS event_id, memberships.user_id
FROM events
JOIN memberships ON memberships.group_id = events.group_id
WHERE memberships.status = 'active' AND (memberships.role <> 'member' OR memberships.user_id = events.creator_id)
UNION ALL
SELECT events.id AS event_id, events.creator_id AS user_id
FROM events
WHERE events.group_id IS NULL AND events.creator_id IS NOT NULL;

-- Always filter by user_id. The members-only event of a deleted group stays with its creator and attendees.
CREATE VIEW event_viewers AS
SELECT events.id AS event_id, users.id AS user_id
FROM events
CROSS JOIN users
WHERE events.visibility <> 'members'
    OR EXISTS (
        SELECT 1 FROM memberships
        JOIN groups ON groups.id = memberships.group_id
        WHERE memberships.group_id = events.group_id AND memberships.user_id = users.id AND memberships.status = 'active'
            -- Anyone can join a group that has become public, which must not reveal its earlier events.
            AND (groups.privacy = 'private' OR memberships.was_private_member OR memberships.role <> 'member')
    )
    OR (events.group_id IS NULL AND (
        events.creator_id = users.id
        OR EXISTS (SELECT 1 FROM rsvps WHERE rsvps.event_id = events.id AND rsvps.user_id = users.id)
    ));

-- The events in a user's own lists, possibly repeated. It grants no access.
CREATE VIEW user_events AS
SELECT rsvps.user_id, rsvps.event_id FROM rsvps
UNION ALL
SELECT memberships.user_id, events.id AS event_id
FROM memberships
JOIN events ON events.group_id = memberships.group_id
WHERE memberships.status = 'active'
UNION ALL
SELECT events.creator_id AS user_id, events.id AS event_id FROM events WHERE events.group_id IS NULL;

-- A phone number is visible to the organizers whom the RSVP form named, while they are organizers.
CREATE VIEW rsvp_phone_numbers AS
SELECT rsvps.event_id, rsvps.user_id, event_organizers.user_id AS viewer_id, rsvps.phone_number
FROM rsvps
JOIN event_organizers ON event_organizers.event_id = rsvps.event_id
WHERE rsvps.phone_number IS NOT NULL AND event_organizers.user_id = ANY (rsvps.phone_viewer_ids);

CREATE VIEW event_summaries AS
SELECT events.id, events.version, events.group_id, groups.name AS group_name, events.visibility, events.title,
    events.cover_url, events.lat, events.lon, events.meeting_point_name, events.starts_at, events.ends_at,
    events.time_zone, events.car_limit, events.cancelled_at, event_routes.distance_km AS route_distance_km,
    (SELECT count(*) FROM rsvps WHERE rsvps.event_id = events.id AND rsvps.status = 'going')::integer AS going_count
FROM events
LEFT JOIN groups ON groups.id = events.group_id
LEFT JOIN event_routes ON event_routes.event_id = events.id;

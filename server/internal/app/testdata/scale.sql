-- Multiplies the rows of an ActiveUserFixture. :users is the number of users; there is one group per 20 users,
-- one event per 2 and ten sessions per user. The fixture's user gets a fiftieth of :users as sessions and club members.
CREATE FUNCTION pg_temp.get_id(kind text, number bigint) RETURNS uuid IMMUTABLE RETURN md5(kind || number)::uuid;

CREATE TEMPORARY TABLE fixture AS
SELECT events.creator_id AS user_id, events.group_id, events.id AS event_id, events.created_at AS now,
    (SELECT id FROM cars) AS car_id,
    (SELECT json_agg(ARRAY[42.5 + n / 7919.0, 1.5 + n / 6997.0]::numeric(8, 5)[]) FROM generate_series(1, 60) AS n) AS preview
FROM events;

INSERT INTO users (id, email, password_hash, display_name, folded_display_name, xp, ghost_mode, created_at)
SELECT pg_temp.get_id('user', n), n || '@example.com', '', 'Driver ' || n, 'driver ' || n, n * 7919 % 40000, n % 50 = 0, now
FROM fixture, generate_series(0, :users - 1) AS n;

INSERT INTO auth_tokens (user_id, token_hash, created_at) SELECT id, sha256(id::text::bytea), created_at FROM users;

INSERT INTO cars (id, owner_id, make, model, year, start_odometer_km, created_at)
SELECT pg_temp.get_id('car', n), pg_temp.get_id('user', n), 'Mazda', 'MX-5', 2019, 0, now
FROM fixture, generate_series(0, :users - 1) AS n;

INSERT INTO groups (id, name, description, search_text, privacy, created_at)
SELECT pg_temp.get_id('group', n), 'Club ' || n, 'Weekend drives', 'club ' || n || ' weekend drives',
    CASE WHEN n % 2 = 0 THEN 'public' ELSE 'private' END, now
FROM fixture, generate_series(0, :users / 20 - 1) AS n;

INSERT INTO memberships (group_id, user_id, role, status, status_changed_at)
SELECT pg_temp.get_id('group', n / 40), pg_temp.get_id('user', n % :users), CASE WHEN n % 40 = 0 THEN 'owner' ELSE 'member' END, 'active', now
FROM fixture, generate_series(0, :users * 2 - 1) AS n
UNION ALL
SELECT group_id, pg_temp.get_id('user', n), 'member', 'active', now FROM fixture, generate_series(0, :users / 50 - 1) AS n
UNION ALL
SELECT pg_temp.get_id('group', n), user_id, 'member', 'active', now FROM fixture, generate_series(0, 9) AS n;

INSERT INTO events (id, creator_id, group_id, visibility, title, lat, lon, starts_at, ends_at, time_zone, created_at)
SELECT pg_temp.get_id('event', n), pg_temp.get_id('user', n / 10 * 40 % :users), pg_temp.get_id('group', n / 10),
    CASE WHEN n / 10 % 2 = 0 THEN 'public' ELSE 'members' END, 'Run ' || n, 40 + n % 997 / 100.0, n % 1499 / 100.0,
    now + (n * 37 % 365 - 270) * interval '1 day', now + (n * 37 % 365 - 269.9) * interval '1 day', 'UTC', now
FROM fixture, generate_series(0, :users / 2 - 1) AS n;

INSERT INTO rsvps (event_id, user_id, car_id, status, created_at)
SELECT pg_temp.get_id('event', n / 10), pg_temp.get_id('user', (n / 100 * 40 + n % 10) % :users), NULL, 'going', now
FROM fixture, generate_series(0, :users * 5 - 1) AS n
UNION ALL
SELECT event_id, pg_temp.get_id('user', n), pg_temp.get_id('car', n), 'going', now FROM fixture, generate_series(0, 99) AS n
UNION ALL
SELECT pg_temp.get_id('event', n), user_id, car_id, 'going', now FROM fixture, generate_series(0, 99) AS n;

INSERT INTO event_comments (event_id, author_id, body, created_at)
SELECT CASE WHEN n < 100 THEN event_id ELSE pg_temp.get_id('event', n / 2) END, pg_temp.get_id('user', n), 'See you there', now
FROM fixture, generate_series(0, :users - 1) AS n;

INSERT INTO notifications (user_id, kind, actor_id, subject, detail, created_at)
SELECT CASE WHEN n < 200 THEN user_id ELSE pg_temp.get_id('user', n / 3) END, (SELECT min(kind) FROM notifications),
    pg_temp.get_id('user', n / 3), 'Run', '', now
FROM fixture, generate_series(0, :users * 3 - 1) AS n;

INSERT INTO routes (owner_id, name, shared_name, mode, line, preview, start_trim_m, end_trim_m, is_start_public, is_end_public,
    is_public, shared_preview, shared_curviness_score, shared_start_x, shared_start_y, created_at)
SELECT CASE WHEN n < 100 THEN owner_id ELSE pg_temp.get_id('user', n) END, name, shared_name, mode, preview, preview, 0, 0, true, true,
    true, shared_preview, n % 100, shared_start_x * (1 + n % 997 / 100.0), shared_start_y * (1 + n % 1499 / 10000.0),
    created_at - n * interval '1 minute'
FROM routes, generate_series(0, :users / 2 - 1) AS n;

INSERT INTO drive_sessions (id, user_id, car_id, title, started_at, first_sample_at, last_sample_at, distance_km, xp_earned, preview_segments)
SELECT gen_random_uuid(), CASE WHEN is_own THEN user_id ELSE pg_temp.get_id('user', n % :users) END,
    CASE WHEN is_own THEN car_id ELSE pg_temp.get_id('car', n % :users) END, 'Drive', started_at, started_at, started_at, 40, n % 900,
    CASE WHEN is_own THEN json_build_array(preview) ELSE '[]' END
FROM fixture, generate_series(0, :users * 10 - 1) AS n,
    LATERAL (SELECT n % 500 = 0 AS is_own, now - n * interval '365 days' / (:users * 10) AS started_at) AS session;

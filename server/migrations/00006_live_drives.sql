-- +goose Up
CREATE TABLE live_drives (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Also set for the drive of a group's event, whose summary outlives the group.
    group_id uuid REFERENCES groups ON DELETE SET NULL,
    event_id uuid REFERENCES events ON DELETE CASCADE,
    starter_id uuid REFERENCES users ON DELETE SET NULL,
    -- Making the group private during the drive does not admit those who joined it meanwhile.
    was_group_public boolean NOT NULL DEFAULT false,
    started_at timestamptz NOT NULL,
    -- Saved once a minute. The positions themselves are never stored.
    last_position_at timestamptz,
    ended_at timestamptz
);
CREATE INDEX ON live_drives (group_id, ended_at);
CREATE INDEX ON live_drives (event_id);
CREATE INDEX ON live_drives (starter_id);
CREATE UNIQUE INDEX ON live_drives (coalesce(event_id, group_id)) WHERE ended_at IS NULL;

CREATE TABLE live_drive_participants (
    live_drive_id uuid NOT NULL REFERENCES live_drives ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The one device that sends and receives for the user. Null once its token is revoked.
    auth_token_id uuid REFERENCES auth_tokens ON DELETE SET NULL,
    -- A ParticipantStatus of the API, or stale for a car that was unreachable when the drive ended.
    status text NOT NULL CHECK (status IN ('waiting', 'onTheWay', 'sharing', 'paused', 'finished', 'left', 'stale')),
    is_joined boolean NOT NULL,
    is_admitted boolean NOT NULL,
    joined_at timestamptz NOT NULL,
    PRIMARY KEY (live_drive_id, user_id)
);
CREATE INDEX ON live_drive_participants (user_id);
CREATE INDEX ON live_drive_participants (auth_token_id);
CREATE UNIQUE INDEX ON live_drive_participants (user_id) WHERE is_joined;

-- A cleared alert stays until the drive ends, so that a resent copy does not raise it again.
CREATE TABLE driver_alerts (
    live_drive_id uuid NOT NULL REFERENCES live_drives ON DELETE CASCADE,
    id uuid NOT NULL,
    sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type text NOT NULL CHECK (type IN ('wait', 'hazard', 'help', 'regroup')),
    -- A DriverAlertLocation of the API, or JSON null.
    location jsonb NOT NULL,
    is_cleared boolean NOT NULL DEFAULT false,
    PRIMARY KEY (live_drive_id, id)
);
CREATE INDEX ON driver_alerts (sender_id);

-- Who may join each drive. Always filter by live_drive_id or user_id.
CREATE VIEW live_drive_access AS
SELECT grants.live_drive_id, grants.user_id, grants.ended_at,
    bool_or(grants.is_organizer OR grants.user_id IS NOT DISTINCT FROM grants.starter_id)::boolean AS can_manage,
    bool_and(grants.needs_admission)::boolean AS needs_admission
FROM (
    SELECT live_drives.id AS live_drive_id, live_drives.starter_id, live_drives.ended_at, memberships.user_id,
        memberships.role <> 'member' AS is_organizer,
        (live_drives.was_group_public OR groups.privacy = 'public')
            AND memberships.status_changed_at > live_drives.started_at AS needs_admission
    FROM live_drives
    JOIN groups ON groups.id = live_drives.group_id
    JOIN memberships ON memberships.group_id = live_drives.group_id AND memberships.status = 'active'
    WHERE live_drives.event_id IS NULL
    UNION ALL
    SELECT live_drives.id, live_drives.starter_id, live_drives.ended_at, rsvps.user_id,
        false, rsvps.created_at > live_drives.started_at
    FROM live_drives
    JOIN rsvps ON rsvps.event_id = live_drives.event_id AND rsvps.status = 'going'
    LEFT JOIN memberships ON memberships.group_id = live_drives.group_id AND memberships.user_id = rsvps.user_id
    WHERE live_drives.group_id IS NULL OR memberships.status = 'active'
    UNION ALL
    SELECT live_drives.id, live_drives.starter_id, live_drives.ended_at, event_organizers.user_id, true, false
    FROM live_drives
    JOIN event_organizers ON event_organizers.event_id = live_drives.event_id
) AS grants
GROUP BY grants.live_drive_id, grants.user_id, grants.ended_at;

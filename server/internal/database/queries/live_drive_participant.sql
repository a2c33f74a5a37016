-- name: GetParticipant :one
SELECT * FROM live_drive_participants WHERE live_drive_id = $1 AND user_id = $2;

-- name: CountOtherParticipants :one
SELECT count(*) FROM live_drive_participants WHERE live_drive_id = $1 AND user_id <> $2 AND is_joined;

-- name: SaveParticipant :exec
INSERT INTO live_drive_participants (live_drive_id, user_id, auth_token_id, status, is_joined, is_admitted, joined_at)
VALUES ($1, $2, $3, $4, true, $5, $6)
ON CONFLICT (live_drive_id, user_id) DO UPDATE
SET auth_token_id = excluded.auth_token_id, status = excluded.status, is_joined = true, is_admitted = excluded.is_admitted;

-- name: ListJoinedLiveDriveIDs :many
SELECT live_drive_id FROM live_drive_participants WHERE user_id = $1 AND is_joined;

-- name: DetachParticipants :exec
UPDATE live_drive_participants
SET is_joined = false,
    is_admitted = is_admitted AND NOT @revokes_admission::boolean,
    status = CASE
        WHEN status IN ('waiting', 'finished') THEN status
        WHEN @has_finished::boolean THEN 'finished'
        ELSE 'left'
    END
WHERE live_drive_id = @live_drive_id AND user_id = ANY (@user_ids::uuid[]);

-- name: RevokeLiveDriveStarter :exec
UPDATE live_drives SET starter_id = NULL WHERE id = @id AND starter_id = @user_id::uuid;

-- name: AdmitParticipant :exec
UPDATE live_drive_participants SET is_admitted = true, status = $3
WHERE live_drive_id = $1 AND user_id = $2 AND is_joined AND NOT is_admitted;

-- name: SetParticipantStatus :exec
UPDATE live_drive_participants SET status = $3 WHERE live_drive_id = $1 AND user_id = $2 AND is_joined AND is_admitted;

-- name: CheckInParticipant :exec
UPDATE rsvps SET checked_in_at = @checked_in_at::timestamptz
FROM live_drives
WHERE live_drives.id = @live_drive_id AND rsvps.event_id = live_drives.event_id AND rsvps.user_id = @user_id
    AND rsvps.checked_in_at IS NULL;

-- name: FinalizeParticipants :exec
UPDATE live_drive_participants
SET is_joined = false,
    status = CASE WHEN status IN ('waiting', 'finished') OR user_id = ANY (@reachable_user_ids::uuid[]) THEN status ELSE 'stale' END
WHERE live_drive_id = @live_drive_id AND is_joined;

-- name: ListParticipants :many
-- The car is the one in the RSVP, or else the first in the garage.
SELECT participants.user_id, participants.auth_token_id, participants.status, participants.is_joined,
    participants.is_admitted, users.display_name, users.avatar_url, rsvps.run_group_id, rsvps.run_group_role,
    rsvps.checked_in_at, cars.model AS car_model
FROM live_drive_participants AS participants
JOIN live_drives ON live_drives.id = participants.live_drive_id
JOIN users ON users.id = participants.user_id
LEFT JOIN rsvps ON rsvps.event_id = live_drives.event_id AND rsvps.user_id = participants.user_id
LEFT JOIN cars ON cars.id = coalesce(rsvps.car_id, (
    SELECT garage.id FROM cars AS garage WHERE garage.owner_id = participants.user_id ORDER BY garage.created_at LIMIT 1
))
WHERE participants.live_drive_id = $1
ORDER BY participants.joined_at, participants.user_id;

-- name: ListHiddenParticipants :many
SELECT hidden_users.viewer_id, hidden_users.hidden_user_id
FROM live_drive_participants AS viewers
JOIN hidden_users ON hidden_users.viewer_id = viewers.user_id
JOIN live_drive_participants AS hidden ON hidden.live_drive_id = viewers.live_drive_id AND hidden.user_id = hidden_users.hidden_user_id
WHERE viewers.live_drive_id = $1;

-- name: ListParticipantPreviews :many
-- Previews are shown outside the drive, so they leave out users in Ghost Mode.
SELECT ranked.live_drive_id, ranked.id, ranked.display_name, ranked.avatar_url, ranked.participant_count::integer AS participant_count
FROM (
    SELECT participants.live_drive_id, users.id, users.display_name, users.avatar_url,
        count(*) OVER (PARTITION BY participants.live_drive_id) AS participant_count,
        row_number() OVER (PARTITION BY participants.live_drive_id ORDER BY participants.joined_at, users.id) AS join_rank
    FROM live_drive_participants AS participants
    JOIN users ON users.id = participants.user_id
    WHERE participants.live_drive_id = ANY (@live_drive_ids::uuid[]) AND participants.is_joined AND participants.is_admitted
        AND NOT users.ghost_mode
) AS ranked
WHERE ranked.join_rank <= 3
ORDER BY ranked.join_rank;

-- name: ListEventParticipants :many
-- Each user's latest part in the event's drives that the viewer could join, once none is running.
SELECT DISTINCT ON (users.display_name, users.id) users.id, users.display_name, users.avatar_url, users.ghost_mode,
    participants.status, EXISTS (SELECT 1 FROM event_routes WHERE event_routes.event_id = @event_id::uuid) AS has_route
FROM live_drives
JOIN live_drive_access ON live_drive_access.live_drive_id = live_drives.id
JOIN live_drive_participants AS participants ON participants.live_drive_id = live_drives.id
JOIN users ON users.id = participants.user_id
WHERE live_drives.event_id = @event_id::uuid AND live_drive_access.user_id = @viewer_id AND participants.status <> 'waiting'
    AND NOT EXISTS (SELECT 1 FROM live_drives AS running WHERE running.event_id = @event_id::uuid AND running.ended_at IS NULL)
ORDER BY users.display_name, users.id, live_drives.started_at DESC;

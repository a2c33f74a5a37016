-- name: ListRSVPs :many
SELECT rsvps.user_id, rsvps.status, rsvps.passenger_count, rsvps.run_group_id, rsvps.run_group_role, rsvps.checked_in_at,
    rsvps.stored_event_version, rsvps.acknowledged_event_version, users.display_name, users.avatar_url,
    rsvps.car_id, cars.make, cars.model, cars.year, cars.nickname, cars.color,
    own_rsvps.phone_number AS own_phone_number, shared_numbers.phone_number AS shared_phone_number
FROM rsvps
JOIN users ON users.id = rsvps.user_id
LEFT JOIN cars ON cars.id = rsvps.car_id
LEFT JOIN rsvps AS own_rsvps
    ON own_rsvps.event_id = @event_id AND own_rsvps.user_id = rsvps.user_id AND own_rsvps.user_id = @viewer_id
LEFT JOIN rsvp_phone_numbers AS shared_numbers
    ON shared_numbers.event_id = @event_id AND shared_numbers.user_id = rsvps.user_id AND shared_numbers.viewer_id = @viewer_id
WHERE rsvps.event_id = @event_id
ORDER BY rsvps.sequence_number;

-- name: CountRSVPs :one
SELECT count(*)::integer AS total_count, (count(*) FILTER (WHERE status = 'going'))::integer AS going_count
FROM rsvps WHERE event_id = @event_id AND user_id <> @excluded_user_id;

-- name: SaveRSVP :exec
-- An existing RSVP keeps its status and its position on the waitlist.
INSERT INTO rsvps (
    event_id, user_id, status, car_id, passenger_count, phone_number, phone_viewer_ids, acknowledged_event_version, created_at
)
VALUES (
    @event_id, @user_id, @status, @car_id, @passenger_count, nullif(@phone_number::text, ''),
    ARRAY(
        SELECT event_organizers.user_id FROM event_organizers
        WHERE event_organizers.event_id = @event_id
            AND (sqlc.arg(phone_viewer_ids)::uuid[] IS NULL OR event_organizers.user_id = ANY (sqlc.arg(phone_viewer_ids)::uuid[]))
    ),
    @acknowledged_event_version, @created_at
)
ON CONFLICT (event_id, user_id) DO UPDATE
SET car_id = excluded.car_id, passenger_count = excluded.passenger_count, phone_number = excluded.phone_number,
    phone_viewer_ids = excluded.phone_viewer_ids;

-- name: IsRSVPCarOwner :one
SELECT EXISTS (SELECT 1 FROM cars WHERE id = $1 AND owner_id = $2);

-- name: DeleteRSVP :exec
DELETE FROM rsvps WHERE event_id = $1 AND user_id = $2;

-- name: PromoteWaitlistedRSVPs :many
UPDATE rsvps SET status = 'going'
WHERE rsvps.event_id = @event_id AND rsvps.user_id IN (
    SELECT waitlisted.user_id FROM rsvps AS waitlisted
    WHERE waitlisted.event_id = @event_id AND waitlisted.status = 'waitlisted'
    ORDER BY waitlisted.sequence_number
    LIMIT greatest(0, sqlc.arg(capacity)::integer - (
        SELECT count(*) FROM rsvps AS going WHERE going.event_id = @event_id AND going.status = 'going'
    ))
)
RETURNING rsvps.user_id;

-- name: LockEventsWithFutureRSVP :many
SELECT events.* FROM events
JOIN rsvps ON rsvps.event_id = events.id
WHERE rsvps.user_id = @user_id AND events.ends_at > @now
    AND (sqlc.narg(group_id)::uuid IS NULL OR events.group_id = sqlc.narg(group_id))
ORDER BY events.id
FOR NO KEY UPDATE OF events;

-- name: SetRSVPCheckIn :execrows
UPDATE rsvps SET checked_in_at = $3 WHERE event_id = $1 AND user_id = $2 AND status = 'going';

-- name: RaiseRSVPVersions :exec
UPDATE rsvps
SET stored_event_version = greatest(stored_event_version, @stored_event_version::integer),
    acknowledged_event_version = greatest(acknowledged_event_version, @acknowledged_event_version::integer)
WHERE event_id = @event_id AND user_id = @user_id;

-- name: DeleteExpiredPhoneNumbers :exec
UPDATE rsvps SET phone_number = NULL, phone_viewer_ids = '{}'
FROM events
WHERE events.id = rsvps.event_id AND rsvps.phone_number IS NOT NULL
    AND least(events.ends_at, events.cancelled_at) <= @ended_before::timestamptz;

-- name: ListAttendeeIDs :many
SELECT user_id FROM rsvps WHERE event_id = $1;

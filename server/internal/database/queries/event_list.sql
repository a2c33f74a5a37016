-- name: GetEventSummary :one
SELECT * FROM event_summaries WHERE id = $1;

-- name: ListUpcomingEvents :many
SELECT sqlc.embed(summaries), rsvps.status AS rsvp_status
FROM event_summaries AS summaries
JOIN event_viewers ON event_viewers.event_id = summaries.id AND event_viewers.user_id = @user_id
LEFT JOIN rsvps ON rsvps.event_id = summaries.id AND rsvps.user_id = @user_id
WHERE summaries.id IN (SELECT user_events.event_id FROM user_events WHERE user_events.user_id = @user_id)
    AND summaries.ends_at > @now
    AND (rsvps.status IS NOT NULL OR (summaries.cancelled_at IS NULL AND NOT @is_rsvp_required::boolean))
    AND (summaries.starts_at, summaries.id) > (@cursor_starts_at::timestamptz, @cursor_id::uuid)
ORDER BY summaries.starts_at, summaries.id
LIMIT @row_limit;

-- name: ListPastEvents :many
SELECT sqlc.embed(summaries), rsvps.status AS rsvp_status
FROM event_summaries AS summaries
JOIN event_viewers ON event_viewers.event_id = summaries.id AND event_viewers.user_id = @user_id
LEFT JOIN rsvps ON rsvps.event_id = summaries.id AND rsvps.user_id = @user_id
WHERE summaries.id IN (SELECT user_events.event_id FROM user_events WHERE user_events.user_id = @user_id)
    AND summaries.ends_at <= @now
    AND (rsvps.status IS NOT NULL OR summaries.cancelled_at IS NULL)
    AND (summaries.starts_at, summaries.id) < (@cursor_starts_at::timestamptz, @cursor_id::uuid)
ORDER BY summaries.starts_at DESC, summaries.id DESC
LIMIT @row_limit;

-- name: ListDiscoverableEvents :many
SELECT sqlc.embed(summaries), rsvps.status AS rsvp_status
FROM event_summaries AS summaries
LEFT JOIN rsvps ON rsvps.event_id = summaries.id AND rsvps.user_id = @user_id
WHERE summaries.visibility = 'public' AND summaries.cancelled_at IS NULL AND summaries.starts_at > @now
    AND summaries.id NOT IN (SELECT user_events.event_id FROM user_events WHERE user_events.user_id = @user_id)
    AND (summaries.starts_at, summaries.id) > (@cursor_starts_at::timestamptz, @cursor_id::uuid)
ORDER BY summaries.starts_at, summaries.id
LIMIT @row_limit;

-- name: ListGroupEvents :many
SELECT sqlc.embed(summaries), rsvps.status AS rsvp_status
FROM event_summaries AS summaries
JOIN event_viewers ON event_viewers.event_id = summaries.id AND event_viewers.user_id = @user_id
LEFT JOIN rsvps ON rsvps.event_id = summaries.id AND rsvps.user_id = @user_id
WHERE summaries.group_id = @group_id::uuid AND summaries.cancelled_at IS NULL AND summaries.ends_at > @now
    AND (summaries.starts_at, summaries.id) > (@cursor_starts_at::timestamptz, @cursor_id::uuid)
ORDER BY summaries.starts_at, summaries.id
LIMIT @row_limit;

-- name: ListMapEvents :many
WITH events_in_box AS NOT MATERIALIZED (
    SELECT events.id, events.visibility, events.ends_at FROM events
    WHERE events.cancelled_at IS NULL AND events.ends_at > @now
        AND events.lat >= @min_lat AND events.lat <= @max_lat AND events.lon >= @min_lon AND events.lon <= @max_lon
), public_events AS (
    SELECT events_in_box.id FROM events_in_box
    WHERE events_in_box.visibility = 'public'
    -- Ordering by starts_at would scan every past event.
    ORDER BY events_in_box.ends_at
    LIMIT @row_limit
)
SELECT sqlc.embed(summaries), rsvps.status AS rsvp_status
FROM event_summaries AS summaries
JOIN event_viewers ON event_viewers.event_id = summaries.id AND event_viewers.user_id = @user_id
LEFT JOIN rsvps ON rsvps.event_id = summaries.id AND rsvps.user_id = @user_id
WHERE summaries.id IN (
    SELECT public_events.id FROM public_events
    UNION ALL
    SELECT events_in_box.id FROM events_in_box
    -- A cached plan expects one event in the box, so a join would read user_events again for each.
    WHERE events_in_box.id = ANY (ARRAY(SELECT user_events.event_id FROM user_events WHERE user_events.user_id = @user_id))
)
ORDER BY summaries.starts_at, summaries.id
LIMIT @row_limit;

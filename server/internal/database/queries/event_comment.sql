-- name: ListEventComments :many
SELECT sqlc.embed(event_comments), users.display_name, users.avatar_url
FROM event_comments
JOIN users ON users.id = event_comments.author_id
WHERE event_comments.event_id = @event_id AND event_comments.sequence_number < @cursor_sequence_number
    AND (event_comments.is_pinned OR NOT @is_pin_required::boolean)
    AND event_comments.author_id NOT IN (
        SELECT hidden_users.hidden_user_id FROM hidden_users WHERE hidden_users.viewer_id = @viewer_id
    )
ORDER BY event_comments.sequence_number DESC
LIMIT @row_limit;

-- name: GetEventComment :one
SELECT sqlc.embed(event_comments), users.display_name, users.avatar_url
FROM event_comments
JOIN users ON users.id = event_comments.author_id
WHERE event_comments.event_id = $1 AND event_comments.id = $2;

-- name: CreateEventComment :one
INSERT INTO event_comments (event_id, author_id, body, created_at) VALUES ($1, $2, $3, $4) RETURNING id;

-- name: DeleteEventComment :exec
DELETE FROM event_comments WHERE id = $1;

-- name: UnpinEventComments :exec
UPDATE event_comments SET is_pinned = false WHERE event_id = $1 AND is_pinned;

-- name: PinEventComment :exec
UPDATE event_comments SET is_pinned = true WHERE id = $1;

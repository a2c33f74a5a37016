-- name: CreateNotifications :many
-- Returns the notified users who also accept mail. A comment is not delivered across a block.
WITH created AS (
    INSERT INTO notifications (user_id, kind, actor_id, group_id, event_id, comment_id, subject, detail, created_at)
    SELECT recipient.id, @kind, sqlc.narg(actor_id)::uuid, sqlc.narg(group_id)::uuid, sqlc.narg(event_id)::uuid,
        sqlc.narg(comment_id)::uuid, @subject, @detail, @created_at
    FROM users AS recipient
    WHERE recipient.id = ANY(@recipient_ids::uuid[]) AND recipient.id IS DISTINCT FROM sqlc.narg(actor_id)::uuid
        AND (sqlc.narg(comment_id)::uuid IS NULL OR NOT EXISTS (
            SELECT 1 FROM hidden_users WHERE viewer_id = recipient.id AND hidden_user_id = sqlc.narg(actor_id)::uuid
        ))
    RETURNING user_id
)
SELECT users.id, users.email, users.email_opt_out_token
FROM users
JOIN created ON created.user_id = users.id
WHERE users.is_email_confirmed AND users.email_notices_enabled;

-- name: CreateOutgoingMails :exec
INSERT INTO outgoing_mails (user_id, message)
SELECT entry.key::uuid, entry.value FROM jsonb_each(@messages_by_user_id::jsonb) AS entry;

-- name: DisableEmailNotices :execrows
UPDATE users SET email_notices_enabled = false WHERE email_opt_out_token = $1;

-- name: ListNotifications :many
SELECT sqlc.embed(notifications), actor.display_name AS actor_display_name, actor.avatar_url AS actor_avatar_url
FROM notifications
LEFT JOIN users AS actor ON actor.id = notifications.actor_id
WHERE notifications.user_id = @user_id AND notifications.sequence_number < @before_sequence_number
ORDER BY notifications.sequence_number DESC
LIMIT @row_limit::bigint;

-- name: CountUnreadNotifications :one
SELECT count(*)::integer FROM notifications WHERE user_id = $1 AND NOT is_read;

-- name: MarkNotificationRead :execrows
UPDATE notifications SET is_read = true WHERE id = $1 AND user_id = $2;

-- name: MarkAllNotificationsRead :exec
UPDATE notifications SET is_read = true WHERE user_id = $1 AND NOT is_read;

-- name: DeleteJoinRequestNotifications :exec
DELETE FROM notifications WHERE kind = 'join_requested' AND group_id = @group_id::uuid AND actor_id = @actor_id::uuid;

-- name: DeleteExpiredNotifications :exec
DELETE FROM notifications WHERE created_at < @created_before;

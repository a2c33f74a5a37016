-- name: CreateOutgoingMail :exec
INSERT INTO outgoing_mails (user_id, message) VALUES ($1, $2);

-- name: ListDueMails :many
SELECT * FROM outgoing_mails WHERE next_attempt_at <= @now ORDER BY id LIMIT 100;

-- name: PostponeOutgoingMail :exec
UPDATE outgoing_mails SET attempt_count = attempt_count + 1, next_attempt_at = $2 WHERE id = $1;

-- name: DeleteOutgoingMail :exec
DELETE FROM outgoing_mails WHERE id = $1;

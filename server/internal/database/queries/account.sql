-- name: CreateUser :one
INSERT INTO users (email, password_hash, created_at) VALUES ($1, $2, $3) RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = $1;

-- name: LockUser :one
SELECT * FROM users WHERE id = $1 FOR NO KEY UPDATE;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = $1;

-- name: UpdateUser :one
UPDATE users
SET display_name = $2, folded_display_name = $3, avatar_url = $4, unit = $5, time_zone = $6, ghost_mode = $7,
    email_notices_enabled = $8
WHERE id = $1
RETURNING *;

-- name: ResetUserPassword :one
-- The mailed reset code also proves that the address is the user's.
UPDATE users SET password_hash = $2, is_email_confirmed = true WHERE id = $1 RETURNING *;

-- name: SetEmailConfirmationToken :exec
UPDATE users SET email_confirmation_token_hash = $2 WHERE id = $1;

-- name: ConfirmEmail :execrows
UPDATE users SET is_email_confirmed = true WHERE email_confirmation_token_hash = $1;

-- name: CreateAuthToken :exec
INSERT INTO auth_tokens (user_id, token_hash, created_at) VALUES ($1, $2, $3);

-- name: GetAuthToken :one
SELECT id, user_id FROM auth_tokens WHERE token_hash = $1;

-- name: DeleteAuthToken :exec
DELETE FROM auth_tokens WHERE id = $1;

-- name: DeleteUserAuthTokens :exec
DELETE FROM auth_tokens WHERE user_id = $1;

-- name: ReplacePasswordResetCode :exec
INSERT INTO password_reset_codes (user_id, code_hash, expires_at) VALUES ($1, $2, $3)
ON CONFLICT (user_id) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0;

-- name: CountPasswordResetAttempt :one
UPDATE password_reset_codes
SET attempt_count = attempt_count + 1
WHERE user_id = (SELECT id FROM users WHERE email = @email) AND attempt_count < @max_attempt_count AND expires_at > @now
RETURNING user_id;

-- name: ConsumePasswordResetCode :execrows
DELETE FROM password_reset_codes WHERE user_id = $1 AND code_hash = $2;

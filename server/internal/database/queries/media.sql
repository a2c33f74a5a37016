-- name: CreateMediaFile :exec
INSERT INTO media_files (url, owner_id, created_at) VALUES ($1, $2, $3);

-- name: IsMediaFileOwner :one
SELECT EXISTS (SELECT 1 FROM media_files WHERE url = $1 AND owner_id = $2);

-- name: DeleteUnreferencedMediaFiles :many
DELETE FROM media_files
WHERE media_files.created_at < @created_before
    AND NOT EXISTS (SELECT 1 FROM users WHERE users.avatar_url = media_files.url)
    AND NOT EXISTS (SELECT 1 FROM groups WHERE groups.cover_url = media_files.url)
    AND NOT EXISTS (SELECT 1 FROM events WHERE events.cover_url = media_files.url)
    AND NOT EXISTS (SELECT 1 FROM car_photos WHERE car_photos.url = media_files.url)
RETURNING media_files.url;

-- name: LockGroupsOfUser :exec
SELECT groups.id FROM groups
JOIN memberships ON memberships.group_id = groups.id
WHERE memberships.user_id = $1
ORDER BY groups.id
FOR NO KEY UPDATE OF groups;

-- name: DeleteOwnerMemberships :many
DELETE FROM memberships WHERE user_id = $1 AND role = 'owner' RETURNING group_id;

-- name: PromoteSuccessorToOwner :execrows
UPDATE memberships SET role = 'owner'
WHERE (memberships.group_id, memberships.user_id) = (
    SELECT candidates.group_id, candidates.user_id FROM memberships AS candidates
    WHERE candidates.group_id = $1 AND candidates.status = 'active'
    ORDER BY candidates.role_sort_index, candidates.status_changed_at, candidates.user_id
    LIMIT 1
);

-- name: TransferUngroupedEvents :exec
UPDATE events SET creator_id = successors.user_id
FROM (
    SELECT DISTINCT ON (rsvps.event_id) rsvps.event_id, rsvps.user_id
    FROM rsvps JOIN events AS own_events ON own_events.id = rsvps.event_id
    WHERE own_events.creator_id = @user_id::uuid AND own_events.group_id IS NULL AND rsvps.user_id <> @user_id::uuid
    ORDER BY rsvps.event_id, rsvps.sequence_number
) AS successors
WHERE events.id = successors.event_id;

-- name: DeleteUngroupedEvents :exec
DELETE FROM events WHERE creator_id = @user_id::uuid AND group_id IS NULL;

-- name: DeleteMediaFilesOfUser :many
DELETE FROM media_files WHERE owner_id = $1 RETURNING url;

-- name: DeleteUser :exec
DELETE FROM users WHERE id = $1;

-- name: RemovePhoneViewer :exec
UPDATE rsvps SET phone_viewer_ids = array_remove(phone_viewer_ids, @user_id::uuid) WHERE @user_id::uuid = ANY(phone_viewer_ids);

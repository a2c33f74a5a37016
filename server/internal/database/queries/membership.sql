-- name: GetMembership :one
SELECT * FROM memberships WHERE group_id = $1 AND user_id = $2;

-- name: SaveMembership :one
INSERT INTO memberships (group_id, user_id, role, status, status_changed_at, was_removed)
VALUES ($1, $2, $3, $4, $5, $6)
ON CONFLICT (group_id, user_id) DO UPDATE
SET role = excluded.role, status = excluded.status, status_changed_at = excluded.status_changed_at,
    was_removed = excluded.was_removed, was_private_member = false
RETURNING *;

-- name: SetMembershipRole :exec
UPDATE memberships SET role = $3 WHERE group_id = $1 AND user_id = $2;

-- name: MarkPrivateMembers :exec
UPDATE memberships SET was_private_member = true WHERE group_id = $1 AND status = 'active';

-- name: DeleteMembership :exec
DELETE FROM memberships WHERE group_id = $1 AND user_id = $2;

-- name: ListUserMembershipsInGroups :many
SELECT * FROM memberships WHERE user_id = @user_id AND group_id = ANY(@group_ids::uuid[]);

-- name: ListActiveMemberIDs :many
SELECT user_id FROM memberships WHERE group_id = $1 AND status = 'active';

-- name: ListGroupOrganizerIDs :many
SELECT user_id FROM memberships WHERE group_id = $1 AND status = 'active' AND role <> 'member';

-- name: ListGroupMembers :many
SELECT sqlc.embed(memberships), users.display_name, users.avatar_url
FROM memberships
JOIN users ON users.id = memberships.user_id
WHERE memberships.group_id = @group_id AND memberships.status = @status
    AND strpos(coalesce(users.folded_display_name, ''), @search::text) > 0
    AND (memberships.role_sort_index, memberships.status_changed_at, memberships.user_id)
        > (@after_role_sort_index::integer, @after_time::timestamptz, @after_user_id::uuid)
ORDER BY memberships.role_sort_index, memberships.status_changed_at, memberships.user_id
LIMIT @row_limit::bigint;

-- name: ListMemberPreviews :many
SELECT sqlc.embed(memberships), users.display_name, users.avatar_url
FROM groups
CROSS JOIN LATERAL (
    SELECT * FROM memberships AS active_membership
    WHERE active_membership.group_id = groups.id AND active_membership.status = 'active'
    ORDER BY active_membership.role_sort_index, active_membership.status_changed_at, active_membership.user_id
    LIMIT @preview_size::bigint
) AS memberships
JOIN users ON users.id = memberships.user_id
WHERE groups.id = ANY(@group_ids::uuid[])
ORDER BY memberships.role_sort_index, memberships.status_changed_at, memberships.user_id;

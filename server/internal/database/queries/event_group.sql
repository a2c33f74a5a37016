-- name: RestrictGroupEventsToMembers :exec
-- Runs when a group becomes private. Nothing reverses it, so making the group public again reveals no event.
UPDATE events SET visibility = 'members' WHERE group_id = @group_id::uuid;

-- name: DetachGroupEvents :exec
-- Runs before a group is deleted. Former members lose the rows that would give them access to an event without a group.
WITH active_members AS (
    SELECT memberships.user_id FROM memberships WHERE memberships.group_id = @group_id::uuid AND memberships.status = 'active'
), deleted_rsvps AS (
    DELETE FROM rsvps USING events
    WHERE events.id = rsvps.event_id AND events.group_id = @group_id::uuid AND events.visibility = 'members'
        AND rsvps.user_id NOT IN (SELECT active_members.user_id FROM active_members)
)
UPDATE events
SET group_id = NULL,
    visibility = CASE events.visibility WHEN 'public' THEN 'link' ELSE events.visibility END,
    creator_id = (SELECT active_members.user_id FROM active_members WHERE active_members.user_id = events.creator_id)
WHERE events.group_id = @group_id::uuid;

-- name: LockGroupForEvent :one
-- Holds off a change of the group's privacy until the transaction ends.
SELECT privacy FROM groups WHERE id = $1 FOR SHARE;

-- name: LockMembershipForEvent :one
-- Holds off the member's removal until the transaction ends.
SELECT status FROM memberships WHERE group_id = $1 AND user_id = $2 FOR SHARE;

-- name: JoinGroupByRSVP :exec
INSERT INTO memberships (group_id, user_id, role, status, status_changed_at)
SELECT groups.id, sqlc.arg(user_id)::uuid, 'member', 'active', sqlc.arg(joined_at)::timestamptz
FROM groups WHERE groups.id = @group_id AND groups.privacy = 'public'
FOR SHARE
ON CONFLICT DO NOTHING;

-- name: CanListGroupEvents :one
SELECT EXISTS (
    SELECT 1 FROM groups
    LEFT JOIN memberships ON memberships.group_id = groups.id AND memberships.user_id = @user_id
    WHERE groups.id = @group_id AND (groups.privacy = 'public' OR memberships.status = 'active')
);

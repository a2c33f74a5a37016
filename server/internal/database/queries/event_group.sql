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

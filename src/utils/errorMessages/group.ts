export const groupErrorMessages: Record<string, string> = {
  group_organizer_required: 'Only the group’s organizers can do that.',
  group_owner_required: 'Only the group’s owner can do that.',
  join_request_not_found: 'That request was already answered or withdrawn.',
  member_not_found: 'That driver is no longer in this group.',
  ownership_transfer_required: 'Make another member the owner first.',
};

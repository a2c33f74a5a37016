export const eventErrorMessages: Record<string, string> = {
  event_version_conflict:
    'Another organizer just changed this event. Your edits are still here: check them and save again.',
  event_already_created: 'Your first try went through, so its group is fixed. Find it in the Events tab.',
  event_cancelled: 'This event has been cancelled.',
  event_ended: 'This event is over.',
  event_has_no_route: 'This event no longer has a route.',
  event_membership_required: 'Only members of the group can do that.',
  invalid_start_time: 'Choose a date within the next five years.',
  invalid_departure_time: 'Leave at or after the meeting time.',
  car_limit_below_going_count: 'More cars than that are already going.',
  invalid_run_groups: 'Each car can be in one run group, with one role.',
  invalid_phone_number: 'Enter a phone number, like +376 312 345.',
  unknown_car: 'That car is no longer in your garage.',
  waitlist_full: 'The waitlist is full.',
};

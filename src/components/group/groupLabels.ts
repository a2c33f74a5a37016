import type { PillProps } from '@/components/ui';
import type { Group, MemberRole } from '@/domain/apiTypes';
import { appendZoneLabel, formatEventDate, formatTimeInZone } from '@/utils/eventTime';
import { formatCount, joinDetails } from '@/utils/text';

export const roleLabels: Partial<Record<MemberRole, string>> = { owner: 'Owner', organizer: 'Organizer' };

/** "Private group · 42 members". */
export function formatGroupOverline({ privacy, memberCount }: Group): string {
  return joinDetails(
    privacy === 'private' ? 'Private group' : 'Public group',
    memberCount !== undefined && formatCount(memberCount, 'member'),
  );
}

/** The next event for a member, and the description for everyone else. */
export function formatGroupSubtitle(group: Group): string {
  if (!group.activity) return group.description || formatGroupOverline(group);
  const { nextEventStartsAt: startsAt, nextEventTimeZone: timeZone } = group.activity;
  if (!startsAt || !timeZone) return joinDetails(group.privacy === 'private' && 'Private', 'No drive planned');
  const start = { startsAt, timeZone };
  return appendZoneLabel(`Next: ${formatEventDate(start, 'short')}, ${formatTimeInZone(startsAt, timeZone)}`, start);
}

/** The most urgent state of the group for this user. */
export function getGroupStatusPill({ membership, activity }: Group): PillProps | undefined {
  if (membership?.status === 'pending') return { label: 'Requested', tone: 'neutral' };
  if (activity?.hasLiveDrive) return { label: 'Live now', tone: 'success', icon: 'ellipse' };
  if (activity?.pendingRequestCount)
    return { label: formatCount(activity.pendingRequestCount, 'request'), tone: 'warning' };
  return undefined;
}

/** "Sara Lund and Ken Ito", or "Sara Lund, Ken Ito and 3 more". */
export function summarizeNames(names: string[], totalCount: number): string {
  const shownNames = names.slice(0, 2);
  const remainingCount = totalCount - shownNames.length;
  if (shownNames.length === 0 || remainingCount <= 0) return shownNames.join(' and ');
  return `${shownNames.join(', ')} and ${remainingCount} more`;
}

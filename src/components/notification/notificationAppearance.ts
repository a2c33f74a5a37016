import type { IconName } from '@/components/ui';
import type { Notification, NotificationKind } from '@/domain/apiTypes';
import type { Tone } from '@/theme';

interface NotificationAppearance {
  icon: IconName;
  tone: Tone;
  title: string;
}

export function getNotificationAppearance({ kind, subject, actor }: Notification): NotificationAppearance {
  const actorName = actor?.displayName ?? 'Someone';
  const appearances: Record<NotificationKind, NotificationAppearance> = {
    join_requested: { icon: 'person-add-outline', tone: 'warning', title: `${actorName} asked to join ${subject}` },
    join_approved: { icon: 'people-outline', tone: 'success', title: `You’re now a member of ${subject}` },
    join_declined: { icon: 'people-outline', tone: 'neutral', title: `${subject} declined your request` },
    member_removed: { icon: 'person-remove-outline', tone: 'error', title: `You were removed from ${subject}` },
    organizer_appointed: {
      icon: 'shield-checkmark-outline',
      tone: 'purple',
      title: `You’re now an organizer of ${subject}`,
    },
    ownership_transferred: { icon: 'key-outline', tone: 'purple', title: `You’re now the owner of ${subject}` },
    group_deleted: { icon: 'trash-outline', tone: 'neutral', title: `${actorName} deleted ${subject}` },
    event_created: { icon: 'calendar-outline', tone: 'primary', title: `New event: ${subject}` },
    event_changed: { icon: 'create-outline', tone: 'warning', title: `${subject} has changed` },
    event_cancelled: { icon: 'close-circle-outline', tone: 'error', title: `${subject} is cancelled` },
    waitlist_promoted: { icon: 'checkmark-circle-outline', tone: 'success', title: `You’re going to ${subject}` },
    attendee_removed: { icon: 'person-remove-outline', tone: 'error', title: `You were removed from ${subject}` },
    announcement: { icon: 'megaphone-outline', tone: 'purple', title: `Announcement for ${subject}` },
    live_drive_started: { icon: 'navigate-outline', tone: 'success', title: `Live drive started: ${subject}` },
  };
  // A newer server can send a kind that this version does not know.
  return appearances[kind] ?? { icon: 'notifications-outline', tone: 'primary', title: subject };
}

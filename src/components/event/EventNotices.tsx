import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import type { Event } from '@/domain/apiTypes';
import { findRsvp, hasEventEnded } from '@/domain/event';
import { useReportReadiness } from '@/hooks/rsvps';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { getFirstName } from '@/utils/text';
import { formatChanges } from './eventLabels';

/** Reports a cancellation, or the changes that the user has not acknowledged. */
export function EventChangeNotice({ event }: { event: Event }): ReactNode {
  const changes = findRsvp(event, useCurrentUser().id)?.readiness?.unacknowledgedChanges ?? [];
  const reportReadiness = useReportReadiness(event.id);
  if (event.isCancelled) {
    return (
      <Notice
        tone="error"
        icon="close-circle-outline"
        title="This event is cancelled"
        message="An organizer called it off."
      />
    );
  }
  if (changes.length === 0 || hasEventEnded(event)) return null;
  return (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      title={`The ${formatChanges(changes)} changed`}
      message="Check the plan, then let the organizers know you’ve seen it."
      action={{ label: 'Got it', onPress: () => reportReadiness.mutate({ acknowledgedEventVersion: event.version }) }}
    />
  );
}

export function AnnouncementNotice({ event: { announcement } }: { event: Event }): ReactNode {
  if (!announcement) return null;
  const title = `Announcement from ${getFirstName(announcement.author.displayName)}`;
  return <Notice tone="purple" icon="megaphone-outline" title={title} message={announcement.body} />;
}

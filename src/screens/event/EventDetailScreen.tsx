import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { EventCars } from '@/components/event/EventCars';
import { EventComments } from '@/components/event/EventComments';
import { EventItinerary } from '@/components/event/EventItinerary';
import { EventMenu } from '@/components/event/EventMenu';
import { EventOverview } from '@/components/event/EventOverview';
import { EventSectionLayout, EventSectionTabs, type EventSection } from '@/components/event/EventSectionLayout';
import { LiveDriveFooter } from '@/components/event/LiveDriveFooter';
import { RsvpBar } from '@/components/event/RsvpBar';
import { UnavailableEvent } from '@/components/event/UnavailableEvent';
import { ShareLinkSheet } from '@/components/share/ShareLinkSheet';
import { CoverHero, HeroScreen, QueryScreen, type IconAction } from '@/components/ui';
import type { Event } from '@/domain/apiTypes';
import { isEventOpen } from '@/domain/event';
import { EVENT_POLL_INTERVAL_MS, useEvent } from '@/hooks/events';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';
import { hasErrorStatus } from '@/services/api/client';
import { formatEventCountdown } from '@/utils/eventTime';
import { joinDetails } from '@/utils/text';

const COUNTDOWN_UPDATE_INTERVAL_MS = 60_000;

export function EventDetailScreen({ route: { params } }: ScreenProps<'EventDetail'>): ReactNode {
  const query = useEvent(params.eventId, useIsFocused() ? EVENT_POLL_INTERVAL_MS : undefined);
  const nowMs = useNow(COUNTDOWN_UPDATE_INTERVAL_MS);
  const [section, setSection] = useState<EventSection>('overview');
  const [openSheet, setOpenSheet] = useState<'menu' | 'share' | null>(null);
  const [commentDraft, setCommentDraft] = useState('');
  useDiscardGuard({ isDirty: commentDraft.trim() !== '', isSubmitting: false });

  const shareAction: IconAction = { icon: 'share-outline', label: 'Share', onPress: () => setOpenSheet('share') };
  const menuAction: IconAction = { icon: 'ellipsis-horizontal', label: 'More', onPress: () => setOpenSheet('menu') };

  function renderSection(event: Event): ReactNode {
    if (section !== 'overview') {
      return (
        <EventSectionLayout title={event.title} actions={[menuAction]} section={section} onChange={setSection}>
          {section === 'itinerary' && <EventItinerary event={event} />}
          {section === 'cars' && <EventCars event={event} onRefresh={query.refetch} />}
          {section === 'comments' && (
            <EventComments event={event} draft={commentDraft} onChangeDraft={setCommentDraft} />
          )}
          {section !== 'comments' && <LiveDriveFooter event={event} />}
        </EventSectionLayout>
      );
    }
    const overline = joinDetails(event.groupName, formatEventCountdown(event, nowMs));
    return (
      <HeroScreen
        title={event.title}
        hero={<CoverHero cover={event} overline={overline} title={event.title} />}
        actions={[shareAction, menuAction]}
        footer={isEventOpen(event) && <RsvpBar event={event} />}
        onRefresh={query.refetch}
      >
        <EventSectionTabs section={section} onChange={setSection} />
        <EventOverview event={event} onOpenSection={setSection} />
      </HeroScreen>
    );
  }

  // A refetch decides, because the user may have been approved since the last 404.
  if (hasErrorStatus(query.error, 404) && !query.isFetching) return <UnavailableEvent eventId={params.eventId} />;
  return (
    <QueryScreen title="Event" query={query}>
      {(event) => (
        <>
          {renderSection(event)}
          <EventMenu
            event={event}
            isOpen={openSheet === 'menu'}
            onClose={() => setOpenSheet(null)}
            onShare={shareAction.onPress}
          />
          <ShareLinkSheet
            title={event.title}
            path={`/e/${event.id}`}
            isOpen={openSheet === 'share'}
            onClose={() => setOpenSheet(null)}
          />
        </>
      )}
    </QueryScreen>
  );
}

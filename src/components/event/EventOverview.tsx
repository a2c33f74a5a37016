import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { LiveDriveSummaryCard } from '@/components/liveDrive/LiveDriveSummaryCard';
import { SeasonalClosureNotices } from '@/components/route/SeasonalClosureNotices';
import { Avatar, Card, ListRow, RowGroup, SectionHeader, Typography } from '@/components/ui';
import type { Event } from '@/domain/apiTypes';
import { findRunGroup } from '@/domain/event';
import { useShareCalendarFile } from '@/hooks/events';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { openDirections } from '@/services/externalApps';
import { formatEventDate, formatEventTimes } from '@/utils/eventTime';
import { AttendanceCard } from './AttendanceCard';
import { getMeetingPointName } from './eventLabels';
import { AnnouncementNotice, EventChangeNotice } from './EventNotices';
import { EventRouteCard } from './EventRouteCard';
import type { EventSection } from './EventSectionLayout';
import { LiveDriveCard } from './LiveDriveCard';
import { OfflineReadinessCard } from './OfflineReadinessCard';

interface EventOverviewProps {
  event: Event;
  onOpenSection: (section: EventSection) => void;
}

export function EventOverview({ event, onOpenSection }: EventOverviewProps): ReactNode {
  const navigation = useNavigation();
  const runGroup = findRunGroup(event, useCurrentUser().id);
  const shareCalendarFile = useShareCalendarFile(event.id);
  const { route, groupId, groupName } = event;
  return (
    <>
      <LiveDriveCard event={event} />
      <LiveDriveSummaryCard eventId={event.id} />
      <EventChangeNotice event={event} />
      <AnnouncementNotice event={event} />
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={formatEventDate(event, 'long')}
          subtitle={formatEventTimes(event, runGroup?.departureOffsetMin)}
          onPress={shareCalendarFile.mutate}
        />
        <ListRow
          icon="location-outline"
          tone="warning"
          title={getMeetingPointName(event)}
          subtitle="Get directions"
          onPress={() => openDirections(event)}
        />
      </RowGroup>
      {route && <EventRouteCard event={event} route={route} onPress={() => onOpenSection('itinerary')} />}
      {route && <SeasonalClosureNotices line={route} />}
      <AttendanceCard event={event} onPress={() => onOpenSection('cars')} />
      <OfflineReadinessCard event={event} />
      {event.description !== '' && (
        <>
          <SectionHeader title="About this drive" />
          <Card>
            <Typography selectable>{event.description}</Typography>
          </Card>
        </>
      )}
      {event.organizers.length > 0 && (
        <>
          <SectionHeader title="Organized by" />
          <RowGroup>
            {groupId !== undefined && groupName !== undefined && (
              <ListRow
                icon="people-outline"
                tone="purple"
                title={groupName}
                onPress={() => navigation.navigate('GroupDetail', { groupId })}
              />
            )}
            {event.organizers.map((user) => (
              <ListRow
                key={user.id}
                leading={<Avatar user={user} />}
                title={user.displayName}
                onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

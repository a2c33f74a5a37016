import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui';
import type { Event, EventStop, RunGroup } from '@/domain/apiTypes';
import { canEditEvent } from '@/domain/event';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { formatTimeInZone } from '@/utils/eventTime';
import { joinDetails } from '@/utils/text';
import { formatDistanceInUnit, formatDurationMin } from '@/utils/units';
import { stopKindStyles } from './eventLabels';
import { TimelineRow, type TimelineEntry } from './TimelineRow';

/** The times of the day for runGroup, or for a car without a run group. */
export function EventTimeline({ event, runGroup }: { event: Event; runGroup: RunGroup | undefined }): ReactNode {
  const navigation = useNavigation();
  const unit = useDistanceUnit();
  const { route, finishesAt, timeZone } = event;

  function formatRunGroupTime(instant: string): string {
    return formatTimeInZone(instant, timeZone, runGroup?.departureOffsetMin);
  }

  function buildStopEntry(stop: EventStop): TimelineEntry {
    const { label, icon, tone } = stopKindStyles[stop.kind];
    return {
      time: formatRunGroupTime(stop.arrivesAt),
      icon,
      tone,
      title: stop.name,
      subtitle: joinDetails(
        label,
        formatDurationMin(stop.durationMin),
        formatDistanceInUnit(stop.routeProgressM / 1000, unit),
      ),
      onEdit: canEditEvent(event) ? () => navigation.navigate('StopEditor', { eventId: event.id, stop }) : undefined,
    };
  }

  const entries: TimelineEntry[] = [
    {
      time: formatTimeInZone(event.startsAt, timeZone),
      icon: 'location',
      tone: 'warning',
      title: 'Meet',
      subtitle: event.meetingPointName,
    },
    {
      time: formatRunGroupTime(event.departsAt),
      icon: 'flag',
      tone: 'success',
      title: 'Leave',
      subtitle: route?.name ?? '',
    },
    ...event.stops.map(buildStopEntry),
  ];
  if (route && finishesAt) {
    const subtitle = joinDetails(
      formatDistanceInUnit(route.distanceKm, unit),
      `${formatDurationMin(route.durationMin)} driving`,
    );
    entries.push({ time: formatRunGroupTime(finishesAt), icon: 'stop', tone: 'neutral', title: 'Finish', subtitle });
  }
  return (
    <Card isFlush>
      {entries.map((entry, index) => (
        <TimelineRow key={index} {...entry} isFirst={index === 0} isLast={index === entries.length - 1} />
      ))}
    </Card>
  );
}

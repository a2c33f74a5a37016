import type { ReactNode } from 'react';
import { Column, Pill, Row, Typography } from '@/components/ui';
import type { EventSummary } from '@/domain/apiTypes';
import { appendZoneLabel, formatEventStart } from '@/utils/eventTime';
import { joinDetails } from '@/utils/text';
import { DateTile } from './DateTile';
import { getStatusPill } from './eventLabels';

/** An event's day, title, meeting time and status in one row. */
export function EventSummaryRow({ event }: { event: EventSummary }): ReactNode {
  const statusPill = getStatusPill(event);
  return (
    <Row gap="md">
      <DateTile event={event} />
      <Column isFlexible>
        <Typography variant="rowTitle" numberOfLines={1}>
          {event.title}
        </Typography>
        <Typography variant="secondary" color="neutral" numberOfLines={1}>
          {joinDetails(appendZoneLabel(formatEventStart(event, 'D MMM, H:mm'), event), event.meetingPointName)}
        </Typography>
      </Column>
      {statusPill && <Pill {...statusPill} />}
    </Row>
  );
}

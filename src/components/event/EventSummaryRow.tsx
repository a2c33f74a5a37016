import type { ReactNode } from 'react';
import { Column, Pill, Row, Typography } from '@/components/ui';
import type { EventSummary } from '@/domain/apiTypes';
import { appendZoneLabel, formatEventStart } from '@/utils/eventTime';
import { joinDetails } from '@/utils/text';
import { DateTile } from './DateTile';
import { getStatusPill } from './eventLabels';

/** An event's day, title and meeting time. The compact form truncates them and adds the status. */
export function EventSummaryRow({ event, isCompact }: { event: EventSummary; isCompact?: boolean }): ReactNode {
  const statusPill = isCompact && getStatusPill(event);
  const lineCount = isCompact ? 1 : 2;
  return (
    <Row gap="md">
      <DateTile event={event} />
      <Column isFlexible>
        <Typography variant="rowTitle" numberOfLines={lineCount}>
          {event.title}
        </Typography>
        <Typography variant="secondary" color="neutral" numberOfLines={lineCount}>
          {joinDetails(appendZoneLabel(formatEventStart(event, 'D MMM, H:mm'), event), event.meetingPointName)}
        </Typography>
      </Column>
      {statusPill && <Pill {...statusPill} />}
    </Row>
  );
}

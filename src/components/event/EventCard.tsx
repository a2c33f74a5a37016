import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  Card,
  Column,
  CoverImage,
  Icon,
  Pill,
  Row,
  Skeleton,
  SkeletonBlock,
  Typography,
  type IconName,
} from '@/components/ui';
import type { EventSummary } from '@/domain/apiTypes';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { spacing } from '@/theme';
import { appendZoneLabel, formatEventDate, formatEventStart } from '@/utils/eventTime';
import { joinDetails } from '@/utils/text';
import { formatDistanceInUnit } from '@/utils/units';
import { formatCarCount, getMeetingPointName, getStatusPill } from './eventLabels';

const COVER_HEIGHT = 132;
const COMPACT_COVER_HEIGHT = 114;

interface EventCardProps {
  event: EventSummary;
  /** For a carousel: only the date and the distance follow the title. */
  isCompact?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function EventCard({ event, isCompact, onPress, style }: EventCardProps): ReactNode {
  const unit = useDistanceUnit();
  const statusPill = getStatusPill(event);
  const date = formatEventDate(event, 'short');
  const distance = event.routeDistanceKm !== undefined && formatDistanceInUnit(event.routeDistanceKm, unit);
  return (
    <Card isFlush onPress={onPress} style={style}>
      <Row style={[styles.cover, { height: isCompact ? COMPACT_COVER_HEIGHT : COVER_HEIGHT }]}>
        <CoverImage cover={event} />
        {!event.isCancelled && <Pill label={formatCarCount(event)} />}
        {statusPill && <Pill {...statusPill} />}
      </Row>
      {isCompact ? (
        <Column style={styles.body}>
          <Typography variant="rowTitle" numberOfLines={1}>
            {event.title}
          </Typography>
          <Typography variant="secondary" color="neutral" numberOfLines={1}>
            {joinDetails(date, distance)}
          </Typography>
        </Column>
      ) : (
        <Column gap="xs" style={styles.body}>
          {event.groupName !== undefined && (
            <Typography variant="pill" color="primary" numberOfLines={1}>
              {event.groupName}
            </Typography>
          )}
          <Typography variant="section" numberOfLines={2}>
            {event.title}
          </Typography>
          <DetailLine
            icon="calendar-outline"
            text={joinDetails(date, appendZoneLabel(formatEventStart(event, '[Meet] H:mm'), event))}
          />
          <DetailLine icon="location-outline" text={joinDetails(getMeetingPointName(event), distance)} />
        </Column>
      )}
    </Card>
  );
}

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="sm">
      <Icon name={icon} color="neutral" size={15} />
      <Typography variant="secondary" color="neutral" numberOfLines={2} style={styles.detail}>
        {text}
      </Typography>
    </Row>
  );
}

export function EventCardSkeletons({ count }: { count: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} isFlush>
          <SkeletonBlock height={COMPACT_COVER_HEIGHT} borderRadius={0} />
          <Column gap="sm" style={styles.body}>
            <SkeletonBlock height={18} width="70%" />
            <SkeletonBlock height={12} width="45%" />
          </Column>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cover: { flexWrap: 'wrap', alignItems: 'flex-start', justifyContent: 'space-between', gap: spacing.xs, padding: 10 },
  body: { padding: spacing.md },
  detail: { flex: 1 },
});

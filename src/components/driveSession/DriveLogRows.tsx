import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RouteThumbnail } from '@/components/route/RouteThumbnail';
import { Card, Column, Pill, Row, Typography } from '@/components/ui';
import type { Car, MonthTotal } from '@/domain/apiTypes';
import type { LoggedSession } from '@/domain/driveLog';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { spacing } from '@/theme';
import { formatCarName } from '@/utils/carLabels';
import { joinDetails } from '@/utils/text';
import { formatDistanceInUnit, formatDurationMin } from '@/utils/units';
import { formatMonth, formatMonthTotal } from './monthLabels';
import { XpPill } from './XpPill';

export const SESSION_THUMBNAIL_SIZE = 68;

export function MonthHeading({ month, total }: { month: string; total: MonthTotal | undefined }): ReactNode {
  const unit = useDistanceUnit();
  return (
    <Row style={styles.monthHeading}>
      <Typography role="heading" variant="section">
        {formatMonth(month)}
      </Typography>
      <Typography variant="secondary" color="neutral">
        {total && formatMonthTotal(total, unit)}
      </Typography>
    </Row>
  );
}

function SyncStatePill({ session }: { session: LoggedSession }): ReactNode {
  if (session.syncState === 'pending') return <Pill label="Not synced" tone="warning" icon="cloud-upload" />;
  if (session.syncState === 'rejected') return <Pill label="Can’t sync" tone="error" icon="alert-circle" />;
  return <XpPill xp={session.xpEarned} />;
}

export const SessionCard = memo(function SessionCard({
  session,
  car,
}: {
  session: LoggedSession;
  car: Car | undefined;
}): ReactNode {
  const navigation = useNavigation();
  const unit = useDistanceUnit();
  return (
    <Card style={styles.card} onPress={() => navigation.navigate('DriveSessionDetail', { sessionId: session.id })}>
      <Row gap="md">
        <RouteThumbnail segments={session.previewSegments} size={SESSION_THUMBNAIL_SIZE} />
        <Column isFlexible gap="xxs">
          <Typography variant="rowTitle" numberOfLines={1}>
            {session.title}
          </Typography>
          <Typography variant="secondary" color="neutral" numberOfLines={1}>
            {joinDetails(dayjs(session.startedAt).format('ddd D MMM, H:mm'), car && formatCarName(car))}
          </Typography>
          <Row style={styles.figures}>
            <Typography variant="label">
              {joinDetails(formatDistanceInUnit(session.distanceKm, unit), formatDurationMin(session.durationMin))}
            </Typography>
            <SyncStatePill session={session} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  monthHeading: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm, paddingTop: spacing.xs },
  card: { padding: spacing.md },
  figures: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.xs },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Row, Typography } from '@/components/ui';
import type { RouteLine } from '@/domain/apiTypes';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { spacing } from '@/theme';
import { formatRouteFigures, type RouteFigures } from '@/utils/routeLabels';
import { RouteThumbnail } from './RouteThumbnail';

export type RouteOverview = RouteFigures & Pick<RouteLine, 'name' | 'geometry'>;

interface RouteSummaryCardProps {
  route: RouteOverview;
  /** A third line, such as the owner. */
  footer?: ReactNode;
  isSelected?: boolean;
  onPress: () => void;
}

export function RouteSummaryCard({ route, footer, isSelected, onPress }: RouteSummaryCardProps): ReactNode {
  const unit = useDistanceUnit();
  return (
    <Card isFlush testID="routeSummary" isSelected={isSelected} onPress={onPress}>
      <Row gap="md" style={styles.content}>
        <RouteThumbnail geometry={route.geometry} size={footer ? 72 : 58} />
        <Column gap="xxs" isFlexible>
          <Typography variant="rowTitle" numberOfLines={2}>
            {route.name}
          </Typography>
          <Typography variant="secondary" color="neutral">
            {formatRouteFigures(route, unit)}
          </Typography>
          {footer}
        </Column>
        <Column style={styles.score}>
          <Typography variant="title" color="primary">
            {route.curvinessScore}
          </Typography>
          <Typography variant="caption" color="neutral">
            curvy
          </Typography>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: 10, paddingRight: spacing.md },
  score: { alignItems: 'center' },
});

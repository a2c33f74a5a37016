import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, Touchable, Typography } from '@/components/ui';
import { measureGapM, type ConvoyCar, type ConvoySection } from '@/domain/liveDrive/convoy';
import type { Participation } from '@/domain/liveDrive/participation';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { spacing } from '@/theme';
import { formatCount, joinDetails } from '@/utils/text';
import { formatDistanceInUnit, KMH_PER_MPS, measureSpeed, type DistanceUnit } from '@/utils/units';

interface ConvoyHeaderProps {
  participation: Participation;
  section: ConvoySection;
  onPress: () => void;
}

function describeSpread(cars: ConvoyCar[], unit: DistanceUnit): string {
  const countCars = (state: ConvoyCar['state']): number => cars.filter((car) => car.state === state).length;
  if (countCars('finished') > 0) return `${countCars('finished')} of ${cars.length} finished`;
  const carsOnRoute = cars.filter(({ routeProgressM }) => routeProgressM !== null);
  const [front, rear] = [carsOnRoute.at(0), carsOnRoute.at(-1)];
  const spreadM = measureGapM(front, rear);
  if (spreadM) {
    const hasRolesInOrder = front?.participant.role === 'lead' && rear?.participant.role === 'sweep';
    return `${formatDistanceInUnit(spreadM / 1000, unit)} from ${hasRolesInOrder ? 'lead to sweep' : 'first to last'}`;
  }
  if (countCars('onTheWay') > 0) return `${countCars('onTheWay')} on the way`;
  const farthestM = Math.max(
    0,
    ...cars.map(({ isViewer, directDistanceM }) => (isViewer ? 0 : (directDistanceM ?? 0))),
  );
  return farthestM > 0 ? `Farthest car ${formatDistanceInUnit(farthestM / 1000, unit)} away` : 'Waiting for the others';
}

/** The viewer's run group at a glance, and their own speed. */
export function ConvoyHeader({ participation, section, onPress }: ConvoyHeaderProps): ReactNode {
  const unit = useDistanceUnit();
  const cars = section.cars.filter(({ state }) => state !== 'left');
  const speed = measureSpeed((participation.sharing.lastFix?.speedMps ?? 0) * KMH_PER_MPS, unit);
  return (
    <Touchable accessibilityHint="Shows or hides the list of cars" hitSlop={spacing.sm} onPress={onPress}>
      <Row gap="md">
        <Column isFlexible>
          <Typography variant="title" numberOfLines={1}>
            {joinDetails(section.runGroupName, formatCount(cars.length, 'car'))}
          </Typography>
          <Typography color="neutral" numberOfLines={1}>
            {describeSpread(cars, unit)}
          </Typography>
        </Column>
        <Typography variant="drivingFigure" isTabular>
          {participation.hasRecentFix ? speed.value : '–'}
          <Typography variant="rowTitle" color="neutral" style={styles.unit}>{` ${speed.unit}`}</Typography>
        </Typography>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ unit: { letterSpacing: 0 } });

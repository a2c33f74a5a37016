import type { ReactNode } from 'react';
import { View } from 'react-native';
import { rolePills } from '@/components/event/eventLabels';
import { Avatar, Icon, IconButton, ListRow, Pill } from '@/components/ui';
import { measureGapM, type ConvoyCar } from '@/domain/liveDrive/convoy';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { createStyleHook, radii, sizes, spacing, useTheme } from '@/theme';
import { getFirstName, joinDetails } from '@/utils/text';
import { formatDistanceInUnit, type DistanceUnit } from '@/utils/units';
import { carStateStyles, describeCarState, formatAge } from './convoyLabels';

interface ConvoyCarRowProps {
  car: ConvoyCar;
  carAhead: ConvoyCar | undefined;
  nowMs: number;
  onCenter: () => void;
  onOpenOptions: () => void;
}

const MIN_MEASURABLE_GAP_M = 30;

function describeDistance(car: ConvoyCar, carAhead: ConvoyCar | undefined, unit: DistanceUnit): string | null {
  const gapM = measureGapM(carAhead, car);
  if (carAhead && gapM !== null) {
    const gap = gapM < MIN_MEASURABLE_GAP_M ? 'Just' : formatDistanceInUnit(gapM / 1000, unit);
    return `${gap} behind ${carAhead.isViewer ? 'you' : getFirstName(carAhead.participant.user.displayName)}`;
  }
  if (car.routeProgressM !== null) return 'In front';
  return car.directDistanceM === null || car.isViewer
    ? null
    : `${formatDistanceInUnit(car.directDistanceM / 1000, unit)} away`;
}

export function ConvoyCarRow({ car, carAhead, nowMs, onCenter, onOpenOptions }: ConvoyCarRowProps): ReactNode {
  const styles = useStyles();
  const unit = useDistanceUnit();
  const { participant, state, position } = car;
  const { user, role, carLabel } = participant;
  const { icon, tone, label } = carStateStyles[state];
  const badgeColor = useTheme().tones[tone].tint;
  const stateText =
    state === 'stale' && position ? `${label} for ${formatAge(nowMs - position.timeMs)}` : describeCarState(car, unit);
  return (
    <ListRow
      leading={
        <View>
          <View style={(state === 'stale' || state === 'left') && styles.faded}>
            <Avatar user={user} />
          </View>
          <View style={[styles.badge, { backgroundColor: badgeColor }]}>
            <Icon name={icon} color={tone} size={11} />
          </View>
        </View>
      }
      title={car.isViewer ? 'You' : user.displayName}
      titleAccessory={role && <Pill {...rolePills[role]} />}
      subtitle={joinDetails(stateText, describeDistance(car, carAhead, unit), carLabel)}
      subtitleColor={state === 'moving' ? 'neutral' : tone}
      trailing={
        !car.isViewer && (
          <IconButton
            icon="ellipsis-horizontal"
            color="neutral"
            label={`Options for ${user.displayName}`}
            size={sizes.drivingTarget}
            style={styles.optionsButton}
            onPress={onOpenOptions}
          />
        )
      }
      onPress={position && onCenter}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  faded: { opacity: 0.45 },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    width: 23,
    height: 23,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  optionsButton: { marginHorizontal: -spacing.md },
}));

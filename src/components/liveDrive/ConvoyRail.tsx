import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Row } from '@/components/ui';
import { measureGapM, type ConvoyCar } from '@/domain/liveDrive/convoy';
import { createStyleHook, fixedColors, radii } from '@/theme';

const AVATAR_SIZE = 28;
// More avatars than this do not fit a small phone, so the cars in between become dots.
const MAX_AVATAR_COUNT = 8;
const MAX_DOT_COUNT = 24;

/** The cars on the route from the rear to the front, spaced by their gaps. The list below has the same facts as text. */
export function ConvoyRail({ cars }: { cars: ConvoyCar[] }): ReactNode {
  const styles = useStyles();
  const carsOnRoute = cars.filter(({ routeProgressM }) => routeProgressM !== null).reverse();
  if (carsOnRoute.length < 2) return null;

  const isKeyCar = (car: ConvoyCar): boolean => car.isViewer || car === carsOnRoute[0] || car === carsOnRoute.at(-1);
  const dotInterval = Math.ceil(carsOnRoute.length / MAX_DOT_COUNT);
  const shownCars = carsOnRoute.filter((car, index) => isKeyCar(car) || index % dotInterval === 0);
  return (
    <Row aria-hidden>
      <View style={styles.track} />
      {shownCars.map((car, index) => (
        <Fragment key={car.participant.user.id}>
          {index > 0 && <View style={{ flexGrow: 1 + (measureGapM(car, shownCars[index - 1]) ?? 0) }} />}
          {isKeyCar(car) || carsOnRoute.length <= MAX_AVATAR_COUNT ? (
            <View style={[styles.ring, car.isViewer && styles.viewerRing]}>
              <View style={car.state === 'stale' && styles.faded}>
                <Avatar user={car.participant.user} size={AVATAR_SIZE} />
              </View>
            </View>
          ) : (
            <View style={[styles.dot, car.state === 'stale' && styles.faded]} />
          )}
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    position: 'absolute',
    left: AVATAR_SIZE / 2,
    right: AVATAR_SIZE / 2,
    height: 4,
    backgroundColor: colors.border,
  },
  ring: { borderWidth: 2.5, borderColor: colors.surface, borderRadius: radii.full, backgroundColor: colors.surface },
  viewerRing: { borderColor: fixedColors.white },
  dot: { width: 7, height: 7, borderRadius: radii.full, backgroundColor: colors.secondaryText },
  faded: { opacity: 0.5 },
}));

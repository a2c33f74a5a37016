import type { NoticeProps } from '@/components/ui';
import { findNextStop, type ConvoyCar } from '@/domain/liveDrive/convoy';
import { getObservationTimeMs, type Participation } from '@/domain/liveDrive/participation';
import { diagnoseStaleCar, type StaleCarDiagnosis } from '@/domain/liveDrive/staleCars';
import { formatCount, getFirstName } from '@/utils/text';
import { formatDistanceInUnit, type DistanceUnit } from '@/utils/units';
import { formatAge } from './convoyLabels';

export type ConvoyNoticeContent = Required<Omit<NoticeProps, 'action'>>;

export function buildOfflineNotice(
  { connectedAtMs, lastFrameAtMs }: Participation,
  nowMs: number,
): ConvoyNoticeContent | undefined {
  if (connectedAtMs !== null) return undefined;
  const message = `Showing the cars as they were ${formatAge(nowMs - lastFrameAtMs)} ago`;
  return { tone: 'warning', icon: 'cloud-offline-outline', title: 'You’re offline', message };
}

function explainStaleCar({ precedentCount, isOverdue }: StaleCarDiagnosis): string {
  if (precedentCount === 0) return 'Their last position is on the map';
  if (isOverdue) return 'That’s longer than the cars ahead took there';
  return `The ${precedentCount === 1 ? 'car' : formatCount(precedentCount, 'car')} ahead lost it there too`;
}

/** Describes the car that most needs attention: one that is overdue, else off route, else without signal. */
export function buildProblemNotice(
  participation: Participation,
  cars: ConvoyCar[],
  nowMs: number,
): ConvoyNoticeContent | undefined {
  const observationTimeMs = getObservationTimeMs(participation, nowMs);
  const staleNotices = cars.flatMap((car): ConvoyNoticeContent[] => {
    const diagnosis = diagnoseStaleCar(participation, car, observationTimeMs);
    if (!diagnosis) return [];
    const title = `${getFirstName(car.participant.user.displayName)} has had no signal for ${formatAge(diagnosis.positionAgeMs)}`;
    return [
      {
        tone: diagnosis.isOverdue ? 'error' : 'warning',
        icon: 'cloud-offline-outline',
        title,
        message: explainStaleCar(diagnosis),
      },
    ];
  });
  const overdueNotice = staleNotices.find(({ tone }) => tone === 'error');
  const offRouteCar = cars.find(({ state, isViewer }) => state === 'offRoute' && !isViewer);
  if (overdueNotice || !offRouteCar) return overdueNotice ?? staleNotices.at(0);
  const title = `${getFirstName(offRouteCar.participant.user.displayName)} has left the route`;
  return { tone: 'warning', icon: 'git-branch-outline', title, message: 'Their car is still on the map' };
}

function describeReachedCount(reachedCount: number, carCount: number): string {
  if (reachedCount === 0) return 'No car has reached it yet';
  return `${reachedCount} of ${formatCount(carCount, 'car')} ${reachedCount === 1 ? 'has' : 'have'} reached it`;
}

export function buildNextStopNotice(
  { plan }: Participation,
  cars: ConvoyCar[],
  unit: DistanceUnit,
): ConvoyNoticeContent | undefined {
  const activeCars = cars.filter(({ state }) => state !== 'left');
  const stop = findNextStop(activeCars, plan);
  if (!stop) return undefined;
  const title =
    stop.distanceM > 0
      ? `${stop.name ?? 'Finish'} in ${formatDistanceInUnit(stop.distanceM / 1000, unit)}`
      : `At ${stop.name ?? 'the finish'}`;
  const message = describeReachedCount(stop.reachedCount, activeCars.length);
  return { tone: 'neutral', icon: stop.name === null ? 'flag-outline' : 'location-outline', title, message };
}

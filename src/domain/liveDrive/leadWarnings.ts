import { groupConvoyCars, listConvoyCars, measureGapM, type ConvoyCar, type ConvoySection } from './convoy';
import { matchRouteVersion } from './drivePlan';
import { canManageDrive, type Participation } from './participation';
import { MAX_CURRENT_POSITION_AGE_MS } from './roadOrder';
import { diagnoseStaleCar } from './staleCars';

export interface LeadWarning {
  /** Stays the same for as long as the condition lasts. */
  key: string;
  type: 'offRoute' | 'overdue' | 'split';
  /** For a split, the first car behind it. */
  car: ConvoyCar;
}

const SPLIT_GAP_M = 2000;
const REGROUPED_GAP_M = 1000;

/** Returns the current problems in the viewer's run group if they lead it. Organizers cover run groups without a lead. */
export function listLeadWarnings(participation: Participation, nowMs: number): LeadWarning[] {
  const canManage = canManageDrive(participation);
  return groupConvoyCars(listConvoyCars(participation, nowMs), participation.plan)
    .filter(
      ({ cars }) => cars.find((car) => car.participant.role === 'lead' && car.state !== 'left')?.isViewer ?? canManage,
    )
    .flatMap((section) => [
      ...section.cars.flatMap((car) => listCarWarnings(participation, car, nowMs)),
      ...listSplitWarnings(participation, section, nowMs),
    ]);
}

function listCarWarnings(participation: Participation, car: ConvoyCar, nowMs: number): LeadWarning[] {
  const warnings: LeadWarning[] = [];
  const { id } = car.participant.user;
  if (!car.isViewer && matchRouteVersion(participation.plan, car.position?.route)?.isOffRoute) {
    warnings.push({ key: `offRoute:${id}`, type: 'offRoute', car });
  }
  const overdueKey = `overdue:${id}`;
  const diagnosis = diagnoseStaleCar(participation, car, nowMs);
  if (diagnosis && (diagnosis.isOverdue || participation.announcedKeys.includes(overdueKey))) {
    warnings.push({ key: overdueKey, type: 'overdue', car });
  }
  return warnings;
}

/** A split starts only between two cars whose positions are current, and lasts until every gap has closed. */
function listSplitWarnings(participation: Participation, section: ConvoySection, nowMs: number): LeadWarning[] {
  const key = `split:${section.runGroupName}`;
  const wasAnnounced = participation.announcedKeys.includes(key);
  const cars = section.cars.filter(({ state }) => state !== 'offRoute');
  const isCurrent = ({ position }: ConvoyCar): boolean =>
    position !== undefined && nowMs - position.timeMs <= MAX_CURRENT_POSITION_AGE_MS;
  const car = cars.find((rear, index) => {
    const gapM = measureGapM(cars[index - 1], rear) ?? 0;
    return wasAnnounced ? gapM > REGROUPED_GAP_M : gapM > SPLIT_GAP_M && isCurrent(cars[index - 1]) && isCurrent(rear);
  });
  return car ? [{ key, type: 'split', car }] : [];
}

import { randomUUID } from 'node:crypto';
import type { RouteIndex } from '@/domain/routeIndex';
import { offsetFix } from '@/testing/driveFixes';
import { buildRouteFix } from '@/testing/liveDrive/routeFixes';
import type { SimulatedDriver } from '@/testing/liveDrive/simulatedDriver';
import { KMH_PER_MPS } from '@/utils/units';
import { CONVOY_SPEED_KMH } from '../simulatedConvoy';
import type { DriverKey } from './community';

export interface ScriptedCar {
  key: DriverKey;
  driver: SimulatedDriver;
  progressM: number;
  parkedSecondCount: number;
}

// The incidents repeat in every cycle, at these distances into it.
const CYCLE_LENGTH_M = 6000;
const COVERAGE_GAP = { startM: 2600, endM: 3800 };
const HAZARD_M = 4700;
const STOP_M = 4900;
const DETOUR = { startM: 5200, endM: 5900, offsetM: 350 };
const STOP_SECONDS = 15;
const SPEED_VARIATION = 0.15;
// This driver never reaches the meeting point.
const LATE_DRIVER_KEY: DriverKey = 'oliver';

/** Moves car on by one second. All cars cross a coverage gap; Kai reports a hazard, Mia stops and Jonas takes a detour. */
export function advanceScriptedCar(car: ScriptedCar, route: RouteIndex): void {
  const { key, driver } = car;
  if (key === LATE_DRIVER_KEY) return driver.client.runDueWork();

  const speedFactor = car.parkedSecondCount > 0 ? 0 : 1 + SPEED_VARIATION * Math.sin(car.progressM / 150);
  const speedMps = (CONVOY_SPEED_KMH / KMH_PER_MPS) * speedFactor;
  car.progressM += speedMps;
  const cycleM = car.progressM % CYCLE_LENGTH_M;
  const isPassing = (pointM: number): boolean => cycleM >= pointM && cycleM - speedMps < pointM;

  driver.setSignal(cycleM < COVERAGE_GAP.startM || cycleM > COVERAGE_GAP.endM || car.progressM >= route.lengthM);
  if (key === 'kai' && isPassing(HAZARD_M)) driver.client.raiseAlert(randomUUID(), 'hazard');
  if (key === 'kai' && isPassing(COVERAGE_GAP.startM / 2)) clearOwnAlerts(driver);
  if (key === 'mia' && isPassing(STOP_M)) {
    car.parkedSecondCount = STOP_SECONDS;
    driver.client.raiseAlert(randomUUID(), 'wait');
  } else if (car.parkedSecondCount > 0 && --car.parkedSecondCount === 0) {
    clearOwnAlerts(driver);
  }
  const offsetM = key === 'jonas' ? calculateDetourOffsetM(cycleM) : 0;
  driver.client.handleFixes([offsetFix(buildRouteFix(route, car.progressM, speedMps), offsetM, offsetM)]);
}

function calculateDetourOffsetM(cycleM: number): number {
  const fraction = (cycleM - DETOUR.startM) / (DETOUR.endM - DETOUR.startM);
  return fraction > 0 && fraction < 1 ? DETOUR.offsetM * Math.sin(Math.PI * fraction) : 0;
}

function clearOwnAlerts({ client }: SimulatedDriver): void {
  const { alerts, userId } = client.getParticipation();
  for (const { id, senderId } of alerts) if (senderId === userId) client.clearAlert(id);
}

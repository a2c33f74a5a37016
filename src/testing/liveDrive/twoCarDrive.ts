import { listConvoyCars } from '@/domain/liveDrive/convoy';
import { offsetFix } from '../driveFixes';
import { buildTestPlan, FakeLiveServer } from './fakeLiveServer';
import { buildGridRoute, buildRouteFix } from './routeFixes';
import type { SimulatedDriver } from './simulatedDriver';

export const route = buildGridRoute([0, 0], [50_000, 0]);
export const plan = buildTestPlan(route);

export interface TestCar {
  driver: SimulatedDriver;
  progressM: number;
  speedMps: number;
  northM: number;
}

/** Alex leads, 1 km ahead of Tom. Both are sharing. */
export function startDrive(tomPlan = plan) {
  const server = new FakeLiveServer(plan);
  const alex: TestCar = {
    driver: server.addDriver('Alex', { role: 'lead' }),
    progressM: 2000,
    speedMps: 15,
    northM: 0,
  };
  const tom: TestCar = { driver: server.addDriver('Tom', {}, tomPlan), progressM: 1000, speedMps: 15, northM: 0 };
  function advanceSeconds(secondCount: number) {
    for (let second = 0; second < secondCount; second++) {
      jest.advanceTimersByTime(1000);
      for (const car of [alex, tom]) {
        car.progressM += car.speedMps;
        car.driver.client.handleFixes([offsetFix(buildRouteFix(route, car.progressM, car.speedMps), 0, car.northM)]);
      }
      server.flushFrames();
    }
  }
  for (const { driver } of [alex, tom]) driver.client.startSharing();
  advanceSeconds(30);
  const listCars = () => listConvoyCars(alex.driver.client.getParticipation(), Date.now());
  const observeTom = () => listCars().find(({ participant }) => participant.user.id === 'Tom')!;
  return { server, alex, tom, advanceSeconds, listCars, observeTom };
}

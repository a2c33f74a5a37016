import type { Participation } from './participation';
import { updateRoadOrder } from './roadOrder';

const NOW_MS = 1_000_000;

function buildPosition(routeProgressM: number, ageMs = 0) {
  return { timeMs: NOW_MS - ageMs, speedKmh: 0, route: { routeVersion: 1, routeProgressM, isOffRoute: false } };
}

function orderCars(thirdProgressM: number) {
  const participation = {
    plan: { routeVersion: 1, route: {} },
    roadOrder: ['first', 'stale', 'third'],
    positions: { first: buildPosition(6100), stale: buildPosition(5650, 61_000), third: buildPosition(thirdProgressM) },
    coverageGaps: [{ routeVersion: 1, startProgressM: 5600, endProgressM: 6000 }],
  };
  return updateRoadOrder(participation as unknown as Participation, NOW_MS);
}

it('keeps a stale car ahead of one that left the coverage gap before it was heard again', () => {
  expect(orderCars(6050)).toEqual(['first', 'stale', 'third']);
});

it('moves a car ahead of one it has passed, although a stale car is ranked between them', () => {
  expect(orderCars(6200)).toEqual(['third', 'first', 'stale']);
});

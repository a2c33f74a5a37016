import { calculateDistanceM, createRuler, fromLonLat, toLatLon, toLonLat, type LatLon } from '@/domain/geometry';
import { listConvoyCars } from '@/domain/liveDrive/convoy';
import { diagnoseStaleCar } from '@/domain/liveDrive/staleCars';
import { buildRouteIndex, type RouteIndex } from '@/domain/routeIndex';
import { buildTestPlan, FakeLiveServer } from '@/testing/liveDrive/fakeLiveServer';
import { buildGridRoute, buildRouteFix, createGpsNoise, readTwoPassesRoute } from '@/testing/liveDrive/routeFixes';
import type { SimulatedDriver } from '@/testing/liveDrive/simulatedDriver';
import { sharingAnnouncements } from './announcements';

const NAMES = ['Alex', 'Priya', 'Tom', 'Kai', 'Sofia', 'Jonas', 'Elena', 'Mia'];
const SPEED_MPS = 13;
const HEADWAY_SECONDS = 5;
const COVERAGE_GAP = { startM: 6000, endM: 9000 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Drives eight cars, 65 m apart, through route's coverage gap, and on to the finish if none is stranded. Returns the lead. */
function simulateConvoy(route: RouteIndex, strandedName: string | null, inspectLead?: (lead: SimulatedDriver) => void) {
  const server = new FakeLiveServer(buildTestPlan(route));
  const drivers = NAMES.map((name, index) => server.addDriver(name, index === 0 ? { role: 'lead' } : {}));
  server.observerId = NAMES[0];
  const addNoise = createGpsNoise(10);
  const distanceM = strandedName ? COVERAGE_GAP.endM + 6000 : route.lengthM;
  for (let second = 0; second < distanceM / SPEED_MPS + NAMES.length * HEADWAY_SECONDS; second++) {
    jest.advanceTimersByTime(1000);
    for (const [index, driver] of drivers.entries()) {
      const maxProgressM = NAMES[index] === strandedName ? COVERAGE_GAP.startM + 1000 : Infinity;
      const progressM = Math.min(maxProgressM, Math.max(0, second - index * HEADWAY_SECONDS) * SPEED_MPS);
      // Each phone loses signal at a slightly different point, and sends in a different second.
      driver.setSignal(progressM < COVERAGE_GAP.startM + (index % 3) * 40 || progressM > COVERAGE_GAP.endM);
      if (second >= index % 3)
        driver.client.handleFixes([addNoise(buildRouteFix(route, progressM, progressM > 0 ? SPEED_MPS : 0))]);
    }
    server.flushFrames();
    if (second > NAMES.length * HEADWAY_SECONDS) inspectLead?.(drivers[0]);
  }
  return drivers[0];
}

function describeSimulations(getRoute: () => RouteIndex) {
  it('keeps eight cars in order, and crosses a coverage gap with no alert', () => {
    const wrongOrders = new Set<string>();
    let fullOrderCount = 0;

    const lead = simulateConvoy(getRoute(), null, ({ client }) => {
      const { roadOrder } = client.getParticipation();
      if (roadOrder.length === NAMES.length) fullOrderCount++;
      if (String(roadOrder) !== String(NAMES.filter((name) => roadOrder.includes(name))))
        wrongOrders.add(String(roadOrder));
    });

    expect([...wrongOrders]).toEqual([]);
    expect(fullOrderCount).toBeGreaterThan(1000);
    expect(lead.spokenTexts).toEqual([sharingAnnouncements.sharing, sharingAnnouncements.finished]);
  });

  it('raises exactly one alert for a car that never emerges from the coverage gap', () => {
    const lead = simulateConvoy(getRoute(), 'Mia');

    const participation = lead.client.getParticipation();
    const strandedCar = listConvoyCars(participation, Date.now()).at(-1)!;
    expect(diagnoseStaleCar(participation, strandedCar, Date.now())).toMatchObject({
      precedentCount: 7,
      isOverdue: true,
    });
    expect(lead.spokenTexts.slice(1)).toEqual(['Mia has had no signal for longer than expected.']);
  });

  it('reveals no coordinate of the way from home or of the way back', () => {
    const route = getRoute();
    const [meetingPoint] = route.points;
    const home = fromLonLat(createRuler(meetingPoint[0]).offset(toLonLat(meetingPoint), -2500, 2500));
    const legs = [buildRouteIndex([home, meetingPoint]), route, buildRouteIndex([meetingPoint, home])];
    const server = new FakeLiveServer(buildTestPlan(route));
    const [driver, observer] = [server.addDriver('Alex'), server.addDriver('Priya')];
    const receivedPoints: LatLon[] = [];
    observer.onReceive = (frame) => 'positions' in frame && receivedPoints.push(...frame.positions.map(toLatLon));

    const [firstLegPoints, loopPoints, lastLegPoints] = legs.map((leg) => {
      for (let progressM = 0; progressM < leg.lengthM; progressM += SPEED_MPS) {
        jest.advanceTimersByTime(1000);
        driver.client.handleFixes([buildRouteFix(leg, progressM, SPEED_MPS)]);
        observer.client.runDueWork();
        server.flushFrames();
      }
      return receivedPoints.splice(0);
    });

    expect(firstLegPoints.filter((point) => calculateDistanceM(point, meetingPoint) > 1)).toEqual([]);
    expect(loopPoints.length).toBeGreaterThan(400);
    expect(lastLegPoints).toEqual([]);
    expect(server.participants.get('Alex')).toMatchObject({ status: 'finished', hasArrived: true });
  });
}

describe('on a square loop', () => {
  describeSimulations(() => buildGridRoute([0, 0], [4000, 0], [4000, -4000], [0, -4000], [0, 0]));
});

(process.env.TEST_DATA_DIRECTORY ? describe : describe.skip)(
  'on the two Andorran passes (needs TEST_DATA_DIRECTORY)',
  () => {
    describeSimulations(readTwoPassesRoute);
  },
);

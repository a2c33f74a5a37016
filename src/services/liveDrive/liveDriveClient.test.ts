import type { ClientFrame } from '@/domain/apiTypes';
import { findNextStop } from '@/domain/liveDrive/convoy';
import { createParticipation } from '@/domain/liveDrive/participation';
import { FAKE_DRIVE, FakeLiveServer } from '@/testing/liveDrive/fakeLiveServer';
import { buildRouteFix } from '@/testing/liveDrive/routeFixes';
import { plan, route, startDrive, type TestCar } from '@/testing/liveDrive/twoCarDrive';
import { LiveDriveClient } from './liveDriveClient';

function recordSentFrames({ driver }: TestCar): ClientFrame[] {
  const frames: ClientFrame[] = [];
  driver.onSend = (frame) => frames.push(frame);
  return frames;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('positions', () => {
  it('sends one position every 3 s', () => {
    const { tom, advanceSeconds } = startDrive();
    const frames = recordSentFrames(tom);

    advanceSeconds(30);

    expect(frames.map(({ type }) => type)).toEqual(Array(10).fill('position'));
  });

  it('shows with the next fix that a car has stopped or set off', () => {
    const { tom, advanceSeconds, observeTom } = startDrive();

    const observedStates = [0, 15, 0].map((speedMps) => {
      tom.speedMps = speedMps;
      advanceSeconds(1);
      return observeTom().state;
    });

    expect(observedStates).toEqual(['stopped', 'moving', 'stopped']);
  });

  it('marks a car as stale after 60 s without a position', () => {
    const { tom, advanceSeconds, observeTom } = startDrive();
    tom.driver.setSignal(false);

    advanceSeconds(56);
    expect(observeTom().state).toBe('moving');
    advanceSeconds(4);
    expect(observeTom().state).toBe('stale');
  });

  it('never marks a parked, connected car as stale', () => {
    const { tom, advanceSeconds, observeTom } = startDrive();
    tom.speedMps = 0;

    advanceSeconds(300);

    expect(observeTom().state).toBe('stopped');
  });

  it('does not show the others as lost to a viewer who is offline', () => {
    const { alex, advanceSeconds, observeTom } = startDrive();
    alex.driver.setSignal(false);

    advanceSeconds(600);

    expect(alex.driver.client.getParticipation().connectedAtMs).toBeNull();
    expect(observeTom().state).toBe('moving');
    expect(alex.driver.spokenTexts).toEqual([]);
  });

  it.each([5, -5])('shows the true age with a phone clock that is %d min off', (offsetMin) => {
    const { server, advanceSeconds, observeTom } = startDrive();
    jest.setSystemTime(Date.now() + offsetMin * 60_000);
    server.clockOffsetMs = -offsetMin * 60_000;

    advanceSeconds(6);

    expect([0, 1000, 2000]).toContain(Date.now() - observeTom().position!.timeMs);
  });

  it('never replaces a position with an older one', () => {
    const { server, observeTom } = startDrive();
    const expected = observeTom().position;

    server.recordPosition('Tom', { lat: 42, lon: 1, speedKmh: 50, ageMs: 10_000 });
    server.flushFrames();

    expect(observeTom().position).toEqual(expected);
  });

  it.each([
    { ageMin: 5, expectedTypes: ['join', 'position'] },
    { ageMin: 30, expectedTypes: ['join'] },
  ])('sends $expectedTypes for a fix that is dated $ageMin min before the join', ({ ageMin, expectedTypes }) => {
    const server = new FakeLiveServer();
    const { client } = server.addDriver('Alex');

    client.handleFixes([{ ...buildRouteFix(route, 0, 0), timestampMs: Date.now() - ageMin * 60_000 }]);
    server.flushFrames();

    expect(server.receivedFrames.map(({ type }) => type)).toEqual(expectedTypes);
  });

  it('does not share when a driver who has finished joins again', () => {
    const server = new FakeLiveServer(plan);
    const { client } = server.addDriver('Alex', { status: 'finished', hasArrived: true });

    client.handleFixes([buildRouteFix(route, 0, 0)]);
    server.flushFrames();

    expect(server.receivedFrames).toMatchObject([{ type: 'join' }]);
  });

  it('ranks a joining car by its progress, also just ahead of a stale car', () => {
    const { server, tom, advanceSeconds, listCars } = startDrive();
    const routeProgressM = tom.progressM + 200;
    tom.driver.setSignal(false);
    advanceSeconds(30);

    server.addParticipant('Mia');
    server.recordPosition('Mia', {
      lat: 42,
      lon: 1,
      speedKmh: 50,
      route: { routeVersion: 1, routeProgressM, isOffRoute: false },
    });
    server.flushFrames();

    expect(listCars().map(({ participant }) => participant.user.id)).toEqual(['Alex', 'Mia', 'Tom']);
  });

  it('keeps a stale car’s rank when the car behind it reconnects first after a coverage gap', () => {
    const { server, tom, advanceSeconds, listCars } = startDrive();
    function recordRearCar(routeProgressM: number) {
      const routePosition = { routeVersion: 1, routeProgressM, isOffRoute: false };
      server.recordPosition('Mia', { lat: 42, lon: 1, speedKmh: 50, route: routePosition });
      server.flushFrames();
    }
    server.addParticipant('Mia');
    recordRearCar(tom.progressM - 100);
    tom.driver.setSignal(false);
    advanceSeconds(60);

    recordRearCar(tom.progressM - 100);

    expect(listCars().map(({ participant }) => participant.user.id)).toEqual(['Alex', 'Tom', 'Mia']);
  });

  it('gives a direct distance for a car on another version of the route', () => {
    const { observeTom } = startDrive({ ...plan, routeVersion: 2 });

    expect(observeTom()).toMatchObject({ routeProgressM: null, directDistanceM: expect.closeTo(1000, -2) });
  });

  it('counts the cars that have reached the next stop', () => {
    const { alex, listCars } = startDrive();
    const stop = {
      id: 'stop',
      kind: 'food',
      name: 'Café',
      routeProgressM: alex.progressM,
      lat: 0,
      lon: 0,
      durationMin: 5,
      arrivesAt: '',
    } as const;

    expect(findNextStop(listCars(), { ...plan, stops: [stop] })).toEqual({
      name: 'Café',
      distanceM: 0,
      reachedCount: 1,
    });
  });
});

it('tells a waiting driver once that they are admitted and sharing', () => {
  const { server, tom, advanceSeconds } = startDrive();
  server.broadcastFrame({ type: 'waiting' });
  server.flushFrames();

  // The fake server answers each rejoin with a snapshot, which is how the real one admits.
  for (let restartCount = 0; restartCount < 2; restartCount++) {
    server.restartServer();
    advanceSeconds(5);
  }

  expect(tom.driver.spokenTexts).toEqual(['You’ve been let into the drive. Location sharing is on.']);
});

describe('bad coverage', () => {
  it('finds a half-open socket within 12 s', () => {
    const { tom, advanceSeconds } = startDrive();
    tom.driver.setSignal(false);

    advanceSeconds(12);

    expect(tom.driver.client.getParticipation().connectedAtMs).toBeNull();
  });

  it('rejoins the same drive and sends only the newest position', () => {
    const { tom, advanceSeconds } = startDrive();
    tom.driver.setSignal(false);
    advanceSeconds(120);
    const frames = recordSentFrames(tom);
    const emergenceProgressM = tom.progressM;

    tom.driver.setSignal(true);
    advanceSeconds(21);

    expect(frames[0]).toEqual({ type: 'rejoin', liveDriveId: 'drive' });
    expect(frames[1].position?.route?.routeProgressM).toBeGreaterThan(emergenceProgressM);
  });

  it('keeps the last position of a stale car over a server restart', () => {
    const { server, alex, tom, advanceSeconds, observeTom } = startDrive();
    tom.driver.setSignal(false);
    const expected = observeTom().position;

    server.restartServer();
    advanceSeconds(5);

    expect(alex.driver.client.getParticipation().connectedAtMs).not.toBeNull();
    expect(observeTom().position).toEqual(expected);
  });

  it('delivers a finish that was made offline', () => {
    const { tom, advanceSeconds, observeTom } = startDrive();
    tom.driver.setSignal(false);
    tom.progressM = route.lengthM - 300;
    advanceSeconds(60);

    tom.driver.setSignal(true);
    advanceSeconds(21);

    expect(observeTom().state).toBe('finished');
  });

  it('requests a changed plan every 30 s until it has it', () => {
    const changedPlan = { ...plan, eventVersion: 2 };
    const server = new FakeLiveServer(changedPlan);
    const onPlanOutdated = jest.fn();
    const client = new LiveDriveClient(createParticipation(FAKE_DRIVE, 'Alex', plan, Date.now()), {
      openSocket: () => server.openSocket('Alex'),
      onPlanOutdated,
    });

    for (let second = 0; second < 120; second++) {
      if (second === 45) client.replacePlan(changedPlan);
      client.runDueWork();
      server.flushFrames();
      jest.advanceTimersByTime(1000);
    }

    expect(onPlanOutdated).toHaveBeenCalledTimes(2);
  });

  it('sends nothing more after a refusal', () => {
    const { server, tom, advanceSeconds } = startDrive();
    server.broadcastFrame({ type: 'error', code: 'live_drive_removed', message: '', isTerminal: true });
    server.flushFrames();
    const frames = recordSentFrames(tom);

    advanceSeconds(60);

    expect(tom.driver.terminationCode).toBe('live_drive_removed');
    expect(frames).toEqual([]);
  });
});

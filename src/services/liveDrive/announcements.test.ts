import { listActiveAlerts } from '@/domain/liveDrive/alerts';
import { FakeLiveServer } from '@/testing/liveDrive/fakeLiveServer';
import { buildRouteFix } from '@/testing/liveDrive/routeFixes';
import { plan, route, startDrive } from '@/testing/liveDrive/twoCarDrive';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('alerts', () => {
  it('marks an alert as unsent until the server has it, and speaks it once across reconnections', () => {
    const { server, alex, tom, advanceSeconds } = startDrive();
    tom.driver.setSignal(false);

    tom.driver.client.raiseAlert('alert', 'help');
    advanceSeconds(30);
    expect(listActiveAlerts(tom.driver.client.getParticipation())).toMatchObject([{ isSent: false }]);
    tom.driver.setSignal(true);
    advanceSeconds(30);
    server.restartServer();
    advanceSeconds(30);

    expect(listActiveAlerts(tom.driver.client.getParticipation())).toMatchObject([{ isSent: true }]);
    expect(alex.driver.spokenTexts).toEqual(['Tom needs help.']);
  });

  it('delivers the clearing of an alert that was made offline', () => {
    const { alex, tom, advanceSeconds } = startDrive();
    tom.driver.client.raiseAlert('alert', 'wait');
    advanceSeconds(1);
    tom.driver.setSignal(false);

    tom.driver.client.clearAlert('alert');
    tom.driver.setSignal(true);
    advanceSeconds(21);

    expect(alex.driver.client.getParticipation().alerts).toEqual([]);
  });

  it('speaks a hazard only to the cars behind it', () => {
    const { alex, tom, advanceSeconds } = startDrive();

    alex.driver.client.raiseAlert('front', 'hazard');
    tom.driver.client.raiseAlert('rear', 'hazard');
    advanceSeconds(1);

    expect([alex.driver.spokenTexts, tom.driver.spokenTexts]).toEqual([[], ['Alex reports a hazard.']]);
  });

  it('sends a hazard without a coordinate while the car is on the way', () => {
    const server = new FakeLiveServer(plan);
    const { client } = server.addDriver('Alex');
    client.handleFixes([buildRouteFix(route, 5000, 15)]);

    client.raiseAlert('alert', 'hazard');
    server.flushFrames();

    expect(server.receivedFrames.slice(1)).toEqual([{ type: 'alert', alert: { id: 'alert', type: 'hazard' } }]);
  });
});

describe('the lead’s warnings', () => {
  it('tells only the lead, once, that a car has left the route', () => {
    const { alex, tom, advanceSeconds } = startDrive();

    tom.northM = 400;
    advanceSeconds(120);

    expect([alex.driver.spokenTexts, tom.driver.spokenTexts]).toEqual([['Tom has left the route.'], []]);
  });

  it('tells the lead once that the group has split, although the gap varies', () => {
    const { alex, tom, advanceSeconds } = startDrive();

    for (const speedMps of [5, 5, 20, 5]) {
      tom.speedMps = speedMps;
      advanceSeconds(60);
    }

    expect(alex.driver.spokenTexts).toEqual(['The group has split ahead of Tom.']);
  });
});

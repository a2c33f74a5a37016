import { DeviceMotion, Gyroscope } from 'expo-sensors';
import type { Vector3 } from '@/domain/track/gForce';
import { createNativeMotionSensor } from './motion';

const mockRemoveListener = jest.fn();

jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    isAvailableAsync: jest.fn(async () => true),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: mockRemoveListener })),
  });
  return { DeviceMotion: createSensor(), Gyroscope: createSensor() };
});

beforeEach(() => jest.clearAllMocks());

function emitMeasurement(sensor: typeof DeviceMotion | typeof Gyroscope, measurement: object) {
  (sensor.addListener as jest.Mock).mock.lastCall[0](measurement);
}

function scaleVector({ x, y, z }: Vector3, factor: number): Vector3 {
  return { x: x * factor, y: y * factor, z: z * factor };
}

async function startSensor() {
  const sensor = createNativeMotionSensor();
  await sensor.startUpdates();
  return sensor;
}

it.each([
  ['flat', { x: 0, y: 0, z: -1 }],
  ['upright', { x: 0, y: -1, z: 0 }],
  ['tilted on its side', { x: 0.8, y: 0, z: -0.6 }],
])('reports the mean yaw rate once for a phone that is mounted %s', async (_, down) => {
  const sensor = await startSensor();
  const gravity = scaleVector(down, 9.81);
  const acceleration = { x: 3, y: 0, z: 0 };

  emitMeasurement(DeviceMotion, { acceleration, accelerationIncludingGravity: { ...gravity, x: gravity.x + 3 } });
  emitMeasurement(Gyroscope, scaleVector(down, 0.1));
  emitMeasurement(Gyroscope, scaleVector(down, 0.3));

  expect(sensor.takeYawRate()).toBeCloseTo(0.2, 6);
  expect(sensor.takeYawRate()).toBeNull();
});

it('has no yaw rate while measurements lack an acceleration', async () => {
  const sensor = await startSensor();

  emitMeasurement(DeviceMotion, { accelerationIncludingGravity: { x: 0, y: 0, z: -9.81 } });
  emitMeasurement(Gyroscope, { x: 0, y: 0, z: 1 });

  expect(sensor.takeYawRate()).toBeNull();
});

it('adds no listener on a phone without a gyroscope', async () => {
  jest.mocked(Gyroscope.isAvailableAsync).mockResolvedValueOnce(false);

  await startSensor();

  expect(DeviceMotion.addListener).not.toHaveBeenCalled();
});

it('adds no listener if it is stopped while starting', async () => {
  const sensor = createNativeMotionSensor();

  await Promise.all([sensor.startUpdates(), sensor.stopUpdates()]);

  expect(Gyroscope.addListener).not.toHaveBeenCalled();
});

it('removes both listeners when it stops', async () => {
  (await startSensor()).stopUpdates();

  expect(mockRemoveListener).toHaveBeenCalledTimes(2);
});

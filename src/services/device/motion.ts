import { DeviceMotion, Gyroscope, type DeviceMotionMeasurement } from 'expo-sensors';
import { calculateSensorYawRate, type Vector3 } from '@/domain/track/gForce';

export interface MotionSensor {
  /** Has no effect on a phone without the sensors. */
  startUpdates(): Promise<void>;
  stopUpdates(): void;
  /**
   * Returns the mean yaw rate since the previous call in rad/s, positive in a right turn. It is null without a
   * reading, as when Android stops the sensors in the background.
   */
  takeYawRate(): number | null;
}

const UPDATE_INTERVAL_MS = 100;

/** Android omits fields from the first measurements. */
function extractGravity(measurement: Partial<DeviceMotionMeasurement>): Vector3 | null {
  const { acceleration, accelerationIncludingGravity: total } = measurement;
  if (!acceleration || !total) return null;
  return { x: total.x - acceleration.x, y: total.y - acceleration.y, z: total.z - acceleration.z };
}

export function createNativeMotionSensor(): MotionSensor {
  let isRequested = false;
  let subscriptions: { remove(): void }[] = [];
  let gravity: Vector3 | null = null;
  let yawRateSum = 0;
  let readingCount = 0;

  function addReading(angularVelocityRadPerS: Vector3): void {
    const yawRate = gravity ? calculateSensorYawRate(angularVelocityRadPerS, gravity) : NaN;
    if (!Number.isFinite(yawRate)) return;
    yawRateSum += yawRate;
    readingCount++;
  }

  function resetReadings(): void {
    yawRateSum = 0;
    readingCount = 0;
  }

  return {
    async startUpdates() {
      isRequested = true;
      const isAvailable = (await Gyroscope.isAvailableAsync()) && (await DeviceMotion.isAvailableAsync());
      if (!isAvailable || !isRequested || subscriptions.length > 0) return;
      DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
      Gyroscope.setUpdateInterval(UPDATE_INTERVAL_MS);
      // The axes of DeviceMotion's rotationRate differ between the platforms, and those of Gyroscope do not.
      subscriptions = [
        DeviceMotion.addListener((measurement) => (gravity = extractGravity(measurement))),
        Gyroscope.addListener(addReading),
      ];
    },

    stopUpdates() {
      isRequested = false;
      for (const subscription of subscriptions.splice(0)) subscription.remove();
      gravity = null;
      resetReadings();
    },

    takeYawRate() {
      const meanYawRate = readingCount > 0 ? yawRateSum / readingCount : null;
      resetReadings();
      return meanYawRate;
    },
  };
}

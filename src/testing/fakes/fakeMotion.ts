import type { MotionSensor } from '@/services/device/motion';

export class FakeMotionSensor implements MotionSensor {
  yawRateRadPerS: number | null = null;
  isUpdating = false;

  async startUpdates(): Promise<void> {
    this.isUpdating = true;
  }

  stopUpdates(): void {
    this.isUpdating = false;
  }

  takeYawRate(): number | null {
    return this.isUpdating ? this.yawRateRadPerS : null;
  }
}

export type MotionSensor = object;

export function createNativeMotionSensor(): MotionSensor {
  return {};
}

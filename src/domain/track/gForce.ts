import { calculateTurnDeg } from '../geometry';

const GRAVITY_MPS2 = 9.81;
const MAX_G = 2;

export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

function convertToG(accelerationMps2: number): number {
  return Math.min(MAX_G, Math.max(-MAX_G, accelerationMps2 / GRAVITY_MPS2));
}

/** Positive under acceleration. */
export function calculateLongitudinalG(speedChangeMps: number, intervalSeconds: number): number {
  return convertToG(speedChangeMps / intervalSeconds);
}

/** Positive in a right turn. */
export function calculateLateralG(speedMps: number, yawRateRadPerS: number): number {
  return convertToG(speedMps * yawRateRadPerS);
}

/** Returns rad/s, positive in a right turn. */
export function calculateHeadingYawRate(fromHeadingDeg: number, toHeadingDeg: number, intervalSeconds: number): number {
  return (calculateTurnDeg(fromHeadingDeg, toHeadingDeg) * Math.PI) / 180 / intervalSeconds;
}

/** Returns the rotation about gravity, which points down, so the result does not depend on the mount angle. */
export function calculateSensorYawRate(angularVelocityRadPerS: Vector3, gravity: Vector3): number {
  const { x, y, z } = angularVelocityRadPerS;
  return (x * gravity.x + y * gravity.y + z * gravity.z) / Math.hypot(gravity.x, gravity.y, gravity.z);
}

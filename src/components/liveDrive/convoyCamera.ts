import type { MapCamera } from '@/components/map';
import { calculateBoundingBox, toLatLon, type LatLon } from '@/domain/geometry';
import type { Participation } from '@/domain/liveDrive/participation';
import { sizes, spacing } from '@/theme';

/** 'manual' holds the last camera, so that the map stays where the user has moved it. */
export type CameraMode =
  | { type: 'followViewer' }
  | { type: 'fitAll' }
  | { type: 'followCar'; userId: string }
  | { type: 'manual'; camera: MapCamera };

const FOLLOW_ZOOM = 14;
const CAR_MARKER_RADIUS = 20;
const BUTTON_CLEARANCE = spacing.md + sizes.drivingTarget + CAR_MARKER_RADIUS;
const WORLD_CAMERA: MapCamera = { center: [35, 0], zoom: 1 };

export function buildConvoyCamera(
  { positions, sharing, plan }: Participation,
  mode: CameraMode,
  isCompact: boolean,
): MapCamera {
  if (mode.type === 'manual') return mode.camera;
  const followed = (mode.type === 'followCar' && positions[mode.userId]) || sharing.lastFix;
  if (mode.type !== 'fitAll' && followed) return { center: toLatLon(followed), zoom: FOLLOW_ZOOM, isFollowing: true };

  const points: LatLon[] = [...Object.values(positions), sharing.lastFix].flatMap((point) =>
    point ? [toLatLon(point)] : [],
  );
  if (plan && (points.length === 0 || sharing.status === 'onTheWay')) points.push(plan.meetingPoint);
  if (points.length === 0) return WORLD_CAMERA;
  // In a compact layout the only bottom button is within the right margin.
  const margins = { left: BUTTON_CLEARANCE, right: BUTTON_CLEARANCE, bottom: isCompact ? undefined : BUTTON_CLEARANCE };
  return { bounds: calculateBoundingBox(points), margins };
}

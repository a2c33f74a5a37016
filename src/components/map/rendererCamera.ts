import { calculateDistanceM, toLonLat } from '@/domain/geometry';
import type { MapInsets, RendererCamera } from '@/services/device/map/mapRenderer';
import type { MapCamera } from './mapTypes';

export const FIX_INTERVAL_MS = 1000;
const ANIMATION_MS = 500;
const BOUNDS_MARGIN = 28;
// Fitting a smaller box would zoom in until no road is visible.
const MIN_BOUNDS_DIAGONAL_M = 400;
const CLOSE_ZOOM = 15;

function convertTarget(camera: MapCamera): RendererCamera['target'] {
  if ('center' in camera) return { center: toLonLat(camera.center), zoom: camera.zoom };
  const [minLon, minLat, maxLon, maxLat] = camera.bounds;
  if (calculateDistanceM([minLat, minLon], [maxLat, maxLon]) >= MIN_BOUNDS_DIAGONAL_M) return { bounds: camera.bounds };
  return { center: [(minLon + maxLon) / 2, (minLat + maxLat) / 2], zoom: CLOSE_ZOOM };
}

export function buildRendererCamera(
  camera: MapCamera,
  insets: Partial<MapInsets>,
  isMotionReduced: boolean,
): RendererCamera {
  const defaultMargin = 'bounds' in camera ? BOUNDS_MARGIN : 0;
  const getPadding = (side: keyof MapInsets): number => (insets[side] ?? 0) + (camera.margins?.[side] ?? defaultMargin);
  const animationMs = camera.isFollowing ? FIX_INTERVAL_MS : ANIMATION_MS;
  return {
    target: convertTarget(camera),
    bearingDeg: camera.bearingDeg ?? 0,
    padding: {
      top: getPadding('top'),
      right: getPadding('right'),
      bottom: getPadding('bottom'),
      left: getPadding('left'),
    },
    animationMs: isMotionReduced ? 0 : animationMs,
    isLinear: camera.isFollowing ?? false,
  };
}

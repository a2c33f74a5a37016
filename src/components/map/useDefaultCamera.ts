import { useState } from 'react';
import { calculateBoundingBox, type LatLon } from '@/domain/geometry';
import { useRoadCoverage } from '@/hooks/geocoding';
import { useOwnRoutes } from '@/hooks/routes';
import type { MapCamera } from './mapTypes';

const WORLD_CAMERA: MapCamera = { center: [35, 0], zoom: 1 };

/** Shows the first known value of position; without one the newest route, the server's roads or the world. */
export function useDefaultCamera(position: LatLon | null, zoom: number): MapCamera {
  const [firstPosition, setFirstPosition] = useState(position);
  const newestRoute = useOwnRoutes().data?.at(0);
  const coverage = useRoadCoverage();
  if (position && !firstPosition) setFirstPosition(position);

  if (firstPosition) return { center: firstPosition, zoom };
  if (newestRoute) return { bounds: calculateBoundingBox(newestRoute.geometry) };
  return coverage ? { bounds: coverage } : WORLD_CAMERA;
}

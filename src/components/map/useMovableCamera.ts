import { useState } from 'react';
import type { MapCanvasProps } from './MapCanvas';
import type { MapCamera, MapViewport } from './mapTypes';

interface MovableCamera {
  /** Null until the map has settled for the first time. */
  viewport: MapViewport | null;
  cameraProps: Pick<MapCanvasProps, 'camera' | 'onGesture' | 'onViewportChange'>;
}

/** Shows target. After the user has moved the map, a change of bottomInset keeps their view instead of returning. */
export function useMovableCamera(target: MapCamera, bottomInset: number): MovableCamera {
  const targetKey = JSON.stringify(target);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [hasUserMoved, setHasUserMoved] = useState(false);
  const [applied, setApplied] = useState({ targetKey, bottomInset, camera: target });

  if (targetKey !== applied.targetKey) {
    setHasUserMoved(false);
    setApplied({ targetKey, bottomInset, camera: target });
  } else if (bottomInset !== applied.bottomInset) {
    const camera = hasUserMoved && viewport ? { center: viewport.center, zoom: viewport.zoom } : target;
    setApplied({ targetKey, bottomInset, camera });
  }

  return {
    viewport,
    cameraProps: { camera: applied.camera, onGesture: () => setHasUserMoved(true), onViewportChange: setViewport },
  };
}

import { useMemo, useState } from 'react';
import type { MapCamera } from '@/components/map';
import type { RouteSummary } from '@/domain/apiTypes';
import { calculateBoundingBox, toLatLon } from '@/domain/geometry';
import type { NamedLocation } from '@/domain/namedLocation';
import { useRoute } from '@/hooks/routes';
import { hasErrorStatus } from '@/services/api/client';
import { playSelectionHaptic } from '@/services/feedback';

const LOCATION_ZOOM = 13;

/** The route or searched location that the Map tab shows. At most one of them is set. */
export interface MapSelection {
  route: RouteSummary | null;
  location: NamedLocation | null;
  /** Where the user last sent the map. Clearing the selection leaves it. */
  camera: MapCamera | null;
  selectRoute: (route: RouteSummary) => void;
  selectLocation: (location: NamedLocation) => void;
  moveCamera: (camera: MapCamera) => void;
  clear: () => void;
}

export function useMapSelection(): MapSelection {
  const [selected, setSelected] = useState<{ summary?: RouteSummary; location?: NamedLocation }>({});
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const { summary, location = null } = selected;
  const { data: detail, error } = useRoute(summary?.id);

  // The detail has the exact geometry, and follows a rename, deletion or block made on the route's screen.
  const route = useMemo(() => {
    if (!summary || hasErrorStatus(error, 404)) return null;
    return detail ? { ...summary, ...detail.line, isPublic: detail.isPublic } : summary;
  }, [summary, detail, error]);

  function moveCamera(target: MapCamera): void {
    setCamera((current) => ({ ...target, revision: (current?.revision ?? 0) + 1 }));
  }

  function selectRoute(newSummary: RouteSummary): void {
    playSelectionHaptic();
    setSelected({ summary: newSummary });
    moveCamera({ bounds: calculateBoundingBox(newSummary.geometry) });
  }

  function selectLocation(newLocation: NamedLocation): void {
    setSelected({ location: newLocation });
    moveCamera({ center: toLatLon(newLocation), zoom: LOCATION_ZOOM });
  }

  return { route, location, camera, selectRoute, selectLocation, moveCamera, clear: () => setSelected({}) };
}

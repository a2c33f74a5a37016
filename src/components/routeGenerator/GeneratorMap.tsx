import { useMemo, type ReactNode } from 'react';
import { MapCanvas, MapPin, type MapLine, type MapMarker } from '@/components/map';
import { useMapTopInset } from '@/components/map/MapTopBar';
import { useDefaultCamera } from '@/components/map/useDefaultCamera';
import { useMovableCamera } from '@/components/map/useMovableCamera';
import { buildFinishMarker, buildRouteEndMarkers, buildStartMarker } from '@/components/route/routeEndMarkers';
import type { RouteCandidate } from '@/domain/apiTypes';
import { calculateBoundingBox, toLatLon, type LatLon } from '@/domain/geometry';
import { fixedColors, useTheme } from '@/theme';
import type { RouteRequest } from '@/utils/routeRequest';

const REGION_ZOOM = 11;

interface GeneratorMapProps {
  request: RouteRequest;
  userPosition: LatLon | null;
  candidates: RouteCandidate[] | undefined;
  selectedCandidate: RouteCandidate | undefined;
  bottomInset: number;
  onSelectCandidate: (candidateId: string) => void;
}

function buildMarkers({ mode, start, destination, viaPoints }: RouteRequest, candidate?: RouteCandidate): MapMarker[] {
  const markers: MapMarker[] = viaPoints.map((viaPoint, index) => ({
    id: `via-${index}`,
    position: toLatLon(viaPoint),
    content: <MapPin icon="ellipse" label={`Via ${viaPoint.name}`} color={fixedColors.navy} size={22} />,
  }));
  if (candidate) return [...markers, ...buildRouteEndMarkers(candidate.line.geometry)];
  if (mode === 'p2p' && destination) markers.push(buildFinishMarker(toLatLon(destination)));
  if (start) markers.push(buildStartMarker(toLatLon(start)));
  return markers;
}

export function GeneratorMap(props: GeneratorMapProps): ReactNode {
  const { request, userPosition, candidates, selectedCandidate, bottomInset, onSelectCandidate } = props;
  const topInset = useMapTopInset();
  const alternativeColor = useTheme().colors.inputBorder;
  const userCamera = useDefaultCamera(userPosition, REGION_ZOOM);
  const markers = buildMarkers(request, selectedCandidate);

  const startCamera = request.start ? { center: toLatLon(request.start), zoom: REGION_ZOOM } : userCamera;
  const requestPoints = markers.map(({ position }) => position);
  if (!request.start && 'center' in userCamera && userPosition) requestPoints.push(userCamera.center);
  const shownPoints = selectedCandidate?.line.geometry ?? requestPoints;
  const { cameraProps } = useMovableCamera(
    shownPoints.length > 1 ? { bounds: calculateBoundingBox(shownPoints) } : startCamera,
    bottomInset,
  );

  const lines = useMemo((): MapLine[] => {
    if (!candidates || !selectedCandidate) return [];
    const alternatives = candidates.filter((candidate) => candidate !== selectedCandidate);
    return [
      ...alternatives.map(({ id, line }) => ({
        id,
        points: line.geometry,
        color: alternativeColor,
        width: 3,
        opacity: 0.8,
      })),
      { id: selectedCandidate.id, points: selectedCandidate.line.geometry },
    ];
  }, [candidates, selectedCandidate, alternativeColor]);

  return (
    <MapCanvas
      {...cameraProps}
      lines={lines}
      markers={markers}
      userLocation={userPosition && { position: userPosition }}
      insets={{ top: topInset, bottom: bottomInset }}
      onLinePress={onSelectCandidate}
    />
  );
}

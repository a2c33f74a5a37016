import { useMemo, type ReactNode } from 'react';
import { stopKindStyles } from '@/components/event/eventLabels';
import { MapCanvas, MapPin, type MapCanvasProps, type MapMarker } from '@/components/map';
import { buildRouteEndMarkers } from '@/components/route/routeEndMarkers';
import { toLatLon } from '@/domain/geometry';
import { listActiveAlerts } from '@/domain/liveDrive/alerts';
import type { DrivePlan } from '@/domain/liveDrive/drivePlan';
import type { Participation } from '@/domain/liveDrive/participation';
import { useConvoy } from '@/hooks/useConvoy';
import { fixedColors } from '@/theme';
import { alertStyles } from './alertStyles';
import { buildConvoyCamera, type CameraMode } from './convoyCamera';
import { useIsCompactLayout } from './useIsCompactLayout';
import { useConvoyVehicles } from './useLiveVehicles';

interface ConvoyMapProps extends Pick<MapCanvasProps, 'insets'> {
  cameraMode: CameraMode;
  cameraRevision: number;
  onCameraModeChange: (mode: CameraMode) => void;
}

function buildPlanMarkers({ meetingPoint, route, stops }: DrivePlan): MapMarker[] {
  return [
    { id: 'meetingPoint', position: meetingPoint, content: <MapPin icon="location" label="Meeting point" /> },
    ...buildRouteEndMarkers(route?.geometry ?? []),
    ...stops.map((stop) => ({
      id: stop.id,
      position: toLatLon(stop),
      content: <MapPin icon={stopKindStyles[stop.kind].icon} label={stop.name} color={fixedColors.navy} size={28} />,
    })),
  ];
}

function buildHazardMarkers(participation: Participation): MapMarker[] {
  const { icon, title, fillColor } = alertStyles.hazard;
  return listActiveAlerts(participation).flatMap(({ id, location }) =>
    location
      ? { id, position: toLatLon(location), content: <MapPin icon={icon} label={title} color={fillColor} size={36} /> }
      : [],
  );
}

export function ConvoyMap({ cameraMode, cameraRevision, insets, onCameraModeChange }: ConvoyMapProps): ReactNode {
  const convoy = useConvoy({ followsPositions: true });
  const vehicles = useConvoyVehicles(convoy);
  const isCompact = useIsCompactLayout();
  const plan = convoy?.participation.plan;
  const lines = useMemo(() => (plan?.route ? [{ id: 'route', points: plan.route.geometry, width: 6 }] : []), [plan]);
  const planMarkers = useMemo(() => (plan ? buildPlanMarkers(plan) : []), [plan]);
  if (!convoy) return null;

  const { lastFix } = convoy.participation.sharing;
  const camera = buildConvoyCamera(convoy.participation, cameraMode, isCompact);
  return (
    <MapCanvas
      camera={{ ...camera, revision: cameraRevision }}
      insets={insets}
      lines={lines}
      markers={[...planMarkers, ...buildHazardMarkers(convoy.participation)]}
      vehicles={vehicles}
      userLocation={lastFix && { position: toLatLon(lastFix), headingDeg: lastFix.headingDeg }}
      onVehiclePress={(userId) => onCameraModeChange({ type: 'followCar', userId })}
      onGesture={() => cameraMode.type !== 'manual' && onCameraModeChange({ type: 'manual', camera })}
    />
  );
}

import { useMemo, type ReactNode } from 'react';
import { MuteButton } from '@/components/guidance/MuteButton';
import { RemainingStats } from '@/components/guidance/RemainingStats';
import { TurnCard } from '@/components/guidance/TurnCard';
import { MapPin, type MapMarker } from '@/components/map';
import { RecordingLayout } from '@/components/recorder/RecordingLayout';
import { buildRouteEndMarkers } from '@/components/route/routeEndMarkers';
import { toLatLon, type LatLon } from '@/domain/geometry';
import { useGuidanceStore } from '@/store/guidance.store';
import { useRecorderStore } from '@/store/recorder.store';
import { fixedColors } from '@/theme';
import { RecorderScreen } from './RecorderScreen';

const ON_ROUTE_ZOOM = 15;
const OFF_ROUTE_ZOOM = 13.5;

function buildRejoinMarker(position: LatLon): MapMarker {
  return {
    id: 'rejoin',
    position,
    content: <MapPin icon="git-merge" label="Rejoin here" color={fixedColors.warningFill} />,
  };
}

export function NavigateScreen(): ReactNode {
  const recording = useRecorderStore((state) => state.recording);
  const guidance = useGuidanceStore((state) => state.guidance);
  const geometry = guidance?.route.geometry;
  const lines = useMemo(() => [{ id: 'route', points: geometry ?? [], width: 7 }], [geometry]);
  if (!recording) return null;
  // Guidance can end while the recording goes on, as when a live drive ends.
  if (!guidance) return <RecorderScreen />;

  const { route, fix, instruction } = guidance;
  const position = fix ? toLatLon(fix) : route.geometry[0];
  const zoom = instruction?.kind === 'cue' ? ON_ROUTE_ZOOM : OFF_ROUTE_ZOOM;
  const rejoinMarkers = instruction?.kind === 'offRoute' ? [buildRejoinMarker(instruction.target)] : [];
  return (
    <RecordingLayout
      recording={recording}
      header={<TurnCard />}
      action={<MuteButton />}
      map={{
        camera: { center: position, zoom, bearingDeg: fix?.headingDeg ?? 0, isFollowing: true },
        lines,
        markers: [...buildRouteEndMarkers(route.geometry), ...rejoinMarkers],
        userLocation: fix && { position, headingDeg: fix.headingDeg },
      }}
    >
      <RemainingStats guidance={guidance} />
    </RecordingLayout>
  );
}

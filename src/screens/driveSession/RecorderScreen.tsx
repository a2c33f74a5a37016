import { useMemo, type ReactNode } from 'react';
import { useDefaultCamera } from '@/components/map/useDefaultCamera';
import { RecorderGauges } from '@/components/recorder/RecorderGauges';
import { RecordingLayout } from '@/components/recorder/RecordingLayout';
import { toLatLon } from '@/domain/geometry';
import { splitSegments } from '@/domain/track/trackLines';
import { useUserPosition } from '@/hooks/location';
import { useRecorderStore } from '@/store/recorder.store';
import { fixedColors } from '@/theme';

const ZOOM = 12;

export function RecorderScreen(): ReactNode {
  const recording = useRecorderStore((state) => state.recording);
  const recentSamples = recording?.recentSamples;
  const lines = useMemo(
    () =>
      splitSegments(recentSamples ?? []).map((segment, index) => ({
        id: `segment-${index}`,
        points: segment.map(toLatLon),
        color: fixedColors.routeTeal,
      })),
    [recentSamples],
  );
  // The location task delivers nothing during a pause.
  const watchedPosition = useUserPosition();
  const currentSample = recording?.lastSampleReceivedAtMs ? recentSamples?.at(-1) : undefined;
  const position = currentSample ? toLatLon(currentSample) : watchedPosition;
  const defaultCamera = useDefaultCamera(position, ZOOM);
  if (!recording) return null;

  const camera = position ? { center: position, zoom: ZOOM, isFollowing: true } : defaultCamera;
  return (
    <RecordingLayout recording={recording} map={{ camera, lines, userLocation: position && { position } }}>
      <RecorderGauges recording={recording} />
    </RecordingLayout>
  );
}

import { useMemo, type ReactNode } from 'react';
import { MapCanvas, MapPin, type MapMarker } from '@/components/map';
import { useMapTopInset } from '@/components/map/MapTopBar';
import { buildRouteEndMarkers } from '@/components/route/routeEndMarkers';
import type { DriveSession, Sample } from '@/domain/apiTypes';
import { calculateBoundingBox, toLatLon } from '@/domain/geometry';
import { MAP_LINE_TOLERANCE_M } from '@/domain/track/trackAnalysis';
import { buildTrackLines } from '@/domain/track/trackLines';
import { fixedColors, spacing } from '@/theme';

interface SessionMapProps {
  /** Drawn until samples have loaded. */
  previewSegments: DriveSession['previewSegments'];
  samples: readonly Sample[] | undefined;
  selectedSample: Sample | null;
}

function buildSelectionMarker(sample: Sample): MapMarker {
  const content = <MapPin icon="ellipse" label="Selected point" color={fixedColors.navy} size={22} />;
  return { id: 'selection', position: toLatLon(sample), content };
}

export function SessionMap({ previewSegments, samples, selectedSample }: SessionMapProps): ReactNode {
  const topInset = useMapTopInset();
  const track = useMemo(() => {
    const segments = samples ? buildTrackLines(samples, MAP_LINE_TOLERANCE_M) : previewSegments;
    const positions = segments.flat();
    if (positions.length === 0) return null;
    return {
      lines: segments.map((points, index) => ({ id: `segment-${index}`, points })),
      bounds: calculateBoundingBox(positions),
      markers: buildRouteEndMarkers(positions),
    };
  }, [samples, previewSegments]);
  if (!track) return null;
  return (
    <MapCanvas
      camera={{ bounds: track.bounds }}
      lines={track.lines}
      markers={selectedSample ? [...track.markers, buildSelectionMarker(selectedSample)] : track.markers}
      insets={{ top: topInset - spacing.xxl }}
    />
  );
}

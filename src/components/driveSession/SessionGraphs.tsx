import { memo, useMemo, type ReactNode } from 'react';
import { GForceScatter } from '@/components/chart/GForceScatter';
import { SectionHeader } from '@/components/ui';
import type { Sample } from '@/domain/apiTypes';
import { measureTrack } from '@/domain/track/trackAnalysis';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { LockedTelemetryCard } from './LockedTelemetryCard';
import { SpeedHeatmap } from './SpeedHeatmap';
import { TrackChart, type TrackChartProps } from './TrackChart';

interface SessionGraphsProps extends Pick<TrackChartProps, 'onScrub'> {
  samples: readonly Sample[];
}

/** Memoized, because the screen renders again for each step of a scrub. */
export const SessionGraphs = memo(function SessionGraphs({ samples, onScrub }: SessionGraphsProps): ReactNode {
  const { isPro } = useCurrentUser();
  const track = useMemo(() => measureTrack(samples), [samples]);
  return (
    <>
      <TrackChart metric="speedKmh" track={track} onScrub={onScrub} />
      <TrackChart metric="altM" track={track} onScrub={onScrub} />
      {isPro ? (
        <>
          <SectionHeader title="Telemetry" />
          <GForceScatter samples={samples} />
          <TrackChart metric="gLat" track={track} onScrub={onScrub} />
          <TrackChart metric="gLon" track={track} onScrub={onScrub} />
          <SpeedHeatmap track={track} />
        </>
      ) : (
        <LockedTelemetryCard />
      )}
    </>
  );
});

import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card, Column, Row, StatStrip, Typography } from '@/components/ui';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { useRecordingReadout } from '@/hooks/useRecordingReadout';
import type { RecordingStatus } from '@/store/recorder.store';
import { createStyleHook, spacing } from '@/theme';
import { measureDistance, measureSpeed } from '@/utils/units';
import { GMeter } from './GMeter';

const COMPACT_WINDOW_HEIGHT = 700;
const G_TRAIL_SAMPLE_COUNT = 4;

export function RecorderGauges({ recording }: { recording: RecordingStatus }): ReactNode {
  const styles = useStyles();
  const unit = useDistanceUnit();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const { elapsedTime, currentSample } = useRecordingReadout(recording);
  const speed = measureSpeed(currentSample?.speedKmh ?? 0, unit);
  return (
    <>
      <Row gap="md" style={styles.gauges}>
        <Column isFlexible accessible aria-label={`Speed: ${currentSample ? speed.value : 'unknown'} ${speed.unit}`}>
          <Typography
            variant="drivingFigure"
            color={currentSample ? 'text' : 'neutral'}
            isTabular
            allowFontScaling={false}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={isCompact ? styles.compactSpeed : styles.speed}
          >
            {currentSample ? speed.value : '–'}
          </Typography>
          <Typography variant="section" color="neutral">
            {speed.unit}
          </Typography>
        </Column>
        <GMeter
          samples={currentSample ? recording.recentSamples.slice(-G_TRAIL_SAMPLE_COUNT) : []}
          size={isCompact ? 76 : 146}
        />
      </Row>
      <Card style={styles.totals}>
        <StatStrip
          isLarge
          stats={[
            { label: 'Distance', ...measureDistance(recording.distanceKm, unit) },
            { label: 'Elapsed', value: elapsedTime },
          ]}
        />
      </Card>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  gauges: { paddingHorizontal: spacing.sm },
  speed: { fontSize: 96, lineHeight: 104, letterSpacing: -2 },
  compactSpeed: { fontSize: 68, lineHeight: 74, letterSpacing: -1.5 },
  totals: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md, backgroundColor: colors.mutedSurface },
}));

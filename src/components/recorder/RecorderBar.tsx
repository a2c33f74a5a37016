import type { ReactNode } from 'react';
import { Icon, Touchable, Typography } from '@/components/ui';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { useRecordingReadout } from '@/hooks/useRecordingReadout';
import { useOpenRecorder } from '@/hooks/useStartRecording';
import { useRecorderStore, type RecordingStatus } from '@/store/recorder.store';
import { createStyleHook, sizes, spacing } from '@/theme';
import { joinDetails } from '@/utils/text';
import { formatMeasurement, measureDistance } from '@/utils/units';
import { RecordingPhaseLabel } from './RecordingPhaseLabel';
import { useResumeOffer } from './useResumeOffer';

/** The minimized recorder, above the tab bar. */
export function RecorderBar(): ReactNode {
  const recording = useRecorderStore((state) => state.recording);
  return recording && <ActiveRecorderBar recording={recording} />;
}

function ActiveRecorderBar({ recording }: { recording: RecordingStatus }): ReactNode {
  const styles = useStyles();
  const unit = useDistanceUnit();
  const openRecorder = useOpenRecorder();
  const { phase, elapsedTime } = useRecordingReadout(recording);
  useResumeOffer(recording);
  return (
    <Touchable
      testID="recorderBar"
      onPress={() => void openRecorder()}
      style={[styles.bar, phase === 'recording' && styles.recording]}
    >
      <RecordingPhaseLabel phase={phase} style={styles.phase} />
      <Typography variant="section" isTabular maxFontSizeMultiplier={1.4}>
        {joinDetails(formatMeasurement(measureDistance(recording.distanceKm, unit)), elapsedTime)}
      </Typography>
      <Icon name="chevron-up" color="neutral" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: tones.warning.tint,
  },
  recording: { backgroundColor: tones.error.tint },
  phase: { flex: 1 },
}));

import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon, Row, Typography, type IconName } from '@/components/ui';
import type { RecordingPhase } from '@/hooks/useRecordingReadout';
import type { Tone } from '@/theme';

const appearancesByPhase: Record<RecordingPhase, { label: string; icon: IconName; tone: Tone }> = {
  recording: { label: 'Recording', icon: 'ellipse', tone: 'error' },
  paused: { label: 'Paused', icon: 'pause', tone: 'warning' },
  noSignal: { label: 'Waiting for GPS', icon: 'locate', tone: 'warning' },
};

export function RecordingPhaseLabel({
  phase,
  style,
}: {
  phase: RecordingPhase;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { label, icon, tone } = appearancesByPhase[phase];
  return (
    <Row gap="xs" style={style}>
      <Icon name={icon} color={tone} size={12} />
      <Typography aria-live="polite" variant="label" color={tone}>
        {label}
      </Typography>
    </Row>
  );
}

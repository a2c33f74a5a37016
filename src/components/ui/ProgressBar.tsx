import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii } from '@/theme';
import { GradientFill } from './Gradient';

export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%` }]}>
        <GradientFill name="progress" />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { height: 7, borderRadius: radii.full, backgroundColor: colors.border, overflow: 'hidden' },
}));

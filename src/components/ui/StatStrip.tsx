import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, spacing } from '@/theme';
import { Typography } from './Typography';

export interface Stat {
  label: string;
  value: string;
  unit?: string;
}

interface StatStripProps {
  stats: Stat[];
  /** Uses figures that can be read while driving. */
  isLarge?: boolean;
}

export function StatStrip({ stats, isLarge }: StatStripProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {stats.map(({ label, value, unit }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}
          style={[styles.stat, index > 0 && styles.divided]}
        >
          <Typography
            variant={isLarge ? 'drivingFigure' : 'title'}
            isTabular={isLarge}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
            {unit !== undefined && (
              <Typography variant="label" color="neutral" style={styles.unit}>{` ${unit}`}</Typography>
            )}
          </Typography>
          <Typography variant={isLarge ? 'body' : 'caption'} color="neutral" isCentered>
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  strip: { flexDirection: 'row' },
  stat: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
  unit: { letterSpacing: 0 },
}));

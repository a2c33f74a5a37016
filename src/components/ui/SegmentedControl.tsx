import type { ReactNode } from 'react';
import { View } from 'react-native';
import { playSelectionHaptic } from '@/services/feedback';
import { createStyleHook, radii, sizes, spacing } from '@/theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface Segment<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();

  function selectSegment(segment: Segment<Value>): void {
    playSelectionHaptic();
    onChange(segment.value);
  }

  return (
    <View role="tablist" style={styles.control}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectSegment(segment)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Typography
                variant="label"
                color={isSelected ? 'white' : 'neutral'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {segment.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  control: {
    flexDirection: 'row',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.primaryFill },
}));

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: StackProps): ReactNode {
  return <View style={[gap && { gap: spacing[gap] }, isFlexible && styles.flexible, style]} {...props} />;
}

/** Lays its children out side by side, vertically centred. */
export function Row({ style, ...props }: StackProps): ReactNode {
  return <Column style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
});

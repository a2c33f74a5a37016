import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '@/components/ui';
import { sizes, spacing } from '@/theme';

/** The row of floating controls at the top of a full-screen map. */
export function MapTopBar({ children }: PropsWithChildren): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Row gap="sm" style={[styles.bar, { marginTop: top }]}>
      {children}
    </Row>
  );
}

/** Returns the height of the map that the status bar and a MapTopBar cover. */
export function useMapTopInset(): number {
  return useSafeAreaInsets().top + sizes.header;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.header,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
});

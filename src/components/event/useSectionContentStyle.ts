import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme';

/** The content padding of a scrolling section within EventSectionLayout. */
export function useSectionContentStyle(): ViewStyle {
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: useSafeAreaInsets().bottom + spacing.lg,
  };
}

import { createStyleHook, floatingShadow, radii, spacing } from '@/theme';

/** The look of every bottom sheet. */
export const useSheetStyles = createStyleHook(({ colors }) => ({
  container: { pointerEvents: 'box-none' },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  handle: { width: 40, height: 4, backgroundColor: colors.border },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));

/** Height of the area above a sheet's content. */
export const SHEET_HANDLE_HEIGHT = 24;

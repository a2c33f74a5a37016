import type { ReactNode } from 'react';
import { Icon, Touchable, Typography } from '@/components/ui';
import { createStyleHook, floatingShadow, radii, sizes, spacing } from '@/theme';

/** Looks like a search field above a map, and opens the search screen. */
export function SearchBarButton({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label="Search places" onPress={() => onPress()} style={styles.bar}>
      <Icon name="search" color="neutral" />
      <Typography color="neutral" numberOfLines={1}>
        Search places
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
}));

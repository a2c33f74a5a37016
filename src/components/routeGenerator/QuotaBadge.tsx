import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from '@/components/ui';
import { useRouteGenerationQuota } from '@/hooks/routeGeneration';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { createStyleHook, floatingShadow, radii, spacing } from '@/theme';
import { formatCount } from '@/utils/text';

export function QuotaBadge(): ReactNode {
  const styles = useStyles();
  const { isPro } = useCurrentUser();
  const quota = useRouteGenerationQuota().data;
  const label = isPro ? 'Unlimited with Pro' : quota && `${formatCount(quota.remainingCount, 'free generation')} left`;
  if (label === undefined) return null;
  return (
    <View style={styles.badge}>
      <Typography aria-live="polite" variant="label">
        {label}
      </Typography>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
}));

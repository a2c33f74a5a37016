import { randomUUID } from 'expo-crypto';
import { memo, type ReactNode } from 'react';
import { Icon, Row, Touchable, Typography } from '@/components/ui';
import type { DriverAlertType } from '@/domain/apiTypes';
import { useServices } from '@/hooks/useServices';
import { playSelectionHaptic } from '@/services/feedback';
import { createStyleHook, radii, sizes, spacing } from '@/theme';
import { alertStyles } from './alertStyles';
import { useIsCompactLayout } from './useIsCompactLayout';

const driverAlertTypes: DriverAlertType[] = ['wait', 'hazard', 'help'];

export const AlertButtons = memo(function AlertButtons({ canRegroup }: { canRegroup: boolean }): ReactNode {
  const styles = useStyles();
  const { liveDrive } = useServices();
  const isCompact = useIsCompactLayout();
  const alertTypes: DriverAlertType[] = canRegroup ? ['regroup', ...driverAlertTypes] : driverAlertTypes;

  function raiseAlert(type: DriverAlertType): void {
    playSelectionHaptic();
    liveDrive.getClient()?.raiseAlert(randomUUID(), type);
  }

  return (
    <Row gap="sm" style={styles.row}>
      {alertTypes.map((type) => {
        const { icon, title } = alertStyles[type];
        const color = type === 'help' ? 'error' : 'text';
        return (
          <Touchable key={type} aria-label={title} onPress={() => raiseAlert(type)} style={styles.button}>
            <Icon name={icon} color={color} size={22} />
            <Typography
              variant={canRegroup || isCompact ? 'label' : 'button'}
              color={color}
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {type === 'regroup' ? 'Regroup' : title}
            </Typography>
          </Touchable>
        );
      })}
    </Row>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  row: { alignItems: 'stretch' },
  button: {
    flex: 1,
    minHeight: sizes.drivingTarget,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.mutedSurface,
  },
}));

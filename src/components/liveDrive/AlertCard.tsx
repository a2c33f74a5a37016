import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Touchable, Typography } from '@/components/ui';
import type { ActiveAlert } from '@/domain/liveDrive/alerts';
import { useServices } from '@/hooks/useServices';
import { fixedColors, floatingShadow, radii, sizes, spacing } from '@/theme';
import { alertStyles, describeAlertOrigin } from './alertStyles';

/** An alert at the size of the turn card. Its sender can clear it for everyone, and the others dismiss it. */
export function AlertCard({ alert, isFloating }: { alert: ActiveAlert; isFloating?: boolean }): ReactNode {
  const { liveDrive } = useServices();
  const { title, icon, fillColor } = alertStyles[alert.type];
  // A hazard stays pinned for the cars behind after its sender has driven on.
  const isClearable = alert.isOwn && alert.type !== 'hazard';

  function handlePress(): void {
    if (isClearable) liveDrive.getClient()?.clearAlert(alert.id);
    else liveDrive.getClient()?.dismissAlert(alert.id);
  }

  return (
    <Row gap="md" style={[styles.card, isFloating && styles.floating, { backgroundColor: fillColor }]}>
      <Icon name={icon} color="white" size={36} />
      <Column isFlexible accessible role="alert">
        <Typography variant={alert.type === 'regroup' ? 'title' : 'screenTitle'} color="white">
          {title}
        </Typography>
        <Typography variant="rowTitle" color="white" numberOfLines={2}>
          {describeAlertOrigin(alert)}
        </Typography>
        {alert.isOwn && alert.type === 'help' && (
          <Typography variant="secondary" color="white">
            This doesn’t call emergency services.
          </Typography>
        )}
      </Column>
      <Touchable onPress={handlePress} style={styles.button}>
        <Typography variant="section" color="white">
          {isClearable ? 'Clear' : 'OK'}
        </Typography>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  floating: { borderRadius: radii.dialog, boxShadow: floatingShadow },
  button: {
    minWidth: sizes.drivingTarget,
    minHeight: sizes.drivingTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: fixedColors.scrim,
  },
});

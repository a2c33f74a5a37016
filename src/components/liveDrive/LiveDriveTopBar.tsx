import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { MuteButton } from '@/components/guidance/MuteButton';
import { TurnCard } from '@/components/guidance/TurnCard';
import { Column, IconButton, Row } from '@/components/ui';
import { listProminentAlerts, type ActiveAlert } from '@/domain/liveDrive/alerts';
import type { Participation } from '@/domain/liveDrive/participation';
import { useGuidanceStore } from '@/store/guidance.store';
import { useLiveDriveStore } from '@/store/liveDrive.store';
import { sizes, spacing } from '@/theme';
import { AlertCard } from './AlertCard';
import { useIsCompactLayout } from './useIsCompactLayout';

/** Another driver's call for help outranks newer alerts. */
function selectAlert(participation: Participation): ActiveAlert | undefined {
  const alerts = listProminentAlerts(participation);
  return alerts.find(({ type, isOwn }) => type === 'help' && !isOwn) ?? alerts.at(-1);
}

/** The turn card, with the newest alert or the map's top buttons below it. */
export function LiveDriveTopBar({
  onTurnCardHeightChange,
}: {
  onTurnCardHeightChange: (height: number) => void;
}): ReactNode {
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const hasGuidance = useGuidanceStore(({ guidance }) => guidance !== null);
  const alert = useLiveDriveStore(useShallow(({ participation }) => participation && selectAlert(participation)));
  return (
    <Column gap="sm" style={styles.bar}>
      <View onLayout={({ nativeEvent }) => onTurnCardHeightChange(nativeEvent.layout.height)}>
        {!(alert && isCompact) && <TurnCard />}
      </View>
      {alert ? (
        <AlertCard alert={alert} />
      ) : (
        <Row style={styles.buttons}>
          <IconButton
            icon="chevron-down"
            label="Minimize"
            variant="floating"
            size={sizes.drivingTarget}
            onPress={() => navigation.goBack()}
          />
          {hasGuidance && !isCompact && <MuteButton />}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { padding: spacing.md, paddingTop: spacing.sm, pointerEvents: 'box-none' },
  buttons: { justifyContent: 'space-between', pointerEvents: 'box-none' },
});

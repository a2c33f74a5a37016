import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MuteButton } from '@/components/guidance/MuteButton';
import { TurnCard } from '@/components/guidance/TurnCard';
import { Column, IconButton, Row } from '@/components/ui';
import { useGuidanceStore } from '@/store/guidance.store';
import { sizes, spacing } from '@/theme';
import { AlertCard } from './AlertCard';
import { useIsCompactLayout } from './useIsCompactLayout';
import { useProminentAlert } from './useProminentAlert';

/** The turn card, with the newest alert or the map's top buttons below it. */
export function LiveDriveTopBar({
  onTurnCardHeightChange,
}: {
  onTurnCardHeightChange: (height: number) => void;
}): ReactNode {
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const hasGuidance = useGuidanceStore(({ guidance }) => guidance !== null);
  const alert = useProminentAlert();
  return (
    <Column gap="sm" style={styles.bar}>
      <View onLayout={({ nativeEvent }) => onTurnCardHeightChange(nativeEvent.layout.height)}>
        {!(alert && isCompact) && <TurnCard showsNextCue={!isCompact} />}
      </View>
      {alert ? (
        <AlertCard alert={alert} isFloating />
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

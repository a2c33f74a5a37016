import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapCanvasProps } from '@/components/map';
import { Column, IconButton, Row } from '@/components/ui';
import { DrivingScreen } from '@/components/ui/DrivingScreen';
import { useRecordingReadout } from '@/hooks/useRecordingReadout';
import type { RecordingStatus } from '@/store/recorder.store';
import { createStyleHook, radii, sizes, spacing } from '@/theme';
import { FollowingMap } from './FollowingMap';
import { RecordingControls } from './RecordingControls';
import { RecordingPhaseLabel } from './RecordingPhaseLabel';

interface RecordingLayoutProps extends PropsWithChildren {
  recording: RecordingStatus;
  map: Omit<MapCanvasProps, 'insets'>;
  /** Shown above the map's buttons. */
  header?: ReactNode;
  /** Shown opposite the Minimize button. */
  action?: ReactNode;
}

/** The layout that the Recorder and Navigate share: a map above a panel with Pause and Stop. */
export function RecordingLayout(props: RecordingLayoutProps): ReactNode {
  return (
    <DrivingScreen>
      <MapArea {...props} />
      <Panel {...props} />
    </DrivingScreen>
  );
}

function MapArea({ recording, map, header, action }: RecordingLayoutProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { phase } = useRecordingReadout(recording);
  const [headerHeight, setHeaderHeight] = useState(0);
  return (
    <View style={styles.mapArea}>
      <FollowingMap {...map} insets={{ top: top + headerHeight + sizes.drivingTarget, bottom: radii.sheet }} />
      <Column gap="sm" style={[styles.overlay, { marginTop: top + spacing.xs }]}>
        <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
        <Row style={styles.buttons}>
          <IconButton
            icon="chevron-down"
            label="Minimize"
            variant="floating"
            size={sizes.drivingTarget}
            onPress={() => navigation.dispatch(StackActions.popToTop())}
          />
          <RecordingPhaseLabel phase={phase} style={styles.phase} />
          {action}
        </Row>
      </Column>
    </View>
  );
}

function Panel({ recording, children }: RecordingLayoutProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Column gap="md" style={[styles.panel, { paddingBottom: bottom + spacing.md }]}>
      {children}
      <RecordingControls recording={recording} />
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  mapArea: { flex: 1, marginBottom: -radii.sheet },
  overlay: { paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  buttons: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  phase: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  panel: {
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
}));

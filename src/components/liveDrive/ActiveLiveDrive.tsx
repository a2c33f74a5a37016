import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MuteButton } from '@/components/guidance/MuteButton';
import { Button, Column, IconButton, Row } from '@/components/ui';
import type { Participant } from '@/domain/apiTypes';
import { canManageDrive, type Participation } from '@/domain/liveDrive/participation';
import { useLiveDriveStore } from '@/store/liveDrive.store';
import { sizes, spacing } from '@/theme';
import type { CameraMode } from './convoyCamera';
import { ConvoyMap } from './ConvoyMap';
import { ConvoySheet } from './ConvoySheet';
import { LeaveSheet } from './LeaveSheet';
import { LiveDriveTopBar } from './LiveDriveTopBar';
import { ParticipantOptionsSheet } from './ParticipantOptionsSheet';
import { useIsCompactLayout } from './useIsCompactLayout';

const ESTIMATED_SHEET_HEIGHT = 260;

/** The drive of an admitted user. Only ConvoyMap and ConvoySheet subscribe to positions. */
export function ActiveLiveDrive({ drive }: { drive: Participation['drive'] }): ReactNode {
  const canManage = useLiveDriveStore(({ participation }) => participation !== null && canManageDrive(participation));
  const [cameraMode, setCameraMode] = useState<CameraMode>({ type: 'followViewer' });
  const [cameraRevision, setCameraRevision] = useState(0);
  const [turnCardHeight, setTurnCardHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(ESTIMATED_SHEET_HEIGHT);
  const [openSheet, setOpenSheet] = useState<'leave' | 'participant' | null>(null);
  const [selectedParticipant, setSelectedParticipant] = useState<Participant | null>(null);
  const isCompact = useIsCompactLayout();
  const isFollowingViewer = cameraMode.type === 'followViewer';
  const sheetProps = { drive, canManage, onClose: () => setOpenSheet(null) };

  function changeCameraMode(mode: CameraMode): void {
    setCameraMode(mode);
    if (mode.type !== 'manual') setCameraRevision(cameraRevision + 1);
  }

  function openOptions(participant: Participant): void {
    setSelectedParticipant(participant);
    setOpenSheet('participant');
  }

  const leaveButton = (
    <Button
      size="driving"
      variant="secondary"
      icon="exit-outline"
      label="Leave"
      onPress={() => setOpenSheet('leave')}
    />
  );
  const compactControls = (
    <Row gap="sm" style={styles.compactControls}>
      <Column isFlexible>{leaveButton}</Column>
      <MuteButton />
    </Row>
  );
  return (
    <>
      <ConvoyMap
        cameraMode={cameraMode}
        cameraRevision={cameraRevision}
        insets={{ top: turnCardHeight, bottom: sheetHeight }}
        onCameraModeChange={changeCameraMode}
      />
      <Row gap="sm" style={[styles.controls, { bottom: sheetHeight + spacing.md }]}>
        <IconButton
          variant="outlined"
          size={sizes.drivingTarget}
          icon={isFollowingViewer ? 'scan-outline' : 'navigate'}
          label={isFollowingViewer ? 'Fit all' : 'Follow me'}
          color={isFollowingViewer ? 'text' : 'primary'}
          onPress={() => changeCameraMode({ type: isFollowingViewer ? 'fitAll' : 'followViewer' })}
        />
        {!isCompact && leaveButton}
      </Row>
      <LiveDriveTopBar onTurnCardHeightChange={setTurnCardHeight} />
      <ConvoySheet
        collapsedHeight={sheetHeight}
        controls={isCompact && compactControls}
        onCollapsedHeightChange={setSheetHeight}
        onCenterCar={(userId) => changeCameraMode({ type: 'followCar', userId })}
        onOpenOptions={openOptions}
      />
      <LeaveSheet {...sheetProps} isOpen={openSheet === 'leave'} />
      {selectedParticipant && (
        <ParticipantOptionsSheet
          {...sheetProps}
          participant={selectedParticipant}
          isOpen={openSheet === 'participant'}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: spacing.md },
  compactControls: { paddingHorizontal: spacing.lg },
});

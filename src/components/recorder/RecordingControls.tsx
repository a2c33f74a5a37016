import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Notice, Row } from '@/components/ui';
import { useIsInLiveDrive } from '@/hooks/useIsInLiveDrive';
import { useLocationAccess } from '@/hooks/location';
import { useServices } from '@/hooks/useServices';
import { playSelectionHaptic, requestConfirmation, showFailureToast } from '@/services/feedback';
import type { RecordingStatus } from '@/store/recorder.store';

const stopSharingConfirmation = {
  title: 'Stop recording and sharing?',
  message: 'Stopping also ends sharing your location with this live drive. Pause keeps sharing on.',
  confirmLabel: 'Stop',
  cancelLabel: 'Keep going',
  isDestructive: true,
};

export function RecordingControls({ recording }: { recording: RecordingStatus }): ReactNode {
  const navigation = useNavigation();
  const { recorder } = useServices();
  const { ensureAccess } = useLocationAccess();
  const isInLiveDrive = useIsInLiveDrive();

  const pauseToggle = useMutation({
    async mutationFn() {
      playSelectionHaptic();
      if (!recording.isPaused) await recorder.pauseRecording();
      else if (await ensureAccess('record a drive')) await recorder.resumeRecording();
    },
  });

  const stop = useMutation({
    async mutationFn() {
      if (isInLiveDrive && !(await requestConfirmation(stopSharingConfirmation))) return;
      const sessionId = await recorder.stopRecording();
      navigation.dispatch(StackActions.popToTop());
      if (sessionId) navigation.navigate('DriveSessionDetail', { sessionId, isSummary: true });
      else showFailureToast('You didn’t move, so there was no drive to save.');
    },
  });

  return (
    <>
      {recording.hasStorageError && (
        <Notice tone="error" message="Your phone can’t save this drive. Free up some space and keep Camber open." />
      )}
      {recording.isPaused && isInLiveDrive && (
        <Notice tone="success" icon="radio-outline" message="Your location is still shared with the live drive." />
      )}
      <Row gap="md">
        <Button
          label={recording.isPaused ? 'Resume' : 'Pause'}
          icon={recording.isPaused ? 'play' : 'pause'}
          variant={recording.isPaused ? 'primary' : 'secondary'}
          size="driving"
          style={styles.button}
          onPress={pauseToggle.mutate}
        />
        <Button
          label="Stop"
          icon="stop"
          variant="destructive"
          size="driving"
          isLoading={stop.isPending}
          style={styles.button}
          onPress={stop.mutate}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });

import type { ReactNode } from 'react';
import { AvatarStack, Button, ListRow, Notice, RowGroup, ScrollScreen, StatusMessage } from '@/components/ui';
import type { LiveDrive } from '@/domain/apiTypes';
import { useJoinLiveDrive } from '@/hooks/useJoinLiveDrive';
import { useOpenRecorder } from '@/hooks/useStartRecording';
import { useLiveDriveStore } from '@/store/liveDrive.store';
import { useRecorderStore } from '@/store/recorder.store';
import { describeErrorCode } from '@/utils/errorMessages';
import { formatCount } from '@/utils/text';
import { LiveDriveSummaryCard } from './LiveDriveSummaryCard';
import { useConfirmEndDrive } from './useConfirmEndDrive';

/** A drive that the user is not in: it has ended, dropped them, or was opened by a link. */
export function UnjoinedLiveDrive({ drive }: { drive: LiveDrive }): ReactNode {
  const errorCode = useLiveDriveStore(({ termination }) =>
    termination?.liveDriveId === drive.id ? termination.errorCode : null,
  );
  const hasEnded = drive.endedAt !== undefined || errorCode === 'live_drive_ended';
  return hasEnded ? <EndedDrive drive={drive} /> : <RunningDrive drive={drive} errorCode={errorCode} />;
}

function EndedDrive({ drive }: { drive: LiveDrive }): ReactNode {
  const isRecording = useRecorderStore(({ recording }) => recording !== null);
  const openRecorder = useOpenRecorder();
  const footer = isRecording && (
    <Button icon="radio-button-on" label="Open your recording" onPress={() => void openRecorder()} />
  );
  return (
    <ScrollScreen title={drive.title} footer={footer}>
      <StatusMessage icon="flag" tone="success" title="This drive has ended" message="Location sharing is off." />
      {drive.eventId !== undefined && <LiveDriveSummaryCard eventId={drive.eventId} />}
    </ScrollScreen>
  );
}

function RunningDrive({ drive, errorCode }: { drive: LiveDrive; errorCode: string | null }): ReactNode {
  const join = useJoinLiveDrive();
  const confirmEndDrive = useConfirmEndDrive(drive);
  const footer = (
    <>
      <Button
        variant="gradient"
        icon="navigate"
        label="Join live drive"
        isLoading={join.isPending}
        onPress={() => join.mutate(drive)}
      />
      {drive.canManage && (
        <Button variant="destructiveText" label="End for everyone" onPress={() => void confirmEndDrive()} />
      )}
    </>
  );
  return (
    <ScrollScreen title={drive.title} footer={footer}>
      {errorCode !== null && (
        <Notice tone="error" title="Location sharing is off" message={describeErrorCode(errorCode)} />
      )}
      <StatusMessage
        icon="radio"
        tone="success"
        title="This drive is live"
        message="Join to see the other cars on the map, and to show them yours."
      />
      {drive.participantCount > 0 && (
        <RowGroup>
          <ListRow
            icon="car-sport-outline"
            title={formatCount(drive.participantCount, 'car')}
            trailing={<AvatarStack users={drive.participantPreviews} totalCount={drive.participantCount} />}
          />
        </RowGroup>
      )}
    </ScrollScreen>
  );
}

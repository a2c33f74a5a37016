import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Notice, Row, type ButtonProps } from '@/components/ui';
import type { ConvoyCar } from '@/domain/liveDrive/convoy';
import { listAdmissionRequests } from '@/domain/liveDrive/participation';
import { useAdmitParticipant } from '@/hooks/liveDrives';
import type { Convoy } from '@/hooks/useConvoy';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { useServices } from '@/hooks/useServices';
import { sizes } from '@/theme';
import { buildNextStopNotice, buildOfflineNotice, buildProblemNotice, type ConvoyNoticeContent } from './convoyNotices';
import { useIsCompactLayout } from './useIsCompactLayout';

const hiddenNotices: Record<'onTheWay' | 'paused', ConvoyNoticeContent> = {
  onTheWay: { tone: 'primary', icon: 'eye-off-outline', title: 'You’re hidden', message: 'Others see “On the way”' },
  paused: { tone: 'warning', icon: 'eye-off-outline', title: 'Sharing paused', message: 'You’re far from the drive' },
};

/** The one thing that the driver most needs to know or decide. cars is their run group. */
export function ConvoyNotice({ convoy, cars }: { convoy: Convoy; cars: ConvoyCar[] }): ReactNode {
  const { participation, nowMs } = convoy;
  const { liveDrive } = useServices();
  const unit = useDistanceUnit();
  const isCompact = useIsCompactLayout();
  const admit = useAdmitParticipant(participation.drive.id);
  const { status } = participation.sharing;
  const requester = listAdmissionRequests(participation).at(0)?.user;

  const offlineNotice = buildOfflineNotice(participation, nowMs);
  if (offlineNotice) return <Notice {...offlineNotice} />;
  if (status === 'onTheWay' || status === 'paused') {
    return (
      <ActionNotice
        notice={hiddenNotices[status]}
        label="Share now"
        onPress={() => liveDrive.getClient()?.startSharing()}
      />
    );
  }
  const problemNotice = buildProblemNotice(participation, cars, nowMs);
  if (requester && !problemNotice) {
    return (
      <ActionNotice
        notice={{ tone: 'primary', icon: 'person-add-outline', title: requester.displayName, message: 'Asks to join' }}
        label="Let in"
        isLoading={admit.isPending}
        onPress={() => admit.mutate(requester.id)}
      />
    );
  }
  const notice = problemNotice ?? (isCompact ? undefined : buildNextStopNotice(participation, cars, unit));
  return notice ? <Notice {...notice} /> : null;
}

function ActionNotice({ notice, ...buttonProps }: ButtonProps & { notice: ConvoyNoticeContent }): ReactNode {
  return (
    <Row gap="sm">
      <Column isFlexible>
        <Notice {...notice} />
      </Column>
      <Button style={styles.button} {...buttonProps} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'stretch', minHeight: sizes.drivingTarget, maxWidth: '32%' } });

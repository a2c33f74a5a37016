import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import type { LoggedSession } from '@/domain/driveLog';
import { MIN_EARNING_DISTANCE_KM } from '@/domain/track/trackTotals';
import { useIsOnline } from '@/hooks/connectivity';
import { useUpdateDriveSession } from '@/hooks/driveSessions';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { describeErrorCode } from '@/utils/errorMessages';
import { formatDistanceInUnit } from '@/utils/units';

/** Explains why a session is not synced, or why it earned less XP than its distance. */
export function SessionNotice({ session }: { session: LoggedSession }): ReactNode {
  const unit = useDistanceUnit();
  const isOnline = useIsOnline();
  const update = useUpdateDriveSession(session.id);

  if (session.syncState === 'rejected') {
    const message = `${describeErrorCode(session.rejectionCode ?? '')} It stays on this phone.`;
    const action = { label: 'Retry', onPress: () => update.mutate({}) };
    return <Notice tone="error" title="This drive couldn’t sync" message={message} action={action} />;
  }
  if (session.syncState === 'pending') {
    const message = isOnline
      ? 'You get your XP as soon as it syncs.'
      : 'It syncs, with your XP, when you’re back online.';
    return <Notice tone="warning" icon="cloud-upload-outline" title="Saved on this phone" message={message} />;
  }
  if (session.hasDuplicateDistance) {
    return (
      <Notice tone="primary" message="You also recorded this drive on another phone. Its distance earns XP once." />
    );
  }
  if (session.distanceKm < MIN_EARNING_DISTANCE_KM) {
    return (
      <Notice tone="primary" message={`Drives earn XP from ${formatDistanceInUnit(MIN_EARNING_DISTANCE_KM, unit)}.`} />
    );
  }
  return null;
}

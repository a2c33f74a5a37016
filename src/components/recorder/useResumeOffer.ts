import { useEffect, useEffectEvent } from 'react';
import { useLocationAccess } from '@/hooks/location';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { useServices } from '@/hooks/useServices';
import { requestConfirmation, showErrorToast } from '@/services/feedback';
import type { RecordingStatus } from '@/store/recorder.store';
import { formatDistanceInUnit } from '@/utils/units';

/** Asks whether to continue a recording that a process kill interrupted. Declining leaves it paused. */
export function useResumeOffer({ isInterrupted, distanceKm }: RecordingStatus): void {
  const { recorder } = useServices();
  const { ensureAccess } = useLocationAccess();
  const unit = useDistanceUnit();

  const offerResume = useEffectEvent(async () => {
    const isAccepted = await requestConfirmation({
      title: 'Resume your drive?',
      message: `Camber was closed while recording. Your ${formatDistanceInUnit(distanceKm, unit)} so far are saved.`,
      confirmLabel: 'Resume',
      cancelLabel: 'Not now',
    });
    const shouldResume = isAccepted && (await ensureAccess('record a drive'));
    await (shouldResume ? recorder.resumeRecording() : recorder.pauseRecording());
  });

  useEffect(() => {
    if (isInterrupted) offerResume().catch(showErrorToast);
  }, [isInterrupted]);
}

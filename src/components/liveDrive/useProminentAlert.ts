import { useShallow } from 'zustand/react/shallow';
import { listProminentAlerts, type ActiveAlert } from '@/domain/liveDrive/alerts';
import { useLiveDriveStore } from '@/store/liveDrive.store';

/** Returns the alert to show large: another driver's call for help, or else the newest. */
export function useProminentAlert(): ActiveAlert | undefined {
  return useLiveDriveStore(
    useShallow(({ participation }) => {
      const alerts = participation ? listProminentAlerts(participation) : [];
      return alerts.find(({ type, isOwn }) => type === 'help' && !isOwn) ?? alerts.at(-1);
    }),
  );
}

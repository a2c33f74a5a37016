import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { useLocationAccess } from '@/hooks/location';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/services/feedback';

/** Asks for location while it is missing. purpose completes "Allow it to". */
export function LocationAccessNotice({ purpose }: { purpose: string }): ReactNode {
  const { device } = useServices();
  const { permission, ensureAccess } = useLocationAccess();
  if (permission === 'undetermined') {
    return (
      <Notice
        tone="primary"
        icon="navigate-outline"
        title="Use your location"
        message={`Allow it to ${purpose}.`}
        action={{ label: 'Allow', onPress: () => ensureAccess(purpose).catch(showErrorToast) }}
      />
    );
  }
  if (permission !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      icon="navigate-outline"
      title="Location is off"
      message={`Turn it on to ${purpose}.`}
      action={{
        label: 'Settings',
        accessibilityLabel: 'Location settings',
        onPress: () => device.location.openSettings().catch(showErrorToast),
      }}
    />
  );
}

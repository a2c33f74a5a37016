import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui';
import { usePreferencesStore } from '@/store/preferences.store';
import { sizes } from '@/theme';

export function MuteButton(): ReactNode {
  const isMuted = usePreferencesStore((state) => state.isGuidanceMuted);
  return (
    <IconButton
      icon={isMuted ? 'volume-mute' : 'volume-high'}
      label={isMuted ? 'Unmute directions' : 'Mute directions'}
      variant="floating"
      color={isMuted ? 'error' : 'text'}
      size={sizes.drivingTarget}
      onPress={() => usePreferencesStore.setState({ isGuidanceMuted: !isMuted })}
    />
  );
}

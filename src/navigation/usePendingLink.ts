import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePreferencesStore } from '@/store/preferences.store';

/** Opens the link that arrived before the signed-in screens existed. */
export function usePendingLink(): void {
  const linkTo = useLinkTo();
  const pendingLinkPath = usePreferencesStore((state) => state.pendingLinkPath);

  useEffect(() => {
    if (pendingLinkPath === null) return;
    // The root navigator stores its new routes in an effect that runs after this one.
    const timer = setTimeout(() => {
      usePreferencesStore.setState({ pendingLinkPath: null });
      linkTo(pendingLinkPath);
    });
    return () => clearTimeout(timer);
  }, [linkTo, pendingLinkPath]);
}

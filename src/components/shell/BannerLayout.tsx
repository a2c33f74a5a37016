import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSharingBanner } from '@/components/liveDrive/useSharingBanner';
import { Column } from '@/components/ui';
import { useIsOnline } from '@/hooks/connectivity';
import { StatusBanner, type BannerContent } from './StatusBanner';

const offlineContent: BannerContent = { icon: 'cloud-offline-outline', tone: 'warning', message: 'No connection' };

/** Puts the sharing or offline banner above every screen, and gives it the top safe area. */
export function BannerLayout({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  // The sharing banner reports a lost connection itself.
  const banner = useSharingBanner() ?? (isOnline ? null : offlineContent);
  const hasBanner = banner !== null;
  const screenInsets = useMemo(() => (hasBanner ? { ...insets, top: 0 } : insets), [hasBanner, insets]);

  return (
    <Column isFlexible>
      {banner && <StatusBanner {...banner} topInset={insets.top} />}
      <SafeAreaInsetsContext value={screenInsets}>
        <Column isFlexible>{children}</Column>
      </SafeAreaInsetsContext>
    </Column>
  );
}

import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertBanner } from '@/components/liveDrive/AlertBanner';
import { useSharingBanner } from '@/components/liveDrive/useSharingBanner';
import { Column } from '@/components/ui';
import { useIsOnline } from '@/hooks/connectivity';
import { ThemeContext, themes, useTheme } from '@/theme';
import { StatusBanner, type BannerContent } from './StatusBanner';

const offlineContent: BannerContent = { icon: 'cloud-offline-outline', tone: 'warning', message: 'No connection' };

/** Puts the sharing or offline banner above every screen, and gives it the top safe area. */
export function BannerLayout({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const theme = useTheme();
  const isOnline = useIsOnline();
  // The sharing banner reports a lost connection itself.
  const banner = useSharingBanner() ?? (isOnline ? null : offlineContent);
  const hasBanner = banner !== null;
  const screenInsets = useMemo(() => (hasBanner ? { ...insets, top: 0 } : insets), [hasBanner, insets]);

  return (
    <Column isFlexible>
      {banner?.isDark && <StatusBar style="light" />}
      {banner && (
        <ThemeContext value={banner.isDark ? themes.dark : theme}>
          <StatusBanner {...banner} topInset={insets.top} />
        </ThemeContext>
      )}
      <AlertBanner />
      <SafeAreaInsetsContext value={screenInsets}>
        <Column isFlexible>{children}</Column>
      </SafeAreaInsetsContext>
    </Column>
  );
}

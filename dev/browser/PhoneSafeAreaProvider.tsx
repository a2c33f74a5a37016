import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

const phoneInsets = { top: 47, right: 0, bottom: 24, left: 0 };

/** Reserves a phone's status bar and home indicator. */
export function PhoneSafeAreaProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={phoneInsets}>{children}</SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}

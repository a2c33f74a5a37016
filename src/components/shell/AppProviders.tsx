import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { CurrentUserContext } from '@/hooks/useCurrentUser';
import { ServicesContext } from '@/hooks/useServices';
import type { AppServices } from '@/services/appServices';
import { useAccountStore } from '@/store/account.store';
import { usePreferencesStore } from '@/store/preferences.store';
import { ThemeContext, themes } from '@/theme';
import { buildPaperTheme } from '@/theme/libraryThemes';
import { logError } from '@/utils/logError';
import { ConfirmationHost } from './ConfirmationHost';
import { ToastHost } from './ToastHost';

export function AppProviders({ services, children }: PropsWithChildren<{ services: AppServices }>): ReactNode {
  const { SafeAreaProvider } = services.device;
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <CurrentUserProvider>
                <ThemeProvider>{children}</ThemeProvider>
              </CurrentUserProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

function CurrentUserProvider({ children }: PropsWithChildren): ReactNode {
  const user = useAccountStore((state) => state.user);
  const [lastUser, setLastUser] = useState(user);
  if (user && user !== lastUser) setLastUser(user);
  return <CurrentUserContext value={user ?? lastUser}>{children}</CurrentUserContext>;
}

function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = usePreferencesStore((state) => state.theme);
  const theme = themes[preference === 'system' ? systemScheme : preference];
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);

  useEffect(() => void setBackgroundColorAsync(theme.colors.background).catch(logError('set window colour')), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>
        {children}
        <ConfirmationHost />
      </PaperProvider>
      {/* Inside PaperProvider a toast would be drawn under a dialog's backdrop. */}
      <ToastHost />
    </ThemeContext>
  );
}

import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { AppProviders } from '@/components/shell/AppProviders';
import { useConnectivityMonitor } from '@/hooks/connectivity';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { AppServices } from '@/services/appServices';
import { fontAssets } from '@/theme';
import { logError } from '@/utils/logError';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactNode {
  const [isReady, setIsReady] = useState(false);
  useConnectivityMonitor();

  useEffect(() => {
    const fontsLoaded = loadFonts({ ...fontAssets, ...Ionicons.font }).catch(logError('load fonts'));
    void Promise.all([services.ready, fontsLoaded]).then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, [services]);

  if (!isReady) return null;
  return (
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  );
}

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactNode } from 'react';
import { BannerLayout } from '@/components/shell/BannerLayout';
import type { User } from '@/domain/apiTypes';
import { useServices } from '@/hooks/useServices';
import { ProfileSetupScreen } from '@/screens/account/ProfileSetupScreen';
import { useAccountStore } from '@/store/account.store';
import { useTheme } from '@/theme';
import { buildNavigationTheme } from '@/theme/libraryThemes';
import { buildLinkingOptions } from './linking';
import { accountRoutes } from './routes/accountRoutes';
import { signedInRoutes } from './signedInRoutes';
import type { RootStackParamList, RouteTable } from './types';

const Stack = createNativeStackNavigator();
// From iOS 26 a swipe anywhere goes back by default, which competes with panning a map and scrubbing a graph.
const screenOptions = { headerShown: false, title: 'Camber', fullScreenGestureEnabled: false };
const profileSetupRoutes = { ProfileSetup: { component: ProfileSetupScreen } };

function selectRoutes(user: User | null): Partial<RouteTable<RootStackParamList>> {
  if (!user) return accountRoutes;
  return user.displayName === '' ? profileSetupRoutes : signedInRoutes;
}

export function RootNavigator(): ReactNode {
  const { device, queryClient } = useServices();
  const theme = useTheme();
  const routes = useAccountStore((state) => selectRoutes(state.user));
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const linking = useMemo(() => buildLinkingOptions(device.apiBaseUrl), [device]);

  // Tabs and covered screens stay mounted, so showing one again would not otherwise refetch its data.
  function refetchStaleQueries(): void {
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }

  return (
    <NavigationContainer theme={navigationTheme} linking={linking} onStateChange={refetchStaleQueries}>
      <BannerLayout>
        <BottomSheetModalProvider>
          <Stack.Navigator screenOptions={screenOptions}>
            {Object.entries(routes).map(([name, { component, options }]) => (
              // RouteTable has checked each component against its route's params.
              <Stack.Screen key={name} name={name} component={component as ComponentType} options={options} />
            ))}
          </Stack.Navigator>
        </BottomSheetModalProvider>
      </BannerLayout>
    </NavigationContainer>
  );
}

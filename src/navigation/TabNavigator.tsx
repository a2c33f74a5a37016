import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CelebrationHost } from '@/components/profile/CelebrationHost';
import { RecorderBar } from '@/components/recorder/RecorderBar';
import { Icon, type IconName } from '@/components/ui';
import { useAccountRefresh } from '@/hooks/account';
import { usePurchaseRecovery } from '@/hooks/billing';
import { DriveLogScreen } from '@/screens/driveSession/DriveLogScreen';
import { EventsScreen } from '@/screens/event/EventsScreen';
import { GroupsScreen } from '@/screens/group/GroupsScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { OwnProfileScreen } from '@/screens/profile/OwnProfileScreen';
import { sizes, textStyles, useTheme } from '@/theme';
import type { TabParamList } from './types';
import { usePendingLink } from './usePendingLink';

const Tab = createBottomTabNavigator<TabParamList>();

function buildTabOptions(label: string, activeIcon: IconName, inactiveIcon: IconName): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: `${label} tab`,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? activeIcon : inactiveIcon} color={focused ? 'primary' : 'neutral'} size={24} />
    ),
  };
}

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return (
    <>
      <RecorderBar />
      <BottomTabBar {...props} />
    </>
  );
}

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  useAccountRefresh();
  usePurchaseRecovery();
  usePendingLink();

  return (
    <>
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: colors.secondaryText,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: [textStyles.tabLabel, { fontWeight: 'normal' }],
          tabBarAllowFontScaling: false,
          tabBarStyle: { height: sizes.header + bottom },
        }}
      >
        <Tab.Screen name="Map" component={MapScreen} options={buildTabOptions('Map', 'map', 'map-outline')} />
        <Tab.Screen
          name="Groups"
          component={GroupsScreen}
          options={buildTabOptions('Groups', 'people', 'people-outline')}
        />
        <Tab.Screen
          name="Events"
          component={EventsScreen}
          options={buildTabOptions('Events', 'calendar', 'calendar-outline')}
        />
        <Tab.Screen
          name="Drives"
          component={DriveLogScreen}
          options={buildTabOptions('Drives', 'speedometer', 'speedometer-outline')}
        />
        <Tab.Screen
          name="Profile"
          component={OwnProfileScreen}
          options={buildTabOptions('Profile', 'person', 'person-outline')}
        />
      </Tab.Navigator>
      <CelebrationHost />
    </>
  );
}

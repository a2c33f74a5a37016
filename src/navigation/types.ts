import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationOptions, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountParamList } from './routes/accountRoutes';
import type { DriveSessionParamList } from './routes/driveSessionRoutes';
import type { EventParamList } from './routes/eventRoutes';
import type { GroupParamList } from './routes/groupRoutes';
import type { LiveDriveParamList } from './routes/liveDriveRoutes';
import type { ProfileParamList } from './routes/profileRoutes';
import type { RoutePlanningParamList } from './routes/routePlanningRoutes';

export type TabParamList = Record<'Map' | 'Groups' | 'Events' | 'Drives' | 'Profile', undefined>;

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ProfileSetup: undefined;
} & AccountParamList &
  GroupParamList &
  EventParamList &
  LiveDriveParamList &
  RoutePlanningParamList &
  DriveSessionParamList &
  ProfileParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;

export interface RouteDefinition<Props> {
  component: ComponentType<Props>;
  /** The link that opens the screen. */
  path?: string;
  /** Use `animation`, not a modal `presentation`, which would cover the sharing banner, sheets and dialogs on iOS. */
  options?: NativeStackNavigationOptions;
}

export type RouteTable<ParamList> = {
  [Name in keyof ParamList & keyof RootStackParamList]?: RouteDefinition<ScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
    interface RootParamList extends RootStackParamList {}
  }
}

import { CarDetailScreen } from '@/screens/garage/CarDetailScreen';
import { CarEditorScreen } from '@/screens/garage/CarEditorScreen';
import { GarageScreen } from '@/screens/garage/GarageScreen';
import { OfflineMapsScreen } from '@/screens/offlineMap/OfflineMapsScreen';
import { OfflineRegionEditorScreen } from '@/screens/offlineMap/OfflineRegionEditorScreen';
import { UserProfileScreen } from '@/screens/profile/UserProfileScreen';
import { DataAndCreditsScreen } from '@/screens/settings/DataAndCreditsScreen';
import { ProfileEditorScreen } from '@/screens/settings/ProfileEditorScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import type { RouteTable } from '../types';

export type ProfileParamList = {
  UserProfile: { userId: string };
  Garage: { ownerId: string };
  CarDetail: { carId: string };
  CarEditor: { carId?: string } | undefined;
  Settings: undefined;
  ProfileEditor: undefined;
  DataAndCredits: undefined;
  OfflineMaps: undefined;
  OfflineRegionEditor: undefined;
};

export const profileRoutes: RouteTable<ProfileParamList> = {
  UserProfile: { component: UserProfileScreen, path: 'u/:userId' },
  Garage: { component: GarageScreen },
  CarDetail: { component: CarDetailScreen, path: 'c/:carId' },
  CarEditor: { component: CarEditorScreen },
  Settings: { component: SettingsScreen, path: 'settings' },
  ProfileEditor: { component: ProfileEditorScreen },
  DataAndCredits: { component: DataAndCreditsScreen },
  OfflineMaps: { component: OfflineMapsScreen, path: 'offline-maps' },
  OfflineRegionEditor: { component: OfflineRegionEditorScreen, options: { gestureEnabled: false } },
};

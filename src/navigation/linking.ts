import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking } from 'react-native';
import { useAccountStore } from '@/store/account.store';
import { usePreferencesStore } from '@/store/preferences.store';
import { signedInRoutes } from './signedInRoutes';
import type { RootStackParamList } from './types';

const screenPaths = Object.fromEntries(
  Object.entries(signedInRoutes).flatMap(([name, { path }]) => (path ? [[name, path]] : [])),
);

export function buildLinkingOptions(apiBaseUrl: string): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [createURL(''), apiBaseUrl],
    // The default has a timeout of 150 ms, which drops the link on a slow cold start.
    getInitialURL: () => Linking.getInitialURL(),
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: { Map: '', Groups: 'groups', Events: 'events', Drives: 'drives', Profile: 'profile' } },
        ...screenPaths,
      },
    },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      if (useAccountStore.getState().user?.displayName) return state;
      const opensScreenAboveTabs = state !== undefined && state.routes.length > 1;
      if (opensScreenAboveTabs) usePreferencesStore.setState({ pendingLinkPath: path.replace(/^\/*/, '/') });
      return undefined;
    },
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemePreference = 'system' | 'light' | 'dark';

interface PreferencesState {
  theme: ThemePreference;
  isGuidanceMuted: boolean;
  /** A link that was opened before sign-up and Profile Setup were complete. */
  pendingLinkPath: string | null;
}

/** Settings of this phone, which are independent of the account. */
export const usePreferencesStore = create<PreferencesState>()(
  persist((): PreferencesState => ({ theme: 'system', isGuidanceMuted: false, pendingLinkPath: null }), {
    name: 'camber.preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

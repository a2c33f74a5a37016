import { useKeepAwake } from 'expo-keep-awake';
import type { PropsWithChildren, ReactNode } from 'react';
import { ThemeContext, themes } from '@/theme';
import { LightStatusBar } from './LightStatusBar';
import { Screen } from './Screen';

/** A full-bleed screen for use while driving: always dark, and it keeps the display on. */
export function DrivingScreen({ children }: PropsWithChildren): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <ThemeContext value={themes.dark}>
      <Screen isFullBleed>
        <LightStatusBar />
        {children}
      </Screen>
    </ThemeContext>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Makes the status bar's content white while a dark screen or a cover is directly under it. */
export function LightStatusBar(): ReactNode {
  const isFocused = useIsFocused();
  // A banner above the screen takes the top inset, and the status bar with it.
  const isUnderStatusBar = useSafeAreaInsets().top > 0;
  return isFocused && isUnderStatusBar && <StatusBar style="light" />;
}

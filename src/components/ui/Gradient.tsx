import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { gradients } from '@/theme';

/** Fills its parent from left to right. */
export function GradientFill({ name }: { name: 'action' | 'progress' }): ReactNode {
  return <LinearGradient colors={gradients[name]} start={[0, 0.5]} end={[1, 0.5]} style={StyleSheet.absoluteFill} />;
}

/** Darkens a cover so that white buttons at its top, and children of any height at its bottom, stay readable. */
export function CoverScrim({ topInset, children }: PropsWithChildren<{ topInset: number }>): ReactNode {
  return (
    <>
      <LinearGradient colors={gradients.coverScrim} style={{ flexGrow: 1, minHeight: topInset }} />
      <LinearGradient colors={gradients.coverTextScrim}>{children}</LinearGradient>
    </>
  );
}

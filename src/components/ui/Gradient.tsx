import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { gradients } from '@/theme';

/** Fills its parent from left to right. */
export function GradientFill({ name }: { name: 'action' | 'progress' }): ReactNode {
  return <LinearGradient colors={gradients[name]} start={[0, 0.5]} end={[1, 0.5]} style={StyleSheet.absoluteFill} />;
}

/** Darkens a cover so that white text and buttons stay readable on it. */
export function CoverScrim(): ReactNode {
  return <LinearGradient colors={gradients.coverScrim} locations={[0, 0.3, 0.62, 1]} style={StyleSheet.absoluteFill} />;
}

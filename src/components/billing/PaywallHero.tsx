import duskCover from '@assets/covers/dusk.jpg';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Typography } from '@/components/ui';
import type { ProReason } from '@/hooks/useProGate';
import { sizes, spacing, useTheme } from '@/theme';

const messagesByReason: Record<ProReason, string> = {
  routeQuota: 'You’ve used this week’s 3 free routes.',
  telemetry: 'See the G-force behind every corner.',
  ghostMode: 'Stay off public leaderboards with Ghost Mode.',
  gpxExport: 'Take routes and drives to your GPS device.',
  offlineMaps: 'The free plan keeps 1 offline map of up to 200 MB.',
};

export function PaywallHero({ reason }: { reason: ProReason | null }): ReactNode {
  const { top } = useSafeAreaInsets();
  const { background } = useTheme().colors;
  return (
    <View style={[styles.hero, { paddingTop: top + sizes.header }]}>
      <Image accessible={false} source={duskCover} style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[`${background}00`, background]}
        locations={[0.35, 0.98]}
        style={StyleSheet.absoluteFill}
      />
      <Typography role="heading" variant="hero">
        Camber Pro
      </Typography>
      <Typography color="neutral">{reason ? messagesByReason[reason] : 'Get more out of every drive.'}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({ hero: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.lg } });

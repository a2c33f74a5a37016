import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 42 }: IconTileProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.29, backgroundColor }]}>
      <Icon name={icon} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

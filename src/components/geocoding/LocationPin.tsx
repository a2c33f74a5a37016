import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapPin } from '@/components/map';
import { radii, useTheme } from '@/theme';

const HEAD_SIZE = 36;
const STEM_HEIGHT = 14;
export const LOCATION_PIN_HEIGHT = HEAD_SIZE + STEM_HEIGHT;

/** A pin whose bottom edge marks the position. */
export function LocationPin({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.pin}>
      <MapPin icon="location" label={label} color={colors.primaryFill} size={HEAD_SIZE} />
      <View style={[styles.stem, { backgroundColor: colors.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center' },
  stem: { width: 3, height: STEM_HEIGHT, borderBottomLeftRadius: radii.full, borderBottomRightRadius: radii.full },
});

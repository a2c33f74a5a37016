import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui';
import { fixedColors, floatingShadow, radii } from '@/theme';

interface MapPinProps {
  icon: IconName;
  label: string;
  color?: string;
  size?: number;
}

/** A round marker for a start, a finish, a stop or a hazard. */
export function MapPin({ icon, label, color = fixedColors.successFill, size = 32 }: MapPinProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.pin, { width: size, height: size, backgroundColor: color }]}
    >
      <Icon name={icon} color="white" size={size * 0.46} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2.5,
    borderColor: fixedColors.white,
    boxShadow: floatingShadow,
  },
});

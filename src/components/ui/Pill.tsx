import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Typography } from './Typography';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, tone = 'primary', icon, style }: PillProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor }, style]}>
      {icon && <Icon name={icon} color={tone} size={11} />}
      <Typography variant="pill" color={tone} numberOfLines={1}>
        {label}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.full },
});

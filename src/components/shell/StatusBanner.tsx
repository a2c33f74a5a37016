import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Touchable, Typography, type IconName } from '@/components/ui';
import { sizes, spacing, useTheme, type Tone } from '@/theme';

export interface BannerContent {
  icon: IconName;
  tone: Tone;
  message: string;
  /** Set above a screen that is dark in both themes. */
  isDark?: boolean;
  onPress?: () => void;
}

/** A strip above every screen. topInset extends its tint under the status bar. */
export function StatusBanner({
  icon,
  tone,
  message,
  onPress,
  topInset,
}: BannerContent & { topInset: number }): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  const content = (
    <Row gap="sm" style={[styles.content, onPress && styles.pressable]}>
      <Icon name={icon} color={tone} size={18} />
      <Typography aria-live="polite" variant="label" color={tone} style={styles.message}>
        {message}
      </Typography>
      {onPress && <Icon name="chevron-forward" color={tone} size={16} />}
    </Row>
  );
  return (
    <View style={{ backgroundColor, paddingTop: topInset }}>
      {onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  pressable: { minHeight: sizes.touchTarget },
  message: { flex: 1 },
});

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fixedColors, radii, spacing } from '@/theme';
import { CARD_PADDING } from './Card';
import { GradientFill } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ActionCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isLoading?: boolean;
  onPress: () => void;
}

/** A screen's main action as a gradient row. */
export function ActionCard({ icon, title, subtitle, isLoading, onPress }: ActionCardProps): ReactNode {
  return (
    <Touchable disabled={isLoading} onPress={() => onPress()} style={styles.card}>
      <GradientFill name="action" />
      <Row gap="md">
        <View style={styles.tile}>
          {isLoading ? <ActivityIndicator color={fixedColors.white} /> : <Icon name={icon} color="white" />}
        </View>
        <Column isFlexible>
          <Typography variant="rowTitle" color="white">
            {title}
          </Typography>
          <Typography variant="secondary" color="white">
            {subtitle}
          </Typography>
        </Column>
        <Icon name="chevron-forward" color="white" size={18} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: CARD_PADDING, paddingVertical: spacing.md, borderRadius: radii.card, overflow: 'hidden' },
  tile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: fixedColors.whiteOverlay,
  },
});

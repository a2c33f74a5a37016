import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@/theme';
import { Row } from './Stack';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface TextAction {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** A link-like button whose 44-point target does not add to the height of its row. */
export function TextLink({ label, accessibilityLabel, onPress }: TextAction): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel ?? label} onPress={() => onPress()} style={styles.link}>
      <Typography variant="rowTitle" color="primary">
        {label}
      </Typography>
    </Touchable>
  );
}

export function SectionHeader({ title, action }: { title: string; action?: TextAction | false }): ReactNode {
  return (
    <Row gap="md" style={styles.header}>
      <Typography role="heading" variant="section" style={styles.title}>
        {title}
      </Typography>
      {action && <TextLink {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
  title: { flex: 1 },
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});

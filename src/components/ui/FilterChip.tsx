import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { playSelectionHaptic } from '@/services/feedback';
import { createStyleHook, floatingShadow, radii, sizes, spacing } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Replaces the check mark of a selected chip. */
  icon?: IconName;
  /** For a chip above a map. */
  isFloating?: boolean;
}

export function FilterChip({ label, isSelected, onPress, icon, isFloating }: FilterChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'neutral';

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable role="checkbox" aria-label={label} aria-checked={isSelected} onPress={handlePress} style={styles.target}>
      <Row gap="xs" style={[styles.chip, isFloating ? styles.floating : isSelected && styles.selected]}>
        {(icon ?? isSelected) && <Icon name={icon ?? 'checkmark'} color={color} size={15} />}
        <Typography variant="label" color={color} numberOfLines={1}>
          {label}
        </Typography>
      </Row>
    </Touchable>
  );
}

/** Scrolls its children sideways, through the screen's gutter. */
export function HorizontalScroller({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: tones.primary.text, backgroundColor: tones.primary.tint },
  floating: { boxShadow: floatingShadow },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));

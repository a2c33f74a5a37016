import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_PADDING, Column, Icon, IconTile, Row, Touchable, Typography, type IconName } from '@/components/ui';
import { createStyleHook, spacing, type Tone } from '@/theme';

export interface TimelineEntry {
  time: string;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  onEdit?: () => void;
}

interface TimelineRowProps extends TimelineEntry {
  isFirst: boolean;
  isLast: boolean;
}

export function TimelineRow({
  time,
  icon,
  tone,
  title,
  subtitle,
  onEdit,
  isFirst,
  isLast,
}: TimelineRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <Row gap="md" style={styles.row}>
      <Typography variant="button" isTabular maxFontSizeMultiplier={1} style={styles.time}>
        {time}
      </Typography>
      <Column style={styles.railColumn}>
        <View style={[styles.rail, isFirst && styles.hidden]} />
        <IconTile icon={icon} tone={tone} size={38} />
        <View style={[styles.rail, isLast && styles.hidden]} />
      </Column>
      <Column isFlexible style={styles.text}>
        <Typography variant="rowTitle">{title}</Typography>
        {subtitle !== '' && (
          <Typography variant="secondary" color="neutral">
            {subtitle}
          </Typography>
        )}
      </Column>
      {onEdit && <Icon name="chevron-forward" color="neutral" size={18} />}
    </Row>
  );
  return onEdit ? <Touchable onPress={onEdit}>{content}</Touchable> : content;
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { minHeight: 64, paddingHorizontal: CARD_PADDING },
  time: { minWidth: 44, textAlign: 'right' },
  railColumn: { alignSelf: 'stretch', alignItems: 'center' },
  rail: { flex: 1, width: 2, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  text: { paddingVertical: spacing.md },
}));

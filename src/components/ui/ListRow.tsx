import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Switch, TouchableRipple } from 'react-native-paper';
import { sizes, spacing, useTheme, type Tone } from '@/theme';
import { CARD_PADDING } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Typography, type ContentColor } from './Typography';

export interface ListRowProps {
  title: string;
  titleColor?: ContentColor;
  /** Follows the title, as a Pill does. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  subtitleColor?: ContentColor;
  icon?: IconName;
  tone?: Tone;
  /** Takes the icon tile's position, as an Avatar does. */
  leading?: ReactNode;
  /** Replaces the chevron. It is outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const {
    title,
    titleColor,
    titleAccessory,
    subtitle,
    subtitleColor = 'neutral',
    icon,
    tone,
    leading,
    trailing,
    onPress,
  } = props;
  const content = (
    <Row gap="md" style={styles.content}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column isFlexible>
        <Row gap="sm">
          <Typography variant="rowTitle" color={titleColor} numberOfLines={2} style={styles.title}>
            {title}
          </Typography>
          {titleAccessory}
        </Row>
        {Boolean(subtitle) && (
          <Typography variant="secondary" color={subtitleColor}>
            {subtitle}
          </Typography>
        )}
      </Column>
      {onPress && trailing === undefined && <Icon name="chevron-forward" color="neutral" size={18} />}
    </Row>
  );
  return (
    <Row>
      <Column isFlexible>
        {onPress ? (
          <TouchableRipple role="button" onPress={() => onPress()}>
            {content}
          </TouchableRipple>
        ) : (
          content
        )}
      </Column>
      {Boolean(trailing) && (
        <Row gap="sm" style={styles.trailing}>
          {trailing}
        </Row>
      )}
    </Row>
  );
}

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  const color = useTheme().colors.primaryFill;
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          color={color}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { minHeight: sizes.header, paddingHorizontal: CARD_PADDING, paddingVertical: spacing.md },
  title: { flexShrink: 1 },
  trailing: { paddingRight: CARD_PADDING },
});

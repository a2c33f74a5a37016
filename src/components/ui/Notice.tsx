import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme, type Tone } from '@/theme';
import { CARD_PADDING } from './Card';
import { Icon, type IconName } from './Icon';
import { TextLink, type TextAction } from './SectionHeader';
import { Column, Row } from './Stack';
import { Typography } from './Typography';

export interface NoticeProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: TextAction;
}

/** A tinted message within a screen's content. */
export function Notice({ tone, message, title, icon, action }: NoticeProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  const isError = tone === 'error';
  return (
    <Row gap="md" role={isError ? 'alert' : undefined} aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon ?? (isError ? 'alert-circle-outline' : 'information-circle-outline')} color={tone} size={22} />
      <Column isFlexible>
        {title !== undefined && <Typography variant="rowTitle">{title}</Typography>}
        <Typography variant="secondary" color={tone}>
          {message}
        </Typography>
      </Column>
      {action && <TextLink {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: CARD_PADDING, paddingVertical: spacing.md, borderRadius: radii.control },
});

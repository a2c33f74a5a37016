import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { fixedColors, textStyles, useTheme, type TextVariant, type Theme, type Tone } from '@/theme';

/** 'neutral' is the secondary text colour, and 'white' is for text on a fill or a cover. */
export type ContentColor = Tone | 'text' | 'white';

export function resolveContentColor(theme: Theme, color: ContentColor): string {
  if (color === 'text') return theme.colors.text;
  if (color === 'white') return fixedColors.white;
  return theme.tones[color].text;
}

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ContentColor;
  isCentered?: boolean;
  /** Gives digits equal widths, for a number that changes. */
  isTabular?: boolean;
}

// Text that is already large grows less, as the platforms' own titles do.
const LARGE_FONT_SIZE = 20;

export function Typography({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...props
}: TypographyProps): ReactNode {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={textStyles[variant].fontSize >= LARGE_FONT_SIZE ? 1.4 : 2}
      style={[
        textStyles[variant],
        { color: resolveContentColor(theme, color) },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

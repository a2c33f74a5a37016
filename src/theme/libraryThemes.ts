import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { fixedColors, type Theme } from './colors';
import { fontFamilies } from './typography';

export function buildPaperTheme({ scheme, colors, tones }: Theme): MD3Theme {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: tones.primary.text,
      error: tones.error.text,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      backdrop: fixedColors.scrim,
    },
  };
}

export function buildNavigationTheme({ scheme, colors, tones }: Theme): NavigationTheme {
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: tones.primary.text,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: fixedColors.dangerFill,
    },
  };
}

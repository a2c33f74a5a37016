import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { StyleSheet } from 'react-native';

export const fontAssets = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

export const textStyles = StyleSheet.create({
  drivingFigure: { fontFamily: fontFamilies.extraBold, fontSize: 36, lineHeight: 42, letterSpacing: -1 },
  hero: { fontFamily: fontFamilies.extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.9 },
  screenTitle: { fontFamily: fontFamilies.extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.7 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  section: { fontFamily: fontFamilies.extraBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  button: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20 },
  rowTitle: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 14 },
});

export type TextVariant = keyof typeof textStyles;

import logoImage from '@assets/logo.png';
import { Image } from 'expo-image';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, LightStatusBar, Screen, ScreenHeader, Typography } from '@/components/ui';
import { createStyleHook, floatingShadow, radii, sizes, spacing } from '@/theme';
import { WelcomeArtwork } from './WelcomeArtwork';

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  /** Profile Setup has nothing to go back to, and shows the user's avatar instead of the logo. */
  isFinalStep?: boolean;
}

/** A centred card on the welcome artwork, for the screens that lead into the app. */
export function AuthLayout({ title, subtitle, isFinalStep, children }: AuthLayoutProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Screen isFullBleed>
      <LightStatusBar />
      <WelcomeArtwork />
      <KeyboardAwareScrollView
        bottomOffset={sizes.button * 2}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scrollContent, { paddingTop: top, paddingBottom: bottom }]}
      >
        {!isFinalStep && <ScreenHeader buttonVariant="scrim" />}
        <View style={styles.cardArea}>
          <View style={styles.card}>
            {!isFinalStep && <Image source={logoImage} style={styles.logo} />}
            <Column gap="xs">
              <Typography role="heading" variant="screenTitle" isCentered>
                {title}
              </Typography>
              <Typography color="neutral" isCentered>
                {subtitle}
              </Typography>
            </Column>
            {children}
          </View>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrollContent: { flexGrow: 1 },
  cardArea: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  card: {
    gap: spacing.lg,
    paddingHorizontal: 20,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  logo: { width: 56, height: 56, alignSelf: 'center' },
}));

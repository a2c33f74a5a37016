import logoImage from '@assets/logo.png';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WelcomeArtwork } from '@/components/account/WelcomeArtwork';
import { Button, Column, LightStatusBar, Notice, Row, Screen, Typography } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { usePreferencesStore } from '@/store/preferences.store';
import { createStyleHook, radii, spacing } from '@/theme';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const hasPendingLink = usePreferencesStore((state) => state.pendingLinkPath !== null);
  return (
    <Screen isFullBleed>
      <LightStatusBar />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={[styles.artwork, { paddingTop: top }]}>
          <WelcomeArtwork />
          <Row gap="md" style={styles.brand}>
            <Image source={logoImage} style={styles.logo} />
            <Typography variant="drivingFigure" color="white">
              Camber
            </Typography>
          </Row>
        </View>
        <Column gap="md" style={[styles.panel, { paddingBottom: bottom + spacing.md }]}>
          <Typography role="heading" variant="hero" isCentered>
            {'Great roads are\nbetter together'}
          </Typography>
          {hasPendingLink ? (
            <Notice
              tone="primary"
              icon="link-outline"
              message="Create an account or sign in, and we’ll take you straight to your link."
            />
          ) : (
            <Typography color="neutral" isCentered style={styles.introduction}>
              Plan a drive with your club, find the curviest way there and keep every car in sight.
            </Typography>
          )}
          <Button label="Create account" variant="gradient" onPress={() => navigation.navigate('SignUp')} />
          <Button label="Sign in" variant="secondary" onPress={() => navigation.navigate('SignIn')} />
        </Column>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { flexGrow: 1 },
  artwork: { flexGrow: 1, minHeight: 220, marginBottom: -radii.sheet },
  brand: { justifyContent: 'center', marginTop: 44 },
  logo: { width: 52, height: 52 },
  panel: {
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  introduction: { marginBottom: spacing.sm },
}));

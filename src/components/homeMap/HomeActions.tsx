import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, IconButton, Row } from '@/components/ui';
import { useLocationAccess } from '@/hooks/location';
import { useOpenRecorder } from '@/hooks/useStartRecording';
import { sizes, spacing } from '@/theme';

const MIN_WIDTH_WITH_ICONS = 375;

export function HomeActions(): ReactNode {
  const navigation = useNavigation();
  const openRecorder = useOpenRecorder();
  const isLocationDenied = useLocationAccess().permission === 'denied';
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_WITH_ICONS;
  return (
    <Row gap="sm" style={styles.actions}>
      <Button
        label="Generate route"
        icon={hasIcons ? 'git-branch-outline' : undefined}
        variant="gradient"
        style={styles.button}
        onPress={() => navigation.navigate('RouteGenerator')}
      />
      {/* Without location it looks disabled, but a tap still leads to Settings. */}
      <Button
        label="Record"
        icon={hasIcons ? 'radio-button-on' : undefined}
        variant="secondary"
        style={[styles.button, isLocationDenied && styles.unavailable]}
        onPress={openRecorder}
      />
      <IconButton
        icon="calendar-outline"
        label="Create event"
        variant="outlined"
        size={sizes.button}
        onPress={() => navigation.navigate('EventEditor')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
  unavailable: { opacity: 0.45 },
});

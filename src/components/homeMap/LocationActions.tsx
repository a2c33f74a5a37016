import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconTile, Row, Typography, type IconAction } from '@/components/ui';
import type { NamedLocation } from '@/domain/namedLocation';
import { spacing, type Tone } from '@/theme';

export function LocationActions({ location }: { location: NamedLocation }): ReactNode {
  const navigation = useNavigation();
  const { lat, lon } = location;
  const actions: (IconAction & { tone: Tone })[] = [
    {
      icon: 'navigate',
      tone: 'primary',
      label: 'Route to here',
      onPress: () => navigation.navigate('RouteGenerator', { destination: location }),
    },
    {
      icon: 'sync',
      tone: 'success',
      label: 'Round trip',
      onPress: () => navigation.navigate('RouteGenerator', { start: location }),
    },
    {
      icon: 'calendar',
      tone: 'purple',
      label: 'Meet here',
      onPress: () => navigation.navigate('EventEditor', { lat, lon }),
    },
  ];
  return (
    <Row gap="sm" style={styles.actions}>
      {actions.map(({ icon, tone, label, onPress }) => (
        <Card key={label} style={styles.action} onPress={onPress}>
          <IconTile icon={icon} tone={tone} />
          <Typography variant="label" isCentered>
            {label}
          </Typography>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'stretch' },
  action: { flex: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
});

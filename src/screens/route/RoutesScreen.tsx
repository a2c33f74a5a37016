import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CommunityRouteList } from '@/components/route/CommunityRouteList';
import { OwnRouteList } from '@/components/route/OwnRouteList';
import { Screen, ScreenHeader, SegmentedControl, type Segment } from '@/components/ui';
import { spacing } from '@/theme';

type RouteScope = 'own' | 'community';

const scopeSegments: Segment<RouteScope>[] = [
  { value: 'own', label: 'My routes' },
  { value: 'community', label: 'Community' },
];

export function RoutesScreen(): ReactNode {
  const [scope, setScope] = useState<RouteScope>('own');
  return (
    <Screen>
      <ScreenHeader title="Routes" />
      <View style={styles.scope}>
        <SegmentedControl segments={scopeSegments} value={scope} onChange={setScope} />
      </View>
      {scope === 'own' ? <OwnRouteList /> : <CommunityRouteList />}
    </Screen>
  );
}

const styles = StyleSheet.create({ scope: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '@/components/ui';
import type { Route } from '@/domain/apiTypes';
import { spacing } from '@/theme';
import { RouteLineMap } from './RouteLineMap';

const WINDOW_FRACTION = 0.32;

export function RouteHero({ route }: { route: Route }): ReactNode {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const height = top + useWindowDimensions().height * WINDOW_FRACTION;
  return (
    <View style={{ height }}>
      <RouteLineMap geometry={route.line.geometry} isInteractive={false} insets={{ top: top + spacing.lg }} />
      <Touchable
        aria-label="Open the map"
        style={StyleSheet.absoluteFill}
        onPress={() => navigation.navigate('RouteMap', { routeId: route.id })}
      />
    </View>
  );
}

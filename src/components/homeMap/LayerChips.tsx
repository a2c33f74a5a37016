import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChip, HorizontalScroller } from '@/components/ui';
import { spacing } from '@/theme';

const layerOptions = [
  { layer: 'ownRoutes', label: 'My routes' },
  { layer: 'communityRoutes', label: 'Community' },
  { layer: 'events', label: 'Events' },
] as const;

export type LayerVisibility = Record<(typeof layerOptions)[number]['layer'], boolean>;

interface LayerChipsProps {
  visibility: LayerVisibility;
  onChange: (visibility: LayerVisibility) => void;
}

export function LayerChips({ visibility, onChange }: LayerChipsProps): ReactNode {
  return (
    <View style={styles.chips}>
      <HorizontalScroller>
        {layerOptions.map(({ layer, label }) => (
          <FilterChip
            key={layer}
            isFloating
            label={label}
            isSelected={visibility[layer]}
            onPress={() => onChange({ ...visibility, [layer]: !visibility[layer] })}
          />
        ))}
      </HorizontalScroller>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: spacing.lg } });

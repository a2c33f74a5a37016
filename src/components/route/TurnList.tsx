import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CueIcon } from '@/components/guidance/CueIcon';
import { Column, Touchable, Typography } from '@/components/ui';
import { ListCell } from '@/components/ui/ListCell';
import type { Maneuver } from '@/domain/apiTypes';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { createStyleHook, radii, spacing } from '@/theme';
import { describeCue } from '@/utils/guidanceText';
import { capitalizeText } from '@/utils/text';
import { formatDistanceInUnit } from '@/utils/units';

const NODE_SIZE = 34;

interface TurnListProps {
  maneuvers: Maneuver[];
  selectedIndex: number | null;
  onSelect: (index: number) => void;
}

export function TurnList({ maneuvers, selectedIndex, onSelect }: TurnListProps): ReactNode {
  const styles = useStyles();
  const unit = useDistanceUnit();
  const { bottom } = useSafeAreaInsets();

  function renderManeuver(maneuver: Maneuver, index: number): ReactElement {
    const next = maneuvers.at(index + 1);
    const isSelected = index === selectedIndex;
    return (
      <Touchable
        aria-selected={isSelected}
        style={[styles.row, isSelected && styles.selected]}
        onPress={() => onSelect(index)}
      >
        <View style={styles.railColumn}>
          <View style={[styles.rail, index === 0 && styles.hidden]} />
          <View style={styles.node}>
            <CueIcon type={maneuver.type} size={18} />
          </View>
          <View style={[styles.rail, !next && styles.hidden]} />
        </View>
        <Column isFlexible style={styles.text}>
          <Typography variant="rowTitle">{capitalizeText(describeCue(maneuver))}</Typography>
          {next && (
            <Typography variant="secondary" color="neutral">
              Then {formatDistanceInUnit((next.routeProgressM - maneuver.routeProgressM) / 1000, unit)}
            </Typography>
          )}
        </Column>
      </Touchable>
    );
  }

  return (
    <FlashList
      data={maneuvers}
      extraData={selectedIndex}
      CellRendererComponent={ListCell}
      renderItem={({ item, index }) => renderManeuver(item, index)}
      contentContainerStyle={{ paddingTop: spacing.sm, paddingBottom: bottom + spacing.sm }}
    />
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
  selected: { backgroundColor: tones.primary.tint },
  railColumn: { alignItems: 'center' },
  rail: { flex: 1, width: 2, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryFill,
  },
  text: { justifyContent: 'center', paddingVertical: spacing.md },
}));

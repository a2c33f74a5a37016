import BottomSheet, { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SectionHeader, SHEET_HANDLE_HEIGHT, useSheetStyles } from '@/components/ui';
import { ListCell } from '@/components/ui/ListCell';
import type { Participant } from '@/domain/apiTypes';
import { groupConvoyCars, type ConvoyCar, type ConvoySection } from '@/domain/liveDrive/convoy';
import { canLead, listAdmissionRequests } from '@/domain/liveDrive/participation';
import { useConvoy, type Convoy } from '@/hooks/useConvoy';
import { spacing } from '@/theme';
import { AlertButtons } from './AlertButtons';
import { ConvoyCarRow } from './ConvoyCarRow';
import { ConvoyDetails } from './ConvoyDetails';
import { ConvoyHeader } from './ConvoyHeader';
import { ConvoyNotice } from './ConvoyNotice';
import { ConvoyRail } from './ConvoyRail';
import { useIsCompactLayout } from './useIsCompactLayout';

interface ConvoySheetProps {
  collapsedHeight: number;
  /** Shown above the list of cars. */
  controls: ReactNode;
  onCollapsedHeightChange: (height: number) => void;
  onCenterCar: (userId: string) => void;
  onOpenOptions: (participant: Participant) => void;
}

type ConvoyRow = { key: string; title: string } | { key: string; car: ConvoyCar; carAhead: ConvoyCar | undefined };

function buildRows({ participation, cars }: Convoy, sections: ConvoySection[]): ConvoyRow[] {
  const requests = listAdmissionRequests(participation);
  const titledSections = [
    { title: 'Asking to join', cars: cars.filter(({ participant }) => requests.includes(participant)) },
    ...sections.map((section) => ({
      ...section,
      title: section.runGroupName ?? (sections.length > 1 ? 'Other cars' : 'In this drive'),
    })),
  ];
  return titledSections
    .filter((section) => section.cars.length > 0)
    .flatMap((section, sectionIndex) => [
      { key: `section${sectionIndex}`, title: section.title },
      ...section.cars.map((car, index) => ({ key: car.participant.user.id, car, carAhead: section.cars[index - 1] })),
    ]);
}

/** Shows the viewer's run group and the alert buttons. Dragged up, it lists everyone who can see the viewer. */
export function ConvoySheet({
  collapsedHeight,
  controls,
  onCollapsedHeightChange,
  onCenterCar,
  onOpenOptions,
}: ConvoySheetProps): ReactNode {
  const convoy = useConvoy();
  const sheetStyles = useSheetStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  const isCompact = useIsCompactLayout();
  const ScrollComponent = useBottomSheetScrollableCreator();
  const sheetRef = useRef<BottomSheet>(null);
  const listRef = useRef<FlashListRef<ConvoyRow>>(null);
  const snapIndex = useRef(0);
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);
  if (!convoy) return null;

  const { participation, nowMs } = convoy;
  const sections = groupConvoyCars(convoy.cars, participation.plan);
  const [viewerSection] = sections;

  function moveSheet(index: number): void {
    listRef.current?.scrollToOffset({ offset: 0 });
    sheetRef.current?.snapToIndex(index);
  }

  function renderRow({ item }: { item: ConvoyRow }): ReactElement {
    if ('title' in item) {
      return (
        <View style={styles.sectionHeader}>
          <SectionHeader title={item.title} />
        </View>
      );
    }
    const { car, carAhead } = item;
    const centerCar = (): void => {
      moveSheet(0);
      onCenterCar(car.participant.user.id);
    };
    return (
      <ConvoyCarRow
        {...{ car, carAhead, nowMs }}
        onCenter={centerCar}
        onOpenOptions={() => onOpenOptions(car.participant)}
      />
    );
  }

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      backgroundStyle={sheetStyles.background}
      handleIndicatorStyle={sheetStyles.handle}
      onChange={(index) => (snapIndex.current = index)}
    >
      <FlashList
        CellRendererComponent={ListCell}
        ref={listRef}
        renderScrollComponent={ScrollComponent}
        data={buildRows(convoy, sections)}
        keyExtractor={({ key }) => key}
        getItemType={(row) => ('title' in row ? 'title' : 'car')}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <>
            <View
              // A screen that is covered by another one can report a height of 0.
              onLayout={({ nativeEvent: { layout } }) =>
                layout.height > 0 && onCollapsedHeightChange(SHEET_HANDLE_HEIGHT + layout.height)
              }
              style={[sheetStyles.content, { paddingBottom }]}
            >
              <ConvoyHeader
                participation={participation}
                section={viewerSection}
                onPress={() => moveSheet(snapIndex.current === 1 ? 0 : 1)}
              />
              {!isCompact && <ConvoyRail cars={viewerSection.cars} />}
              <ConvoyNotice convoy={convoy} cars={viewerSection.cars} />
              <AlertButtons canRegroup={canLead(participation)} />
            </View>
            {controls}
          </>
        }
        ListFooterComponent={<ConvoyDetails participation={participation} cars={viewerSection.cars} />}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ sectionHeader: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm } });

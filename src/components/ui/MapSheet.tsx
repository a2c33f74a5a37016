import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme';
import { SHEET_HANDLE_HEIGHT, useSheetStyles } from './sheetStyles';

interface MapSheetProps extends PropsWithChildren {
  /** Height of the content that stays visible when the sheet is dragged down. */
  collapsedContentHeight?: number;
  maxWindowFraction?: number;
  /** Receives the height that the sheet covers, for the map's bottom inset. Pass a state setter. */
  onHeightChange: (height: number) => void;
}

/** The permanent sheet of a map screen. It opens as tall as its content and can be dragged down. */
export function MapSheet({
  collapsedContentHeight = 36,
  maxWindowFraction = 0.58,
  onHeightChange,
  children,
}: MapSheetProps): ReactNode {
  const styles = useSheetStyles();
  const safeAreaBottom = useSafeAreaInsets().bottom;
  const bottomInset = useContext(BottomTabBarHeightContext) === undefined ? safeAreaBottom : 0;
  const maxHeight = useWindowDimensions().height * maxWindowFraction;
  const collapsedHeight = SHEET_HANDLE_HEIGHT + collapsedContentHeight + bottomInset;
  const [contentHeight, setContentHeight] = useState(0);
  const [hasHeight, setHasHeight] = useState(true);
  const [snapIndex, setSnapIndex] = useState(1);
  const snapPoints = useMemo(
    () => [collapsedHeight, Math.max(collapsedHeight + 1, Math.min(maxHeight, SHEET_HANDLE_HEIGHT + contentHeight))],
    [collapsedHeight, maxHeight, contentHeight],
  );

  useEffect(() => onHeightChange(snapPoints[snapIndex]), [onHeightChange, snapPoints, snapIndex]);

  const sheet = (
    <BottomSheet
      accessible={false}
      index={snapIndex}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onChange={(index) => setSnapIndex(Math.max(0, index))}
    >
      <BottomSheetScrollView>
        <View
          onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setContentHeight(layout.height)}
          style={[styles.content, { paddingBottom: bottomInset + spacing.md }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
  // A covered screen can be laid out with a height of 0, which would collapse the sheet.
  return (
    <View
      onLayout={(event) => setHasHeight(event.nativeEvent.layout.height > 0)}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {hasHeight && sheet}
    </View>
  );
}

import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapTopBar } from '@/components/map/MapTopBar';
import { BackButton, Column, MapSheet, Screen, ScreenFooter } from '@/components/ui';
import { QuotaBadge } from './QuotaBadge';

// Of the area above the footer, whose height changes with its notices.
const MAX_SHEET_FRACTION = 0.54;
const COLLAPSED_CONTENT_HEIGHT = 56;

interface GeneratorLayoutProps extends PropsWithChildren {
  renderMap: (bottomInset: number) => ReactNode;
  footer: ReactNode;
}

/** A map with a sheet of children, above a footer that stays visible when the sheet scrolls or is dragged down. */
export function GeneratorLayout({ renderMap, footer, children }: GeneratorLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [areaHeight, setAreaHeight] = useState(windowHeight);
  const [sheetHeight, setSheetHeight] = useState(0);
  // The footer takes the bottom safe area.
  const sheetInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);

  return (
    <Screen isFullBleed>
      <Column isFlexible onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setAreaHeight(layout.height)}>
        {renderMap(sheetHeight)}
        <MapTopBar>
          <BackButton variant="floating" />
          <QuotaBadge />
        </MapTopBar>
        <SafeAreaInsetsContext value={sheetInsets}>
          <MapSheet
            collapsedContentHeight={COLLAPSED_CONTENT_HEIGHT}
            maxWindowFraction={(areaHeight * MAX_SHEET_FRACTION) / windowHeight}
            onHeightChange={setSheetHeight}
          >
            {children}
          </MapSheet>
        </SafeAreaInsetsContext>
      </Column>
      <ScreenFooter>{footer}</ScreenFooter>
    </Screen>
  );
}

import { useState, type ReactNode } from 'react';
import { EventSheet } from '@/components/event/EventSheet';
import { SearchBarButton } from '@/components/geocoding/SearchBarButton';
import { HomeMap } from '@/components/homeMap/HomeMap';
import { HomeSheetContent } from '@/components/homeMap/HomeSheetContent';
import { LayerChips, type LayerVisibility } from '@/components/homeMap/LayerChips';
import { useMapSelection } from '@/components/homeMap/useMapSelection';
import { MapTopBar } from '@/components/map/MapTopBar';
import { InboxButton } from '@/components/notification/InboxButton';
import { MapSheet, Screen } from '@/components/ui';
import { useLocationSearch } from '@/hooks/useLocationPicker';

export function MapScreen(): ReactNode {
  const searchLocation = useLocationSearch();
  const selection = useMapSelection();
  const [visibility, setVisibility] = useState<LayerVisibility>({
    ownRoutes: true,
    communityRoutes: true,
    events: true,
  });
  const [eventId, setEventId] = useState<string | null>(null);
  const [sheetHeight, setSheetHeight] = useState(0);

  async function openSearch(): Promise<void> {
    const location = await searchLocation({});
    if (location) selection.selectLocation(location);
  }

  return (
    <Screen isFullBleed>
      <HomeMap visibility={visibility} selection={selection} bottomInset={sheetHeight} onEventPress={setEventId} />
      <MapTopBar>
        <SearchBarButton onPress={openSearch} />
        <InboxButton />
      </MapTopBar>
      <LayerChips visibility={visibility} onChange={setVisibility} />
      <MapSheet onHeightChange={setSheetHeight}>
        <HomeSheetContent selection={selection} />
      </MapSheet>
      <EventSheet eventId={eventId} onClose={() => setEventId(null)} />
    </Screen>
  );
}

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LOCATION_PIN_HEIGHT, LocationPin } from '@/components/geocoding/LocationPin';
import { SearchBarButton } from '@/components/geocoding/SearchBarButton';
import { MapCanvas, type MapCamera } from '@/components/map';
import { MapTopBar } from '@/components/map/MapTopBar';
import { useDefaultCamera } from '@/components/map/useDefaultCamera';
import { BackButton, Button, Column, IconTile, Row, Screen, ScreenFooter, Typography } from '@/components/ui';
import { toLatLon, type LatLon } from '@/domain/geometry';
import { roundPosition, type NamedLocation } from '@/domain/namedLocation';
import { useReverseGeocoding } from '@/hooks/geocoding';
import { useUserPosition } from '@/hooks/location';
import { useCloseWithResult } from '@/hooks/screenResult';
import { locationResults, useLocationSearch } from '@/hooks/useLocationPicker';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

const STREET_ZOOM = 14;
const UNNAMED_LOCATION = 'Dropped pin';

export function LocationPickerScreen({ route }: ScreenProps<'LocationPicker'>): ReactNode {
  const { requestId, title, initialPosition } = route.params;
  const closeWithLocation = useCloseWithResult(locationResults, requestId);
  const searchLocation = useLocationSearch();
  const userPosition = useUserPosition();
  const defaultCamera = useDefaultCamera(initialPosition ?? userPosition, STREET_ZOOM);
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [mapCenter, setMapCenter] = useState<LatLon | null>(null);
  const [searchResult, setSearchResult] = useState<NamedLocation | null>(null);

  const position = mapCenter ?? initialPosition ?? userPosition;
  const nameQuery = useReverseGeocoding(searchResult ? null : position);
  const name = searchResult?.name ?? nameQuery.data?.name ?? UNNAMED_LOCATION;
  const location = searchResult ?? (position && { name, lat: position[0], lon: position[1] });

  async function openSearch(): Promise<void> {
    const result = await searchLocation({ origin: position ?? undefined });
    if (!result) return;
    setSearchResult(result);
    setCamera({ center: toLatLon(result), zoom: STREET_ZOOM, revision: (camera?.revision ?? 0) + 1 });
  }

  function movePin(center: LatLon): void {
    setSearchResult(null);
    setCamera({ center });
  }

  return (
    <Screen isFullBleed>
      <Column isFlexible>
        <MapCanvas
          camera={camera ?? defaultCamera}
          userLocation={userPosition && { position: userPosition }}
          onPress={movePin}
          onGesture={() => setSearchResult(null)}
          onViewportChange={({ center }) => setMapCenter(roundPosition(center, 6))}
        />
        <View style={styles.pin}>
          <LocationPin label={title} />
        </View>
        <MapTopBar>
          <BackButton variant="floating" />
          <SearchBarButton onPress={openSearch} />
        </MapTopBar>
      </Column>
      <ScreenFooter>
        <Row gap="md" style={styles.summary}>
          <IconTile icon="location-outline" />
          <Column isFlexible>
            <Typography
              aria-live="polite"
              variant="section"
              color={nameQuery.isLoading ? 'neutral' : 'text'}
              numberOfLines={1}
            >
              {nameQuery.isLoading ? 'Finding this place…' : name}
            </Typography>
            <Typography variant="secondary" color="neutral">
              {title} · move the map to adjust
            </Typography>
          </Column>
        </Row>
        <Button
          label="Use this place"
          variant="gradient"
          isDisabled={!location}
          onPress={() => location && closeWithLocation(location)}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', top: '50%', left: 0, right: 0, marginTop: -LOCATION_PIN_HEIGHT, pointerEvents: 'none' },
  summary: { paddingBottom: spacing.xs },
});

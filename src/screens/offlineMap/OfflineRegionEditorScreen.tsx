import { useState, type ReactNode } from 'react';
import { MapCanvas, type MapViewport } from '@/components/map';
import { useDefaultCamera } from '@/components/map/useDefaultCamera';
import { RegionSelector } from '@/components/offlineMap/RegionSelector';
import { formatSize } from '@/components/offlineMap/regionStatus';
import { Button, Column, Screen, ScreenFooter, ScreenHeader, Typography } from '@/components/ui';
import type { BoundingBox } from '@/domain/geometry';
import { cropViewBounds, estimateRegionSizeMB, type ViewRectangle } from '@/domain/offlineRegion';
import { useReverseGeocoding } from '@/hooks/geocoding';
import { useUserPosition } from '@/hooks/location';
import { useOfflineQuotaGate, useOfflineRegions } from '@/hooks/offlineRegions';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/types';
import { showErrorToast } from '@/services/feedback';

const initialRectangle: ViewRectangle = { left: 0.12, top: 0.18, right: 0.88, bottom: 0.82 };
const REGION_ZOOM = 9;

export function OfflineRegionEditorScreen({ navigation }: ScreenProps<'OfflineRegionEditor'>): ReactNode {
  const { offlineRegions } = useServices();
  const { regions, quota } = useOfflineRegions();
  const runWithinQuota = useOfflineQuotaGate();
  const userPosition = useUserPosition();
  const camera = useDefaultCamera(userPosition, REGION_ZOOM);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [rectangle, setRectangle] = useState(initialRectangle);
  const centerLocation = useReverseGeocoding(viewport?.center ?? null).data;

  const name = centerLocation?.settlementName ?? `Region ${regions.length + 1}`;
  const bbox = viewport && cropViewBounds(viewport.bounds, rectangle);
  const sizeMB = bbox ? estimateRegionSizeMB(bbox) : 0;
  const isOversized = sizeMB > quota.maxRegionSizeMB;

  function downloadRegion(selectedBbox: BoundingBox): void {
    offlineRegions.addRegion(name, selectedBbox).catch(showErrorToast);
    navigation.popTo('OfflineMaps');
  }

  return (
    <Screen>
      <ScreenHeader title="Choose an area" />
      <Column isFlexible>
        <MapCanvas
          camera={camera}
          userLocation={userPosition && { position: userPosition }}
          onViewportChange={setViewport}
        />
        {viewport && <RegionSelector rectangle={rectangle} onChange={setRectangle} />}
      </Column>
      <ScreenFooter>
        <Column>
          <Typography variant="section">{bbox ? `About ${formatSize(sizeMB)}` : 'Waiting for the map'}</Typography>
          <Typography variant="secondary" color={isOversized ? 'error' : 'neutral'} numberOfLines={1}>
            {isOversized
              ? `Your plan allows ${formatSize(quota.maxRegionSizeMB)} a region.`
              : 'Move the map or drag the corners.'}
          </Typography>
        </Column>
        <Button
          label="Download"
          icon="cloud-download-outline"
          variant="gradient"
          isDisabled={!bbox}
          onPress={() => bbox && runWithinQuota(sizeMB, () => downloadRegion(bbox))}
        />
      </ScreenFooter>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui';
import type { LatLon } from '@/domain/geometry';
import {
  calculateRouteRegion,
  estimateRegionSizeMB,
  findCoveringRegion,
  getOfflineQuota,
} from '@/domain/offlineRegion';
import { useOfflineQuotaGate, useOfflineRegions } from '@/hooks/offlineRegions';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/services/feedback';
import { describeRegionStatus, formatSize } from './regionStatus';

/** A row for a RowGroup that offers the map around a route, or says that a region covers it. */
export function OfflineMapRow({ name, geometry }: { name: string; geometry: readonly LatLon[] }): ReactNode {
  const navigation = useNavigation();
  const { offlineRegions } = useServices();
  const runWithinQuota = useOfflineQuotaGate();
  const coveringRegion = findCoveringRegion(useOfflineRegions().regions, geometry);

  function openOfflineMaps(): void {
    navigation.navigate('OfflineMaps');
  }

  if (coveringRegion) {
    const { icon, tone, text } = describeRegionStatus(coveringRegion);
    const title = coveringRegion.state === 'ready' ? 'Map works offline' : 'Offline map';
    return <ListRow icon={icon} tone={tone} title={title} subtitle={text} onPress={openOfflineMaps} />;
  }

  const bbox = calculateRouteRegion(geometry);
  const sizeMB = estimateRegionSizeMB(bbox);
  if (sizeMB > getOfflineQuota(true).maxRegionSizeMB) {
    return (
      <ListRow
        icon="cloud-download-outline"
        title="Offline map"
        subtitle="Too long for one region. Choose a part."
        onPress={openOfflineMaps}
      />
    );
  }
  return (
    <ListRow
      icon="cloud-download-outline"
      title="Download the map"
      subtitle={`For roads without signal · about ${formatSize(sizeMB)}`}
      onPress={() => runWithinQuota(sizeMB, () => void offlineRegions.addRegion(name, bbox).catch(showErrorToast))}
    />
  );
}

import type { ReactNode } from 'react';
import { OfflineRegionCard } from '@/components/offlineMap/OfflineRegionCard';
import { formatSize } from '@/components/offlineMap/regionStatus';
import { Button, Card, Column, ProgressBar, ScrollScreen, StatusMessage, Typography } from '@/components/ui';
import { useOfflineQuotaGate, useOfflineRegions } from '@/hooks/offlineRegions';
import type { ScreenProps } from '@/navigation/types';

export function OfflineMapsScreen({ navigation }: ScreenProps<'OfflineMaps'>): ReactNode {
  const { regions, quota, quotaText } = useOfflineRegions();
  const runWithinQuota = useOfflineQuotaGate();
  const totalSizeMB = regions.reduce((sum, region) => sum + region.sizeMB, 0);

  return (
    <ScrollScreen
      title="Offline maps"
      footer={
        <Button
          label="Add region"
          icon="add"
          variant="gradient"
          onPress={() => runWithinQuota(0, () => navigation.navigate('OfflineRegionEditor'))}
        />
      }
    >
      <Card>
        <Column gap="sm">
          <Column>
            <Typography variant="rowTitle">{quotaText}</Typography>
            <Typography variant="secondary" color="neutral">
              {formatSize(totalSizeMB)} in use · up to {formatSize(quota.maxRegionSizeMB)} a region
            </Typography>
          </Column>
          <ProgressBar fraction={regions.length / quota.maxRegionCount} label="Regions in use" />
        </Column>
      </Card>
      {regions.map((region) => (
        <OfflineRegionCard key={region.id} region={region} />
      ))}
      {regions.length === 0 && (
        <StatusMessage
          icon="cloud-download-outline"
          title="No offline maps yet"
          message="The best roads have no signal. Download the area before you go."
        />
      )}
    </ScrollScreen>
  );
}

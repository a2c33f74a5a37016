import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, CARD_PADDING, IconButton, ListRow, ProgressBar } from '@/components/ui';
import type { OfflineRegion } from '@/domain/offlineRegion';
import { useServices } from '@/hooks/useServices';
import { requestConfirmation, showErrorToast } from '@/services/feedback';
import { describeRegionStatus } from './regionStatus';

export function OfflineRegionCard({ region }: { region: OfflineRegion }): ReactNode {
  const { offlineRegions } = useServices();
  const { icon, tone, text } = describeRegionStatus(region);

  function deleteRegion(): void {
    offlineRegions.deleteRegion(region.id).catch(showErrorToast);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${region.name}?`,
      message: 'This part of the map will need a connection again.',
      confirmLabel: 'Delete region',
      isDestructive: true,
    });
    if (isConfirmed) deleteRegion();
  }

  return (
    <Card isFlush>
      <ListRow
        icon={icon}
        tone={tone}
        title={region.name}
        subtitle={text}
        subtitleColor={region.state === 'failed' ? 'error' : 'neutral'}
        trailing={
          region.state === 'downloading' ? (
            <IconButton icon="close" color="neutral" label={`Cancel ${region.name}`} onPress={deleteRegion} />
          ) : (
            <IconButton
              icon="trash-outline"
              color="neutral"
              label={`Delete ${region.name}`}
              onPress={() => void confirmDeletion()}
            />
          )
        }
      />
      {region.state === 'downloading' && (
        <View style={styles.footer}>
          <ProgressBar fraction={region.progressFraction} label="Download progress" />
        </View>
      )}
      {region.state === 'failed' && (
        <Button
          label="Retry"
          icon="refresh"
          variant="secondary"
          size="compact"
          onPress={() => offlineRegions.startDownload(region)}
          style={styles.footer}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ footer: { margin: CARD_PADDING, marginTop: 0 } });

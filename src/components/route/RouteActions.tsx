import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OfflineMapRow } from '@/components/offlineMap/OfflineMapRow';
import { ListRow, Pill, RowGroup } from '@/components/ui';
import type { Route } from '@/domain/apiTypes';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useExportGpx } from '@/hooks/useExportGpx';
import { formatCount } from '@/utils/text';

export function RouteActions({ route: { id, line, privacy } }: { route: Route }): ReactNode {
  const navigation = useNavigation();
  const { isPro } = useCurrentUser();
  const { exportGpx, isExporting } = useExportGpx();

  function createEvent(): void {
    const [lat, lon] = line.geometry[0];
    // A hidden start can be the owner's home, so it is not proposed as the meeting point.
    const isStartHidden = privacy?.isStartPublic === false;
    navigation.navigate('EventEditor', isStartHidden ? { routeId: id } : { routeId: id, lat, lon });
  }

  return (
    <RowGroup>
      <ListRow
        icon="calendar-outline"
        title="Create event here"
        subtitle="Drive it with friends or your club"
        onPress={createEvent}
      />
      {line.maneuvers.length > 0 && (
        <ListRow
          icon="list-outline"
          tone="purple"
          title="Directions"
          subtitle={formatCount(line.maneuvers.length, 'step')}
          onPress={() => navigation.navigate('RouteMap', { routeId: id })}
        />
      )}
      <OfflineMapRow name={line.name} geometry={line.geometry} />
      <ListRow
        icon="download-outline"
        tone="warning"
        title="Export GPX"
        titleAccessory={!isPro && <Pill label="Pro" tone="warning" />}
        subtitle={isExporting ? 'Preparing the file…' : 'For your GPS device'}
        onPress={isExporting ? undefined : () => exportGpx({ resource: 'routes', id, name: line.name })}
      />
    </RowGroup>
  );
}

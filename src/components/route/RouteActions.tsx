import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OfflineMapRow } from '@/components/offlineMap/OfflineMapRow';
import { ListRow, Pill, RowGroup } from '@/components/ui';
import type { Route } from '@/domain/apiTypes';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useExportGpx } from '@/hooks/useExportGpx';
import { requestConfirmation } from '@/services/feedback';
import { formatCount } from '@/utils/text';

const meetAtStartConfirmation = {
  title: 'Meet at the start?',
  message: 'Everyone who can see the event will see exactly where this route starts.',
  confirmLabel: 'Meet there',
  cancelLabel: 'Elsewhere',
};

export function RouteActions({ route: { id, line, privacy } }: { route: Route }): ReactNode {
  const navigation = useNavigation();
  const { isPro } = useCurrentUser();
  const { exportGpx, isExporting } = useExportGpx();

  async function createEvent(): Promise<void> {
    const [lat, lon] = line.geometry[0];
    // A hidden start can be the owner's home.
    const isStartHidden = privacy?.isStartPublic === false;
    const shouldMeetAtStart = !isStartHidden || (await requestConfirmation(meetAtStartConfirmation));
    navigation.navigate('EventEditor', shouldMeetAtStart ? { routeId: id, lat, lon } : { routeId: id });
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

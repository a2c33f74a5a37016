import type { ReactNode } from 'react';
import { Button, IconButton, ListRow, RowGroup } from '@/components/ui';
import { toLatLon } from '@/domain/geometry';
import type { NamedLocation } from '@/domain/namedLocation';
import { useLocationAccess } from '@/hooks/location';
import { useLocationSearch } from '@/hooks/useLocationPicker';
import { MAX_VIA_POINT_COUNT, type RouteRequest } from '@/utils/routeRequest';

export interface RouteRequestProps {
  request: RouteRequest;
  hasUserPosition: boolean;
  onChange: (changes: Partial<RouteRequest>) => void;
}

/** The start, the via points and the destination, in driving order. */
export function RequestLocations({ request, hasUserPosition, onChange }: RouteRequestProps): ReactNode {
  const { mode, start, viaPoints, destination } = request;
  const searchLocation = useLocationSearch();
  const { permission } = useLocationAccess();
  const isStartMissing = !start && (permission === 'denied' || permission === 'undetermined');
  const startName = start?.name ?? (hasUserPosition ? 'Your location' : 'Looking for your location…');

  async function chooseLocation(
    pickerTitle: string,
    buildChanges: (location: NamedLocation) => Partial<RouteRequest>,
  ): Promise<void> {
    const location = await searchLocation({ pickerTitle, origin: start ? toLatLon(start) : undefined });
    if (location) onChange(buildChanges(location));
  }

  return (
    <RowGroup>
      <ListRow
        icon={start ? 'flag' : 'navigate'}
        tone="success"
        title={isStartMissing ? 'Choose a start' : startName}
        titleColor={isStartMissing ? 'primary' : 'text'}
        subtitle={mode === 'loop' ? 'Start and finish' : 'Start'}
        trailing={
          start ? (
            <IconButton
              icon="locate"
              color="primary"
              label="Start from your location"
              onPress={() => onChange({ start: null })}
            />
          ) : undefined
        }
        onPress={() => chooseLocation('Start', (location) => ({ start: location }))}
      />
      {viaPoints.map((viaPoint, index) => (
        <ListRow
          key={index}
          icon="git-commit-outline"
          title={viaPoint.name}
          subtitle={`Via point ${index + 1}`}
          trailing={
            <IconButton
              icon="close"
              color="neutral"
              label={`Remove via point ${index + 1}`}
              onPress={() => onChange({ viaPoints: viaPoints.filter((other) => other !== viaPoint) })}
            />
          }
        />
      ))}
      {mode === 'p2p' && (
        <ListRow
          icon="location"
          tone="purple"
          title={destination?.name ?? 'Choose a destination'}
          titleColor={destination ? 'text' : 'primary'}
          subtitle="Finish"
          onPress={() => chooseLocation('Destination', (location) => ({ destination: location }))}
        />
      )}
      {viaPoints.length < MAX_VIA_POINT_COUNT && (
        <Button
          label="Add a via point"
          icon="add"
          variant="text"
          size="compact"
          onPress={() => chooseLocation('Via point', (location) => ({ viaPoints: [...viaPoints, location] }))}
        />
      )}
    </RowGroup>
  );
}

import type { ReactNode } from 'react';
import { QueryView, RowGroup, SkeletonCards, StatusMessage } from '@/components/ui';
import type { GeocodingResult } from '@/domain/apiTypes';
import type { LatLon } from '@/domain/geometry';
import type { NamedLocation } from '@/domain/namedLocation';
import { useIsOnline } from '@/hooks/connectivity';
import { useLocationSearchResults, useRoadCoverage } from '@/hooks/geocoding';
import { useUserPosition } from '@/hooks/location';
import { GeocodingResultRow } from './GeocodingResultRow';

const MAP_HINT = 'You can still find the spot on the map.';

interface LocationSearchResultsProps {
  query: string;
  origin: LatLon | undefined;
  onSelect: (location: NamedLocation) => void;
}

export function LocationSearchResults({ query, origin, onSelect }: LocationSearchResultsProps): ReactNode {
  const userPosition = useUserPosition();
  const isOnline = useIsOnline();
  const hasRoadData = useRoadCoverage() !== null;
  const resultsQuery = useLocationSearchResults(query, origin ?? userPosition);

  function renderResults(results: GeocodingResult[]): ReactNode {
    if (results.length === 0) {
      return (
        <StatusMessage
          icon="search"
          tone="neutral"
          title="No places found"
          message="Check the spelling, or try a town nearby."
        />
      );
    }
    return (
      <RowGroup>
        {results.map((result, index) => (
          <GeocodingResultRow
            key={index}
            result={result}
            userPosition={userPosition}
            onPress={() => onSelect({ name: result.name, lat: result.lat, lon: result.lon })}
          />
        ))}
      </RowGroup>
    );
  }

  if (!isOnline) {
    return (
      <StatusMessage icon="cloud-offline-outline" tone="warning" title="Search needs a connection" message={MAP_HINT} />
    );
  }
  if (!hasRoadData) {
    return <StatusMessage icon="map-outline" tone="neutral" title="Search isn’t available yet" message={MAP_HINT} />;
  }
  if (query === '') {
    return (
      <StatusMessage
        icon="compass-outline"
        title="Where to?"
        message="Find a town, a pass, a viewpoint, a café or a road."
      />
    );
  }
  return (
    <QueryView query={resultsQuery} skeleton={<SkeletonCards thumbnailSize={42} />}>
      {renderResults}
    </QueryView>
  );
}

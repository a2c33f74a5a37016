import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { GeocodingResult, LocationName } from '@/domain/apiTypes';
import type { BoundingBox, LatLon } from '@/domain/geometry';
import { roundPosition } from '@/domain/namedLocation';
import * as geocodingApi from '@/services/api/geocoding';
import { transientQueryOptions } from '@/services/api/queryClient';
import { useServices } from './useServices';

export function useLocationSearchResults(query: string, position: LatLon | null): UseQueryResult<GeocodingResult[]> {
  const { api } = useServices();
  // About 100 m: a coarser origin puts nearby results out of the order of the distances shown.
  const origin = position && roundPosition(position, 3);
  return useQuery({
    ...transientQueryOptions,
    queryKey: ['geocoding', 'search', query, origin],
    queryFn: query === '' ? skipToken : () => geocodingApi.searchLocations(api, query, origin),
    placeholderData: keepPreviousData,
  });
}

export function useReverseGeocoding(position: LatLon | null): UseQueryResult<LocationName> {
  const { api } = useServices();
  const roundedPosition = position && roundPosition(position, 4);
  return useQuery({
    ...transientQueryOptions,
    queryKey: ['geocoding', 'reverse', roundedPosition],
    queryFn: roundedPosition ? () => geocodingApi.getLocationName(api, roundedPosition) : skipToken,
  });
}

/** Undefined while it loads, offline, and where nothing named is near. */
export function useLocationName(position: LatLon | null): string | undefined {
  return useReverseGeocoding(position).data?.name;
}

/** Null if the server has no road data, and undefined until that is known. */
export function useRoadCoverage(): BoundingBox | null | undefined {
  const { api } = useServices();
  return useQuery({ queryKey: ['geocoding', 'coverage'], queryFn: () => geocodingApi.getRoadCoverage(api) }).data;
}

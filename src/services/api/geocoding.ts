import type { GeocodingResult, GeocodingResults, LocationName, RoadCoverage } from '@/domain/apiTypes';
import type { BoundingBox, LatLon } from '@/domain/geometry';
import type { ApiClient } from './client';

export async function searchLocations(
  api: ApiClient,
  query: string,
  origin: LatLon | null,
): Promise<GeocodingResult[]> {
  const params = { query, lat: origin?.[0], lon: origin?.[1] };
  return (await api.get<GeocodingResults>('/geocoding/search', { params })).data.items;
}

export async function getLocationName(api: ApiClient, [lat, lon]: LatLon): Promise<LocationName> {
  return (await api.get<LocationName>('/geocoding/reverse', { params: { lat, lon } })).data;
}

/** Resolves with null if the server has no road data. */
export async function getRoadCoverage(api: ApiClient): Promise<BoundingBox | null> {
  const { bounds } = (await api.get<RoadCoverage>('/road-coverage')).data;
  return bounds ? (bounds as BoundingBox) : null;
}

import type { BoundingBox, LatLon } from '@/domain/geometry';

/** The development server's description of the loaded region. */
export interface Region {
  bounds: BoundingBox;
  attribution: string;
  hasTerrain: boolean;
  /** Settlements on good driving roads, nearest to the first one first. */
  towns: { name: string; lat: number; lon: number }[];
  /** A round trip from the first town. */
  sampleLoop: LatLon[];
}

export async function fetchRegion(apiBaseUrl: string): Promise<Region> {
  const response = await fetch(`${apiBaseUrl}/basemap/region`);
  if (!response.ok) throw new Error(`GET /basemap/region answered ${response.status}`);
  return (await response.json()) as Region;
}

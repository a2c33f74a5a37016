import { calculateBoundingBox, createRuler, type BoundingBox, type LatLon } from './geometry';

export type OfflineRegionFailure = 'notEnoughStorage' | 'sizeLimit' | 'download';

export interface OfflineRegion {
  id: string;
  name: string;
  bbox: BoundingBox;
  /** Downloaded so far. */
  sizeMB: number;
  progressFraction: number;
  state: 'downloading' | 'ready' | 'failed';
  failure?: OfflineRegionFailure;
}

export interface OfflineQuota {
  maxRegionCount: number;
  maxRegionSizeMB: number;
}

/** A rectangle within a map view, in fractions of the view's width and height. */
export interface ViewRectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

// Mapbox downloads zooms 11 to 14 as one pack per zoom 11 tile, of roughly 1 to 4 MB.
const PACK_ZOOM = 11;
const PACK_SIZE_MB = 3;
const STYLE_AND_LOW_ZOOM_SIZE_MB = 20;
const ROUTE_MARGIN_M = 3000;

export function getOfflineQuota(isPro: boolean): OfflineQuota {
  return isPro ? { maxRegionCount: 10, maxRegionSizeMB: 500 } : { maxRegionCount: 1, maxRegionSizeMB: 200 };
}

/** Web Mercator: 0 at the north edge of the world and 1 at the south edge. */
function projectLat(lat: number): number {
  return (1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2;
}

function unprojectLat(y: number): number {
  return (Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * 180) / Math.PI;
}

function countPackTiles(startFraction: number, endFraction: number): number {
  return Math.floor(endFraction * 2 ** PACK_ZOOM) - Math.floor(startFraction * 2 ** PACK_ZOOM) + 1;
}

export function estimateRegionSizeMB([minLon, minLat, maxLon, maxLat]: BoundingBox): number {
  const packCount = countPackTiles(minLon / 360, maxLon / 360) * countPackTiles(projectLat(maxLat), projectLat(minLat));
  return STYLE_AND_LOW_ZOOM_SIZE_MB + packCount * PACK_SIZE_MB;
}

/** Returns the part of a north-up view that rectangle covers. */
export function cropViewBounds([west, south, east, north]: BoundingBox, rectangle: ViewRectangle): BoundingBox {
  const getLon = (fraction: number): number => west + (east - west) * fraction;
  const getLat = (fraction: number): number =>
    unprojectLat(projectLat(north) + (projectLat(south) - projectLat(north)) * fraction);
  return [getLon(rectangle.left), getLat(rectangle.bottom), getLon(rectangle.right), getLat(rectangle.top)];
}

export function calculateRouteRegion(geometry: readonly LatLon[]): BoundingBox {
  return createRuler(geometry[0][0]).bufferBBox(calculateBoundingBox(geometry), ROUTE_MARGIN_M) as BoundingBox;
}

/** Returns a region that contains all of geometry, preferring one that is ready. */
export function findCoveringRegion(
  regions: readonly OfflineRegion[],
  geometry: readonly LatLon[],
): OfflineRegion | undefined {
  const [west, south, east, north] = calculateBoundingBox(geometry);
  const coveringRegions = regions.filter(
    ({ bbox }) => bbox[0] <= west && bbox[1] <= south && bbox[2] >= east && bbox[3] >= north,
  );
  return coveringRegions.find((region) => region.state === 'ready') ?? coveringRegions[0];
}

import { toLonLat, type LatLon } from '@/domain/geometry';
import { fixedColors } from '@/theme';
import type { MapLine, MapUserLocation, MapVehicle } from './mapTypes';

function buildCollection(features: GeoJSON.Feature[]): GeoJSON.FeatureCollection {
  return { type: 'FeatureCollection', features };
}

function buildPoint(position: LatLon, properties: GeoJSON.GeoJsonProperties): GeoJSON.Feature {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: toLonLat(position) } };
}

export function buildLineFeatures(lines: readonly MapLine[], casingColor: string): GeoJSON.FeatureCollection {
  // Mapbox rejects the whole collection if one line has fewer than two points.
  const drawableLines = lines.filter((line) => line.points.length >= 2);
  return buildCollection(
    drawableLines.map(({ id, points, color = fixedColors.routeBlue, width = 5, opacity = 1 }) => ({
      type: 'Feature',
      properties: { id, color, width, opacity, casingColor },
      geometry: { type: 'LineString', coordinates: points.map(toLonLat) },
    })),
  );
}

export function buildVehicleFeatures(vehicles: readonly MapVehicle[]): GeoJSON.FeatureCollection {
  return buildCollection(
    vehicles.map(({ position, isFaded, ringColor = fixedColors.white, ...properties }, index) =>
      buildPoint(position, {
        ...properties,
        ringColor,
        opacity: isFaded ? 0.45 : 1,
        labelOpacity: isFaded ? 0.7 : 1,
        // Of overlapping discs the last is on top, so its initials are placed first.
        placementOrder: -index,
      }),
    ),
  );
}

export function buildUserLocationFeatures(locations: readonly MapUserLocation[]): GeoJSON.FeatureCollection {
  return buildCollection(
    locations.map(({ position, headingDeg }) =>
      buildPoint(position, { hasHeading: typeof headingDeg === 'number', headingDeg: headingDeg ?? 0 }),
    ),
  );
}

import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import simplify from 'simplify-js';
import { calculateBoundingBox, type LatLon } from '@/domain/geometry';
import { fixedColors, radii, useTheme } from '@/theme';

const MARGIN_FRACTION = 0.14;
const TOLERANCE_POINTS = 0.3;

type Line = readonly LatLon[];

type RouteThumbnailProps = { size: number } & (
  | { geometry: Line; segments?: undefined }
  /** Lines that are drawn without a connection, as a drive with pauses is. */
  | { segments: readonly Line[]; geometry?: undefined }
);

/** Fits lines into a square of size, north up. */
function projectLines(lines: readonly Line[], size: number): { x: number; y: number }[][] {
  const drawableLines = lines.filter((line) => line.length > 0);
  if (drawableLines.length === 0) return [];
  const [minLon, minLat, maxLon, maxLat] = calculateBoundingBox(drawableLines.flat());
  const [centerLat, centerLon] = [(minLat + maxLat) / 2, (minLon + maxLon) / 2];
  const lonScale = Math.cos((centerLat * Math.PI) / 180);
  const extentDeg = Math.max(maxLat - minLat, (maxLon - minLon) * lonScale, Number.EPSILON);
  const scale = (size * (1 - 2 * MARGIN_FRACTION)) / extentDeg;
  return drawableLines.map((line) => {
    const points = line.map(([lat, lon]) => ({
      x: size / 2 + (lon - centerLon) * lonScale * scale,
      y: size / 2 - (lat - centerLat) * scale,
    }));
    return simplify(points, TOLERANCE_POINTS);
  });
}

/** The shape of a line, with a dot at its start. */
export function RouteThumbnail({ geometry, segments, size }: RouteThumbnailProps): ReactNode {
  const backgroundColor = useTheme().tones.primary.tint;
  const lines = useMemo(() => projectLines(segments ?? [geometry], size), [geometry, segments, size]);
  const start = lines.at(0)?.[0];
  return (
    <View aria-hidden style={{ width: size, height: size, borderRadius: radii.tile, backgroundColor }}>
      <Svg width={size} height={size}>
        {lines.map((line, index) => (
          <Polyline
            key={index}
            points={line.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
            fill="none"
            stroke={fixedColors.routeBlue}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        {start && <Circle cx={start.x} cy={start.y} r={3.5} fill={fixedColors.routeTeal} stroke={backgroundColor} />}
      </Svg>
    </View>
  );
}

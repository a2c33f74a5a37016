import headingArrowImage from '@assets/map/heading-arrow.png';
import labelBackgroundImage from '@assets/map/label-background.png';
import type { RendererLayer } from '@/services/device/map/mapRenderer';
import { fixedColors } from '@/theme';

export const layerImages = { headingArrow: headingArrowImage, labelBackground: labelBackgroundImage };

// Both Mapbox styles use this font stack, so offline packs contain its glyphs.
const textFont = ['DIN Pro Bold', 'Arial Unicode MS Bold'];

const lineShape = { lineCap: 'round', lineJoin: 'round', lineOpacity: ['get', 'opacity'] } as const;

export const lineLayers: RendererLayer[] = [
  {
    id: 'line-casing',
    type: 'line',
    style: { ...lineShape, lineColor: ['get', 'casingColor'], lineWidth: ['+', ['get', 'width'], 3] },
  },
  { id: 'line', type: 'line', style: { ...lineShape, lineColor: ['get', 'color'], lineWidth: ['get', 'width'] } },
];

export const vehicleLayers: RendererLayer[] = [
  {
    id: 'vehicle-label',
    type: 'symbol',
    style: {
      textField: ['format', ['get', 'title'], {}, '\n', {}, ['get', 'subtitle'], { 'font-scale': 0.88 }],
      textFont,
      textSize: 12,
      textMaxWidth: 20,
      // A label beside its car could be read as that of the next one.
      textVariableAnchor: ['top', 'bottom'],
      textRadialOffset: 2.4,
      textColor: fixedColors.white,
      textOpacity: ['get', 'labelOpacity'],
      iconImage: 'labelBackground',
      iconTextFit: 'both',
      iconTextFitPadding: [4, 9, 5, 9],
      iconOpacity: ['get', 'labelOpacity'],
    },
  },
  {
    id: 'vehicle-disc',
    type: 'circle',
    style: {
      circleRadius: 16,
      circleColor: ['get', 'color'],
      circleOpacity: ['get', 'opacity'],
      circleStrokeWidth: 3,
      circleStrokeColor: ['get', 'ringColor'],
      circleStrokeOpacity: ['get', 'opacity'],
    },
  },
  {
    // As the higher symbol layer it is placed first, so labels avoid the other cars.
    id: 'vehicle-initials',
    type: 'symbol',
    style: {
      textField: ['get', 'initials'],
      textFont,
      textSize: 13,
      textPadding: 0,
      textColor: fixedColors.white,
      textOpacity: ['get', 'labelOpacity'],
      symbolSortKey: ['get', 'placementOrder'],
    },
  },
];

export const userLocationLayers: RendererLayer[] = [
  {
    id: 'user-halo',
    type: 'circle',
    style: {
      circleRadius: ['case', ['get', 'hasHeading'], 29, 21],
      circleColor: fixedColors.routeBlue,
      circleOpacity: 0.25,
    },
  },
  {
    id: 'user-disc',
    type: 'circle',
    style: {
      circleRadius: ['case', ['get', 'hasHeading'], 17, 7],
      circleColor: ['case', ['get', 'hasHeading'], fixedColors.white, fixedColors.routeBlue],
      circleStrokeWidth: 3,
      circleStrokeColor: fixedColors.white,
    },
  },
  {
    id: 'user-arrow',
    type: 'symbol',
    style: {
      iconImage: 'headingArrow',
      iconSize: 1 / 3,
      iconRotate: ['get', 'headingDeg'],
      iconRotationAlignment: 'map',
      iconAllowOverlap: true,
      iconIgnorePlacement: true,
      iconOpacity: ['case', ['get', 'hasHeading'], 1, 0],
    },
  },
];

import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';
import { fontFamilies, themes, type ColorScheme } from '@/theme';
import { fetchRegion, type Region } from '../../region';

const lightPalette = {
  forest: '#D6E7CF',
  water: '#AFD3F2',
  shadow: 'rgba(66, 82, 96, 0.42)',
  highlight: 'rgba(255, 255, 255, 0.6)',
  road: '#FFFFFF',
  majorRoad: '#FFF6DC',
  roadCasing: '#A9B4BF',
  label: '#33415C',
  minorLabel: '#5B6880',
  halo: 'rgba(255, 255, 255, 0.9)',
};

type Palette = typeof lightPalette;

const darkPalette: Palette = {
  forest: '#182B33',
  water: '#153A5E',
  shadow: 'rgba(0, 4, 12, 0.7)',
  highlight: 'rgba(130, 160, 200, 0.2)',
  road: '#44546F',
  majorRoad: '#5F7191',
  roadCasing: '#101827',
  label: '#D5DFEE',
  minorLabel: '#A9B7CA',
  halo: 'rgba(11, 18, 32, 0.9)',
};

let cachedRegion: Region | null = null;

/** Offline, the style has the tiles in the browser's cache, or only land if the region was never fetched. */
export async function loadBasemapStyle(apiBaseUrl: string, scheme: ColorScheme): Promise<StyleSpecification> {
  const land: LayerSpecification = {
    id: 'land',
    type: 'background',
    paint: { 'background-color': themes[scheme].colors.mapLand },
  };
  cachedRegion ??= await fetchRegion(apiBaseUrl).catch(() => null);
  if (!cachedRegion) return { version: 8, sources: {}, layers: [land] };

  // Without a glyphs URL, MapLibre draws text with the page's fonts.
  await document.fonts.load(`16px ${fontFamilies.semiBold}`);
  const { attribution, bounds, hasTerrain } = cachedRegion;
  const palette = scheme === 'dark' ? darkPalette : lightPalette;
  // The query keeps the cached tiles of different regions apart.
  const getTileUrls = (name: string): string[] => [`${apiBaseUrl}/basemap/${name}/{z}/{x}/{y}?region=${bounds.join()}`];
  return {
    version: 8,
    name: attribution,
    sources: {
      basemap: { type: 'vector', maxzoom: 14, tiles: getTileUrls('vector') },
      terrain: { type: 'raster-dem', encoding: 'terrarium', maxzoom: 11, tiles: getTileUrls('terrain') },
    },
    layers: [
      land,
      ...createLandscapeLayers(palette).filter(({ type }) => hasTerrain || type !== 'hillshade'),
      ...createRoadLayers(palette),
      ...createLabelLayers(palette),
    ],
  };
}

function selectSourceLayer(name: string): { id: string; source: string; 'source-layer': string } {
  return { id: `basemap-${name}`, source: 'basemap', 'source-layer': name };
}

function createLandscapeLayers(palette: Palette): LayerSpecification[] {
  return [
    { ...selectSourceLayer('forest'), type: 'fill', paint: { 'fill-color': palette.forest, 'fill-antialias': false } },
    {
      id: 'basemap-hillshade',
      type: 'hillshade',
      source: 'terrain',
      paint: {
        'hillshade-exaggeration': 0.5,
        'hillshade-shadow-color': palette.shadow,
        'hillshade-highlight-color': palette.highlight,
        'hillshade-accent-color': 'transparent',
      },
    },
    { ...selectSourceLayer('water'), type: 'fill', paint: { 'fill-color': palette.water } },
    { ...selectSourceLayer('waterline'), type: 'line', paint: { 'line-color': palette.water, 'line-width': 1.5 } },
  ];
}

function createRoadWidth(casingWidth: number): ExpressionSpecification {
  const selectByKind = (major: number, minor: number, street: number): ExpressionSpecification => [
    '+',
    casingWidth,
    ['match', ['get', 'kind'], 'major', major, 'minor', minor, street],
  ];
  const stops = [8, selectByKind(1, 0.4, 0), 12, selectByKind(2.8, 2, 0.6), 17, selectByKind(16, 13, 8)];
  return ['interpolate', ['exponential', 1.4], ['zoom'], ...stops];
}

function createRoadLayers(palette: Palette): LayerSpecification[] {
  const road = { ...selectSourceLayer('road'), type: 'line', layout: { 'line-cap': 'round' } } as const;
  return [
    {
      ...road,
      id: 'basemap-road-casing',
      paint: { 'line-color': palette.roadCasing, 'line-width': createRoadWidth(1.2) },
    },
    {
      ...road,
      paint: {
        'line-color': ['match', ['get', 'kind'], 'major', palette.majorRoad, palette.road],
        'line-width': createRoadWidth(0),
      },
    },
  ];
}

function createLabelLayers(palette: Palette): LayerSpecification[] {
  const text = { 'text-field': '{name}', 'text-font': [fontFamilies.semiBold] };
  const halo = { 'text-halo-color': palette.halo, 'text-halo-width': 1.4 };
  return [
    {
      ...selectSourceLayer('road'),
      id: 'basemap-road-name',
      type: 'symbol',
      minzoom: 14,
      layout: { ...text, 'symbol-placement': 'line', 'text-size': 10 },
      paint: { ...halo, 'text-color': palette.minorLabel },
    },
    {
      ...selectSourceLayer('place'),
      type: 'symbol',
      layout: {
        ...text,
        'text-size': ['match', ['get', 'kind'], 'town', 13, 'village', 11, 10],
        'text-padding': 14,
        'symbol-sort-key': ['match', ['get', 'kind'], 'town', 0, 'pass', 1, 'village', 2, 3],
      },
      paint: { ...halo, 'text-color': ['match', ['get', 'kind'], 'town', palette.label, palette.minorLabel] },
    },
  ];
}

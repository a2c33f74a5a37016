import { Asset } from 'expo-asset';
import { Map as MapLibreMap, type LayerSpecification, type MapMouseEvent, type StyleSpecification } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import type { MapRendererProps, RendererCamera, RendererLayer } from '@/services/device/map/mapRenderer';
import { fontFamilies } from '@/theme';

const LONG_PRESS_MS = 500;
const HIT_RADIUS = 12;
const PAINT_PROPERTY_PATTERN = /^circle-|-(color|opacity)$|^line-width$/;

function convertLayer({ id, type, style }: RendererLayer, source: string): LayerSpecification {
  // Without a glyphs URL, MapLibre draws text with the page's fonts.
  const browserStyle = 'textFont' in style ? { ...style, textFont: [fontFamilies.semiBold] } : style;
  const properties = Object.entries(browserStyle).map(
    ([name, value]) => [name.replace(/[A-Z]/g, '-$&').toLowerCase(), value] as const,
  );
  const paint = Object.fromEntries(properties.filter(([name]) => PAINT_PROPERTY_PATTERN.test(name)));
  const layout = Object.fromEntries(properties.filter(([name]) => !PAINT_PROPERTY_PATTERN.test(name)));
  return { id, type, source, paint, layout } as LayerSpecification;
}

export function moveCamera(
  map: MapLibreMap,
  { target, bearingDeg, padding, animationMs, isLinear }: RendererCamera,
): void {
  const options = {
    bearing: bearingDeg,
    duration: animationMs,
    ...(isLinear && { easing: (fraction: number) => fraction }),
  };
  if ('center' in target) {
    map.easeTo({ ...options, padding, center: target.center, zoom: target.zoom ?? map.getZoom() });
  } else if (map.getContainer().clientHeight > padding.top + padding.bottom) {
    map
      .resize()
      .setPadding(padding)
      .fitBounds(target.bounds, { ...options, linear: true });
  }
}

export function createMap(
  container: HTMLElement,
  style: StyleSpecification,
  getProps: () => MapRendererProps,
): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style,
    interactive: getProps().isInteractive,
    attributionControl: false,
    dragRotate: false,
    fadeDuration: 0,
  });
  moveCamera(map, { ...getProps().camera, animationMs: 0 });

  function reportViewport(): void {
    const [[west, south], [east, north]] = map.getBounds().toArray();
    if (container.clientHeight > 0)
      getProps().onIdle({ center: map.getCenter().toArray(), bounds: [west, south, east, north], zoom: map.getZoom() });
  }
  map.on('error', ({ error }) => console.error(error.message));
  map.on('style.load', reportViewport);
  let width = container.clientWidth;
  map.on('resize', () => {
    // Unlike a phone, a browser window changes its width. A covered screen has none.
    if (container.clientWidth === 0 || container.clientWidth === width) return;
    width = container.clientWidth;
    moveCamera(map, { ...getProps().camera, animationMs: 0 });
  });
  map.on('moveend', reportViewport);
  map.on('movestart', ({ originalEvent }) => originalEvent && getProps().onGesture());
  addPressHandlers(map, getProps);
  return map;
}

function addPressHandlers(map: MapLibreMap, getProps: () => MapRendererProps): void {
  let pressStartMs = 0;
  map.on('mousedown', ({ originalEvent }) => (pressStartMs = originalEvent.timeStamp));
  map.on('click', ({ point: { x, y }, lngLat, originalEvent }: MapMouseEvent) => {
    if (originalEvent.target !== map.getCanvas()) return;
    const { sources, onPress, onLongPress } = getProps();
    if (originalEvent.timeStamp - pressStartMs >= LONG_PRESS_MS) return onLongPress(lngLat.toArray());
    for (const feature of map.queryRenderedFeatures([
      [x - HIT_RADIUS, y - HIT_RADIUS],
      [x + HIT_RADIUS, y + HIT_RADIUS],
    ])) {
      const onFeaturePress = sources.find(({ id }) => id === feature.source)?.onFeaturePress;
      if (onFeaturePress) return onFeaturePress(String(feature.properties.id));
    }
    onPress(lngLat.toArray());
  });
}

export async function loadImages(images: MapRendererProps['images']): Promise<[string, HTMLImageElement][]> {
  return Promise.all(
    Object.entries(images).map(async ([name, assetId]) => {
      const image = Object.assign(new Image(), { src: Asset.fromModule(assetId).uri });
      await image.decode();
      return [name, image];
    }),
  );
}

export function addSources(map: MapLibreMap, sources: MapRendererProps['sources']): void {
  const firstLabelLayerId = map.getLayersOrder().find((id) => map.getLayer(id)?.type === 'symbol');
  for (const { id, features, layers } of sources) {
    map.addSource(id, { type: 'geojson', data: features });
    for (const layer of layers)
      map.addLayer(convertLayer(layer, id), layer.type === 'line' ? firstLabelLayerId : undefined);
  }
}

import { Marker, type GeoJSONSource, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Typography } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import type { MapRendererProps, RendererMarker, RendererSource } from '@/services/device/map/mapRenderer';
import { useTheme } from '@/theme';
import { loadBasemapStyle } from './basemapStyle';
import { addSources, createMap, loadImages, moveCamera } from './mapLibreMap';

const mountedMaps = new Set<MapLibreMap>();
// Loaded once, so that a map can also open offline.
let imagesPromise: ReturnType<typeof loadImages> | undefined;

export function getVisibleMap(): MapLibreMap | undefined {
  return [...mountedMaps].findLast((map) => map.getContainer().clientHeight > 0);
}

/** Stands in for Mapbox, on the development server's basemap. The style's name is its attribution. */
export function MapLibreRenderer(props: MapRendererProps): ReactNode {
  return <StyledMap key={useTheme().scheme} {...props} />;
}

function StyledMap(props: MapRendererProps): ReactNode {
  const { apiBaseUrl } = useServices().device;
  const { scheme } = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [attribution, setAttribution] = useState<string>();
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    let isMounted = true;
    let newMap: MapLibreMap | undefined;
    imagesPromise ??= loadImages(getProps().images);
    Promise.all([loadBasemapStyle(apiBaseUrl, scheme), imagesPromise])
      .then(async ([style, images]) => {
        if (!isMounted || !containerRef.current) return;
        newMap = createMap(containerRef.current, style, () => getProps());
        await newMap.once('style.load');
        for (const [name, image] of images) newMap.addImage(name, image);
        addSources(newMap, getProps().sources);
        mountedMaps.add(newMap);
        setMap(newMap);
        setAttribution(style.name);
      })
      .catch(() => getProps().onLoadError());
    return () => {
      isMounted = false;
      if (newMap) mountedMaps.delete(newMap);
      newMap?.remove();
    };
  }, [apiBaseUrl, scheme]);

  useEffect(() => {
    if (map) moveCamera(map, props.camera);
  }, [map, props.camera]);

  return (
    <>
      <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />
      <Typography
        variant="caption"
        color="neutral"
        style={{ position: 'absolute', left: 16, bottom: props.bottomInset + 2, fontSize: 9 }}
      >
        {attribution}
      </Typography>
      {map && props.sources.map((source) => <SourceData key={source.id} map={map} {...source} />)}
      {map && props.markers.map((marker) => <PortalMarker key={marker.id} map={map} {...marker} />)}
    </>
  );
}

function SourceData({ map, id, features }: RendererSource & { map: MapLibreMap }): ReactNode {
  useEffect(() => void map.getSource<GeoJSONSource>(id)?.setData(features), [map, id, features]);
  return null;
}

function PortalMarker({
  map,
  coordinate: [lon, lat],
  anchor,
  content,
}: RendererMarker & { map: MapLibreMap }): ReactNode {
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    const marker = new Marker({ element, anchor }).setLngLat([lon, lat]).addTo(map);
    // The content has its own role and label.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    return () => void marker.remove();
  }, [map, element, anchor, lon, lat]);
  return createPortal(content, element);
}

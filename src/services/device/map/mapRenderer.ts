import type { CircleLayerStyle, LineLayerStyle, SymbolLayerStyle } from '@rnmapbox/maps';
import type { ReactElement } from 'react';
import type { BoundingBox, LonLat } from '@/domain/geometry';

export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type RendererLayer = { id: string } & (
  | { type: 'line'; style: LineLayerStyle }
  | { type: 'circle'; style: CircleLayerStyle }
  | { type: 'symbol'; style: SymbolLayerStyle }
);

export interface RendererSource {
  id: string;
  features: GeoJSON.FeatureCollection;
  layers: RendererLayer[];
  /** Receives the `id` property of the pressed feature. */
  onFeaturePress?: (featureId: string) => void;
}

export interface RendererMarker {
  id: string;
  coordinate: LonLat;
  anchor: 'center' | 'bottom';
  content: ReactElement;
}

export interface RendererCamera {
  target: { center: LonLat; zoom?: number } | { bounds: BoundingBox };
  bearingDeg: number;
  padding: MapInsets;
  animationMs: number;
  isLinear: boolean;
}

/** What a map library has to draw. MapCanvas holds all other map logic. */
export interface MapRendererProps {
  /** The camera moves whenever this object changes. */
  camera: RendererCamera;
  /** The same sources in the same order on every render. */
  sources: RendererSource[];
  markers: RendererMarker[];
  /** Asset ids by the names that symbol layers use. */
  images: Record<string, number>;
  /** Height of what covers the bottom of the map. The logo and attribution stay above it. */
  bottomInset: number;
  isInteractive: boolean;
  onPress: (coordinate: LonLat) => void;
  onLongPress: (coordinate: LonLat) => void;
  onGesture: () => void;
  /** bounds covers the whole view, and center is the middle of its padded area. */
  onIdle: (viewport: { center: LonLat; bounds: BoundingBox; zoom: number }) => void;
  onLoadError: () => void;
}

import type { ReactElement } from 'react';
import type { BoundingBox, LatLon } from '@/domain/geometry';
import type { MapInsets } from '@/services/device/map/mapRenderer';

export interface MapLine {
  id: string;
  points: readonly LatLon[];
  color?: string;
  width?: number;
  opacity?: number;
}

/** A React view at a fixed position. A map holds about 100 at most. */
export interface MapMarker {
  id: string;
  position: LatLon;
  anchor?: 'center' | 'bottom';
  content: ReactElement;
}

/** Another driver's car. It is drawn as a map layer, and moves smoothly to each new position. */
export interface MapVehicle {
  id: string;
  position: LatLon;
  color: string;
  initials: string;
  title: string;
  subtitle: string;
  isFaded: boolean;
  /** White by default. */
  ringColor?: string;
}

/** The phone's own position: an arrow when it has a heading, and a dot otherwise. */
export interface MapUserLocation {
  position: LatLon;
  headingDeg?: number | null;
}

/** The camera moves when any of these values changes. */
export type MapCamera = ({ center: LatLon; zoom?: number } | { bounds: BoundingBox }) & {
  bearingDeg?: number;
  /** Added to the map's insets. Bounds have a default on each side. */
  margins?: Partial<MapInsets>;
  /** Moves at constant speed for the time between two fixes. */
  isFollowing?: boolean;
  /** Change it to return to the same target after the user has moved the map. */
  revision?: number;
};

export interface MapViewport {
  center: LatLon;
  bounds: BoundingBox;
  zoom: number;
}

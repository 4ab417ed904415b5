import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  RasterLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { GeoJSON, Position } from 'geojson';
import type { Ref } from 'react';

import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

/** North is always up and pitch is 0. At `zoom` the world is 512 × 2^zoom dp wide. */
export interface MapCamera {
  center: Position;
  zoom: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

type WithoutSource<Layer> = Layer extends unknown ? Omit<Layer, 'source'> : never;

/** MapLibre layer JSON. `id` is unique in the map. */
export type OverlayLayer = WithoutSource<
  | FillLayerSpecification
  | LineLayerSpecification
  | CircleLayerSpecification
  | SymbolLayerSpecification
  | RasterLayerSpecification
>;

/** Only `data` may change. A tile source is read once: give the overlay a new id to change it. */
export type OverlaySource =
  | { type: 'geojson'; data: GeoJSON }
  | { type: 'vector'; tiles: [string]; minzoom: number; maxzoom: number; bounds: Bounds }
  | { type: 'raster'; tiles: [string]; tileSize: number; minzoom: number; maxzoom: number; bounds: Bounds };

export interface OverlayDefinition {
  id: string;
  /** The style layer below which `layers` are inserted. */
  beforeId: string;
  source: OverlaySource;
  layers: readonly OverlayLayer[];
}

export interface MapViewHandle {
  moveCamera(camera: MapCamera, durationMs: number): void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  mapStyle: StyleSpecification;
  overlays: readonly OverlayDefinition[];
  initialCamera: MapCamera;
  maxZoom: number;
  isPanEnabled: boolean;
  /** `token` is sent as a bearer token to URLs that start with `urlPrefix`, and nowhere else. */
  authorization: { urlPrefix: string; token: string | null };
  onPress: (position: Position) => void;
  /** Called for every frame of a movement. */
  onCameraChange: (camera: MapCamera) => void;
}

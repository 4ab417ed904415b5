import type { Bounds } from '../geometry/geometrySchemas.ts';

export type LayerKind = 'basemap' | 'satellite' | 'treeHeight' | 'terrain' | 'orthophoto' | 'flightHeight';

/** A complete tile set. Only the server writes this record. */
export interface MapLayer {
  id: string;
  kind: LayerKind;
  name: string;
  /** Tile URL template relative to the API address: `/tiles/<id>/<dataVersion>/{z}/{x}/{y}`. */
  url: string;
  dataVersion: string;
  /** `vector` tiles are Mapbox Vector Tiles in Protomaps schema 4. Without it, tiles are 256 px images. */
  tileFormat?: 'vector';
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
  attribution: string;
  /** Scan or flight date. */
  acquiredAt: string | null;
  /** Basis of download size estimates. */
  meanTileBytes: number;
  /** Set on a tree height layer that was made from a laser scan. See addTerrainLayers. */
  terrain?: { meanTileBytes: number };
  /** Set on a flight's tree heights: the version of the orthophoto that they were made with. */
  orthophoto?: { id: string; dataVersion: string };
  /** Set on a flight's layers only. */
  propertyId: string | null;
  /** True when an operator imported the layer for all teams. */
  isShared: boolean;
  updatedAt: string;
  serverUpdatedAt: string | null;
  deleted: boolean;
}

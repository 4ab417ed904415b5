import { TILE_SIZE_PX } from '@latvus/domain/geometry/webMercator.ts';
import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import { calculateMedian } from '../math/statistics.ts';
import { convertLocalToWorld } from '../photos/localFrame.ts';
import { calculatePhotoResolutionM, type Scene } from './scene.ts';

/** The top zoom is the first whose pixels are at most this much larger than the photos'. */
const MAX_PIXEL_RATIO = 1.25;
const MIN_ZOOM = 18;
const MAX_ZOOM = 24;
/** Bounds the GeoTIFF's tile index when a few photos are spread over kilometres. */
const MAX_EXTENT_TILE_COUNT = 2 ** 22;
/** Large photos get large blocks, which makes a few blocks for each photo at any size. */
const LARGE_PHOTO_PIXEL_COUNT = 6e6;

/** A square of `sizeTiles` tiles a side whose top left tile is (x, y). Its scene has only the views that reach it. */
export interface Block {
  scene: Scene;
  zoom: number;
  x: number;
  y: number;
  sizeTiles: number;
}

export interface MosaicPlan {
  zoom: number;
  /** Encloses the mosaic, in tile units at `zoom`. */
  tileBounds: Bounds;
  /** The coarser of the photos' and the tiles' ground resolution. */
  resolutionM: number;
  blocks: Block[];
}

function calculateTileBounds({ frame, extent }: Scene, bounds: Bounds, zoom: number): Bounds {
  const [left, top] = convertLocalToWorld(frame, [Math.max(bounds[0], extent[0]), Math.max(bounds[1], extent[1])]);
  const [right, bottom] = convertLocalToWorld(frame, [Math.min(bounds[2], extent[2]), Math.min(bounds[3], extent[3])]);
  const scale = 2 ** zoom;
  return [Math.floor(left * scale), Math.floor(top * scale), Math.ceil(right * scale), Math.ceil(bottom * scale)];
}

/** Chooses the top zoom and divides the ground that the photos show into blocks. */
export function planMosaic(scene: Scene): MosaicPlan {
  const { frame, views, extent, flightHeightM } = scene;
  const worldWidthM = frame.metresPerWorldUnit[0];
  const photoResolutionM = calculateMedian(views.map((view) => calculatePhotoResolutionM(view, flightHeightM)));
  const photoZoom = Math.ceil(Math.log2(worldWidthM / (TILE_SIZE_PX * MAX_PIXEL_RATIO * photoResolutionM)));
  const minTileSizeM = Math.sqrt(((extent[2] - extent[0]) * (extent[3] - extent[1])) / MAX_EXTENT_TILE_COUNT);
  const zoom = Math.min(Math.max(photoZoom, MIN_ZOOM), MAX_ZOOM, Math.floor(Math.log2(worldWidthM / minTileSizeM)));
  const tileBounds = calculateTileBounds(scene, extent, zoom);

  const pixelCount = calculateMedian(views.map(({ photo }) => photo.widthPx * photo.heightPx));
  const sizeTiles = pixelCount > LARGE_PHOTO_PIXEL_COUNT ? 8 : 4;
  const blocks = new Map<string, Block>();
  for (const view of views) {
    const [left, top, right, bottom] = calculateTileBounds(scene, view.footprint, zoom);
    for (let y = top - (top % sizeTiles); y < bottom; y += sizeTiles) {
      for (let x = left - (left % sizeTiles); x < right; x += sizeTiles) {
        const block: Block = blocks.get(`${x}/${y}`) ?? { scene: { ...scene, views: [] }, zoom, x, y, sizeTiles };
        blocks.set(`${x}/${y}`, block);
        block.scene.views.push(view);
      }
    }
  }
  const resolutionM = Math.max(photoResolutionM, worldWidthM / (TILE_SIZE_PX * 2 ** zoom));
  // The slowest blocks come first, so that the threads finish together.
  const sortedBlocks = [...blocks.values()].sort(
    (first, second) => second.scene.views.length - first.scene.views.length,
  );
  return { zoom, tileBounds, resolutionM, blocks: sortedBlocks };
}

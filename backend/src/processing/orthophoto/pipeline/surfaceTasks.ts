import { LRUCache } from 'lru-cache';

import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import { getGridBounds, type Grid } from '../math/grid.ts';
import type { GridWindow } from '../math/gridWindow.ts';
import type { View } from '../mosaic/scene.ts';
import type { Photo } from '../photos/photoMetadata.ts';
import { matchStereoPair } from '../stereo/matchStereoPair.ts';
import type { StereoImage } from '../stereo/stereoImage.ts';
import { combineSurfaces, type SurfaceCombination } from '../denseSurface/combineSurfaces.ts';
import { type DenseSurface, fillDenseSurface } from '../denseSurface/denseSurface.ts';
import { readCacheEntry, writeCacheEntry } from './stageCache.ts';

/** Each takes about 1 MB, and a window of a survey with 90% overlap needs over 200. */
const MAX_CACHED_IMAGE_COUNT = 80;

interface PatchInput {
  cacheDirectory: string;
  views: View[];
  spacingM: number;
}

/** Returns the bounds of the cached patch, or null when `views` do not overlap. */
export function cachePatch({ cacheDirectory, views, spacingM }: PatchInput): Bounds | null {
  const photos = views.map(({ photo }) => photo);
  const images = photos.map((photo) => readCacheEntry(cacheDirectory, 'stereoImage', [photo]));
  const patch = matchStereoPair(views, images, spacingM);
  if (patch) writeCacheEntry(cacheDirectory, 'patch', photos, patch);
  return patch && getGridBounds(patch);
}

interface FusionInput {
  cacheDirectory: string;
  photoPairs: Photo[][];
  dense: DenseSurface;
  window: GridWindow;
}

export function fuseSurfaceWindow({ cacheDirectory, photoPairs, dense, window }: FusionInput): void {
  function* readPatches(): Generator<Grid> {
    for (const photos of photoPairs) yield readCacheEntry(cacheDirectory, 'patch', photos);
  }
  fillDenseSurface(dense, window, readPatches());
}

interface CombinationInput {
  cacheDirectory: string;
  combination: SurfaceCombination;
  window: GridWindow;
}

export function combineSurfaceWindow({ cacheDirectory, combination, window }: CombinationInput): void {
  const images = new LRUCache<Photo, StereoImage>({
    max: MAX_CACHED_IMAGE_COUNT,
    memoMethod: (photo) => readCacheEntry(cacheDirectory, 'stereoImage', [photo]),
  });
  combineSurfaces(combination, window, ({ photo }) => images.memo(photo));
}

import sharp from 'sharp';

import { disableUltraHdrLoader } from '../../../platform/disableUltraHdrLoader.ts';
import { extractFeatures, FEATURE_IMAGE_SIDE_PX } from '../features/extractFeatures.ts';
import { convertToGray } from '../features/grayImage.ts';
import { matchPair } from '../matching/matchPair.ts';
import { shareGrid } from '../math/grid.ts';
import type { Scene, View } from '../mosaic/scene.ts';
import { createStereoImage, STEREO_IMAGE_SIDE_PX } from '../stereo/stereoImage.ts';
import { THUMBNAIL_SIDE_PX } from '../mosaic/colorSamples.ts';
import { compensateExposure } from '../mosaic/exposure.ts';
import { decodeCheckedPhoto } from '../photos/decodeCheckedPhoto.ts';
import { limitSize, resizeImage } from '../photos/decodePhoto.ts';
import type { Photo } from '../photos/photoMetadata.ts';
import type { Survey } from '../photos/survey.ts';
import { type Reconstruction, reconstructScene } from './reconstructScene.ts';
import { readCacheEntry, writeCacheEntry } from './stageCache.ts';

export { downsampleTileTree } from '../../raster/tiles/downsampleTileTree.ts';
export { createFragments } from '../mosaic/createFragments.ts';
export { warpFragments } from '../mosaic/warpFragments.ts';
export { writeBlockTiles } from '../mosaic/writeBlockTiles.ts';
export { prepareSurfaceCombination } from '../denseSurface/combineSurfaces.ts';
export { cachePatch, combineSurfaceWindow, fuseSurfaceWindow } from './surfaceTasks.ts';
export { writeSurfaceFile } from './writeSurfaceFile.ts';

// libvips would keep decoded photos and their files open for reuse, which never happens here.
sharp.cache(false);
disableUltraHdrLoader();

/** An empty task, for which the pool starts a thread. */
export function startThread(): void {}

export async function cacheFeatures({
  cacheDirectory,
  photo,
}: {
  cacheDirectory: string;
  photo: Photo;
}): Promise<void> {
  const { image, isDamaged } = await decodeCheckedPhoto(photo.filePath, limitSize(photo, FEATURE_IMAGE_SIDE_PX));
  if (isDamaged) writeCacheEntry(cacheDirectory, 'damage', [photo], true);
  const stereoImage = await resizeImage(image, limitSize(image, STEREO_IMAGE_SIDE_PX));
  const thumbnail = await resizeImage(stereoImage, limitSize(image, THUMBNAIL_SIDE_PX));
  const features = extractFeatures(convertToGray(image));
  writeCacheEntry(cacheDirectory, 'summary', [photo], { points: features.points, thumbnail });
  writeCacheEntry(cacheDirectory, 'features', [photo], features);
  // This entry comes last, because it marks the photo as cached.
  writeCacheEntry(cacheDirectory, 'stereoImage', [photo], createStereoImage(stereoImage));
}

interface MatchingInput {
  cacheDirectory: string;
  photo: Photo;
  neighbours: Photo[];
}

export function cacheMatches({ cacheDirectory, photo, neighbours }: MatchingInput): void {
  const features = readCacheEntry(cacheDirectory, 'features', [photo]);
  for (const neighbour of neighbours) {
    const matches = matchPair(features, readCacheEntry(cacheDirectory, 'features', [neighbour]));
    writeCacheEntry(cacheDirectory, 'matches', [photo, neighbour], matches);
  }
}

interface ReconstructionInput {
  cacheDirectory: string;
  survey: Survey;
  pairs: [number, number][];
  plannedAltitudeM: number;
  followsTerrain: boolean;
}

export function reconstructSurvey({
  cacheDirectory,
  survey,
  pairs,
  plannedAltitudeM,
  followsTerrain,
}: ReconstructionInput): Reconstruction {
  const { photos } = survey;
  const matchedPairs = pairs.flatMap(([firstIndex, secondIndex]) => {
    const matches = readCacheEntry(cacheDirectory, 'matches', [photos[firstIndex], photos[secondIndex]]);
    return matches ? { ...matches, firstIndex, secondIndex } : [];
  });
  const featurePoints = photos.map((photo) => readCacheEntry(cacheDirectory, 'summary', [photo]).points);
  const reconstruction = reconstructScene(survey, featurePoints, matchedPairs, plannedAltitudeM, followsTerrain);
  const { scene } = reconstruction;
  scene.surface = shareGrid(scene.surface);
  return reconstruction;
}

/** Returns the scene's views with their exposure gains. */
export function equalizeExposure({ cacheDirectory, scene }: { cacheDirectory: string; scene: Scene }): View[] {
  const thumbnails = scene.views.map(({ photo }) => readCacheEntry(cacheDirectory, 'summary', [photo]).thumbnail);
  return compensateExposure(scene, thumbnails);
}

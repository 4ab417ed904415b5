import sharp from 'sharp';

import { extractFeatures, FEATURE_IMAGE_SIDE_PX } from '../features/extractFeatures.ts';
import { matchPair } from '../matching/matchPair.ts';
import { THUMBNAIL_SIDE_PX } from '../mosaic/colorSamples.ts';
import { compensateExposure } from '../mosaic/exposure.ts';
import { decodePhoto, limitSize, resizeImage } from '../photos/decodePhoto.ts';
import type { Photo } from '../photos/photoMetadata.ts';
import type { Survey } from '../photos/survey.ts';
import { type Reconstruction, reconstructScene } from './reconstructScene.ts';
import { readCacheEntry, writeCacheEntry } from './stageCache.ts';

export { downsampleTileTree } from '../../raster/tiles/downsampleTileTree.ts';
export { writeBlockTiles } from '../mosaic/writeBlockTiles.ts';

// libvips would keep decoded photos and their files open for reuse, which never happens here.
sharp.cache(false);

export async function cacheFeatures({
  cacheDirectory,
  photo,
}: {
  cacheDirectory: string;
  photo: Photo;
}): Promise<void> {
  const image = await decodePhoto(photo.filePath, limitSize(photo, FEATURE_IMAGE_SIDE_PX));
  const thumbnail = await resizeImage(image, limitSize(image, THUMBNAIL_SIDE_PX));
  const features = extractFeatures(image);
  writeCacheEntry(cacheDirectory, 'summary', [photo], { points: features.points, thumbnail });
  writeCacheEntry(cacheDirectory, 'features', [photo], features);
}

export function cacheMatches({ cacheDirectory, pair }: { cacheDirectory: string; pair: Photo[] }): void {
  const [first, second] = pair.map((photo) => readCacheEntry(cacheDirectory, 'features', [photo]));
  writeCacheEntry(cacheDirectory, 'matches', pair, matchPair(first, second));
}

interface ReconstructionInput {
  cacheDirectory: string;
  survey: Survey;
  pairs: [number, number][];
  plannedAltitudeM: number;
}

export function reconstructSurvey({
  cacheDirectory,
  survey,
  pairs,
  plannedAltitudeM,
}: ReconstructionInput): Reconstruction {
  const { photos } = survey;
  const matchedPairs = pairs.flatMap(([firstIndex, secondIndex]) => {
    const matches = readCacheEntry(cacheDirectory, 'matches', [photos[firstIndex], photos[secondIndex]]);
    return matches ? { ...matches, firstIndex, secondIndex } : [];
  });
  const featurePoints = photos.map((photo) => readCacheEntry(cacheDirectory, 'summary', [photo]).points);
  const reconstruction = reconstructScene(survey, featurePoints, matchedPairs, plannedAltitudeM);
  const { scene } = reconstruction;
  if (!reconstruction.failure) {
    const thumbnails = scene.views.map(({ photo }) => readCacheEntry(cacheDirectory, 'summary', [photo]).thumbnail);
    scene.views = compensateExposure(scene, thumbnails);
  }

  // Every block's task receives the surface, which shared memory saves from being copied each time.
  const sharedValues = new Float32Array(new SharedArrayBuffer(scene.surface.values.byteLength));
  sharedValues.set(scene.surface.values);
  scene.surface.values = sharedValues;
  return reconstruction;
}

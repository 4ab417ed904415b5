import { mkdir, readdir } from 'node:fs/promises';

import { buildKernels } from '../kernels/buildKernels.ts';
import { selectPairs } from '../matching/selectPairs.ts';
import type { Survey } from '../photos/survey.ts';
import { getOrthophotoPool, type PipelineContext, runStage } from './pipelineContext.ts';
import { getCacheFileName } from './stageCache.ts';

/**
 * Caches the features and matches that `survey` still lacks, and returns its photo pairs. It also runs on the part of
 * a survey that has been uploaded so far, which leaves little to do after the last photo.
 */
export async function matchSurvey(
  context: PipelineContext,
  { photos, positions }: Survey,
): Promise<[number, number][]> {
  if (photos.length === 0) return [];
  const { cacheDirectory } = context;
  const pool = getOrthophotoPool();
  await buildKernels();
  await mkdir(cacheDirectory, { recursive: true });
  const cachedNames = new Set(await readdir(cacheDirectory));

  const newPhotos = photos.filter((photo) => !cachedNames.has(getCacheFileName('gray', [photo])));
  await runStage(context, [0, 30], newPhotos, (photo) => pool.runTask('cacheFeatures', { cacheDirectory, photo }));

  const pairs = selectPairs(positions);
  const newPairs = pairs
    .map((indices) => indices.map((index) => photos[index]))
    .filter((pair) => !cachedNames.has(getCacheFileName('matches', pair)));
  await runStage(context, [30, 50], newPairs, (pair) => pool.runTask('cacheMatches', { cacheDirectory, pair }));
  return pairs;
}

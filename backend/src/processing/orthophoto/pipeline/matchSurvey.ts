import { mkdir, readdir } from 'node:fs/promises';

import { buildKernels } from '../kernels/buildKernels.ts';
import { selectPairs } from '../matching/selectPairs.ts';
import type { Photo } from '../photos/photoMetadata.ts';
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

  const extractions = new Map<Photo, Promise<void>>();
  const extractionTasks = photos
    .filter((photo) => !cachedNames.has(getCacheFileName('stereoImage', [photo])))
    .map((photo) => () => {
      const extraction = pool.runTask('cacheFeatures', { cacheDirectory, photo });
      extractions.set(photo, extraction);
      return extraction;
    });

  const pairs = selectPairs(positions);
  const groups = photos.map((photo) => ({ photo, neighbours: [] as Photo[] }));
  for (const [firstIndex, secondIndex] of pairs) {
    const isCached = cachedNames.has(getCacheFileName('matches', [photos[firstIndex], photos[secondIndex]]));
    if (!isCached) groups[firstIndex].neighbours.push(photos[secondIndex]);
  }
  const matchingTasks = groups
    .filter(({ neighbours }) => neighbours.length > 0)
    .map((group) => async () => {
      // The tasks start in order, so every extraction has started, and only the last few are still running.
      for (const photo of [group.photo, ...group.neighbours]) await extractions.get(photo);
      await pool.runTask('cacheMatches', { cacheDirectory, ...group });
    });

  await runStage(context, [0, 50], [...extractionTasks, ...matchingTasks], (runTask) => runTask());
  return pairs;
}

/**
 * Matches `survey`, and returns it without its damaged photos. If at least half seem damaged, all are kept: the likelier
 * cause is then a camera that deviates from the standard.
 */
export async function matchIntactPhotos(
  context: PipelineContext,
  survey: Survey,
): Promise<{ survey: Survey; pairs: [number, number][] }> {
  const pairs = await matchSurvey(context, survey);
  const cachedNames = new Set(await readdir(context.cacheDirectory));
  const isIntact = survey.photos.map((photo) => !cachedNames.has(getCacheFileName('damage', [photo])));
  const photos = survey.photos.filter((_, index) => isIntact[index]);
  if (photos.length === isIntact.length || photos.length <= isIntact.length / 2) return { survey, pairs };
  const intactSurvey = { ...survey, photos, positions: survey.positions.filter((_, index) => isIntact[index]) };
  return { survey: intactSurvey, pairs: await matchSurvey(context, intactSurvey) };
}

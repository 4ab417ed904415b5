import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { ProcessingReport } from '@latvus/domain/records/processingReport.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';

import type { TileSet } from '../../raster/tiles/tileSet.ts';
import { planMosaic } from '../mosaic/planMosaic.ts';
import type { Photo } from '../photos/photoMetadata.ts';
import { countPhotosBySite, createSurvey } from '../photos/survey.ts';
import { createReport } from './createReport.ts';
import { SURFACE_FILE_NAME } from '../outputFiles.ts';
import { measureDenseSurface } from './measureDenseSurface.ts';
import { matchIntactPhotos } from './matchSurvey.ts';
import { getOrthophotoPool, type PipelineContext } from './pipelineContext.ts';
import { renderMosaic } from './renderMosaic.ts';

interface OrthophotoRequest {
  photos: Photo[];
  /** Scales an approximate mosaic when neither the matches nor the tags give the flight height. */
  plannedAltitudeM: number;
  followsTerrain?: boolean;
  outputDirectory: string;
}

export interface Orthophoto {
  tileSet: TileSet;
  report: ProcessingReport;
  /** Camera clock of the last photo. */
  takenAt: string | null;
}

/** Runs the whole pipeline. Throws a RuleError when the photos are not of one site. */
export async function createOrthophoto(
  context: PipelineContext,
  { photos, plannedAltitudeM, followsTerrain = false, outputDirectory }: OrthophotoRequest,
): Promise<Orthophoto> {
  const [mainCount, ...otherCounts] = countPhotosBySite(photos);
  if (otherCounts.length > 0) {
    const parameters = { mainCount, otherCount: photos.length - mainCount };
    throw new RuleError('separateSites', createMessage('flightRules:separateSites', parameters));
  }
  const survey = createSurvey(photos);
  if (survey.photos.length <= photos.length / 2) {
    throw new RuleError('scatteredPhotos', createMessage('flightRules:scatteredPositions'));
  }
  const matching = await matchIntactPhotos(context, survey);
  const input = { cacheDirectory: context.cacheDirectory, ...matching, plannedAltitudeM, followsTerrain };
  const reconstruction = await getOrthophotoPool().runTask('reconstructSurvey', input, context.signal);
  await context.reportProgress?.(55);

  await mkdir(outputDirectory, { recursive: true });
  let { scene } = reconstruction;
  if (reconstruction.gpsResidualM !== null) {
    const combination = await measureDenseSurface(context, scene);
    const filePath = join(outputDirectory, SURFACE_FILE_NAME);
    // Each of these tasks occupies one thread.
    const [views] = await Promise.all([
      getOrthophotoPool().runTask('equalizeExposure', { cacheDirectory: context.cacheDirectory, scene }),
      getOrthophotoPool().runTask('writeSurfaceFile', {
        filePath,
        surface: combination.measuredSurface,
        frame: scene.frame,
      }),
    ]);
    scene = { ...combination.scene, views };
  }
  const plan = planMosaic(scene);
  return {
    tileSet: await renderMosaic(context, scene, plan, outputDirectory),
    report: createReport(reconstruction, photos.length, plan.resolutionM),
    takenAt: survey.photos[survey.photos.length - 1].takenAt,
  };
}

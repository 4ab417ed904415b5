import type { ProcessingReport } from '@latvus/domain/records/processingReport.ts';

import type { AlignmentFailure } from '../reconstruction/qualityGate.ts';
import type { Reconstruction } from './reconstructScene.ts';

const QUALITY_MESSAGES: Record<AlignmentFailure, string> = {
  tooFewMatches:
    'Too few photos share recognisable detail, which is common over closed canopy, water and snow. ' +
    'Fly again at 110–120 m in calm weather, with the camera straight down and 85% front and 75% side overlap.',
  inconsistentGeometry:
    'The photos overlap but do not fit together. Fast flight, camera shake and swaying trees cause this. ' +
    'Fly again more slowly, at 110–120 m and in calm weather.',
  inconsistentGps:
    'The photos’ GPS positions do not agree with what the photos show. ' +
    'Wait for a good satellite fix before take-off, point the camera straight down, and import the original files.',
};

export function createReport(
  reconstruction: Reconstruction,
  photoCount: number,
  resolutionM: number,
): ProcessingReport {
  const figures = {
    photoCount,
    usedPhotoCount: reconstruction.scene.views.length,
    resolutionM: Number(resolutionM.toPrecision(3)),
  };
  return reconstruction.failure
    ? {
        ...figures,
        quality: 'approximate',
        gpsResidualM: null,
        qualityMessage: QUALITY_MESSAGES[reconstruction.failure],
      }
    : {
        ...figures,
        quality: 'aligned',
        gpsResidualM: Number(reconstruction.gpsResidualM.toFixed(2)),
        qualityMessage: null,
      };
}

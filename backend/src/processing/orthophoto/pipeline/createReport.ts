import type { ProcessingReport } from '@latvus/domain/records/processingReport.ts';
import { createMessage, translateMessage } from '@latvus/domain/i18n/messages.ts';

import type { Reconstruction } from './reconstructScene.ts';

export function createReport(
  { scene, failure, gpsResidualM }: Reconstruction,
  photoCount: number,
  resolutionM: number,
): ProcessingReport {
  const statistics = {
    photoCount,
    usedPhotoCount: scene.views.length,
    resolutionM: Number(resolutionM.toPrecision(3)),
    hasSurface: gpsResidualM !== null,
    gpsResidualM: gpsResidualM && Number(gpsResidualM.toFixed(2)),
  };
  if (!failure) return { ...statistics, quality: 'aligned', qualityMessage: null };
  const cause = failure === 'inconsistentGps' && gpsResidualM !== null ? 'inaccurateGps' : failure;
  const qualityDetail = createMessage(`flightRules:quality.${cause}`);
  return { ...statistics, quality: 'approximate', qualityMessage: translateMessage(qualityDetail), qualityDetail };
}

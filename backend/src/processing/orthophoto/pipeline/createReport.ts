import type { ProcessingReport } from '@latvus/domain/records/processingReport.ts';
import { createMessage, translateMessage } from '@latvus/domain/i18n/messages.ts';

import type { Reconstruction } from './reconstructScene.ts';

export function createReport(
  reconstruction: Reconstruction,
  photoCount: number,
  resolutionM: number,
): ProcessingReport {
  const statistics = {
    photoCount,
    usedPhotoCount: reconstruction.scene.views.length,
    resolutionM: Number(resolutionM.toPrecision(3)),
  };
  if (!reconstruction.failure) {
    const gpsResidualM = Number(reconstruction.gpsResidualM.toFixed(2));
    return { ...statistics, quality: 'aligned', gpsResidualM, qualityMessage: null };
  }
  const qualityDetail = createMessage(`flightRules:quality.${reconstruction.failure}`);
  const qualityMessage = translateMessage(qualityDetail);
  return { ...statistics, quality: 'approximate', gpsResidualM: null, qualityMessage, qualityDetail };
}

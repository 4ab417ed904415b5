import { getResultQuality } from '../flights/resultQuality.ts';
import type { FlightMission } from '../records/flightMission.ts';
import { createMessage, translateMessage } from '../i18n/messages.ts';

/** An approximate layer has a fixed name, so that no flight name can make it look like an orthophoto. */
export function getMissionLayerName({ name, processingReport }: FlightMission): string {
  const quality = processingReport ? getResultQuality(processingReport) : 'approximate';
  const variant = quality !== 'aligned' ? quality : name ? 'named' : 'unnamed';
  return translateMessage(createMessage(`flightRules:layerName.${variant}`, { name }));
}

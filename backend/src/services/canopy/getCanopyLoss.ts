import type { Feature } from 'geojson';

import { createMessage, translateMessage } from '@latvus/domain/i18n/messages.ts';

import { HttpError } from '../../platform/HttpError.ts';
import { enqueueCanopyUpdate, type PropertyKey } from '../layers/canopyJob.ts';
import type { ServerContext } from '../serverContext.ts';
import { loadCanopyInputs } from './canopyInputs.ts';

interface CanopyLossResponse {
  state: 'processing' | 'ready';
  features: Feature[];
  message: string | null;
}

export async function getCanopyLoss(context: ServerContext, key: PropertyKey): Promise<CanopyLossResponse> {
  const { records } = context.repositories;
  const property = await records.findById(key.teamId, 'property', key.propertyId);
  if (!property || property.deleted) throw new HttpError(404, 'notFound', createMessage('layerRules:propertyNotFound'));
  const { inputHash, openSuggestions } = await loadCanopyInputs(context, key.teamId, property);
  if (inputHash !== (property.canopyInputHash ?? null)) {
    await enqueueCanopyUpdate(context.jobQueue, key);
    return { state: 'processing', features: [], message: null };
  }
  return {
    state: 'ready',
    features: openSuggestions.map(({ id, geometry, areaM2, earlierAt, laterAt }) => ({
      type: 'Feature',
      id,
      geometry,
      properties: { areaM2, earlierAt, laterAt },
    })),
    message: property.hasUnregisteredHeights ? translateMessage(createMessage('layerRules:canopyNotRegistered')) : null,
  };
}

import { dirname } from 'node:path';

import { createSerialQueue } from '@latvus/domain/utils/createSerialQueue.ts';
import { createMessage, translateMessage } from '@latvus/domain/i18n/messages.ts';

import { removeDirectory } from '../../platform/dataDirectories.ts';
import type { LayerRecord } from '../../repositories/layerRepository.ts';
import type { ServerContext } from '../serverContext.ts';
import { runTeamTransaction } from '../teamTransaction.ts';
import { buildLayerVersion } from './buildLayerVersion.ts';
import { isLayerFileError } from '../../processing/raster/layerFileError.ts';
import { createLayerVersion, removeLayerFiles, removeOtherVersions } from './layerFiles.ts';
import { saveLayerRecord } from './publishLayer.ts';
import { createLayerNotFoundError, getUploadPath, type LayerImportRequest } from './teamLayers.ts';
import type { TilingControl } from '../../processing/raster/tiles/tileSet.ts';

/** Stores each new percentage, and aborts the import once its layer has been removed. */
function createImportControl(
  { repositories: { layers }, logger }: ServerContext,
  request: LayerImportRequest,
  shutdownSignal: AbortSignal,
): TilingControl {
  const removal = new AbortController();
  let savedPct = 0;
  async function saveProgress(): Promise<void> {
    await layers.updateImport(request, { progressPct: savedPct });
    if (!(await layers.findImport(request.teamId, request.layerId))) removal.abort();
  }
  const enqueueSave = createSerialQueue();
  return {
    signal: AbortSignal.any([shutdownSignal, removal.signal]),
    onProgress(fraction) {
      const progressPct = Math.min(99, Math.floor(100 * fraction));
      if (progressPct <= savedPct) return;
      savedPct = progressPct;
      enqueueSave(saveProgress).catch((error) => logger.warn(error, 'saving progressPct failed'));
    },
  };
}

function publishImport(context: ServerContext, request: LayerImportRequest, layer: LayerRecord): Promise<void> {
  return runTeamTransaction(context, request.teamId, async (transaction) => {
    const { layers } = transaction.repositories;
    if (!(await layers.findImport(request.teamId, request.layerId))) throw createLayerNotFoundError();
    await saveLayerRecord(transaction, layer);
    await layers.updateImport(request, { state: 'ready', progressPct: 100 });
  });
}

function removeUpload({ settings }: ServerContext, { uploadId }: LayerImportRequest): Promise<void> {
  return removeDirectory(dirname(getUploadPath(settings.dataDirectory, uploadId)));
}

export async function failLayerImport(
  context: ServerContext,
  request: LayerImportRequest,
  error: unknown,
): Promise<void> {
  const errorDetail = isLayerFileError(error) ? error.cause.layerFileDetail : createMessage('layerRules:serverFailure');
  const errorMessage = translateMessage(errorDetail);
  await context.repositories.layers.updateImport(request, { state: 'failed', errorMessage, errorDetail });
  await removeUpload(context, request);
}

/** Builds and publishes an uploaded layer. Throws only errors that another attempt may overcome. */
export async function importTeamLayer(
  context: ServerContext,
  request: LayerImportRequest,
  signal: AbortSignal,
): Promise<void> {
  const { teamId, layerId, uploadId, fields } = request;
  const { dataDirectory } = context.settings;
  const { layers } = context.repositories;
  if ((await layers.findImport(teamId, layerId))?.state === 'processing') {
    try {
      const version = createLayerVersion(dataDirectory, teamId, layerId);
      const source = { path: getUploadPath(dataDirectory, uploadId), fields };
      const layer = await buildLayerVersion(version, source, createImportControl(context, request, signal));
      await publishImport(context, request, layer);
      await removeOtherVersions(version);
    } catch (error) {
      if (isLayerFileError(error)) return failLayerImport(context, request, error);
      if (await layers.findImport(teamId, layerId)) throw error;
      await removeLayerFiles(dataDirectory, request);
    }
  }
  return removeUpload(context, request);
}

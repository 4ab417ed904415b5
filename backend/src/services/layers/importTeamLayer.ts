import { dirname } from 'node:path';
import type { Position } from 'geojson';

import { createSerialQueue } from '@latvus/domain/utils/createSerialQueue.ts';
import { createMessage, translateMessage } from '@latvus/domain/i18n/messages.ts';
import type { LayerQuestion } from '@latvus/domain/layers/layerQuestions.ts';
import { WORLD_BOUNDS } from '@latvus/domain/geometry/bounds.ts';

import { removeDirectory } from '../../platform/dataDirectories.ts';
import { measureImmutableDirectory } from '../../platform/diskUsage.ts';
import type { LayerRecord } from '../../repositories/layerRepository.ts';
import type { ServerContext } from '../serverContext.ts';
import { runTeamTransaction } from '../teamTransaction.ts';
import { buildLayerVersion } from './buildLayerVersion.ts';
import { createLayerFileError, isLayerFileError } from '../../processing/raster/layerFileError.ts';
import {
  createLayerVersion,
  type LayerVersion,
  removeLayerFiles,
  removeLayerVersion,
  removeOtherVersions,
} from './layerFiles.ts';
import { saveLayerRecord } from './publishLayer.ts';
import { keepReplacedScan } from './replacedScans.ts';
import { createLayerNotFoundError, getPartPath, getUploadPath, type LayerImportRequest } from './teamLayers.ts';
import { isWithinQuota } from './teamQuota.ts';
import type { TilingControl } from '../../processing/raster/tiles/tileSet.ts';
import { runInspection } from '../../processing/raster/geoTiff/runInspection.ts';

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

/** Removes `version` and throws unless it fits. A layer can be many times larger than its compressed upload. */
async function enforceQuota(context: ServerContext, teamId: string, version: LayerVersion): Promise<void> {
  if (await isWithinQuota(context, teamId, await measureImmutableDirectory(version.directory), version.layerId)) return;
  await removeLayerVersion(version);
  throw createLayerFileError('quotaExceeded', { quotaGibibytes: context.settings.teamQuotaGibibytes });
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

/** Suggests the coordinate system in which `position` lies nearest to the team's compartments. */
async function suggestTeamCrs(
  { repositories }: ServerContext,
  teamId: string,
  position: Position,
): Promise<string | null> {
  const compartments = await repositories.records.listCompartmentBounds(teamId, [WORLD_BOUNDS]);
  const referencePositions = compartments.map(({ bounds }) => bounds.slice(0, 2));
  return referencePositions.length > 0
    ? runInspection((runTask) => runTask('suggestCrs', { position, referencePositions }))
    : null;
}

/** Keeps the upload when an answer would let its import continue. */
export async function failLayerImport(
  context: ServerContext,
  request: LayerImportRequest,
  error: unknown,
): Promise<void> {
  const cause = isLayerFileError(error) ? error.cause : undefined;
  const errorDetail = cause?.layerFileDetail ?? createMessage('layerRules:serverFailure');
  let question: LayerQuestion | null = null;
  if (cause?.question) {
    const { field, suggestion, position } = cause.question;
    question = { field, suggestion: position ? await suggestTeamCrs(context, request.teamId, position) : suggestion };
  }
  const errorMessage = translateMessage(errorDetail);
  await context.repositories.layers.updateImport(request, { state: 'failed', errorMessage, errorDetail, question });
  if (!question) await removeUpload(context, request);
}

/** Builds and publishes an uploaded layer. Throws only errors that another attempt may overcome. */
export async function importTeamLayer(
  context: ServerContext,
  request: LayerImportRequest,
  signal: AbortSignal,
): Promise<void> {
  const { teamId, layerId, uploadId, fileName: name, partNames = [], ...details } = request;
  const { dataDirectory } = context.settings;
  const { layers } = context.repositories;
  if ((await layers.findImport(teamId, layerId))?.state === 'processing') {
    try {
      const version = createLayerVersion(dataDirectory, teamId, layerId);
      const parts = partNames.map((partName, index) => ({
        name: partName,
        path: getPartPath(dataDirectory, uploadId, index),
      }));
      const source = { path: getUploadPath(dataDirectory, uploadId), name, parts, isTemporary: true, ...details };
      const layer = await buildLayerVersion(version, source, createImportControl(context, request, signal));
      await keepReplacedScan(version, layer, await context.repositories.records.findById(teamId, 'mapLayer', layerId));
      await enforceQuota(context, teamId, version);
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

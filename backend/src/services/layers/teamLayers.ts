import { randomUUID } from 'node:crypto';
import { rename, readFile, writeFile } from 'node:fs/promises';
import { basename, join, dirname } from 'node:path';
import { z } from 'zod';

import { layerFieldsSchema } from '@latvus/domain/layers/layerImport.ts';
import { IMPORTED_LAYER_KINDS } from '@latvus/domain/layers/layerKinds.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';
import { type LayerAnswers, layerAnswersSchema } from '@latvus/domain/layers/layerQuestions.ts';

import {
  createTemporaryDirectory,
  getTemporaryRoot,
  removeDirectory,
  ignoreMissingFile,
} from '../../platform/dataDirectories.ts';
import { HttpError } from '../../platform/HttpError.ts';
import { getTeamQueueName, type JobType } from '../../platform/jobs/jobQueue.ts';
import type { LayerImport } from '../../repositories/layerRepository.ts';
import type { ServerContext } from '../serverContext.ts';
import { runTeamTransaction, type TeamTransaction } from '../teamTransaction.ts';
import { removeLayerFiles } from './layerFiles.ts';
import { moveLayerParts } from './layerParts.ts';
import { saveLayerRecord } from './publishLayer.ts';

export const sidecarsSchema = z.object({ worldFile: z.string(), projection: z.string() }).partial();

const payloadSchema = z.object({
  teamId: z.string(),
  layerId: z.string(),
  uploadId: z.string(),
  fields: z.object({
    kind: z.enum(IMPORTED_LAYER_KINDS),
    name: z.string(),
    attribution: z.string(),
    acquiredAt: z.string().nullable(),
  }),
  fileName: z.string().optional(),
  /** The file names of a laser scan's other files. */
  partNames: z.array(z.string()).optional(),
  sidecars: sidecarsSchema.optional(),
  answers: layerAnswersSchema.optional(),
});
export type LayerImportRequest = z.output<typeof payloadSchema>;

export const importLayerJob: JobType<LayerImportRequest> = { name: 'importLayer', payloadSchema, maxAttempts: 3 };

export const NO_IMPORT_ERROR = { errorMessage: null, errorDetail: null, question: null };

export function createLayerNotFoundError(): HttpError {
  return new HttpError(404, 'notFound', createMessage('layerRules:notFound'));
}

export function getUploadPath(dataDirectory: string, uploadId: string): string {
  return join(getTemporaryRoot(dataDirectory), uploadId, 'layer');
}

export function getPartPath(dataDirectory: string, uploadId: string, partIndex: number): string {
  return `${getUploadPath(dataDirectory, uploadId)}-${partIndex}`;
}

/** Holds the upload's LayerImportRequest, with which an answered import starts again. */
function getRequestPath(dataDirectory: string, uploadId: string): string {
  return `${getUploadPath(dataDirectory, uploadId)}.json`;
}

async function getOwnImport({ repositories, teamId }: TeamTransaction, layerId: string): Promise<LayerImport> {
  const layerImport = await repositories.layers.findImport(teamId, layerId);
  if (layerImport) return layerImport;
  const layer = await repositories.records.findById(teamId, 'mapLayer', layerId);
  if (!layer || layer.deleted) throw createLayerNotFoundError();
  if (layer.isShared) throw new HttpError(403, 'sharedLayer', createMessage('layerRules:sharedLayer'));
  throw new HttpError(409, 'missionLayer', createMessage('layerRules:missionLayer'));
}

async function enqueueImport(
  transaction: TeamTransaction,
  dataDirectory: string,
  request: LayerImportRequest,
): Promise<void> {
  const { teamId, layerId, uploadId, fields } = request;
  await writeFile(getRequestPath(dataDirectory, uploadId), JSON.stringify(request));
  await transaction.repositories.layers.upsertImport({
    teamId,
    layerId,
    uploadId,
    kind: fields.kind,
    name: fields.name,
    state: 'processing',
    progressPct: 0,
    ...NO_IMPORT_ERROR,
  });
  // A team's imports run serially, so that versions of a layer are published in upload order.
  await transaction.jobQueue.enqueue(importLayerJob, request, { queueName: getTeamQueueName(teamId, 'layers') });
}

/** Takes over the file at `path`, and queues its import as a new layer or a new version. Returns the layer's id. */
export async function queueLayerImport(
  context: ServerContext,
  teamId: string,
  {
    path,
    partIds = [],
    replacedLayerId,
    signal,
    ...details
  }: Pick<LayerImportRequest, 'fields' | 'fileName' | 'sidecars' | 'answers'> & {
    path: string;
    partIds?: string[];
    replacedLayerId?: string;
    signal: AbortSignal;
  },
): Promise<string> {
  const { dataDirectory } = context.settings;
  const uploadDirectory = await createTemporaryDirectory(dataDirectory, `layer-${teamId}`);
  const upload = { teamId, layerId: replacedLayerId ?? randomUUID(), uploadId: basename(uploadDirectory) };
  try {
    await rename(path, getUploadPath(dataDirectory, upload.uploadId));
    const partNames = await moveLayerParts(dataDirectory, teamId, partIds, (index) =>
      getPartPath(dataDirectory, upload.uploadId, index),
    );
    await runTeamTransaction(context, teamId, async (transaction) => {
      if (replacedLayerId && (await getOwnImport(transaction, replacedLayerId)).kind !== details.fields.kind) {
        throw new HttpError(422, 'layerKindMismatch', createMessage('layerRules:kindMismatch'));
      }
      signal.throwIfAborted();
      await enqueueImport(transaction, dataDirectory, { ...upload, ...details, partNames });
    });
  } catch (error) {
    await removeDirectory(uploadDirectory);
    throw error;
  }
  return upload.layerId;
}

/** Starts an import that waits for an answer again. Has no effect on any other, so a client can retry it safely. */
export function answerLayerQuestion(
  context: ServerContext,
  teamId: string,
  layerId: string,
  answers: LayerAnswers,
): Promise<void> {
  const { dataDirectory } = context.settings;
  return runTeamTransaction(context, teamId, async (transaction) => {
    const { question, uploadId } = await getOwnImport(transaction, layerId);
    if (!question) return;
    const requestJson = await readFile(getRequestPath(dataDirectory, uploadId), 'utf8').catch(ignoreMissingFile);
    if (!requestJson) throw new HttpError(410, 'uploadExpired', createMessage('layerRules:uploadExpired'));
    const request = payloadSchema.parse(JSON.parse(requestJson));
    await enqueueImport(transaction, dataDirectory, { ...request, answers: { ...request.answers, ...answers } });
  });
}

/** Changes those of the name, attribution and date that `changes` has. */
export function editTeamLayer(context: ServerContext, teamId: string, layerId: string, changes: object): Promise<void> {
  return runTeamTransaction(context, teamId, async (transaction) => {
    const layerImport = await getOwnImport(transaction, layerId);
    const layer = await transaction.repositories.records.findById(teamId, 'mapLayer', layerId);
    if (!layer) throw createLayerNotFoundError();
    // The replacement would overwrite the changes when it is published.
    if (layerImport.state === 'processing')
      throw new HttpError(409, 'layerProcessing', createMessage('layerRules:processing'));
    const fields = layerFieldsSchema.parse({ ...layer, ...changes, kind: layer.kind });
    await saveLayerRecord(transaction, { ...layer, ...fields });
    if (layerImport.state === 'ready')
      await transaction.repositories.layers.upsertImport({ ...layerImport, name: fields.name });
  });
}

/** Also cancels the layer's unfinished imports. */
export async function removeTeamLayer(context: ServerContext, teamId: string, layerId: string): Promise<void> {
  const { dataDirectory } = context.settings;
  const { question, uploadId } = await runTeamTransaction(context, teamId, async (transaction) => {
    const layerImport = await getOwnImport(transaction, layerId);
    await transaction.repositories.layers.deleteImport(teamId, layerId);
    const layer = await transaction.repositories.records.findById(teamId, 'mapLayer', layerId);
    if (layer) await saveLayerRecord(transaction, { ...layer, deleted: true });
    return layerImport;
  });
  if (question) await removeDirectory(dirname(getUploadPath(dataDirectory, uploadId)));
  await removeLayerFiles(dataDirectory, { teamId, layerId });
}

import { randomUUID } from 'node:crypto';
import { rename } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { z } from 'zod';

import { type LayerFields } from '@latvus/domain/layers/layerImport.ts';
import { IMPORTED_LAYER_KINDS } from '@latvus/domain/layers/layerKinds.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { createTemporaryDirectory, getTemporaryRoot, removeDirectory } from '../../platform/dataDirectories.ts';
import { HttpError } from '../../platform/HttpError.ts';
import type { JobType } from '../../platform/jobs/jobQueue.ts';
import type { LayerImport } from '../../repositories/layerRepository.ts';
import type { ServerContext } from '../serverContext.ts';
import { runTeamTransaction, type TeamTransaction } from '../teamTransaction.ts';
import { removeLayerFiles } from './layerFiles.ts';
import { saveLayerRecord } from './publishLayer.ts';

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
});
export type LayerImportRequest = z.output<typeof payloadSchema>;

export const importLayerJob: JobType<LayerImportRequest> = { name: 'importLayer', payloadSchema, maxAttempts: 3 };

export function createLayerNotFoundError(): HttpError {
  return new HttpError(404, 'notFound', createMessage('layerRules:notFound'));
}

export function getUploadPath(dataDirectory: string, uploadId: string): string {
  return join(getTemporaryRoot(dataDirectory), uploadId, 'layer');
}

async function getOwnImport({ repositories, teamId }: TeamTransaction, layerId: string): Promise<LayerImport> {
  const layerImport = await repositories.layers.findImport(teamId, layerId);
  if (layerImport) return layerImport;
  const layer = await repositories.records.findById(teamId, 'mapLayer', layerId);
  if (!layer || layer.deleted) throw createLayerNotFoundError();
  if (layer.isShared) throw new HttpError(403, 'sharedLayer', createMessage('layerRules:sharedLayer'));
  throw new HttpError(409, 'missionLayer', createMessage('layerRules:missionLayer'));
}

/** Takes over the file at `path`, and queues its import as a new layer or a new version. Returns the layer's id. */
export async function queueLayerImport(
  context: ServerContext,
  teamId: string,
  { path, fields, replacedLayerId }: { path: string; fields: LayerFields; replacedLayerId?: string },
): Promise<string> {
  const { dataDirectory } = context.settings;
  const uploadDirectory = await createTemporaryDirectory(dataDirectory);
  const upload = { teamId, layerId: replacedLayerId ?? randomUUID(), uploadId: basename(uploadDirectory) };
  const { kind, name } = fields;
  try {
    await rename(path, getUploadPath(dataDirectory, upload.uploadId));
    await runTeamTransaction(context, teamId, async (transaction) => {
      if (replacedLayerId && (await getOwnImport(transaction, replacedLayerId)).kind !== kind) {
        throw new HttpError(422, 'layerKindMismatch', createMessage('layerRules:kindMismatch'));
      }
      const status = {
        kind,
        name,
        state: 'processing',
        progressPct: 0,
        errorMessage: null,
        errorDetail: null,
      } as const;
      await transaction.repositories.layers.upsertImport({ ...upload, ...status });
      // A team's imports run serially, so that versions of a layer are published in upload order.
      await transaction.jobQueue.enqueue(importLayerJob, { ...upload, fields }, { queueName: `layers:${teamId}` });
    });
  } catch (error) {
    await removeDirectory(uploadDirectory);
    throw error;
  }
  return upload.layerId;
}

/** Also cancels the layer's unfinished imports. */
export async function removeTeamLayer(context: ServerContext, teamId: string, layerId: string): Promise<void> {
  await runTeamTransaction(context, teamId, async (transaction) => {
    await getOwnImport(transaction, layerId);
    await transaction.repositories.layers.deleteImport(teamId, layerId);
    const layer = await transaction.repositories.records.findById(teamId, 'mapLayer', layerId);
    if (layer) await saveLayerRecord(transaction, { ...layer, deleted: true });
  });
  await removeLayerFiles(context.settings.dataDirectory, { teamId, layerId });
}

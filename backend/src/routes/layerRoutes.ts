import { Router, json } from 'express';
import { z } from 'zod';

import {
  LAYER_FILE_TOO_LARGE_MESSAGE,
  layerFieldsSchema,
  type LayerImportStatus,
  MAX_LAYER_FILE_BYTES,
} from '@latvus/domain/layers/layerImport.ts';
import { layerAnswersSchema } from '@latvus/domain/layers/layerQuestions.ts';

import { getAdmin, getMember } from '../middleware/authentication.ts';
import { receiveUpload } from '../middleware/receiveUpload.ts';
import {
  createLayerNotFoundError,
  queueLayerImport,
  removeTeamLayer,
  answerLayerQuestion,
  editTeamLayer,
  NO_IMPORT_ERROR,
  sidecarsSchema,
} from '../services/layers/teamLayers.ts';
import { partIdsSchema, storeLayerPart } from '../services/layers/layerParts.ts';
import type { LayerImport } from '../repositories/layerRepository.ts';
import type { ServerContext } from '../services/serverContext.ts';

const changesSchema = z.looseObject({}, 'Send the changed fields as a JSON object.');
const replacedIdSchema = z.string('Send layerId once.').trim().toLowerCase().optional();

function formatStatus({ teamId, uploadId, ...status }: LayerImport): LayerImportStatus {
  return status;
}

export function createLayerRoutes(context: ServerContext): Router {
  const router = Router();
  const { layers, records } = context.repositories;
  const uploadOptions = {
    context,
    usesQuota: true,
    maxBytes: MAX_LAYER_FILE_BYTES,
    tooLargeMessage: LAYER_FILE_TOO_LARGE_MESSAGE,
  };

  router.post('/layers', async (request, response) => {
    const { teamId } = getAdmin(request);
    const layerId = await receiveUpload(request, response, uploadOptions, ({ path, fileName }, signal) =>
      queueLayerImport(context, teamId, {
        path,
        fileName,
        signal,
        partIds: partIdsSchema.parse(request.body.partIds),
        fields: layerFieldsSchema.parse(request.body),
        sidecars: sidecarsSchema.parse(request.body),
        answers: layerAnswersSchema.parse(request.body),
        replacedLayerId: replacedIdSchema.parse(request.body.layerId) || undefined,
      }),
    );
    response.status(202).json({ layerId });
  });

  router.post('/layers/parts', async (request, response) => {
    const { teamId } = getAdmin(request);
    const partId = await receiveUpload(request, response, uploadOptions, (file) =>
      storeLayerPart(context.settings.dataDirectory, teamId, file),
    );
    response.status(201).json({ partId });
  });

  router.get('/layers', async (request, response) => {
    response.json({ imports: (await layers.listImports(getMember(request).teamId)).map(formatStatus) });
  });

  router.get('/layers/:id', async (request, response) => {
    const { teamId } = getMember(request);
    const layerImport = await layers.findImport(teamId, request.params.id);
    if (layerImport) {
      response.json(formatStatus(layerImport));
      return;
    }
    // Shared layers and orthophotos have a record but no import.
    const layer = await records.findById(teamId, 'mapLayer', request.params.id);
    if (!layer || layer.deleted) throw createLayerNotFoundError();
    const { id: layerId, kind, name } = layer;
    response.json({ layerId, kind, name, state: 'ready', progressPct: 100, ...NO_IMPORT_ERROR });
  });

  router.post('/layers/:id/answers', json(), async (request, response) => {
    await answerLayerQuestion(
      context,
      getAdmin(request).teamId,
      request.params.id,
      layerAnswersSchema.parse(request.body),
    );
    response.status(202).json({ layerId: request.params.id });
  });

  router.patch('/layers/:id', json(), async (request, response) => {
    await editTeamLayer(context, getAdmin(request).teamId, request.params.id, changesSchema.parse(request.body));
    response.status(204).end();
  });

  router.delete('/layers/:id', async (request, response) => {
    await removeTeamLayer(context, getAdmin(request).teamId, request.params.id);
    response.status(204).end();
  });

  return router;
}

import { type Request, Router } from 'express';

import { photoRemovalSchema } from '@latvus/domain/api/missions.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';
import type { ProcessingReport } from '@latvus/domain/records/processingReport.ts';

import { HttpError } from '../platform/HttpError.ts';
import { getMember } from '../middleware/authentication.ts';
import { createJsonBodyParser } from '../middleware/jsonBody.ts';
import { GEOTIFF_FILE_NAME, SURFACE_FILE_NAME } from '../processing/orthophoto/outputFiles.ts';
import type { MissionKey } from '../services/missions/missionJobTypes.ts';
import { getMission, startProcessing } from '../services/missions/missionStates.ts';
import { listUploadedPhotos, removeUploadedPhotos } from '../services/missions/uploadedPhotos.ts';
import { getVersionDirectory } from '../services/layers/layerFiles.ts';
import type { ServerContext } from '../services/serverContext.ts';

function getMissionKey(request: Request<{ id: string }>): MissionKey {
  return { teamId: getMember(request).teamId, missionId: request.params.id.toLowerCase() };
}

export function createMissionRoutes(context: ServerContext): Router {
  const router = Router();
  const { repositories, settings } = context;

  router.get('/missions/:id', async (request, response) => {
    response.json(await getMission(repositories, getMissionKey(request)));
  });

  router.post('/missions/:id/process', async (request, response) => {
    response.status(202).json(await startProcessing(context, getMissionKey(request), { acceptsWorseResult: false }));
  });

  router.post('/missions/:id/replace-result', async (request, response) => {
    response.status(202).json(await startProcessing(context, getMissionKey(request), { acceptsWorseResult: true }));
  });

  router.get('/missions/:id/photos', async (request, response) => {
    response.json({ photos: await listUploadedPhotos(context, getMissionKey(request)) });
  });

  router.post('/missions/:id/photos/remove', createJsonBodyParser(), async (request, response) => {
    const { keys } = photoRemovalSchema.parse(request.body);
    response.json(await removeUploadedPhotos(context, getMissionKey(request), keys));
  });

  async function findResult(
    request: Request<{ id: string }>,
  ): Promise<{ root: string; processingReport: ProcessingReport | null }> {
    const { teamId } = getMember(request);
    const { orthophotoKey, processingReport } = await getMission(repositories, getMissionKey(request));
    const layer = orthophotoKey && (await repositories.records.findById(teamId, 'mapLayer', orthophotoKey));
    if (!layer) throw new HttpError(404, 'notFound', createMessage('flightRules:noOrthophoto'));
    const root = getVersionDirectory(settings.dataDirectory, {
      teamId,
      layerId: layer.id,
      dataVersion: layer.dataVersion,
    });
    return { root, processingReport };
  }

  router.get('/missions/:id/orthophoto', async (request, response) => {
    const { root, processingReport } = await findResult(request);
    const downloadName = processingReport?.quality === 'aligned' ? 'orthophoto.tif' : 'approximate-photo-mosaic.tif';
    response.set('Cache-Control', 'private, no-cache').download(GEOTIFF_FILE_NAME, downloadName, { root });
  });

  router.get('/missions/:id/surface', async (request, response) => {
    const { root, processingReport } = await findResult(request);
    if (!processingReport?.hasSurface) throw new HttpError(404, 'notFound', createMessage('flightRules:noSurface'));
    response.set('Cache-Control', 'private, no-cache').download(SURFACE_FILE_NAME, SURFACE_FILE_NAME, { root });
  });

  return router;
}

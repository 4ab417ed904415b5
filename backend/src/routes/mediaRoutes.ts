import { Router } from 'express';
import { z } from 'zod';

import { createMessage } from '@latvus/domain/i18n/messages.ts';
import { MAX_NAME_LENGTH, MAX_PHOTO_BYTES, MAX_PHOTO_MEBIBYTES } from '@latvus/domain/limits.ts';

import { HttpError } from '../platform/HttpError.ts';
import { createThumbnail, decodeLimiter } from '../services/media/images.ts';
import { savePhoto } from '../services/media/savePhoto.ts';
import { getMember } from '../middleware/authentication.ts';
import { receiveUpload } from '../middleware/receiveUpload.ts';
import type { ServerContext } from '../services/serverContext.ts';

const KEY_MESSAGE = `key can have at most ${MAX_NAME_LENGTH} letters, digits, dots, hyphens and underscores.`;
const WIDTH_MESSAGE = 'width must be a positive whole number.';

const uploadFieldsSchema = z.object({
  recordId: z.guid('recordId must be the UUID of a damage record or a flight.').toLowerCase(),
  key: z
    .string(KEY_MESSAGE)
    .max(MAX_NAME_LENGTH, KEY_MESSAGE)
    .regex(/^(?!\.)[\w.-]*$/, KEY_MESSAGE)
    .optional(),
});
const downloadQuerySchema = z.object({
  width: z.coerce.number(WIDTH_MESSAGE).int(WIDTH_MESSAGE).positive(WIDTH_MESSAGE).optional(),
});

export function createMediaRoutes(context: ServerContext): Router {
  const router = Router();
  const uploadOptions = {
    context,
    usesQuota: true,
    maxBytes: MAX_PHOTO_BYTES,
    tooLargeMessage: createMessage('server:photoTooLarge', { maxMebibytes: MAX_PHOTO_MEBIBYTES }),
  };

  router.post('/media', async (request, response) => {
    const { teamId } = getMember(request);
    const key = await receiveUpload(request, response, uploadOptions, (file) => {
      const fields = uploadFieldsSchema.parse(request.body);
      return savePhoto(context, { teamId, recordId: fields.recordId, key: fields.key || undefined, file });
    });
    response.json({ key });
  });

  router.get('/media/:key', async (request, response) => {
    const { width } = downloadQuerySchema.parse(request.query);
    const media = await context.repositories.media.findByKey(getMember(request).teamId, request.params.key);
    if (!media) throw new HttpError(404, 'notFound', createMessage('server:photoNotFound'));
    const path = context.mediaStore.getFilePath(media);
    const headers = { 'Cache-Control': 'private, max-age=31536000, immutable', 'Content-Type': media.contentType };
    if (width === undefined) return response.sendFile(path, { headers, dotfiles: 'allow' });
    const thumbnail = await decodeLimiter.runTask(media.teamId, () => createThumbnail(path, width));
    response.set(headers).type('jpeg').send(thumbnail);
  });

  return router;
}

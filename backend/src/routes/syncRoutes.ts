import { Router } from 'express';
import { z } from 'zod';

import { NO_PROPERTY } from '@latvus/domain/api/sync.ts';
import { idSchema } from '@latvus/domain/records/fieldSchemas.ts';
import { MAX_PUSH_BYTES, MAX_PUSH_CHANGE_COUNT } from '@latvus/domain/limits.ts';
import { clampValue } from '@latvus/domain/utils/clampValue.ts';

import { getMember } from '../middleware/authentication.ts';
import { compressReply } from '../middleware/compressReply.ts';
import { createJsonBodyParser } from '../middleware/jsonBody.ts';
import type { ServerContext } from '../services/serverContext.ts';
import { checkRecovery } from '../services/sync/checkRecovery.ts';
import { updateNoticeStates } from '../services/sync/overwriteNotices.ts';
import { pushChanges } from '../services/sync/pushChanges.ts';
import { readPullPage } from '../services/sync/readPullPage.ts';
import { serializePushResponse } from '../services/sync/serializePushResponse.ts';

const SINCE_MESSAGE = 'since must be a time in ISO 8601 format.';
const MAX_TIME_MS = Date.parse('9999-01-01');

const sinceSchema = z
  .string(SINCE_MESSAGE)
  // An unescaped "+" in a query string arrives as a space.
  .overwrite((text) => text.replace(/ (?=\d\d:\d\d$)/, '+'))
  .pipe(z.union([z.iso.datetime({ offset: true, local: true }), z.iso.date()], SINCE_MESSAGE))
  .transform((text) => Date.parse(/T[\d:.]+$/.test(text) ? `${text}Z` : text))
  .transform((timeMs) => new Date(clampValue(timeMs, 0, MAX_TIME_MS)).toISOString())
  .optional();

const propertyFilterSchema = z.preprocess((value) => (value === NO_PROPERTY ? null : value), idSchema.nullish());

const NOTICE_IDS_MESSAGE = `readIds and restoredIds must each be a list of at most ${MAX_PUSH_CHANGE_COUNT} UUIDs.`;
const noticeIdsSchema = z
  .array(z.guid(NOTICE_IDS_MESSAGE), NOTICE_IDS_MESSAGE)
  .max(MAX_PUSH_CHANGE_COUNT, NOTICE_IDS_MESSAGE);
const noticeStatesSchema = z.object({ readIds: noticeIdsSchema, restoredIds: noticeIdsSchema });

const recoveryCheckSchema = z.object({
  latestServerUpdatedAt: sinceSchema.unwrap(),
  photoKeys: z.array(z.string(), 'photoKeys must be a list of keys.'),
});

export function createSyncRoutes(context: ServerContext): Router {
  const router = Router();

  router.post('/sync/push', createJsonBodyParser(MAX_PUSH_BYTES), compressReply, async (request, response) => {
    response.type('json').send(serializePushResponse(await pushChanges(context, getMember(request), request.body)));
  });

  router.get('/sync/pull', compressReply, async (request, response) => {
    const since = sinceSchema.parse(request.query.since || undefined);
    const propertyId = propertyFilterSchema.parse(request.query.propertyId);
    response
      .set('Cache-Control', 'no-store')
      .type('json')
      .send(await readPullPage(context, getMember(request), { since, propertyId }));
  });

  router.post('/sync/notices', createJsonBodyParser(MAX_PUSH_BYTES), async (request, response) => {
    await updateNoticeStates(context, getMember(request), noticeStatesSchema.parse(request.body));
    response.status(204).end();
  });

  router.post('/sync/recovery-check', createJsonBodyParser(MAX_PUSH_BYTES), async (request, response) => {
    response.json(await checkRecovery(context, getMember(request).teamId, recoveryCheckSchema.parse(request.body)));
  });

  return router;
}

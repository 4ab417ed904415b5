import { z } from 'zod';

import { NO_PROPERTY } from '@latvus/domain/api/sync.ts';
import { MAX_PUSH_CHANGE_COUNT } from '@latvus/domain/limits.ts';
import { idSchema } from '@latvus/domain/records/fieldSchemas.ts';
import { clampValue } from '@latvus/domain/utils/clampValue.ts';

const SINCE_MESSAGE = 'since must be a time in ISO 8601 format.';
const MAX_TIME_MS = Date.parse('9999-01-01');

export const sinceSchema = z
  .string(SINCE_MESSAGE)
  // An unescaped "+" in a query string arrives as a space.
  .overwrite((text) => text.replace(/ (?=\d\d:\d\d$)/, '+'))
  .pipe(z.union([z.iso.datetime({ offset: true, local: true }), z.iso.date()], SINCE_MESSAGE))
  .transform((text) => Date.parse(/T[\d:.]+$/.test(text) ? `${text}Z` : text))
  .transform((timeMs) => new Date(clampValue(timeMs, 0, MAX_TIME_MS)).toISOString())
  .optional();

export const propertyFilterSchema = z.preprocess((value) => (value === NO_PROPERTY ? null : value), idSchema.nullish());

const NOTICE_IDS_MESSAGE = `readIds and restoredIds must each be a list of at most ${MAX_PUSH_CHANGE_COUNT} UUIDs.`;
const noticeIdsSchema = z
  .array(z.guid(NOTICE_IDS_MESSAGE), NOTICE_IDS_MESSAGE)
  .max(MAX_PUSH_CHANGE_COUNT, NOTICE_IDS_MESSAGE);
export const noticeStatesSchema = z.object({ readIds: noticeIdsSchema, restoredIds: noticeIdsSchema });

export const recoveryCheckSchema = z.object({
  latestServerUpdatedAt: sinceSchema.unwrap(),
  photoKeys: z.array(z.string(), 'photoKeys must be a list of keys.'),
});

import { z } from 'zod';

import { createRequiredTextSchema, createTextSchema } from '../records/fieldSchemas.ts';
import { IMPORTED_LAYER_KINDS, type ImportedLayerKind, LAYER_KINDS } from './layerKinds.ts';
import { createMessage, createSchemaError, type Message } from '../i18n/messages.ts';
import type { LayerQuestion } from './layerQuestions.ts';

export const MAX_LAYER_FILE_BYTES = 4 * 1024 ** 3;
export const LAYER_FILE_TOO_LARGE_MESSAGE = createMessage('layerRules:fileTooLarge');
export const MAX_SCAN_FILE_COUNT = 1000;
export const MAX_ATTRIBUTION_LENGTH = 500;

const DATE_ERROR = createSchemaError('layerRules:invalidDate');
const MAX_UTC_OFFSET_MS = 14 * 3_600_000;
const isoDateSchema = z.union([z.iso.date(), z.iso.datetime({ offset: true })]);

/** Rewrites 15.6.2024 and 2024-6-15 as 2024-06-15. A date with slashes is ambiguous and stays invalid. */
function normalizeDate(text: string): string {
  const parts = (
    /^(?<day>\d\d?)\.(?<month>\d\d?)\.(?<year>\d{4})$/.exec(text) ??
    /^(?<year>\d{4})-(?<month>\d\d?)-(?<day>\d\d?)$/.exec(text)
  )?.groups;
  return parts ? `${parts.year}-${parts.month.padStart(2, '0')}-${parts.day.padStart(2, '0')}` : text;
}

/** The text fields of POST /layers, the import command and the layer form. */
export const layerFieldsSchema = z
  .object({
    kind: z.enum(IMPORTED_LAYER_KINDS, createSchemaError('layerRules:invalidKind')),
    name: createRequiredTextSchema(createMessage('records:fields.name')),
    attribution: createTextSchema(createMessage('layerRules:attribution'), MAX_ATTRIBUTION_LENGTH).trim().default(''),
    acquiredAt: z
      .string(DATE_ERROR)
      .trim()
      .overwrite(normalizeDate)
      .refine((text) => text === '' || isoDateSchema.safeParse(text).success, DATE_ERROR)
      .refine(
        (text) => !(Date.parse(text) > Date.now() + MAX_UTC_OFFSET_MS),
        createSchemaError('layerRules:futureDate'),
      )
      .nullish()
      .transform((text) => (text ? new Date(text).toISOString() : null)),
  })
  .refine(({ kind, acquiredAt }) => !LAYER_KINDS[kind].hasHeights || acquiredAt !== null, {
    path: ['acquiredAt'],
    ...createSchemaError('layerRules:missingScanDate'),
  });

export type LayerFields = z.output<typeof layerFieldsSchema>;

/** The state of a layer's latest import. After a failure, the previous version stays in use. */
export interface LayerImportStatus {
  layerId: string;
  kind: ImportedLayerKind;
  name: string;
  state: 'processing' | 'ready' | 'failed';
  progressPct: number;
  errorMessage: string | null;
  /** The translatable form of `errorMessage`. */
  errorDetail: Message | null;
  /** Set when the import failed for want of an answer. The server keeps the file for a day. */
  question: LayerQuestion | null;
}

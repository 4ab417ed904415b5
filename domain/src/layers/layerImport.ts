import { z } from 'zod';

import { createRequiredTextSchema, createTextSchema } from '../records/fieldSchemas.ts';

export const MAX_LAYER_FILE_BYTES = 4 * 1024 ** 3;
export const LAYER_FILE_TOO_LARGE_MESSAGE = 'A layer file can be at most 4 GB. Split it into sheets and add each one.';
export const MAX_ATTRIBUTION_LENGTH = 500;

export const IMPORTED_LAYER_KINDS = ['basemap', 'satellite', 'treeHeight'] as const;
export type ImportedLayerKind = (typeof IMPORTED_LAYER_KINDS)[number];

const DATE_MESSAGE = 'Write the date as year-month-day, such as 2024-06-15.';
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
    kind: z.enum(IMPORTED_LAYER_KINDS, 'The kind must be basemap, satellite or treeHeight.'),
    name: createRequiredTextSchema('Name'),
    attribution: createTextSchema('Attribution', MAX_ATTRIBUTION_LENGTH).trim().default(''),
    acquiredAt: z
      .string(DATE_MESSAGE)
      .trim()
      .overwrite(normalizeDate)
      .refine((text) => text === '' || isoDateSchema.safeParse(text).success, DATE_MESSAGE)
      .refine((text) => !(Date.parse(text) > Date.now() + MAX_UTC_OFFSET_MS), 'The date cannot be in the future.')
      .optional()
      .transform((text) => (text ? new Date(text).toISOString() : null)),
  })
  .refine(({ kind, acquiredAt }) => kind !== 'treeHeight' || acquiredAt !== null, {
    path: ['acquiredAt'],
    error: 'A tree height layer needs the date of its scan.',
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
}

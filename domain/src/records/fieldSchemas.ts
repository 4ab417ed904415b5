import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits.ts';
import { formatNumber } from '../units/format.ts';

const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/** Removes NUL and replaces unpaired surrogates, neither of which PostgreSQL can store. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').replace(LONE_SURROGATE_PATTERN, '\uFFFD');
}

export function createTextSchema(label: string, maxLength: number = MAX_NAME_LENGTH): z.ZodString {
  return z
    .string({ error: ({ input }) => (input === undefined ? `${label} is required.` : `${label} must be text.`) })
    .overwrite(sanitizeText)
    .max(maxLength, `${label} can have at most ${formatNumber(maxLength)} characters.`);
}

export function createRequiredTextSchema(label: string, maxLength: number = MAX_NAME_LENGTH): z.ZodString {
  return createTextSchema(label, maxLength).trim().min(1, `${label} is required.`);
}

export function createRangeSchema(label: string, minimum: number, maximum: number, unitSuffix = ''): z.ZodNumber {
  const message = `${label} must be between ${minimum} and ${maximum}${unitSuffix}.`;
  return z
    .number({
      error: ({ input }) =>
        input === undefined || input === null ? `${label} is required.` : `${label} must be a number.`,
    })
    .min(minimum, message)
    .max(maximum, message);
}

export function createIntegerSchema(label: string, minimum: number, maximum: number, unitSuffix = ''): z.ZodNumber {
  return createRangeSchema(label, minimum, maximum, unitSuffix).int(`${label} must be a whole number.`);
}

/** Maps a missing value to null, so that an unknown attribute is never stored as 0. */
export function allowEmpty<Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const idSchema = z.guid('An id must be a UUID.').toLowerCase();

export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true, error: 'A time must be in ISO 8601 format.' })
  .overwrite((timestamp) => new Date(timestamp).toISOString())
  .regex(/^\d{4}-/, 'A time must be within the years 0 to 9999.');

export const noteSchema = createTextSchema('Note', MAX_NOTE_LENGTH).default('');

/** Fields that every editable record has. */
export const recordMetadataShape = {
  id: idSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean('Deleted must be true or false.').default(false),
  /** User id of the last editor. Server-owned. */
  updatedBy: allowEmpty(createTextSchema('Editor')),
  /** Id of the change that produced this version. An edit of the version sends it as baseChangeId. */
  changeId: allowEmpty(createTextSchema('Change id')),
  /** Position in the team's pull order. Server-owned. */
  serverUpdatedAt: allowEmpty(createTextSchema('Server time')),
};

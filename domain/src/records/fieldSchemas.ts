import { z } from 'zod';

import {
  createMessage,
  createSchemaError,
  translateMessage,
  type Message,
  type MessageKey,
  type MessageParameters,
} from '../i18n/messages.ts';
import { fieldVersionsSchema } from './fieldVersion.ts';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_RECORD_PHOTO_COUNT } from '../limits.ts';

const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/** Removes NUL and replaces unpaired surrogates, neither of which PostgreSQL can store. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').replace(LONE_SURROGATE_PATTERN, '\uFFFD');
}

function describeField(key: MessageKey, label: Message, parameters?: MessageParameters): string {
  return translateMessage({ key, parameters: { ...parameters, label } });
}

export function createTextSchema(label: Message, maxLength: number = MAX_NAME_LENGTH): z.ZodString {
  return z
    .string({
      error: ({ input }) => describeField(input === undefined ? 'records:required' : 'records:notText', label),
    })
    .overwrite(sanitizeText)
    .max(maxLength, { error: () => describeField('records:tooLong', label, { maxLength }) });
}

export function createRequiredTextSchema(label: Message, maxLength: number = MAX_NAME_LENGTH): z.ZodString {
  return createTextSchema(label, maxLength)
    .trim()
    .min(1, { error: () => describeField('records:required', label) });
}

export function createRangeSchema(
  label: Message,
  minimum: number,
  maximum: number,
  unitSuffix: Message | string = '',
): z.ZodNumber {
  const rangeError = { error: () => describeField('records:outOfRange', label, { minimum, maximum, unitSuffix }) };
  return z
    .number({
      error: ({ input }) =>
        describeField(input === undefined || input === null ? 'records:required' : 'records:notNumber', label),
    })
    .min(minimum, rangeError)
    .max(maximum, rangeError);
}

export function createIntegerSchema(
  label: Message,
  minimum: number,
  maximum: number,
  unitSuffix: Message | string = '',
): z.ZodNumber {
  return createRangeSchema(label, minimum, maximum, unitSuffix).int({
    error: () => describeField('records:notInteger', label),
  });
}

/** Maps a missing value to null, so that an unknown attribute is never stored as 0. */
export function allowEmpty<Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const idSchema = z.guid(createSchemaError('records:invalidId')).toLowerCase();

export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true, ...createSchemaError('records:invalidTime') })
  .overwrite((timestamp) => new Date(timestamp).toISOString())
  .regex(/^\d{4}-/, createSchemaError('records:timeOutOfRange'));

export const noteSchema = createTextSchema(createMessage('records:fields.note'), MAX_NOTE_LENGTH).default('');

export const photoKeysSchema = z
  .array(createRequiredTextSchema(createMessage('records:fields.photoKey')), createSchemaError('records:photosNotList'))
  .max(MAX_RECORD_PHOTO_COUNT, createSchemaError('fieldRules:tooManyPhotos', { maxCount: MAX_RECORD_PHOTO_COUNT }))
  .default([]);

/** Fields that every editable record has. */
export const recordMetadataShape = {
  id: idSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(createSchemaError('records:invalidDeleted')).default(false),
  /** User id of the last editor. Server-owned. */
  updatedBy: allowEmpty(createTextSchema(createMessage('records:fields.editor'))),
  /** Id of the change that produced this version. An edit of the version sends it as baseChangeId. */
  changeId: allowEmpty(createTextSchema(createMessage('records:fields.changeId'))),
  /** Server-owned. Missing until the record is first edited. */
  fieldVersions: fieldVersionsSchema.optional().catch(undefined).optional(),
  /** Position in the team's pull order. Server-owned. */
  serverUpdatedAt: allowEmpty(createTextSchema(createMessage('records:fields.serverTime'))),
};

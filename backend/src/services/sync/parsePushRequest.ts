import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { CHANGE_KINDS } from '@latvus/domain/api/sync.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';
import { MAX_PUSH_CHANGE_COUNT } from '@latvus/domain/limits.ts';
import { EDITABLE_ENTITIES } from '@latvus/domain/records/entities.ts';
import { createRequiredTextSchema } from '@latvus/domain/records/fieldSchemas.ts';

function createOptionalIdSchema(fieldName: string): z.ZodType<string | null> {
  return z
    .preprocess(
      (value) => (typeof value === 'number' ? String(value) : value),
      createRequiredTextSchema(createMessage('server:apiField', { fieldName })),
    )
    .nullable()
    .default(null);
}

const MAX_CHANGED_FIELD_COUNT = 200;
const CHANGED_FIELDS_MESSAGE = `changedFields must be a list of at most ${MAX_CHANGED_FIELD_COUNT} field names.`;

const changeIdSchema = createOptionalIdSchema('id');
const groupIdSchema = createOptionalIdSchema('groupId');

const requestSchema = z.object({
  changes: z
    .array(z.record(z.string(), z.unknown(), 'Each change must be an object.'), 'changes must be a list.')
    .max(MAX_PUSH_CHANGE_COUNT, `A push can have at most ${MAX_PUSH_CHANGE_COUNT} changes.`),
  databaseEpoch: z.string('databaseEpoch must be text.').nullish(),
});

const changeSchema = z.object({
  id: changeIdSchema.transform((id) => id ?? randomUUID()),
  groupId: groupIdSchema,
  baseChangeId: createOptionalIdSchema('baseChangeId'),
  entity: z.enum(EDITABLE_ENTITIES, `entity must be one of ${EDITABLE_ENTITIES.join(', ')}.`),
  recordId: z.guid('recordId must be a UUID.').toLowerCase(),
  op: z.enum(['upsert', 'delete'], 'op must be upsert or delete.'),
  changedFields: z
    .array(z.string(CHANGED_FIELDS_MESSAGE), CHANGED_FIELDS_MESSAGE)
    .max(MAX_CHANGED_FIELD_COUNT, CHANGED_FIELDS_MESSAGE)
    .nullable()
    .default(null),
  kind: z.enum(CHANGE_KINDS).nullable().catch(null),
  isPartial: z.boolean().catch(false),
  payload: z
    .custom<Record<string, unknown>>(
      (value) => typeof value === 'object' && !Array.isArray(value),
      'payload must be an object.',
    )
    .nullish()
    .transform((payload) => payload ?? {}),
});

export type ValidChange = z.output<typeof changeSchema>;

interface MalformedChange {
  id: string;
  groupId: string | null;
  errorMessage: string;
}

export type ParsedChange = ValidChange | MalformedChange;

export function isValidChange(change: ParsedChange): change is ValidChange {
  return !('errorMessage' in change);
}

function parseChange(fields: Record<string, unknown>): ParsedChange {
  const result = changeSchema.safeParse(fields);
  if (result.success) {
    const { id, baseChangeId, changedFields, payload } = result.data;
    // The app makes a new record its own base, and all of its fields are changed.
    return { ...result.data, changedFields: changedFields ?? (baseChangeId === id ? Object.keys(payload) : null) };
  }
  return {
    id: changeIdSchema.safeParse(fields.id).data ?? randomUUID(),
    groupId: groupIdSchema.safeParse(fields.groupId).data ?? null,
    errorMessage: result.error.issues[0].message,
  };
}

/** Throws ZodError for a malformed request. A malformed change is returned, so that it blocks no other change. */
export function parsePushRequest(body: unknown): { changes: ParsedChange[]; databaseEpoch?: string | null } {
  const { changes, databaseEpoch } = requestSchema.parse(body);
  return { changes: changes.map(parseChange), databaseEpoch };
}

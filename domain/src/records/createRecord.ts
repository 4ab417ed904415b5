import type { z } from 'zod';

import { RuleError } from '../RuleError.ts';
import { type EditableEntity, ENTITY_DEFINITIONS, type EntityDefinitions, type RecordByEntity } from './entities.ts';

type ListedField<Name extends EditableEntity, List extends string> =
  EntityDefinitions[Name] extends Record<List, readonly (infer Field extends string)[]> ? Field : never;
type RecordFields<Name extends EditableEntity> = Omit<
  z.input<EntityDefinitions[Name]['schema']>,
  ListedField<Name, 'computedFields'> | ListedField<Name, 'serverOwnedFields'>
>;

/** Checks `fields` against the entity's schema and fills in defaults. Throws RuleError for the first invalid field. */
export function parseRecord<Name extends EditableEntity>(entity: Name, fields: unknown): RecordByEntity[Name] {
  const result = ENTITY_DEFINITIONS[entity].schema.safeParse(fields);
  if (result.success) return result.data as RecordByEntity[Name];
  const [issue] = result.error.issues;
  throw new RuleError('invalidField', issue.message, issue.path.join('.'));
}

/** The typed form of parseRecord, for a new record. Computed fields are 0 until the record is saved. */
export function createRecord<Name extends EditableEntity>(
  entity: Name,
  fields: RecordFields<Name>,
): RecordByEntity[Name] {
  return parseRecord(entity, fields);
}

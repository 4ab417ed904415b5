import type { z } from 'zod';

import { RuleError } from '../RuleError.ts';
import { type EditableEntity, RECORD_SCHEMAS, type RecordByEntity } from './entities.ts';

type ComputedField =
  'areaHa' | 'areaM2' | 'totalVolumeM3' | 'totalValue' | 'uploadedPhotoCount' | 'progressPct' | 'processingReport';
type RecordFields<Name extends EditableEntity> = Omit<z.input<(typeof RECORD_SCHEMAS)[Name]>, ComputedField>;

/** Checks `fields` against the entity's schema and fills in defaults. Throws RuleError for the first invalid field. */
export function parseRecord<Name extends EditableEntity>(entity: Name, fields: unknown): RecordByEntity[Name] {
  const result = RECORD_SCHEMAS[entity].safeParse(fields);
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

import { EDITABLE_ENTITIES, type EditableEntity } from '../records/entities.ts';
import { type FieldValues, getDefinition } from '../records/entityAccess.ts';
import { recordMetadataShape } from '../records/fieldSchemas.ts';

/** Fields that change and conflict as one. Most groups have a single field. The first field names the group. */
export type FieldGroup = readonly string[];

export const DELETION_GROUP: FieldGroup = ['deleted'];

/** The fields that decide which land a compartment covers. */
export const SHAPE_FIELDS = ['geometry', 'deleted'];

function createFieldGroups(entity: EditableEntity): FieldGroup[] {
  const { schema, fieldGroups = [], isIndivisible, ...definition } = getDefinition(entity);
  const excludedFields = [
    'propertyId',
    definition.serverOwnedFields,
    definition.creationTimeFields,
    definition.computedFields,
  ].flat();
  const fields = Object.keys(schema.shape).filter(
    (field) => !(field in recordMetadataShape) && !excludedFields.includes(field),
  );
  if (isIndivisible) return [fields];
  const groupedFields = fieldGroups.flat();
  return [...fieldGroups, ...fields.filter((field) => !groupedFields.includes(field)).map((field) => [field])];
}

const GROUPS_BY_ENTITY = new Map(EDITABLE_ENTITIES.map((entity) => [entity, createFieldGroups(entity)]));

/** Every field that a client may set, except `deleted`, is in exactly one of the groups. */
export function listFieldGroups(entity: EditableEntity): readonly FieldGroup[] {
  return GROUPS_BY_ENTITY.get(entity) ?? [];
}

export function selectFieldGroups(entity: EditableEntity, fields: readonly string[]): FieldGroup[] {
  return listFieldGroups(entity).filter((group) => group.some((field) => fields.includes(field)));
}

export function hasEqualValues(fields: FieldGroup, first: FieldValues, second: FieldValues): boolean {
  return fields.every(
    (field) => first[field] === second[field] || JSON.stringify(first[field]) === JSON.stringify(second[field]),
  );
}

export function pickFields(record: FieldValues, fields: readonly string[]): FieldValues {
  return Object.fromEntries(fields.map((field) => [field, record[field]]));
}

/** The fields that a client may set and in which `record` differs from `previous`; all of them for a new record. */
export function listChangedFields(entity: EditableEntity, record: FieldValues, previous?: FieldValues): string[] {
  const fields = [...listFieldGroups(entity), DELETION_GROUP].flat();
  return previous ? fields.filter((field) => !hasEqualValues([field], record, previous)) : fields;
}

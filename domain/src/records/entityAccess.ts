import type { z } from 'zod';

import type { DamageGeometry } from '../geometry/geometrySchemas.ts';
import type { EntityRules } from './defineEntity.ts';
import {
  EDITABLE_ENTITIES,
  type EditableEntity,
  ENTITY_DEFINITIONS,
  type EntityRecord,
  type EntityWith,
  type RecordEdit,
} from './entities.ts';

/** A record of any entity, for code that reads fields by name. */
export type FieldValues = Record<string, unknown>;

type RequiredRule = 'scope' | 'geometryField' | 'photoField' | 'compartmentLink';
type AnyDefinition = Omit<EntityRules<FieldValues>, RequiredRule> &
  Record<RequiredRule, string | null> & { schema: z.ZodObject };

export function getDefinition(entity: EditableEntity): AnyDefinition {
  return ENTITY_DEFINITIONS[entity] as AnyDefinition;
}

/** False for a map layer, and for an entity of a newer release. */
export function isEditableEntity(entity: string): entity is EditableEntity {
  return Object.hasOwn(ENTITY_DEFINITIONS, entity);
}

export const PROPERTY_ENTITIES = EDITABLE_ENTITIES.filter(
  (entity): entity is EntityWith<{ scope: 'property' }> => getDefinition(entity).scope === 'property',
);

export const PHOTO_ENTITIES = EDITABLE_ENTITIES.filter(
  (entity): entity is EntityWith<{ photoField: string }> => getDefinition(entity).photoField !== null,
);

/** The entities whose records belong to the compartment that they lie in. */
export const LOCATED_ENTITIES = EDITABLE_ENTITIES.filter(
  (entity): entity is EntityWith<{ compartmentLink: 'compartmentId' }> =>
    getDefinition(entity).compartmentLink === 'compartmentId',
);

export type LocatedRecord = EntityRecord<(typeof LOCATED_ENTITIES)[number]>;

/** A property belongs to itself. Null for a record of the whole team. */
export function getPropertyId({ entity, record }: EntityRecord): string | null {
  if (entity === 'property') return record.id;
  return 'propertyId' in record ? record.propertyId : null;
}

export function getRecordGeometry({ entity, record }: RecordEdit): DamageGeometry | null {
  const { geometryField } = getDefinition(entity);
  return geometryField ? ((record as FieldValues)[geometryField] as DamageGeometry | null) : null;
}

/** Also serves for an entity of a newer release. */
export function getPhotoKeys(record: EntityRecord['record']): readonly string[] {
  return 'photoKeys' in record ? record.photoKeys : [];
}

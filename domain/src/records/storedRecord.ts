import { z } from 'zod';

import { EDITABLE_ENTITIES, type EntityRecord } from './entities.ts';
import { type FieldValues, getDefinition } from './entityAccess.ts';

/** Returns its argument if no field is missing. */
type DefaultFiller = (value: unknown) => unknown;

function createArrayFiller(fillItem: DefaultFiller): DefaultFiller {
  return (value) => {
    if (!Array.isArray(value)) return value;
    const items = value.map(fillItem);
    return items.every((item, index) => item === value[index]) ? value : items;
  };
}

function createObjectFiller({ shape }: z.ZodObject): DefaultFiller | undefined {
  const fields = Object.entries(shape)
    .map(([name, schema]) => ({ name, defaultValue: z.safeParse(schema, undefined).data, fill: createFiller(schema) }))
    .filter(({ defaultValue, fill }) => defaultValue !== undefined || fill);
  if (fields.length === 0) return undefined;
  return (value) => {
    if (typeof value !== 'object' || value === null) return value;
    const stored = value as FieldValues;
    let copy: FieldValues | undefined;
    for (const { name, defaultValue, fill } of fields) {
      const storedValue = stored[name];
      if (storedValue !== undefined && !fill) continue;
      const fieldValue = storedValue === undefined ? defaultValue : fill?.(storedValue);
      if (fieldValue !== storedValue) (copy ??= { ...stored })[name] = fieldValue;
    }
    return copy ?? value;
  };
}

/** Undefined if nothing inside `schema` has a default. */
function createFiller(schema: z.core.$ZodType): DefaultFiller | undefined {
  if (schema instanceof z.ZodObject) return createObjectFiller(schema);
  if (schema instanceof z.ZodArray) {
    const fillItem = createFiller(schema.element);
    return fillItem && createArrayFiller(fillItem);
  }
  const isWrapper = schema instanceof z.ZodDefault || schema instanceof z.ZodNullable || schema instanceof z.ZodCatch;
  return isWrapper ? createFiller(schema.unwrap()) : undefined;
}

const FILLERS_BY_ENTITY = new Map<string, DefaultFiller | undefined>(
  EDITABLE_ENTITIES.map((entity) => [entity, createFiller(getDefinition(entity).schema)]),
);

/**
 * Reads a record that was validated by an older or a newer release: missing fields get the schema's defaults at every
 * depth, and unknown fields stay. Coordinates are not visited, and a complete record keeps its identity.
 */
export function parseStoredRecord<Stored extends EntityRecord>(stored: Stored): Stored {
  const record = FILLERS_BY_ENTITY.get(stored.entity)?.(stored.record) ?? stored.record;
  return record === stored.record ? stored : { ...stored, record };
}

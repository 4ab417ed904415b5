import type { EntityRecord } from '@latvus/domain/records/entities.ts';

/** A record whose geometry is JSON text, which takes a fraction of the time and memory of its parsed coordinates. */
export type PackedRecord = readonly [recordKey: string, item: EntityRecord, geometryText?: string];

const GEOMETRY_SLOT = Symbol('geometry');

// One getter serves all records, so that they keep a common hidden class.
const LAZY_GEOMETRY: PropertyDescriptor = {
  enumerable: true,
  get(this: { [GEOMETRY_SLOT]: unknown }) {
    const value = this[GEOMETRY_SLOT];
    return typeof value === 'string' ? (this[GEOMETRY_SLOT] = JSON.parse(value)) : value;
  },
};

export function packRecord(recordKey: string, item: EntityRecord): PackedRecord {
  if (!('geometry' in item.record)) return [recordKey, item];
  const { geometry, ...record } = item.record;
  return [recordKey, { ...item, record } as EntityRecord, JSON.stringify(geometry)];
}

/** Completes `item` in place. Its geometry is parsed when it is first read, copied or serialised. */
export function unpackRecord([recordKey, item, geometryText]: PackedRecord): [string, EntityRecord] {
  if (geometryText) {
    Object.defineProperty(item.record, GEOMETRY_SLOT, { value: geometryText, writable: true });
    Object.defineProperty(item.record, 'geometry', LAZY_GEOMETRY);
  }
  return [recordKey, item];
}

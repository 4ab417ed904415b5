import { z } from 'zod';

import { calculateAreaM2 } from '../geometry/area.ts';
import { getPolygons } from '../geometry/polygons.ts';
import { createMessage, createSchemaError } from '../i18n/messages.ts';
import { SPECIES } from './compartment.ts';
import {
  allowEmpty,
  createIntegerSchema,
  createRangeSchema,
  idSchema,
  recordMetadataShape,
  timestampSchema,
} from './fieldSchemas.ts';
import { observationShape } from './observationShape.ts';
import { areaGeometrySchema, damageGeometrySchema } from '../geometry/geometrySchemas.ts';

export const DAMAGE_TYPES = ['storm', 'insect', 'fire', 'other'] as const;
export type DamageType = (typeof DAMAGE_TYPES)[number];

export const damageRecordSchema = z.object({
  ...recordMetadataShape,
  ...observationShape,
  propertyId: idSchema,
  compartmentId: allowEmpty(idSchema),
  type: z.enum(DAMAGE_TYPES, createSchemaError('records:invalidDamageType')),
  severity: createIntegerSchema(createMessage('records:fields.severity'), 1, 3),
  geometry: damageGeometrySchema,
  /** Computed and unrounded; 0 for a point or a line. */
  areaM2: z.number().catch(0),
  /**
   * An area's parts by the timber that stood on them when it was drawn; empty if that was even. Stored so that no later
   * merge or measurement changes the total of overlapping records. Null if the client did not record it.
   */
  stocking: allowEmpty(
    z.array(z.object({ geometry: areaGeometrySchema, volumeM3Ha: z.number().min(0).max(1e12).nullable() })),
  ),
  damagedVolumeM3: allowEmpty(createRangeSchema(createMessage('records:fields.damagedVolume'), 0, 10_000_000, ' m³')),
  /** This field and the next two tell how damagedVolumeM3 was estimated. */
  damagedPct: allowEmpty(createRangeSchema(createMessage('records:fields.damagedShare'), 0, 100, '%')),
  stemCount: allowEmpty(createIntegerSchema(createMessage('records:fields.stemCount'), 0, 100_000)),
  stemVolumeM3: allowEmpty(createRangeSchema(createMessage('records:fields.stemVolume'), 0, 100, ' m³')),
  /** Null for the stand's own mix. */
  species: allowEmpty(z.enum(SPECIES, createSchemaError('pricing:invalidSpecies'))),
  /** For damage that was found from the air, the date of the last height data in which the trees stood. */
  intactAt: allowEmpty(timestampSchema),
  number: allowEmpty(createIntegerSchema(createMessage('records:fields.number'), 1, Number.MAX_SAFE_INTEGER)),
});

export type DamageRecord = z.output<typeof damageRecordSchema>;

/** Clipping drops slivers. */
const STOCKING_AREA_TOLERANCE = 0.01;

/** False when `stocking` is malformed, or was left from another outline by a client that does not know the field. */
export function doesStockingFit({ geometry, stocking }: DamageRecord): boolean {
  if (!stocking || stocking.length === 0) return true;
  const isWellFormed = stocking.every((part) => {
    const polygons = getPolygons(part.geometry);
    return (
      polygons.length > 0 && polygons.every((rings) => rings.length > 0 && rings.every((ring) => ring.length >= 4))
    );
  });
  if (!isWellFormed) return false;
  const areaM2 = stocking.reduce((sumM2, part) => sumM2 + calculateAreaM2(part.geometry), 0);
  return Math.abs(areaM2 / calculateAreaM2(geometry) - 1) < STOCKING_AREA_TOLERANCE;
}

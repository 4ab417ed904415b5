import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { getReferencePath } from '../../../../dev/test/referenceData.ts';
import type { Compartment } from '../../records/compartment.ts';
import type { EditableEntity } from '../../records/entities.ts';
import type { AreaGeometry } from '../geometrySchemas.ts';
import { prepareRecord } from '../../records/prepareRecord.ts';

const PROPERTY_ID = randomUUID();
const TIMESTAMP = '2027-01-01T00:00:00.000Z';

const DEFAULT_FIELDS = {
  property: { name: 'Estate' },
  compartment: { number: '1' },
  damageRecord: { type: 'storm', severity: 2, observedAt: TIMESTAMP },
  action: { type: 'thinning', plannedYear: 2028 },
  proposal: { createdAt: TIMESTAMP },
  flightMission: { altitudeM: 110, frontOverlapPct: 85, sideOverlapPct: 75 },
};

export function createTestRecord<Name extends EditableEntity>(entity: Name, fields: object) {
  return prepareRecord(entity, {
    id: randomUUID(),
    propertyId: PROPERTY_ID,
    updatedAt: TIMESTAMP,
    ...DEFAULT_FIELDS[entity],
    ...fields,
  });
}

export function createCompartment(number: string, geometry: AreaGeometry, fields: Partial<Compartment> = {}) {
  return createTestRecord('compartment', { number, geometry, ...fields });
}

/** The 1,840 official stands of the reference data. */
export function readReferenceStands(): Compartment[] {
  const { features } = JSON.parse(readFileSync(getReferencePath('nuuksio/sheet.geojson'), 'utf8'));
  return features.map(({ properties, geometry }) => createTestRecord('compartment', { ...properties, geometry }));
}

import { randomUUID } from 'node:crypto';

import { createCell, createEdgeCaseCompartments, NOW, PROPERTY_ID } from '../../imports/test/importFixtures.ts';
import { prepareRecord } from '../../records/prepareRecord.ts';

function createChildRecord(entity, fields) {
  return prepareRecord(entity, { id: randomUUID(), propertyId: PROPERTY_ID, updatedAt: NOW.toISOString(), ...fields });
}

export function createExportRecords() {
  const compartments = createEdgeCaseCompartments();
  const [ring] = createCell(0).coordinates;
  const geometries = [
    { type: 'Point', coordinates: [-122.5, 49.25] },
    { type: 'LineString', coordinates: ring.slice(0, 3) },
    createCell(0),
  ];
  const damageFields = { type: 'storm', severity: 3, observedAt: NOW.toISOString(), compartmentId: compartments[0].id };
  const compartmentIds = [compartments[0].id, compartments[2].id];
  return {
    compartments,
    damage: geometries.map((geometry) => createChildRecord('damageRecord', { ...damageFields, geometry })),
    actions: [
      createChildRecord('action', {
        type: 'thinning',
        plannedYear: 2028,
        volumeM3: 100,
        pricePerM3: 50.1,
        compartmentIds,
      }),
      createChildRecord('action', { type: 'other', plannedYear: 2030 }),
    ],
  };
}
